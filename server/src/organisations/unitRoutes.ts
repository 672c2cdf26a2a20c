import {
  newUnitSchema,
  pageOf,
  unitChangeSchema,
  unitSchema,
} from '@crewline/domain';
import * as z from 'zod';
import {orgItemParams, orgParams, type Api} from '../http/api';
import type {Services} from '../services';
import {confidentialLines} from './people';
import {addUnit, changeUnit, unitsNeededBy} from './units';

const unitQuery = z.object({view: z.enum(['mine', 'all']).optional()});

export function registerUnitRoutes(api: Api, {db}: Services): void {
  api.get(
    '/orgs/:orgId/units',
    {
      config: {access: 'member'},
      schema: {
        summary: 'List every unit or only mine, archived ones too',
        params: orgParams,
        querystring: unitQuery,
        response: {200: pageOf(unitSchema)},
      },
    },
    async ({caller, query}) => ({
      items:
        query.view === 'mine'
          ? await unitsNeededBy(
              db,
              caller,
              confidentialLines(caller.directory, caller.member),
            )
          : [...caller.directory.chart.units],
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
