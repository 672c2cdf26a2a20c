import * as z from 'zod';
import {parseJson} from '../../../api/json';
import type {Instances} from '../../../device/ports';
import type {UploadProgress} from '../commands/command';

type OnProgress = (progress: UploadProgress) => void;

const progressSchema = z.object({
  done: z.number(),
  total: z.number(),
  fraction: z.number(),
});

/** One tab or background run sends an item at a time. Those that wait for it hear how far it has got. */
export function sendInTurn(
  {exclusive, announce, onAnnounce}: Instances,
  lock: string,
  onProgress: OnProgress,
  send: (onProgress: OnProgress) => Promise<void>,
): Promise<void> {
  const [question, answer] = [`${lock}?`, `${lock}=`];
  let latest: string | undefined;

  const stopListening = onAnnounce(message => {
    if (message === question && latest) announce(latest);
    const heard =
      message.startsWith(answer) &&
      parseJson(progressSchema, message.slice(answer.length));
    if (heard) onProgress(heard);
  });
  announce(question);

  function tellAll(progress: UploadProgress): void {
    latest = answer + JSON.stringify(progress);
    announce(latest);
    onProgress(progress);
  }
  return exclusive(lock, () => send(tellAll)).finally(stopListening);
}
