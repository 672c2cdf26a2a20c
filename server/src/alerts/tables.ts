import type {
  AlertRule,
  Channel,
  Condition,
  Dormancy,
  FailureCause,
  OccasionKind,
  Priority,
  Reassignment,
  Role,
  StoredDeliveryState,
  TextAllowance,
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
  /** As a record's. Only the queue meets the rows of tasks, reminders, invites and codes. */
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
    state: Generated<StoredDeliveryState>;
    attempts: Generated<number>;
    cause: FailureCause | null;
    lastError: string | null;
    at: Timestamp;
    dueAt: Timestamp | null;
    offeredAt: Timestamp | null;
    sentAt: Timestamp | null;
    deliveredAt: Timestamp | null;
    triedAt: Timestamp | null;
    mayPass: Generated<boolean>;
    dismissed: Generated<boolean>;
    held: Generated<boolean>;
    textId: string | null;
    allowance: TextAllowance | null;
    replyCode: string | null;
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
  alertTimers: {
    submissionId: string;
    orgId: string;
    dueAt: Timestamp | null;
    since: Timestamp;
    priority: Priority;
    firstOccasion: Generated<number>;
    hasStepped: Generated<boolean>;
    reachedNobody: Generated<boolean>;
    chain: Generated<string>;
    dormancy: Dormancy | null;
    quietSince: Timestamp | null;
    quietSteps: Generated<number>;
  };
  alertSweeps: {orgId: string; revision: string | null};
  reassignments: {
    submissionId: string;
    position: Generated<number>;
    kind: Reassignment['kind'];
    memberId: string | null;
    fromUnitId: string;
    toUnitId: string;
    inherited: boolean;
    at: Timestamp;
  };
  channelFaults: {
    channel: Channel;
    since: Timestamp;
    cause: FailureCause;
    lastError: string;
  };
}

export type DeliveryRow = Selectable<AlertTables['deliveries']>;
