import {
  holdsAnyRole,
  RESPONDING_ROLES,
  type Me,
  type Membership,
  type PushMessage,
} from '@crewline/domain';
import type {TFunction} from 'i18next';
import type {Runtime} from '../../api/runtime';
import type {Device, DutyService} from '../../device/ports';
import {loadI18n, preferredLanguage} from '../../i18n';
import type {Core} from '../createCore';
import type {Account} from '../people/createSession';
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

export type Translate = TFunction<['alerts', 'submissions']>;
export type DutyMember = MemberParts & {membership: Membership};

/** Whoever went on duty, as they stand now. */
export interface DutyPerson {
  /** Undefined once they have signed out or handed the device over. */
  account(): Account | undefined;
  membership(): Membership;
  memberIn(orgId: string): DutyMember | undefined;
  /** False while a shared device is locked. */
  isPresent(): boolean;
  /** Behind the lock, it says only whose it is. */
  asShown(push: PushMessage, t: Translate): PushMessage;
  /** Changes their notifications in their language, and in the order asked. */
  inTurn(change: (t: Translate) => Promise<void>): Promise<void>;
}

/** Without one, a person cannot be on duty. One connection brings the pushes of all their organisations. */
export function dutyMembership({memberships}: Me): Membership | undefined {
  return memberships.find(held => holdsAnyRole(held, RESPONDING_ROLES));
}

export function followPerson(
  {core: {session, member}, device}: DutyParts,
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
    isPresent() {
      session.lock.lockIfIdle();
      const state = session.get();
      return 'me' in state && state.signInId === signInId;
    },
    asShown(push, t) {
      if (person.isPresent()) return push;
      const {name} = person.membership();
      return {
        ...push,
        title: t('duty.locked.title', {name}),
        body: t('duty.locked.body'),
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
        await change(i18n.getFixedT(null, ['alerts', 'submissions']));
      }),
  };
  return person;
}
