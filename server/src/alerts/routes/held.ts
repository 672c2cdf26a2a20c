import {administers, heldRecordsSchema, pageOf} from '@crewline/domain';
import {sql} from 'kysely';
import {orgItemParams, type Api} from '../../http/api';
import {notFound} from '../../http/errors';
import type {Services} from '../../services';

export function registerHeldRoute(api: Api, {db}: Services): void {
  api.get(
    '/orgs/:orgId/members/:id/held',
    {
      config: {access: 'admin'},
      schema: {
        summary:
          'Count, for each unit that I run, the open records that a member has',
        params: orgItemParams,
        response: {200: pageOf(heldRecordsSchema)},
      },
    },
    async ({caller: {member, directory}, params}) => {
      if (!directory.chart.person(params.id)) throw notFound('member');
      const held = await db
        .selectFrom('submissions')
        .select(({fn}) => ['unitId', fn.countAll<number>().as('count')])
        .where('orgId', '=', member.orgId)
        .where('handlerId', '=', params.id)
        .where(sql<boolean>`status in ('acknowledged', 'escalated')`)
        .groupBy('unitId')
        .execute();
      return {
        items: held.filter(({unitId}) =>
          administers(directory.chart, member, unitId),
        ),
        nextCursor: null,
      };
    },
  );
}
