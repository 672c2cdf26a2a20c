// The phone tests fork this, because Jest's React Native environment cannot load the server.
import {setTimeout} from 'node:timers/promises';
import {givePassword, PASSWORD} from './browser/signIn';
import {addCompany} from './company';
import {startTestServer} from './server';

const server = await startTestServer();
process.once('disconnect', () => void server.stop());

const {worker, leader, admin, regionManager, submit} = await addCompany(server);
for (const person of [worker, leader, admin])
  await givePassword(server, person);
for (const what of ['Frayed strop', 'Hung-up tree'])
  await submit({answers: {what}});
const {email} = regionManager;
await server.anonymous.post('/auth/code/request', {email});
const mailed = () => server.mailer.sent.find(({to}) => to === email);
while (!mailed()) await setTimeout(20);
process.send!({
  signInLink: /http\S+/.exec(mailed()!.text)![0],
  serverUrl: server.url,
  email: worker.email,
  leaderEmail: leader.email,
  adminEmail: admin.email,
  password: PASSWORD,
});
