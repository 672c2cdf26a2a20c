import {priorityRank} from '@crewline/domain';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useState, type ReactNode} from 'react';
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
import {summaryOf, type QueuedReport} from '../../core/outbox/commands';
import type {OutboxEntry} from '../../core/outbox/outboxView';
import {useOutbox} from '../../hooks/data/useOutbox';
import {useSendNow} from './useSendNow';
import {EntryCard} from './components/EntryCard';
import {LineProgress} from './components/Progress';
import {TakeBackDialog} from './components/TakeBack';

const STATE_ORDER = ['sending', 'needsAttention', 'waiting'];

/** What is going now, then what needs its owner, then the rest as they will go. */
function inShownOrder(
  entries: OutboxEntry[],
  photos: OutboxEntry[],
): OutboxEntry[] {
  const urgency = ({item}: OutboxEntry): number =>
    priorityRank(summaryOf(item).record.priority);
  return [entries, photos]
    .flatMap(line => line.toSorted((a, b) => urgency(b) - urgency(a)))
    .sort(
      (a, b) => STATE_ORDER.indexOf(a.state) - STATE_ORDER.indexOf(b.state),
    );
}

function Overview(): ReactNode {
  const {t} = useTranslation(['outbox', 'home', 'common']);
  const {status, count, photos, photoCount} = useOutbox();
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
  if (count === 0 && photos.length > 0) {
    const message = t('photos.only', {count: Math.max(photoCount, 1)});
    return <Banner icon={CloudCheck} fill="done" message={message} />;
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
  const {entries, photos, damaged, count} = useOutbox();
  const sendNow = useSendNow();
  const [mistake, setMistake] = useState<QueuedReport>();
  const shown = inShownOrder(entries, photos);

  return (
    <InnerScreen
      title={t('title')}
      subtitle={count > 0 ? t('count', {count}) : undefined}
      aside={<LiveChip />}
      scrolls={false}
      footer={
        shown.some(({item}) => !item.attention) && (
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
        data={shown}
        keyExtractor={({item}) => item.id}
        renderItem={({item}) => (
          <EntryCard entry={item} onTakeBack={setMistake} />
        )}
        windowSize={5}
        ListHeaderComponent={
          <View className="gap-2.5">
            <Overview />
            <LineProgress />
            {damaged.map(entry => (
              <Card key={entry.id}>
                <DamagedRow entry={entry} discard={discard} />
              </Card>
            ))}
          </View>
        }
      />
      {mistake && (
        <TakeBackDialog
          report={mistake}
          onClose={() => setMistake(undefined)}
        />
      )}
    </InnerScreen>
  );
}
