import History from 'lucide-react-native/icons/history';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/feedback/Banner';
import {showToast} from '../../../components/feedback/Toasts';
import {useHeldPresence} from '../../../components/layout/TapGuard';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {useWatched, useWatchedPart} from '../../../hooks/data/useWatched';

/** Tells an author that a restored server had lost reports of theirs. */
export function Resent(): ReactNode {
  const {t} = useTranslation(['home', 'common']);
  const {outbox} = useWorkspace();
  const done = useWatched(outbox.resent);
  const queued = useWatchedPart(
    outbox,
    ({reports}) => reports.filter(({item}) => item.lostByServer).length,
  );
  if (!useHeldPresence(done + queued > 0) || done + queued === 0) return null;

  const dismiss = (): Promise<void> =>
    outbox.resent
      .dismiss()
      .catch(() => showToast(t('common:errors.storage'), 'error'));
  return queued > 0 ? (
    <Banner
      icon={History}
      fill="high"
      message={t('resent.queued', {count: queued})}
    />
  ) : (
    <Banner
      icon={History}
      message={t('resent.done', {count: done})}
      action={{label: t('resent.dismiss'), onPress: dismiss}}
    />
  );
}
