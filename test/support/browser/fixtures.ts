import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import {clientFolder} from '../builds';
import {addCompany, type Company} from '../company';
import type {TestPerson} from '../organisation';
import {startTestServer, type TestServer} from '../server';
import {openDevice, waitUntilInstalled} from './devices';
import {storeSignIn} from './signIn';

export interface OpenOptions extends BrowserContextOptions {
  /** Under `/app/`, such as `submissions/{id}`. A full link or a path from the root also works. */
  path?: string;
}

interface TestFixtures {
  /** The worker's, unless a file gives its tests another. */
  server: TestServer;
  /** A fresh organisation with the usual cast. */
  company: Company;
  /** Uncaught errors and console errors. Any still here at the end fail the test. */
  pageErrors: string[];
  /** An empty page on a device of its own. */
  newDevice(options: BrowserContextOptions): Promise<Page>;
  /** The app on such a device, signed out. */
  openApp(options?: OpenOptions): Promise<Page>;
  /** Signed in, on a device that stays online. It has no service worker, whose download is a third of a device's cost. */
  openAs(person: TestPerson, options?: OpenOptions): Promise<Page>;
  /** Signed in, and ready to lose its network or show a push. */
  openInstalled(person: TestPerson, options?: OpenOptions): Promise<Page>;
}

export const test = base.extend<TestFixtures, {sharedServer: TestServer}>({
  // Replacing this one would make Playwright start further workers, each with its own browser.
  sharedServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const server = await startTestServer({clientFolder});
      await provide(server);
      await server.stop();
    },
    {scope: 'worker'},
  ],

  server: ({sharedServer}, provide) => provide(sharedServer),

  company: async ({server}, provide) => provide(await addCompany(server)),

  // eslint-disable-next-line no-empty-pattern -- as above
  async pageErrors({}, provide) {
    const errors: string[] = [];
    await provide(errors);
    expect(errors, 'Errors in the page').toEqual([]);
  },

  async newDevice({browser, server, pageErrors}, provide) {
    const devices: BrowserContext[] = [];
    await provide(async options => {
      const device = await openDevice(
        browser,
        {baseURL: `${server.url}/app/`, ...options},
        error => pageErrors.push(error),
      );
      devices.push(device);
      return device.newPage();
    });
    await Promise.all(devices.map(device => device.close()));
  },

  openApp: ({newDevice}, provide) =>
    provide(async ({path = '', ...options} = {}) => {
      const page = await newDevice(options);
      await page.goto(path);
      return page;
    }),

  openAs: ({newDevice, server}, provide) =>
    provide(async (person, {path = '', ...options} = {}) => {
      const page = await newDevice({...options, serviceWorkers: 'block'});
      await storeSignIn(page, server, person);
      await page.goto(path);
      await page.getByRole('button').first().waitFor();
      return page;
    }),

  openInstalled: ({newDevice, server}, provide) =>
    provide(async (person, {path = '', ...options} = {}) => {
      const page = await newDevice(options);
      await storeSignIn(page, server, person);
      await page.goto(path);
      await waitUntilInstalled(page);
      return page;
    }),
});
