import {existsSync, readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import tailwindcss from 'tailwindcss';
import {defineConfig} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';
import {rnw} from 'vite-plugin-rnw';
import {checkScripts, precompress} from '../scripts/clientPlugins.ts';

/** Gzipped: a first visit may be on one bar of signal. Sign in waits for `app`, and not for the worker. */
const MOST_KB = {app: 400, serviceWorker: 120};

const here = (path: string): string =>
  fileURLToPath(new URL(path, import.meta.url));

/** Babel is most of a build's time. Only Reanimated's callers need it: in a browser, the library itself does not. */
function callsReanimated(id: string): boolean {
  const [file = ''] = id.split('?');
  return (
    !/node_modules\/react-native-(reanimated|worklets)\//.test(file) &&
    existsSync(file) &&
    /worklet|reanimated|gesture-handler/i.test(readFileSync(file, 'utf8'))
  );
}

export default defineConfig(({command}) => ({
  root: here('web'),
  base: '/app/',
  publicDir: here('web/public'),
  cacheDir: here('../node_modules/.vite/client'),
  css: {postcss: {plugins: [tailwindcss(here('tailwind.config.js'))]}},
  build: {
    outDir: here('dist'),
    emptyOutDir: true,
    // checkScripts weighs the script against the real limit.
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {checks: {bundlerTimings: false}},
  },
  plugins: [
    rnw({
      jsxImportSource: 'nativewind',
      babel: id => ({
        plugins: callsReanimated(id) ? ['react-native-worklets/plugin'] : [],
      }),
    }),
    command === 'build' && [
      checkScripts(MOST_KB.app),
      precompress(),
      VitePWA({
        strategies: 'injectManifest',
        srcDir: 'worker',
        filename: 'serviceWorker.ts',
        injectRegister: false,
        injectManifest: {
          buildPlugins: {vite: [checkScripts(MOST_KB.serviceWorker)]},
          rollupFormat: 'iife',
          globPatterns: ['**/*.{html,js,css,woff2,svg,png}'],
          maximumFileSizeToCacheInBytes: 5_000_000,
        },
        includeManifestIcons: false,
        manifest: {
          id: '/app/',
          name: 'Crewline',
          short_name: 'Crewline',
          description: 'Health and safety reports, from the field to base.',
          theme_color: '#ECF1F3',
          background_color: '#ECF1F3',
          icons: [
            {src: 'icon-192.png', sizes: '192x192', type: 'image/png'},
            {src: 'icon-512.png', sizes: '512x512', type: 'image/png'},
            {
              src: 'icon-maskable-512.png',
              sizes: '512x512',
              type: 'image/png',
              purpose: 'maskable',
            },
          ],
        },
      }),
    ],
  ],
}));
