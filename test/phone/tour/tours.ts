import {expect} from 'vitest';
import {ok} from '../../support/http';
import {ancestorsOf, nameOf, scrollAxisOf, scrollRangeOf} from '../layout/box';
import type {Phone} from '../phone';
import type {Scene} from './scene';

/** Checks the whole screen. `part` says how much of it is worth a picture. */
export type Look = (title: string, part?: 'whole' | 'in view') => Promise<void>;
type Tour = (phone: Phone, look: Look, scene: Scene) => Promise<void>;

/** Opens a dialog, looks at it and dismisses it. */
async function peek(
  phone: Phone,
  look: Look,
  opener: string | RegExp,
  title: string,
): Promise<void> {
  await phone.press(opener);
  await look(title);
  await phone.press('Dismiss');
}

const joining: Tour = async (phone, look, scene) => {
  await phone.launch();
  await look('Sign in');
  await phone.press("Set the server's address");
  await phone.type('Server address', scene.server.url);
  await look('Server');
  await phone.press('Save');
  await phone.type('Email address', scene.worker.email);
  await phone.press('Email me a code');
  await phone.see('Check your email');
  await look('Code');
  await phone.press('Back', 'I have an invite code');
  await look('Invite code');
  await phone.open(await phone.until('invite', scene.invitePath));
  await phone.control('Accept invite');
  await look('Invite');

  await phone.emit('url', {url: await scene.signInLink(phone, scene.worker)});
  await phone.control('Sign in on this device');
  await look('Sign-in link', 'in view');

  await phone.launch();
  await scene.addSecondEmployer();
  await scene.enterPassword(phone, scene.leader);
  await look('Organisations');
  await phone.press(/Kauri Forestry/, /^Profile/);
  await look('Profile');
  await peek(phone, look, 'Edit name and phone', 'Details');
  await peek(phone, look, 'Change password', 'Password');
  await peek(phone, look, 'Sign out', 'Sign out');

  await phone.press(/^Switch person/);
  await look('Start sharing', 'in view');
  await phone.press(...'25802580');
  await phone.see('Who is using this?');
  await look('People');
  await phone.press(/Jo Park/);
  await look('Unlock');
  await phone.press('Back', 'Add someone');
  await scene.enterPassword(phone, scene.worker);
  await phone.see('Choose a PIN');
  await look('Choose a PIN');
};

const reporting: Tour = async (
  phone,
  look,
  {signIn, worker, forms, taskId},
) => {
  await signIn(phone, worker);
  await look("A worker's Home");
  await phone.open(`tasks/${taskId}`);
  await phone.control('Mark as done');
  await look('My task');
  await phone.press('Back');
  await phone.press('New form');
  await look('New form');

  await phone.press(/^Injury/, 'Submit');
  await look('Injury, refused', 'in view');
  await phone.press('Now', 'Use my location', 'Camera');
  await look('Camera');
  await phone.press('Take photo', 'Sign');
  await look('Signing');
  await phone.press('Cancel', /go to another month/);
  await look('Injury, half filled');
  await peek(phone, look, 'Discard draft', 'Discard');

  await phone.press('Back');
  await phone.open(`forms/${forms.preStart.id}`);
  await look('Pre-start');
  await peek(phone, look, /^Next service due/, 'Popup wheel');

  await phone.press('Back');
  await phone.open(`forms/${forms.wellbeing.id}`);
  await phone.press(/Good/);
  await look('Wellbeing');
  await peek(phone, look, /able to read this/, 'Readers');

  await phone.setSignal(false);
  await phone.press('Submit');
  await look('Queued');
  await phone.open('outbox');
  await look('Outbox');
  await peek(phone, look, /^Take back/, 'Take back');
};

const leading: Tour = async (phone, look, {signIn, leader}) => {
  await signIn(phone, leader);
  await look("A leader's Home");
  await phone.press(/^Alerts/);
  if (phone.state.platform === 'android') await phone.press(/^On duty/);
  await look('Alerts');
  await phone.press(/^Submissions/);
  await look('Submissions');
  await phone.press('Filter');
  await look('Filter');
  await peek(phone, look, /^Form:/, 'Choices');
  await phone.press('Dismiss', 'Select', /Washout/);
  await look('Selecting', 'in view');
  const bar = ancestorsOf(await phone.control('Select all')).find(
    scrollAxisOf,
  )!;
  expect(scrollRangeOf(bar), 'What the bulk bar hides').toBe(0);

  await phone.press('Stop selecting', /edge of the track/);
  await phone.control('Photo 1');
  await look('Record');
  await peek(phone, look, 'Photo 1', 'Photo');
  await peek(phone, look, 'Escalate', 'Escalate');
  await phone.press('Acknowledge');
  await look('Acknowledged', 'in view');
  await peek(phone, look, 'Close', 'Close');
  await peek(phone, look, 'Add a task', 'New task');

  await phone.open('tasks');
  await phone.control(/^Regrade/);
  await look('Tasks');
  await phone.press(/^Regrade/);
  await look('Task');
};

const organising: Tour = async (phone, look, {signIn, admin}) => {
  await ok(admin.org.patch('', {settingUp: true}));
  await signIn(phone, admin);
  await look("An admin's Home");
  await phone.open('admin');
  await look('Admin');
  await peek(phone, look, 'Edit the organisation', 'Organisation');

  await phone.press(/^Units/);
  await look('Units');
  await peek(phone, look, 'Add a unit', 'New unit');
  await phone.press(/^Crew 4/);
  await look('Unit', 'in view');

  await phone.open('admin/members');
  await look('Members', 'in view');
  await peek(phone, look, 'Invite people', 'Invite people');
  await phone.press(/Jo Park/);
  await look('Member');
  await peek(phone, look, 'Add a role', 'Role');
  await peek(phone, look, /^Deactivate/, 'Deactivate');
  await phone.press('Back', /^Invited/);
  await look('Invited');

  await phone.open('trends');
  await phone.find('chart', box =>
    nameOf(box).startsWith('Reports by week. Week of'),
  );
  await look('Trends');
};

const building: Tour = async (phone, look, {signIn, admin, ruleId}) => {
  await signIn(phone, admin);
  await phone.open('admin/forms');
  await look('Forms');
  await peek(phone, look, 'Start from an example', 'Examples');
  await phone.press(/^Wellbeing/);
  await look('Form builder');
  await peek(phone, look, 'Add a question', 'Question');
  await peek(phone, look, /^When is a good time/, 'Follow-up');
  await peek(phone, look, 'Paste a list of checks', 'Paste');
  await phone.press('Preview');
  await look('Preview');
  await phone.press('Close the preview', 'Arrows');
  await look('Arrows', 'in view');

  await phone.open('admin/alert-rules');
  await look('Alert rules');
  await peek(phone, look, 'Change times and channels', 'Chasing');
  await phone.open(`admin/alert-rules/${ruleId}`);
  await look('Alert rule');
  await phone.open('admin/deliveries');
  await look('Deliveries');
};

export const TOURS = {joining, reporting, leading, organising, building};
