import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {addCompany} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {cut, working} from '../support/link';
import {MINUTE, SECOND} from '../support/steeredTime';
import {asDutyPhone} from './dutyPhone';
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

test('a late comment on a critical record stays in the shade, as a notice and not an alarm', async () => {
  const {leader, worker} = scene.company;
  const phone = await onDuty();
  const record = await raiseAlarm(phone);
  await act(leader, record, 'acknowledge');
  const comment = {id: randomUUID(), text: 'Worse', seenAt: record.updatedAt};
  await ok(worker.org.post(`/submissions/${record.id}/comments`, comment));

  await expect
    .poll(phone.others)
    .toMatchObject([
      {body: expect.stringContaining('comment has arrived late')},
    ]);
  await expect.poll(phone.alarms).toEqual([]);
});

test('with no screen, a critical alert sounds, comes back after a swipe, and is acknowledged through the outbox', async () => {
  const phone = await onDuty();
  const {id} = await raiseAlarm(phone);
  await expect.poll(() => leadersPush(id)).toBe('sent');

  phone.shade.alarms.clear();
  phone.time.advance(20 * SECOND);
  await expect.poll(phone.alarms).toHaveLength(1);

  phone.link.carrier = cut;
  await Promise.all([phone.answer(id, 'button'), phone.answer(id, 'button')]);
  await expect
    .poll(phone.others)
    .toMatchObject([{body: 'Your response is saved, but not sent yet.'}]);
  expect(phone.alarms()).toEqual([]);
  expect(phone.member().outbox.get().count).toBe(1);

  phone.link.carrier = working;
  await phone.sendAll();
  await expect
    .poll(phone.others)
    .toMatchObject([{body: 'You acknowledged “Hazard”.', priority: 'low'}]);
  expect(await scene.record(id)).toMatchObject({
    status: 'acknowledged',
    handlerId: scene.company.leader.id,
  });
});

test('a high alert is an ordinary notification', async () => {
  const phone = await onDuty(scene.company.leader, 'high');
  const {id} = await scene.company.submit();
  await expect
    .poll(phone.others)
    .toMatchObject([{submissionId: id, priority: 'high'}]);
  expect(phone.alarms()).toEqual([]);
});

test.each([
  ['acknowledge', 'Ravi Nair has responded.'],
  ['escalate', 'It no longer waits for you.'],
] as const)(
  'when someone else chooses to %s, the alarm gives way to a quiet note',
  async (action, body) => {
    const phone = await onDuty();
    await act(scene.company.regionManager, await raiseAlarm(phone), action);
    await expect.poll(phone.others).toMatchObject([{body, priority: 'low'}]);
    expect(phone.alarms()).toEqual([]);
  },
);

test('a tap, opening the record and acting on it offline each end the alarm', async () => {
  const phone = await onDuty();
  const tapped = await raiseAlarm(phone);
  await phone.answer(tapped.id, 'tap');
  phone.duty.silence((await raiseAlarm(phone)).id);
  const last = await raiseAlarm(phone);
  phone.link.carrier = cut;
  await phone.member().outbox.act(last, 'acknowledge');

  await expect.poll(phone.alarms).toEqual([]);
  expect(await scene.record(tapped.id)).toMatchObject({waiting: true});
});

test('an escalated record is taken with "I have this"', async () => {
  const {leader, regionManager, submit} = scene.company;
  await alertOnReports('high', leader);
  const record = await submit();
  const phone = asDutyPhone(await scene.open(regionManager));
  await goOnDuty(phone, regionManager);
  await act(leader, record, 'escalate');
  await expect.poll(phone.alarms).toMatchObject([{button: 'I have this'}]);

  await phone.answer(record.id, 'button');
  await expect
    .poll(() => scene.record(record.id))
    .toMatchObject({status: 'escalated', handlerId: regionManager.id});
});

test('the status tells of a lost connection, and a response that came too late is not left looking sent', async () => {
  const phone = await onDuty();
  const record = await raiseAlarm(phone);
  Object.assign(phone.link, {sockets: 'silent', carrier: cut});
  phone.time.advance(20 * SECOND);
  phone.time.advance(10 * SECOND);
  await expect.poll(() => phone.shade.status).toBe('On duty: not connected');
  await act(scene.company.regionManager, record, 'acknowledge');
  await phone.answer(record.id, 'button');

  Object.assign(phone.link, {sockets: 'working', carrier: working});
  await phone.sendAll();
  await expect.poll(phone.others).toMatchObject([
    {
      body: 'Your response did not go through. Open the report.',
      priority: 'high',
    },
  ]);
  phone.device.setOnline(false);
  phone.device.setOnline(true);
  await expect.poll(() => phone.shade.status).toBe(CONNECTED);
});

test('someone who may not read the record is woken with no button, until it is taken', async () => {
  const {addPerson, addUnit, units, leader, submit} = scene.company;
  const neighbour = await addPerson('Li Wei', [
    ['leader', await addUnit('Crew 5', units.region)],
  ]);
  const phone = await onDuty(neighbour);
  const record = await submit();
  await expect
    .poll(() => phone.link.lines().join())
    .toMatch(new RegExp(`${record.id}.*/alerts`));
  expect(phone.alarms()).toMatchObject([{button: undefined}]);

  await act(leader, record, 'acknowledge');
  phone.time.advance(20 * SECOND);
  await expect.poll(phone.alarms).toEqual([]);
});

