import {
  newUnitSchema,
  pageOf,
  unitChangeSchema,
  unitSchema,
  type OrgChart,
} from '@crewline/domain';
import type {FastifyReply} from 'fastify';
import {orgItemParams, orgParams, type Api} from '../http/api';
import type {Services} from '../services';
import {addUnit, changeUnit} from './units';

// After a restart or a change, every device asks for the same large tree.
const unitLists = new WeakMap<OrgChart, Buffer>();

function sendUnits(reply: FastifyReply, chart: OrgChart): void {
  if (!unitLists.has(chart)) {
    const json = reply.serialize({items: chart.units, nextCursor: null});
    unitLists.set(chart, Buffer.from(json as string));
  }
  void reply.type('application/json; charset=utf-8').send(unitLists.get(chart));
}

export function registerUnitRoutes(api: Api, {db}: Services): void {
  api.get(
    '/orgs/:orgId/units',
    {
      config: {access: 'member'},
      schema: {
        summary: 'List every unit, archived ones too',
        params: orgParams,
        response: {200: pageOf(unitSchema)},
      },
    },
    ({caller}, reply) => sendUnits(reply, caller.directory.chart),
  );

  api.post(
    '/orgs/:orgId/units',
    {
      config: {access: 'admin'},
      schema: {
        summary: 'Add a unit',
        params: orgParams,
        body: newUnitSchema,
        response: {201: unitSchema},
      },
    },
    async ({caller, body}, reply) =>
      reply.code(201).send(await addUnit(db, caller, body)),
  );

  api.patch(
    '/orgs/:orgId/units/:id',
    {
      config: {access: 'admin'},
      schema: {
        summary: 'Rename, move, archive or restore a unit',
        params: orgItemParams,
        body: unitChangeSchema,
        response: {200: unitSchema},
      },
    },
    ({caller, params, body}) => changeUnit(db, caller, params.id, body),
  );
}
