import {
  hopRecipients,
  isKnown,
  PRIORITIES,
  raiseOneLevel,
} from '@crewline/domain';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PriorityBadge} from '../../../components/basics/Badge';
import {Fact} from '../../../components/layout/Fact';
import {Icon} from '../../../components/basics/Icon';
import {Text} from '../../../components/basics/Text';
import {useOrgChart, useSelf} from '../../../hooks/data/useOrganisation';
import type {ShownRecord} from '../../../core/shownRecord';

/** Where Escalate sends a record, who is told, and at what priority. */
export function HopPreview({record}: {record: ShownRecord}): ReactNode {
  const {t} = useTranslation('submissions');
  const chart = useOrgChart();
  const self = useSelf();
  const parent = chart?.pathUp(record.unitId)[1];
  if (!chart || !parent) return null;
  const {unit, people} = hopRecipients(chart, parent.id, self.id);
  const raised = raiseOneLevel(record.priority);
  const names = people.map(({name}) => name).join(', ');

  return (
    <View className="gap-3 rounded-2xl border border-line p-3.5">
      <Fact label={t('hop.goesTo')}>
        <Text variant="label">{parent.name}</Text>
      </Fact>
      <Fact label={t('hop.told')}>
        {people.length === 0 ? (
          <Text tone="error">{t('hop.nobody')}</Text>
        ) : (
          <Text variant="label">
            {unit === parent
              ? names
              : `${names} (${unit?.name ?? t('hop.admins')})`}
          </Text>
        )}
      </Fact>
      {isKnown(PRIORITIES, record.priority) && (
        <Fact
          label={t(
            raised === record.priority ? 'hop.samePriority' : 'hop.newPriority',
          )}>
          <View className="flex-row flex-wrap items-center gap-2 pt-0.5">
            {raised !== record.priority && (
              <>
                <PriorityBadge priority={record.priority} />
                <Icon as={ArrowRight} tone="soft" size={18} />
              </>
            )}
            <PriorityBadge priority={raised} />
          </View>
        </Fact>
      )}
    </View>
  );
}
