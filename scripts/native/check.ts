// The steps of a phone build that need no SDK: the iOS project's settings, autolinking, codegen and Hermes's compiler.
import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {existsSync, readFileSync, readdirSync, rmSync} from 'node:fs';
import {basename, join} from 'node:path';
import {promisify} from 'node:util';
import {faultsOf, readIosProject} from './iosProject';
import {
  APP_DIR,
  BUILD_DIR,
  BUNDLES,
  packageDir,
  PLATFORMS,
  reactNative,
} from './project';

interface Manifest {
  dependencies: Record<string, string>;
  codegenConfig?: {name: string; includesGeneratedCode?: boolean};
}

interface Autolinking {
  dependencies: Record<string, {platforms: Record<string, object | null>}>;
}

const HERMESC: Partial<Record<string, string>> = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

function manifestIn(dir: string): Manifest {
  return JSON.parse(
    readFileSync(join(dir, 'package.json'), 'utf8'),
  ) as Manifest;
}

const nativeLibraries = Object.keys(manifestIn(APP_DIR).dependencies).filter(
  name =>
    name !== 'react-native' &&
    readdirSync(packageDir(name)).some(
      file => file === 'android' || file.endsWith('.podspec'),
    ),
);

function checkIosProject(): void {
  assert.deepEqual(faultsOf(readIosProject()), []);
  console.log(
    'iOS: a scene delegate makes the window, and every pod is raised',
  );
}

function checkAutolinking(): void {
  const {dependencies} = JSON.parse(reactNative('config')) as Autolinking;
  for (const name of nativeLibraries)
    for (const platform of PLATFORMS)
      assert(
        dependencies[name]?.platforms[platform],
        `${name} is not linked on ${platform}`,
      );
  console.log(
    `Autolinking: ${nativeLibraries.length} libraries on both platforms`,
  );
}

function checkCodegen(): void {
  const output = join(BUILD_DIR, 'codegen');
  rmSync(output, {recursive: true, force: true});
  reactNative('codegen', '--platform=all', `--outputPath=${output}`);

  const specs = [APP_DIR, ...nativeLibraries.map(packageDir)].flatMap(dir => {
    const {codegenConfig} = manifestIn(dir);
    return codegenConfig && !codegenConfig.includesGeneratedCode
      ? [codegenConfig.name]
      : [];
  });
  const headers = specs.flatMap(spec => [
    `android/app/build/generated/source/codegen/jni/${spec}.h`,
    `build/generated/ios/ReactCodegen/${spec}/${spec}.h`,
  ]);
  for (const header of headers)
    assert(existsSync(join(output, header)), `Codegen did not write ${header}`);
  console.log(`Codegen: ${specs.length} specs on both platforms`);
}

async function checkHermes(bundle: string): Promise<void> {
  const machine = `${process.platform}-${process.arch}`;
  const compiler = HERMESC[machine];
  if (!compiler)
    return console.log(
      `Hermes: skipped, as it ships no compiler for ${machine}`,
    );

  assert(existsSync(bundle), 'Run `npm run bundle:native` first');
  await promisify(execFile)(
    join(packageDir('hermes-compiler'), 'hermesc', compiler),
    // Optimising takes five times as long, and accepts the same code.
    ['-emit-binary', '-O0', '-w', `-out=${bundle}.hbc`, bundle],
  );
  console.log(`Hermes: compiled ${basename(bundle)}`);
}

checkIosProject();
checkAutolinking();
checkCodegen();
await Promise.all(Object.values(BUNDLES).map(checkHermes));
