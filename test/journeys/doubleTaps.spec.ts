import {readdirSync, readFileSync} from 'node:fs';
import {basename, join} from 'node:path';
import type {BrowserContextOptions} from '@playwright/test';
import {DESK, expect, test as base} from '../support/browser';
import * as adminTours from '../support/dialogs/adminTours';
import * as managerTours from '../support/dialogs/managerTours';
import {takeTour, type Tour} from '../support/dialogs/tour';
import * as workerTours from '../support/dialogs/workerTours';
import {ok} from '../support/http';
import {uploadImage} from '../support/images';
import type {TestPerson} from '../support/organisation';
import {EVERY_FIELD} from '../support/steps/forms';

const BY_FINGER = {hasTouch: true};
const BY_MOUSE = {viewport: DESK, permissions: []};

/** Gives the id of the record that the tour begins with. */
type Send = (
  person: TestPerson,
  tour: Tour,
  device: BrowserContextOptions,
) => Promise<string>;

const test = base.extend<{send: Send}>({
  async send({server, company, openInstalled}, provide) {
    test.slow();
    const {id: formId} = await company.addForm({
      name: 'Check-in',
      unitIds: [company.units.hq],
      fields: [
        ...EVERY_FIELD.filter(({type}) =>
          ['scale', 'yesNo', 'date', 'photo', 'signature'].includes(type),
        ),
        // Enough options to open in a dialog.
        {
          key: 'gear',
          label: 'Gear worn',
          type: 'multiChoice',
          options: [...'ABCDEFGHI'],
        },
      ],
    });
    await company.addRule({
      templateId: formId,
      condition: {kind: 'equals', fieldKey: 'yesNo', value: 'yes'},
      priority: 'high',
      channels: ['email'],
      recipientRoles: ['leader'],
    });
    const photos = [await uploadImage(company.worker, company.id)];
    const {id: recordId} = await company.submit({
      answers: {what: 'Washout', photos},
    });
    await provide(async (person, tour, device) => {
      const page = await openInstalled(person, device);
      await takeTour(tour, {page, server, company, formId, recordId});
      return recordId;
    });
  },
});

async function listed({org}: TestPerson, path: string): Promise<unknown[]> {
  return (await ok(org.get(path))).items;
}

test('every file that opens a dialog is on a tour', () => {
  const frames = [
    'ChangeDialog',
    'ConfirmDialog',
    'Dialog',
    'DiscardDialog',
    'Overlay',
    'SignOutDialog',
  ];
  // test/phone/doubleTaps.test.ts has these.
  const notInBrowsers = ['ServerDialog', 'useServerSetting', 'cameraLayout'];
  const toured = [workerTours, managerTours, adminTours]
    .flatMap(tours => Object.values<Tour>(tours))
    .flatMap(tour => Object.keys(tour))
    .flatMap(names => names.split(' '));

  const files = readdirSync('app/src', {recursive: true, encoding: 'utf8'})
    .filter(file => file.endsWith('.tsx'))
    .map(file => ({
      name: basename(file, '.tsx'),
      source: readFileSync(join('app/src', file), 'utf8'),
    }));
  function filesThatDraw(...tags: string[]): string[] {
    const tag = new RegExp(`<(${tags.join('|')})\\b`);
    return files.filter(({source}) => tag.test(source)).map(({name}) => name);
  }
  const overlays = ['Modal', 'Overlay', ...filesThatDraw('Overlay')];

  expect(new Set(filesThatDraw('\\w*Dialog', ...overlays))).toEqual(
    new Set([...frames, ...notInBrowsers, ...toured]),
  );
});

test.describe('a worker’s double taps', () => {
  test('answer and file nothing', async ({company: {worker}, send}) => {
    const id = await send(worker, workerTours.FILLING, BY_FINGER);
    expect(await listed(worker, '/submissions')).toMatchObject([{id}]);
  });

  test('send nothing that was taken back or discarded', async ({
    company: {worker, leader},
    send,
  }) => {
    const id = await send(worker, workerTours.OUTBOX, BY_FINGER);
    expect(await listed(leader, '/submissions')).toMatchObject([
      {answers: {what: 'Slip'}},
      {id},
    ]);
  });

  test('withdraw once', async ({company: {worker}, send}) => {
    const id = await send(worker, workerTours.ACCOUNT, BY_FINGER);
    expect(await listed(worker, '/submissions')).toMatchObject([
      {id, status: 'withdrawn'},
    ]);
  });

  test('take one name at a time off a shared device', async ({
    company: {worker},
    send,
  }) => {
    await send(worker, workerTours.SHARING, BY_FINGER);
  });
});

test.describe('a manager’s double clicks', () => {
  test('act once, and a serious record is not closed without its note', async ({
    company: {baseManager},
    send,
  }) => {
    const id = await send(baseManager, managerTours.RECORD, BY_MOUSE);
    await expect
      .poll(() => ok(baseManager.org.get(`/submissions/${id}`)))
      .toMatchObject({
        priority: 'high',
        events: [
          {action: 'submit'},
          {action: 'escalate'},
          {action: 'escalate'},
          {action: 'close', note: 'Culvert replaced'},
        ],
      });
  });

  test('take over, close anyway and close together', async ({
    company: {baseManager},
    send,
  }) => {
    await send(baseManager, managerTours.LIST, BY_MOUSE);
    await expect
      .poll(() => listed(baseManager, '/submissions'))
      .toMatchObject(Array(3).fill({status: 'closed'}));
  });

  test('add one task', async ({company: {baseManager}, send}) => {
    const id = await send(baseManager, managerTours.TASKS, BY_MOUSE);
    await expect
      .poll(() => ok(baseManager.org.get(`/submissions/${id}`)))
      .toMatchObject({tasks: [{state: 'cancelled', ownerId: baseManager.id}]});
  });
});

test.describe('an admin’s double taps', () => {
  test('add each unit once', async ({company: {admin}, send}) => {
    await send(admin, adminTours.ORGANISATION, BY_FINGER);
    expect(await listed(admin, '/units')).toHaveLength(5);
  });

  test('invite and revoke once', async ({company: {admin}, send}) => {
    await send(admin, adminTours.MEMBERS, BY_FINGER);
    expect(await listed(admin, '/invites')).toHaveLength(2);
  });

  test('publish once', async ({company: {admin}, send}) => {
    await send(admin, adminTours.QUESTIONS, BY_FINGER);
    expect(await listed(admin, '/templates')).toMatchObject([
      {name: 'Check-in', version: 2},
      {name: 'Hazard'},
    ]);
  });

  test('discard and archive, and publish nothing', async ({
    company: {admin},
    send,
  }) => {
    await send(admin, adminTours.FORMS, BY_FINGER);
    expect(await listed(admin, '/templates')).toMatchObject([
      {name: 'Check-in', version: 1, unpublished: null},
      {name: 'Hazard', status: 'archived'},
    ]);
  });
});
