import {describe, expect, it} from 'vitest';
import {
  hopRecipients,
  planChaseStep,
  reachedNobody,
  type Chain,
  type PastDelivery,
} from '../../src';
import {chainOf, member} from './scene';

const jo = member('jo', 'leader', 'crew');
const ravi = member('ravi', 'manager', 'region');
const mere = member('mere', 'manager', 'hq');
const alex = member('alex', 'admin', null);

describe('a hop to the region', () => {
  it.each([
    ['its managers', [jo, ravi, mere], 'jo', ['ravi']],
    [
      'the next unit up when it has none',
      [jo, {...ravi, active: false}, mere],
      'jo',
      ['mere'],
    ],
    [
      'the next unit up when its only manager escalated',
      [ravi, mere],
      'ravi',
      ['mere'],
    ],
    ['the admins when nobody else is on the path', [jo, alex], 'jo', ['alex']],
  ])('tells %s', (_, people, by, expected) => {
    const {people: recipients} = hopRecipients(
      chainOf(...people).chart,
      'region',
      by,
    );
    expect(recipients.map(({id}) => id)).toEqual(expected);
  });
});

describe('a chase', () => {
  function wholeChase(
    chain: Chain,
    authorId = 'author',
    past: PastDelivery[] = [],
  ): string[] {
    const steps: string[] = [];
    for (;;) {
      const step = planChaseStep(
        chain,
        {authorId, unitId: 'crew', priority: 'high'},
        past,
      );
      if (!step) return steps;
      const {kind, notices} = step;
      steps.push(
        [kind, ...new Set(notices.map(({memberId}) => memberId))].join(' '),
      );
      past.push(
        ...notices.map(notice => ({...notice, kind, occasion: past.length})),
      );
    }
  }
  const reminders = (id: string) => Array(3).fill(`reminder ${id}`);

  it('climbs a level a step, then reminds the top three times', () => {
    expect(wholeChase(chainOf(jo, ravi, mere, alex))).toEqual([
      'chase jo',
      'chase ravi',
      'chase mere',
      ...reminders('mere'),
    ]);
  });

  it('goes on for people who are appointed after its last reminder', () => {
    const past: PastDelivery[] = [];
    wholeChase(chainOf(ravi), 'author', past);
    expect(wholeChase(chainOf(jo, ravi), 'author', past)).toEqual(['chase jo']);
    expect(wholeChase(chainOf(jo, ravi, mere), 'author', past)).toEqual([
      'chase mere',
      ...reminders('mere'),
    ]);
  });

  it('spends no step on the author, on someone told already, or on someone who takes no channel', () => {
    const twoHats = {...ravi, roles: [...jo.roles, ...ravi.roles]};
    const silent = {...mere, optIn: {email: false, sms: false, push: false}};
    expect(wholeChase(chainOf(jo, twoHats, silent), 'jo')).toEqual([
      'chase ravi',
      ...reminders('ravi'),
    ]);
  });

  it('falls to the admins, and ends when there is nobody at all', () => {
    expect(wholeChase(chainOf(jo, alex), 'jo')).toEqual([
      'chase alex',
      ...reminders('alex'),
    ]);
    expect(wholeChase(chainOf(alex), 'alex')).toEqual([]);
  });
});

describe('an occasion has reached nobody', () => {
  const failed = {memberId: 'jo', state: 'failed', cause: 'refused'} as const;
  const retrying = {...failed, state: 'pending'} as const;
  const away = {...retrying, cause: 'device_away'} as const;
  const sent = {memberId: 'jo', state: 'sent', cause: null} as const;

  it.each([
    [true, 'all failed', [failed, failed]],
    [true, 'the rest wait for an absent device', [failed, away]],
    [
      true,
      'only the author was reached',
      [failed, {...sent, memberId: 'author'}],
    ],
    [false, 'one was sent', [failed, sent]],
    [false, 'one is being retried', [failed, retrying]],
    [false, 'nothing has failed', [away]],
  ])('is %s when %s', (expected, _, deliveries) => {
    expect(reachedNobody(deliveries, 'author')).toBe(expected);
  });
});
