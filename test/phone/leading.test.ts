import {describe, expect, test} from 'vitest';
import alerts from '../../app/src/i18n/locales/en/alerts.json';
import {PLATFORMS} from '../../scripts/native/project';
import {ok} from '../support/http';
import {Phone} from './phone';
import {serveWorkplaces} from './workplace';

const newWorkplace = serveWorkplaces();

describe.each(PLATFORMS)('on %s', platform => {
  test('a leader acknowledges one report from the list and escalates another', async () => {
    const {signIn, leader, submit, records} = await newWorkplace();
    for (const what of ['Frayed strop', 'Hung-up tree'])
      await submit({answers: {what}});
    const phone = new Phone({platform});
    await signIn(phone, leader);
    await phone.press(/^Submissions/, 'Select');
    if (platform === 'android') {
      // Back ends the selection, and stays on the list.
      await phone.emit('hardwareBackPress', {});
      await phone.press('Select');
    }
    await phone.press(/Frayed strop/, 'Acknowledge 1');
    await phone.see('Needs action 1');

    await phone.press(/Hung-up tree/, 'Escalate');
    await phone.see('Ravi Nair');
    await phone.type('What do they need to know?', 'Needs the big winch');
    await phone.press('Escalate');
    await phone.see('Jo Park escalated it from Crew 4 to North Region');
    expect(await records()).toMatchObject([
      {status: 'escalated'},
      {status: 'acknowledged'},
    ]);
  });

  test('Back leads from the records behind a figure to Trends, and on from there', async () => {
    const {signIn, baseManager, submit} = await newWorkplace();
    await submit({answers: {what: 'Frayed strop'}});
    const phone = new Phone({platform});
    const goBack = () =>
      platform === 'android'
        ? phone.emit('hardwareBackPress', {})
        : phone.press('Back');
    await signIn(phone, baseManager);
    await phone.press(/^Profile/, 'Trends', /^Still waiting/);
    await phone.control(/Frayed strop/);
    await goBack();
    await phone.see('Time to close');
    await goBack();
    await phone.control('Sign out');
  });
});

test("an Android phone is still on duty after a restart, and rings until its alarm's button is pressed", async () => {
  const {signIn, leader, addRule, submit, records} = await newWorkplace();
  await addRule({
    condition: {kind: 'always'},
    priority: 'critical',
    recipientRoles: ['leader'],
    channels: ['push'],
  });
  const phone = new Phone({platform: 'android'});
  const {state} = phone;
  const shown = () => [...state.notifications.values()];
  await signIn(phone, leader);
  await phone.press(/^On duty/);

  state.notifications.clear();
  phone.load('background');
  // No timer runs until the service does.
  await phone.app.idle();
  expect(shown()).toMatchObject([{android: {asForegroundService: true}}]);
  await phone.until(
    'connection',
    () => shown()[0]!.body === alerts.duty.connected.body,
  );

  await submit();
  const notification = await phone.until('alarm', () =>
    shown().find(({android}) => android?.actions?.[0]?.title === 'Acknowledge'),
  );
  expect(state.ringing).toBe(true);

  const buttonPress = {type: 2, detail: {notification}};
  phone.app.startHeadlessTask('app.notifee.notification-event', buttonPress);
  await phone.wait();
  expect(state.ringing).toBe(false);
  expect(await records()).toMatchObject([{status: 'acknowledged'}]);
});

test('an admin adds a question, moves it up and publishes', async () => {
  const {signIn, admin, hazard} = await newWorkplace();
  const phone = new Phone({platform: 'ios'});
  await signIn(phone, admin);
  await phone.press(/^Profile/, 'Admin', /^Forms/, /^Hazard/, 'Add a question');
  await phone.type('Question', 'Who saw it?');
  await phone.press('Add', 'Arrows', 'Move up: Who saw it?', 'Publish');
  await phone.see('Version 2');

  const {items} = await ok(admin.org.get('/templates'));
  expect(items).toMatchObject([
    {
      id: hazard.id,
      fields: [{key: 'what'}, {label: 'Who saw it?'}, {key: 'photos'}],
    },
  ]);
});
