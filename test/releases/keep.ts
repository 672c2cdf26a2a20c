import {seedDemo} from '../../dev/demo/seed';
import {readEverything} from '../support/demo';
import {startTestServer} from '../support/server';
import {keepFixture} from './fixture';

// Keeps this version's database, with what the API read from it, for later releases to open.
const server = await startTestServer();
try {
  await server.restart(() => seedDemo(server.database));
  keepFixture('fixtures', server, {readable: await readEverything(server)});
} finally {
  await server.stop();
}
