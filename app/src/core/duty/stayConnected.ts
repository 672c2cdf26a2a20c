import type {PushMessage} from '@crewline/domain';
import {createLive, type Live, type LiveEvent} from '../../api/live/createLive';
import {
  createEmitter,
  createStore,
  ignore,
  stopAll,
  type Watched,
} from '../../api/store';
import type {PushGateway, Unsubscribe} from '../../device/ports';
import type {Account} from '../people/session';
import type {DutyParts, DutyPerson} from './dutyPerson';

export interface DutyConnection extends Pick<Live, 'onEvent' | 'confirmPush'> {
  gateway: PushGateway;
  connected: Watched<boolean>;
  /** Asks for pushes, if the device may now show them. */
  register(): void;
  stop(): void;
}

/** Shares the screens' connection. Before they have opened, and while they are locked, it has its own. */
export function stayConnected(
  {core: {session, foreground, sendAll}, device, runtime}: DutyParts,
  person: DutyPerson,
): DutyConnection {
  const pushes = createEmitter<PushMessage>();
  const events = createEmitter<LiveEvent>();
  const gateway = device.createPushGateway({onPush: pushes.on});
  const connected = createStore(false);
  /** The screens' connection, or the organisation that ours is to. */
  let source: Live | string | undefined;
  let present: Live | undefined;
  let leave: Unsubscribe = ignore;

  function register(): void {
    gateway.register().then(present?.setPushToken, ignore);
  }

  function listenTo(live: Live): Unsubscribe {
    const follow = (): void => connected.set(live.get() === 'live');
    present = live;
    follow();
    register();
    return stopAll([
      live.subscribe(follow),
      live.onPush(pushes.emit),
      live.onEvent(events.emit),
    ]);
  }

  function openOwn({client, serverUrl}: Account, orgId: string): Unsubscribe {
    const live = createLive(client, orgId, runtime);
    return stopAll([
      listenTo(live),
      live.onEvent(({type}) => {
        if (type === 'refetch' || type === 'organisation.changed')
          session.refreshMe().catch(ignore);
        if (type === 'refetch') sendAll().catch(ignore);
      }),
      live.start(),
      device.network.watch(serverUrl, live.setOnline),
    ]);
  }

  function choose(): void {
    const account = person.account();
    const wanted =
      account &&
      (foreground.get().workspace?.live ?? person.membership().orgId);
    if (wanted === source) return;
    source = wanted;
    leave();
    if (!wanted) leave = ignore;
    else if (typeof wanted === 'string') leave = openOwn(account, wanted);
    else leave = listenTo(wanted);
  }

  choose();
  return {
    gateway,
    connected,
    register,
    onEvent: events.on,
    confirmPush: deliveryId => present?.confirmPush(deliveryId),
    stop: stopAll([
      foreground.subscribe(choose),
      session.holder.subscribe(choose),
      () => leave(),
    ]),
  };
}
