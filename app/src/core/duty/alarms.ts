import type {PushMessage} from '@crewline/domain';
import type {Cancel} from '../../api/runtime';
import {ignore, stopAll} from '../../api/store';
import {isAction} from '../outbox/commands';
import type {Outbox} from '../outbox/createOutbox';
import type {DutyParts, DutyPerson, Translate} from './dutyPerson';
import {lookUp, type Offer} from './lookUp';
import type {DutyConnection} from './stayConnected';

/** Brings back a notification that was swiped away, and a tone that Android 7 and 8 play only once. */
const REPEAT_MS = 20_000;

type RecordPush = PushMessage & {submissionId: string};

export interface AlarmStorage {
  /** Those that were sounding when the program last ended. */
  earlier: RecordPush[];
  save(sounding: RecordPush[]): void;
}

/** Critical alerts that sound until they are answered, one for each record. */
export interface Alarms {
  /** Rejects if it could not sound. */
  raise(push: RecordPush): Promise<void>;
  silence(submissionId: string): void;
  /** Does what its button says, through the outbox. */
  respond(submissionId: string): Promise<void>;
  stop(): void;
}

interface Alarm {
  push: RecordPush;
  offer?: Offer;
  cancelRepeat?: Cancel;
}

function isAccepted(outbox: Outbox, itemId: string): Promise<boolean> {
  let stop = ignore;
  return new Promise<boolean>(resolve => {
    stop = stopAll([
      outbox.onReceipt(({item}) => item.id === itemId && resolve(true)),
      outbox.subscribe(() => {
        const {responses} = outbox.get();
        if (responses.some(({item}) => item.id === itemId && item.attention))
          resolve(false);
      }),
    ]);
  }).finally(stop);
}

export function createAlarms(
  {core, device, service, runtime}: DutyParts,
  person: DutyPerson,
  connection: DutyConnection,
  {earlier, save}: AlarmStorage,
): Alarms {
  const byRecord = new Map<string, Alarm>();
  const all = (): Alarm[] => [...byRecord.values()];
  const isSounding = (alarm: Alarm): boolean =>
    byRecord.get(alarm.push.submissionId) === alarm;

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

  /** Leaves word of how it ended. Low priority makes no sound. */
  function leaveNote(
    {push}: Alarm,
    priority: 'low' | 'high',
    body: (t: Translate) => string,
  ): void {
    person
      .inTurn(async t => {
        if (person.account())
          await device.notifications.show(
            person.asShown({...push, priority, body: body(t)}, t),
          );
      })
      .catch(ignore);
  }

  function end(alarm: Alarm | undefined): void {
    if (!alarm || !isSounding(alarm)) return;
    alarm.cancelRepeat?.();
    byRecord.delete(alarm.push.submissionId);
    save(all().map(({push}) => push));
    person.inTurn(() => service.silence(alarm.push.deliveryId)).catch(ignore);
  }

  /** With no answer from the server, it sounds on. */
  async function review(alarm: Alarm): Promise<void> {
    const {orgId, submissionId} = alarm.push;
    const member = person.memberIn(orgId);
    const found =
      member && (await lookUp(member, submissionId, alarm.offer).catch(ignore));
    if (!found || !isSounding(alarm)) return;

    const {waiting, handler, offer} = found;
    const wasEscalatedPast = alarm.offer && !offer;
    if (!waiting || wasEscalatedPast) {
      end(alarm);
      if (handler?.id === member.membership.memberId) return;
      const name = handler?.name;
      leaveNote(alarm, 'low', t =>
        name ? t('duty.note.taken', {name}) : t('duty.note.over'),
      );
    } else {
      const isNewButton = offer?.action !== alarm.offer?.action;
      alarm.offer = offer;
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

  async function raise(push: RecordPush): Promise<void> {
    const before = byRecord.get(push.submissionId);
    if (before?.push.deliveryId === push.deliveryId) return sound(before);
    end(before);
    const alarm: Alarm = {push};
    byRecord.set(push.submissionId, alarm);
    save(all().map(one => one.push));
    repeat(alarm);
    try {
      await sound(alarm);
    } catch (error) {
      end(alarm);
      throw error;
    }
  }

  async function queueResponse(alarm: Alarm): Promise<boolean> {
    const {orgId, submissionId} = alarm.push;
    const member = person.isPresent() && person.memberIn(orgId);
    if (!member) return false;
    const offer =
      alarm.offer ?? (await lookUp(member, submissionId, undefined)).offer;
    if (!offer) return false;

    const {record, action} = offer;
    const itemId = await member.outbox.act(record, action);
    leaveNote(alarm, 'low', t => t('duty.note.unsent'));
    void isAccepted(member.outbox, itemId).then(accepted =>
      accepted
        ? leaveNote(alarm, 'low', t =>
            t(`submissions:toast.${action}`, {form: record.templateName}),
          )
        : leaveNote(alarm, 'high', t => t('duty.note.failed')),
    );
    return true;
  }

  function endThoseActedOn(): void {
    for (const alarm of all()) {
      const {orgId, submissionId} = alarm.push;
      const queued = person
        .memberIn(orgId)
        ?.outbox.get()
        .byRecord.get(submissionId);
      if (queued?.some(item => isAction(item) && !item.attention)) end(alarm);
    }
  }

  for (const push of earlier) raise(push).catch(ignore);
  return {
    raise,
    silence: submissionId => end(byRecord.get(submissionId)),
    async respond(submissionId) {
      const alarm = byRecord.get(submissionId);
      if (!alarm) return;
      end(alarm);
      if (!(await queueResponse(alarm).catch(() => false)))
        leaveNote(alarm, 'high', t => t('duty.note.failed'));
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
