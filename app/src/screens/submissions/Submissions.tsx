import {useRoute} from '@react-navigation/native';
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../components/feedback/EmptyState';
import {useBackButton} from '../../hooks/ui/useBackButton';
import {useIsDesk} from '../../themes/useIsDesk';
import {SubmissionList} from './SubmissionList';

/** On a desk the frame holds the list, and the tab is the empty pane beside it. */
export function Submissions({onBack}: {onBack?(): void}): ReactNode {
  const {t} = useTranslation('submissions');
  const {params} = useRoute();
  useBackButton(onBack !== undefined, () => onBack?.());
  if (!useIsDesk()) return <SubmissionList params={params} onBack={onBack} />;
  return (
    <View className="my-4 flex-1 items-center justify-center rounded-3xl bg-page p-6">
      <View className="w-full max-w-form">
        <EmptyState
          icon={MousePointerClick}
          title={t('empty.paneTitle')}
          hint={t('empty.paneHint')}
        />
      </View>
    </View>
  );
}
