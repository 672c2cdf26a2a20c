import {exactKindOf, type Alert} from '@crewline/domain';
import type {DutyParts, DutyPerson, RecordPush} from './dutyPerson';
import {alertPageSchema, lookUp, unlessDenied} from './lookUp';

/** How far the corrected clock may be behind the server's. */
const CLOCK_SLACK_MS = 10_000;
const MOST_KEPT = 100;
/** As long as a push waits for a device. A record that is being chased has newer alerts. */
const OLDEST_MS = 24 * 3600_000;

/** When this phone last had a critical alert about each record, oldest first. */
export type Heard = [submissionId: string, atMs: number][];

/** The server offers a push only until one device confirms it, and that can be a browser left open at a desk. */
export interface MissedAlerts {
  noteHeard(submissionId: string): void;
  /** Finds the unread critical alerts that this phone has not had, on records that they can respond to. */
  catchUp(): Promise<void>;
}

interface MissedParts {
  earlier: Heard;
  save(heard: Heard): void;
  show(push: RecordPush): Promise<void>;
}

export function watchForMissed(
  {core: {session}, runtime}: DutyParts,
  person: DutyPerson,
  {earlier, save, show}: MissedParts,
): MissedAlerts {
  let heard = earlier;

  function isMissed({submissionId, priority, read, at}: Alert): boolean {
    const sinceMs = Date.parse(at) - CLOCK_SLACK_MS;
    return (
      priority === 'critical' &&
      !read &&
      session.now() - sinceMs < OLDEST_MS &&
      !heard.some(([id, atMs]) => id === submissionId && atMs >= sinceMs)
    );
  }

  async function recover(orgId: string, alert: Alert): Promise<void> {
    const push = await person.inTurn<RecordPush>(async t => ({
      type: 'push',
      deliveryId: runtime.newId(),
      orgId,
      submissionId: alert.submissionId,
      priority: 'critical',
      title: t('duty.missed', {form: alert.templateName}),
      body: t(`occasion.${exactKindOf(alert)}`, {unit: alert.unitName}),
    }));
    const {offer} = await lookUp(person, push);
    // Its push may have come meanwhile.
    if (offer && isMissed(alert)) await show(push);
  }

  async function catchUpIn(orgId: string): Promise<unknown> {
    const page = await person.memberIn(orgId)?.api.get({
      schema: alertPageSchema,
      path: '/alerts',
      query: {view: 'unacknowledged'},
    });
    const missed = page?.items.filter(isMissed) ?? [];
    return Promise.all(missed.map(alert => recover(orgId, alert)));
  }

  return {
    noteHeard(submissionId) {
      const others = heard.filter(([id]) => id !== submissionId);
      heard = [...others.slice(1 - MOST_KEPT), [submissionId, session.now()]];
      save(heard);
    },
    async catchUp() {
      const memberships = person.account()?.me.memberships ?? [];
      await Promise.all(
        memberships.map(({orgId}) => catchUpIn(orgId).catch(unlessDenied)),
      );
    },
  };
}
