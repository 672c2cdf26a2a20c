// The phone tests fork this, because Jest's React Native environment cannot load the server.
import {givePassword, PASSWORD} from './browser/signIn';
import {addCompany} from './company';
import {startTestServer} from './server';

const server = await startTestServer();
process.once('disconnect', () => void server.stop());

const {worker} = await addCompany(server);
await givePassword(server, worker);
process.send!({serverUrl: server.url, email: worker.email, password: PASSWORD});
