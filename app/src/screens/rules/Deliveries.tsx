import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isRefusal} from '../../api/http/apiError';
import {EmptyState} from '../../components/feedback/EmptyState';
import {InnerScreen} from '../../components/layout/InnerScreen';
import {NotLoaded} from '../../components/feedback/NotLoaded';
import {useChannels, useFailureGroups} from '../../hooks/data/useDeliveries';
import {ChannelsCard} from './components/ChannelsCard';
import {Failures} from './components/Failures';

export function Deliveries(): ReactNode {
  const {t} = useTranslation('deliveries');
  const failures = useFailureGroups();
  const channels = useChannels();
  const denied = isRefusal(failures.error, 'access_denied');

  return (
    <InnerScreen title={t('title')} subtitle={t('subtitle')}>
      {failures.data && channels.data && !denied ? (
        <>
          <ChannelsCard channels={channels.data} />
          {failures.data.length > 0 ? (
            <Failures groups={failures.data} />
          ) : (
            <EmptyState
              icon={CircleCheck}
              fill="done"
              title={t('noneTitle')}
              hint={t('noneHint')}
            />
          )}
        </>
      ) : (
        <NotLoaded queries={[failures, channels]} />
      )}
    </InnerScreen>
  );
}
