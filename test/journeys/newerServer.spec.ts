import type {Page} from '@playwright/test';
import {DESK, expect, expectAccessible, test} from '../support/browser';
import {ok} from '../support/http';
import {asNewerServer, type Choice} from '../support/newerServer';
import {
  answerBox,
  onlyReportOf,
  openForm,
  submitForm,
} from '../support/steps/forms';
import {
  actElsewhere,
  actWithNote,
  buttonOf,
  historyOf,
  openList,
  rowOf,
} from '../support/steps/submissions';

const FILL = 'Update Crewline to fill this in';
const CHANGE = 'Update Crewline to change this';

/** From now on, the chosen enums in the real server's replies hold a value that the app has never met. */
async function upgradeServer(page: Page, choose: Choice): Promise<void> {
  await page.route(
    ({pathname}) => /^\/(me$|orgs|submissions)/.test(pathname),
    async route => {
      const request = route.request();
      const line = `${request.method()} ${new URL(request.url()).pathname}`;
      const {'if-none-match': _, ...headers} = request.headers();
      const response = await fetch(request.url(), {
        method: request.method(),
        headers,
        body: request.postData(),
      });
      const reply = {status: response.status, body: await response.text()};
      await route.fulfill({
        status: reply.status,
        contentType: 'application/json',
        body: asNewerServer(line, reply, choose),
      });
    },
  );
  await page.reload();
}

async function expectShown(page: Page, ...texts: string[]): Promise<void> {
  for (const text of texts)
    await expect(
      page.getByText(text).filter({visible: true}).first(),
    ).toBeVisible();
  await expect(page.locator('body')).not.toContainText(
    /newer\.value|undefined|Something went wrong/,
  );
}

test('a worker is told which form needs an update, and still reports on the others and from a draft', async ({
  company,
  openAs,
}) => {
  const {admin, worker, hazard, units} = company;
  const page = await openAs(worker);
  await openForm(page, 'Hazard');
  await answerBox(page, 'What is the hazard?').fill('Washout');
  await page.getByText('Draft saved').waitFor();

  await upgradeServer(page, (key, holder) =>
    key === 'type' ? holder.key === 'sketch' : key !== 'status',
  );
  const fields = [
    {key: 'what', label: 'What is the hazard?', type: 'longText'},
    {key: 'sketch', label: 'Sketch', type: 'text'},
  ];
  await ok(admin.org.patch(`/templates/${hazard.id}`, {fields}));
  await ok(admin.org.post(`/templates/${hazard.id}/publish`, {}));
  await expectShown(page, FILL, 'See who may be able to read this');
  await expect(buttonOf(page, 'Restart on version 2')).toBeHidden();
  await submitForm(page);
  expect(await onlyReportOf(worker)).toMatchObject({
    answers: {what: 'Washout'},
  });

  const fuel = await ok(
    admin.org.post('/templates', {
      name: 'Fuel',
      unitIds: [units.hq],
      fields: [{key: 'litres', label: 'Litres', type: 'number'}],
    }),
  );
  await ok(admin.org.post(`/templates/${fuel.id}/publish`, {}));
  await page.goto(`forms/${hazard.id}`);
  await expectShown(page, FILL);
  await expectAccessible(page);
  await page.goto('forms');
  await expect(rowOf(page, 'Hazard')).toContainText(FILL);
  await expectShown(page, 'Fuel');
  await openForm(page, 'Fuel');
  await answerBox(page, 'Litres').fill('1.5');
  await submitForm(page);
  await expect
    .poll(
      async () => (await ok(worker.org.get('/submissions'))).items[0].answers,
    )
    .toEqual({litres: 1.5});
});

test('a leader reads a record full of new values, acknowledges and escalates it, and is offered nothing in a new status', async ({
  company,
  openAs,
}) => {
  await company.addRule({
    condition: {kind: 'always'},
    priority: 'high',
    channels: ['email'],
    recipientRoles: ['leader'],
  });
  const {id} = await company.submit();
  const page = await openAs(company.leader, {colorScheme: 'dark'});
  const spared = new Set(['role', 'status']);
  await upgradeServer(page, key => !spared.has(key));

  await expectShown(page, 'Other priority');
  await page.getByRole('tab', {name: 'Alerts'}).click();
  await expectShown(page, 'Alert at Crew 4');
  await openList(page);
  await rowOf(page, 'Washout').click();
  await expectShown(
    page,
    'Update Crewline to see this answer',
    'Other channel',
  );
  await buttonOf(page, 'Acknowledge').click();
  await expect(historyOf(page)).toContainText('Jo Park updated it');
  await actWithNote(page, 'Escalate');
  await expect
    .poll(() => ok(company.leader.org.get(`/submissions/${id}`)))
    .toMatchObject({
      events: [
        {action: 'submit'},
        {action: 'acknowledge'},
        {action: 'escalate'},
      ],
    });

  spared.delete('status');
  await page.goto(`submissions/${(await company.submit()).id}`);
  await expectShown(page, 'Other status', 'Update Crewline to see this status');
  await expect(
    page.getByRole('button', {name: /^(Acknowledge|Escalate|Close)$/}),
  ).toHaveCount(0);
  await expectAccessible(page);
});

test('an admin can open every screen, and edit nothing that the app does not understand', async ({
  company,
  openAs,
}) => {
  const {hazard, leader} = company;
  const ruleId = await company.addRule({
    condition: {kind: 'always'},
    priority: 'high',
    channels: ['email', 'sms'],
    recipientMemberIds: [
      (
        await company.addPerson('Sam Lee', [['leader', company.units.crew]], {
          phone: null,
        })
      ).id,
    ],
  });
  const record = await company.submit();
  await actElsewhere(leader, record, 'acknowledge');
  await company.submit();
  const page = await openAs(company.admin, {viewport: DESK});
  await upgradeServer(page, (_key, holder) => holder.role !== 'admin');
  await ok(company.admin.org.patch('', {name: 'Kauri Forests'}));

  const screens = {
    home: ['Other status'],
    [`submissions/${record.id}`]: ['Other status', 'Jo Park updated it'],
    trends: ['Other priority'],
    profile: ['Español'],
    'admin/members': ['Other role'],
    [`admin/members/${leader.id}`]: ['Other role'],
    [`admin/units/${company.units.crew}`]: ['Other role'],
    'admin/forms': ['Other status'],
    [`admin/forms/${hazard.id}`]: [CHANGE],
    'admin/alert-rules': [
      'A rule that is newer than this app',
      'another channel',
      CHANGE,
    ],
    [`admin/alert-rules/${ruleId}`]: [CHANGE],
    'admin/alert-rules/new': ['When any'],
    'admin/deliveries': ['Other channel', 'Other cause'],
  };
  for (const [path, texts] of Object.entries(screens)) {
    // As Back and Forward do, which saves starting the app for each screen.
    await page.evaluate(address => {
      history.pushState(null, '', address);
      dispatchEvent(new PopStateEvent('popstate'));
    }, `/app/${path}`);
    await expect(page).toHaveURL(`/app/${path}`);
    await expectShown(page, ...texts);
  }
  await expect(page.getByRole('button', {name: /^(Test|Resend)$/})).toHaveCount(
    0,
  );
});
