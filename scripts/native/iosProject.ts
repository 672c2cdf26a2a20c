// What Xcode 27 demands of the iOS project, as far as its files show it.
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import plist from 'plist';
import {APP_DIR} from './project';

/** Xcode refuses a target below this. */
const OLDEST_IOS = 15;

export interface IosProject {
  infoPlist: string;
  pbxproj: string;
  podfile: string;
  /** Source by file name. */
  swift: Record<string, string>;
}

interface Info {
  UIApplicationSceneManifest?: {
    UISceneConfigurations?: {
      UIWindowSceneSessionRoleApplication?: {
        UISceneDelegateClassName?: string;
      }[];
    };
  };
}

export function readIosProject(): IosProject {
  const read = (path: string): string =>
    readFileSync(join(APP_DIR, 'ios', path), 'utf8');
  return {
    infoPlist: read('Crewline/Info.plist'),
    pbxproj: read('Crewline.xcodeproj/project.pbxproj'),
    podfile: read('Podfile'),
    swift: Object.fromEntries(
      readdirSync(join(APP_DIR, 'ios/Crewline'))
        .filter(file => file.endsWith('.swift'))
        .map(file => [file, read(`Crewline/${file}`)]),
    ),
  };
}

/** Without a scene life cycle, the app crashes at launch. */
function sceneFault({
  infoPlist,
  pbxproj,
  swift,
}: IosProject): string | undefined {
  const {UIApplicationSceneManifest: manifest} = plist.parse(infoPlist) as Info;
  const [scene] =
    manifest?.UISceneConfigurations?.UIWindowSceneSessionRoleApplication ?? [];
  const [module, name] = scene?.UISceneDelegateClassName?.split('.') ?? [];
  if (module !== '$(PRODUCT_MODULE_NAME)')
    return "Info.plist names no scene delegate in the app's module";

  const source = swift[`${name}.swift`] ?? '';
  if (!new RegExp(`class ${name}:.*UIWindowSceneDelegate`).test(source))
    return `${name}.swift does not declare the scene delegate`;
  if (!source.includes('UIWindow(windowScene:'))
    return `${name}.swift makes no window for its scene`;
  if (!pbxproj.includes(`/* ${name}.swift in Sources */,`))
    return `${name}.swift is not compiled`;
}

function podFault({podfile}: IosProject): string | undefined {
  // React Native's own step leaves out the pods' resource bundles.
  const raisesEveryTarget =
    /post_install do.*installer\.pods_project\.targets\.each.*\['IPHONEOS_DEPLOYMENT_TARGET'\] = min_ios_version_supported/s;
  if (!raisesEveryTarget.test(podfile.replace(/^\s*#.*/gm, '')))
    return "The Podfile's post_install does not raise every pod target";
}

function appTargetFault({pbxproj}: IosProject): string | undefined {
  for (const [, version] of pbxproj.matchAll(
    /IPHONEOS_DEPLOYMENT_TARGET = (.+);/g,
  ))
    if (parseFloat(version!) < OLDEST_IOS)
      return `The app targets iOS ${version}`;
}

export function faultsOf(project: IosProject): string[] {
  return [sceneFault, podFault, appTargetFault].flatMap(
    find => find(project) ?? [],
  );
}
