import {useOnDemand} from '../ui/useOnDemand';

// Every country's spacing is too much to load before the first screen.
const loadSpacing = (): Promise<{spacedPhone(phone: string): string}> =>
  import('../../lib/spacedPhone');

/** A stored number, spaced as its country writes it. */
export function usePhoneWords(): (phone: string) => string {
  const {part} = useOnDemand(loadSpacing);
  return phone => part?.spacedPhone(phone) ?? phone;
}
