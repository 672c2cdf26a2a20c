import {
  cutNetwork,
  DESK,
  expect,
  expectAccessible,
  restoreNetwork,
  signIn,
  test,
} from '../support/browser';
import {ok} from '../support/http';
import {boxOf, headingOf, openProfile} from '../support/steps/account';
import {
  notificationsOn,
  waitUntilRegistered,
  WITH_PUSH,
} from '../support/steps/alerts';
import {
  answerBox,
  loseSignal,
  onlyReportOf,
  openForm,
  reportHazard,
  submitForm,
  tap,
} from '../support/steps/forms';
import {
  addSomeone,
  choosePin,
  enterPin,
  startSharing,
  switchPerson,
  unlock,
  waitUntilLocked,
} from '../support/steps/people';
import {expectConnection} from '../support/steps/submissions';

const [PIN, OTHER_PIN] = ['2580', '7391'];

test('a report that is queued at sign-out goes under its author, unseen by the next person', async ({
  company,
  server,
  openInstalled,
}) => {
  const {worker, leader} = company;
  const tablet = await openInstalled(worker);
  await openForm(tablet, 'Hazard');
  await cutNetwork(tablet);
  await answerBox(tablet, 'What is the hazard?').fill('Frayed winch rope');
  await submitForm(tablet);

  await openProfile(tablet);
  await tap(tablet, 'Sign out');
  await expect(tablet.getByRole('dialog')).toContainText(
    '1 item in your outbox has not been sent',
  );
  await expectAccessible(tablet);
  await tap(tablet, 'Sign out anyway');
  await expect(boxOf(tablet, 'Email address')).toHaveValue('');
  await restoreNetwork(tablet);

  await signIn(tablet, server, leader);
  await expect(headingOf(tablet, 'Home')).toBeVisible();
  await expectConnection(tablet, 'Live');
  await expect(tablet.getByText(/in your outbox/)).toHaveCount(0);
  expect(await onlyReportOf(leader)).toMatchObject({
    authorId: worker.id,
    answers: {what: 'Frayed winch rope'},
  });
});

test('three people report on one tablet with no signal, and it sends for all of them while locked', async ({
  company,
  server,
  openInstalled,
}) => {
  const add = (name: string) =>
    company.addPerson(name, [['worker', company.units.crew]]);
  const crew = [
    {person: company.worker, pin: PIN, what: 'Frayed winch rope'},
    {person: await add('Ana Ruiz'), pin: OTHER_PIN, what: 'Loose handrail'},
    {person: await add('Li Wen'), pin: '4682', what: 'Diesel on the steps'},
  ];
  const tablet = await openInstalled(company.worker);
  await startSharing(tablet, PIN);
  for (const {person, pin} of crew.slice(1)) {
    await addSomeone(tablet, server, person, pin);
    await switchPerson(tablet);
  }

  await cutNetwork(tablet);
  await tablet.reload();
  for (const {person, pin, what} of crew) {
    await unlock(tablet, person, pin);
    await expect(headingOf(tablet, 'Home')).toBeVisible();
    await expect(tablet.getByText(/in your outbox|winch|handrail/)).toHaveCount(
      0,
    );
    await openForm(tablet, 'Hazard');
    await answerBox(tablet, 'What is the hazard?').fill(what);
    await submitForm(tablet);
    await switchPerson(tablet);
    expect(await tablet.getByRole('status').count()).toBe(0);
  }
  await expect(tablet.getByText('1 report waits to be sent')).toHaveCount(3);
  await expectAccessible(tablet);

  await restoreNetwork(tablet);
  for (const {person, what} of crew)
    expect(await onlyReportOf(person)).toMatchObject({
      authorId: person.id,
      answers: {what},
    });
  await expect(tablet.getByText(/to be sent/)).toHaveCount(0);
  await expect(headingOf(tablet, 'Who is using this?')).toBeVisible();
});

test('a locked tablet says what its reports wait for', async ({
  company: {worker},
  server,
  openInstalled,
}) => {
  const tablet = await openInstalled(worker);
  await tablet.evaluate('delete ServiceWorkerRegistration.prototype.sync');
  await loseSignal(tablet);
  await reportHazard(tablet, 'Frayed winch rope');
  await startSharing(tablet, PIN);
  const keepOpen = tablet.getByText('Keep Crewline open:');
  await expect(keepOpen).toBeVisible();

  await server.database.db
    .deleteFrom('sessions')
    .where('userId', '=', worker.userId)
    .execute();
  await restoreNetwork(tablet);
  await expect(
    tablet.getByText('Sign in again to send 1 report'),
  ).toBeVisible();
  await expect(keepOpen).toBeHidden();
});

