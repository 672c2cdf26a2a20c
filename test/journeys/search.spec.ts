import {
  cutNetwork,
  DESK,
  expect,
  expectAccessible,
  restoreNetwork,
  test,
} from '../support/browser';
import {headingOf} from '../support/steps/account';
import {question, tap} from '../support/steps/forms';
import {startSharing, switchPerson, unlock} from '../support/steps/people';
import {
  actElsewhere,
  expectConnection,
  openList,
  rowOf,
  searchBox,
} from '../support/steps/submissions';

test('a leader finds a closed report by its words, its note or its number, and with no signal', async ({
  company,
  openInstalled,
}) => {
  const submit = (what: string) => company.submit({answers: {what}});
  const forklift = await submit('<b>Forklift</b> EX-07 hit the camión');
  await actElsewhere(company.leader, forklift, 'close', 'Mirror fitted');
  await submit('Fork in the track is unmarked');
  const page = await openInstalled(company.leader);
  const rows = rowOf(page, /#\d/);
  const marked = page.getByTestId('matched');
  await openList(page);

  await test.step('Needs action leads on to the rest, and the address keeps the search', async () => {
    await searchBox(page).pressSequentially('CAMION forkl');
    await expect(page.getByText('Nothing matches')).toBeVisible();
    await tap(page, 'Search all submissions');
    await expect(rows).toHaveText([/<b>Forklift<\/b> EX-07/]);
    await expect(marked).toHaveText(['Forklift', 'camión']);
    await expectAccessible(page);
    await rows.click();
    await expect(page.getByText('#1 • Closed • Crew 4')).toBeVisible();
    await page.reload();
    await page.setViewportSize(DESK);
    await expect(searchBox(page)).toHaveValue('CAMION forkl');
    await expectConnection(page, 'Live');
    await page.goBack();
    await expect(headingOf(page, 'Choose a submission')).toBeVisible();
    await page.goBack();
    await expect(headingOf(page, 'Home')).toBeVisible();
    await page.goForward();
    await expect(marked).toHaveText(['Forklift', 'camión']);
  });

  await test.step('a slow reply holds back what is typed over, and never shows', async () => {
    const asked: unknown[] = [];
    let answer = (): void => {};
    const answered = new Promise<void>(resolve => (answer = resolve));
    await page.route(/submissions\?.*q=/, async route => {
      asked.push(new URL(route.request().url()).searchParams.get('q'));
      await answered;
      await route.continue();
    });
    for (const typed of ['track', 'mi', 'mirror']) {
      await searchBox(page).fill(typed);
      await expect(page).toHaveURL(new RegExp(`q=${typed}$`));
    }
    answer();
    await expect.poll(() => asked).toEqual([expect.any(String), 'mirror']);
    await expect(rows).toHaveText([/Note: Mirror fitted/]);
    await page.unrouteAll({behavior: 'wait'});
  });

  await searchBox(page).fill('#2');
  await expect(rows).toHaveText([/Fork in the track/]);

  await cutNetwork(page);
  await submit('Another forklift has no horn');
  await searchBox(page).fill('forklift');
  const caveat = page.getByText('Searching only what this device holds');
  await expect(caveat).toBeVisible();
  await expect(rows).toHaveText([/EX-07/]);
  await restoreNetwork(page);
  await expect(rows).toHaveText([/no horn/, /EX-07/]);
  await expect(caveat).toBeHidden();
});

test('Open holds what someone has, mine is one tap away, and an unsent Acknowledge counts', async ({
  company,
  openInstalled,
}) => {
  const slip = await company.submit({answers: {what: 'Slip on the bank'}});
  await company.submit({answers: {what: 'Frayed strop'}});
  const page = await openInstalled(company.leader, {
    path: 'submissions?view=open',
  });
  const rows = rowOf(page, /#\d/);
  const view = (name: string) => page.getByRole('radio', {name}).click();
  await expect(page.getByText('Nobody has anything open')).toBeVisible();
  await expectConnection(page, 'Live');
  await actElsewhere(company.regionManager, slip, 'acknowledge');
  await expect(rows).toHaveText([/Slip.*Ravi Nair has it/]);

  await view('Needs action');
  await rowOf(page, 'Frayed strop').click();
  await cutNetwork(page);
  await tap(page, 'Acknowledge');
  await tap(page, 'Back');
  await view('Open');
  await expect(rows).toHaveText([/Frayed strop.*Not sent yet/, /Slip/]);
  await page.getByRole('checkbox', {name: 'Only mine'}).click();
  await expect(page.getByText('only what this device holds')).toBeVisible();
  await expect(rows).toHaveText([/Frayed strop.*Not sent yet/]);
  await restoreNetwork(page);
  await expect(rows).toHaveText([/Frayed strop.*Jo Park has it/]);
});

test('a search on a shared device never reaches its address or history', async ({
  company,
  openAs,
}) => {
  const {id} = await company.submit();
  const tablet = await openAs(company.leader);
  await startSharing(tablet, '2580');
  await unlock(tablet, company.leader, '2580');
  await openList(tablet);
  await searchBox(tablet).fill('washout');
  await tablet.getByTestId('matched').click();
  await expect(question(tablet, 'What is the hazard?')).toBeVisible();
  await expect(tablet).toHaveURL(`submissions/${id}?tab=submissions`);
  await tablet.goBack();
  await expect(tablet).toHaveURL('submissions');
  await expect(searchBox(tablet)).toHaveValue('washout');

  await switchPerson(tablet);
  await unlock(tablet, company.leader, '2580');
  await openList(tablet);
  await expect(searchBox(tablet)).toHaveValue('');
});
