import {randomUUID} from 'node:crypto';
import {
  createInputReader,
  type Answer,
  type FieldInput,
  type ShowIf,
  type Template,
} from '@crewline/domain';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {ok} from '../../../test/support/http';
import {reportOf} from '../../../test/support/organisation';
import type {DraftEditor} from '../../src/core/outbox/drafts/draftEditor';
import {readDraft} from '../../src/core/outbox/drafts/readDraft';
import {drained, setScene} from '../support/scene';

const scene = setScene();
const read = createInputReader('es');

/** Each type has a good answer and a bad one. Only the bad one meets `test`, or is flagged. */
const KINDS = {
  yesNo: {good: true, bad: false, test: 'NO', flagged: 'no'},
  singleChoice: {good: 'Pass', bad: 'Fail', test: 'fail', flagged: 'Fail'},
  multiChoice: {
    good: ['Pass'],
    bad: ['Pass', 'Fail'],
    test: 'Fail',
    flagged: 'Fail',
  },
  text: {
    good: 'Seco',
    bad: 'Fuga de líquido',
    test: 'fuga  de liquido',
    flagged: undefined,
  },
  number: {good: 15, bad: 1.5, test: 1.5, flagged: undefined},
  scale: {good: 3, bad: 2, test: 2, flagged: undefined},
};
type Kind = keyof typeof KINDS;
type Given = 'good' | 'bad' | 'blank';

const plans = fc.array(
  fc.record({
    type: fc.constantFrom(...(Object.keys(KINDS) as Kind[])),
    required: fc.boolean(),
    startsSection: fc.constantFrom(false, false, true),
    follows: fc.constantFrom('none', 'one', 'itsFlag', 'any', 'section'),
    back: fc.nat(2),
    given: fc.constantFrom<Given>('good', 'bad', 'bad', 'blank'),
  }),
  {minLength: 6, maxLength: 14},
);
type Plan = (typeof plans extends fc.Arbitrary<infer All>
  ? All
  : never)[number];

/** A question, with the ones whose bad answer should bring it up spelt out. */
interface Question extends Plan {
  key: string;
  showIf?: ShowIf;
  triggers: Question[];
}

function followUp(
  plan: Plan,
  above: Question[],
): Pick<Question, 'showIf' | 'triggers'> {
  const canFlag = ({type}: Question) => KINDS[type].flagged !== undefined;
  const flagged = {kind: 'flagged', fieldKey: null, value: null} as const;
  const one = above.at(-1 - plan.back);
  if (one && plan.follows === 'one') {
    const kind = one.type === 'scale' ? 'scaleAtMost' : 'equals';
    return {
      triggers: [one],
      showIf: {kind, fieldKey: one.key, value: KINDS[one.type].test},
    };
  }
  if (one && plan.follows === 'itsFlag' && canFlag(one))
    return {triggers: [one], showIf: {...flagged, fieldKey: one.key}};

  const inSection = plan.follows === 'section';
  const start = [...above, plan].findLastIndex(
    ({startsSection}) => startsSection,
  );
  const triggers = above
    .slice(inSection ? Math.max(start, 0) : 0)
    .filter(canFlag);
  return plan.follows === 'none' || triggers.length === 0
    ? {triggers: []}
    : {triggers, showIf: {...flagged, inSection}};
}

const isShown = ({showIf, triggers}: Question): boolean =>
  !showIf || triggers.some(one => one.given === 'bad' && isShown(one));

const answersTo = (questions: Question[]): Record<string, Answer> =>
  Object.fromEntries(
    questions.flatMap(({key, type, given}) =>
      given === 'blank' ? [] : [[key, KINDS[type][given]]],
    ),
  );

