import type {
  Field,
  Membership,
  OrgChart,
  Status,
  Submission,
  SubmissionDetail,
  TaskDetail,
  TaskEvent,
  Template,
} from '@crewline/domain';

interface OnThisDevice {
  status: Status | 'queued';
  /** It shows a report or an action of mine that the server does not have yet. */
  unsent?: boolean;
  /** The server refused the report, or something that I did to it. */
  needsAttention?: boolean;
}

/** A record as I should see it: the server's, with what is in my outbox laid over it. */
type Shown<Base extends Submission> = Omit<Base, 'status'> & OnThisDevice;
export type ShownRecord = Shown<Submission>;
export type ShownDetail = Omit<Shown<SubmissionDetail>, 'tasks'> & {
  tasks: ShownTask[];
};

/** While it is `unsent`, its `photoKeys` are ids of files on this device. */
export type ShownTaskEvent = TaskEvent & Pick<OnThisDevice, 'unsent'>;
/** The same for a task. One that is known only from a list has none of the server's `events`. */
export interface ShownTask extends TaskDetail, Omit<OnThisDevice, 'status'> {
  events: ShownTaskEvent[];
}

export interface Viewer {
  me: Pick<Membership, 'orgId' | 'memberId' | 'name' | 'roles'>;
  chart: OrgChart | undefined;
  /** The live versions, which can make a queued report confidential. */
  forms?: readonly Template[];
}

/** For a record whose history the server has not given. */
export function withoutHistory(
  fields: Field[],
): Required<Omit<SubmissionDetail, keyof Submission>> {
  return {
    fields,
    events: [],
    comments: [],
    tasks: [],
    deliveries: [],
    skipped: [],
    news: [],
    reassignments: [],
    nextAlert: null,
    smallCopies: [],
    authorHasLeft: false,
    authorContact: {email: '', phone: null},
  };
}
