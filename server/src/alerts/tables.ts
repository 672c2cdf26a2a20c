import type {
  AlertRule,
  Channel,
  Condition,
  DeliveryState,
  FailureCause,
  OccasionKind,
  Priority,
  Role,
} from '@crewline/domain';
import type {ColumnType, Generated, Selectable} from 'kysely';
import type {Json, Timestamp} from '../db/columns';

export interface AlertTables {
  alertRules: {
    id: Generated<string>;
    position: Generated<number>;
    orgId: string;
    templateId: string | null;
    condition: Json<Condition>;
    priority: Priority;
    channels: Channel[];
    recipientMemberIds: string[];
    recipientRoles: Role[];
    active: boolean;
    fieldLabel: string | null;
    follows: ColumnType<AlertRule['follows'], string | undefined, string>;
    deleted: Generated<boolean>;
  };
  deliveries: {
    id: string;
    orgId: string;
    submissionId: string;
    memberId: string;
    ruleId: string | null;
    unitId: string;
    occasion: number;
    kind: OccasionKind;
    channel: Channel;
    priority: Priority;
    state: Generated<DeliveryState>;
    attempts: Generated<number>;
    cause: FailureCause | null;
    lastError: string | null;
    at: Timestamp;
    dueAt: Timestamp | null;
    offeredAt: Timestamp | null;
    sentAt: Timestamp | null;
    dismissed: Generated<boolean>;
  };
  alerts: {
    id: Generated<string>;
    submissionId: string;
    memberId: string;
    unitId: string;
    occasion: number;
    kind: OccasionKind;
    priority: Priority;
    at: Timestamp;
    read: Generated<boolean>;
    unacknowledged: Generated<boolean>;
  };
  chases: {
    submissionId: string;
    orgId: string;
    priority: 'high' | 'critical';
    since: Timestamp;
    firstOccasion: number;
    stalledIn: string | null;
  };
}

export type DeliveryRow = Selectable<AlertTables['deliveries']>;
