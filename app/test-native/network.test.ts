import {createNetwork} from '../src/device/native/network';
import {changeLink} from './phone/network';

const SERVER = 'https://crewline.test';
const network = createNetwork();
const probes = jest.spyOn(globalThis, 'fetch');
const stops: (() => void)[] = [];

const answerSoon = () =>
  new Promise<Response>(resolve =>
    setTimeout(() => resolve(new Response()), 10),
  );

async function watch(serverUrl = SERVER): Promise<boolean[]> {
  const heard: boolean[] = [];
  stops.push(network.watch(serverUrl, online => heard.push(online)));
  await jest.advanceTimersByTimeAsync(100);
  return heard;
}

async function stopWatching(): Promise<void> {
  stops.splice(0).forEach(stop => stop());
  await jest.advanceTimersByTimeAsync(100);
}

beforeEach(() => {
  jest.useFakeTimers();
  probes.mockImplementation(answerSoon);
});
afterEach(stopWatching);

test('every watcher hears the present state, then each change', async () => {
  const [first, second] = [await watch(), await watch()];
  changeLink({isConnected: false});
  changeLink({isConnected: true});
  await jest.advanceTimersByTimeAsync(100);

  expect(first).toEqual([true, false, true]);
  expect(second).toEqual(first);
});

test('asks only the server in use, and nobody once the last watcher has gone', async () => {
  await watch();
  await watch('https://other.test');
  expect(new Set(probes.mock.calls.map(([url]) => url))).toEqual(
    new Set([`${SERVER}/ping`, 'https://other.test/ping']),
  );

  probes.mockClear();
  await stopWatching();
  network.watch(SERVER, jest.fn())();
  changeLink({isConnected: true});
  await jest.advanceTimersByTimeAsync(300_000);
  expect(probes).not.toHaveBeenCalled();
});

test('notices when a link that carried nothing starts to work', async () => {
  probes.mockRejectedValue(new Error('Network request failed'));
  const heard = await watch();
  expect(heard.at(-1)).toBe(false);

  probes.mockImplementation(answerSoon);
  await jest.advanceTimersByTimeAsync(6000);
  expect(heard.at(-1)).toBe(true);
});

test('a private network that reaches the server is online', async () => {
  const heard = await watch();
  changeLink({reachesInternet: false});
  await jest.advanceTimersByTimeAsync(100);
  expect(heard.at(-1)).toBe(true);
});
