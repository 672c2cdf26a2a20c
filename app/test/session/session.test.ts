import {expect, test} from 'vitest';
import {issueInvite} from '../../../server/src/accounts/invites/queries';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {createNodeDisk} from '../../../test/support/nodeDevice';
import {signedIn} from '../../../test/support/nodeOutbox';
import type {Api} from '../../src/api/createApi';
import {until} from '../../src/api/store';
import {UNITS} from '../../src/core/cache/queries';
import {
  answers,
  cut,
  holdReplies,
  losesReply,
  only,
  refuses,
  working,
  type Carrier,
} from '../support/link';
import {launchApp} from '../support/runningApp';
import {
  drained,
  mendStorage,
  setScene,
  settled,
  storedKeys,
} from '../support/scene';
import {DAY, MINUTE} from '../support/steeredTime';

const scene = setScene();

async function listUnits(api: Api): Promise<unknown[]> {
  return (await api.get(UNITS)).items;
}

async function invite(company: Company, email: string): Promise<string> {
  const {database, clock} = scene.server;
  const place = {email, role: 'worker', unitId: company.units.crew} as const;
  return (await issueInvite(database.db, company.id, place, clock.now())).code;
}

test('a token that expires under five requests is refreshed once', async () => {
  const {api, link} = await scene.open();
  scene.server.clock.advance({minutes: 16});
  const lists = await Promise.all([1, 2, 3, 4, 5].map(() => listUnits(api)));
  expect(lists.map(units => units.length)).toEqual([3, 3, 3, 3, 3]);
  expect(link.lines('/auth/refresh')).toHaveLength(1);
});

test('lost refresh replies, in two tabs at once, sign nobody out', async () => {
  const one = await scene.open();
  const tabs = [one, await scene.reopen(one)];
  for (const carrier of [
    losesReply,
    working,
    losesReply,
    losesReply,
    working,
  ]) {
    scene.server.clock.advance({minutes: 16});
    for (const {link} of tabs) link.carrier = only('/auth/refresh', carrier);
    const outcomes = await Promise.all(
      tabs.map(({api}) =>
        listUnits(api).then(
          () => 'answered',
          error => error.kind,
        ),
      ),
    );
    expect(outcomes).toEqual(
      Array(2).fill(carrier === working ? 'answered' : 'unreachable'),
    );
  }
});

async function refreshTwice(api: Api): Promise<void> {
  for (let count = 0; count < 2; count++) {
    scene.server.clock.advance({minutes: 16});
    expect(await listUnits(api)).toHaveLength(3);
  }
}

test('a refresh that arrives after those of another tab signs nobody out', async () => {
  const task = await scene.open();
  const tab = await scene.reopen(task);
  task.link.carrier = only('/auth/refresh', cut);
  await expect(refreshTwice(task.api)).rejects.toMatchObject({
    kind: 'unreachable',
  });
  task.kill();
  await refreshTwice(tab.api);

  const late = task.link.seen.find(({line}) => line.includes('/auth/refresh'));
  expect((await late!.pass()).status).toBe(401);
  await refreshTwice(tab.api);
});

test('a page that wakes and sends a token that another has replaced signs nobody out', async () => {
  const frozen = await scene.open();
  const tab = await scene.reopen(frozen);
  // As in a browser, it gives up its turn when it freezes.
  frozen.device.instances.exclusive = (_name, task) => task();
  frozen.link.carrier = only('/auth/refresh', async ({pass}) => {
    frozen.link.carrier = working;
    await refreshTwice(tab.api);
    return pass();
  });
  await refreshTwice(frozen.api);
  await refreshTwice(tab.api);
});

test('a keystore that takes no writes for a while signs nobody out', async () => {
  const {api, device} = await scene.open();
  await refreshTwice(api);
  device.beforeAccess = ({store, kind}) => {
    if (store === 'secrets' && kind === 'write') throw new Error('No room');
  };
  await refreshTwice(api);
  await refreshTwice(api);
  device.beforeAccess = () => {};
  await refreshTwice(api);
});

