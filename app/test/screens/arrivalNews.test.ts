import type {Delivery, Submission} from '@crewline/domain';
import {expect, test} from 'vitest';
import type {ShownDetail} from '../../src/core/shownRecord';
import {createI18n} from '../../src/i18n';
import {withMemberTexts} from '../../src/i18n/memberTexts';
import {arrivalNews, lastArrival} from '../../src/screens/home/arrivalNews';

const t = withMemberTexts(createI18n()).getFixedT('en', 'home');
const at = (minutes: number): string =>
  new Date(minutes * 60_000).toISOString();

function to(
  name: string,
  state: string,
  rest: Partial<Delivery> = {},
): Delivery {
  const message = {
    memberId: name,
    memberName: name,
    occasion: 1,
    at: at(0),
    cause: null,
  };
  return {...message, channel: 'sms', state, ...rest} as Delivery;
}

function newsOf(deliveries: Delivery[], rest: object = {}) {
  const record = {
    authorId: 'Tama',
    priority: 'critical',
    submittedAt: at(0),
    events: [{byMemberId: 'Tama'}],
    skipped: [],
    deliveries,
    ...rest,
  };
  return arrivalNews(record as unknown as ShownDetail, t, () => '');
}

const titleOf = (...given: Parameters<typeof newsOf>): string =>
  newsOf(...given).title;

test('only people whom a message got through to are named', () => {
  const tried = [to('Al', 'failed'), to('Bo', 'pending'), to('Tama', 'sent')];
  expect(titleOf([...tried, to('Jo', 'sent'), to('Jo', 'read')])).toBe(
    'Jo was alerted',
  );
  expect(titleOf(['A', 'B', 'C', 'D'].map(name => to(name, 'sent')))).toBe(
    'A, B and 2 more were alerted',
  );
});

test('with nobody reached it says so, unless nobody was due or it is too soon to know', () => {
  for (const deliveries of [
    [],
    [to('Jo', 'failed')],
    [to('Jo', 'pending', {cause: 'device_away'})],
  ])
    expect(titleOf(deliveries)).toBe('Nobody has been reached');
  expect(titleOf([to('Jo', 'failed', {cause: 'timed_out'})])).toBe(
    'Nobody is known to have been reached',
  );
  for (const title of [
    titleOf([], {priority: 'low'}),
    titleOf([], {events: []}),
    titleOf([to('Jo', 'pending')]),
  ])
    expect(title).toBe('Your report has arrived');
});

test('the author of a confidential report that reached nobody is not sent to a leader', () => {
  expect(newsOf([], {confidential: true}).advice).toBe(
    'If it is urgent, tell one of its readers yourself.',
  );
});

test('a report that its own author has dealt with is not said to wait', () => {
  const adviceOf = (waiting: boolean) =>
    newsOf([], {priority: 'low', waiting}).advice;
  expect(adviceOf(true)).toMatch('It waits');
  expect(adviceOf(false)).toBeUndefined();
});

test('a leader who escalated it has seen it, though nobody has it now', () => {
  const events = [{byMemberId: 'Tama'}, {byMemberId: 'Jo', byName: 'Jo'}];
  expect(titleOf([to('Ravi', 'failed')], {events, handlerName: null})).toBe(
    'Jo has seen your report',
  );
});

test('of reports that arrived together the most urgent is told of, for an hour', () => {
  const own = [
    {id: 'routine', priority: 'low', submittedAt: at(30.5)},
    {
      id: 'mistake',
      priority: 'critical',
      submittedAt: at(30.2),
      status: 'withdrawn',
    },
    {id: 'urgent', priority: 'high', submittedAt: at(30)},
    {id: 'earlier', priority: 'critical', submittedAt: at(10)},
  ] as Submission[];
  expect(lastArrival(own, Date.parse(at(31)))?.id).toBe('urgent');
  expect(lastArrival(own, Date.parse(at(91)))).toBeUndefined();
});

test('a clean check does not speak for a failed one that arrived with it', () => {
  const check = {status: 'submitted', priority: 'low'};
  const own = [
    {...check, id: 'clean', waiting: false, submittedAt: at(30.5)},
    {...check, id: 'failed', waiting: true, submittedAt: at(30)},
  ] as Submission[];
  expect(lastArrival(own, Date.parse(at(31)))?.id).toBe('failed');
});
