import {meSchema, passwordChangeSchema} from '@crewline/domain';
import * as z from 'zod';
import type {Api} from '../http/api';
import type {Services} from '../services';
import {changePassword, readMe} from './me';

export function registerMeRoutes(api: Api, services: Services): void {
  api.get(
    '/me',
    {
      config: {access: 'signedIn'},
      schema: {
        summary: 'Read my account and memberships',
        response: {200: meSchema},
      },
    },
    ({signIn}) => readMe(services, signIn.userId),
  );

  api.put(
    '/me/password',
    {
      config: {access: 'signedIn', line: 'passwords'},
      schema: {
        summary: 'Set my password and end my other sign-ins',
        body: passwordChangeSchema,
        response: {204: z.undefined()},
      },
    },
    async ({signIn, body}, reply) => {
      await changePassword(services, signIn, body);
      return reply.code(204).send();
    },
  );
}
