import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {brotliCompressSync, constants, gzipSync} from 'node:zlib';
import type {Plugin} from 'vite';
import {checkBundle} from './checkBundle.ts';

const MOST_GZIPPED_SCRIPT_BYTES = 600_000;
const BROTLI = {params: {[constants.BROTLI_PARAM_QUALITY]: 9}};

/** Checks what the browser client holds and weighs, and writes the compressed copies that the server sends. */
export function finishClient(): Plugin {
  return {
    name: 'finish-client',
    async writeBundle({dir = ''}, bundle) {
      let scriptBytes = 0;
      for (const [name, file] of Object.entries(bundle)) {
        if (!/\.(js|css)$/.test(name)) continue;
        const content = file.type === 'chunk' ? file.code : file.source;
        const gzipped = gzipSync(content);
        if (file.type === 'chunk') {
          checkBundle({name, code: file.code, sources: file.moduleIds});
          scriptBytes += gzipped.length;
        }
        await writeFile(join(dir, `${name}.gz`), gzipped);
        await writeFile(
          join(dir, `${name}.br`),
          brotliCompressSync(content, BROTLI),
        );
      }
      if (scriptBytes > MOST_GZIPPED_SCRIPT_BYTES) {
        this.error(
          `The client's script is ${scriptBytes} bytes gzipped. The limit is ${MOST_GZIPPED_SCRIPT_BYTES}.`,
        );
      }
    },
  };
}
