import type {Route} from '@playwright/test';
import {ok} from '../http';
import {
  closed,
  confirming,
  eachWayOut,
  see,
  type,
  visit,
  type Step,
  type Tour,
} from './tour';

export const ORGANISATION: Tour = {
  'SetUp TestAlertDialog': [
    ({company}) => ok(company.admin.org.patch('', {settingUp: true})),
    eachWayOut(/^Send a test alert/, 'Dismiss', [
      'Send test',
      'Send again',
      'Done',
    ]),
  ],
  'SettingsCard SettingsDialog': [
    visit('admin'),
    confirming('Edit the organisation', 'Save'),
  ],
  'Units UnitDialog': [
    /^Units/,
    confirming('Add a unit', type('Unit name', 'Yard'), 'Save'),
  ],
  UnitActions: [
    /^Yard/,
    confirming('Rename or move', 'Save', closed),
    confirming('Archive', 'Archive', closed),
    confirming('Restore', 'Restore', closed),
    confirming('Add a unit under it', type('Unit name', 'Shed'), 'Save'),
  ],
  'ChaseCard ChaseDialog': [
    visit('admin/alert-rules'),
    confirming('Change times and channels', 'Save'),
  ],
  RuleCard: confirming('Delete rule', 'Delete'),
};

/** Its second row has a problem, which leaves something to edit afterwards. */
function pasteSheet(name: string): Step {
  return type(
    'Email addresses',
    `Email\tUnit\n${name}@example.com\tCrew 4\nlost@example.com\tCrew 9`,
  );
}

/** Takes these steps while an invite is on its way. */
function whileSending(...steps: Step[]): Step[] {
  const held: Route[] = [];
  return [
    ({page}) =>
      page.route('**/invites', route =>
        route.request().method() === 'POST'
          ? held.push(route)
          : route.continue(),
      ),
    ...steps,
    () => Promise.all(held.splice(0).map(route => route.continue())),
  ];
}

export const MEMBERS: Tour = {
  'InviteButton InviteForm InvitePreview InviteResults': [
    visit('admin/members'),
    confirming('Invite people', 'Send invite', pasteSheet('ana')),
    eachWayOut('Preview', 'Dismiss', 'Back', ['Send invite', 'Edit the rest']),
    [
      pasteSheet('li'),
      'Preview',
      'Send invite',
      see('1 of 2 invites'),
      'Dismiss',
    ],
    ['Invite people', pasteSheet('sam'), 'Preview'],
    [...whileSending('Send invite', 'Stop'), 'Done'],
  ],
  InviteRow: [/^Invited/, confirming('Revoke', 'Revoke')],
  'ActivationButton LetGo': [
    [/^Active/, /^Tama Reed/],
    confirming('Deactivate', 'Deactivate', closed),
    confirming('Reactivate', 'Reactivate'),
  ],
  'MemberRoles RoleDialog': [
    confirming(/^Crew 4/, 'Save', closed),
    confirming([/^Crew 4/, 'Remove this role'], 'Remove'),
  ],
};

const openForm = visit(({formId}) => `admin/forms/${formId}`);

function leaving(button: string): Step[] {
  return eachWayOut(button, 'Dismiss', 'Keep editing', 'Leave');
}

export const QUESTIONS: Tour = {
  'QuestionsCard QuestionDialog ConfirmEditDialog PasteDialog': [
    openForm,
    eachWayOut(/^Your signature/, 'Dismiss', 'Done', 'Duplicate'),
    [/^Was work stopped/, ...confirming('Remove', 'Remove')],
    eachWayOut(
      ['Add a question', type('Question', 'Who saw it?')],
      leaving('Dismiss'),
      'Add',
    ),
    ['Paste a list of checks', 'Add', type('Checks', 'Horn')],
    leaving('Dismiss'),
    ['Paste a list of checks', type('Checks', 'Horn'), 'Add 1 check'],
    [/^Horn/, ({page}) => page.getByRole('checkbox', {name: 'Fail'}).click()],
    confirming('Done', 'Change'),
  ],
  PreviewScreen: ['Preview', 'Close the preview'],
  'FormEditor BrokenRulesDialog': eachWayOut(
    'Publish',
    'Dismiss',
    'Go back',
    'Publish anyway',
  ),
};

function renameBoth(mine: string, theirs: string): Step[] {
  return [
    type('Form name', mine),
    ({company, formId}) =>
      ok(company.admin.org.patch(`/templates/${formId}`, {name: theirs})),
  ];
}

export const FORMS: Tour = {
  'SaveBar ConflictDialog': [
    [openForm, ...renameBoth('Mine', 'Theirs')],
    eachWayOut('Compare changes', 'Dismiss', 'Keep theirs'),
    [...renameBoth('Mine', 'Theirs again'), 'Compare changes', 'Keep mine'],
  ],
  'Forms ExampleDialog DiscardButton': [
    confirming('Discard these edits', 'Discard'),
    eachWayOut('Start from an example', 'Dismiss', /^Wellbeing/),
    ['Save draft', ...confirming('Discard this form', 'Discard')],
  ],
  LeaveGuard: ['Build a form', type('Form name', 'Spill'), leaving('Back')],
  ArchiveButton: [/^Hazard/, confirming('Archive', 'Archive')],
};
