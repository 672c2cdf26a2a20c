import {
  fieldListSchema,
  fieldsAbove,
  optionIdOf,
  optionsOf,
  sectionsOf,
  testedFields,
  type Field,
  type FieldInput,
} from '@crewline/domain';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  withCopy,
  withField,
  withoutSpentKeys,
} from '../../src/screens/builder/fieldKeys';
import {
  mergeFields,
  withTheirField,
} from '../../src/screens/builder/mergeFields';
import {
  sourceOf,
  strandedBy,
  strandedIn,
  withoutStranded,
} from '../../src/screens/builder/outline/followUps';
import {moveRow} from '../../src/screens/builder/outline/moves';
import {rowsOf, withoutFields} from '../../src/screens/builder/outline/rows';

const SEEDED = {seed: 17, numRuns: 300};

/** `#H` is a heading and `a` a check. `b>a` follows a's Fail, `b>*` any flag, and `b>#` any in its section. */
function formOf(outline: string): Field[] {
  const words = outline.split(' ');
  return fieldListSchema.parse(
    words.flatMap((word, place): FieldInput[] => {
      if (word.startsWith('#')) return [];
      const [key = '', source] = word.split('>');
      const conditions = new Map<unknown, FieldInput['showIf']>([
        [source, {kind: 'equals', fieldKey: source, value: 'Fail'}],
        ['*', {kind: 'flagged'}],
        ['#', {kind: 'flagged', inSection: true}],
        [undefined, undefined],
      ]);
      return [
        {
          key,
          label: key,
          type: 'singleChoice',
          options: ['Pass', 'Fail'],
          flagged: source ? undefined : ['Fail'],
          section: words[place - 1]?.match(/^#(.+)/)?.[1],
          showIf: conditions.get(source),
        },
      ];
    }),
  );
}

const outlineOf = (fields: Field[]): string =>
  rowsOf(fields)
    .map(({field, isHeading}) =>
      isHeading ? `#${field.section}` : field.label,
    )
    .join(' ');

function edit(fields: Field[], key: string, part: Partial<Field>): Field[] {
  return withField(
    fields,
    {...fields.find(one => one.key === key)!, ...part},
    [],
  );
}

/** Gives Fail new words, as the question's dialog does. */
function reworded(field: Field, text: string): Partial<Field> {
  const list = optionsOf(field);
  return {
    options: list.map(one => (one.id === 'Fail' ? text : one.text)),
    optionIds: list.map(({id}) => id),
    flagged: field.flagged && [text],
  };
}

test.each([
  ['#H a b', 1, 2, '#H b a'],
  ['#H a b', 2, 1, '#H b a'],
  ['#H a b #I c', 2, 3, '#H a #I b c'],
  ['#H a #I b c', 3, 2, '#H a b #I c'],
  ['#H a b #I c', 4, 1, '#I c #H a b'],
  ['a f>a b', 0, 1, 'b a f'],
  ['b a f>a', 1, 0, 'a f b'],
  ['a b f>a c', 0, 3, 'b c a f'],
  ['a b w>* s', 1, 2, 'a s b w'],
  ['#H a b w># #I c', 2, 3, '#H a w #I b c'],
  ['a f>a', 1, 0, 'held by f'],
  ['a f>a', 0, 1, 'held by f'],
  ['a w>*', 1, 0, 'held by w'],
  ['#H a w># #I c', 1, 4, 'held by w'],
])('in %s, moving row %i to %i gives %s', (outline, from, to, expected) => {
  const {fields, heldBy} = moveRow(formOf(outline), from, to);
  expect(fields ? outlineOf(fields) : `held by ${heldBy?.key}`).toBe(expected);
});

test('a move that is undone leaves nothing to save', () => {
  const form = formOf('#H a b');
  const back = moveRow(moveRow(form, 1, 2).fields!, 2, 1).fields;
  expect(JSON.stringify(back)).toBe(JSON.stringify(form));
});

test('a new check goes above the questions that any failure leads to', () => {
  const [check] = formOf('new');
  expect(outlineOf(withField(formOf('a #End w>* p>* s'), check!, []))).toBe(
    'a new #End w p s',
  );
});

test('a copy has its own follow-ups, and no second heading', () => {
  const fields = withCopy(formOf('#H a f>a b'), 'a', 'twin');
  expect(outlineOf(fields)).toBe('#H a f twin f b');
  expect(fields.flatMap(field => sourceOf(field, fields)?.label ?? [])).toEqual(
    ['a', 'twin'],
  );
});

test('a choice that becomes text strands its follow-up, and removing that takes its own along', () => {
  const before = formOf('a f>a g>f b');
  const after = edit(before, 'a', {
    type: 'text',
    options: [],
    flagged: undefined,
  });
  expect(outlineOf(strandedBy(before, after))).toBe('f');
  expect(outlineOf(withoutStranded(before, after, 'remove'))).toBe('a b');
});

describe('two admins', () => {
  const base = formOf('#H a b #I c');

  test('keep one heading when one rewords it and the other moves or removes its question', () => {
    const theirs = edit(base, 'a', {section: 'Cab'});
    for (const [mine, expected] of [
      [moveRow(base, 1, 2).fields!, '#Cab b a #I c'],
      [withoutFields(base, [{key: 'a'}]), '#Cab b #I c'],
    ] as const) {
      const {fields, conflictKeys} = mergeFields(base, mine, theirs);
      expect([outlineOf(fields), conflictKeys]).toEqual([expected, []]);
    }
  });

  test.each(['Mine', undefined])(
    'choose between their heading and %s',
    section => {
      const theirs = edit(base, 'a', {section: 'Theirs'});
      const {fields, conflictKeys} = mergeFields(
        base,
        edit(base, 'a', {section}),
        theirs,
      );
      expect([fields[0]!.section, conflictKeys]).toEqual([section, ['a']]);
      expect(withTheirField('a', fields, theirs)).toEqual(theirs);
    },
  );

  test('are shown a follow-up whose question the other has removed', () => {
    const {fields} = mergeFields(
      base,
      formOf('#H a b f>b #I c'),
      formOf('#H a #I c'),
    );
    expect(outlineOf(strandedIn(fields))).toBe('f');
  });
});

const anyForm = fc
  .array(fc.tuple(fc.nat(3), fc.nat(6), fc.nat()), {minLength: 2, maxLength: 9})
  .map(plans => {
    const words = plans.flatMap(([heading, kind, source], place) => [
      ...(heading === 0 ? [`#H${place}`] : []),
      `q${place}${place === 0 ? '' : (['>*', heading === 0 ? '' : '>#', `>q${place - 1}`, `>q${source % place}`][kind] ?? '')}`,
    ]);
    // A section's own follow-up needs a check in that section.
    return formOf(words.join(' ').replace(/q(\d)>#/g, 'c$1 $&'));
  });

const anyEdit = fc.record({
  does: fc.constantFrom(
    'move',
    'move',
    'reword',
    'dropOption',
    'toMulti',
    'toText',
    'copy',
    'remove',
    'rekey',
  ),
  at: fc.nat(99),
  to: fc.nat(99),
  fate: fc.constantFrom('remove', 'alwaysAsk'),
});
type Edit = typeof anyEdit extends fc.Arbitrary<infer Value> ? Value : never;

let serial = 0;

function attempt(fields: Field[], {does, at, to}: Edit): Field[] {
  const place = at % fields.length;
  const field = fields[place];
  if (!field) return fields;
  const {key} = field;
  const rows = rowsOf(fields);
  switch (does) {
    case 'move':
      return (
        moveRow(
          fields,
          rows.findIndex(row => row.key === key),
          to % rows.length,
        ).fields ?? fields
      );
    case 'reword':
      return edit(fields, key, reworded(field, `Bad ${serial++}`));
    case 'dropOption':
      return edit(fields, key, {
        options: ['Pass'],
        optionIds: undefined,
        flagged: undefined,
      });
    case 'toMulti':
      return field.type === 'text'
        ? fields
        : edit(fields, key, {type: 'multiChoice'});
    case 'toText':
      return edit(fields, key, {type: 'text', options: [], flagged: undefined});
    case 'copy':
      // Labels stand for the questions here, so the copies get their own.
      return withCopy(fields, key, 'copy').map(one =>
        fields.includes(one) ? one : {...one, label: `copy ${serial++}`},
      );
    case 'remove':
      return withoutFields(fields, [field]);
    case 'rekey':
      return withoutSpentKeys(fields, {[`fields.${place}.key`]: 'key_reused'});
  }
}

const apply = (fields: Field[], step: Edit): Field[] =>
  withoutStranded(fields, attempt(fields, step), step.fate);

/** The answers that bring a question up, whatever their keys and words are now. */
function triggersOf(fields: Field[], label: string): string[] {
  const place = fields.findIndex(field => field.label === label);
  const {showIf} = fields[place]!;
  if (!showIf) return ['always'];
  if (showIf.inSection) return ['its section'];
  return testedFields(showIf, fieldsAbove(fields, place, showIf)).map(
    source =>
      `${source.label}:${optionIdOf(source, showIf.value ?? source.flagged![0])}`,
  );
}

test('no edit changes what a worker is asked, beyond the question edited and the follow-ups that the admin is asked about', () => {
  fc.assert(
    fc.property(anyForm, fc.array(anyEdit, {maxLength: 8}), (start, steps) => {
      steps.reduce((before, step) => {
        const subject = before[step.at % before.length]?.label;
        const after = attempt(before, step);
        const askedAbout = strandedBy(before, after).map(({label}) => label);
        const losesAnswer = ['dropOption', 'toText', 'remove'].includes(
          step.does,
        );
        if (!losesAnswer) expect(askedAbout).toEqual([]);

        for (const {label} of before) {
          if (label === subject || askedAbout.includes(label)) continue;
          const kept = triggersOf(before, label).filter(
            trigger => !(losesAnswer && trigger.startsWith(`${subject}:`)),
          );
          expect(kept).not.toEqual([]);
          expect(triggersOf(after, label)).toEqual(
            expect.arrayContaining(kept),
          );
        }

        const headings = (fields: Field[], without?: string): unknown[] =>
          sectionsOf(
            fields,
            fields.filter(({label}) => label !== without),
          )
            .flatMap(({heading}) => heading ?? [])
            .sort();
        expect(headings(after)).toEqual(
          headings(before, step.does === 'remove' ? subject : undefined),
        );

        const settled = withoutStranded(before, after, step.fate);
        expect(fieldListSchema.safeParse(settled).error).toBeUndefined();
        return settled;
      }, start);
    }),
    SEEDED,
  );
});

test('after a merge, each follow-up waits for the answer that one of the admins gave it, and no heading is doubled', () => {
  const edits = fc.array(anyEdit, {maxLength: 3});
  fc.assert(
    fc.property(
      anyForm,
      edits,
      edits,
      fc.boolean(),
      (base, myEdits, theirEdits, yields) => {
        const [mine, theirs] = [
          myEdits.reduce(apply, base),
          theirEdits.reduce(apply, base),
        ];
        expect(mergeFields(base, base, theirs)).toEqual({
          fields: theirs,
          conflictKeys: [],
        });
        expect(mergeFields(base, mine, base)).toEqual({
          fields: mine,
          conflictKeys: [],
        });

        const merged = mergeFields(base, mine, theirs);
        const fields = (yields ? merged.conflictKeys : []).reduce(
          (so, key) => withTheirField(key, so, theirs),
          merged.fields,
        );
        for (const field of fields) {
          const sides = [...mine, ...theirs].filter(
            ({key}) => key === field.key,
          );
          expect(sides.map(({showIf}) => showIf?.fieldKey)).toContain(
            field.showIf?.fieldKey,
          );
          const source = sourceOf(field, fields);
          if (source?.options.length === 2)
            expect(optionIdOf(source, field.showIf!.value)).toBe('Fail');
        }
        const headings = fields.flatMap(({section}) => section ?? []);
        expect(headings).toEqual([...new Set(headings)]);
        expect(fieldListSchema.safeParse(fields).success).toBe(
          strandedIn(fields).length === 0,
        );
      },
    ),
    SEEDED,
  );
});
