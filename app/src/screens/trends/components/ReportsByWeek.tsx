import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BarChart} from 'react-native-chart-kit/v2';
import {Text} from '../../../components/basics/Text';
import {useFigureWords} from '../useFigureWords';
import {WeeklyCard, type WeeksProps} from './WeeklyCard';

/** The axis reaches at least this far, so that its steps are whole reports. */
const AXIS_STEPS = 4;
const HEADROOM = 1.15;
const DIGIT_PX = 10;

export function ReportsByWeek({weeks, opens}: WeeksProps): ReactNode {
  const {t} = useTranslation('trends');
  const words = useFigureWords();
  const most = Math.max(...weeks.map(({count}) => count));
  const labelsPx = weeks.length * words.count(most).length * DIGIT_PX;
  return (
    <WeeklyCard
      title={t('weeks.reports')}
      weeks={weeks}
      opens={opens}
      figureOf={({count}) => words.count(count)}
      renderChart={basics => (
        <BarChart
          {...basics}
          yKey="count"
          yDomain={[0, Math.max(AXIS_STEPS, most * HEADROOM)]}
          yTickCount={AXIS_STEPS}
          formatYLabel={words.count}
          barWidthRatio={0.85}
          showValuesOnTopOfBars={labelsPx <= basics.width}
        />
      )}>
      <Text variant="detail" tone="soft">
        {t('weeks.reportsNote')}
      </Text>
    </WeeklyCard>
  );
}
