import {organisationChangeSchema, organisationSchema} from '@crewline/domain';
import {orgParams, type Api} from '../http/api';
import type {Services} from '../services';
import {changeSettings} from './settings';

export function registerSettingsRoutes(
  api: Api,
  {db, smsSender}: Services,
): void {
  const sendsTexts = smsSender !== null;

  api.get(
    '/orgs/:orgId',
    {
      config: {access: 'member'},
      schema: {
        summary: 'Read the organisation',
        params: orgParams,
        response: {200: organisationSchema},
      },
    },
    ({caller}) => ({...caller.directory.organisation, sendsTexts}),
  );

  api.patch(
    '/orgs/:orgId',
    {
      config: {access: 'organisationAdmin'},
      schema: {
        summary: 'Change the organisation’s settings',
        params: orgParams,
        body: organisationChangeSchema,
        response: {200: organisationSchema},
      },
    },
    async ({caller, body}) => ({
      ...(await changeSettings(db, caller, body)),
      sendsTexts,
    }),
  );
}
