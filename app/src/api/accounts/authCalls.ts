import {
  invitePreviewSchema,
  tokensSchema,
  type InviteAcceptance,
  type InvitePreview,
  type Tokens,
} from '@crewline/domain';
import type * as z from 'zod';
import {noContent, type AuthHeaders, type Transport} from '../http/transport';

/** The calls that need no sign-in. */
export interface AuthCalls {
  login(email: string, password: string): Promise<Tokens>;
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<Tokens>;
  refresh(refreshToken: string): Promise<Tokens>;
  logout(refreshToken: string): Promise<void>;
  previewInvite(code: string): Promise<InvitePreview>;
  acceptInvite(
    code: string,
    acceptance: InviteAcceptance,
    headers?: AuthHeaders,
  ): Promise<Tokens>;
}

function invitePath(code: string): string {
  return `/invites/${encodeURIComponent(code.trim())}`;
}

export function createAuthCalls({send}: Transport): AuthCalls {
  function post<Reply>(
    schema: z.ZodType<Reply>,
    path: string,
    body: unknown,
    headers?: AuthHeaders,
  ): Promise<Reply> {
    return send(schema, {method: 'POST', path, body, headers});
  }

  return {
    login: (email, password) =>
      post(tokensSchema, '/auth/login', {email, password}),
    requestCode: email => post(noContent, '/auth/code/request', {email}),
    verifyCode: (email, code) =>
      post(tokensSchema, '/auth/code/verify', {email, code}),
    refresh: refreshToken =>
      post(tokensSchema, '/auth/refresh', {refreshToken}),
    logout: refreshToken => post(noContent, '/auth/logout', {refreshToken}),
    previewInvite: code =>
      send(invitePreviewSchema, {method: 'GET', path: invitePath(code)}),
    acceptInvite: (code, acceptance, headers) =>
      post(tokensSchema, `${invitePath(code)}/accept`, acceptance, headers),
  };
}
