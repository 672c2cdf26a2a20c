import * as z from 'zod';
import {ignore, until} from '../../api/store';
import {discreetName} from '../../lib/discreetName';
import {createCollection} from '../collection';
import {isAction} from '../outbox/commands';
import type {QueuedAction} from '../outbox/commands/action';
import type {Outbox} from '../outbox/createOutbox';
import {
  followPerson,
  recordPushSchema,
  type DutyParts,
  type DutyPerson,
  type RecordPush,
} from './dutyPerson';
import {lookUp, offerSchema, type Offer} from './lookUp';

const responseSchema = z.object({
  v: z.literal(1),
  signInId: z.string(),
  itemId: z.string(),
  push: recordPushSchema,
  offer: offerSchema,
});
type Response = z.infer<typeof responseSchema>;

/** Presses of an alarm's button. Each has a note that says how far it has got, on duty or not. */
export interface Responses {
  /** Through the outbox. */
  send(person: DutyPerson, push: RecordPush, known?: Offer): Promise<void>;
  /** Follows those that were unsent when the program last ended. */
  resume(): Promise<void>;
}

export function unsentActions(
  outbox: Outbox,
  submissionId: string,
): QueuedAction[] {
  const queued = outbox.get().byRecord.get(submissionId) ?? [];
  return queued.filter(isAction).filter(({attention}) => !attention);
}

async function isAccepted(
  person: DutyPerson,
  outbox: Outbox,
  {itemId, push}: Response,
): Promise<boolean> {
  const isUnsent = (): boolean =>
    unsentActions(outbox, push.submissionId).some(({id}) => id === itemId);
  await until(outbox, ({status}) => status === 'ready');
  if (!isUnsent()) return (await lookUp(person, push)).handler?.isThem ?? false;

  let stop = ignore;
  return new Promise<boolean>(resolve => {
    stop = outbox.onReceipt(({item}) => item.id === itemId && resolve(true));
    void until(outbox, () => !isUnsent()).then(() => resolve(false));
  }).finally(stop);
}

export function createResponses(parts: DutyParts): Responses {
  const stored = createCollection(parts.device, 'response/', responseSchema);
  const forget = ({itemId}: Response): Promise<unknown> =>
    stored.change(itemId, () => null);

  async function follow(person: DutyPerson, response: Response): Promise<void> {
    const {
      push,
      offer: {action, record},
    } = response;
    const outbox = person.memberIn(push.orgId)?.outbox;
    await (outbox && (await isAccepted(person, outbox, response))
      ? person.leaveNote(push, 'low', t =>
          t(`submissions:toast.${action}`, {
            form: discreetName(record, t('common:confidentialReport')),
          }),
        )
      : person.leaveNote(push, 'high', t => t('duty.note.failed')));
    await forget(response);
  }

  async function queue(
    ...[person, push, known]: Parameters<Responses['send']>
  ): Promise<Response | undefined> {
    const offer = known ?? (await lookUp(person, push)).offer;
    const signInId = person.account()?.signInId;
    const outbox = person.memberIn(push.orgId)?.outbox;
    if (!offer || !signInId || !outbox) return undefined;
    // The server would refuse a second, after a reminder, as too late.
    const same = unsentActions(outbox, push.submissionId).find(
      ({action}) => action === offer.action,
    );
    const itemId = same?.id ?? (await outbox.act(offer.record, offer.action));
    return {v: 1, signInId, itemId, push, offer};
  }

  return {
    async send(person, push, known) {
      const response = await queue(person, push, known).catch(ignore);
      if (!response)
        return person.leaveNote(push, 'high', t => t('duty.note.failed'));
      const noting = Promise.all([
        person.leaveNote(push, 'low', t => t('duty.note.unsent')),
        stored.change(response.itemId, () => response).catch(ignore),
      ]);
      follow(person, response).catch(ignore);
      await noting;
    },
    async resume() {
      await stored.load();
      const holder = parts.core.session.holder.get();
      for (const response of stored.all()) {
        const {signInId} = response;
        const membership =
          holder?.signInId === signInId && holder.me.memberships[0];
        (membership
          ? follow(followPerson(parts, signInId, membership), response)
          : forget(response)
        ).catch(ignore);
      }
    },
  };
}
