import {
  cutNetwork,
  expect,
  signIn,
  test,
  waitUntilInstalled,
} from '../support/browser';

test('the client is installable, calls only its own server, and lives within its security policy', async ({
  openApp,
  server,
  company,
  pageErrors,
}) => {
  const page = await openApp({path: 'about:blank'});
  const origins = new Set<string>();
  const blocked: string[] = [];
  page
    .context()
    .on('request', request => origins.add(new URL(request.url()).origin));
  await page.exposeFunction('noteBlocked', (what: string) =>
    blocked.push(what),
  );
  await page.addInitScript(
    `addEventListener('securitypolicyviolation', event => noteBlocked(event.effectiveDirective))`,
  );

  await page.goto('/');
  await signIn(page, server, company.leader);
  await waitUntilInstalled(page);
  expect([...origins]).toEqual([server.url]);
  expect(blocked).toEqual([]);

  const browser = await page.context().newCDPSession(page);
  const {installabilityErrors} = await browser.send(
    'Page.getInstallabilityErrors',
  );
  expect(
    installabilityErrors.filter(({errorId}) => errorId !== 'in-incognito'),
  ).toEqual([]);
  const {errors, data} = await browser.send('Page.getAppManifest');
  const manifest = JSON.parse(data!);
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({
    name: 'Crewline',
    display: 'standalone',
    start_url: '/app/',
  });
  for (const {src} of manifest.icons)
    expect(
      (await server.anonymous.get(`/app/${src}`)).headers.get('content-type'),
    ).toBe('image/png');

  // The same test server under its other name is another host to a browser.
  await page.evaluate(
    async otherHost => {
      document.body.append(
        Object.assign(document.createElement('script'), {text: 'void 0'}),
      );
      await fetch(otherHost).catch(() => undefined);
    },
    server.url.replace('127.0.0.1', 'localhost'),
  );
  await expect.poll(() => blocked).toEqual(['script-src-elem', 'connect-src']);
  for (const error of pageErrors.splice(0))
    expect(error).toContain('Content Security Policy');
});

test('any screen’s address starts the app with no network', async ({
  openApp,
}) => {
  const page = await openApp();
  await waitUntilInstalled(page);
  await cutNetwork(page);
  const reopened = await page.context().newPage();
  await page.close();

  await reopened.goto(`submissions/${crypto.randomUUID()}`);
  await expect(reopened.getByLabel('Email address')).toBeVisible();
  const faces = await reopened.evaluate(
    async () => (await document.fonts.load('1em Rubik-Bold', 'aā')).length,
  );
  expect(faces).toBe(2);
});
