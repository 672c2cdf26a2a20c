import {readFileSync} from 'node:fs';
import {readdir, readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {brotliCompressSync, constants, gzipSync} from 'node:zlib';
import type {Plugin, Rolldown} from 'vite';
import {checkBundle} from './checkBundle.ts';

const BROTLI = {params: {[constants.BROTLI_PARAM_QUALITY]: 9}};

type Script = Pick<
  Rolldown.OutputChunk,
  'fileName' | 'code' | 'imports' | 'isEntry' | 'moduleIds'
>;

const holdsLanguage = ({moduleIds}: Script): boolean =>
  moduleIds.some(id => /\/i18n\/locales\/\w+\/common\.json$/.test(id));

/** The namespaces that a script's screens ask for, and that it does not hold. */
function missingTexts({moduleIds}: Script): string[] {
  return moduleIds
    .filter(id => /\/app\/src\/.*\.tsx?$/.test(id))
    .flatMap(
      id => readFileSync(id, 'utf8').match(/useTranslation\([^)]*/g) ?? [],
    )
    .flatMap(call => call.match(/(?<=')\w+(?=')/g) ?? [])
    .filter(name => !moduleIds.some(id => id.endsWith(`/en/${name}.json`)));
}

/** What the first screen needs in the heaviest language: the entry, that language, and all that they import. */
export function firstScreenKb(scripts: Script[]): number {
  function weigh(roots: Script[]): number {
    const needed = new Set(roots);
    let bytes = 0;
    for (const {code, imports} of needed) {
      bytes += gzipSync(code).length;
      for (const script of scripts)
        if (imports.includes(script.fileName)) needed.add(script);
    }
    return bytes / 1000;
  }
  const entries = scripts.filter(({isEntry}) => isEntry);
  return Math.max(
    weigh(entries),
    ...scripts
      .filter(holdsLanguage)
      .map(language => weigh([...entries, language])),
  );
}

/** Fails a build whose scripts hold what must not ship, or whose first screen weighs too much. */
export function checkScripts(mostGzippedKb: number): Plugin {
  return {
    name: 'check-scripts',
    generateBundle(_options, bundle) {
      const scripts = Object.values(bundle).filter(
        file => file.type === 'chunk',
      );
      for (const {fileName, code, moduleIds} of scripts)
        checkBundle({name: fileName, code, sources: moduleIds});
      const missing = scripts
        .filter(({isEntry}) => isEntry)
        .flatMap(missingTexts);
      if (missing.length > 0)
        this.error(
          `The first screens use the members' texts: ${missing.join(', ')}.`,
        );
      const kb = firstScreenKb(scripts);
      // An unminified build is for debugging, and may weigh what it likes.
      if (kb > mostGzippedKb && this.environment.config.build.minify)
        this.error(
          `The first scripts are ${kb} kB gzipped, and may be ${mostGzippedKb} kB at most.`,
        );
    },
  };
}

/** Writes the compressed copies that the server sends. */
export function precompress(): Plugin {
  let dir = '';
  return {
    name: 'precompress',
    writeBundle: output => void (dir = output.dir ?? ''),
    closeBundle: {
      // After the service worker, which is built last.
      order: 'post',
      sequential: true,
      async handler(error) {
        if (error || !dir) return;
        for (const name of await readdir(dir, {recursive: true})) {
          if (!/\.(js|css)$/.test(name)) continue;
          const path = join(dir, name);
          const content = await readFile(path);
          await writeFile(`${path}.gz`, gzipSync(content));
          await writeFile(`${path}.br`, brotliCompressSync(content, BROTLI));
        }
      },
    },
  };
}
