/* One family a weight, under the names that phones give the font files. */

@font-face {
  font-family: 'Rubik-Regular';
  font-display: swap;
  font-weight: 400;
  src: url('@fontsource/rubik/files/rubik-latin-ext-400-normal.woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF, U+20A0-20C0;
}

@font-face {
  font-family: 'Rubik-Regular';
  font-display: swap;
  font-weight: 400;
  src: url('@fontsource/rubik/files/rubik-latin-400-normal.woff2');
}

@font-face {
  font-family: 'Rubik-Medium';
  font-display: swap;
  font-weight: 500;
  src: url('@fontsource/rubik/files/rubik-latin-ext-500-normal.woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF, U+20A0-20C0;
}

@font-face {
  font-family: 'Rubik-Medium';
  font-display: swap;
  font-weight: 500;
  src: url('@fontsource/rubik/files/rubik-latin-500-normal.woff2');
}

@font-face {
  font-family: 'Rubik-SemiBold';
  font-display: swap;
  font-weight: 600;
  src: url('@fontsource/rubik/files/rubik-latin-ext-600-normal.woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF, U+20A0-20C0;
}

@font-face {
  font-family: 'Rubik-SemiBold';
  font-display: swap;
  font-weight: 600;
  src: url('@fontsource/rubik/files/rubik-latin-600-normal.woff2');
}

@font-face {
  font-family: 'Rubik-Bold';
  font-display: swap;
  font-weight: 700;
  src: url('@fontsource/rubik/files/rubik-latin-ext-700-normal.woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF, U+20A0-20C0;
}

@font-face {
  font-family: 'Rubik-Bold';
  font-display: swap;
  font-weight: 700;
  src: url('@fontsource/rubik/files/rubik-latin-700-normal.woff2');
}
