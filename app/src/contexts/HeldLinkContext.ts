import type {Destination} from '../navigation/routes';
import {createRequiredContext} from './requiredContext';

/** Outlives the navigator, which starts afresh for each person and organisation. */
export interface HeldLink {
  /** Opened once someone has signed in, or has switched organisation. */
  destination?: Destination;
  /** The address that the app was started with is followed only once. */
  launched: boolean;
}

export const [HeldLinkContext, useHeldLink] =
  createRequiredContext<HeldLink>('held link');
