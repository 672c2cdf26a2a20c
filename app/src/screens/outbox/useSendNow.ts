import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {until} from '../../api/store';
import {showToast} from '../../components/feedback/Toasts';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import type {OutboxView} from '../../core/outbox/outboxView';

function hasFailedTry({entries}: OutboxView): boolean {
  return entries.some(({nextTryAtMs}) => nextTryAtMs !== null);
}

function isDecided(view: OutboxView): boolean {
  return hasFailedTry(view) || view.entries.every(({item}) => item.attention);
}

/** With no signal a try fails at once and changes nothing on screen, so this says that it was made. */
export function useSendNow(): {busy: boolean; onPress(): void} {
  const {t} = useTranslation('outbox');
  const {outbox} = useWorkspace();
  const {mutate, isPending} = useMutation({
    async mutationFn() {
      await outbox.sendNow();
      if (outbox.get().status === 'failed')
        showToast(t('stillUnreadable'), 'error');
      else if (hasFailedTry(await until(outbox, isDecided)))
        showToast(t('stillUnsent'), 'error');
    },
  });
  return {busy: isPending, onPress: () => mutate()};
}