test('a copy of the whole device stops working when the device next refreshes', async () => {
  const owner = await scene.open();
  const copy = await scene.launch({
    ...createNodeDisk(),
    storage: new Map(owner.disk.storage),
    secrets: new Map(owner.disk.secrets),
  });
  const {api} = copy.member();
  await refreshTwice(api);

  await expect(listUnits(owner.api)).rejects.toMatchObject({status: 401});
  await expect.poll(() => owner.disk.secrets.size).toBe(0);
  await expect(listUnits(api)).rejects.toMatchObject({status: 401});
});

test('a sign-in that the server has ended returns to Sign in, and its outbox waits', async () => {
  const app = await scene.open();
  scene.server.clock.advance({days: 91});
  await scene.queue(app.drafts, 'Washout');
  await expect
    .poll(app.session.get)
    .toMatchObject({status: 'signedOut', expired: true});

  await app.signIn(scene.company.worker);
  await drained(app.member().outbox);
  expect(await scene.arrived()).toHaveLength(1);
});

test('failed reads of storage and of the keystore are not a sign-out', async () => {
  const first = await scene.open();
  first.kill();
  const app = launchApp(scene.server, first.disk);
  let failing = 'storage';
  app.device.beforeAccess = ({store}) => {
    if (store === failing) throw new Error('Locked');
  };
  await app.session.reload();
  expect(app.session.get().status).toBe('storageFailed');

  failing = 'secrets';
  await app.session.reload();
  await expect(app.session.refreshMe()).rejects.toMatchObject({
    kind: 'unreachable',
  });
  mendStorage(app);
  await app.session.refreshMe();
  expect(app.session.get().status).toBe('signedIn');
  app.kill();
});

test('the next person sees nothing of the last, whose report goes out of sight', async () => {
  const {worker, leader} = scene.company;
  const app = await scene.open();
  app.link.carrier = only('PUT', cut);
  await scene.fill(app.drafts, 'A draft').save();
  await scene.queue(app.drafts, 'Washout');
  await settled(app.outbox);
  await app.session.signOut();

  await app.signIn(leader);
  const theirs = app.member();
  await drained(theirs.outbox);
  await until(theirs.drafts, ({status}) => status === 'ready');
  expect(theirs.drafts.get().drafts).toEqual([]);
  expect(app.link.lines('/auth/logout')).toEqual([]);

  app.link.carrier = working;
  app.time.advance(5 * MINUTE);
  await expect.poll(() => app.disk.secrets.size).toBe(1);
  expect(app.link.lines('/auth/logout')).toHaveLength(1);
  expect(await scene.arrived()).toMatchObject([{authorId: worker.id}]);

  await app.session.signOut();
  await app.signIn(worker);
  await expect.poll(() => app.member().drafts.get().drafts).toHaveLength(1);
});

test('a request begun for one person is never repeated with the next one’s token', async () => {
  const {worker, leader} = scene.company;
  const app = await scene.open();
  const held = holdReplies();
  app.link.carrier = only('PUT', held.carrier);
  scene.server.clock.advance({minutes: 16});
  await scene.queue(app.drafts, 'Washout');
  await held.answered;
  await app.session.signOut();
  await app.signIn(leader);

  held.release();
  await drained(app.outbox);
  expect(await scene.arrived()).toMatchObject([{authorId: worker.id}]);
  expect(signedIn(app.session).me.email).toBe(leader.email);
});

test('a report that is refused after sign-out ends the sign-in, and is there on their return', async () => {
  const app = await scene.open();
  app.link.carrier = cut;
  await scene.queue(app.drafts, 'Washout');
  await settled(app.outbox);
  await app.session.signOut();

  app.link.carrier = only('PUT', refuses(403, 'access_denied'));
  app.time.advance(5 * MINUTE);
  await expect.poll(() => app.disk.secrets.size).toBe(0);

  await app.signIn(scene.company.worker);
  expect((await settled(app.member().outbox)).entries).toMatchObject([
    {state: 'needsAttention', item: {answers: {what: 'Washout'}}},
  ]);
});

