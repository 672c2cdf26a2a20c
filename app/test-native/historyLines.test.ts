import type {Delivery, StatusEvent} from '@crewline/domain';
import {withoutHistory, type ShownDetail} from '../src/core/shownRecord';
import {createI18n} from '../src/i18n';
import {withMemberTexts} from '../src/i18n/memberTexts';
import {historyOf} from '../src/screens/submissions/history/entries';
import {lineOf} from '../src/screens/submissions/history/lines';
import type {Message} from '../src/screens/submissions/history/messages';
import {at, receivedRecord} from '../test/records/scene';

const t = withMemberTexts(createI18n()).getFixedT<['submissions', 'common']>(
  'en',
  ['submissions', 'common'],
);

/** Each line after the arrival: its title, then its details. */
function linesOf(
  changes: Partial<ShownDetail>,
  when: (instant: string) => string = () => '',
): string[] {
  const record = {...receivedRecord('a'), ...withoutHistory([]), ...changes};
  const wording = {
    t,
    record,
    chart: undefined,
    when,
    until: () => '1 h',
    taskLine: jest.fn(),
  };
  return historyOf(record, [])
    .slice(1)
    .map(entry => lineOf(entry, wording))
    .map(({title, detail}) =>
      [title, ...detail.split('\n')].filter(Boolean).join(' / '),
    );
}

function event(
  action: StatusEvent['action'],
  minutes: number,
  more: Partial<StatusEvent> = {},
): StatusEvent {
  return {
    id: `${minutes}`,
    action,
    at: at(minutes),
    byName: 'Jo',
    priority: 'low',
    ...more,
  } as StatusEvent;
}

/** Each is written "channel state cause". */
function toJo(
  written: string[],
  more: Partial<Message> = {},
): Partial<ShownDetail> {
  const messages = written.map(text => {
    const [channel, state, cause = null] = text.split(' ');
    const jo = {
      memberId: 'jo',
      memberName: 'Jo',
      occasion: 1,
      kind: 'arrival',
      at: at(10),
    };
    return {...jo, channel, state, cause, ...more} as Message;
  });
  return {
    deliveries: messages.filter(({state}) => state !== 'skipped') as Delivery[],
    skipped: messages.filter(({state}) => state === 'skipped'),
  };
}

test.each([
  [
    ['email sent', 'push skipped no_device', 'sms skipped opted_out'],
    'Jo alerted / Email sent',
  ],
  [['email read', 'push failed no_device'], 'Jo alerted / Opened / Email sent'],
  [
    ['email pending', 'push skipped no_device'],
    'Alerting Jo / Email on its way',
  ],
  [
    ['email pending deferred'],
    'Jo has not been reached yet / Email being tried again',
  ],
  [
    ['sms pending no_carrier'],
    'Jo has not been reached yet / Text waits at the gateway, which has no carrier',
  ],
  [
    ['sms failed timed_out'],
    'Jo may not have been reached / Text may have arrived (The gateway did not answer in time)',
  ],
  [
    ['sms failed undeliverable'],
    'Jo could not be reached / Text failed (The carrier could not deliver it)',
  ],
  [
    [
      'push failed no_device',
      'email skipped opted_out',
      'sms skipped opted_out',
    ],
    'Jo could not be reached / Push not sent (No device has push turned on) / Email, Text not sent (They have switched this off)',
  ],
  [
    ['email skipped not_needed'],
    'Alert for Jo called off / Email not sent (No longer needed)',
  ],
])('messages that ended as %j read “%s”', (messages, line) => {
  expect(linesOf(toJo(messages))).toEqual([line]);
});

test('a reminder that is the first to get through is an alert, and a text can be known to have arrived', () => {
  expect(
    linesOf(toJo(['sms sent'], {kind: 'reminder', deliveredAt: at(11)})),
  ).toEqual(['Jo alerted / Text delivered']);
});

test('a message that was held up says when it went', () => {
  const sentAfter = (minutes: number): string[] =>
    linesOf(toJo(['email sent'], {sentAt: at(10 + minutes)}), String);
  expect(sentAfter(0)).toEqual([`Jo alerted / ${at(10)} / Email sent`]);
  expect(sentAfter(30)).toEqual([
    `Jo alerted / ${at(10)} / Email sent • ${at(40)}`,
  ]);
});

test('it says why nobody was alerted, once the history has loaded', () => {
  expect(linesOf({})).toEqual([]);
  expect(linesOf({events: [event('submit', 10)]})).toEqual([
    'Nobody was alerted / Below high priority only a rule sends an alert, and none did.',
  ]);
  expect(linesOf({events: [event('submit', 10, {priority: 'high'})]})).toEqual([
    'Nobody was alerted / There was nobody to tell at the time.',
  ]);
});

test('a record is taken over only from someone who still had it', () => {
  const events = [
    event('acknowledge', 11),
    event('take', 20, {byName: 'Ravi'}),
  ];
  const released = {
    kind: 'released',
    at: at(15),
    memberName: 'Jo',
    fromUnitName: 'Crew 4',
    toUnitName: 'Crew 4',
  } as const;
  expect(linesOf({events})).toContain('Ravi took over from Jo');
  expect(linesOf({events, reassignments: [released]})).toContain(
    'Ravi took it on',
  );
});

test('the next alert may be for the admins, or a slow reminder to every level', () => {
  const next = {at: at(70), kind: 'chase', unitName: null} as const;
  expect(linesOf({nextAlert: {...next, memberNames: ['Alex']}})[0]).toMatch(
    'Alex (admins) will be alerted',
  );
  expect(
    linesOf({
      nextAlert: {
        ...next,
        kind: 'reminder',
        unitName: 'HQ',
        memberNames: ['Jo', 'Alex'],
      },
    })[0],
  ).toMatch('Jo, Alex will be reminded in 1 h');
});
