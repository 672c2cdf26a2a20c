import {expect, test} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {cut, only, working} from '../support/link';
import {settled} from '../support/scene';
import {MINUTE, SECOND} from '../support/steeredTime';
import {asDutyPhone, type DutyPhone} from './dutyPhone';
import {
  act,
  alertOnReports,
  CONNECTED,
  ENDED,
  goOnDuty,
  leadersPush,
  onDuty,
  PIN,
  raiseAlarm,
  setDutyScene,
} from './dutyScene';

const scene = setDutyScene();
const UNSENT = [{body: 'Your response is saved, but not sent yet.'}];
const ACCEPTED = [{body: 'You acknowledged “Hazard”.'}];

async function restart(phone: DutyPhone): Promise<DutyPhone> {
  await phone.device.instances.exclusive('duty', async () => {});
  phone.kill();
  return asDutyPhone(await scene.reopen(phone));
}

async function reconnect(phone: DutyPhone): Promise<void> {
  const hellos = (): number =>
    phone.link.heard.filter(text => text.includes('"ready"')).length;
  const before = hellos();
  phone.link.sockets = 'working';
  phone.link.dropSockets();
  await expect.poll(hellos).toBeGreaterThan(before);
}

async function onSharedDevice(): Promise<
  DutyPhone & {leaveAlone(): void; unlock(): Promise<unknown>}
> {
  const {leader} = scene.company;
  await alertOnReports('critical', leader);
  const phone = asDutyPhone(await scene.open(leader));
  const {lock} = phone.session;
  const {signInId} = phone.session.account();
  await lock.choosePin(PIN);
  await lock.unlock(signInId, PIN);
  await goOnDuty(phone, leader);
  return {
    ...phone,
    unlock: () => lock.unlock(signInId, PIN),
    leaveAlone() {
      phone.time.set(phone.time.now() + 6 * MINUTE);
      lock.lockIfIdle();
    },
  };
}

/** The leader's account also leads a crew there. */
async function addSecondCompany(): Promise<Company> {
  const other = await addCompany(scene.server);
  await scene.server.database.db
    .updateTable('members')
    .set({userId: scene.company.leader.userId})
    .where('id', '=', other.leader.id)
    .execute();
  await alertOnReports('critical', other.leader, other);
  return other;
}

test('two alarms outlast a restart of the server, and each ends by itself', async () => {
  const phone = await onDuty();
  const {submit, regionManager} = scene.company;
  const [first, second] = await Promise.all([submit(), submit()]);
  await expect.poll(phone.alarms).toHaveLength(2);

  await scene.server.restart();
  await act(regionManager, first, 'close');
  phone.time.advance(20 * SECOND);
  await expect.poll(phone.alarms).toMatchObject([{submissionId: second.id}]);
});

test('an old response that is still unsent does not silence an escalation to the same person', async () => {
  const {leader, regionManager} = scene.company;
  const phone = await onDuty(regionManager);
  const record = await raiseAlarm(phone);
  phone.link.carrier = only('/events', cut);
  await phone.answer(record.id, 'button');
  await settled(phone.member().outbox);
  await act(leader, record, 'escalate');
  await expect.poll(phone.alarms).toMatchObject([{button: 'I have this'}]);

  await phone.sendAll();
  phone.time.advance(100);
  phone.link.carrier = working;
  await phone.sendAll();
  await expect.poll(phone.others).toMatchObject([{priority: 'high'}]);
  expect(phone.alarms()).toMatchObject([{button: 'I have this'}]);
});

test('the button works with no signal after a restart, and its note is put right after another', async () => {
  const first = await onDuty();
  const {id} = await raiseAlarm(first);
  await expect.poll(() => leadersPush(id)).toBe('sent');
  first.link.carrier = cut;
  const second = await restart(first);
  await second.answer(id, 'button');
  await expect.poll(second.others).toMatchObject(UNSENT);

  second.kill();
  const third = asDutyPhone(await scene.launch(first.disk));
  await expect.poll(third.others).toMatchObject(ACCEPTED);
  expect(third.alarms()).toEqual([]);
});

test('a saved response goes as soon as the connection is back', async () => {
  const phone = await onDuty();
  const {id} = await raiseAlarm(phone);
  phone.link.carrier = cut;
  await phone.answer(id, 'button');
  await settled(phone.member().outbox);
  phone.time.advance(5 * SECOND);
  await expect
    .poll(() => phone.link.lines('/events').length)
    .toBeGreaterThan(1);

  phone.link.carrier = working;
  await reconnect(phone);
  await expect.poll(phone.others).toMatchObject(ACCEPTED);
});

test('an alarm that was escalated past them while the program was not running ends', async () => {
  const first = await onDuty();
  const record = await raiseAlarm(first);
  first.link.sockets = 'silent';
  await act(scene.company.regionManager, record, 'escalate');
  const next = await restart(first);
  await expect
    .poll(next.others)
    .toMatchObject([{body: 'It no longer waits for you.'}]);
});

test('a record that waits again sounds again, and the word that it was taken goes', async () => {
  const {admin, regionManager} = scene.company;
  const phone = await onDuty();
  await act(regionManager, await raiseAlarm(phone), 'acknowledge');
  await expect.poll(phone.others).toHaveLength(1);

  await ok(admin.org.patch(`/members/${regionManager.id}`, {active: false}));
  await expect.poll(phone.alarms).toMatchObject([{button: 'Acknowledge'}]);
  expect(phone.others()).toEqual([]);
});

