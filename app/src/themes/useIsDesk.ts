import {useWindowDimensions} from 'react-native';

const DESK_WIDTH = 900;

/** Wide enough for the side rail, and for list and detail side by side. */
export function useIsDesk(): boolean {
  return useWindowDimensions().width >= DESK_WIDTH;
}
