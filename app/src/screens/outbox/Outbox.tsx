import CloudCheck from 'lucide-react-native/icons/cloud-check';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {Button} from '../../components/basics/Button';
import {Card} from '../../components/layout/Card';
import {DamagedRow} from '../../components/feedback/DamagedRow';
import {EmptyState} from '../../components/feedback/EmptyState';
import {INNER_CONTENT, InnerScreen} from '../../components/layout/InnerScreen';
import {LiveChip} from '../../components/basics/LiveChip';
import {Banner} from '../../components/feedback/Banner';
import {NotLoaded} from '../../components/feedback/NotLoaded';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {useOutbox} from '../../hooks/data/useOutbox';
import {useSendNow} from './useSendNow';
import {EntryCard} from './components/EntryCard';

function Overview(): ReactNode {
  const {t} = useTranslation(['outbox', 'home', 'common']);
  const {status, count} = useOutbox();
  const {onPress} = useSendNow();

  if (status === 'loading') return <NotLoaded queries={[]} />;
  if (status === 'failed') {
    return (
      <EmptyState
        icon={HardDrive}
        fill="high"
        title={t('home:outbox.unreadableTitle')}
        hint={t('home:outbox.unreadable')}
        action={{label: t('common:actions.retry'), onPress}}
      />
    );
  }
  return count === 0 ? (
    <EmptyState
      icon={CloudCheck}
      fill="done"
      title={t('home:outbox.emptyTitle')}
      hint={t('emptyHint')}
    />
  ) : (
    <Banner icon={Info} message={t('kept')} />
  );
}

export function Outbox(): ReactNode {
  const {t} = useTranslation('outbox');
  const {discard} = useWorkspace().outbox;
  const {entries, damaged, count} = useOutbox();
  const sendNow = useSendNow();
  const stuck = entries.filter(({state}) => state === 'needsAttention');
  const moving = entries.filter(({state}) => state !== 'needsAttention');

  return (
    <InnerScreen
      title={t('title')}
      subtitle={count > 0 ? t('count', {count}) : undefined}
      aside={<LiveChip />}
      scrolls={false}
      footer={
        moving.length > 0 && (
          <Button
            icon={RefreshCw}
            label={t('sendNow')}
            className="grow"
            {...sendNow}
          />
        )
      }>
      <FlatList
        tabIndex={0}
        contentContainerClassName={INNER_CONTENT}
        data={[...stuck, ...moving]}
        keyExtractor={({item}) => item.id}
        renderItem={({item}) => <EntryCard entry={item} />}
        windowSize={5}
        ListHeaderComponent={
          <View className="gap-2.5">
            <Overview />
            {damaged.map(entry => (
              <Card key={entry.id}>
                <DamagedRow entry={entry} discard={discard} />
              </Card>
            ))}
          </View>
        }
      />
    </InnerScreen>
  );
}
