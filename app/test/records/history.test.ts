import type {Comment, Delivery, StatusEvent} from '@crewline/domain';
import {expect, test} from 'vitest';
import {withoutHistory} from '../../src/core/shownRecord';
import type {ShownDetail} from '../../src/core/shownRecord';
import type {QueuedResponse} from '../../src/core/outbox/commands';
import {historyOf} from '../../src/screens/submissions/history/entries';
import {at, queuedAction, receivedRecord, REFUSAL} from './scene';

function kindsOf(
  changes: Partial<ShownDetail>,
  responses: QueuedResponse[] = [],
): string {
  const record = {...receivedRecord('a'), ...withoutHistory([]), ...changes};
  return historyOf(record, responses)
    .map(({kind}) => kind)
    .join(' ');
}

test('writing and receipt are told apart only when their times differ or the clock was wrong', () => {
  expect(kindsOf({})).toBe('receivedAtOnce');
  expect(kindsOf({status: 'queued'})).toBe('written');
  expect(kindsOf({filledAt: at(2)})).toBe('written received');
  expect(kindsOf({filledAt: at(600)})).toBe('written received');
  expect(kindsOf({clockSuspect: true})).toBe('written received');
});

test('events, alerts by person and comments form one history, with what is still to come last', () => {
  const delivery = (occasion: number, memberId: string, minutes: number) =>
    ({
      occasion,
      memberId,
      kind: occasion > 1 ? 'hop' : 'arrival',
      at: at(minutes),
    }) as Delivery;
  const hop = queuedAction('escalate');
  expect(
    kindsOf(
      {
        events: [
          {id: 'first', action: 'submit', at: at(10)},
          {id: hop.id, action: 'escalate', at: at(20)},
        ] as StatusEvent[],
        deliveries: [
          delivery(1, 'jo', 10),
          delivery(1, 'jo', 10),
          delivery(2, 'ravi', 20),
          delivery(2, 'li', 20),
        ],
        comments: [{id: 'comment', at: at(15)} as Comment],
        nextAlert: {at: at(25), kind: 'chase', unitName: 'HQ', memberNames: []},
      },
      [
        hop,
        {...queuedAction('close'), attention: REFUSAL},
        queuedAction('take'),
      ],
    ),
  ).toBe('receivedAtOnce alert comment event alert alert unsent next');
});
