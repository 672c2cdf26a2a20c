import type {SubmissionFilters, Trends} from '@crewline/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/basics/Icon';
import {Text} from '../../../components/basics/Text';
import {Touchable} from '../../../components/basics/Touchable';
import {useOpenList} from '../../submissions/useOpenList';
import type {ListsBehind} from '../listsBehind';
import {useFigureWords} from '../useFigureWords';

/** Pairs wrap together, so that like stays beside like. */
const PAIR =
  'shrink grow-[2] basis-text-[22rem] flex-row flex-wrap content-stretch gap-2.5';

interface FigureProps extends Record<'label' | 'value' | 'detail', string> {
  opens: SubmissionFilters;
}

function Figure({label, value, detail, opens}: FigureProps): ReactNode {
  const openList = useOpenList();
  return (
    <View
      role="group"
      aria-label={label}
      className="shrink grow basis-text-[9rem]">
      <Touchable
        className="grow gap-0.5 rounded-2xl bg-card py-4 pl-4 pr-2.5"
        onPress={() => openList(opens)}>
        <Text variant="detailLabel" className="grow">
          {label}
        </Text>
        <Text variant="title" tone="action">
          {value}
        </Text>
        <View className="flex-row items-center">
          <Text variant="detail" tone="soft" className="flex-1">
            {detail}
          </Text>
          <Icon as={ChevronRight} size={20} />
        </View>
      </Touchable>
    </View>
  );
}

export function Figures({
  trends,
  behind,
}: {
  trends: Trends;
  behind: ListsBehind;
}): ReactNode {
  const {t} = useTranslation('trends');
  const {count, duration} = useFigureWords();
  const median = (
    seconds: number | null,
  ): Record<'value' | 'detail', string> =>
    seconds === null
      ? {value: '–', detail: t('figures.none')}
      : {value: duration(seconds), detail: t('figures.median')};

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Figure
        label={t('figures.total')}
        value={count(trends.total)}
        detail={t('figures.totalDetail', {count: trends.weeks.length})}
        opens={behind.total}
      />
      <View className={PAIR}>
        {(['open', 'waiting'] as const).map(name => (
          <Figure
            key={name}
            label={t(`figures.${name}`)}
            value={count(trends.backlog[name])}
            detail={t('figures.anyAge')}
            opens={behind[name]}
          />
        ))}
      </View>
      <View className={PAIR}>
        <Figure
          label={t('figures.acknowledge')}
          opens={behind.responded}
          {...median(trends.medianSecondsToAcknowledge)}
        />
        <Figure
          label={t('figures.close')}
          opens={behind.closed}
          {...median(trends.medianSecondsToClose)}
        />
      </View>
    </View>
  );
}
