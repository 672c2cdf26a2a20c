import {organisationChangeSchema, organisationSchema} from '@crewline/domain';
import {orgParams, type Api} from '../http/api';
import type {Services} from '../services';
import {changeSettings} from './settings';

export function registerSettingsRoutes(api: Api, {db}: Services): void {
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
    ({caller}) => caller.directory.organisation,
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
    ({caller, body}) => changeSettings(db, caller, body),
  );
}
