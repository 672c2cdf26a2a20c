import {
  DESK,
  expect,
  restoreNetwork,
  cutNetwork,
  test,
} from '../support/browser';
import type {Company} from '../support/company';
import {ok} from '../support/http';
import {boxOf} from '../support/steps/account';
import {choose, confirm, rowTitled} from '../support/steps/admin';
import {answerBox, onlyReportOf, submitForm, tap} from '../support/steps/forms';

async function addPeopleTeam(
  company: Company,
): Promise<Record<'team' | 'danaId', string>> {
  const team = await company.addUnit('People', company.units.hq);
  const dana = await company.addPerson('Dana Ruiz', [['manager', team]]);
  return {team, danaId: dana.id};
}

async function sendHazardsTo(
  {admin: {org}, hazard}: Company,
  sendToUnitId: string | null,
): Promise<void> {
  await ok(org.patch(`/templates/${hazard.id}`, {sendToUnitId}));
  await ok(org.post(`/templates/${hazard.id}/publish`, {}));
}

test('a draft that was called confidential stays so, though its form stops being while it is queued', async ({
  company,
  openInstalled,
}) => {
  const {team} = await addPeopleTeam(company);
  const page = await openInstalled(company.worker);
  await tap(page, 'Hazard');
  await answerBox(page, 'What is the hazard?').fill('Jo shouts at us');
  await sendHazardsTo(company, team);
  await expect(page.getByText('Draft saved')).toBeVisible();
  await page.reload();
  await expect(
    page.getByText(/goes to People.*nobody else is told/),
  ).toBeVisible();

  await cutNetwork(page);
  await submitForm(page);
  await sendHazardsTo(company, null);
  await restoreNetwork(page);
  expect(await onlyReportOf(company.worker)).toMatchObject({
    templateVersion: 1,
    confidential: true,
    originUnitId: team,
  });
});

test('a queued report whose form becomes confidential leaves Home, and names the unit that it will go to', async ({
  company,
  openAs,
}) => {
  const {team} = await addPeopleTeam(company);
  const form = await company.addForm({
    name: 'Conduct',
    unitIds: [company.units.hq],
    fields: [
      {
        key: 'threat',
        label: 'Were you threatened?',
        type: 'yesNo',
        flagged: ['yes'],
        advice: 'Keep away from them.',
      },
    ],
  });
  const page = await openAs(company.worker);
  await page
    .context()
    .route('**/submissions/*', route =>
      route.request().method() === 'PUT' ? route.abort() : route.fallback(),
    );
  await tap(page, 'Conduct');
  await page.getByRole('radio', {name: 'Yes'}).click();
  await submitForm(page);
  const secrets = page
    .getByText(/Conduct|threatened|Keep away/)
    .filter({visible: true});
  await expect(secrets.first()).toHaveText('Keep away from them.');

  await sendHazardsTo({...company, hazard: form}, team);
  await expect(page.getByText('Confidential report')).toBeVisible();
  await expect(secrets).toHaveCount(0);
  await page.getByText('1 report in your outbox').click();
  await expect(page.getByRole('group', {name: 'Conduct'})).toContainText(
    'Report • People',
  );
});

test('an admin is warned of each change that opens confidential reports, or leaves them to others', async ({
  company,
  openAs,
}) => {
  const {team, danaId} = await addPeopleTeam(company);
  await sendHazardsTo(company, team);
  await sendHazardsTo(company, null);
  const page = await openAs(company.admin, {
    viewport: DESK,
    path: `admin/units/${team}`,
  });
  const dialog = page.getByRole('dialog');
  async function expectWarning(words: string): Promise<void> {
    await expect(dialog.getByText(words)).toBeVisible();
    await confirm(page, 'Cancel');
  }
  const opens =
    'will be able to read any confidential report sent to People (Hazard)';
  const falls = 'They will fall to Mere Hall.';

  await rowTitled(page, 'Rename or move').click();
  await choose(page, 'Sits under', 'Crew 4');
  await expectWarning(`Jo Park, Ravi Nair ${opens}`);
  await rowTitled(page, 'Archive').click();
  await expectWarning(falls);
  await tap(page, 'Invite people');
  await boxOf(page, 'Email addresses').fill('kim@example.com');
  await expect(dialog).toContainText('Send invite');
  await dialog.getByRole('radio', {name: 'Leader'}).click();
  await tap(dialog, 'Preview');
  await expect(page.getByText(`kim@example.com ${opens}`)).toBeInViewport();

  const openMember = (id: string) =>
    page.goto(new URL(`../members/${id}`, page.url()).href);
  await openMember(company.leader.id);
  await tap(page, 'Add a role');
  await choose(page, 'Unit', 'HQ');
  await dialog.getByRole('radio', {name: 'Manager'}).click();
  await expectWarning(`Jo Park ${opens}`);
  await openMember(danaId);
  await tap(page, 'Deactivate');
  await expectWarning(falls);
});
