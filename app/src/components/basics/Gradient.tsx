import {useId, type ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../../themes/ThemeProvider';

/** Fills its parent, behind its siblings. */
export function Gradient(): ReactNode {
  const {colors} = useTheme();
  // A browser does not paint from a definition inside a hidden screen, so each has its own.
  const id = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0.38" y1="0" x2="0.62" y2="1">
            <Stop offset="0.06" stopColor={colors['gradient-1']} />
            <Stop offset="0.25" stopColor={colors['gradient-2']} />
            <Stop offset="0.57" stopColor={colors['gradient-3']} />
            <Stop offset="1" stopColor={colors['gradient-4']} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
