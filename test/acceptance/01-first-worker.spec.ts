import {
  DESK,
  expect,
  expectAccessible,
  PASSWORD,
  test,
} from '../support/browser';
import {addOrganisation} from '../support/organisation';
import {
  acceptInvite,
  enterPassword,
  headingOf,
  inviteLinkFor,
  newAddress,
  openProfile,
  signOut,
} from '../support/steps/account';
import {addUnit, invite, openAdmin, rowTitled} from '../support/steps/admin';

test('Acceptance check 1: a worker invited to a new unit signs in and has no forms yet', async ({
  server,
  openAs,
  openApp,
}) => {
  const organisation = await addOrganisation(server);
  const admin = await organisation.addPerson('Alex Moore', [['admin', null]]);
  const email = newAddress('tama');

  const desk = await openAs(admin, {viewport: DESK});
  await expect(rowTitled(desk, 'Build your first form')).toBeVisible();
  await rowTitled(desk, 'Create your first unit').click();
  await expect(headingOf(desk, 'Create your first unit')).toBeVisible();
  await addUnit(desk, 'HQ');
  await addUnit(desk, 'Site A', 'HQ');
  await openAdmin(desk, 'Members');
  await invite(desk, email, 'Worker', 'Site A');

  const phone = await openApp({
    path: await inviteLinkFor(server.mailer.sent, email),
  });
  await expect(headingOf(phone, 'Join Kauri Forestry')).toBeVisible();
  await expect(phone.getByText('Worker • Site A')).toBeVisible();
  await expectAccessible(phone);
  await acceptInvite(phone, 'Tama Reed', PASSWORD);
  await expect(rowTitled(desk, 'Tama Reed')).toContainText('Worker, Site A');

  await openProfile(phone);
  await expect(phone.getByText('Site AHQWorker')).toBeVisible();
  await signOut(phone);
  await enterPassword(phone, email, PASSWORD);
  await expect(headingOf(phone, 'Home')).toBeVisible();
  await phone.getByRole('tab', {name: 'New form'}).click();
  await expect(headingOf(phone, 'New form')).toBeVisible();
  await expect(headingOf(phone, 'No forms assigned yet')).toBeVisible();
});
