import type {Destination} from './routes';
import {createRequiredContext} from '../contexts/requiredContext';

/** Outlives the navigator, which starts afresh for each person and organisation. */
export interface HeldLink {
  /** Opened once someone has signed in, or has switched organisation. */
  destination?: Destination;
  /** The address that the app was started with is followed only once. */
  launched: boolean;
  /** Where each member was when the device locked. */
  places: Map<string, Destination>;
}

export const [HeldLinkContext, useHeldLink] =
  createRequiredContext<HeldLink>('held link');
