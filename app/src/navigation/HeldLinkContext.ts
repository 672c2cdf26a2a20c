import * as z from 'zod';
import {createTabValue} from '../core/tabValue';
import type {Device} from '../device/ports';
import type {Destination} from './routes';
import {createRequiredContext} from '../contexts/requiredContext';

/** Outlives the navigator, which starts afresh for each person and organisation. */
export interface HeldLink {
  /** Opened once someone has signed in, or has switched organisation. */
  destination?: Destination;
  /** The address that the app was started with is followed only once. */
  launched: boolean;
  /** Where each member was when the device locked, or another organisation opened. */
  places: Map<string, Destination>;
}

export function createHeldLink(device: Device): HeldLink {
  const kept = createTabValue(
    device,
    'link',
    z.looseObject({name: z.string()}),
  );
  return {
    get destination() {
      return kept.get() as Destination | undefined;
    },
    set destination(destination) {
      kept.set(destination);
    },
    launched: false,
    places: new Map(),
  };
}

export const [HeldLinkContext, useHeldLink] =
  createRequiredContext<HeldLink>('held link');
