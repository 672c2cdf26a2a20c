import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {
  CHANNELS,
  checkRule,
  isAtLeast,
  isSerious,
  matchRules,
  planAlerts,
  previewRule,
  PRIORITIES,
  ROLES,
  rulesBrokenBy,
  whyNotSend,
  type AlertRule,
  type Answers,
  type Chain,
  type FilledForm,
  type NewAlertRule,
  type Priority,
} from '../../src';
import {chainOf, fields, member, record, rule, told, UNIT_IDS} from './scene';

type Condition = NewAlertRule['condition'];
const equals = (
  fieldKey: string | null,
  value: string | number | null,
): Condition => ({kind: 'equals', fieldKey, value});
const scaleAtMost = (
  fieldKey: string | null,
  value: string | number,
): Condition => ({kind: 'scaleAtMost', fieldKey, value});
const atLeast = (value: string): Condition => ({
  kind: 'priorityAtLeast',
  value,
});
const always: Condition = {kind: 'always'};

function filled(
  answers: Answers = {},
  defaultPriority: Priority = 'low',
): FilledForm {
  return {templateId: 'form', fields, defaultPriority, answers};
}

/** A new report's priority, and the messages that then go. */
function arrive(chain: Chain, rules: AlertRule[], form = filled()) {
  const setup = {...chain, rules};
  const {priority, matched} = matchRules(rules, form);
  const arrived = record({priority});
  const {occasion} = planAlerts(
    setup,
    arrived,
    {kind: 'arrival', rules: matched},
    0,
  );
  const messages = (occasion?.messages ?? []).filter(
    message => !whyNotSend(setup, arrived, message),
  );
  return {priority, messages};
}

describe('conditions', () => {
  it.each<[Condition, Answers, boolean]>([
    [equals('note', 'gas leak'), {note: ' Gas  Leak '}, true],
    [equals('note', 'gas'), {note: 'gas leak'}, false],
    [equals('count', '0'), {count: 0}, true],
    [equals('count', 0), {}, false],
    [equals('hurt', 'No'), {hurt: false}, true],
    [equals('hurt', 'no'), {hurt: true}, false],
    [equals('hurt', 'no'), {}, false],
    [equals('kind', 'burn'), {kind: 'Burn'}, true],
    [equals('kind', 1), {kind: '1'}, true],
    [equals('kind', 'Gone'), {}, false],
    [equals('parts', 'Head'), {parts: ['Hand', 'Head']}, true],
    [equals('parts', 'Head'), {parts: ['Hand']}, false],
    [scaleAtMost('mood', 2), {mood: 2}, true],
    [scaleAtMost('mood', 2), {mood: 3, sleep: 1}, false],
    [scaleAtMost(null, '2'), {mood: 3, sleep: 1}, true],
    [scaleAtMost(null, 2), {count: 1}, false],
    [atLeast('low'), {}, true],
    [atLeast('medium'), {}, false],
  ])('%j on %j is %s', (condition, answers, expected) => {
    expect(
      matchRules([rule(condition)], filled(answers)).matched.length > 0,
    ).toBe(expected);
  });

  it('leave out rules that are off or for another form', () => {
    const rules = [
      rule(always, {active: false}),
      rule(always, {templateId: 'other'}),
    ];
    expect(matchRules(rules, filled()).matched).toEqual([]);
  });
});

describe('an arrival', () => {
  const optIn = {email: false, sms: true, push: true};
  const chain = chainOf(
    member('jo', 'leader', 'crew', {optIn}),
    member('mere', 'leader', 'hq'),
  );

  it('is raised by one rule after another, and never lowered', () => {
    const rules = [
      rule(atLeast('high'), {priority: 'critical'}),
      rule(atLeast('medium'), {priority: 'high'}),
      rule(),
    ];
    expect(arrive(chain, rules, filled({}, 'medium')).priority).toBe(
      'critical',
    );
    expect(arrive(chain, rules).priority).toBe('low');
  });

  it.each<[Priority, string[]]>([
    ['medium', ['mere email']],
    ['high', ['jo sms', 'mere email', 'mere sms']],
    ['critical', ['jo email', 'jo sms', 'mere email', 'mere sms']],
  ])('at %s goes to %j', (priority, expected) => {
    const rules = [rule(always, {channels: ['email', 'sms']})];
    expect(told(arrive(chain, rules, filled({}, priority)).messages)).toEqual(
      expected,
    );
  });

  it('falls to the nearest leader when it is serious and no rule matches', () => {
    expect(arrive(chain, [], filled({}, 'medium')).messages).toEqual([]);
    expect(told(arrive(chain, [], filled({}, 'high')).messages)).toEqual([
      'jo sms',
      'jo push',
    ]);
  });

  it('comes out the same for any order of rules, with one delivery a member and channel', () => {
    const ids = ['author', 'a', 'b', 'c', 'd'];
    const anyPriority = fc.constantFrom(...PRIORITIES);
    const anyPeople = fc.tuple(
      ...ids.map(id =>
        fc
          .tuple(
            fc.constantFrom(...ROLES),
            fc.constantFrom(...UNIT_IDS),
            fc.record({
              active: fc.constantFrom(true, true, false),
              optIn: fc.record({
                email: fc.boolean(),
                sms: fc.boolean(),
                push: fc.boolean(),
              }),
            }),
          )
          .map(details => member(id, ...details)),
      ),
    );
    const anyRule = fc.tuple(
      fc.oneof(
        fc.constantFrom(always, equals('hurt', 'yes'), scaleAtMost(null, 2)),
        anyPriority.map(atLeast),
      ),
      fc.record({
        priority: anyPriority,
        channels: fc.subarray([...CHANNELS]),
        recipientRoles: fc.subarray([...ROLES]),
        recipientMemberIds: fc.subarray(ids),
      }),
    );
    const anyTwoOrders = fc
      .array(anyRule, {maxLength: 6})
      .map(parts =>
        parts.map(([condition, more], index) =>
          rule(condition, {...more, id: `rule-${index}`}),
        ),
      )
      .chain(rules =>
        fc.tuple(
          fc.constant(rules),
          fc.shuffledSubarray(rules, {minLength: rules.length}),
        ),
      );
    const anyAnswers = fc.record(
      {hurt: fc.boolean(), mood: fc.integer({min: 1, max: 5})},
      {requiredKeys: []},
    );

    fc.assert(
      fc.property(
        anyPeople,
        anyTwoOrders,
        anyAnswers,
        anyPriority,
        (people, [rules, shuffled], answers, base) => {
          const setup = chainOf(...people);
          const {priority, messages} = arrive(
            setup,
            rules,
            filled(answers, base),
          );
          expect(arrive(setup, shuffled, filled(answers, base))).toEqual({
            priority,
            messages,
          });
          expect(new Set(told(messages)).size).toBe(messages.length);
          expect(isAtLeast(priority, base)).toBe(true);
          for (const {memberId, channel} of messages) {
            const person = setup.chart.person(memberId)!;
            expect(
              person.active &&
                (person.optIn[channel] || priority === 'critical'),
            ).toBe(true);
            expect(channel !== 'sms' || isSerious(priority)).toBe(true);
          }
        },
      ),
      {seed: 5, numRuns: 1000},
    );
  });
});

