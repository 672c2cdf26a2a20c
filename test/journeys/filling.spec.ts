import {expect, expectAccessible, test} from '../support/browser';
import {makeJpeg} from '../support/images';
import {
  answerBox,
  choosePhotos,
  EVERY_FIELD,
  onlyReportOf,
  openForm,
  question,
  submitForm,
  tap,
} from '../support/steps/forms';

test('all 13 kinds of answer reach the server as they were entered', async ({
  openAs,
  company,
}) => {
  await company.addForm({
    name: 'Near miss',
    unitIds: [company.units.hq],
    fields: EVERY_FIELD,
  });
  const page = await openAs(company.worker, {
    permissions: ['geolocation'],
    geolocation: {latitude: -38.137, longitude: 176.25, accuracy: 8},
  });
  const dialog = page.getByRole('dialog');
  await openForm(page, 'Near miss');

  await tap(page, 'Use my location');
  await expect(page.getByText('-38.13700, 176.25000')).toBeVisible();
  await answerBox(page, 'Where?').fill('Gate 3');
  await answerBox(page, 'What happened?').fill(
    'A log rolled.\nNobody was near.',
  );
  await tap(question(page, 'When did it happen?'), 'Now');
  await choosePhotos(page, [await makeJpeg()], 'Camera');
  await answerBox(page, 'Who saw it?').fill('Ngāire 👷');
  await answerBox(page, 'Temperature').fill('4.5');
  await tap(page, 'Switch between plus and minus');
  for (const name of ['1 Awful', 'No', 'Hospital', 'First aid'])
    await page.getByRole('radio', {name, exact: true}).click();
  for (const name of ['Boots', 'Helmet'])
    await page.getByRole('checkbox', {name}).click();

  await tap(page, 'Date of birth: Choose a date');
  const shift = question(page, 'Shift start');
  for (const [name, keys] of Object.entries({
    Year: '1984',
    Month: 'feb',
    Day: '29',
  }))
    await dialog.getByRole('spinbutton', {name}).pressSequentially(keys);
  await tap(dialog, 'Done');
  for (const [name, keys] of Object.entries({Hour: '6', Minute: '30'}))
    await shift.getByRole('spinbutton', {name}).pressSequentially(keys);

  await tap(page, 'Sign');
  await page.evaluate('history.back()');
  await expect(dialog).toBeHidden();
  await tap(page, 'Sign');
  await tap(dialog, 'Done');
  await expect(dialog.getByRole('alert')).toContainText('The box is empty');
  await expectAccessible(page);
  const pad = dialog.getByRole('img', {name: 'Signature pad'});
  const before = await pad.boundingBox();
  await pad.dragTo(pad, {
    sourcePosition: {x: 40, y: 300},
    targetPosition: {x: 300, y: 40},
  });
  expect(await pad.boundingBox()).toEqual(before);
  await tap(dialog, 'Done');
  await expect(page.getByRole('button', {name: 'Sign again'})).toBeVisible();
  await expect(dialog).toBeHidden();
  await expectAccessible(page);
  await tap(question(page, 'Your signature'), 'Clear');
  await tap(dialog, 'Cancel');
  await submitForm(page);

  const {answers} = await onlyReportOf(company.worker);
  expect(answers).toEqual({
    text: 'Ngāire 👷',
    longText: 'A log rolled.\nNobody was near.',
    number: -4.5,
    yesNo: false,
    singleChoice: 'First aid',
    multiChoice: ['Helmet', 'Boots'],
    date: '1984-02-29',
    time: '06:30',
    dateTime: expect.stringMatching(/\+1[23]:00$/),
    photo: [expect.any(String)],
    location: {lat: -38.137, lng: 176.25, accuracyM: 8, description: 'Gate 3'},
    signature: expect.any(String),
    scale: 1,
  });
  const ageMs = Date.now() - Date.parse(answers.dateTime as string);
  expect(Math.abs(ageMs)).toBeLessThan(5 * 60_000);
  const signature = await company.leader.http.get(
    `/media/${answers.signature}`,
  );
  expect(signature.headers.get('content-type')).toBe('image/png');
});

