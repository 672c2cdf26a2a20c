import {expect, test} from 'vitest';
import {ok} from '../../../test/support/http';
import {joinCrew, PASSWORD} from '../accounts/steps';
import {setScene, tally, times} from './scene';

const scene = setScene();

async function postFrom(remoteAddress: string, url: string, body: object) {
  const reply = await scene.server.app.inject({
    method: 'POST',
    url,
    remoteAddress,
    body,
  });
  return {status: reply.statusCode, body: reply.json()};
}

test('a flood of sign-ins is refused past 400, and another network does not wait behind it', async () => {
  const {server, other} = scene;
  const {email, refreshToken} = await joinCrew(server, other);
  let host = 0;

  const flood = await scene.whileLocked('invites', async () => {
    // These stand in the same line as passwords, and cost the test no hashing.
    const calls = times(410, () =>
      postFrom(`2001:db8:0:1::${++host}`, `/invites/${'a'.repeat(16)}/accept`, {
        name: 'Nobody',
        password: PASSWORD,
      }),
    );
    expect((await Promise.race(calls)).body.error.code).toBe('busy');
    await scene.arrived(412);

    const login = {email, password: PASSWORD};
    expect(
      (await postFrom('2001:db8:0:2::1', '/auth/login', login)).status,
    ).toBe(200);
    expect(
      (await postFrom('2001:db8:0:1::1', '/auth/refresh', {refreshToken}))
        .status,
    ).toBe(200);
    await ok(other.leader.org.get('/submissions'));
    return calls;
  });
  expect(await tally(flood)).toEqual({404: 403, 429: 7});
});
