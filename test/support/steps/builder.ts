import type {Locator, Page} from '@playwright/test';
import {boxOf, headingOf} from './account';
import {rowTitled, selectOf} from './admin';
import {tap} from './forms';

export interface Question {
  label: string;
  /** As the builder names it. */
  type?: string;
  required?: boolean;
  options?: string;
  wheel?: 'Inline' | 'In a popup';
}

/** From Forms. */
export async function startForm(page: Page, name: string): Promise<void> {
  await tap(page, 'Build a form');
  await boxOf(page, 'Form name').fill(name);
}

/** From Forms. */
export async function startFromExample(
  page: Page,
  name: string,
): Promise<void> {
  await tap(page, 'Start from an example');
  await rowTitled(page.getByRole('dialog'), name).click();
  await boxOf(page, 'Form name').waitFor();
}

export async function giveToUnit(page: Page, unit: string): Promise<void> {
  await selectOf(page, 'Units').click();
  await page.getByRole('checkbox', {name: new RegExp(`^${unit}( |$)`)}).click();
  await tap(page, 'Done');
}

export async function chooseType(page: Page, type: string): Promise<void> {
  await selectOf(page, 'Answer type').click();
  await page.getByRole('radio', {name: type, exact: true}).click();
}

export async function addQuestion(
  page: Page,
  {label, type, required, options, wheel}: Question,
): Promise<void> {
  await tap(page, 'Add a question');
  await boxOf(page, 'Question').fill(label);
  if (type) await chooseType(page, type);
  if (options) await boxOf(page, 'Options').fill(options);
  if (wheel) await page.getByRole('radio', {name: wheel}).click();
  if (required) await page.getByRole('switch', {name: 'Required'}).click();
  await tap(page, 'Add');
}

export function questionRows(page: Page, label?: string): Locator {
  const rows = page
    .getByRole('list', {name: 'Questions'})
    .getByRole('listitem');
  return label
    ? rows.filter({has: page.getByText(label, {exact: true})})
    : rows;
}

/** The middle of a question's drag handle. */
export async function handleOf(
  page: Page,
  label: string,
): Promise<{x: number; y: number}> {
  const {x, y, height} = (await questionRows(page, label).boundingBox())!;
  return {x: x + 24, y: y + height / 2};
}

/** Ends on Forms. */
export async function publishForm(page: Page): Promise<void> {
  await tap(page, 'Publish');
  await headingOf(page, 'Forms').waitFor();
}

export function openQuestion(page: Page, label: string): Promise<void> {
  return questionRows(page, label).getByRole('button').first().click();
}
