import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/feedback/Toasts';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import type {Outbox} from '../../core/outbox/createOutbox';

/** False at the first try that fails, and true once nothing is left to try. */
function getsThrough(outbox: Outbox): Promise<boolean> {
  return new Promise(resolve => {
    const stop = outbox.subscribe(look);
    function look(): void {
      const tried = outbox
        .get()
        .entries.filter(({state}) => state !== 'needsAttention');
      if (
        tried.length > 0 &&
        tried.every(({nextTryAtMs}) => nextTryAtMs === null)
      )
        return;
      stop();
      resolve(tried.length === 0);
    }
    look();
  });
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
      else if (!(await getsThrough(outbox)))
        showToast(t('stillUnsent'), 'error');
    },
  });
  return {busy: isPending, onPress: () => mutate()};
}
