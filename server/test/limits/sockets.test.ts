import {LIMITS, LIVE_CLOSE} from '@crewline/domain';
import {expect, test} from 'vitest';
import {connectLive} from '../../../test/support/live';
import {setScene, times} from './scene';

const scene = setScene();

test('an account’s sockets are limited, and one too many is told to come back later', async () => {
  const {server, greedy} = scene;
  const connect = () => connectLive(server, greedy.id, greedy.leader);
  const [first, second] = await Promise.all(
    times(LIMITS.socketsPerAccount, connect),
  );
  await expect(connect()).rejects.toThrow(`${LIVE_CLOSE.tryAgain}`);
  await connectLive(server, greedy.id, greedy.worker);

  const accessToken = greedy.leader.accessToken();
  first!.send({type: 'hello', accessToken, orgId: greedy.id});
  await first!.next('ready');
  await second!.close();
  await connect();
});
