// Builds both release bundles from the real phone entry. Needs no SDK.
import {mkdirSync, readFileSync, rmSync} from 'node:fs';
import {dirname, relative, resolve} from 'node:path';
import {checkBundle} from '../checkBundle';
import {APP_DIR, BUNDLES, PLATFORMS, reactNative} from './project';

for (const platform of PLATFORMS) {
  const bundle = BUNDLES[platform];
  const sourceMap = `${bundle}.map`;
  rmSync(dirname(bundle), {recursive: true, force: true});
  mkdirSync(dirname(bundle), {recursive: true});

  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in Gradle and Xcode, which leave that to Hermes.
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=${dirname(bundle)}`,
  );

  const name = relative(process.cwd(), bundle);
  const {sources} = JSON.parse(readFileSync(sourceMap, 'utf8')) as {
    sources: string[];
  };
  checkBundle({
    name,
    code: readFileSync(bundle, 'utf8'),
    sources: sources.map(source => resolve(APP_DIR, source)),
  });
  console.log(`${name}: ${sources.length} modules`);
}
