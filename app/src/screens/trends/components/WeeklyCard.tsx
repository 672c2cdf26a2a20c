import type {SubmissionFilters, Trends} from '@crewline/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {BarChartProps} from 'react-native-chart-kit/v2';
import {Card} from '../../../components/layout/Card';
import {Chip} from '../../../components/basics/Chip';
import {Text} from '../../../components/basics/Text';
import {Icon} from '../../../components/basics/Icon';
import {ListRow} from '../../../components/layout/ListRow';
import {useTheme} from '../../../themes/ThemeProvider';
import {useOpenList} from '../../submissions/useOpenList';
import {useFigureWords} from '../useFigureWords';

const CHART_HEIGHT = 220;

type Week = Trends['weeks'][number];
type ChartBasics = Pick<
  BarChartProps<Week>,
  | 'data'
  | 'xKey'
  | 'width'
  | 'height'
  | 'theme'
  | 'formatXLabel'
  | 'accessibilityLabel'
> & {interaction: {mode: 'tap'; onSelect(event: {raw?: Week}): void}};

export interface WeeksProps {
  weeks: Week[];
  opens(monday: string): SubmissionFilters;
}

interface WeeklyCardProps extends WeeksProps {
  title: string;
  /** Null for a week that is hidden, which opens nothing. */
  figureOf(week: Week): string | null;
  /** Undefined when there is nothing to draw. */
  renderChart: ((basics: ChartBasics) => ReactNode) | undefined;
  /** Notes under the chart. */
  children: ReactNode;
}

/** A chart that fits its card, and turns into a list of the same numbers. */
export function WeeklyCard({
  title,
  weeks,
  opens,
  figureOf,
  renderChart,
  children,
}: WeeklyCardProps): ReactNode {
  const {t} = useTranslation('trends');
  const {colors} = useTheme();
  const words = useFigureWords();
  const openList = useOpenList();
  const [asNumbers, setAsNumbers] = useState(false);
  const [width, setWidth] = useState(0);
  const nameOf = ({week}: Week): string =>
    t('weeks.weekOf', {date: words.week(week)});
  const wordsOf = (week: Week): string => figureOf(week) ?? t('weeks.hidden');
  const open = ({week}: Week): void => openList(opens(week));

  const basics: ChartBasics = {
    data: weeks,
    xKey: 'week',
    width,
    height: CHART_HEIGHT,
    formatXLabel: words.week,
    accessibilityLabel: [
      title,
      ...weeks.map(week => `${nameOf(week)}: ${wordsOf(week)}`),
    ].join('. '),
    interaction: {
      mode: 'tap',
      onSelect: ({raw}) => raw && figureOf(raw) !== null && open(raw),
    },
    theme: {
      background: colors.card,
      plotBackground: colors.card,
      grid: colors.line,
      axis: colors.line,
      text: colors.text,
      mutedText: colors.soft,
      series: [colors.action],
      typography: {fontFamily: 'Rubik-Regular', axisLabelSize: 12},
    },
  };

  return (
    <Card
      role="group"
      aria-label={title}
      title={title}
      className="shrink grow basis-text-[22rem]"
      aside={
        renderChart && (
          <Chip
            role="checkbox"
            label={t('weeks.numbers')}
            selected={asNumbers}
            onPress={() => setAsNumbers(!asNumbers)}
          />
        )
      }>
      {renderChart && asNumbers && (
        <View role="list">
          {weeks.map(week => (
            <View
              key={week.week}
              role="listitem"
              className="border-b border-line">
              <ListRow
                title={nameOf(week)}
                badge={<Text variant="label">{wordsOf(week)}</Text>}
                {...(figureOf(week) !== null && {
                  trailing: <Icon as={ChevronRight} size={18} />,
                  onPress: () => open(week),
                })}
              />
            </View>
          ))}
        </View>
      )}
      {renderChart && !asNumbers && (
        <View
          style={{height: CHART_HEIGHT}}
          onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
          {width > 0 && renderChart(basics)}
        </View>
      )}
      {children}
    </Card>
  );
}
