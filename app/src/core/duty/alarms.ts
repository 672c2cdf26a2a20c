import type {Cancel} from '../../api/runtime';
import {ignore, stopAll} from '../../api/store';
import type {DutyParts, DutyPerson, RecordPush} from './dutyPerson';
import {lookUp, type Offer} from './lookUp';
import {unsentActions, type Responses} from './responses';
import type {DutyConnection} from './stayConnected';

/** Brings back a notification that was swiped away, and a tone that Android 7 and 8 play only once. */
const REPEAT_MS = 20_000;

export interface StoredAlarm {
  push: RecordPush;
  offer?: Offer;
}

interface AlarmParts {
  connection: DutyConnection;
  responses: Responses;
  /** Those that were sounding when the program last ended. */
  earlier: StoredAlarm[];
  save(sounding: StoredAlarm[]): void;
}

/** Critical alerts that sound until they are answered, one for each record. */
export interface Alarms {
  count(): number;
  /** Rejects if it could not sound. */
  raise(push: RecordPush): Promise<void>;
  silence(submissionId: string): void;
  answer(submissionId: string, how: 'tap' | 'button'): Promise<void>;
  stop(): void;
}

interface Alarm extends StoredAlarm {
  /** Actions that were queued before it came, and so are no answer to it. */
  olderIds?: string[];
  cancelRepeat?: Cancel;
}

export function createAlarms(
  {core, service, runtime}: DutyParts,
  person: DutyPerson,
  {connection, responses, earlier, save}: AlarmParts,
): Alarms {
  const byRecord = new Map<string, Alarm>();
  const all = (): Alarm[] => [...byRecord.values()];
  const isSounding = (alarm: Alarm): boolean =>
    byRecord.get(alarm.push.submissionId) === alarm;
  const store = (): void => save(all().map(({push, offer}) => ({push, offer})));

  function sound(alarm: Alarm): Promise<void> {
    return person.inTurn(async t => {
      if (!isSounding(alarm)) return;
      // Behind the lock, anyone could press it in their name.
      const action = person.isPresent() ? alarm.offer?.action : undefined;
      await service.sound(
        person.asShown(alarm.push, t),
        action && t(`submissions:action.${action}`),
      );
    });
  }

  function end(alarm: Alarm | undefined): void {
    if (!alarm || !isSounding(alarm)) return;
    alarm.cancelRepeat?.();
    byRecord.delete(alarm.push.submissionId);
    store();
    person.inTurn(() => service.silence(alarm.push.deliveryId)).catch(ignore);
  }

  /** With no answer from the server, it sounds on. */
  async function review(alarm: Alarm): Promise<void> {
    const found = await lookUp(person, alarm.push, alarm.offer).catch(ignore);
    if (!found || !isSounding(alarm)) return;

    const {waiting, handler, offer} = found;
    const wasEscalatedPast = alarm.offer && !offer;
    if (!waiting || wasEscalatedPast) {
      end(alarm);
      if (handler?.isThem) return;
      const name = handler?.name;
      await person.leaveNote(alarm.push, 'low', t =>
        name ? t('duty.note.taken', {name}) : t('duty.note.over'),
      );
    } else if (offer !== alarm.offer) {
      const isNewButton = offer?.action !== alarm.offer?.action;
      alarm.offer = offer;
      store();
      if (isNewButton) sound(alarm).catch(ignore);
    }
  }

  /** It asks each time, because no event tells of another organisation's records, or of unreadable ones. */
  function repeat(alarm: Alarm): void {
    void review(alarm);
    alarm.cancelRepeat = runtime.after(REPEAT_MS, () => {
      sound(alarm).catch(ignore);
      repeat(alarm);
    });
  }

  async function raise(push: RecordPush, offer?: Offer): Promise<void> {
    const before = byRecord.get(push.submissionId);
    if (before?.push.deliveryId === push.deliveryId) return sound(before);
    end(before);
    const alarm: Alarm = {push, offer};
    byRecord.set(push.submissionId, alarm);
    store();
    endThoseActedOn();
    repeat(alarm);
    // The note of how its last alarm ended no longer holds.
    person.inTurn(() => service.dismiss(push.submissionId)).catch(ignore);
    try {
      await sound(alarm);
    } catch (error) {
      end(alarm);
      throw error;
    }
  }

  function endThoseActedOn(): void {
    for (const alarm of all()) {
      const {orgId, submissionId} = alarm.push;
      const outbox = person.memberIn(orgId)?.outbox;
      if (!outbox || outbox.get().status === 'loading') continue;
      const ids = unsentActions(outbox, submissionId).map(({id}) => id);
      const olderIds = (alarm.olderIds ??= ids);
      if (ids.some(id => !olderIds.includes(id))) end(alarm);
    }
  }

  for (const {push, offer} of earlier) raise(push, offer).catch(ignore);
  return {
    count: () => byRecord.size,
    raise,
    silence: submissionId => end(byRecord.get(submissionId)),
    async answer(submissionId, how) {
      const alarm = byRecord.get(submissionId);
      if (!alarm) return;
      // Behind the lock it may be anyone, and they have read nothing.
      if (person.account() && !person.isPresent()) return sound(alarm);
      end(alarm);
      if (how === 'button')
        await responses.send(person, alarm.push, alarm.offer);
    },
    stop: stopAll([
      connection.onEvent(event => {
        for (const alarm of all()) {
          const changed =
            event.type === 'submission.status' &&
            event.submissionId === alarm.push.submissionId;
          if (changed || event.type === 'refetch') void review(alarm);
        }
      }),
      // Locking and unlocking change what they show.
      core.session.subscribe(() =>
        all().forEach(alarm => void sound(alarm).catch(ignore)),
      ),
      core.outboxes.subscribe(endThoseActedOn),
      () => all().forEach(end),
    ]),
  };
}
