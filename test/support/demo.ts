import {createHash} from 'node:crypto';
import {mediaKeysOf, type SubmissionDetail} from '@crewline/domain';
import {DEMO_LOGINS, DEMO_PASSWORD} from '../../dev/logins';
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

/** All that an admin can read through the API. */
export async function readEverything(server: {url: string}) {
  const {http, org} = await signInToDemo(server, DEMO_LOGINS.admin);
  const setUp = await Promise.all(
    ['', '/units', '/members', '/templates', '/alert-rules'].map(path =>
      ok(org.get(path)),
    ),
  );

  const records: SubmissionDetail[] = [];
  for (let query: string | null = ''; query !== null;) {
    const {items, nextCursor} = await ok(org.get(`/submissions${query}`));
    for (const {id} of items)
      records.push(await ok(org.get(`/submissions/${id}`)));
    query = nextCursor && `?cursor=${encodeURIComponent(nextCursor)}`;
  }

  const images: string[] = [];
  for (const key of records.flatMap(({fields, answers, tasks = []}) => [
    ...mediaKeysOf(fields, answers),
    ...tasks.flatMap(({events}) => events.flatMap(({photoKeys}) => photoKeys)),
  ])) {
    images.push(
      createHash('sha256')
        .update(await ok(http.get(`/media/${key}`)))
        .digest('hex'),
    );
  }
  return {setUp, records, images};
}
