import type {QueuedReport} from '../../core/outbox/commands';
import {useSpeaker} from '../../hooks/words/useSpeaker';
import {answersAsText, instantWords} from '../../lib/answerWords';
import {dotted} from '../../lib/lists';

/** A report as a message that makes sense outside Crewline. */
export function useReportText(
  {form, answers, queuedAt}: QueuedReport,
  authorName: string,
): string {
  const speaker = useSpeaker();
  const heading = dotted(
    form.name,
    authorName,
    instantWords(queuedAt, speaker),
  );
  return `${heading}\n\n${answersAsText(form.fields, answers, speaker)}`;
}
