import {
  cutNetwork,
  expect,
  expectAccessible,
  restoreNetwork,
  SMALL_PHONE,
  test,
} from '../support/browser';
import {ok} from '../support/http';
import {
  boxOf,
  errorBeside,
  headingOf,
  inviteLinkFor,
  newAddress,
  oneTimeCodeFor,
  openProfile,
} from '../support/steps/account';
import {confirm} from '../support/steps/admin';
import {tap} from '../support/steps/forms';
import {buttonOf} from '../support/steps/submissions';

test('a worker changes their details and opt-ins, and is told when one is not saved', async ({
  company: {worker},
  openInstalled,
}) => {
  const page = await openInstalled(worker);
  await openProfile(page);
  await expect(page.getByText('Critical alerts are sent even')).toBeVisible();
  await expect(buttonOf(page, 'Admin')).toBeHidden();
  await expectAccessible(page);

  const phone = boxOf(page, 'Mobile number');
  await tap(page, 'Edit name and phone');
  await boxOf(page, 'Your name').fill('Tama Te Rēhita');
  await phone.fill('12');
  await phone.press('Enter');
  await expect(errorBeside(phone)).toContainText('not a possible phone');
  await expectAccessible(page);
  await phone.fill('+61 412 345 678');
  await confirm(page, 'Save');
  await expect(headingOf(page, 'Tama Te Rēhita')).toBeVisible();

  const texts = page.getByRole('switch', {name: /^Text/});
  await cutNetwork(page);
  await texts.click();
  await expect(errorBeside(texts)).toContainText('cannot reach');
  await expect(texts).toBeChecked();
  await restoreNetwork(page);
  await texts.click();
  await expect
    .poll(async () => (await ok(worker.http.get('/me'))).memberships[0])
    .toMatchObject({
      phone: '+61412345678',
      optIn: {email: true, sms: false, push: true},
    });
  await expect(texts).not.toBeChecked();

  await page.goto('admin/members');
  await expect(headingOf(page, 'Access denied')).toBeVisible();
});

test('a Spanish phone joins in Spanish, gets Spanish email, and can change to English', async ({
  company,
  server,
  openApp,
}) => {
  const email = newAddress('ines');
  const inbox = server.mailer.sent;
  await ok(
    company.admin.org.post('/invites', {
      email,
      role: 'leader',
      unitId: company.units.crew,
    }),
  );
  const page = await openApp({
    path: await inviteLinkFor(inbox, email),
    locale: 'es-MX',
    viewport: SMALL_PHONE,
  });
  await expect(page.getByText('Líder • Crew 4')).toBeVisible();
  await tap(page, 'Aceptar la invitación');
  await expect(errorBeside(boxOf(page, 'Tu nombre'))).toHaveText(
    'Este dato es obligatorio',
  );
  await boxOf(page, 'Tu nombre').fill('Inés Muñoz');
  await tap(page, 'Aceptar la invitación');

  await page.getByRole('button', {name: /^Perfil/}).click();
  await tap(page, 'Crear una contraseña');
  await tap(page, 'Enviarme un código');
  await boxOf(page, 'Código de seis cifras').fill(
    await oneTimeCodeFor(inbox, email),
  );
  expect(inbox.findLast(({to}) => to === email)?.subject).toContain('código');
  await boxOf(page, 'Contraseña nueva').fill('añoranza del sur');
  await confirm(page, 'Guardar');
  await expect(buttonOf(page, 'Cambiar la contraseña')).toBeVisible();

  await page.getByRole('radio', {name: 'English'}).click();
  await expect(headingOf(page, 'Profile')).toBeVisible();
  await page.reload();
  await expect(headingOf(page, 'Profile')).toBeVisible();
});
