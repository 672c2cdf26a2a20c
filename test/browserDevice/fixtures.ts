import {fileURLToPath} from 'node:url';
import type {Page} from '@playwright/test';
import {build, type Rolldown} from 'vite';
import type {Device} from '../../app/src/device/ports';
import {test as base, type OpenOptions} from '../support/browser/fixtures';

declare global {
  /** Inside the pages that `openDevice` opens. */
  const device: Device;
}

let script: Promise<string> | undefined;

async function bundleDevice(): Promise<string> {
  const input = fileURLToPath(new URL('expose.ts', import.meta.url));
  const built = await build({
    configFile: false,
    logLevel: 'error',
    build: {
      write: false,
      cssCodeSplit: false,
      rolldownOptions: {input, output: {format: 'iife'}},
    },
  });
  return (built as Rolldown.RolldownOutput).output[0].code;
}

/** The real page, under its own security policy, with a browser Device to call directly. */
export const test = base.extend<{
  openDevice(options?: OpenOptions): Promise<Page>;
}>({
  openDevice: ({openApp}, provide) =>
    provide(async options => {
      const page = await openApp(options);
      const code = await (script ??= bundleDevice());
      await page.evaluate(code);
      await page.context().addInitScript(`if (location.host) {${code}}`);
      return page;
    }),
});