test('in Spanish, limits are named, no text is cut and no number is guessed', async ({
  openAs,
  company,
}) => {
  const ana = await company.addPerson(
    'Ana Ruiz',
    [['worker', company.units.crew]],
    {language: 'es'},
  );
  const options = Array.from({length: 200}, (_, index) => `Grúa ${index + 1}`);
  const form = await company.addForm({
    name: 'Carga',
    unitIds: [company.units.hq],
    fields: [
      {key: 'height', label: 'Altura', type: 'number', min: 0.5, max: 10},
      {key: 'weight', label: 'Peso', type: 'number'},
      {key: 'note', label: 'Nota', type: 'text'},
      {key: 'crane', label: 'Equipo', type: 'singleChoice', options},
    ],
  });
  const page = await openAs(ana, {path: `forms/${form.id}`});

  await answerBox(page, 'Altura').fill('12');
  await answerBox(page, 'Peso').fill('1.234');
  await answerBox(page, 'Nota').fill('🦺'.repeat(501));
  await tap(page, 'Enviar');
  await expect(question(page, 'Altura').getByRole('alert')).toContainText(
    'de 0,5 a 10',
  );
  await expect(question(page, 'Peso')).toContainText('dos números distintos');
  await expect(question(page, 'Nota')).toContainText(
    /501 de 500.*500 caracteres/,
  );

  await answerBox(page, 'Altura').fill('1,5');
  await tap(page, '1234');
  const note = `\f${'🦺'.repeat(499)}`;
  await answerBox(page, 'Nota').fill(note);
  await expect(question(page, 'Nota')).toContainText('500 de 500');
  await tap(page, 'Equipo: Elige una opción');
  await page.getByRole('dialog').getByRole('textbox').fill('grua 187');
  await page.getByRole('radio', {name: 'Grúa 187'}).click();
  await tap(page, 'Enviar');

  expect((await onlyReportOf(ana)).answers).toEqual({
    height: 1.5,
    weight: 1234,
    note,
    crane: 'Grúa 187',
  });
});

test('a worker finds a form, and sees who will read it for each of their units', async ({
  openAs,
  company,
}) => {
  const {crew, hq} = company.units;
  const yard = await company.addUnit('Yard', hq);
  const li = await company.addPerson('Li Wen', [
    ['worker', crew],
    ['worker', yard],
  ]);
  await company.addForm({
    name: 'Pre-start',
    unitIds: [yard],
    fields: EVERY_FIELD,
  });
  const page = await openAs(li, {path: 'forms'});

  const search = page.getByRole('textbox', {name: 'Search forms'});
  await search.fill('ladder');
  await expect(page.getByText('Nothing matches “ladder”')).toBeVisible();
  await search.fill(' HAZ');
  await expect(page.getByRole('button', {name: 'Pre-start'})).toBeHidden();
  await expectAccessible(page);
  await page.getByRole('button', {name: 'Hazard'}).click();

  await tap(page, 'Jo Park and 3 others will be able to read this');
  await expect(page.getByRole('dialog')).toContainText(
    /Jo Park.*Ravi Nair.*Mere Hall.*Alex Moore/,
  );
  await expectAccessible(page);
  await tap(page, 'Dismiss');
  await tap(page, 'Unit: Crew 4');
  await page.getByRole('radio', {name: 'Yard'}).click();
  await expect(page.getByText('Mere Hall and 1 other will')).toBeVisible();
  await answerBox(page, 'What is the hazard?').fill('Oil on the ramp');
  await submitForm(page);

  expect((await onlyReportOf(li)).unitId).toBe(yard);
});

test('location is asked for only on a tap, and an old fix leads to a typed place', async ({
  openAs,
  company,
}) => {
  await company.addForm({
    name: 'Spill',
    unitIds: [company.units.hq],
    fields: [{key: 'where', label: 'Where?', type: 'location', required: true}],
  });
  const page = await openAs(company.worker, {permissions: ['geolocation']});
  // The first search times out, and the second gives an hour-old fix.
  await page.evaluate(`
    window.waits = [];
    void (navigator.geolocation.getCurrentPosition = (found, failed, {timeout}) =>
      waits.push(timeout) === 1
        ? failed({code: 3})
        : found({coords: {latitude: 1, longitude: 2, accuracy: 3}, timestamp: Date.now() - 3600000}))`);
  await openForm(page, 'Spill');
  await tap(page, 'Submit');
  await expect(page.getByText('This answer is required')).toBeVisible();
  expect(await page.evaluate('waits')).toEqual([]);

  await tap(page, 'Use my location');
  await tap(page, 'Try again');
  await expect.poll(() => page.evaluate('waits')).toEqual([15_000, 15_000]);
  await expect(page.getByText('No position found')).toBeVisible();
  await answerBox(page, 'Where?').fill('Behind the fuel shed');
  await submitForm(page);

  expect((await onlyReportOf(company.worker)).answers).toEqual({
    where: {description: 'Behind the fuel shed'},
  });
});
