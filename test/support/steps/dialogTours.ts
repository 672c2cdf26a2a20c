import {expect, type Page} from '@playwright/test';
import {cutNetwork, restoreNetwork} from '../browser';
import type {Company} from '../company';
import {ok} from '../http';
import {makeJpeg} from '../images';
import {boxOf} from './account';
import {attachPhotos, reportHazard} from './forms';

export interface Scene {
  page: Page;
  company: Company;
  /** Of "Check-in", whose `yesNo` question has an alert rule. */
  formId: string;
  recordId: string;
}

/** The name of a button to double-tap, or something else to do. */
type Step = string | RegExp | ((scene: Scene) => Promise<unknown>);

/** Under the names of the files that draw them, the steps that open some dialogs and close them again. */
export type Tour = Record<string, Step[]>;

function visit(path: string | ((scene: Scene) => string)): Step {
  return scene =>
    scene.page.goto(typeof path === 'string' ? path : path(scene));
}

function type(label: string, text: string): Step {
  return ({page}) => boxOf(page, label).fill(text);
}

function see(text: string): Step {
  return ({page}) => expect(page.getByText(text)).toBeVisible();
}

/** Opens a dialog, and leaves it by each of these buttons in turn. */
function eachWayOut(opener: Step, ...buttons: Step[]): Step[] {
  return buttons.flatMap(button => [opener, button]);
}

function sign({page}: Scene): Promise<void> {
  const pad = page.getByRole('img', {name: 'Signature pad'});
  return pad.dragTo(pad, {
    sourcePosition: {x: 40, y: 300},
    targetPosition: {x: 300, y: 40},
  });
}

export const WORKER_TOUR: Tour = {
  InstallOffer: ['Show me how', 'Done'],
  PopupWheel: [
    'Check-in',
    see('Saves as you go'),
    ...eachWayOut(/^Date of birth/, 'Dismiss', 'Done', 'Clear'),
  ],
  SigningScreen: ['Sign', 'Cancel', 'Sign', sign, 'Done'],
  SignatureInput: eachWayOut('Clear', 'Cancel', 'Remove'),
  PhotoViewer: [
    async ({page}) => attachPhotos(page, [await makeJpeg()]),
    ...eachWayOut('Photo 1', 'Dismiss', ({page}) =>
      page.evaluate('history.back()'),
    ),
  ],
  PhotoTile: eachWayOut('Remove photo 1', 'Cancel', 'Remove'),
  Readers: [/will be able to read this/, 'Dismiss'],
  RestartOffer: [
    ({company, formId}) =>
      ok(company.admin.org.post(`/templates/${formId}/publish`, {})),
    ...eachWayOut('Restart on version 2', 'Stay on version 1', 'Restart'),
  ],
  DiscardDialog: eachWayOut('Discard draft', 'Cancel', 'Discard'),
  TakeBack: [
    ({page}) => cutNetwork(page),
    ({page}) => reportHazard(page, 'Wrong site'),
    /Not sent yet/,
    ...eachWayOut('Take back', 'Leave it', 'Take back'),
    see('1 of 2 answered'),
    ({page}) => restoreNetwork(page),
  ],
  NoteDialog: [
    visit(({recordId}) => `submissions/${recordId}`),
    ...eachWayOut('Withdraw', 'Dismiss', 'Cancel', 'Withdraw'),
  ],
  DetailsCard: [
    visit('profile'),
    ...eachWayOut('Edit name and phone', 'Cancel', 'Save'),
  ],
  PasswordDialog: ['Change password', 'Save', 'Cancel'],
  SharingCard: [/^Switch person/, 'Cancel'],
  SignOutDialog: eachWayOut('Sign out', 'Stay signed in', 'Sign out'),
};

export const MANAGER_TOUR: Tour = {
  PushBanner: [/^Turn on/, 'Done'],
  'FilterDialog ChoiceDialog': [
    visit(({recordId}) => `submissions/${recordId}`),
    ...['Filter', /^Form:/, /^Hazard$/, 'Show results'],
    ...eachWayOut('Filter', 'Dismiss', 'Clear filters'),
  ],
  TaskDialog: [
    ...['Add a task', 'Cancel', 'Add a task'],
    type('What needs doing?', 'Order a culvert'),
    ...[/^Who will do it/, /^Jo Park/, /^By which day/, 'Done', 'Add task'],
    ...[/^Order a culvert/, 'Cancel task', 'Cancel task', 'Back'],
  ],
  NoteDialog: [
    ...['Escalate', 'North Region', 'Escalate'],
    ...eachWayOut('Escalate', 'Cancel', 'Escalate'),
    ...['Close', 'Cancel', 'Close', type('What was done?', '  '), 'Close'],
    see('Say what was done'),
    type('What was done?', 'Culvert replaced'),
    'Close',
  ],
};

export const ADMIN_TOUR: Tour = {
  TestAlertDialog: [/^Send a test alert/, 'Send test', 'Done'],
  SettingsDialog: [
    visit('admin'),
    ...eachWayOut('Edit the organisation', 'Cancel', 'Save'),
  ],
  UnitDialog: [
    visit('admin/units'),
    ...[
      'Add a unit',
      'Cancel',
      'Add a unit',
      type('Unit name', 'Yard'),
      'Save',
    ],
  ],
  'InviteForm InvitePreview InviteResults': [
    visit('admin/members'),
    ...['Invite people', 'Cancel', 'Invite people'],
    type('Email addresses', 'Email\tUnit\nnew.starter@example.com\tYard'),
    ...['Preview', 'Back', 'Preview', 'Send invite', 'Done'],
  ],
  RoleDialog: [/^Tama Reed/, ...eachWayOut(/^Crew 4/, 'Cancel', 'Save')],
  ChangeDialog: [
    ...[/^Crew 4/, 'Remove this role', 'Cancel'],
    ...eachWayOut('Deactivate', 'Cancel', 'Deactivate'),
  ],
  ChaseDialog: [
    visit('admin/alert-rules'),
    ...eachWayOut('Change times and channels', 'Cancel', 'Save'),
  ],
  ExampleDialog: [
    visit('admin/forms'),
    ...eachWayOut('Start from an example', 'Dismiss', /^Wellbeing/),
  ],
  'QuestionDialog ConfirmEditDialog': [
    visit(({formId}) => `admin/forms/${formId}`),
    ...[/^Was work stopped/, 'Done', /^Was work stopped/],
    ...eachWayOut('Remove', 'Cancel', 'Remove'),
  ],
  PasteDialog: [
    ...['Paste a list of checks', 'Dismiss', 'Paste a list of checks'],
    type('Checks', 'Horn'),
    'Add 1 check',
  ],
  PreviewScreen: ['Preview', 'Close the preview'],
  ConflictDialog: [
    type('Form name', 'Mine'),
    ({company, formId}) =>
      ok(company.admin.org.patch(`/templates/${formId}`, {name: 'Theirs'})),
    'Compare changes',
    'Keep mine',
  ],
  BrokenRulesDialog: eachWayOut('Publish', 'Go back', 'Publish anyway'),
  LeaveGuard: [
    'Build a form',
    type('Form name', 'Spill'),
    ...eachWayOut('Back', 'Keep editing', 'Leave'),
  ],
};
