import type {Trends} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/basics/Text';
import {useFigureWords} from '../useFigureWords';

/** Pairs wrap together, so the four never split three and one. */
const PAIR = 'shrink grow basis-text-[22rem] flex-row flex-wrap gap-2.5';

type FigureProps = Record<'label' | 'value' | 'detail', string>;

function Figure({label, value, detail}: FigureProps): ReactNode {
  return (
    <View
      role="group"
      aria-label={label}
      className="shrink grow basis-text-[9rem] gap-0.5 rounded-2xl bg-card p-4">
      <Text variant="detailLabel" className="grow">
        {label}
      </Text>
      <Text variant="title" tone="action">
        {value}
      </Text>
      <Text variant="detail" tone="soft">
        {detail}
      </Text>
    </View>
  );
}

export function Figures({trends}: {trends: Trends}): ReactNode {
  const {t} = useTranslation('trends');
  const {count, duration} = useFigureWords();
  const median = (seconds: number | null): Omit<FigureProps, 'label'> =>
    seconds === null
      ? {value: '–', detail: t('figures.none')}
      : {value: duration(seconds), detail: t('figures.median')};

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <View className={PAIR}>
        <Figure
          label={t('figures.total')}
          value={count(trends.total)}
          detail={t('figures.totalDetail', {weeks: trends.weeks.length})}
        />
        <Figure
          label={t('figures.open')}
          value={count(trends.backlog.open)}
          detail={t('figures.waiting', {amount: count(trends.backlog.waiting)})}
        />
      </View>
      <View className={PAIR}>
        <Figure
          label={t('figures.acknowledge')}
          {...median(trends.medianSecondsToAcknowledge)}
        />
        <Figure
          label={t('figures.close')}
          {...median(trends.medianSecondsToClose)}
        />
      </View>
    </View>
  );
}
