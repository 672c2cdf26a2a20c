import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../../components/feedback/Toasts';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {useDiscreetName} from '../../../hooks/words/useDiscreetName';
import {useRefusalWords} from '../../../hooks/words/useRefusalWords';
import type {Outbox} from '../../../core/outbox/createOutbox';
import {
  isAction,
  isReport,
  summaryOf,
  type OutboxItem,
} from '../../../core/outbox/commands';
import type {Attention} from '../../../core/outbox/storage/format';

function idsUnderWay(outbox: Outbox): Set<string> {
  const {responses} = outbox.get();
  return new Set(
    responses.flatMap(({item}) => (item.attention ? [] : item.id)),
  );
}

/** Says what the server made of my actions, on whichever screen I have moved on to. */
export function OutcomeToasts(): null {
  const {t} = useTranslation('submissions');
  const {outbox} = useWorkspace();
  const refusalWords = useRefusalWords();
  const nameOf = useDiscreetName();
  const tellAccepted = useEffectEvent((count: number, last: OutboxItem) =>
    showToast(
      count === 1 && isAction(last)
        ? t(`toast.${summaryOf(last).name}`, {form: nameOf(last.record)})
        : t('toast.updated', {count}),
    ),
  );
  const tellRefused = useEffectEvent((item: OutboxItem, attention: Attention) =>
    showToast(
      `${nameOf(summaryOf(item).record)}: ${refusalWords(item, attention)}`,
      'error',
    ),
  );

  useEffect(() => {
    let underWay = idsUnderWay(outbox);
    // A run of actions gets one toast, and good news never covers a refusal.
    let run = {updated: new Set<string>(), refused: false};

    function review(): void {
      for (const {item} of outbox.get().responses) {
        if (!item.attention || !underWay.has(item.id)) continue;
        run.refused = true;
        tellRefused(item, item.attention);
      }
      underWay = idsUnderWay(outbox);
    }

    const stops = [
      outbox.subscribe(() => {
        if (underWay.size === 0 && idsUnderWay(outbox).size > 0)
          run = {updated: new Set(), refused: false};
        review();
      }),
      outbox.onReceipt(({item}) => {
        if (isReport(item)) return;
        if (isAction(item)) run.updated.add(item.record.id);
        review();
        if (underWay.size > 0 || run.refused || run.updated.size === 0) return;
        tellAccepted(run.updated.size, item);
        run.updated.clear();
      }),
    ];
    return () => stops.forEach(stop => stop());
  }, [outbox]);
  return null;
}
