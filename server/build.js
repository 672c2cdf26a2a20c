import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import {resolve} from 'node:path';
import {build} from 'esbuild';
import {checkBundle} from '../scripts/checkBundle.ts';

const {dependencies} = JSON.parse(await readFile('package.json', 'utf8'));

const {outputFiles, metafile} = await build({
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // domain is TypeScript source, so it goes into the bundle. Other packages load as installed.
  external: Object.keys(dependencies).filter(
    name => name !== '@crewline/domain',
  ),
  metafile: true,
  write: false,
});

const [{path, text}] = outputFiles;
const sources = Object.keys(metafile.inputs).map(input => resolve(input));
checkBundle({name: 'The server', code: text, sources});

// Moved into place, so that a server which starts meanwhile never reads half a file.
await mkdir('dist', {recursive: true});
await writeFile(`${path}.${process.pid}`, text);
await rename(`${path}.${process.pid}`, path);
