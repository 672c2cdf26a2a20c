import type {FieldInput, Submission} from '@crewline/domain';
import {expect, type Locator, type Page} from '@playwright/test';
import {cutNetwork} from '../browser/devices';
import {ok} from '../http';
import type {TestPerson} from '../organisation';

/** One question of each type, keyed by its type. */
export const EVERY_FIELD: FieldInput[] = (
  [
    {type: 'longText', label: 'What happened?', required: true},
    {type: 'dateTime', label: 'When did it happen?', dateInput: 'inline'},
    {type: 'scale', label: 'How are you feeling?'},
    {type: 'photo', label: 'Photos'},
    {type: 'text', label: 'Who saw it?'},
    {type: 'number', label: 'Temperature', min: -30, max: 2000},
    {type: 'yesNo', label: 'Was work stopped?'},
    {
      type: 'singleChoice',
      label: 'Care needed',
      options: ['None', 'First aid', 'Hospital'],
    },
    {
      type: 'multiChoice',
      label: 'Gear worn',
      options: ['Helmet', 'Gloves', 'Boots'],
    },
    {type: 'date', label: 'Date of birth'},
    {type: 'time', label: 'Shift start', dateInput: 'inline'},
    {type: 'location', label: 'Where?'},
    {type: 'signature', label: 'Your signature'},
  ] satisfies Omit<FieldInput, 'key'>[]
).map(field => ({...field, key: field.type}));

export function question(page: Page, label: string): Locator {
  return page.getByRole('group', {name: label, exact: true});
}

export function answerBox(page: Page, label: string): Locator {
  return question(page, label).getByRole('textbox');
}

export function tap(within: Page | Locator, name: string): Promise<void> {
  return within.getByRole('button', {name, exact: true}).click();
}

/** From any tab, at phone width. */
export async function openForm(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', {name: 'New form'}).click();
  await page.getByRole('textbox', {name: 'Search forms'}).waitFor();
  await page
    .getByRole('button')
    .filter({has: page.getByText(name, {exact: true})})
    .click();
  await page.getByRole('heading', {name, level: 1}).waitFor();
}

/** Every file has the same name, as two from one camera can. */
export async function choosePhotos(
  page: Page,
  files: Buffer[],
  from: 'Camera' | 'Gallery' = 'Gallery',
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: from}).first().click();
  await (
    await chooser
  ).setFiles(
    files.map(buffer => ({name: 'image.jpg', mimeType: 'image/jpeg', buffer})),
  );
}

/** To a form that holds none yet. */
export async function attachPhotos(page: Page, files: Buffer[]): Promise<void> {
  await choosePhotos(page, files);
  await page
    .getByRole('button', {name: `Photo ${files.length}`, exact: true})
    .waitFor();
}

/** Ends on Home, with the report in the outbox or already sent. */
export async function submitForm(page: Page): Promise<void> {
  await page
    .getByRole('button', {name: /^Submit( with \d+ flagged)?$/})
    .click();
  await page.getByRole('heading', {name: 'Home', level: 1}).waitFor();
}

/** On Home, once the forms have come. */
export async function loseSignal(page: Page): Promise<void> {
  await page.getByRole('button', {name: 'Hazard', exact: true}).waitFor();
  await cutNetwork(page);
}

/** From Home's shortcut. */
export async function reportHazard(
  page: Page,
  text: string,
  photos: Buffer[] = [],
): Promise<void> {
  await tap(page, 'Hazard');
  await answerBox(page, 'What is the hazard?').fill(text);
  if (photos.length > 0) await attachPhotos(page, photos);
  await submitForm(page);
}

/** Waits for the person's one report to reach the server. */
export async function onlyReportOf(person: TestPerson): Promise<Submission> {
  const list = async (): Promise<{id: string}[]> =>
    (await ok(person.org.get('/submissions'))).items;
  await expect.poll(list, {timeout: 30_000}).toHaveLength(1);
  return ok(person.org.get(`/submissions/${(await list())[0]!.id}`));
}
