import {
  holdsAnyRole,
  pushMessageSchema,
  RESPONDING_ROLES,
  type Me,
  type Membership,
  type PushMessage,
} from '@crewline/domain';
import type {TFunction} from 'i18next';
import * as z from 'zod';
import type {Runtime} from '../../api/runtime';
import {ignore} from '../../api/store';
import type {Device, DutyService} from '../../device/ports';
import {loadI18n, preferredLanguage} from '../../i18n';
import type {Core} from '../createCore';
import type {Account} from '../people/session';
import type {MemberParts} from '../workspace';

export type DutyDevice = Pick<
  Device,
  | 'storage'
  | 'instances'
  | 'network'
  | 'languages'
  | 'notifications'
  | 'createPushGateway'
  | 'dutyService'
>;

export interface DutyParts {
  core: Core;
  device: DutyDevice;
  service: DutyService;
  runtime: Runtime;
}

export const recordPushSchema = pushMessageSchema.extend({
  submissionId: z.string(),
});
export type RecordPush = z.infer<typeof recordPushSchema>;

export type Translate = TFunction<['alerts', 'submissions', 'common']>;
export type DutyMember = MemberParts & {membership: Membership};

/** Whoever went on duty, as they stand now. */
export interface DutyPerson {
  /** Undefined once they have signed out or handed the device over. */
  account(): Account | undefined;
  membership(): Membership;
  memberIn(orgId: string): DutyMember | undefined;
  /** Fetches their memberships again. */
  refresh(): Promise<void>;
  /** False while a shared device is locked. */
  isPresent(): boolean;
  /** The server has ended their sign-in, so they may be asleep and know nothing of it. */
  wasShutOut(): boolean;
  /** Unless they are present, it says only whose it is. */
  asShown(push: PushMessage, t: Translate): PushMessage;
  /** Changes their notifications in their language, and in the order asked. */
  inTurn<Result>(change: (t: Translate) => Promise<Result>): Promise<Result>;
  /** Says how an alarm ended. A record has one note, under its own id. Low priority makes no sound. */
  leaveNote(
    push: RecordPush,
    priority: 'low' | 'high',
    body: (t: Translate) => string,
  ): Promise<void>;
}

/** Without one, a person cannot be on duty. One connection brings the pushes of all their organisations. */
export function dutyMembership({memberships}: Me): Membership | undefined {
  return memberships.find(held => holdsAnyRole(held, RESPONDING_ROLES));
}

export function followPerson(
  {core: {session, member}, device, service}: DutyParts,
  signInId: string,
  atStart: Membership,
): DutyPerson {
  const person: DutyPerson = {
    account() {
      const holder = session.holder.get();
      return holder?.signInId === signInId ? holder : undefined;
    },
    membership() {
      const me = person.account()?.me;
      return (me && dutyMembership(me)) ?? atStart;
    },
    memberIn(orgId) {
      const membership = person
        .account()
        ?.me.memberships.find(held => held.orgId === orgId);
      const parts = membership && member(signInId, membership.memberId);
      return parts && {...parts, membership};
    },
    refresh: session.refreshMe,
    isPresent() {
      session.lock.lockIfIdle();
      const state = session.get();
      return 'me' in state && state.signInId === signInId;
    },
    wasShutOut() {
      const state = session.get();
      if (state.status === 'signedOut') return state.expired;
      return (
        state.status === 'locked' &&
        state.people.some(one => one.signInId === signInId && one.needsSignIn)
      );
    },
    asShown(push, t) {
      if (person.isPresent()) return push;
      const {name} = person.membership();
      return {
        ...push,
        title: t('duty.locked.title', {name}),
        body: t(person.account() ? 'duty.locked.body' : 'duty.locked.signIn'),
      };
    },
    inTurn: change =>
      device.instances.exclusive('duty notifications', async () => {
        const i18n = await loadI18n(
          preferredLanguage([
            person.membership().language,
            ...device.languages(),
          ]),
        );
        return change(
          i18n.getFixedT(null, ['alerts', 'submissions', 'common']),
        );
      }),
    leaveNote: (push, priority, body) =>
      person
        .inTurn(async t => {
          const deliveryId = push.submissionId;
          // One that merely replaced another would make no sound.
          await service.dismiss(deliveryId);
          if (person.account())
            await device.notifications.show(
              person.asShown({...push, deliveryId, priority, body: body(t)}, t),
            );
        })
        .catch(ignore),
  };
  return person;
}
