import {addDays, dayIn} from '@crewline/domain';
import type {Locator, Page} from '@playwright/test';
import {changeTask, giveTask} from '../../server/test/tasks/steps';
import {
  cutNetwork,
  DESK,
  expect,
  expectAccessible,
  restoreNetwork,
  test,
} from '../support/browser';
import {ok} from '../support/http';
import {makePhoto} from '../support/images';
import {
  answerBox,
  attachPhotos,
  choosePhotos,
  tap,
} from '../support/steps/forms';
import {
  actWithNote,
  buttonOf,
  historyOf,
  openList,
  printRecord,
  rowOf,
} from '../support/steps/submissions';

const GUARD = 'Fit a guard on conveyor 2';

function cardOf(page: Page, name: string): Locator {
  return page.getByRole('region', {name, exact: true});
}

async function chooseNextYear(page: Page): Promise<void> {
  await page.getByRole('button', {name: /^By which day/}).click();
  const year = page.getByRole('spinbutton', {name: 'Year'});
  await year.press('ArrowUp');
  await tap(page.getByRole('dialog').last(), 'Done');
}

test('a fitter with no signal fits a guard, sees nothing of the report, and lets it close', async ({
  company,
  openAs,
  openInstalled,
  server,
}) => {
  const workshop = await company.addUnit('Workshop', company.units.hq);
  const sam = await company.addPerson('Sam Okoro', [['worker', workshop]]);
  const record = await company.submit({answers: {what: 'Nip point is open'}});
  const leader = await openAs(company.leader, {
    viewport: DESK,
    path: `submissions/${record.id}`,
  });
  const fitter = await openInstalled(sam);

  await test.step('the leader gives the task', async () => {
    await tap(leader, 'Acknowledge');
    await tap(leader, 'Add a task');
    await tap(leader, 'Add task');
    await expect(leader.getByRole('dialog').getByRole('alert')).toHaveText([
      'Say what needs doing',
      'Choose who will do it',
      'Choose today or a day to come',
    ]);
    await leader.getByLabel('What needs doing?').fill(GUARD);
    await leader.getByRole('button', {name: /^Who will do it/}).click();
    await leader.getByRole('dialog').last().getByRole('textbox').fill('OKORO');
    await leader.getByRole('radio', {name: /Sam Okoro/}).click();
    await chooseNextYear(leader);
    await tap(leader, 'Add task');
    await expect(leader.getByText('1 task to do before closing')).toBeVisible();
    await expect(buttonOf(leader, 'Close')).toBeHidden();
    await expectAccessible(leader);
  });

  await test.step('the fitter is told, and does it with no signal', async () => {
    await expect(cardOf(fitter, 'My tasks')).toContainText(
      `${GUARD}From Jo Park • Crew 4`,
    );
    const link = () =>
      server.mailer.sent
        .find(({to}) => to === sam.email)
        ?.text.match(/tasks\/[\w-]+/)?.[0];
    await expect.poll(link).toBeTruthy();
    await cutNetwork(fitter);
    await fitter.goto(link()!);
    await answerBox(fitter, 'What was done?').fill('Mesh guard bolted on');
    await attachPhotos(fitter, [await makePhoto()]);
    await expect(
      fitter.getByRole('main').getByText(/Nip point|Tama Reed|Hazard #/),
    ).toHaveCount(0);
    await fitter.reload();
    await expect(answerBox(fitter, 'What was done?')).toHaveValue(
      'Mesh guard bolted on',
    );
    await expectAccessible(fitter);
    await buttonOf(fitter, 'Mark as done').dblclick();
    await expect(
      fitter.getByText('Done • Not sent yet').filter({visible: true}),
    ).toBeVisible();
    await expect(buttonOf(historyOf(fitter), 'Photo 1')).toBeVisible();
    await restoreNetwork(fitter);
  });

  await test.step('the leader sees it, closes the record and prints it', async () => {
    await expect(cardOf(leader, 'Tasks')).toContainText(
      'Sam Okoro • 1 photoDone',
    );
    await actWithNote(leader, 'Close', 'Guard checked');
    await expect(historyOf(leader)).toContainText(
      /Jo Park gave “Fit a guard.*” to Sam Okoro.*Sam Okoro marked “Fit a guard.*” done.*Mesh guard bolted on.*Jo Park closed it/,
    );
    await printRecord(leader, async () => {
      const printed = leader.getByRole('group', {
        name: GUARD,
        includeHidden: true,
      });
      await expect(printed).toContainText('Done • Sam Okoro');
      await expect(printed.locator('img')).toHaveCount(1);
    });
    await expect(historyOf(fitter)).not.toContainText(/Not sent|Small copy/);
    await tap(fitter, 'Back');
    await fitter.getByRole('heading', {name: 'Home', level: 1}).waitFor();
    await expect(cardOf(fitter, 'My tasks')).toBeHidden();
  });
});

test('a manager finds an overdue task, reassigns it offline, and keeps their words when a change is overtaken', async ({
  company,
  openInstalled,
  server,
}) => {
  const {leader, worker, regionManager} = company;
  const record = await company.submit();
  await company.submit({answers: {what: 'Wasp nest'}});
  const page = await openInstalled(regionManager);
  const today = dayIn('Pacific/Auckland', server.clock.now().getTime());
  const give = (text: string, days: number) =>
    ok(giveTask(leader, record, worker, {text, dueOn: addDays(today, days)}));
  await give('Order a culvert', 3);
  const {id} = await give('Regrade the road', -3);

  await expect(cardOf(page, 'Overdue tasks')).toHaveText(
    'Overdue tasksRegrade the roadTama Reed • Crew 43 days',
  );

  await test.step('closing several leaves that record out', async () => {
    await openList(page);
    await tap(page, 'Select');
    await tap(page, 'Select all');
    await expect(
      page.getByText('1 has a task to do before closing.'),
    ).toBeVisible();
    await expect(buttonOf(page, 'Close 1')).toBeEnabled();
    await tap(page, 'Stop selecting');
    await page.getByRole('tab', {name: 'Home'}).click();
  });

  await rowOf(page, /Tasks? overdue/).click();
  await expect(rowOf(page, 'Regrade the road')).toContainText('3 days overdue');
  await expect(rowOf(page, 'Order a culvert')).toBeHidden();
  await page.getByRole('radio', {name: 'Open', exact: true}).click();
  await expect(rowOf(page, 'Order a culvert')).toContainText(/Due \w+day/);
  await expectAccessible(page);

  await test.step('a new task waits for a moving hand', async () => {
    const row = rowOf(page, 'Regrade the road');
    const place = await row.boundingBox();
    let fetched = false;
    await row.hover();
    void page.waitForResponse(/tasks\?view=open/).then(() => (fetched = true));
    const giving = give('Clear the drain', -9);
    for (let moves = 0, after = 0; after < 3; after += Number(fetched))
      await row.hover({position: {x: 10 + (moves++ % 9), y: 10}});
    expect(await row.boundingBox()).toEqual(place);
    await giving;
    await expect(rowOf(page, 'Clear the drain')).toBeVisible();
  });

  await cutNetwork(page);
  await rowOf(page, 'Regrade the road').click();
  await tap(page, 'Reassign');
  await page.getByRole('button', {name: /^Who will do it/}).click();
  await page.getByRole('radio', {name: /Jo Park/}).click();
  await chooseNextYear(page);
  await page.getByLabel('Note (optional)').fill('Tama is on leave');
  await tap(page.getByRole('dialog'), 'Reassign');
  await expect(historyOf(page)).toContainText(
    /reassigned the task to Jo Park.*Not sent yet/,
  );

  await ok(changeTask(worker, {id}, 'done'));
  await restoreNetwork(page);
  await expect(
    page.getByRole('alert').filter({hasText: 'not applied'}),
  ).toContainText(/Tama is on leave.*Tama Reed marked the task done first/);
  await expect(buttonOf(page, 'Reopen')).toBeVisible();
});

test('a task that is opened again while Mark as done waits for a photo ends as done', async ({
  company,
  openAs,
}) => {
  const {leader, worker} = company;
  const record = await company.submit();
  const {id} = await ok(
    giveTask(leader, record, worker, {text: GUARD, dueOn: '2090-01-01'}),
  );
  const page = await openAs(worker, {path: `tasks/${id}`});
  const note = answerBox(page, 'What was done?');
  await note.fill('Mesh guard bolted on');
  const releasePhoto = await page.evaluateHandle(() => {
    const decode = createImageBitmap;
    let release = (): void => {};
    const released = new Promise<void>(resolve => (release = resolve));
    window.createImageBitmap = (image: ImageBitmapSource) =>
      released.then(() => decode(image));
    return release;
  });
  await choosePhotos(page, [await makePhoto()]);
  await tap(page, 'Mark as done');
  await tap(page, 'Back');
  await rowOf(page, `${GUARD}From Jo Park`).click();
  await expect(note).toHaveValue('Mesh guard bolted on');
  await expect(buttonOf(page, 'Submit without waiting')).toBeVisible();

  const shown = await page.evaluateHandle(() => {
    const texts: string[] = [];
    new MutationObserver(() => texts.push(document.body.innerText)).observe(
      document.body,
      {childList: true, subtree: true},
    );
    return texts;
  });
  await releasePhoto.evaluate(release => release());
  await expect(historyOf(page)).toContainText(/marked the task done.*1 photo/);
  await expect(note).toBeHidden();
  expect((await shown.jsonValue()).join()).not.toContain('has moved on');
});

test('a fitter who is deactivated with a note unsent can pass it on, and it arrives if they come back', async ({
  company,
  openInstalled,
}) => {
  const {admin, leader, units} = company;
  const sam = await company.addPerson('Sam Okoro', [['worker', units.hq]]);
  const record = await company.submit();
  const {id} = await ok(
    giveTask(leader, record, sam, {text: GUARD, dueOn: '2090-01-01'}),
  );
  const page = await openInstalled(sam, {path: `tasks/${id}`});
  await answerBox(page, 'What was done?').fill('The interlock is broken too');
  await cutNetwork(page);
  await tap(page, 'Mark as done');
  await ok(admin.org.patch(`/members/${sam.id}`, {active: false}));
  await restoreNetwork(page);
  await expect(page.getByRole('group', {name: GUARD})).toContainText(
    /nobody there has seen this.*The interlock is broken too/s,
  );

  await ok(admin.org.patch(`/members/${sam.id}`, {active: true}));
  await page.reload();
  await expect
    .poll(
      async () => (await ok(leader.org.get(`/tasks/${id}`))).events.at(-1).note,
    )
    .toBe('The interlock is broken too');
});
