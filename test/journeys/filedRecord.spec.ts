import type {JSHandle, Page} from '@playwright/test';
import {
  cutNetwork,
  DESK,
  expect,
  expectAccessible,
  restoreNetwork,
  test,
} from '../support/browser';
import {makePng, uploadImage} from '../support/images';
import {EVERY_FIELD, question} from '../support/steps/forms';
import {
  actElsewhere,
  buttonOf,
  expectConnection,
  exportRows,
  openList,
  printRecord,
  rowOf,
  showAll,
} from '../support/steps/submissions';

/** What is on the sheet when the browser next prints. */
function watchPaper(
  page: Page,
): Promise<JSHandle<{text: string; pictures: number}>> {
  return page.evaluateHandle(() => {
    const seen = {text: '', pictures: 0};
    addEventListener('beforeprint', () => {
      const sheet = document.querySelector('.print-sheet')!;
      seen.text = sheet.textContent;
      seen.pictures = sheet.querySelectorAll('img').length;
    });
    return seen;
  });
}

test('base filters, exports and prints a record with every kind of answer, from another time zone', async ({
  company,
  openInstalled,
}) => {
  const {worker, units} = company;
  const form = await company.addForm({
    name: 'Incident',
    unitIds: [units.hq],
    fields: EVERY_FIELD,
  });
  const upload = (bytes?: Buffer) => uploadImage(worker, company.id, bytes);
  const record = await company.submit({
    form,
    answers: {
      longText: 'The log rolled. <b>Twice</b>.',
      dateTime: '2024-03-01T00:10:00+13:00',
      scale: 1,
      photo: [await upload(), await upload()],
      number: 0,
      yesNo: false,
      singleChoice: 'Hospital',
      multiChoice: ['Helmet', 'Boots'],
      date: '1990-05-01',
      time: '06:30',
      location: {
        lat: -38.137,
        lng: 176.25,
        accuracyM: 8,
        description: 'Skid 2',
      },
      signature: await upload(await makePng()),
    },
  });
  await actElsewhere(company.leader, record, 'escalate', 'Notifiable');
  await company.submit();
  const page = await openInstalled(company.baseManager, {
    viewport: DESK,
    timezoneId: 'America/Los_Angeles',
    colorScheme: 'dark',
  });
  await openList(page);
  await showAll(page);
  await expect(
    page.getByRole('heading', {name: 'Today • Pacific/Auckland'}),
  ).toBeVisible();

  await test.step('the export holds what the filters show', async () => {
    await buttonOf(page, 'Filter').click();
    await page.getByRole('radio', {name: 'Escalated'}).click();
    await buttonOf(page, 'Unit: Any unit').click();
    await page.getByRole('radio', {name: /^Crew 4/}).click();
    await expectAccessible(page);
    await buttonOf(page, 'Show results').click();
    await expect(rowOf(page, 'Tama Reed')).toHaveText([/Incident/]);
    // A form with a wellbeing scale keeps its words off the list.
    await expect(rowOf(page, 'The log rolled')).toHaveCount(0);
    expect(await exportRows(page)).toMatchObject([{ID: record.id}]);
  });

  await test.step('each answer reads as it was given', async () => {
    await rowOf(page, 'Incident').click();
    for (const [label, shown] of Object.entries({
      'What happened?': '<b>Twice</b>',
      'When did it happen?': '29 Feb 2024, 03:10',
      'How are you feeling?': 'Awful (1 of 5)',
      Temperature: '0',
      'Was work stopped?': 'No',
      'Care needed': 'Hospital',
      'Gear worn': 'Helmet Boots',
      'Date of birth': '1 May 1990',
      'Shift start': '06:30',
      'Where?': /Skid 2.*-38.13700, 176.25000.*Within 8 m/,
    }))
      await expect(question(page, label)).toContainText(shown);
    await expect(buttonOf(page, 'Call Tama Reed')).toBeVisible();
    await buttonOf(page, 'Photo 1').click();
    await buttonOf(page, 'Next photo').click();
    await expect(
      page.getByRole('img', {name: 'Photos • 2 of 2'}),
    ).toBeVisible();
    await expectAccessible(page);
    await page.keyboard.press('Escape');
  });

  await test.step("paper has everything, in the organisation's time", async () => {
    const paper = await watchPaper(page);
    await printRecord(page);
    const {text, pictures} = await paper.jsonValue();
    expect(pictures).toBe(3);
    for (const part of [
      record.id,
      'Times are in Pacific/Auckland',
      '1 Mar 2024, 00:10',
      'Who saw it?Not answered',
      'Jo Park escalated it from Crew 4 to North Region',
      'Ravi NairEscalatedEmail sent',
    ])
      expect(text).toContain(part);
    expect(text).not.toMatch(/Today|may have changed/);
  });

  await test.step('Ctrl+P gives the same pages, and with no signal they say how old they are', async () => {
    const sheet = page.locator('.print-sheet');
    await expect(sheet).toHaveCount(0);
    await cutNetwork(page);
    await expectConnection(page, 'Offline');
    await page.getByLabel('Add a comment').press('Control+p');
    await expect(sheet).toContainText(
      /may have changed since.*Who saw it\?Not answered/s,
    );
    await page.pdf();
    await expect(sheet).toHaveCount(0);
  });

  await test.step('so does the browser’s menu, which waits for nothing', async () => {
    await restoreNetwork(page);
    await page.reload();
    await expect(buttonOf(page, 'Print')).toBeEnabled();
    await expect(page.locator('img')).toHaveCount(3);
    const paper = await watchPaper(page);
    await page.pdf();
    expect(await paper.jsonValue()).toEqual({
      text: expect.stringContaining('Who saw it?Not answered'),
      pictures: 3,
    });
  });
});
