import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import type {Action, Submission, SubmissionDetail} from '@crewline/domain';
import {expect, type Locator, type Page} from '@playwright/test';
import {ok} from '../http';
import type {TestPerson} from '../organisation';
import {sheetsOf, type SheetRow} from '../workbook';

export function buttonOf(within: Page | Locator, name: string): Locator {
  return within.getByRole('button', {name, exact: true});
}

/** The rows of the list on screen that hold this text. */
export function rowOf(page: Page, text: string | RegExp): Locator {
  return page.getByRole('button').filter({hasText: text});
}

export function historyOf(page: Page): Locator {
  return page.getByRole('list', {name: 'History'});
}

/** Where the open record stands, when it is not mine to pick up. */
export function progressOf(page: Page, text: string): Locator {
  return page.getByRole('status').filter({hasText: text});
}

export async function expectConnection(
  page: Page,
  state: 'Live' | 'Reconnecting' | 'Offline',
): Promise<void> {
  await expect(
    page.getByText(state, {exact: true}).filter({visible: true}),
  ).toBeVisible();
}

export async function openList(page: Page): Promise<void> {
  await page.getByRole('tab', {name: 'Submissions'}).click();
  await buttonOf(page, 'Filter').waitFor();
}

export function searchBox(page: Page): Locator {
  return page.getByRole('textbox', {name: 'Search submissions'});
}

export async function showAll(page: Page): Promise<void> {
  await page.getByRole('radio', {name: 'All', exact: true}).click();
}

/** Takes an action that asks first, on the open record. */
export async function actWithNote(
  page: Page,
  action: 'Escalate' | 'Close' | 'Withdraw',
  note = '',
): Promise<void> {
  const dialog = page.getByRole('dialog');
  await buttonOf(page, action).click();
  await dialog.getByRole('textbox').fill(note);
  await buttonOf(dialog, action).click();
  await dialog.waitFor({state: 'hidden'});
}

/** Someone with no window open acts on the record. */
export function actElsewhere(
  person: TestPerson,
  {id, unitId}: Pick<Submission, 'id' | 'unitId'>,
  action: Action,
  note?: string,
): Promise<SubmissionDetail> {
  const event = {id: randomUUID(), action, note, fromUnitId: unitId};
  return ok(person.org.post(`/submissions/${id}/events`, event));
}

/** The open record's print view, as a PDF. Printing closes the view, so `inspect` runs first. */
export async function printRecord(
  page: Page,
  inspect?: () => Promise<void>,
): Promise<Buffer> {
  // Headless Chromium has no print dialog to wait in.
  const dialog = await page.evaluateHandle(() => {
    const state = {open: false};
    window.print = () => void (state.open = true);
    return state;
  });
  await buttonOf(page, 'Print').click();
  await expect.poll(() => dialog.evaluate(({open}) => open)).toBe(true);
  await inspect?.();
  return page.pdf({format: 'A4'});
}

/** The list as it is filtered, from a desk. */
export async function exportRows(page: Page): Promise<SheetRow[]> {
  const download = page.waitForEvent('download');
  await buttonOf(page, 'Export spreadsheet').click();
  const file = await download;
  expect(file.suggestedFilename()).toMatch(/^submissions-[\d-]{10}\.xlsx$/);
  return Object.values(
    await sheetsOf(await readFile(await file.path())),
  ).flat();
}
