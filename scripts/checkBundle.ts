import {relative} from 'node:path';
import {fileURLToPath} from 'node:url';
import {DEMO_LOGINS, DEMO_PASSWORD} from '../dev/logins.ts';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const TOOLING = /^(dev|bench|((app|domain|server)[\\/])?test(-native)?)[\\/]/;
const TEST_LOGINS = [DEMO_PASSWORD, ...Object.values(DEMO_LOGINS)];

interface Bundle {
  name: string;
  code: string;
  /** The absolute path of each file that went into it. */
  sources: readonly string[];
}

/** Fails the build of a bundle that holds development code or a test login. */
export function checkBundle({name, code, sources}: Bundle): void {
  const found = [
    ...sources
      .map(source => relative(ROOT, source))
      .filter(source => TOOLING.test(source)),
    ...TEST_LOGINS.filter(login => code.includes(login)),
  ];
  if (found.length > 0)
    throw new Error(`${name} must not ship with: ${found.join(', ')}`);
}
