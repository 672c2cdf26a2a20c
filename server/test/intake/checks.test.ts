import {randomUUID} from 'node:crypto';
import type {Field, Submission, Template} from '@crewline/domain';
import {afterAll, beforeAll, beforeEach, describe, expect, test} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import type {TestForm, TestPerson} from '../../../test/support/organisation';
import {ALL_PASS, PIN_FAILS, PRE_START} from '../../../test/support/preStart';
import {refusal} from '../../../test/support/refusal';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {sheetsOf} from '../../../test/support/workbook';

let server: TestServer;
let company: Company;
let preStart: TestForm;

const addPreStart = (settings: object = {}) =>
  company.addForm({...PRE_START, unitIds: [company.units.hq], ...settings});

beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => {
  company = await addCompany(server);
  preStart = await addPreStart();
});
afterAll(() => server.stop());

const file = (answers: Record<string, unknown> = ALL_PASS, form = preStart) =>
  company.submit({form, answers});
const read = (path: string, person = company.leader) =>
  ok(person.org.get(path));
const listed = async (query: string, person?: TestPerson): Promise<string[]> =>
  (await read(`/submissions?${query}`, person)).items.map(
    ({id}: Submission) => id,
  );
const act = ({id, unitId}: Submission, action: string) =>
  ok(
    company.leader.org.post(`/submissions/${id}/events`, {
      id: randomUUID(),
      action,
      fromUnitId: unitId,
    }),
  );
const comment = ({id}: Submission, by: TestPerson) =>
  ok(
    by.org.post(`/submissions/${id}/comments`, {
      id: randomUUID(),
      text: 'The brakes feel soft',
    }),
  );
const addRule = (condition: object, templateId: string | null = preStart.id) =>
  company.admin.org.post('/alert-rules', {
    templateId,
    condition,
    priority: 'medium',
    channels: ['email'],
    recipientRoles: ['leader'],
  });

test('a clean check stays submitted, waits for nobody, and is counted for its day and its readers', async () => {
  const clean = await file();
  const failed = await file(PIN_FAILS);
  expect(clean).toMatchObject({
    status: 'submitted',
    waiting: false,
    flags: null,
  });
  expect(failed).toMatchObject({
    waiting: true,
    flags: {count: 1, first: {label: 'Quick hitch safety pin', answer: 'Fail'}},
  });
  expect(await listed('view=needsAction')).toEqual([failed.id]);
  expect(await listed('status=filed')).toEqual([clean.id]);
  expect(await listed('status=filed&q=EX-07')).toEqual([clean.id]);
  expect(await listed('view=open')).toEqual([]);
  expect(await listed('status=submitted')).toHaveLength(2);
  expect(await read('/trends', company.baseManager)).toMatchObject({
    total: 2,
    backlog: {open: 1, waiting: 1},
  });

  const otherCrew = await company.addUnit('Crew 5', company.units.region);
  const other = await company.addPerson('Sam Okoro', [['leader', otherCrew]]);
  expect(await read('/submissions/count', other)).toMatchObject({
    filedToday: 0,
  });
  expect(await read('/submissions/count')).toMatchObject({
    count: 1,
    filedToday: 1,
  });
  server.clock.advance({hours: 25});
  expect(await read('/submissions/count')).toMatchObject({
    count: 1,
    filedToday: 0,
  });
});

test('it waits without the setting, at high priority, or when a rule matches', async () => {
  for (const settings of [{filesItself: undefined}, {defaultPriority: 'high'}])
    expect((await file(ALL_PASS, await addPreStart(settings))).waiting).toBe(
      true,
    );
  await ok(addRule({kind: 'equals', fieldKey: 'machine', value: 'ex-09'}));
  expect((await file({...ALL_PASS, machine: 'EX-09'})).waiting).toBe(true);
  expect((await file()).waiting).toBe(false);
});

