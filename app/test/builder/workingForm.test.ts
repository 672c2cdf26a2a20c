import {
  fieldSchema,
  withOptionIds,
  wordingOf,
  type Field,
  type TemplateContent,
} from '@crewline/domain';
import {expect, test} from 'vitest';
import {
  edited,
  rebased,
  resolved,
  unedited,
  type WorkingForm,
} from '../../src/screens/builder/workingForm';

type Parts = Partial<TemplateContent>;

const ask = (key: string, label = key): Field =>
  fieldSchema.parse({key, label, type: 'text'});
const [what, where, when] = [ask('what'), ask('where'), ask('when')];
const base: TemplateContent = {
  name: 'Hazard',
  description: '',
  unitIds: ['north', 'south'],
  defaultPriority: 'low',
  fields: [what, where, when],
};

const saved = (parts: Parts): TemplateContent =>
  structuredClone({...base, ...parts});
const meet = (mine: Parts, theirs: Parts): WorkingForm =>
  rebased(edited(unedited(base), mine), saved(theirs));
const labels = ({content}: WorkingForm): string =>
  content.fields.map(({label}) => label).join(' ');

test.each([
  [
    'each adds one',
    [what, where, when, ask('who')],
    [what, ask('why'), where, when],
    'what why where when who',
  ],
  [
    'each rewords one',
    [ask('what', 'What?'), where, when],
    [what, where, ask('when', 'When?')],
    'What? where When?',
  ],
  ['each removes one', [where, when], [what, where], 'where'],
  [
    'I move, and they add',
    [when, what, where],
    [what, ask('why'), where, when],
    'when what why where',
  ],
  [
    'they move, and I add',
    [what, ask('who'), where, when],
    [when, what, where],
    'when what who where',
  ],
  ['both do the same', [ask('what', 'What?')], [ask('what', 'What?')], 'What?'],
])('questions merge when %s', (_case, mine, theirs, expected) => {
  const form = meet({fields: mine}, {fields: theirs});
  expect([labels(form), form.conflicts]).toEqual([expected, []]);
});

test('details and units merge, and only someone with edits is told', () => {
  const theirs = {name: 'Danger', unitIds: ['south', 'east']};
  expect(
    meet({description: 'Any', unitIds: ['north', 'south', 'west']}, theirs),
  ).toMatchObject({
    content: {
      name: 'Danger',
      description: 'Any',
      unitIds: ['south', 'east', 'west'],
    },
    isMerged: true,
  });
  expect(meet({}, theirs)).toEqual(unedited(saved(theirs)));
});

test.each([
  [
    'both reword it',
    [what, ask('where', 'mine'), when],
    [what, ask('where', 'theirs'), when],
  ],
  ['I remove it', [what, when], [what, ask('where', 'theirs'), when]],
  ['they remove it', [what, ask('where', 'mine'), when], [what, when]],
])(
  'a question is in conflict until a side is chosen when %s',
  (_case, mine, theirs) => {
    const met = meet({fields: mine}, {fields: theirs});
    const form = rebased(
      edited(met, {name: 'Danger'}),
      saved({fields: theirs}),
    );
    expect(form.conflicts).toEqual([{part: 'fields', key: 'where'}]);
    for (const [side, fields] of [
      ['mine', mine],
      ['theirs', theirs],
    ] as const)
      expect(resolved(form, form.conflicts[0]!, side)).toMatchObject({
        content: {name: 'Danger', fields},
        conflicts: [],
      });
  },
);

test.each([
  ['mine', 'Death'],
  ['theirs', 'Fatality'],
] as const)(
  'an option that both reworded is still the one that its rules name, keeping %s',
  (side, wording) => {
    const harm = (worst: string): Field[] => [
      {...what, type: 'singleChoice', options: ['Minor', worst]},
    ];
    const first = saved({fields: harm('Fatal')});
    const live = withOptionIds(harm('Fatality'), first.fields, first.fields);
    const met = rebased(
      edited(unedited(first), {fields: harm('Death')}),
      saved({fields: live}),
    );
    const {fields} = resolved(met, met.conflicts[0]!, side).content;
    expect(wordingOf(withOptionIds(fields, live, live)[0]!, 'Fatal')).toBe(
      wording,
    );
  },
);

test('a question that changed behind its open dialog is not overwritten', () => {
  const behind = meet({}, {fields: [ask('what', 'theirs')]});
  const done = (field: Field): WorkingForm =>
    rebased(edited(behind, {fields: [field]}, what), behind.base);
  expect(done(ask('what', 'mine')).conflicts).toHaveLength(1);
  expect(done({...what})).toEqual(behind);
});

test('my own save, heard of without its reply, is nobody else’s', () => {
  const first = edited(unedited(base), {name: ' Site  hazard', fields: [what]});
  const later = edited(
    {...first, sent: first.content},
    {name: 'Site hazards', fields: base.fields},
  );
  expect(
    rebased(later, saved({name: 'Site hazard', fields: [what]})),
  ).toMatchObject({
    content: later.content,
    conflicts: [],
    isMerged: false,
  });
});

test('every setting of a form merges, or is in conflict', () => {
  const form = meet(
    {icon: 'fire', filesItself: true},
    {icon: 'tool', sendToUnitId: 'people'},
  );
  expect(form).toMatchObject({
    content: {icon: 'fire', filesItself: true, sendToUnitId: 'people'},
    conflicts: [{part: 'icon'}],
  });
  expect(resolved(form, form.conflicts[0]!, 'theirs').content.icon).toBe(
    'tool',
  );
});
