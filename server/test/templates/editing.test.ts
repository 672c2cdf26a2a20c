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

  it('is still named to its units once it is archived or given to others', async () => {
    const {hazard, leader, units} = company;
    const office = await company.addUnit('Office', units.hq);
    await company.addForm({name: 'Desk check', unitIds: [office]});
    await ok(add({name: 'Unfinished'}));
    await ok(archive(hazard.id));
    const {id} = await ok(add());
    await ok(publish(id));
    await ok(edit(id, {name: 'Office spill', unitIds: [office]}));
    await ok(publish(id));

    expect((await ok(leader.org.get('/templates/names'))).items).toEqual([
      {id: hazard.id, name: 'Hazard', archived: true},
      {id, name: 'Office spill', archived: false},
    ]);
  });

  it('is not saved, published or discarded from an old view, even if the clock goes back', async () => {
    const {org} = company.admin;
    const {id, updatedAt: seenAt} = await ok(add({fields: [what]}));
    server.clock.set(seenAt);
    const first = await ok(edit(id, {fields: [what, day], seenAt}));
    expect(await ok(edit(id, {fields: [what, day], seenAt}))).toEqual(first);

    for (const reply of [
      await edit(id, {fields: [what, {...what, key: 'who'}], seenAt}),
      await org.post(`/templates/${id}/publish`, {seenAt}),
      await org.delete(`/templates/${id}?seenAt=${seenAt}`),
    ])
      expect(reply.body.error.code).toBe('conflict');
    expect(await ok(read(id, company.admin))).toEqual(first);
    await ok(org.post(`/templates/${id}/publish`, {seenAt: first.updatedAt}));
  });

  it('keeps the version that another admin published behind a Discard', async () => {
    const {id} = await ok(add());
    const {fields} = await ok(publish(id));
    const {updatedAt: seenAt} = await ok(edit(id, {fields: [what]}));
    const published = await ok(publish(id));

    expect(await edit(id, {fields, seenAt})).toMatchObject(
      refusal(409, 'conflict'),
    );
    expect(await ok(read(id, company.admin))).toEqual(published);
  });

  it('can be discarded with its rules until it is published, and stays gone', async () => {
    const {admin, hazard} = company;
    const rule = {
      condition: {kind: 'always'},
      priority: 'low',
      channels: ['email'],
      recipientRoles: ['leader'],
    };
    const {id} = await ok(add({alertRules: [rule]}));
    const discard = async (formId: string) =>
      (await admin.org.delete(`/templates/${formId}`)).status;

    expect([await discard(id), await discard(id)]).toEqual([204, 204]);
    expect((await add({id})).body.error.code).toBe('id_taken');
    expect((await publish(id)).status).toBe(404);
    expect(await discard(hazard.id)).toBe(409);
    expect(await discard((await addCompany(server)).hazard.id)).toBe(404);
    expect(await formsOf(admin)).toEqual(['Hazard']);
    expect((await ok(admin.org.get('/alert-rules'))).items).toEqual([]);
  });

  it('is for its owner and the organisation’s admins while it has no units', async () => {
    const {crew, region} = company.units;
    const owner = await company.addPerson('Lee Chan', [['admin', crew]]);
    const other = await company.addPerson('Sam Okoro', [['admin', region]]);
    const {id} = await ok(add({unitIds: []}, owner));
    await ok(edit(id, {description: 'Fuel or oil'}));

    expect(await formsOf(other)).toEqual(['Hazard']);
    for (const reply of [
      await read(id, other),
      await add({id}, other),
      await edit(id, {unitIds: [region]}, other),
      await archive(id, other),
      await other.org.delete(`/templates/${id}`),
    ])
      expect(reply.status).toBe(403);

    await ok(edit(id, {unitIds: [crew]}, owner));
    await ok(edit(id, {unitIds: []}, other));
    expect(await formsOf(other)).toEqual(['Hazard', 'Spill']);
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
