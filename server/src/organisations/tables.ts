import type {Channel, Language, OptIn, Role} from '@crewline/domain';
import type {ColumnType, Generated} from 'kysely';
import type {Timestamp} from '../db/columns';

export interface OrganisationTables {
  organisations: {
    id: Generated<string>;
    name: string;
    timeZone: string;
    country: string;
    chaseHighSeconds: Generated<number | null>;
    chaseCriticalSeconds: Generated<number | null>;
    chainChannels: Generated<Channel[]>;
    settingUp: Generated<boolean>;
    revision: Generated<string>;
    createdAt: Timestamp;
  };
  units: {
    id: Generated<string>;
    orgId: string;
    parentId: string | null;
    name: string;
    archived: Generated<boolean>;
  };
  members: {
    id: Generated<string>;
    orgId: string;
    userId: string;
    name: string;
    phone: string | null;
    active: Generated<boolean>;
    language: Generated<Language>;
    optIn: ColumnType<OptIn, string | undefined, string>;
    primaryUnitId: string | null;
  };
  roleAssignments: {
    id: Generated<number>;
    orgId: string;
    memberId: string;
    unitId: string | null;
    role: Role;
    startedAt: Timestamp;
    endedAt: Timestamp | null;
  };
  invites: {
    id: Generated<string>;
    orgId: string;
    email: string;
    role: Role;
    unitId: string | null;
    codeHash: Buffer;
    emailed: boolean;
    /** Null for an organisation's first invite, and for those of release 1.0.0. */
    senderId: string | null;
    ended: Generated<boolean>;
    expiresAt: Timestamp;
    usedAt: Timestamp | null;
  };
}
