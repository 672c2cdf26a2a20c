import {useEffect, useEffectEvent} from 'react';
import {showToast} from '../../../components/Toasts';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {useRefusalWords} from '../../../hooks/useRefusalWords';
import type {Attention} from '../../../outbox/storage/format';

/** Says when the server refuses an action or comment of mine, on whichever screen I have moved on to. */
export function RefusalToasts(): null {
  const {outbox} = useWorkspace();
  const refusalWords = useRefusalWords();
  const tellRefusal = useEffectEvent((form: string, attention: Attention) =>
    showToast(`${form}: ${refusalWords(attention)}`, 'error'),
  );

  useEffect(() => {
    let before = outbox.get().responses;
    return outbox.subscribe(() => {
      const underWay = new Set(
        before.filter(({item}) => !item.attention).map(({item}) => item.id),
      );
      before = outbox.get().responses;
      for (const {item} of before) {
        if (item.attention && underWay.has(item.id))
          tellRefusal(item.record.templateName, item.attention);
      }
    });
  }, [outbox]);
  return null;
}
