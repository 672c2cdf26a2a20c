import {
  prioritySchema,
  type Comment,
  type SubmissionDetail,
  type TaskDetail,
} from '@crewline/domain';
import * as z from 'zod';
import type {Api} from '../../../api/createApi';
import {isRefusal} from '../../../api/http/apiError';
import {loose} from '../../../api/http/loose';
import type {Runtime} from '../../../api/runtime';
import {UploadBlocked} from '../../../api/upload';
import type {FileStore} from '../../../device/ports';
import type {ShownRecord, ShownTask, Viewer} from '../../shownRecord';
import {envelopeSchema, type Attention} from '../storage/format';

/** Enough of a record to name it in the outbox. */
export const recordLabelSchema = z.object({
  id: z.string(),
  templateName: z.string(),
  confidential: z.boolean().optional(),
  priority: loose(prioritySchema),
});

export const taskLabelSchema = z.object({id: z.string(), text: z.string()});

/** What every item about an existing record has. */
export const responseSchema = envelopeSchema.extend({
  record: recordLabelSchema,
  /** The record's `updatedAt` as the person saw it. */
  seenAt: z.string().optional(),
});

/** 1.0.0 stored no `seenAt`, but nothing after the item was queued can have been seen. */
export function seenAtOf(item: z.infer<typeof responseSchema>): string {
  return item.seenAt ?? item.queuedAt;
}

export interface Summary<Name> {
  record: z.infer<typeof recordLabelSchema>;
  /** The task that it is about, if any. */
  task?: z.infer<typeof taskLabelSchema>;
  /** What the person did, as the locale files name it. */
  name: Name;
  /** What they wrote. */
  words: string | null;
}

export interface UploadProgress {
  done: number;
  total: number;
  /** Of all the images, from 0 to 1. */
  fraction: number;
}

/**
 * `words` never wait for `pictures`. `spare` is no part of any record's news: it goes only
 * while nothing else on the device is waiting, and is not counted as unsent.
 */
export type Lane = 'words' | 'pictures' | 'spare';

export interface SendParts<Item> {
  api: Api;
  files: FileStore;
  runtime: Runtime;
  /** Stores how far it has got, for the next try. */
  note(change: Partial<Item>): Promise<void>;
  onProgress(progress: UploadProgress): void;
  /** The last step before a request that cannot be taken back. It rejects if the item must stay. */
  leave(): Promise<void>;
  /** Aborts when the item must give way. */
  signal: AbortSignal;
}

/** All that is particular to one kind of item in the outbox. */
export interface Command<Item, Name = string, Sequel = never> {
  /** As it is stored. Whatever one release stores must open in every later one. */
  schema: z.ZodType<Item>;
  /** Tiny, and may stop a chase, so it goes ahead of reports of its own priority. */
  goesFirst: boolean;
  /** By default `words`. */
  lane?(item: Item): Lane;
  summary(item: Item): Summary<Name>;
  /** The ids of the files that it holds. */
  files?(item: Item): string[];
  /** The item with these images left out. */
  without?(item: Item, fileIds: string[]): Item;
  /** Resolves with the body of a success, unread. */
  send(item: Item, parts: SendParts<Item>): Promise<unknown>;
  /** Whether the reply is Crewline's own, about the item with this id. Nothing else in it counts. */
  isReceipt(reply: unknown, id: string): boolean;
  /** What is still to send once it has been accepted. */
  sequel?(item: Item, parts: SendParts<Item>): Promise<Sequel | undefined>;
  /** A kind that has this is kept once sent, and goes like this to a restored server that lacks it. */
  again?(item: Item): Item;
  /** Whether this failure leaves it with nothing to do. */
  isMoot?(item: Item, error: unknown): boolean;
  /** What else that reply says, if this release can read it. */
  news(
    item: Item,
    reply: unknown,
  ): {record?: SubmissionDetail; comment?: Comment; task?: TaskDetail};
  /** Its record as it shows until the item is sent. Undefined when the device has none. */
  show?(
    item: Item,
    record: ShownRecord | undefined,
    viewer: Viewer,
  ): ShownRecord | undefined;
  /** The same for its task. */
  showTask?(
    item: Item,
    task: ShownTask | undefined,
    viewer: Viewer,
  ): ShownTask | undefined;
}

const namedSchema = z.object({id: z.string()});

export function hasId(reply: unknown, id: string): boolean {
  return namedSchema.safeParse(reply).data?.id === id;
}

const eventsSchema = z.object({events: z.array(z.unknown())});

export function hasEvent(reply: unknown, id: string): boolean {
  const events = eventsSchema.safeParse(reply).data?.events ?? [];
  return events.some(event => hasId(event, id));
}

/** The item cannot be sent with these images. */
export class Unsendable extends Error {
  readonly attention: Attention;

  constructor(code: string, message: string, fileIds: string[]) {
    super(message);
    this.attention = {code, message, fields: {}, details: {}, fileIds};
  }
}

/** Its author took it back, and it is on its way to being a draft. */
export const TAKEN_BACK = 'taken_back';

export const UPLOAD_BLOCKED = 'upload_blocked';

/** A proxy can be put right, and a limit lifts, so such an item is still tried. It can also go without its images. */
export function isUploadHeldUp({code}: Attention): boolean {
  return code === UPLOAD_BLOCKED || code === 'upload_limit';
}

/** Blames these images if the failure is theirs, and gives any other back as it is. */
export function blameImages(error: unknown, fileIds: string[]): unknown {
  if (error instanceof UploadBlocked)
    return new Unsendable(UPLOAD_BLOCKED, error.message, fileIds);
  return isRefusal(
    error,
    'too_large',
    'upload_limit',
    'unsupported_media',
    'wrong_image',
    'id_taken',
  )
    ? new Unsendable(error.code, error.message, fileIds)
    : error;
}
