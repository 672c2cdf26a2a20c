// What Hermes and React Native lack. An entry imports this before anything else.
// uuid needs crypto.getRandomValues.
import 'react-native-get-random-values';
// React Native's own URL accepts any text and normalises nothing, and we compare server addresses.
import 'react-native-url-polyfill/auto';
// i18next picks plurals with Intl.PluralRules.
import 'intl-pluralrules';
import 'core-js/es/array/to-sorted';
