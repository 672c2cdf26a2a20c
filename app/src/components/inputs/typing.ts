import type {TextInputProps} from 'react-native';

/** For text that a keyboard must not capitalise or correct. */
export const VERBATIM = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
} as const satisfies TextInputProps;

export const ONE_TIME_CODE = {
  ...VERBATIM,
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
} as const satisfies TextInputProps;
