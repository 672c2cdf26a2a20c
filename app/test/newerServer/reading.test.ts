import * as domain from '@crewline/domain';
import {expect, test} from 'vitest';
import type * as z from 'zod';
import {
  NEW_VALUE,
  newerSample,
  REPLIES,
} from '../../../test/support/newerServer';
import {loose} from '../../src/api/http/loose';
import {createTransport} from '../../src/api/http/transport';
import {systemRuntime} from '../../src/api/runtime';
import {loadI18n} from '../../src/i18n';
import {en} from '../../src/i18n/locales/en';
import {
  canFill,
  understandsForm,
  understandsRule,
} from '../../src/lib/understood';

const {alertRuleSchema, pageOf, serverMessageSchema, templateSchema} = domain;
const id = crypto.randomUUID();

test.each([...new Set(JSON.stringify(REPLIES).match(/(?<=schemas\/)\w+/g))])(
  '%s is read whole with a new value in every enum',
  name => {
    const exported = `${name[0]!.toLowerCase()}${name.slice(1)}Schema`;
    const schema = (domain as Record<string, unknown>)[exported] as z.ZodType;
    const sample = newerSample({$ref: name});
    expect(loose(schema).parse(sample)).toEqual(sample);
    if (JSON.stringify(sample).includes(NEW_VALUE))
      expect(schema.safeParse(sample).success).toBe(false);
  },
);

const formWith = (field: object, rest: object = {}) => ({
  id,
  orgId: id,
  name: 'Hazard',
  description: '',
  unitIds: [id],
  defaultPriority: 'low',
  fields: [{key: 'what', label: 'What?', type: 'text', ...field}],
  status: 'published',
  version: 1,
  updatedAt: '2027-03-01T00:00:00Z',
  unpublished: null,
  ...rest,
});

test.each([
  ['nothing new', formWith({}), true, true],
  ['a new property of the form', formWith({}, {owner: 'Jo'}), true, true],
  ['a new setting that is not used', formWith({suffix: null}), true, true],
  ['a new setting that is used', formWith({suffix: 'kg'}), true, false],
  [
    'a label past this release’s limit',
    formWith({label: 'a'.repeat(5000)}),
    true,
    false,
  ],
  ['a new priority', formWith({}, {defaultPriority: NEW_VALUE}), true, false],
  ['a new kind of wheel', formWith({dateInput: NEW_VALUE}), true, false],
  ['a new status', formWith({}, {status: NEW_VALUE}), false, false],
  ['a new type of question', formWith({type: NEW_VALUE}), false, false],
  [
    'a new type with options of a new shape',
    formWith({type: NEW_VALUE, options: [{row: 1}], min: 'A'}),
    false,
    false,
  ],
  [
    'a new type in its unpublished edits',
    formWith(
      {},
      {
        unpublished: domain.templateContentSchema
          .extend({fields: loose(domain.fieldListSchema)})
          .parse(formWith({type: NEW_VALUE})),
      },
    ),
    true,
    false,
  ],
  ['a follow-up', formWith({showIf: {kind: 'always'}}), true, true],
  [
    'a new kind of follow-up',
    formWith({showIf: {kind: 'atLeast', value: [3]}}),
    false,
    false,
  ],
])('a form with %s', (_name, sent, fillable, editable) => {
  const form = loose(templateSchema).parse(sent);
  expect({fillable: canFill(form), editable: understandsForm(form)}).toEqual({
    fillable,
    editable,
  });
});

test('a row that cannot be read is left out, and never just one of its questions', () => {
  const items = [
    formWith({label: {en: 'What?'}}),
    formWith({min: 'A'}),
    formWith({}, {name: 'Kept'}),
  ];
  expect(
    loose(pageOf(templateSchema)).parse({items, nextCursor: null}).items,
  ).toMatchObject([{name: 'Kept'}]);
});

test.each([
  [{type: NEW_VALUE}, '"1"'],
  [{type: NEW_VALUE, min: 'A'}, undefined],
  [{label: {en: 'What?'}}, undefined],
])(
  'a list with the question %j keeps the ETag %s, so that only a whole copy is reused',
  async (field, etag) => {
    const {sendIfChanged} = createTransport('https://crewline.test', {
      ...systemRuntime,
      httpAdapter: async config => ({
        status: 200,
        statusText: '',
        headers: {etag: '"1"'},
        data: JSON.stringify({
          items: [formWith(field), formWith({})],
          nextCursor: null,
        }),
        config,
      }),
    });
    const reply = await sendIfChanged(
      pageOf(templateSchema),
      {method: 'GET', path: '/templates'},
      undefined,
    );
    expect(reply?.etag).toBe(etag);
  },
);

test.each([
  [{}, true],
  [{channels: ['email', NEW_VALUE]}, false],
  [{recipientRoles: [NEW_VALUE]}, false],
  [{condition: {kind: NEW_VALUE, value: ['a', 'b']}}, false],
  [{condition: {kind: 'always', unless: 'night'}}, false],
  [{condition: {kind: 'priorityAtLeast', value: NEW_VALUE}}, false],
  [{condition: {kind: 'equals', fieldKey: 'what', value: 3}}, false],
])('a rule with %j can be edited: %s', (change, editable) => {
  const rule = loose(alertRuleSchema).parse({
    id,
    orgId: id,
    ...domain.newAlertRuleSchema.parse({
      templateId: id,
      condition: {kind: 'always'},
      priority: 'high',
      channels: ['email'],
    }),
    ...change,
  });
  const form = loose(templateSchema).parse(formWith({type: NEW_VALUE}));
  expect(understandsRule(rule, [form])).toBe(editable);
});

test('a push of a new priority is read and counts as serious, and a new kind of message is not taken for another', () => {
  const read = (message: object) =>
    loose(serverMessageSchema).safeParse(message).data;
  const push = {
    type: 'push',
    deliveryId: id,
    orgId: id,
    submissionId: id,
    priority: NEW_VALUE,
    title: 'Injury',
    body: 'Crew 4',
  };
  expect(read(push)).toEqual(push);
  expect(domain.isSerious(NEW_VALUE as domain.Priority)).toBe(true);
  expect(read({type: NEW_VALUE, submissionId: id})).toBeUndefined();
});

test('a value with no text of its own takes its group’s, in the language spoken', async () => {
  const {t, changeLanguage} = await loadI18n('es');
  const event = `submissions:event.${NEW_VALUE}` as 'submissions:event.close';
  expect(t(event, {name: 'Jo'})).toBe('Jo lo actualizó');
  await changeLanguage('en');
  expect(t(`status.${NEW_VALUE}` as 'status.closed')).toBe(
    en.common.status.unknown,
  );
});
