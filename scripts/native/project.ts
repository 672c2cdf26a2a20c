import {execFileSync} from 'node:child_process';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';

export const APP_DIR = fileURLToPath(new URL('../../app', import.meta.url));
export const BUILD_DIR = join(APP_DIR, 'build');

export const PLATFORMS = ['android', 'ios'] as const;

/** Named as Gradle and Xcode name them. */
export const BUNDLES = {
  android: join(BUILD_DIR, 'android/index.android.bundle'),
  ios: join(BUILD_DIR, 'ios/main.jsbundle'),
};

/** Where npm hoists a package, and so where the Gradle files look for it. */
export function packageDir(name: string): string {
  return join(APP_DIR, '../node_modules', name);
}

/** Runs React Native's command line in the app's folder, and returns what it printed. */
export function reactNative(...args: string[]): string {
  return execFileSync(
    process.execPath,
    [join(packageDir('react-native'), 'cli.js'), ...args],
    {cwd: APP_DIR, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit']},
  );
}
