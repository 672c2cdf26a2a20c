import {expect, test} from 'vitest';
import {faultsOf, readIosProject} from '../../scripts/native/iosProject';

const project = readIosProject();

test.each([
  [
    'infoPlist',
    'UIApplicationSceneManifest',
    'Other',
    'names no scene delegate',
  ],
  [
    'infoPlist',
    '.SceneDelegate',
    '.Renamed',
    'does not declare the scene delegate',
  ],
  ['pbxproj', 'SceneDelegate.swift in Sources */,', '*/', 'is not compiled'],
  ['pbxproj', 'TARGET = 15.1', 'TARGET = 13.4', 'targets iOS 13.4'],
  [
    'podfile',
    'installer.pods_project',
    '# installer.pods_project',
    'does not raise every pod',
  ],
] as const)(
  'the check of the iOS project notices a %s without "%s"',
  (file, good, bad, fault) => {
    const damaged = {...project, [file]: project[file].replace(good, bad)};
    expect(faultsOf(damaged)).toEqual([expect.stringContaining(fault)]);
  },
);
