import {
  addDays,
  dayIn,
  instantIn,
  isSerious,
  isTaskOverdue,
  OPEN_STATUSES,
} from '@crewline/domain';
import {expect} from 'vitest';
import {ok} from '../../../test/support/http';
import type {SubmissionRow} from '../../src/submissions/tables';
import {TIME_ZONE, whoMayAct, type Person, type Workplace} from './workplace';
import type {World} from './world';

const LONGEST_GAP_MS = {critical: 3_600_000, high: 24 * 3_600_000};
const ASKS_FOR_RESPONSE =
  /no response yet|Waiting again|waiting for a response|New report|Escalated from/;

function insist(holds: unknown, {story}: Workplace, claim: string): void {
  if (!holds) expect.fail(`${claim}, after:\n${story.join('\n')}`);
}

function seriousAndOpen({records}: Workplace): SubmissionRow[] {
  return records.filter(
    ({priority, status}) =>
      isSerious(priority) && OPEN_STATUSES.includes(status),
  );
}

export async function readRecords({server, workplaces}: World): Promise<void> {
  const records = await server.database.db
    .selectFrom('submissions')
    .innerJoin('statusEvents', 'statusEvents.id', 'submissions.id')
    .selectAll('submissions')
    .orderBy('position')
    .execute();
  const tasks = await server.database.db
    .selectFrom('tasks')
    .innerJoin('taskEvents', 'taskEvents.id', 'tasks.id')
    .selectAll('tasks')
    .orderBy('position')
    .execute();
  for (const workplace of workplaces) {
    workplace.records = records.filter(({orgId}) => orgId === workplace.id);
    workplace.tasks = tasks.filter(({orgId}) => orgId === workplace.id);
  }
}

/** An open task has an open record, an active owner and a next reminder. */
function checkTasks(
  workplace: Workplace,
  dueAt: Map<string, string | null>,
  nowMs: number,
): void {
  const inThreeDays = addDays(dayIn(TIME_ZONE, nowMs), 3);
  for (const record of workplace.records) {
    const open = workplace.tasks.filter(
      ({submissionId, state}) => submissionId === record.id && state === 'open',
    );
    insist(
      record.openTasks === open.length,
      workplace,
      `${record.id} miscounts its tasks`,
    );
    for (const {id, ownerId, unitId, dueOn} of open) {
      const has = (holds: unknown, what: string) =>
        insist(holds, workplace, `task ${id} lacks ${what}`);
      const latest = [addDays(dueOn, 1), inThreeDays].sort()[1]!;
      has(OPEN_STATUSES.includes(record.status), 'an open record');
      has(unitId === record.unitId, 'its record’s unit');
      has(
        workplace.people.find(one => one.id === ownerId)!.active,
        'an active owner',
      );
      has(
        Date.parse(dueAt.get(record.id) ?? '') <=
          instantIn(TIME_ZONE, latest, 7),
        'a next reminder in time',
      );
    }
  }
}

/** Since that many emails had gone, each overdue task's owner has been reminded of it. */
export function checkReminded(
  {server, workplaces}: World,
  since: number,
): void {
  const today = dayIn(TIME_ZONE, server.clock.now().getTime());
  const mails = server.mailer.sent.slice(since);
  for (const workplace of workplaces)
    for (const task of workplace.tasks.filter(one =>
      isTaskOverdue(one, today),
    )) {
      const {email, optIn} = workplace.people.find(
        ({id}) => id === task.ownerId,
      )!;
      const went = mails.some(
        ({to, text}) => to === email && text.includes(task.id),
      );
      insist(
        went === optIn.email,
        workplace,
        `task ${task.id} reminded its owner: ${went}`,
      );
    }
}

/** An open serious record has an active person who may act on it, or a next alert. */
export async function checkTheRule({server, workplaces}: World): Promise<void> {
  const timers = await server.database.db
    .selectFrom('alertTimers')
    .select(['submissionId', 'dueAt'])
    .execute();
  const dueAt = new Map(timers.map(timer => [timer.submissionId, timer.dueAt]));
  for (const workplace of workplaces) {
    checkTasks(workplace, dueAt, server.clock.now().getTime());
    for (const {id, handlerId, unitId, priority} of seriousAndOpen(workplace)) {
      if (handlerId) {
        const mayAct = whoMayAct(workplace, unitId).some(
          one => one.id === handlerId,
        );
        insist(mayAct, workplace, `${id} is with someone who may not act`);
      } else if (workplace.isChasing && isSerious(priority)) {
        const inMs =
          Date.parse(dueAt.get(id) ?? '') - server.clock.now().getTime();
        insist(
          inMs <= LONGEST_GAP_MS[priority],
          workplace,
          `${id} has no next alert in time`,
        );
      }
    }
  }
}

