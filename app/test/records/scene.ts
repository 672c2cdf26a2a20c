import {
  createOrgChart,
  fieldSchema,
  type Action,
  type Role,
  type Submission,
} from '@crewline/domain';
import {queuedAsRecord} from '../../src/core/outbox/commands/report';
import type {Viewer} from '../../src/core/shownRecord';
import type {
  QueuedReport,
  QueuedResponse,
} from '../../src/core/outbox/commands';

/** Minutes after midnight on 2 March in Auckland. */
export function at(minutes: number): string {
  return new Date(Date.UTC(2027, 2, 1, 11, minutes)).toISOString();
}

const chart = createOrgChart(
  [
    {id: 'hq', name: 'HQ', parentId: null},
    {id: 'region', name: 'North Region', parentId: 'hq'},
    {id: 'crew', name: 'Crew 4', parentId: 'region'},
    {id: 'yard', name: 'Yard', parentId: 'hq'},
  ].map(unit => ({...unit, orgId: 'org', archived: false})),
  [],
);

export function viewerWith(role: Role, unitId: string): Viewer {
  return {
    chart,
    me: {
      orgId: 'org',
      memberId: role,
      name: `The ${role}`,
      roles: [{role, unitId}],
    },
  };
}

const envelope = {v: 1, order: 1, queuedAt: at(10), attention: null} as const;

export const REFUSAL = {
  code: 'conflict',
  message: '',
  fields: {},
  details: {},
  fileIds: [],
};

export function queuedReport(id: string): QueuedReport {
  return {
    ...envelope,
    id,
    kind: 'report',
    form: {
      id: 'hazard',
      version: 1,
      name: 'Hazard',
      description: '',
      unitIds: ['hq'],
      defaultPriority: 'low',
      fields: [fieldSchema.parse({key: 'what', label: 'What?', type: 'text'})],
    },
    unitId: 'crew',
    answers: {what: 'Washout'},
    uploads: {},
    createdAt: at(5),
    draftRevision: 1,
  };
}

export function receivedRecord(
  id: string,
  changes: Partial<Submission> = {},
): Submission {
  const {unsent, needsAttention, ...record} = queuedAsRecord(
    queuedReport(id),
    viewerWith('worker', 'crew'),
  );
  return {
    ...record,
    status: 'submitted',
    waiting: true,
    waitingSince: at(10),
    ...changes,
  };
}

export function queuedAction(
  action: Action,
  fromUnitId = 'crew',
): QueuedResponse {
  return {
    ...envelope,
    id: `${action} at ${fromUnitId}`,
    kind: 'action',
    record: {id: 'a', templateName: 'Hazard', priority: 'low'},
    action,
    note: null,
    fromUnitId,
  };
}
