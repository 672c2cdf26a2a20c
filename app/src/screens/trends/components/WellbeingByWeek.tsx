import {WELLBEING_MIN_PEOPLE} from '@crewline/domain';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LineChart} from 'react-native-chart-kit/v2';
import {Banner} from '../../../components/feedback/Banner';
import {Text} from '../../../components/basics/Text';
import {useFigureWords} from '../useFigureWords';
import {WeeklyCard, type WeeksProps} from './WeeklyCard';

/** A hidden week is a gap in the line. */
export function WellbeingByWeek({weeks, opens}: WeeksProps): ReactNode {
  const {t} = useTranslation('trends');
  const words = useFigureWords();
  const hidden = weeks.filter(({wellbeing}) => wellbeing === null).length;
  return (
    <WeeklyCard
      title={t('weeks.wellbeing')}
      weeks={weeks}
      opens={opens}
      figureOf={({wellbeing}) =>
        wellbeing === null ? null : words.score(wellbeing)
      }
      renderChart={
        hidden === weeks.length
          ? undefined
          : basics => (
              <LineChart
                {...basics}
                yKey="wellbeing"
                yDomain={[1, 5]}
                connectNulls={false}
                labelStrategy="skip"
                showDots
                showHorizontalGridLines
              />
            )
      }>
      <Text variant="detail" tone="soft">
        {t('weeks.wellbeingNote')}
      </Text>
      {hidden > 0 && (
        <Banner
          icon={EyeOff}
          message={t('weeks.hiddenNote', {
            hidden,
            weeks: weeks.length,
            people: WELLBEING_MIN_PEOPLE,
          })}
        />
      )}
    </WeeklyCard>
  );
}
