import {addRecords, type Given} from '../../server/test/lists/records';
import {
  cutNetwork,
  expect,
  expectAccessible,
  SMALL_PHONE,
  test,
} from '../support/browser';
import {choose} from '../support/steps/admin';
import {tap} from '../support/steps/forms';
import {rowOf} from '../support/steps/submissions';

const MINUTE_MS = 60_000;
const WEEK_MS = 7 * 24 * 60 * MINUTE_MS;

test('Trends shows known records in figures, charts and words', async ({
  server,
  company,
  openInstalled,
}) => {
  const {units, worker, leader, admin, baseManager, regionManager} = company;
  const checkIn = await company.addForm({
    name: 'Check-in',
    unitIds: [units.hq],
    fields: [{key: 'mood', label: 'How are you?', type: 'scale'}],
  });
  const nowMs = server.clock.now().getTime();
  const at = (weeksAgo: number, minutes = 0): string =>
    new Date(nowMs - weeksAgo * WEEK_MS + minutes * MINUTE_MS).toISOString();
  const closed = (minutes: number): Given => ({
    status: 'closed',
    priority: 'high',
    submittedAt: at(2),
    respondedAt: at(2, minutes),
    closedAt: at(2, 10 * minutes),
  });
  const moods = (weeksAgo: number, scores: number[]): Given[] =>
    scores.map((wellbeing, index) => ({
      templateId: checkIn.id,
      authorId: [worker, leader, admin, baseManager, regionManager][index]!.id,
      status: 'acknowledged',
      handlerId: leader.id,
      submittedAt: at(weeksAgo),
      wellbeing,
    }));
  await addRecords(server, company, [
    ...[5, 11, 90].map(closed),
    {priority: 'critical', originUnitId: units.region, submittedAt: at(2)},
    {status: 'withdrawn'},
    {originUnitId: units.hq},
    {submittedAt: at(20)},
    ...moods(4, [2, 3, 4, 4, 5]),
    ...moods(6, [1, 1, 1, 1]),
  ]);

  const page = await openInstalled(regionManager, {
    viewport: SMALL_PHONE,
    path: 'trends',
  });
  const card = (name: string) => page.getByRole('group', {name, exact: true});
  const rows = (name: string) =>
    page.getByRole('list', {name}).getByRole('listitem');
  await expect(card('Reports')).toContainText('13In 12 weeks');
  await expect(card('Open now')).toHaveText('Open now11Of any age');
  await expect(card('Still waiting')).toHaveText('Still waiting2Of any age');
  await expect(card('Time to acknowledge')).toContainText('11 min');
  await expect(card('Time to close')).toContainText('1 h 50 min');
  await expect(rows('By form')).toHaveText(['Check-in9', 'Hazard4']);
  await expect(rows('By unit')).toHaveText(['Crew 412', 'North Region1']);
  await expect(rows('By priority')).toHaveText([
    'Critical1',
    'High3',
    'Medium0',
    'Low9',
  ]);
  await expectAccessible(page);

  await test.step('the charts read as numbers, and a week of four answers is no point on the line', async () => {
    const reports = card('Reports by week');
    await expect(
      reports.getByRole('img', {name: /Week of.*: 5\./}),
    ).toBeVisible();
    await reports.getByRole('checkbox', {name: 'Numbers'}).click();
    await expect(
      reports.getByRole('listitem').filter({hasNotText: /0$/}),
    ).toHaveText([/4$/, /5$/, /4$/]);

    const wellbeing = card('Wellbeing by week');
    await expect(wellbeing.getByRole('img').locator('circle')).toHaveCount(1);
    await expect(wellbeing).toContainText(
      'unless 5 or more people answered. Hidden: 11 of 12 weeks.',
    );
    await wellbeing.getByRole('checkbox', {name: 'Numbers'}).click();
    await expect(
      wellbeing.getByRole('listitem').filter({hasNotText: 'Hidden'}),
    ).toHaveText([/3\.6$/]);
  });

  await choose(page, 'Unit', 'Crew 4');
  await expect(rows('By unit')).toHaveText(['Crew 412']);

  await test.step('the filters are in the address, and a figure opens its records', async () => {
    await choose(page, 'Form', 'Hazard');
    await expect(page).toHaveURL(
      `trends?unitId=${units.crew}&templateId=${company.hazard.id}`,
    );
    await page.reload();
    await expect(card('Reports')).toContainText('3In 12 weeks');
    await card('Reports').click();
    await expect(rowOf(page, /#\d/)).toHaveText(Array(3).fill(/^HazardHigh/));
    await page.goBack();
    await expect(rows('By form')).toHaveText(['Hazard3']);
    await rows('By form').click();
    await rowOf(page, /#\d/).first().click();
    await tap(page, 'Back');
    await expect(page).toHaveURL(/submissions\?/);
    await tap(page, 'Back');
    await expect(rows('By form')).toHaveText(['Hazard3']);
    await tap(page, 'Back');
    await expect(page).toHaveURL('home');

    await page.goto('trends?from=2020-01-01');
    await expect(page.getByRole('alert')).toHaveText('Choose 53 weeks at most');
    await page.goto(`trends?unitId=${units.crew}`);
    await expect(rows('By unit')).toHaveText(['Crew 412']);
  });

  await cutNetwork(page);
  await tap(page, 'Refresh');
  await expect(page.getByText('could not be refreshed')).toBeVisible();
  await expect(card('Reports')).toContainText('12In 12 weeks');
});

test('Trends is denied to a leader', async ({company, openAs}) => {
  const page = await openAs(company.leader, {path: 'trends'});
  await expect(
    page.getByRole('heading', {name: 'Access denied'}),
  ).toBeVisible();
});
