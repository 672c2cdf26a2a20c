import {describe, expect, it} from 'vitest';
import {
  hopRecipients,
  planAlerts,
  reassignmentOf,
  shareOutTexts,
  createOrgChart,
  type AlertedRecord,
  type Chain,
  type Opening,
  type PastDelivery,
  type Priority,
  type Wait,
} from '../../src';
import {chainOf, member, record} from './scene';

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
  type Fate = Partial<PastDelivery>;
  const refused: Fate = {state: 'failed', cause: 'refused'};

  /** Gives the occasions up to a minute, such as `5 chase ravi`, and can then be run further. */
  function startChase(
    more: Partial<AlertedRecord> = {},
    fates: Record<string, Fate> = {},
  ) {
    let wait: Wait | Opening = {kind: 'arrival', rules: []};
    let nowMs = 0;
    return (chain: Chain, untilMinute: number): string[] => {
      const lines: string[] = [];
      for (;;) {
        const plan = planAlerts(
          {...chain, rules: []},
          record(more),
          wait,
          nowMs,
        );
        const ids = new Set(plan.occasion?.messages.map(one => one.memberId));
        if (plan.occasion)
          lines.push([nowMs / 60_000, plan.occasion.kind, ...ids].join(' '));
        wait = {
          ...plan.wait!,
          deliveries: plan.wait!.deliveries.map(one => ({
            ...one,
            state: 'sent',
            ...fates[one.memberId],
          })),
        };
        if (plan.occasion) continue;
        nowMs = Math.min(plan.lookAgainMs ?? Infinity, untilMinute * 60_000);
        if (nowMs !== plan.lookAgainMs) return lines;
      }
    };
  }

  it('climbs a level a step, reminds the top three times, tells the admins, and then reminds them all hourly', () => {
    expect(startChase()(chainOf(jo, ravi, mere, alex), 150)).toEqual([
      '0 arrival jo',
      '5 chase ravi',
      '10 chase mere',
      '15 reminder mere',
      '20 reminder mere',
      '25 reminder mere',
      '30 chase alex',
      '90 reminder jo ravi mere alex',
      '150 reminder jo ravi mere alex',
    ]);
  });

  it('goes on daily for a high record', () => {
    expect(
      startChase({priority: 'high'})(chainOf(jo, alex), 3000).slice(4),
    ).toEqual([
      '120 chase alex',
      '1560 reminder jo alex',
      '3000 reminder jo alex',
    ]);
  });

  it('does not make someone who is appointed later wait for the hour', () => {
    const chase = startChase();
    chase(chainOf(ravi), 30);
    expect(chase(chainOf(jo, ravi), 40)).toEqual(['30 chase jo']);
    expect(chase(chainOf(jo, ravi, mere), 60)).toEqual([
      '40 chase mere',
      '45 reminder mere',
      '50 reminder mere',
      '55 reminder mere',
    ]);
  });

  it('spends no step on the author, or on someone told already', () => {
    const twoHats = {...ravi, roles: [...jo.roles, ...ravi.roles]};
    expect(startChase({authorId: 'jo'})(chainOf(jo, twoHats), 5)).toEqual([
      '0 arrival ravi',
      '5 reminder ravi',
    ]);
  });

  it('comes to the author when nobody else may act', () => {
    expect(startChase({authorId: 'jo'})(chainOf(jo, alex), 10)).toEqual([
      '0 arrival alex',
      '5 chase jo',
      '10 reminder jo',
    ]);
    expect(startChase({authorId: 'alex'})(chainOf(alex), 5)).toEqual([
      '0 arrival alex',
      '5 reminder alex',
    ]);
  });

  it.each<[string, Fate]>([
    ['has failed', refused],
    ['is being retried', {state: 'pending', cause: 'deferred', mayPass: true}],
    ['waits for an absent device', {state: 'pending', cause: 'device_away'}],
    ['was opted out of', {state: 'skipped', cause: 'opted_out'}],
  ])(
    'climbs at once when every message %s, and tries that person again at each step',
    (_, fate) => {
      expect(startChase({}, {jo: fate})(chainOf(jo, ravi, mere), 10)).toEqual([
        '0 arrival jo',
        '0 chase ravi',
        '5 chase jo mere',
        '10 reminder jo mere',
      ]);
    },
  );

  it('tells the admins at once when nobody on the path can be reached', () => {
    expect(startChase({}, {jo: refused})(chainOf(jo, alex), 4)).toEqual([
      '0 arrival jo',
      '0 chase alex',
    ]);
  });
});

describe('a record whose site is now under South, under HQ', () => {
  const {chart: before} = chainOf(jo, ravi);
  const chart = createOrgChart(
    [
      ...before.units.map(unit =>
        unit.id === 'crew' ? {...unit, parentId: 'south'} : unit,
      ),
      {...before.unit('region')!, id: 'south'},
    ],
    before.people,
  );
  const escalated = record({status: 'escalated', unitId: 'region', hops: 1});

  it.each<[string, Partial<AlertedRecord>, object | null]>([
    ['moves to South while it waits', {}, {kind: 'moved', unitId: 'south'}],
    ['keeps the height of its hops', {hops: 5}, {kind: 'moved', unitId: 'hq'}],
    ['stays with whoever has it', {handlerId: 'ravi'}, null],
    [
      'leaves a handler who may not act on it',
      {handlerId: 'jo'},
      {kind: 'released', unitId: 'south'},
    ],
    ['stays where it was closed', {status: 'closed', handlerId: 'jo'}, null],
  ])('%s', (_, more, expected) => {
    expect(reassignmentOf(chart, {...escalated, ...more})).toEqual(expected);
  });
});

it('keeps five texts for critical alerts, however long a storm of high ones has lasted', () => {
  const recent = Array.from({length: 14}, (_, minute) => ({
    allowance: 'summary' as const,
    atMs: minute * 60_000,
  }));
  const alerts = [...Array(6).fill('critical'), 'high'].map(
    (priority: Priority) => ({priority}),
  );
  expect(shareOutTexts(recent, alerts, 13.5 * 60_000)).toMatchObject({
    texts: Array(5).fill({allowance: 'critical'}),
    held: [{priority: 'critical'}, {priority: 'high'}],
    heldUntilMs: 14 * 60_000,
  });
});
