import {DESK, expect, expectAccessible, test} from '../support/browser';
import {rowTitled} from '../support/steps/admin';
import {
  addQuestion,
  giveToUnit,
  handleOf,
  publishForm,
  questionRows,
  startForm,
} from '../support/steps/builder';
import {openForm, question, tap} from '../support/steps/forms';

test('Acceptance check 2: four fields are dragged into a new order, published as version 1, and reach the worker in that order', async ({
  openAs,
  company,
}) => {
  const admin = await openAs(company.admin, {
    viewport: DESK,
    path: 'admin/forms',
  });
  await startForm(admin, 'Ladder check');
  await giveToUnit(admin, 'HQ');
  await addQuestion(admin, {label: 'Which ladder?'});
  await addQuestion(admin, {label: 'Is it sound?', type: 'Yes or no'});
  await addQuestion(admin, {label: 'Rungs', type: 'Number'});
  await addQuestion(admin, {
    label: 'Checked on',
    type: 'Date',
    required: true,
    wheel: 'In a popup',
  });

  async function drag(label: string, onto: string): Promise<void> {
    await questionRows(admin, label).hover();
    const from = await handleOf(admin, label);
    const to = await handleOf(admin, onto);
    await admin.mouse.move(from.x, from.y);
    await admin.mouse.down();
    await admin.mouse.move(to.x, to.y, {steps: 6});
    await admin.mouse.up();
  }
  await drag('Checked on', 'Which ladder?');
  await expect(questionRows(admin).first()).toContainText('Checked on');
  await drag('Is it sound?', 'Rungs');
  const order = ['Checked on', 'Which ladder?', 'Rungs', 'Is it sound?'];
  await expect(questionRows(admin)).toContainText(order);
  await expectAccessible(admin);

  await publishForm(admin);
  await expect(rowTitled(admin, 'Ladder check')).toContainText('Version 1');

  const worker = await openAs(company.worker);
  await openForm(worker, 'Ladder check');
  await expect(worker.getByRole('group')).toContainText(order);
  await tap(worker, 'Submit');
  await expect(question(worker, 'Checked on')).toContainText('is required');
  await tap(worker, 'Checked on: Choose a date');
  await expect(
    worker.getByRole('dialog').getByRole('spinbutton', {name: 'Day'}),
  ).toBeVisible();
});
