import type {Trends} from '@crewline/domain';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../../components/feedback/EmptyState';
import type {ListsBehind} from '../listsBehind';
import {Breakdown} from './Breakdown';
import {ReportsByWeek} from './ReportsByWeek';
import {WellbeingByWeek} from './WellbeingByWeek';

export function Charts({
  trends,
  behind,
}: {
  trends: Trends;
  behind: ListsBehind;
}): ReactNode {
  const {t} = useTranslation(['trends', 'common']);
  if (trends.total === 0)
    return (
      <EmptyState
        icon={ChartColumn}
        title={t('empty.title')}
        hint={t('empty.hint')}
      />
    );

  const criticalFirst = trends.byPriority
    .map(({priority, count}) => ({
      id: priority,
      name: t(`common:priority.${priority}`),
      count,
    }))
    .reverse();
  return (
    <>
      <View className="flex-row flex-wrap gap-2.5">
        <ReportsByWeek weeks={trends.weeks} opens={behind.week} />
        <WellbeingByWeek weeks={trends.weeks} opens={behind.wellbeing} />
      </View>
      <View className="flex-row flex-wrap gap-2.5">
        <Breakdown
          title={t('by.form')}
          rows={trends.byTemplate}
          opens={behind.form}
        />
        <Breakdown
          title={t('by.unit')}
          rows={trends.byUnit}
          opens={behind.unit}
        />
        <Breakdown
          title={t('by.priority')}
          rows={criticalFirst}
          opens={behind.priority}
        />
      </View>
    </>
  );
}