test('a report queued before its form had these settings is judged by its own version', async () => {
  const form = await addPreStart({
    filesItself: undefined,
    fields: PRE_START.fields.map(field => ({
      ...field,
      flagged: undefined,
      showIf: undefined,
    })),
  });
  await ok(company.admin.org.patch(`/templates/${form.id}`, PRE_START));
  await ok(company.admin.org.post(`/templates/${form.id}/publish`, {}));
  const answers = {...ALL_PASS, boomFault: 'Nothing', cabFault: 'Nothing'};
  expect(await file(answers, form)).toMatchObject({waiting: true, answers});
});

test('hidden answers from an older app are dropped: they match nothing, and count nowhere', async () => {
  const showIf = {kind: 'flagged'};
  const form = await addPreStart({
    fields: [
      ...PRE_START.fields,
      {key: 'where', label: 'Where', type: 'location', showIf},
      {key: 'mood', label: 'Mood', type: 'scale', showIf},
    ],
  });
  await ok(addRule({kind: 'scaleAtMost', value: 2}, form.id));
  const record = await file(
    {
      ...ALL_PASS,
      boomFault: 'Nothing',
      boomPhotos: [randomUUID()],
      where: {lat: 1, lng: 2, accuracyM: 3},
      mood: 1,
    },
    form,
  );
  expect(record.answers).toEqual(ALL_PASS);
  expect(record).toMatchObject({
    priority: 'low',
    waiting: false,
    location: null,
    photoKeys: [],
  });
});

test('a leader can still act on it, and that never counts as a response time', async () => {
  expect(await act(await file(), 'acknowledge')).toMatchObject({
    status: 'acknowledged',
    handlerId: company.leader.id,
  });
  expect(await act(await file(), 'close')).toMatchObject({status: 'closed'});
  const escalated = await act(await file(), 'escalate');
  expect(await listed('view=needsAction', company.regionManager)).toEqual([
    escalated.id,
  ]);
  expect(await read('/trends', company.baseManager)).toMatchObject({
    backlog: {open: 2, waiting: 1},
    medianSecondsToAcknowledge: null,
    medianSecondsToClose: null,
  });
});

test('its author’s comment puts it in Needs action, and a leader’s does not', async () => {
  const record = await file();
  await comment(record, company.leader);
  expect(await listed('view=needsAction')).toEqual([]);
  await comment(record, company.worker);
  expect(await listed('view=needsAction')).toEqual([record.id]);
  expect(await listed('status=filed')).toEqual([]);
});

test('it stays filed when its unit is archived, and moves only once it waits', async () => {
  const {admin, regionManager, units} = company;
  const [clean, failed] = [await file(), await file(PIN_FAILS)];
  const now = ({id}: Submission) => read(`/submissions/${id}`, regionManager);
  await ok(admin.org.patch(`/units/${units.crew}`, {archived: true}));
  await expect.poll(() => now(failed)).toMatchObject({unitId: units.region});
  expect(await now(clean)).toMatchObject({waiting: false, unitId: units.crew});

  await comment(clean, company.worker);
  expect(await now(clean)).toMatchObject({waiting: true, unitId: units.region});
});

test('one rule covers any flagged answer, and another only one question’s', async () => {
  const hornFails = {...ALL_PASS, horn: 'Fail', cabFault: 'Silent'};
  await ok(addRule({kind: 'flagged', fieldKey: 'pin'}));
  expect((await file(PIN_FAILS)).priority).toBe('medium');
  expect((await file(hornFails)).priority).toBe('low');

  const rule = await ok(addRule({kind: 'flagged'}, null));
  const {id} = await file(hornFails);
  expect(await read(`/submissions/${id}`)).toMatchObject({
    priority: 'medium',
    deliveries: [{memberId: company.leader.id, ruleId: rule.id}],
  });
  expect((await file()).waiting).toBe(false);
  expect(await addRule({kind: 'flagged'}, company.hazard.id)).toMatchObject(
    refusal(422, {'condition.fieldKey': 'nothing_flagged'}),
  );
});

