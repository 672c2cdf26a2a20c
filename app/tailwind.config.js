const path = require('node:path');
const {fontScale} = require('nativewind/theme');
const defaultTheme = require('tailwindcss/defaultTheme');
const plugin = require('tailwindcss/plugin');
const palettes = require('./src/themes/palettes.json');

// Only type is sized in rem, so a browser's large text behaves like a phone's.
const spacingInPixels = Object.fromEntries(
  Object.entries(defaultTheme.spacing).map(([step, size]) => [
    step,
    size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
  ]),
);

const isPhone = (process.env.NATIVEWIND_OS ?? 'web') !== 'web';

// `basis-text-[8rem]` grows with the reader's text size, so a row wraps before its words break. A phone's rem is fixed.
const textBasis = plugin(({matchUtilities}) =>
  matchUtilities({
    'basis-text': size => ({
      flexBasis: isPhone ? fontScale(parseFloat(size) * 16) : size,
    }),
  }),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  plugins: [textBasis],
  theme: {
    // ThemeScope gives the variables their light or dark values.
    colors: {
      transparent: 'transparent',
      white: '#FFFFFF',
      black: '#000000',
      ...Object.fromEntries(
        Object.keys(palettes.light).map(name => [name, `var(--${name})`]),
      ),
    },
    spacing: spacingInPixels,
    borderRadius: {
      none: '0px',
      lg: '8px',
      xl: '12px',
      '2xl': '16px',
      '3xl': '24px',
      full: '9999px',
    },
    fontFamily: {
      rubik: ['Rubik-Regular', 'sans-serif'],
      'rubik-medium': ['Rubik-Medium', 'sans-serif'],
      'rubik-semibold': ['Rubik-SemiBold', 'sans-serif'],
      'rubik-bold': ['Rubik-Bold', 'sans-serif'],
    },
    extend: {
      maxWidth: {form: '420px', dialog: '520px', page: '760px'},
      boxShadow: {lg: '0px 4px 14px rgba(0, 0, 0, 0.18)'},
    },
  },
};
