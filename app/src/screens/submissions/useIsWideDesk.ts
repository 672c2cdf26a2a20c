import {useWindowDimensions} from 'react-native';

const WIDE_DESK_PX = 1200;

/** On a narrower desk each pane is about as wide as a phone, so Export and Print sit where a phone has them. */
export function useIsWideDesk(): boolean {
  return useWindowDimensions().width >= WIDE_DESK_PX;
}