test('duty and an alarm outlive the program, whose next start can be a press of the button', async () => {
  const first = await onDuty();
  const {id} = await raiseAlarm(first);
  await expect.poll(() => leadersPush(id)).toBe('sent');
  first.kill();

  const next = asDutyPhone(await scene.launch(first.disk));
  await next.answer(id, 'button');
  await expect
    .poll(() => scene.record(id))
    .toMatchObject({status: 'acknowledged'});
  await expect.poll(() => next.shade.status).toBe(CONNECTED);
  next.kill();

  const refused = asDutyPhone(await scene.launch(first.disk));
  refused.shade.refusesService = true;
  await expect.poll(() => refused.shade).toMatchObject(ENDED);
  expect(refused.duty.get()).toBe(false);
});

test("it shares the screens' connection, and goes on in another organisation", async () => {
  const {leader} = scene.company;
  const other = await addCompany(scene.server);
  await scene.server.database.db
    .updateTable('members')
    .set({userId: leader.userId})
    .where('id', '=', other.admin.id)
    .execute();
  await alertOnReports('critical', leader);
  const app = await scene.launch();
  await app.signIn(leader);
  await app.session.chooseOrganisation(scene.company.id);
  const sockets: WebSocket[] = [];
  app.runtime.openSocket = url =>
    sockets[sockets.push(app.link.openSocket(url)) - 1]!;
  const phone = asDutyPhone(app);
  phone.resume();
  await goOnDuty(phone, leader);
  expect(sockets).toHaveLength(1);

  await phone.session.chooseOrganisation(other.id);
  const {id} = await raiseAlarm(phone);
  await phone.answer(id, 'button');
  await expect
    .poll(() => scene.record(id))
    .toMatchObject({handlerId: leader.id});
  expect(sockets).toHaveLength(2);
});

test('switching it off leaves nothing, now or at the next start', async () => {
  const phone = await onDuty();
  await raiseAlarm(phone);
  await phone.duty.end();
  expect(phone.shade).toMatchObject({status: undefined, notice: undefined});
  expect(phone.alarms()).toEqual([]);
  expect(phone.disk.storage.has('duty')).toBe(false);
});

test('signing out ends it, and the next person is not on duty', async () => {
  const phone = await onDuty();
  await raiseAlarm(phone);
  await phone.session.signOut();
  await expect.poll(() => phone.shade).toMatchObject(ENDED);
  expect(phone.alarms()).toEqual([]);

  await phone.signIn(scene.company.regionManager);
  expect(phone.duty.get()).toBe(false);
  expect(phone.disk.storage.has('duty')).toBe(false);
});

test.each(['is made a worker', 'is deactivated'])(
  'a leader who %s is told that it has ended',
  async change => {
    const {admin, leader, units} = scene.company;
    const phone = await onDuty();
    await ok(
      change === 'is deactivated'
        ? admin.org.patch(`/members/${leader.id}`, {active: false})
        : admin.org.put(`/members/${leader.id}/roles/${units.crew}`, {
            role: 'worker',
          }),
    );
    await expect.poll(() => phone.shade).toMatchObject(ENDED);
  },
);

test('a shared device that has locked itself still sounds, but shows nothing, acts for nobody and does not count as reaching them', async () => {
  const {leader, submit} = scene.company;
  await alertOnReports('critical', leader);
  const phone = asDutyPhone(await scene.open(leader));
  const {lock} = phone.session;
  const {signInId} = phone.session.account();
  await lock.choosePin(PIN);
  await lock.unlock(signInId, PIN);
  phone.resume();
  await goOnDuty(phone, leader);
  const leaveAlone = (): void => {
    phone.time.set(phone.time.now() + 6 * MINUTE);
    lock.lockIfIdle();
  };
  const masked = [
    {
      title: 'Alert for Jo Park',
      body: 'Unlock Crewline to read it.',
      button: undefined,
    },
  ];

  leaveAlone();
  const {id} = await submit();
  await expect.poll(phone.alarms).toMatchObject(masked);
  expect(await leadersPush(id)).toBe('pending');

  await lock.unlock(signInId, PIN);
  await expect
    .poll(phone.alarms)
    .toMatchObject([
      {title: expect.stringContaining('Hazard'), button: 'Acknowledge'},
    ]);
  await expect.poll(() => leadersPush(id)).toBe('sent');

  leaveAlone();
  await expect.poll(phone.alarms).toMatchObject(masked);
  await phone.answer(id, 'button');
  await phone.sendAll();
  expect(await scene.record(id)).toMatchObject({waiting: true});

  await lock.unlock(signInId, PIN);
  await lock.handOver();
  await expect.poll(() => phone.shade).toMatchObject(ENDED);
  expect(phone.others()).toEqual([]);
});
