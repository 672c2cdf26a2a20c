import {
  fingerprintOf,
  LIMITS,
  type Action,
  type Answers,
  type Submission,
} from '@crewline/domain';
import {sameJson} from '../../api/json';
import {ignore, until} from '../../api/store';
import {
  isReport,
  type OutboxItem,
  type QueuedReport,
  type QueuedResponse,
} from './commands';
import {recordLabelSchema} from './commands/command';
import type {Draft, Envelope} from './storage/format';
import type {MemberStorage, OutboxParts} from './storage/memberStorage';
import {createTaskQueue, type TaskQueue} from './taskQueue';

type Target = Pick<
  Submission,
  'id' | 'templateName' | 'priority' | 'unitId' | 'handlerId' | 'updatedAt'
>;

/** Each resolves with the item's id once it is on the device's storage, and rejects if storage fails. */
export interface Queue extends TaskQueue {
  report(draft: Draft, answers: Answers): Promise<string>;
  /** `record` is the record as the person saw it. */
  act(
    record: Target,
    action: Action,
    note?: string,
    toUnitId?: string,
  ): Promise<string>;
  comment(record: Target, text: string): Promise<string>;
}

export function createQueue(
  {runtime, now}: OutboxParts,
  storage: MemberStorage,
): Queue {
  const {items, dropLeftoverDraft} = storage;
  let lastOrder = 0;
  items.onChange(id => {
    lastOrder = Math.max(lastOrder, items.get(id)?.order ?? 0);
  });

  function envelope(id = runtime.newId()): Envelope {
    lastOrder = Math.max(lastOrder + 1, runtime.now());
    const queuedAt = new Date(now()).toISOString();
    return {v: 1, id, order: lastOrder, queuedAt, attention: null};
  }

  async function add(item: OutboxItem): Promise<string> {
    await items.change(item.id, () => item);
    return item.id;
  }

  async function report(draft: Draft, answers: Answers): Promise<string> {
    const {id, form, unitId, createdAt, revision} = draft;
    const item: QueuedReport = {
      ...envelope(id),
      kind: 'report',
      form,
      fingerprint: fingerprintOf(form.fields),
      unitId,
      answers,
      uploads: {},
      createdAt,
      clockSuspect: Math.abs(now() - runtime.now()) > LIMITS.futureToleranceMs,
      draftRevision: revision,
      neverSent: true,
    };
    const held = await items.change(id, stored => (stored ? undefined : item));
    const same =
      isReport(held) &&
      sameJson([held.unitId, held.answers], [unitId, answers]);
    // A queued report is frozen, so other answers from a second tab become a report of their own.
    const queuedId = same ? id : await add({...item, id: runtime.newId()});
    // The report is safe now, so the confirmation does not wait for a second write to the disk.
    dropLeftoverDraft(item).catch(ignore);
    return queuedId;
  }

  /** The clock may have gone back, so a response's place is known only once earlier items are read. */
  async function nextEnvelope(): Promise<Envelope> {
    await until(items.status, status => status !== 'loading');
    return envelope();
  }

  async function responseTo(
    record: Target,
  ): Promise<Envelope & Pick<QueuedResponse, 'record' | 'seenAt'>> {
    return {
      ...(await nextEnvelope()),
      record: recordLabelSchema.parse(record),
      seenAt: record.updatedAt,
    };
  }

  return {
    ...createTaskQueue(storage, nextEnvelope, add),
    report,
    act: async (record, action, note, toUnitId) =>
      add({
        ...(await responseTo(record)),
        kind: 'action',
        action,
        note: note?.trim() || null,
        fromUnitId: record.unitId,
        toUnitId,
        fromHandlerId: record.handlerId,
      }),
    comment: async (record, text) =>
      add({...(await responseTo(record)), kind: 'comment', text}),
  };
}
