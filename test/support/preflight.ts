import {exitOnSetupError} from '../../dev/setupError';
import {chromiumOptions} from './browser/chromium';
import {createScratchDatabase} from './database';

// Runs before the tests, so that a missing PostgreSQL or Chromium is one line and not a failure in every file.
try {
  await (await createScratchDatabase()).drop();
  chromiumOptions();
} catch (error) {
  exitOnSetupError(error);
}
