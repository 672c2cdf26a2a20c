// The phone tests fork this, because Jest's React Native environment cannot load the server.
import {givePassword, PASSWORD} from './browser/signIn';
import {addCompany} from './company';
import {startTestServer} from './server';

const server = await startTestServer();
process.once('disconnect', () => void server.stop());

const {worker, leader, admin, submit} = await addCompany(server);
for (const person of [worker, leader, admin])
  await givePassword(server, person);
for (const what of ['Frayed strop', 'Hung-up tree'])
  await submit({answers: {what}});
process.send!({
  serverUrl: server.url,
  email: worker.email,
  leaderEmail: leader.email,
  adminEmail: admin.email,
  password: PASSWORD,
});