/** What both sides should make of the answers, worked out with none of their code. */
function expectedOf(questions: Question[]) {
  const shown = questions.filter(isShown);
  const missing = shown.filter(one => one.required && one.given === 'blank');
  const flagged = shown.filter(
    ({type, given}) => given === 'bad' && KINDS[type].flagged,
  );
  return {
    shown: shown.map(({key}) => key),
    flagged: flagged.map(({key}) => key),
    problems: Object.fromEntries(missing.map(({key}) => [key, 'required'])),
    answers: answersTo(shown),
  };
}

async function publish(questions: Question[]): Promise<Template> {
  const {admin, units} = scene.company;
  const fields = questions.map(
    ({key, type, required, startsSection, showIf}): FieldInput => ({
      key,
      label: key,
      type,
      required,
      options: ['Pass', 'Fail'],
      flagged: KINDS[type].flagged,
      section: startsSection ? key : undefined,
      showIf,
    }),
  );
  const content = {
    name: 'Check',
    unitIds: [units.hq],
    filesItself: true,
    fields,
  };
  const {id} = await ok(admin.org.post('/templates', content));
  return ok(admin.org.post(`/templates/${id}/publish`, {}));
}

function enter(editor: DraftEditor, questions: Question[]): void {
  const answers = answersTo(questions);
  for (const {key, type} of questions) {
    const answer = answers[key];
    const isTyped = type === 'number' && typeof answer === 'number';
    editor.setInput(key, isTyped ? answer.toLocaleString('es') : answer);
  }
}

test('the app and the server agree on what is shown, required and flagged', async () => {
  const {worker, units} = scene.company;
  const {drafts, outbox} = await scene.open();
  const met = new Set<string>();

  async function expectStored(
    id: string,
    questions: Question[],
  ): Promise<void> {
    const {answers, flagged} = expectedOf(questions);
    const record = await scene.record(id);
    expect(record.answers).toEqual(answers);
    expect(record.flags?.count ?? 0).toBe(flagged.length);
    const isPrivate = questions.some(({type}) => type === 'scale');
    expect(record.flags?.first?.label).toBe(isPrivate ? undefined : flagged[0]);
    expect(record.waiting).toBe(flagged.length > 0);
    met.add(record.waiting ? 'flagged' : 'filed');
  }

  await fc.assert(
    fc.asyncProperty(plans, async planned => {
      const questions: Question[] = [];
      for (const [place, plan] of planned.entries())
        questions.push({
          ...plan,
          key: `q${place}`,
          ...followUp(plan, questions),
        });
      const form = await publish(questions);
      const editor = drafts.start(form, units.crew);

      // As a person does: Submit, answer the first thing that is missing, and try again.
      for (;;) {
        enter(editor, questions);
        const expected = expectedOf(questions);
        const {shown, flagged, problems, answers} = readDraft(
          editor.get().draft,
          read,
          Date.now(),
        );
        expect({
          shown: shown.map(({key}) => key),
          flagged: flagged.map(({key}) => key),
          problems,
          answers,
        }).toEqual(expected);

        const byApp = await editor.submit(read);
        // A program knows nothing of what is hidden, and sends it all.
        const byProgram = await worker.http.put(
          `/submissions/${randomUUID()}`,
          reportOf(form, units.crew, answersTo(questions)),
        );
        if ('id' in byApp) {
          await drained(outbox);
          await expectStored(byApp.id, questions);
          await expectStored(byProgram.body.id, questions);
          break;
        }
        expect(byApp.problems).toEqual(expected.problems);
        expect(byProgram.body.error.fields).toEqual(expected.problems);
        const missing = questions.find(({key}) => key in problems)!;
        missing.given = missing.back === 0 ? 'bad' : 'good';
        if (missing.showIf) met.add('required follow-up');
      }
      if (
        questions.some(({triggers}) =>
          triggers.some(one => one.given === 'bad' && !isShown(one)),
        )
      )
        met.add('hidden trigger');
    }),
    {seed: 17, numRuns: 30},
  );
  expect(met).toEqual(
    new Set(['filed', 'flagged', 'required follow-up', 'hidden trigger']),
  );
});