test('an alert that their desk took while the phone was away sounds when it is back, and only once', async () => {
  const {leader, submit} = scene.company;
  const phone = await onDuty();
  const {live} = (await scene.open(leader)).startWorkspace();
  live.onPush(({deliveryId}) => live.confirmPush(deliveryId));
  live.setPushToken(crypto.randomUUID());

  for (let time = 0; time < 2; time++) {
    phone.link.sockets = 'silent';
    const {id} = await submit();
    await expect.poll(() => leadersPush(id)).toBe('sent');
    await reconnect(phone);
    await expect.poll(phone.alarms).toMatchObject([
      {
        submissionId: id,
        title: 'Critical: Hazard',
        body: 'New at Crew 4',
        button: 'Acknowledge',
      },
    ]);
    await phone.answer(id, 'tap');
  }
});

test('a missed alert that is over a day old does not sound', async () => {
  const {company, server} = scene;
  const {db} = server.database;
  const phone = await onDuty();
  phone.link.sockets = 'silent';
  const [old, recent] = [await company.submit(), await company.submit()];
  await db.deleteFrom('deliveries').where('orgId', '=', company.id).execute();
  await db
    .updateTable('alerts')
    .set({at: new Date(+server.clock.now() - 25 * 60 * MINUTE)})
    .where('submissionId', '=', old.id)
    .execute();

  await reconnect(phone);
  await expect.poll(phone.alarms).toMatchObject([{submissionId: recent.id}]);
  const next = await company.submit();
  await expect.poll(() => leadersPush(next.id)).toBe('sent');
  expect(phone.alarms()).toHaveLength(2);
});

test('an organisation joined since gets its button, and its alarm ends when they are deactivated there', async () => {
  const phone = await onDuty();
  const other = await addSecondCompany();
  await raiseAlarm(phone, other);

  await ok(
    other.admin.org.patch(`/members/${other.leader.id}`, {active: false}),
  );
  phone.time.advance(20 * SECOND);
  await expect
    .poll(phone.others)
    .toMatchObject([{body: 'It no longer waits for you.'}]);
  expect(phone.alarms()).toEqual([]);
  await expect.poll(() => phone.shade.status).toBe(CONNECTED);
});

test('the status says when notifications are off, and alarms come once they are allowed', async () => {
  const phone = await restart(await onDuty());
  phone.shade.allowed = false;
  await expect.poll(() => phone.shade.status).toBe('On duty: alarms are off');
  await expect.poll(() => phone.link.heard).not.toEqual([]);

  phone.shade.allowed = true;
  phone.time.advance(MINUTE);
  await expect.poll(() => phone.shade.status).toBe(CONNECTED);
  const {id} = await raiseAlarm(phone);
  await expect.poll(() => leadersPush(id)).toBe('sent');
});

test('when the server ends the sign-in, an alarm sounds on until it is tapped', async () => {
  const phone = await onDuty();
  const {id} = await raiseAlarm(phone);
  await scene.server.database.db
    .deleteFrom('sessions')
    .where('userId', '=', scene.company.leader.userId)
    .execute();
  phone.link.dropSockets();
  phone.time.advance(20 * SECOND);
  await expect.poll(() => phone.shade.status).toBe('You are not on duty');
  await expect.poll(phone.alarms).toMatchObject([
    {
      title: 'Alert for Jo Park',
      body: 'Sign in to Crewline to read it.',
      button: undefined,
    },
  ]);

  await phone.answer(id, 'tap');
  expect(phone.shade).toMatchObject(ENDED);
  expect(phone.disk.storage.has('duty')).toBe(false);
});

test('a lock clears what could be read, and nobody behind it can end an alarm', async () => {
  const phone = await onSharedDevice();
  await act(
    scene.company.regionManager,
    await raiseAlarm(phone),
    'acknowledge',
  );
  await expect.poll(phone.others).toHaveLength(1);
  const {id} = await raiseAlarm(phone);
  phone.leaveAlone();

  for (const how of ['tap', 'button'] as const) {
    // Android removes a notification that is touched.
    phone.shade.alarms.clear();
    await phone.answer(id, how);
    expect(phone.alarms()).toMatchObject([{title: 'Alert for Jo Park'}]);
  }
  expect(phone.others()).toEqual([]);

  await phone.unlock();
  await phone.answer(id, 'tap');
  await expect.poll(phone.alarms).toEqual([]);
});

test('a confidential report sounds without its name, until its reader loses their role there', async () => {
  const {company} = scene;
  const {admin, leader} = company;
  const team = await company.addUnit('People');
  const role = `/members/${leader.id}/roles/${team}`;
  await ok(admin.org.put(role, {role: 'leader'}));
  const form = await company.addForm({name: 'Speak up', sendToUnitId: team});
  await alertOnReports('critical', leader);
  const phone = asDutyPhone(await scene.open(leader));
  await goOnDuty(phone, leader);

  await company.submit({form, answers: {}});
  await expect.poll(phone.alarms).toMatchObject([
    {
      title: expect.stringContaining('Confidential report'),
      button: 'Acknowledge',
    },
  ]);
  await ok(admin.org.delete(role));
  phone.time.advance(20 * SECOND);
  await expect.poll(phone.alarms).toEqual([]);
});
