import type {Collection} from '../../collection';
import type {MemberStorage, OutboxParts} from '../storage/memberStorage';
import {makingRoom} from './kept';

/** The same parts and storage for what a person is writing, which a kept report must never crowd out. */
export function aheadOfKept(
  parts: OutboxParts,
  storage: MemberStorage,
): [OutboxParts, MemberStorage] {
  const {device} = parts;
  const files: typeof device.files = {
    ...device.files,
    keep: (id, image) => makingRoom(device, () => device.files.keep(id, image)),
  };
  const ahead = <Value>(all: Collection<Value>): Collection<Value> => ({
    ...all,
    change: (id, edit) => makingRoom(device, () => all.change(id, edit)),
  });
  return [
    {...parts, device: {...device, files}},
    {...storage, drafts: ahead(storage.drafts), items: ahead(storage.items)},
  ];
}
