import type {Theme} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTheme} from '../themes/ThemeProvider';

// Each weight is a family of its own, so none asks for a synthetic bold.
const FONTS: Theme['fonts'] = {
  regular: {fontFamily: 'Rubik-Regular', fontWeight: 'normal'},
  medium: {fontFamily: 'Rubik-Medium', fontWeight: 'normal'},
  bold: {fontFamily: 'Rubik-SemiBold', fontWeight: 'normal'},
  heavy: {fontFamily: 'Rubik-Bold', fontWeight: 'normal'},
};

export function useNavigationTheme(): Theme {
  const {scheme, colors} = useTheme();
  return useMemo(
    () => ({
      dark: scheme === 'dark',
      fonts: FONTS,
      colors: {
        primary: colors.action,
        // Screens paint their own ground, and on a desk the frame's gradient shows through.
        background: 'transparent',
        card: colors.card,
        text: colors.text,
        border: colors.line,
        notification: colors.critical,
      },
    }),
    [scheme, colors],
  );
}
