import {
  newUnitSchema,
  pageOf,
  unitChangeSchema,
  unitSchema,
} from '@crewline/domain';
import {orgItemParams, orgParams, type Api} from '../http/api';
import type {Services} from '../services';
import {addUnit, changeUnit} from './units';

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
    ({caller}) => ({
      items: [...caller.directory.chart.units],
      nextCursor: null,
    }),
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
