import {DEMO_PASSWORD} from '../../dev/logins';
import {createHttpClient, ok} from './http';
import type {TestPerson} from './organisation';

export async function signInToDemo(
  {url}: {url: string},
  email: string,
): Promise<Pick<TestPerson, 'http' | 'org'>> {
  const {accessToken} = await ok(
    createHttpClient(url).post('/auth/login', {email, password: DEMO_PASSWORD}),
  );
  const http = createHttpClient(url, () => accessToken);
  const [{orgId}] = (await ok(http.get('/me'))).memberships;
  return {
    http,
    org: createHttpClient(`${url}/orgs/${orgId}`, () => accessToken),
  };
}
