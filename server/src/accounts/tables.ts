import type {Generated} from 'kysely';
import type {Timestamp} from '../db/columns';

export type AttemptKind =
  | 'codeRequest'
  | 'wrongCode'
  | 'wrongPassword'
  | 'profileChange'
  | 'wrongReplyCode'
  | 'sameTextAnswer';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string;
    passwordHash: string | null;
    createdAt: Timestamp;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    createdAt: Timestamp;
    deviceHash: Buffer | null;
  };
  refreshTokens: {
    hash: Buffer;
    sessionId: string;
    position: Generated<number>;
    parent: number;
    expiresAt: Timestamp;
  };
  unsignedRefreshTokens: {hash: Buffer; sessionId: string};
  oneTimeCodes: {
    email: string;
    hash: Buffer;
    triesLeft: number;
    expiresAt: Timestamp;
  };
  signInLinks: {
    email: string;
    hash: Buffer;
    shortHash: Buffer;
    expiresAt: Timestamp;
  };
  attempts: {
    id: Generated<number>;
    address: string;
    kind: AttemptKind;
    expiresAt: Timestamp;
  };
  pushTokens: {token: string; userId: string; sessionId: string};
}
