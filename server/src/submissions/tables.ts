import type {Answers, Priority, Status, StatusEvent} from '@crewline/domain';
import type {Generated, Selectable} from 'kysely';
import type {Json, Timestamp} from '../db/columns';

export interface SubmissionTables {
  submissions: {
    id: string;
    /** Null until it is stored, and while it is in a search backlog. */
    number: number | null;
    orgId: string;
    templateId: string;
    templateVersion: number;
    unitId: string;
    originUnitId: string;
    authorId: string;
    handlerId: string | null;
    createdAt: Timestamp;
    filledAt: Timestamp;
    submittedAt: Timestamp;
    updatedAt: Timestamp;
    waitingSince: Timestamp | null;
    respondedAt: Timestamp | null;
    closedAt: Timestamp | null;
    priority: Priority;
    status: Status;
    overdue: Generated<boolean>;
    openTasks: Generated<number>;
    clockSuspect: Generated<boolean>;
    confidential: Generated<boolean>;
    filedItself: Generated<boolean>;
    wellbeing: number | null;
    contentHash: Buffer;
    answers: Json<Answers>;
  };
  statusEvents: {
    id: string;
    submissionId: string;
    position: Generated<number>;
    action: StatusEvent['action'];
    fromStatus: StatusEvent['from'];
    toStatus: Status;
    priority: Priority;
    byMemberId: string;
    at: Timestamp;
    note: string | null;
    fromUnitId: string | null;
    toUnitId: string | null;
    levelsSkipped: Generated<number>;
  };
  searchBacklogs: {
    orgId: string;
    total: number;
    remaining: number;
    reachedAt: Timestamp;
  };
  refusedReports: {
    orgId: string;
    memberId: string;
    id: string;
    unitId: string | null;
    templateName: string | null;
    confidential: Generated<boolean>;
    refusedAt: Timestamp;
    dismissed: Generated<boolean>;
  };
  comments: {
    id: string;
    submissionId: string;
    position: Generated<number>;
    authorId: string;
    text: string;
    at: Timestamp;
    late: Generated<boolean>;
  };
}

export type SubmissionRow = Selectable<SubmissionTables['submissions']>;
