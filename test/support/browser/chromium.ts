import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import type {LaunchOptions} from '@playwright/test';
import {SetupError} from '../../../dev/setupError';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
];
const PLACES = [
  '/snap/bin/chromium',
  '/opt/google/chrome/chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** This list takes the place of Playwright's own. */
const FEATURES_OFF = [
  // They look for other hosts.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // They get in the way of automation.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'PaintHolding',
  // They start processes for each window that no test uses.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

function findChromium(): string {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  const onPath = NAMES.flatMap(name =>
    PATH.split(delimiter).map(folder => join(folder, name)),
  );
  const candidates = CHROMIUM_PATH ? [CHROMIUM_PATH] : [...onPath, ...PLACES];
  const found = candidates.find(existsSync);
  if (!found) {
    throw new SetupError(
      'Chromium was not found. Install Chromium or Chrome, or set CHROMIUM_PATH to its program file.',
    );
  }
  return found;
}

/** The installed Chromium or Chrome, unable to look up any host but this machine. */
export function chromiumOptions(...moreArgs: string[]): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-gpu',
      `--disable-features=${FEATURES_OFF.join()}`,
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ...moreArgs,
    ],
  };
}
