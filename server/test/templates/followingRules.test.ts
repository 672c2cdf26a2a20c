import {randomUUID} from 'node:crypto';
import {
  EXAMPLE_IDS,
  exampleForm,
  exampleRules,
  LANGUAGES,
  type AlertRule,
  type ExampleId,
  type Language,
} from '@crewline/domain';
import {beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {reportOf} from '../../../test/support/organisation';
import {refusal} from '../../../test/support/refusal';
import {startTestServer, type TestServer} from '../../../test/support/server';

let server: TestServer;
let company: Company;
let org: Company['admin']['org'];

beforeAll(async () => {
  server = await startTestServer();
  return () => server.stop();
});
beforeEach(async () => {
  company = await addCompany(server);
  org = company.admin.org;
});

const care = (options: string, label = 'Care needed') => ({
  key: 'care',
  label,
  type: 'singleChoice',
  options: options.split('|'),
});
const edit = (id: string, field: object) =>
  ok(org.patch(`/templates/${id}`, {fields: [field]}));
const publish = (id: string, confirmRuleIds: string[] = []) =>
  org.post(`/templates/${id}/publish`, {confirmRuleIds});
const rules = async (): Promise<AlertRule[]> =>
  (await ok(org.get('/alert-rules'))).items;
const equals = (value: string) => ({kind: 'equals', fieldKey: 'care', value});
const postRule = (templateId: string | null, value: string, more = {}) =>
  org.post('/alert-rules', {
    templateId,
    condition: equals(value),
    priority: 'critical',
    channels: ['email'],
    recipientRoles: ['leader'],
    ...more,
  });

async function addForm(field: object): Promise<string> {
  const form = {name: 'Injury', unitIds: [company.units.hq], fields: [field]};
  const {id} = await ok(org.post('/templates', form));
  await ok(publish(id));
  return id;
}

async function republish(id: string, field: object, confirmed?: string[]) {
  await edit(id, field);
  await ok(publish(id, confirmed));
}

function report(id: string, templateVersion: number, answers: object) {
  const {worker, hazard, units} = company;
  const body = reportOf({...hazard, id}, units.crew, {}, server.clock.now());
  return ok(
    worker.http.put(`/submissions/${randomUUID()}`, {
      ...body,
      templateVersion,
      answers,
    }),
  );
}

const priorityOf = async (id: string, version: number, answer: string) =>
  (await report(id, version, {care: answer})).priority;

async function alerted(submissionId: string): Promise<Set<string>> {
  const {items} = await ok(org.get(`/deliveries?submissionId=${submissionId}`));
  return new Set(items.map(({memberName}: {memberName: string}) => memberName));
}

describe('a rule on an option', () => {
  let form: string;
  let rule: AlertRule;
  const change = (body: object) =>
    ok(org.patch(`/alert-rules/${rule.id}`, body));

  beforeEach(async () => {
    form = await addForm(care('First aid|Hospital'));
    rule = await ok(postRule(form, 'Hospital'));
  });

  it('follows it through every wording, and shows the latest', async () => {
    await republish(form, care('First aid|Admitted'));
    await republish(form, care('None|Admitted|First aid'));
    await republish(form, care('None|Kept in|First aid', 'Treatment'));

    expect(await rules()).toMatchObject([
      {condition: equals('Kept in'), fieldLabel: 'Treatment'},
    ]);
    const wordings = ['Hospital', 'Admitted', 'Admitted', 'Kept in'];
    for (const [index, wording] of wordings.entries()) {
      expect(await priorityOf(form, index + 1, wording)).toBe('critical');
      expect(await priorityOf(form, index + 1, 'First aid')).toBe('low');
    }
  });

  it('alerts on the old version after it is edited to the new words', async () => {
    await republish(form, care('First aid|Admitted'));
    await change({condition: equals('Admitted')});
    const {id, priority} = await report(form, 1, {care: 'Hospital'});
    expect(priority).toBe('critical');
    expect(await alerted(id)).toEqual(new Set(['Jo Park']));
  });

  it('goes on matching the live version when it is edited ahead of the form', async () => {
    await edit(form, care('First aid|Admitted'));
    await change({condition: equals('Admitted')});
    expect(await priorityOf(form, 1, 'Hospital')).toBe('critical');

    await republish(form, care('First aid|Kept in'));
    expect(await priorityOf(form, 1, 'Hospital')).toBe('critical');
    expect(await priorityOf(form, 2, 'Kept in')).toBe('critical');
  });

  it('reaches back to versions that are older than the rule', async () => {
    await ok(org.delete(`/alert-rules/${rule.id}`));
    await republish(form, care('First aid|Admitted'));
    await ok(postRule(form, 'Admitted'));
    expect(await priorityOf(form, 1, 'Hospital')).toBe('critical');
  });

  it('can be sent back whole from a view that is older than the rewording', async () => {
    await republish(form, care('First aid|Admitted', 'Treatment'));
    expect(await change({...rule, priority: 'high'})).toMatchObject({
      condition: equals('Admitted'),
      fieldLabel: 'Treatment',
    });
    expect(await priorityOf(form, 2, 'Admitted')).toBe('high');
  });

  it('leaves alone a new option that takes its old words', async () => {
    await republish(form, care('First aid|Admitted'));
    await republish(form, care('First aid|Hospital|Admitted'));
    expect(await priorityOf(form, 3, 'Hospital')).toBe('low');
    expect(await priorityOf(form, 3, 'Admitted')).toBe('critical');
  });

  it('lets it go when it is edited to another option', async () => {
    await change({condition: equals('First aid')});
    expect(await priorityOf(form, 1, 'Hospital')).toBe('low');
    expect(await priorityOf(form, 1, 'First aid')).toBe('critical');
  });

  it('keeps a dropped one for old versions, also when edited to its successor', async () => {
    await edit(form, care('Admitted|First aid'));
    expect((await publish(form)).body.error.code).toBe('breaks_rules');
    await ok(publish(form, [rule.id]));
    expect(await priorityOf(form, 2, 'Admitted')).toBe('low');

    await change({condition: equals('Admitted')});
    expect(await priorityOf(form, 1, 'Hospital')).toBe('critical');
    expect(await priorityOf(form, 2, 'Admitted')).toBe('critical');
  });

  it('names its question in words after that has gone', async () => {
    await republish(form, care('First aid|Admitted', 'Treatment'));
    await republish(form, {key: 'a', label: 'A', type: 'text'}, [rule.id]);
    expect(await rules()).toMatchObject([
      {condition: equals('Admitted'), fieldLabel: 'Treatment'},
    ]);
    expect(await priorityOf(form, 1, 'Hospital')).toBe('critical');
  });

  it('can be deleted twice, stays deleted, and leaves histories whole', async () => {
    const path = `/alert-rules/${rule.id}`;
    const {id} = await report(form, 1, {care: 'Hospital'});
    expect((await org.delete(path)).status).toBe(204);
    expect((await org.delete(path)).status).toBe(204);

    expect((await org.patch(path, {active: true})).status).toBe(404);
    expect((await postRule(form, 'Hospital', {id: rule.id})).status).toBe(409);
    expect(await rules()).toEqual([]);
    expect(await priorityOf(form, 1, 'Hospital')).toBe('low');
    expect((await ok(org.get(`/submissions/${id}`))).priority).toBe('critical');
    expect(await alerted(id)).toEqual(new Set(['Jo Park']));
  });

  it('is added once under its id, which no other organisation can take', async () => {
    expect(await ok(postRule(form, 'First aid', {id: rule.id}))).toEqual(rule);
    const {admin} = await addCompany(server);
    const theirs = {...rule, templateId: null, active: false};
    expect((await admin.org.post('/alert-rules', theirs)).status).toBe(409);
    expect(await rules()).toEqual([rule]);
  });
});

describe('a rule on any form', () => {
  const asked = care('First aid|Hospital');
  const unrelated = care('Home|Hospital', 'Where do you give care?');

  it('matches its question on every form, and no other with that key', async () => {
    const first = await addForm(asked);
    await ok(postRule(null, 'Hospital'));
    const second = await addForm(care('Hospital|None', 'care  NEEDED'));
    const other = await addForm(unrelated);

    expect(await priorityOf(first, 1, 'Hospital')).toBe('critical');
    expect(await priorityOf(second, 1, 'Hospital')).toBe('critical');
    expect(await priorityOf(other, 1, 'Hospital')).toBe('low');
    await republish(other, {...unrelated, options: ['Home']});
  });

  it('follows each form’s own rewording, also once it is edited', async () => {
    const [first, second] = [await addForm(asked), await addForm(asked)];
    const {id} = await ok(postRule(null, 'Hospital'));
    await republish(first, care('First aid|Admitted', 'Treatment'));
    await ok(org.patch(`/alert-rules/${id}`, {condition: equals('Admitted')}));

    expect(await priorityOf(first, 1, 'Hospital')).toBe('critical');
    expect(await priorityOf(first, 2, 'Admitted')).toBe('critical');
    expect(await priorityOf(second, 1, 'Hospital')).toBe('critical');
  });

  it('has to say which question it means when several fit', async () => {
    const [form, other] = [await addForm(asked), await addForm(unrelated)];
    const refused = await postRule(null, 'Hospital');
    expect(refused).toMatchObject(
      refusal(422, {'condition.fieldKey': 'ambiguous_question'}),
    );
    expect(refused.body.error.message).toContain('“Where do you give care?”');

    const {id} = await ok(
      postRule(null, 'Hospital', {fieldLabel: asked.label}),
    );
    expect(await priorityOf(other, 1, 'Hospital')).toBe('low');
    await ok(org.patch(`/alert-rules/${id}`, {fieldLabel: unrelated.label}));
    expect(await priorityOf(other, 1, 'Hospital')).toBe('critical');
    expect(await priorityOf(form, 1, 'Hospital')).toBe('low');
    expect((await ok(postRule(null, 'First aid'))).fieldLabel).toBe(
      asked.label,
    );
  });

  it('takes the first question to be published when no form had its key', async () => {
    await ok(postRule(null, 'Hospital'));
    const [form, other] = [await addForm(asked), await addForm(unrelated)];
    expect(await priorityOf(form, 1, 'Hospital')).toBe('critical');
    expect(await priorityOf(other, 1, 'Hospital')).toBe('low');
  });
});

describe('an example', () => {
  function example(name: ExampleId, language: Language = 'en') {
    return {
      ...exampleForm(name, language),
      id: randomUUID(),
      unitIds: [company.units.region],
      alertRules: exampleRules(name, language),
    };
  }

  it.each(LANGUAGES)('brings rules that fit it (%s)', async language => {
    for (const name of EXAMPLE_IDS) {
      const body = example(name, language);
      await ok(org.post('/templates', body));
      expect(body.alertRules).not.toEqual([]);
      expect(
        (await rules()).filter(({templateId}) => templateId === body.id),
      ).toMatchObject(body.alertRules);
    }
  });

  const when = '2020-03-01T09:00:00Z';
  it.each<[ExampleId, object, string, string[]]>([
    ['hazard', {danger: true}, 'critical', ['Jo Park']],
    ['hazard', {danger: false}, 'medium', []],
    ['nearMiss', {when, potential: 'Fatal'}, 'high', ['Jo Park']],
  ])('%s with %j is %s and alerts %j', async (name, answers, level, told) => {
    const form = await ok(org.post('/templates', example(name)));
    await ok(publish(form.id));
    const {id, priority} = await report(form.id, 1, {what: 'Slip', ...answers});
    expect(priority).toBe(level);
    expect(await alerted(id)).toEqual(new Set(told));
  });

  it('is added once, however often it is sent', async () => {
    const body = example('nearMiss');
    const send = () => ok(org.post('/templates', body));
    await Promise.all([send(), send()]);
    await ok(org.patch(`/templates/${body.id}`, {name: 'Close call'}));
    expect((await send()).name).toBe('Close call');
    expect((await ok(org.get('/templates'))).items).toHaveLength(2);
    expect(await rules()).toHaveLength(2);

    const {admin} = await addCompany(server);
    const theirs = {id: body.id, name: 'Theirs'};
    expect((await admin.org.post('/templates', theirs)).status).toBe(409);
  });

  it('is not added without a rule that was refused', async () => {
    const body = example('hazard');
    const local = await company.addPerson('Lee Chan', [
      ['admin', company.units.region],
    ]);
    expect((await local.org.post('/templates', body)).status).toBe(403);
    expect((await org.post('/templates', {...body, fields: []})).status).toBe(
      422,
    );
    expect((await org.get(`/templates/${body.id}`)).status).toBe(404);
  });
});