test('publishing without the flags that a rule needs names that rule', async () => {
  const {org} = company.admin;
  await ok(addRule({kind: 'flagged'}));
  await ok(addRule({kind: 'flagged', fieldKey: 'pin'}));
  async function refusalOf(fields: object[]): Promise<string> {
    await ok(org.patch(`/templates/${preStart.id}`, {fields}));
    const {body} = await org.post(`/templates/${preStart.id}/publish`, {});
    expect(body.error.code).toBe('breaks_rules');
    return body.error.message;
  }
  expect(
    await refusalOf(
      PRE_START.fields.map(field =>
        field.key === 'pin' ? {...field, flagged: []} : field,
      ),
    ),
  ).toBe(
    'Reports on the new version could no longer raise the medium alert for when “Quick hitch safety pin” is flagged.',
  );
  expect(await refusalOf(PRE_START.fields.slice(0, 1))).toContain(
    'any answer is flagged',
  );
});

describe('questions that are saved as a 1.0.0 app sends them', () => {
  const saved = (): Promise<Template> =>
    read(`/templates/${preStart.id}`, company.admin);

  /** `edits` is by key, and null removes a question. */
  async function save(
    edits: Record<string, Partial<Field> | null>,
    rest: object = {},
  ): Promise<Template> {
    const fields = (await saved()).fields
      .filter(({key}) => edits[key] !== null)
      .map(({key, label, type, required, options}) => ({
        ...{key, label, type, required, options},
        ...edits[key],
      }));
    return ok(
      company.admin.org.patch(`/templates/${preStart.id}`, {fields, ...rest}),
    );
  }

  test('keep their flags, follow-ups and headings', async () => {
    expect((await save({})).unpublished).toBeNull();
    const {fields, unpublished} = await save({
      machine: {label: 'Plant number'},
      hoses: null,
    });
    const [machine, , pin, ...others] = fields;
    expect(unpublished?.filesItself).toBe(true);
    expect(unpublished?.fields).toEqual([
      {...machine, label: 'Plant number'},
      {...pin, section: 'Boom and bucket'},
      ...others,
    ]);
  });

  test.each([
    [{options: ['Pass', 'Broken', 'N/A']}, ['Broken']],
    [{options: ['Pass', 'Fail', 'Worn', 'N/A']}, ['Fail']],
    [{key: 'pinIsIn', type: 'yesNo' as const, options: []}, undefined],
  ])('stop the filing when they bring a new answer: %j', async (pin, flags) => {
    const {unpublished} = await save({pin});
    expect(unpublished?.fields[2]?.flagged).toEqual(flags);
    expect(unpublished?.filesItself).toBe(false);
    expect((await save({pin})).unpublished).toEqual(unpublished);
  });

  test('always ask a follow-up that has lost its checks', async () => {
    const {unpublished} = await save({belt: null, horn: null, mirrors: null});
    const fault = unpublished?.fields.at(-2);
    expect(fault).toMatchObject({key: 'cabFault', section: 'Cab'});
    expect(fault).not.toHaveProperty('showIf');
  });

  test('lose their settings when the sender shows that it has seen them', async () => {
    const {unpublished} = await save({}, {seenAt: (await saved()).updatedAt});
    expect(unpublished?.fields).toHaveLength(PRE_START.fields.length);
    expect(JSON.stringify(unpublished)).not.toMatch(/flagged|showIf|section/);
  });
});

test('the workbook lists flags and says Filed, and the CSV is as it was', async () => {
  await file();
  server.clock.advance({seconds: 1});
  await file({...PIN_FAILS, teeth: 'Fail'});
  server.clock.advance({seconds: 1});
  await company.submit();
  const {Submissions} = await sheetsOf(await read('/submissions.xlsx'));
  expect(Submissions).toMatchObject([
    {
      'Flagged answers': null,
      'Hazard: What is the hazard?': 'Washout on the access road',
    },
    {
      Status: 'Submitted',
      'Flagged answers': 'Quick hitch safety pin: Fail; Bucket teeth: Fail',
      'Excavator pre-start: Machine': 'EX-07',
    },
    {Status: 'Filed', 'Flagged answers': null},
  ]);
  expect(String(await read('/submissions.csv'))).not.toMatch(/filed|flagged/i);
});
