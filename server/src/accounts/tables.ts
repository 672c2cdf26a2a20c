import type {Generated} from 'kysely';
import type {Timestamp} from '../db/columns';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string;
    passwordHash: string | null;
    createdAt: Timestamp;
  };
  sessions: {id: Generated<string>; userId: string; createdAt: Timestamp};
  pushTokens: {token: string; userId: string; sessionId: string};
}
