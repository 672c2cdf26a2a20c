import type {PushMessage} from '@crewline/domain';
import {sameJson} from '../../api/json';
import type {Cancel} from '../../api/runtime';
import {ignore, stopAll} from '../../api/store';
import {showPushes} from '../../lib/showPushes';
import {createAlarms, type Alarms, type StoredAlarm} from './alarms';
import type {DutyParts, DutyPerson} from './dutyPerson';
import {watchForMissed, type Heard} from './missedAlerts';
import type {Responses} from './responses';
import {stayConnected} from './stayConnected';

/** The system's notification settings can change with no screen open. */
const RECHECK_MS = 60_000;

interface Memory {
  alarms: StoredAlarm[];
  heard: Heard;
}

interface ShiftParts {
  responses: Responses;
  /** As the program left it when it last ended. */
  earlier: Memory;
  save(change: Partial<Memory>): void;
}

export interface Shift {
  alarms: Alarms;
  /** Their sign-in has ended under an alarm, which has yet to wake them. */
  mustSoundOn(): boolean;
  /** Someone who did not switch it off is told, since they may be counting on it. */
  stop(how: {unasked: boolean}): Promise<void>;
}

/** One person's time on duty in this run of the program. Rejects if the system will not run the service. */
export async function startShift(
  parts: DutyParts,
  person: DutyPerson,
  {responses, earlier, save}: ShiftParts,
): Promise<Shift> {
  const {core, device, service, runtime} = parts;
  const connection = stayConnected(parts, person);
  const alarms = createAlarms(parts, person, {
    connection,
    responses,
    earlier: earlier.alarms,
    save: sounding => save({alarms: sounding}),
  });
  const missed = watchForMissed(parts, person, {
    earlier: earlier.heard,
    save: heard => save({heard}),
    show,
  });
  let running = true;
  let wasPresent = person.isPresent();
  let catchUpFailed = false;
  let shownStatus: unknown;
  let cancelRecheck: Cancel = runtime.after(RECHECK_MS, recheck);

  async function state(): Promise<
    'ended' | 'blocked' | 'connected' | 'notConnected'
  > {
    const obstacle = await service.findObstacle().catch(ignore);
    if (!person.account()) return 'ended';
    if (obstacle === 'notifications') return 'blocked';
    return connection.connected.get() ? 'connected' : 'notConnected';
  }

  function showStatus(): Promise<void> {
    return person.inTurn(async t => {
      const status = t(`duty.${await state()}`, {returnObjects: true});
      if (!running || sameJson(status, shownStatus)) return;
      await service.run(status);
      shownStatus = status;
    });
  }

  async function show(push: PushMessage): Promise<void> {
    if (!running) return;
    const {priority, submissionId} = push;
    // Now, since a lock clears what was shown before it.
    core.session.lock.lockIfIdle();
    const asUsual = (): Promise<void> =>
      person.inTurn(t => device.notifications.show(person.asShown(push, t)));
    if (priority !== 'critical' || !submissionId || push.isComment)
      return asUsual();
    missed.noteHeard(submissionId);
    return alarms.raise({...push, submissionId}).catch(asUsual);
  }

  function catchUp(): void {
    catchUpFailed = false;
    missed.catchUp().catch(() => (catchUpFailed = true));
  }

  function recheck(): void {
    cancelRecheck = runtime.after(RECHECK_MS, recheck);
    connection.register();
    showStatus().catch(ignore);
    if (catchUpFailed && connection.connected.get()) catchUp();
  }

  function clearOnLeaving(): void {
    const isPresent = person.isPresent();
    if (wasPresent && !isPresent)
      person.inTurn(device.notifications.dismissAll).catch(ignore);
    wasPresent = isPresent;
  }

  const stopListening = stopAll([
    ...[connection.connected, core.session.holder].map(watched =>
      watched.subscribe(() => void showStatus().catch(ignore)),
    ),
    showPushes({
      gateway: connection.gateway,
      notifications: {show, dismissAll: device.notifications.dismissAll},
      // Nobody can say that a locked device is with its person, so the server goes on looking for someone.
      confirm: id => person.isPresent() && connection.confirmPush(id),
      stillSignedIn: () => person.account() !== undefined,
    }),
    connection.onEvent(({type}) => type === 'refetch' && catchUp()),
    core.session.subscribe(clearOnLeaving),
    () => cancelRecheck(),
    alarms.stop,
    connection.stop,
  ]);

  const stop: Shift['stop'] = ({unasked}) => {
    running = false;
    stopListening();
    return person.inTurn(t =>
      service.stop(
        unasked ? t('duty.ended', {returnObjects: true}) : undefined,
      ),
    );
  };

  try {
    await showStatus();
  } catch (error) {
    await stop({unasked: true});
    throw error;
  }
  if (connection.connected.get()) catchUp();
  return {
    alarms,
    stop,
    mustSoundOn: () => alarms.count() > 0 && person.wasShutOut(),
  };
}
