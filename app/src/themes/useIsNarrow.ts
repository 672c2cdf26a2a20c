import {useWindowDimensions} from 'react-native';

const USUAL_PHONE_PX = 360;

/** A small phone, or one whose display is zoomed, where words need all the room. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < USUAL_PHONE_PX;
}
