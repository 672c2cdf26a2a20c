import {SettingsError} from '../server/src/settings';

/** A set-up fault, worded as one line with its remedy. */
export class SetupError extends Error {}

/** For a command's last `catch`: a set-up fault needs no stack. */
export function exitOnSetupError(error: unknown): never {
  if (!(error instanceof SetupError || error instanceof SettingsError))
    throw error;
  console.error(error.message);
  process.exit(1);
}
