import {randomBytes} from 'node:crypto';
import {join} from 'node:path';
import {expect, test} from 'vitest';
import {DEMO_LOGINS, DEMO_PASSWORD} from '../../dev/logins';
import {checkBundle} from '../../scripts/checkBundle';
import {firstScreenKb} from '../../scripts/clientPlugins';
import {ROOT} from '../support/builds';

const check =
  (source: string, code = '') =>
  () =>
    checkBundle({name: 'The bundle', code, sources: [join(ROOT, source)]});

test.each([
  'dev/fakePushGateway.ts',
  'test/support/recordingSenders.ts',
  'app/test/fake.ts',
  'app/test-native/fake.ts',
  'bench/main.ts',
])('a bundle that holds %s is refused', source =>
  expect(check(source)).toThrow(join(source)),
);

test.each([DEMO_PASSWORD, DEMO_LOGINS.worker])(
  'a bundle that mentions %s is refused',
  login =>
    expect(check('app/src/App.tsx', `signIn("${login}")`)).toThrow(login),
);

test.each([
  'app/src/device/ports.ts',
  'node_modules/some-package/dev/index.js',
])('%s may ship', source => expect(check(source)).not.toThrow());

test('the first screen weighs its entry, what that imports and the heaviest language', () => {
  const script = (fileName: string, kb: number, ...imports: string[]) => ({
    fileName,
    code: randomBytes(kb * 1000).toString('base64'),
    imports,
    isEntry: fileName === 'main',
    moduleIds: [`/app/src/${fileName}`],
  });
  const kb = firstScreenKb([
    script('main', 1, 'shared'),
    script('shared', 2, 'main'),
    script('i18n/locales/es/common.json', 8, 'shared'),
    script('i18n/locales/mi/common.json', 4),
    script('builder', 16, 'shared'),
  ]);
  expect(Math.round(kb)).toBe(1 + 2 + 8);
});
