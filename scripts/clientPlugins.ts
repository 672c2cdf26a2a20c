import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {brotliCompressSync, constants, gzipSync} from 'node:zlib';
import type {Plugin} from 'vite';
import {checkBundle} from './checkBundle.ts';

const BROTLI = {params: {[constants.BROTLI_PARAM_QUALITY]: 9}};

/** Fails a build whose scripts hold what must not ship, or weigh too much. */
export function checkScripts(mostGzippedKb: number): Plugin {
  return {
    name: 'check-scripts',
    generateBundle(_options, bundle) {
      let kb = 0;
      for (const [name, file] of Object.entries(bundle)) {
        if (file.type !== 'chunk') continue;
        checkBundle({name, code: file.code, sources: file.moduleIds});
        kb += gzipSync(file.code).length / 1000;
      }
      // An unminified build is for debugging, and may weigh what it likes.
      if (kb > mostGzippedKb && this.environment.config.build.minify)
        this.error(
          `The script is ${kb} kB gzipped, and may be ${mostGzippedKb} kB at most.`,
        );
    },
  };
}

/** Writes the compressed copies that the server sends. */
export function precompress(): Plugin {
  return {
    name: 'precompress',
    async writeBundle({dir = ''}, bundle) {
      for (const [name, file] of Object.entries(bundle)) {
        if (!/\.(js|css)$/.test(name)) continue;
        const content = file.type === 'chunk' ? file.code : file.source;
        const path = join(dir, name);
        await writeFile(`${path}.gz`, gzipSync(content));
        await writeFile(`${path}.br`, brotliCompressSync(content, BROTLI));
      }
    },
  };
}
