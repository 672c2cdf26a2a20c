import type {Membership, PushMessage} from '@crewline/domain';
import {sameJson} from '../../api/json';
import {ignore, stopAll} from '../../api/store';
import {showPushes} from '../../lib/showPushes';
import type {Account} from '../people/createSession';
import {createAlarms, type Alarms, type AlarmStorage} from './alarms';
import {followPerson, type DutyParts} from './dutyPerson';
import {stayConnected} from './stayConnected';

export interface Shift {
  alarms: Alarms;
  /** Someone who did not switch it off is told, since they may be counting on it. */
  stop(how: {unasked: boolean}): Promise<void>;
}

/** One person's time on duty in this run of the program. Rejects if the system will not run the service. */
export async function startShift(
  parts: DutyParts,
  {signInId}: Account,
  membership: Membership,
  storage: AlarmStorage,
): Promise<Shift> {
  const {core, device, service} = parts;
  const person = followPerson(parts, signInId, membership);
  const connection = stayConnected(parts, person);
  const alarms = createAlarms(parts, person, connection, storage);
  let running = true;
  let shownStatus: unknown;

  function showStatus(): Promise<void> {
    return person.inTurn(async t => {
      const state = connection.connected.get() ? 'connected' : 'notConnected';
      const status = t(`duty.${state}`, {returnObjects: true});
      if (!running || sameJson(status, shownStatus)) return;
      await service.run(status);
      shownStatus = status;
    });
  }

  function show(push: PushMessage): Promise<void> {
    const {priority, submissionId} = push;
    const asUsual = (): Promise<void> =>
      person.inTurn(t => device.notifications.show(person.asShown(push, t)));
    return priority === 'critical' && submissionId && !push.isComment
      ? alarms.raise({...push, submissionId}).catch(asUsual)
      : asUsual();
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
  return {alarms, stop};
}