describe('checking a rule', () => {
  const {chart} = chainOf();

  it.each<[Condition, object]>([
    [equals('parts', 'head'), {}],
    [equals(null, 'x'), {'condition.fieldKey': 'required'}],
    [equals('gone', 'x'), {'condition.fieldKey': 'unknown_field'}],
    [equals('photo', 'x'), {'condition.fieldKey': 'wrong_field_type'}],
    [equals('note', ' '), {'condition.value': 'required'}],
    [equals('kind', 'Fall'), {'condition.value': 'not_an_option'}],
    [equals('hurt', 'maybe'), {'condition.value': 'invalid'}],
    [equals('count', '12abc'), {'condition.value': 'not_a_number'}],
    [equals('count', 51), {'condition.value': 'above_max'}],
    [scaleAtMost(null, 0), {'condition.value': 'below_min'}],
    [atLeast('urgent'), {'condition.value': 'not_an_option'}],
  ])('%j has the problems %j', (condition, problems) => {
    expect(checkRule(chart, rule(condition), fields)).toEqual(problems);
  });

  it('names the active rules that a new version would break', () => {
    const next = fields
      .filter(({key}) => key !== 'hurt' && key !== 'mood')
      .map(field =>
        field.key === 'kind' ? {...field, options: ['Cut']} : field,
      );
    const broken = [
      rule(equals('hurt', 'yes')),
      rule(equals('kind', 'Burn'), {templateId: 'form'}),
    ];
    const unharmed = [
      rule(equals('kind', 'Cut')),
      rule(scaleAtMost(null, 2)),
      rule(equals('elsewhere', 'x')),
      rule(equals('hurt', 'yes'), {active: false}),
      rule(equals('hurt', 'yes'), {templateId: 'other'}),
    ];
    expect(
      rulesBrokenBy([...broken, ...unharmed], 'form', fields, next),
    ).toEqual(broken);
  });
});

describe('previewing a rule', () => {
  const chain = chainOf(
    member('jo', 'leader', 'crew'),
    member('mere', 'manager', 'hq'),
    member('sam', 'worker', 'crew', {phone: null}),
  );
  const byText = rule(always, {
    priority: 'medium',
    channels: ['sms'],
    recipientMemberIds: ['sam'],
  });

  it('shows that a text-only rule at medium reaches nobody', () => {
    expect(previewRule(chain, byText, 'crew').reachesNobody).toBe(true);
  });

  it.each<[string, Partial<AlertRule>, string[]]>([
    ['crew', {recipientRoles: ['manager']}, ['mere email']],
    [
      'crew',
      {recipientRoles: ['manager'], priority: 'high'},
      ['jo email,sms,push as nearest', 'mere email'],
    ],
    ['crew', {priority: 'high'}, ['jo email']],
    ['region', {}, ['mere email,push as nearest']],
    ['region', {recipientRoles: ['worker']}, []],
  ])('from %s with %j shows %j', (unitId, more, expected) => {
    const {recipients} = previewRule(chain, rule(always, more), unitId);
    expect(
      recipients.map(
        ({member: {id}, channels, asNearest}) =>
          `${id} ${channels.join()}${asNearest ? ' as nearest' : ''}`,
      ),
    ).toEqual(expected);
  });

  it('shows who has no phone, and who cannot open the record', () => {
    expect(previewRule(chain, byText, 'crew', 'high')).toMatchObject({
      reachesNobody: false,
      recipients: [
        {member: {id: 'jo'}, channels: ['sms'], canOpen: true},
        {
          member: {id: 'sam'},
          skipped: [{channel: 'sms', reason: 'no_phone'}],
          canOpen: false,
        },
      ],
    });
  });
});
