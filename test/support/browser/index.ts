export {expect} from '@playwright/test';
export {expectAccessible} from './accessibility';
export {
  cutNetwork,
  DESK,
  PHONE,
  restoreNetwork,
  SMALL_PHONE,
  waitUntilInstalled,
} from './devices';
export {test} from './fixtures';
export {PASSWORD, signIn} from './signIn';