test('a sign-out waits for signal however long, and 14 days for a report that keeps failing', async () => {
  const app = await scene.open();
  const tryAfter = async (days: number, carrier: Carrier): Promise<void> => {
    app.link.carrier = carrier;
    scene.server.clock.advance({days});
    app.time.advance(days * DAY);
    await settled(app.outbox);
  };
  const failing = only('PUT', answers(500));
  app.link.carrier = cut;
  await scene.queue(app.drafts, 'Washout');
  await settled(app.outbox);
  await app.session.signOut();

  await tryAfter(13, failing);
  await tryAfter(20, cut);
  // One for each try, and one to learn whether the server answers.
  await expect.poll(() => app.link.lines('/refresh').length).toBeGreaterThan(2);
  expect(app.session.accounts.get()).toHaveLength(1);

  await tryAfter(1, failing);
  await expect.poll(() => app.disk.secrets.size).toBe(0);
  expect(storedKeys(app, 'outbox')).toHaveLength(1);
});

test('sign-out works offline, and the token is revoked later, at its own server only', async () => {
  const app = await scene.launch(undefined, null);
  await app.session.setServerUrl(scene.server.url);
  await app.signIn(scene.company.worker);
  const [refreshToken] = app.disk.secrets.values();
  app.link.carrier = cut;
  await app.session.signOut();
  const elsewhere = `${scene.server.url}/elsewhere`;
  await app.session.setServerUrl(elsewhere);
  expect(app.session.get()).toEqual({
    status: 'signedOut',
    serverUrl: elsewhere,
    expired: false,
  });
  app.kill();

  const {link, disk} = await scene.launch(app.disk, null);
  await expect.poll(() => disk.secrets.size).toBe(0);
  expect(link.lines()).toEqual(['POST /auth/logout']);
  const reply = await scene.server.anonymous.post('/auth/refresh', {
    refreshToken,
  });
  expect(reply.status).toBe(401);
});

test('a tab follows another tab’s sign-out and sign-in', async () => {
  const one = await scene.open();
  const other = await scene.reopen(one);
  await one.session.signOut();
  await until(other.session, ({status}) => status === 'signedOut');
  await one.signIn(scene.company.leader);
  await until(other.session, ({status}) => status === 'signedIn');

  await other.session.refreshMe();
  expect(signedIn(other.session).membership.memberId).toBe(
    scene.company.leader.id,
  );
  await until(other.session.accounts, ({length}) => length === 1);
  await expect(listUnits(other.api)).rejects.toMatchObject({status: 401});
});

test('a wrong password is a refusal, and no signal is not', async () => {
  const {auth, link} = await scene.launch();
  const attempt = () =>
    auth.signInWithPassword({
      email: scene.company.worker.email,
      password: 'wrong',
    });
  await expect(attempt()).rejects.toMatchObject({
    kind: 'refused',
    code: 'bad_credentials',
  });
  link.carrier = cut;
  await expect(attempt()).rejects.toMatchObject({kind: 'unreachable'});
});

test('a one-time code survives a link that drops half way through signing in', async () => {
  const {email} = scene.company.worker;
  const {session, auth, link} = await scene.launch();
  await auth.requestCode(email);
  const mail = () => scene.server.mailer.sent.find(({to}) => to === email);
  await expect.poll(mail).toBeDefined();
  const [code] = /\b\d{6}\b/.exec(mail()!.text)!;

  link.carrier = only('GET /me', cut);
  await expect(auth.signInWithCode({email, code})).rejects.toMatchObject({
    kind: 'unreachable',
  });
  link.carrier = working;
  await auth.signInWithCode({email, code});
  expect(signedIn(session).me.email).toBe(email);
});

test('an invite signs a new person in, and a second one adds a membership', async () => {
  const {session, auth} = await scene.launch();
  const email = `new-${scene.company.id}@example.com`;
  await auth.acceptInvite(await invite(scene.company, email), {
    name: 'Ana Silva',
  });
  const {signInId, client} = signedIn(session);

  const second = await addCompany(scene.server);
  const code = await invite(second, email);
  scene.server.clock.advance({minutes: 16});
  expect((await auth.previewInvite(code)).hasAccount).toBe(true);
  const {memberships} = await auth.acceptInvite(code, {name: 'Ana Silva'});
  expect(memberships).toHaveLength(2);
  expect(signedIn(session)).toMatchObject({
    signInId,
    client,
    membership: {orgId: scene.company.id},
  });

  await session.chooseOrganisation(second.id);
  const {memberId} = signedIn(session).membership;
  await ok(second.admin.org.patch(`/members/${memberId}`, {active: false}));
  await session.refreshMe();
  expect(session.get().status).toBe('choosingOrganisation');
});
