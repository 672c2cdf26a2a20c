import {beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {refusal} from '../../../test/support/refusal';
import {startTestServer, type TestServer} from '../../../test/support/server';

let server: TestServer;
let company: Company;

beforeAll(async () => {
  server = await startTestServer();
  return () => server.stop();
});
beforeEach(async () => {
  company = await addCompany(server);
});

const add = (parentId: string | null, by = company.admin) =>
  by.org.post('/units', {name: 'Yard', parentId});
const change = (id: string, body: object, by = company.admin) =>
  by.org.patch(`/units/${id}`, body);

describe('units', () => {
  it('are added, renamed and moved, and every member sees the result', async () => {
    const {units, worker} = company;
    const {status, body: yard} = await add(units.hq);
    expect(status).toBe(201);
    const moved = await ok(
      change(yard.id, {name: ' Log   yard ', parentId: units.region}),
    );
    expect(moved).toEqual({
      id: yard.id,
      orgId: company.id,
      name: 'Log yard',
      parentId: units.region,
      archived: false,
    });
    expect((await ok(worker.org.get('/units'))).items).toContainEqual(moved);
  });

  it('are added once, however often their id is sent', async () => {
    const {admin, units} = company;
    const yard = {id: crypto.randomUUID(), name: 'Yard', parentId: units.hq};
    const send = (by = admin) => by.org.post('/units', yard);
    expect(await Promise.all([ok(send()), ok(send())])).toMatchObject([
      yard,
      yard,
    ]);
    expect((await ok(admin.org.get('/units'))).items).toHaveLength(4);

    const local = await company.addPerson('Lee Chan', [['admin', units.crew]]);
    expect((await send(local)).status).toBe(403);
    const rival = (await addCompany(server)).admin;
    expect(
      await rival.org.post('/units', {...yard, parentId: null}),
    ).toMatchObject({
      body: {error: {code: 'id_taken'}},
    });
  });

  it('cannot move under themselves', async () => {
    const {region, crew} = company.units;
    for (const parentId of [region, crew]) {
      expect(await change(region, {parentId})).toMatchObject(
        refusal(422, {parentId: 'under_itself'}),
      );
    }
  });

  it('go 20 levels deep, counting what a move brings along', async () => {
    const levels: string[] = [];
    while (levels.length < 20)
      levels.push((await ok(add(levels.at(-1) ?? null))).id);
    const tooDeep = refusal(422, {parentId: 'too_deep'});
    expect(await add(levels[19]!)).toMatchObject(tooDeep);
    expect(
      await change(company.units.hq, {parentId: levels[17]}),
    ).toMatchObject(tooDeep);
    expect(
      (await change(company.units.hq, {parentId: levels[16]})).status,
    ).toBe(200);
  });

  it('are never live under an archived unit', async () => {
    const {region, crew} = company.units;
    expect(await change(region, {archived: true})).toMatchObject(
      refusal(409, {archived: 'has_live_children'}),
    );
    await ok(change(crew, {archived: true}));
    await ok(change(region, {archived: true}));

    expect(await add(region)).toMatchObject(
      refusal(422, {parentId: 'archived'}),
    );
    expect(await change(crew, {archived: false})).toMatchObject(
      refusal(409, {parentId: 'archived'}),
    );
    await ok(change(region, {archived: false}));
    await ok(change(crew, {archived: false}));
  });

  it('are run by a unit admin only within their subtree', async () => {
    const {hq, region, crew} = company.units;
    const local = await company.addPerson('Lee Chan', [['admin', region]]);
    const yard = await ok(add(region, local));
    await ok(change(crew, {parentId: yard.id}, local));
    await ok(change(region, {name: 'Far North', parentId: hq}, local));

    for (const reply of [
      await add(hq, local),
      await add(null, local),
      await add(crew, company.baseManager),
      await change(hq, {name: 'Mine'}, local),
      await change(crew, {parentId: hq}, local),
      await change(region, {parentId: null}, local),
    ]) {
      expect(reply.status).toBe(403);
    }
  });

  it('of another organisation are out of reach', async () => {
    const other = await addCompany(server);
    expect(await add(other.units.hq)).toMatchObject(
      refusal(422, {parentId: 'not_found'}),
    );
    expect((await change(other.units.hq, {name: 'Ours'})).status).toBe(404);
    expect(
      (await company.admin.http.get(`/orgs/${other.id}/units`)).status,
    ).toBe(403);
  });
});
