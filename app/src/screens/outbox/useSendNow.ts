import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {until} from '../../api/store';
import {showToast} from '../../components/feedback/Toasts';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import type {OutboxEntry, OutboxView} from '../../core/outbox/outboxView';

/** Full-size photos are tried only when nothing else is left. */
function triedIn({entries, photos}: OutboxView): OutboxEntry[] {
  const moving = entries.filter(({item}) => !item.attention);
  return moving.length > 0
    ? moving
    : photos.filter(({item}) => !item.attention);
}

function hasFailedTry(view: OutboxView): boolean {
  return triedIn(view).some(({nextTryAtMs}) => nextTryAtMs !== null);
}

function isDecided(view: OutboxView): boolean {
  return hasFailedTry(view) || triedIn(view).length === 0;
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