test('an idle tablet locks over a half-filled form, which only its author gets back', async ({
  company,
  server,
  openAs,
}) => {
  const tablet = await openAs(company.worker);
  await startSharing(tablet, PIN);
  await tablet.clock.install();
  await unlock(tablet, company.worker, PIN);
  await openForm(tablet, 'Hazard');
  const box = answerBox(tablet, 'What is the hazard?');
  for (const typed of ['Frayed', 'Frayed winch']) {
    await tablet.clock.fastForward('04:00');
    await box.fill(typed);
  }
  await tablet.clock.fastForward('05:00');
  await waitUntilLocked(tablet);

  await tap(tablet, 'Add someone');
  await boxOf(tablet, 'Password').fill('half a passw');
  await tablet.clock.fastForward('05:00');
  await waitUntilLocked(tablet);
  await addSomeone(tablet, server, company.leader, OTHER_PIN);
  await expect(tablet.getByText(/Frayed|Drafts/)).toHaveCount(0);
  // Behind this entry lie the names, then the worker's list of forms.
  for (let steps = 0; steps < 2; steps++) {
    await tablet.goBack();
    await expect(tablet).toHaveURL(/\/app\/home$/);
  }
  await expect(headingOf(tablet, 'Home')).toBeVisible();

  await switchPerson(tablet);
  await unlock(tablet, company.worker, PIN);
  await expect(box).toHaveValue('Frayed winch');

  await tablet.reload();
  await unlock(tablet, company.leader, OTHER_PIN);
  await expect(headingOf(tablet, 'Home')).toBeVisible();
});

test('a form that is being built comes back after a lock, to a PIN from the keyboard', async ({
  company,
  openAs,
}) => {
  const desk = await openAs(company.admin, {viewport: DESK});
  await startSharing(desk, PIN);
  await desk.clock.install();
  await desk.goto('admin/forms/new');
  await unlock(desk, company.admin, PIN);
  const name = desk.getByRole('textbox').first();
  await name.fill('Toolbox talk');
  await desk.clock.fastForward('05:00');

  await desk
    .getByRole('button', {name: company.admin.name, exact: true})
    .click();
  await desk.getByText('Enter your PIN', {exact: true}).waitFor();
  await desk.keyboard.type(PIN);
  await expect(name).toHaveValue('Toolbox talk');
});

test('five wrong PINs, across a reload, need a full sign-in and lose nothing', async ({
  company: {worker},
  server,
  openInstalled,
}) => {
  const tablet = await openInstalled(worker);
  await startSharing(tablet, PIN);
  await cutNetwork(tablet);
  await unlock(tablet, worker, PIN);
  await openForm(tablet, 'Hazard');
  await answerBox(tablet, 'What is the hazard?').fill('Frayed winch rope');
  await submitForm(tablet);

  for (const warning of ['4 tries', '3 tries', '2 tries', 'After one more']) {
    await tablet.reload();
    await unlock(tablet, worker, OTHER_PIN);
    await expect(tablet.getByRole('alert')).toContainText(warning);
  }
  await expectAccessible(tablet);
  await enterPin(tablet, OTHER_PIN);
  await expect(tablet.getByText('Sign in again')).toBeVisible();
  await restoreNetwork(tablet);
  expect(await onlyReportOf(worker)).toMatchObject({authorId: worker.id});

  await tap(tablet, 'Sign in');
  await expect(boxOf(tablet, 'Email address')).toHaveValue(worker.email);
  await signIn(tablet, server, worker);
  await enterPin(tablet, '1234');
  await expect(tablet.getByRole('alert')).toContainText('Too easy to guess');
  await choosePin(tablet, OTHER_PIN);

  await openProfile(tablet);
  await tap(tablet, 'Change PIN');
  await enterPin(tablet, OTHER_PIN);
  await tablet.getByText('Enter a new PIN').waitFor();
  await choosePin(tablet, PIN);
  await expect(tablet.getByText('PIN changed')).toBeVisible();
  await tap(tablet, 'Stop sharing this device');
  await enterPin(tablet, PIN);
  await expect(tablet.getByText('no longer shared')).toBeVisible();
  await tablet.reload();
  await expect(headingOf(tablet, 'Profile')).toBeVisible();
});

test('alerts and links wait for an unlock, and open only what that person may read', async ({
  company,
  server,
  openInstalled,
}) => {
  const {leader, worker} = company;
  const form = await company.addForm({
    name: 'Injury',
    unitIds: [company.units.hq],
    defaultPriority: 'critical',
    fields: [{key: 'what', label: 'What happened?', type: 'text'}],
  });
  const pushOf = async (id: string) =>
    (await ok(leader.org.get(`/submissions/${id}`))).deliveries.find(
      ({channel}: {channel: string}) => channel === 'push',
    );
  const tablet = await openInstalled(leader, WITH_PUSH);
  await waitUntilRegistered(server, leader);
  await company.submit({form, answers: {what: 'Cut hand'}});
  await expect.poll(() => notificationsOn(tablet)).toHaveLength(1);
  await startSharing(tablet, PIN);
  await expect.poll(() => notificationsOn(tablet)).toEqual([]);

  const {id} = await company.submit({
    by: worker,
    form,
    answers: {what: 'Crushed foot'},
  });
  await tablet.goto(`submissions/${id}`);
  await waitUntilLocked(tablet);
  expect(await notificationsOn(tablet)).toEqual([]);
  expect((await pushOf(id)).state).not.toMatch(/sent|delivered|read/);
  await unlock(tablet, leader, PIN);
  await expect(tablet).toHaveURL(new RegExp(id));
  await expect.poll(async () => (await pushOf(id)).state).toMatch(/sent|read/);

  const workmate = await company.addPerson('Li Wen', [
    ['worker', company.units.crew],
  ]);
  const tab = await tablet.context().newPage();
  await tab.goto(`submissions/${id}`);
  await tap(tab, 'Add someone');
  await signIn(tab, server, workmate);
  await choosePin(tab, OTHER_PIN);
  await expect(tab.getByText('Access denied')).toBeVisible();
  await waitUntilLocked(tablet);
  await expect.poll(() => notificationsOn(tab)).toEqual([]);
});
