import type {TaskEvent, TaskState} from '@crewline/domain';
import type {Generated, Selectable} from 'kysely';
import type {Timestamp} from '../../db/columns';

export interface TaskTables {
  tasks: {
    id: string;
    orgId: string;
    submissionId: string;
    originUnitId: string;
    /** Follows its record's while the task is open. */
    unitId: string;
    ownerId: string;
    givenById: string;
    createdAt: Timestamp;
    updatedAt: Timestamp;
    remindedAt: Timestamp;
    overdueSteps: number;
    dueOn: string;
    state: TaskState;
    text: string;
  };
  taskEvents: {
    id: string;
    taskId: string;
    position: Generated<number>;
    byMemberId: string | null;
    at: Timestamp;
    ownerId: string;
    dueOn: string;
    late: boolean;
    action: TaskEvent['action'];
    note: string | null;
    photoKeys: string[];
  };
}

export type TaskRow = Selectable<TaskTables['tasks']>;
export type TaskEventRow = Omit<
  Selectable<TaskTables['taskEvents']>,
  'position'
>;