/** Each call judges what has been sent since the last, against how things stand. */
export function watchForStale({server, workplaces}: World): () => void {
  const seen = {email: 0, sms: 0};
  const mornings = new Map<string, string>();
  const senders = {email: server.mailer, sms: server.smsSender};
  const byAddress = new Map(
    workplaces.flatMap(workplace =>
      workplace.people.flatMap(person =>
        [person.email, person.phone].map(
          to => [to, {workplace, person}] as const,
        ),
      ),
    ),
  );

  return () => {
    const today = dayIn(TIME_ZONE, +server.clock.now());
    // The clock has been set back, so those days will come again.
    for (const [key, day] of mornings) if (day > today) mornings.delete(key);
    for (const channel of ['email', 'sms'] as const) {
      for (const {to, text} of senders[channel].sent.slice(seen[channel])) {
        const {workplace, person} = byAddress.get(to)!;
        const record = workplace.records.find(({id}) => text.includes(id));
        const but = (holds: unknown, why: string) =>
          insist(
            holds,
            workplace,
            `"${text}" went to ${person.name}, but ${why}`,
          );
        but(person.active, 'they have left');
        const morning = /^Your reminders for .*/.exec(text)?.[0];
        const task = workplace.tasks.find(({id}) => text.includes(id));
        if (morning || task)
          but(channel === 'email' && person.optIn.email, 'they opted out');
        if (morning) {
          but(!mornings.has(to + morning), 'they had one that day');
          mornings.set(to + morning, today);
          continue;
        }
        if (task)
          but(
            /due /i.test(text) ===
              (task.state === 'open' && task.ownerId === person.id),
            'that is not how the task stands',
          );
        if (!record) continue;
        but(
          person.optIn[channel] || record.priority === 'critical',
          'they opted out',
        );
        but(
          channel === 'email' || isSerious(record.priority),
          'it is not serious',
        );
        but(record.status !== 'withdrawn', 'it is withdrawn');
        but(
          Boolean(record.waitingSince) === ASKS_FOR_RESPONSE.test(text),
          'that is not how it stands',
        );
      }
      seen[channel] = senders[channel].sent.length;
    }
  };
}

/**
 * Where someone who may act on a waiting record `counts`, one who may has been reached. And no
 * history says that an email was sent which the mail server never took.
 */
export async function checkReached(
  {server, workplaces}: World,
  counts: (
    person: Person,
    record: SubmissionRow,
    workplace: Workplace,
  ) => boolean,
): Promise<void> {
  const sent = await server.database.db
    .selectFrom('deliveries')
    .innerJoin(
      'alertTimers',
      'alertTimers.submissionId',
      'deliveries.submissionId',
    )
    .select(['deliveries.submissionId', 'memberId', 'channel'])
    .where('state', '=', 'sent')
    .whereRef('occasion', '>=', 'firstOccasion')
    .execute();
  for (const workplace of workplaces) {
    for (const record of seriousAndOpen(workplace).filter(
      one => one.waitingSince,
    )) {
      const told = sent.filter(({submissionId}) => submissionId === record.id);
      const mayAct = whoMayAct(workplace, record.unitId);
      const isOwed = mayAct.some(
        person =>
          person.id !== record.authorId && counts(person, record, workplace),
      );
      const isReached = mayAct.some(({id}) =>
        told.some(({memberId}) => memberId === id),
      );
      insist(
        isReached || !isOwed,
        workplace,
        `${record.id} has reached nobody who may act`,
      );

      for (const {memberId} of told.filter(
        ({channel}) => channel === 'email',
      )) {
        const {email} = workplace.people.find(({id}) => id === memberId)!;
        const went = server.mailer.sent.some(
          ({to, text}) => to === email && text.includes(record.id),
        );
        insist(went, workplace, `${record.id} claims an email to ${email}`);
      }
    }
  }
}

/** What the rule promises is also what people are shown. */
export async function checkShown(workplace: Workplace): Promise<void> {
  for (const {id} of seriousAndOpen(workplace)) {
    const {handlerId, nextAlert} = await ok(
      workplace.admin.org.get(`/submissions/${id}`),
    );
    const isCovered = handlerId || nextAlert?.memberNames.length;
    insist(
      isCovered || !workplace.isChasing,
      workplace,
      `${id} shows no next alert`,
    );
  }
}
