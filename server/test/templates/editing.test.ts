import {beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {refusal} from '../../../test/support/refusal';
import {startTestServer, type TestServer} from '../../../test/support/server';
import type {TestPerson} from '../../../test/support/organisation';

let server: TestServer;
let company: Company;

beforeAll(async () => {
  server = await startTestServer();
  return () => server.stop();
});
beforeEach(async () => {
  company = await addCompany(server);
});

const what = {key: 'what', label: 'What happened?', type: 'text'};
const day = {key: 'day', label: 'Day', type: 'date', required: true};

const add = (content = {}, by = company.admin) =>
  by.org.post('/templates', {
    name: 'Spill',
    unitIds: [company.units.region],
    fields: [what, day],
    ...content,
  });
const edit = (id: string, edits: object, by = company.admin) =>
  by.org.patch(`/templates/${id}`, edits);
const publish = (id: string, by = company.admin) =>
  by.org.post(`/templates/${id}/publish`, {});
const archive = (id: string, by = company.admin) =>
  by.org.post(`/templates/${id}/archive`, {});
const read = (id: string, by = company.worker) =>
  by.org.get(`/templates/${id}`);

async function formsOf(person: TestPerson) {
  const {items} = await ok(person.org.get('/templates'));
  return items.map(({name}: {name: string}) => name);
}

describe('a form', () => {
  it('reaches its units and those below once it is published', async () => {
    const {worker, admin, units} = company;
    const clerk = await company.addPerson('Lee Chan', [
      ['worker', await company.addUnit('Office', units.hq)],
    ]);
    const added = await add();
    expect(added).toMatchObject({
      status: 201,
      body: {status: 'draft', version: 0},
    });
    const {id} = added.body;
    expect(await formsOf(admin)).toEqual(['Hazard', 'Spill']);
    expect(await formsOf(worker)).toEqual(['Hazard']);
    expect((await read(id)).status).toBe(403);

    await ok(edit(id, {fields: [day, what]}));
    expect(await ok(publish(id))).toMatchObject({
      status: 'published',
      version: 1,
    });
    expect((await ok(read(id))).fields).toMatchObject([
      {...day, dateInput: 'popup'},
      {...what, required: false},
    ]);
    expect(await formsOf(worker)).toEqual(['Hazard', 'Spill']);
    expect(await formsOf(clerk)).toEqual(['Hazard']);
  });

  it('keeps its live version in use while it is edited', async () => {
    const {id} = company.hazard;
    await ok(edit(id, {name: 'Site hazard'}));
    const edits = {name: 'Site hazard', defaultPriority: 'high'};
    expect(await ok(edit(id, {defaultPriority: 'high'}))).toMatchObject({
      name: 'Hazard',
      unpublished: edits,
    });
    expect(await ok(read(id))).toMatchObject({
      name: 'Hazard',
      version: 1,
      unpublished: null,
    });

    await ok(publish(id));
    expect(await ok(read(id, company.admin))).toMatchObject({
      ...edits,
      version: 2,
      unpublished: null,
    });
  });

  it('has nothing unpublished once its edits are undone', async () => {
    const {id} = company.hazard;
    await ok(edit(id, {name: 'Site hazard'}));
    expect((await ok(edit(id, {name: 'Hazard'}))).unpublished).toBeNull();
  });

  it('leaves the workers’ list when archived, and returns when published', async () => {
    const {hazard, worker, admin} = company;
    expect(await ok(archive(hazard.id))).toMatchObject({
      status: 'archived',
      version: 1,
    });
    expect(await formsOf(worker)).toEqual([]);
    expect(await formsOf(admin)).toEqual(['Hazard']);
    await ok(publish(hazard.id));
    expect(await formsOf(worker)).toEqual(['Hazard']);
  });

  it('never gives a published key another type, or brings a dropped one back', async () => {
    const {id} = await ok(add({fields: [{...what, type: 'number'}]}));
    await ok(edit(id, {fields: [what, day]}));
    await ok(publish(id));
    const reused = refusal(422, {'fields.1.key': 'key_reused'});
    expect(
      await edit(id, {fields: [what, {...day, type: 'time'}]}),
    ).toMatchObject(reused);

    await ok(edit(id, {fields: [what]}));
    await ok(publish(id));
    expect(await edit(id, {fields: [what, day]})).toMatchObject(reused);
  });

  it('can be saved empty, but not published empty', async () => {
    const {id} = await ok(add({unitIds: [], fields: []}));
    expect(await publish(id)).toMatchObject(
      refusal(422, {fields: 'required', unitIds: 'required'}),
    );
  });

  it('names the cause of a refusal', async () => {
    const other = await addCompany(server);
    const tooMany = Array.from({length: 201}, (_, n) => ({
      ...what,
      key: `f${n}`,
    }));
    for (const [content, fields] of [
      [{name: ''}, {name: 'required'}],
      [{unitIds: [other.units.hq]}, {unitIds: 'not_found'}],
      [{fields: [what, what]}, {'fields.1.key': 'duplicate'}],
      [
        {fields: [{...what, type: 'singleChoice'}]},
        {'fields.0.options': 'options_required'},
      ],
      [
        {fields: [{...what, type: 'number', min: 5, max: 1}]},
        {'fields.0.min': 'min_above_max'},
      ],
      [{fields: tooMany}, {fields: 'too_many'}],
    ] as const) {
      expect(await add(content)).toMatchObject(refusal(422, fields));
    }
    expect((await edit(other.hazard.id, {name: 'Ours'})).status).toBe(404);
  });

  it('is edited by a unit admin only when they run all of its units', async () => {
    const {hazard, units} = company;
    const local = await company.addPerson('Lee Chan', [
      ['admin', units.region],
    ]);
    const own = await ok(add({}, local));
    await ok(publish(own.id, local));
    await ok(add({name: 'Board paper', unitIds: [units.hq]}));
    expect(await formsOf(local)).toEqual(['Hazard', 'Spill']);

    for (const reply of [
      await add({unitIds: [units.crew, units.hq]}, local),
      await add({}, company.baseManager),
      await edit(own.id, {unitIds: [units.hq]}, local),
      await edit(hazard.id, {unitIds: [units.region]}, local),
      await archive(hazard.id, local),
    ]) {
      expect(reply.status).toBe(403);
    }
    await ok(edit(own.id, {unitIds: [units.hq]}));
    expect((await publish(own.id, local)).status).toBe(403);
  });
});
