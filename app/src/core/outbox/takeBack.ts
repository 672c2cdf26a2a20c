import {ping} from '../../api/http/ping';
import {ignore} from '../../api/store';
import {isReport, type OutboxItem, type QueuedReport} from './commands';
import {withdrawalOf} from './commands/action';
import {TAKEN_BACK, Unsendable} from './commands/command';
import type {Queue} from './queue';
import type {Repairs} from './repairs';
import type {Sent} from './sent/createSent';
import type {MemberStorage, OutboxParts} from './storage/memberStorage';

const takenBack = (): Unsendable =>
  new Unsendable(TAKEN_BACK, 'Its author took it back.', []);

const stayed = (): Error => new Error('It is no longer waiting to be sent.');

export interface TakingBack {
  /**
   * `draft`: no request for it ever left. `withdrawal`: one may have, so a withdrawal is queued, and
   * it becomes a draft only if the server proves not to have it. `already`: one of those was done before.
   */
  takeBack(report: QueuedReport): Promise<'draft' | 'withdrawal' | 'already'>;
  /** The last step before a report's request. It rejects if the report must stay. */
  leave(item: OutboxItem): Promise<void>;
}

interface Neighbours
  extends Pick<Queue, 'act'>, Pick<Repairs, 'reopenAsDraft'> {
  sent: Sent;
  seemsOnline(): boolean;
}

/** Sending and taking back both change the stored report under its lock, so in any tab or run only one of them wins. */
export function createTakingBack(
  {device: {instances}, api, runtime}: OutboxParts,
  storage: MemberStorage,
  {act, reopenAsDraft, sent, seemsOnline}: Neighbours,
): TakingBack {
  const {prefix, items} = storage;
  /** Known here even if storage was too full to note it. */
  const left = new Set<string>();

  const inTurn = <Result>(id: string, task: () => Promise<Result>) =>
    instances.exclusive(`${prefix}takingBack/${id}`, task);

  items.onChange(id => {
    if (items.get(id)?.attention?.code === TAKEN_BACK)
      inTurn(id, () => reopenAsDraft(id)).catch(ignore);
  });

  const takeBack: TakingBack['takeBack'] = async report => {
    const {id, unitId} = report;
    const wasSent = (await storage.sent.read(id)) !== undefined;
    if (sent.isWithdrawn(id)) return 'already';
    const held = await items.change(id, item => {
      if (!isReport(item)) return undefined;
      return item.neverSent && !wasSent && !left.has(id)
        ? {...item, attention: takenBack().attention}
        : {...item, takenBack: true};
    });
    const withdrawal = withdrawalOf(report, runtime.newId());
    if (held?.attention?.code !== TAKEN_BACK) {
      await act(
        {
          ...withdrawal.record,
          unitId,
          handlerId: null,
          updatedAt: report.queuedAt,
        },
        'withdraw',
      );
      return 'withdrawal';
    }
    await reopenAsDraft(id);
    // In case it did leave, in a run that could not note that.
    await sent.keep(withdrawal).catch(ignore);
    return 'draft';
  };

  return {
    takeBack: report => inTurn(report.id, () => takeBack(report)),
    async leave({id}) {
      const item = items.get(id);
      if (!isReport(item)) throw stayed();
      if (item.takenBack || (item.lostByServer && sent.isWithdrawn(id)))
        throw takenBack();
      if (!item.neverSent) return;
      // A request with no answer may still have arrived. So with no signal, something else fails first.
      await api.credentials.accessToken();
      if (!seemsOnline()) await ping(api.transport);

      let stays = false;
      await items
        .change(id, stored => {
          stays = stored?.attention !== null;
          if (!stored || stays) return undefined;
          left.add(id);
          return {...stored, neverSent: false};
        })
        .catch(() => left.add(id));
      if (stays) throw stayed();
    },
  };
}
