import {
  codeRequestSchema,
  codeVerifySchema,
  loginSchema,
  logoutSchema,
  refreshSchema,
  tokensSchema,
  type Tokens,
} from '@crewline/domain';
import * as z from 'zod';
import type {Api} from '../http/api';
import {ApiError} from '../http/errors';
import {withWholePool, type Services} from '../services';
import type {OnProof} from './attempts';
import {requestCode, withCode} from './oneTimeCodes';
import {withPassword} from './passwords';
import {refreshSession, signOut, startSession} from './sessions';

export function registerAuthRoutes(api: Api, services: Services): void {
  const signIn: OnProof<Tokens> = (transaction, userId) =>
    startSession(services, transaction, userId);

  api.post(
    '/auth/login',
    {
      config: {access: 'public', line: 'passwords'},
      schema: {
        summary: 'Sign in with a password',
        body: loginSchema,
        response: {200: tokensSchema},
      },
    },
    ({body}) =>
      withPassword(
        services,
        body,
        new ApiError(
          'bad_credentials',
          'The email address or password is wrong.',
        ),
        signIn,
      ),
  );

  api.post(
    '/auth/code/request',
    {
      config: {access: 'public'},
      schema: {
        summary: 'Ask for a one-time code by email',
        body: codeRequestSchema,
        response: {204: z.undefined()},
      },
    },
    async ({body}, reply) => {
      await requestCode(services, body.email);
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/code/verify',
    {
      config: {access: 'public'},
      schema: {
        summary: 'Sign in with a one-time code',
        body: codeVerifySchema,
        response: {200: tokensSchema},
      },
    },
    ({body}) => withCode(services, body, signIn),
  );

  api.post(
    '/auth/refresh',
    {
      config: {access: 'public'},
      schema: {
        summary: 'Exchange a refresh token for new tokens',
        body: refreshSchema,
        response: {200: tokensSchema},
      },
    },
    ({body, log}) => refreshSession(withWholePool(services), body, log),
  );

  api.post(
    '/auth/logout',
    {
      config: {access: 'public'},
      schema: {
        summary: 'Sign out',
        body: logoutSchema,
        response: {204: z.undefined()},
      },
    },
    async ({body, log}, reply) => {
      await signOut(services, body.refreshToken, log);
      return reply.code(204).send();
    },
  );
}
