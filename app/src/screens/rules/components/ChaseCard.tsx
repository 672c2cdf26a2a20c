import {CHANNELS, isKnown} from '@crewline/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PriorityBadge} from '../../../components/basics/Badge';
import {Button} from '../../../components/basics/Button';
import {UpdateBanner} from '../../../components/feedback/UpdateNeeded';
import {Card} from '../../../components/layout/Card';
import {NotLoaded} from '../../../components/feedback/NotLoaded';
import {Text} from '../../../components/basics/Text';
import {useOrganisation} from '../../../hooks/data/useOrganisation';
import {useLanguage} from '../../../hooks/words/useLanguage';
import {listed} from '../../../lib/ruleSentence';
import {CHASED, typedChase} from '../ruleForm';
import {ChaseDialog} from './ChaseDialog';

export function ChaseCard(): ReactNode {
  const {t} = useTranslation('rules');
  const language = useLanguage();
  const organisation = useOrganisation();
  const [editing, setEditing] = useState(false);

  if (!organisation.data) return <NotLoaded queries={[organisation]} />;
  const chase = typedChase(organisation.data, language);
  const understood = chase.channels.every(channel =>
    isKnown(CHANNELS, channel),
  );
  const channels = CHANNELS.filter(channel =>
    chase.channels.includes(channel),
  ).map(channel => t(`sentence.channel.${channel}`));
  if (!understood) channels.push(t('sentence.channel.unknown'));
  return (
    <Card title={t('chase.title')}>
      <Text variant="detail" tone="soft">
        {t('chase.summary', {channels: listed(channels, t)})}
      </Text>
      {CHASED.map(priority => (
        <View
          key={priority}
          className="flex-row flex-wrap items-center justify-between gap-x-3">
          <PriorityBadge priority={priority} />
          <Text>
            {chase[priority] === null
              ? t('chase.never')
              : t('chase.every', {minutes: chase[priority]})}
          </Text>
        </View>
      ))}
      {understood ? (
        <Button
          fill="tint"
          shape="small"
          label={t('chase.change')}
          onPress={() => setEditing(true)}
        />
      ) : (
        <UpdateBanner to="change" />
      )}
      {editing && (
        <ChaseDialog saved={chase} onClose={() => setEditing(false)} />
      )}
    </Card>
  );
}
