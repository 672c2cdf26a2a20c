import type {WallTime} from '@crewline/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../basics/Button';
import {Chip} from '../basics/Chip';
import {Text} from '../basics/Text';
import {FIRST_YEAR, LAST_YEAR, rowsFrom, withinMonth} from './columns';
import {useWheelWords} from './useWheelWords';

const CELLS = 12;
const YEARS_AHEAD = 2;

interface MonthJumpProps {
  wall: WallTime;
  /** The last month on offer. */
  latest?: Pick<WallTime, 'year' | 'month'>;
  onJump(wall: WallTime): void;
}

/** The quick way to a far date: twelve years a page, then the month. */
export function MonthJump({
  wall,
  latest = {year: LAST_YEAR, month: 12},
  onJump,
}: MonthJumpProps): ReactNode {
  const {t} = useTranslation('forms');
  const words = useWheelWords();
  const [pageEnd, setPageEnd] = useState(
    Math.min(latest.year, wall.year + YEARS_AHEAD),
  );
  const [year, setYear] = useState<number>();
  const pageStart = pageEnd - CELLS + 1;

  const cells =
    year === undefined
      ? rowsFrom(pageStart, pageEnd).map(offered => ({
          label: String(offered),
          selected: offered === wall.year,
          disabled: offered < FIRST_YEAR || offered > latest.year,
          onPress: () => setYear(offered),
        }))
      : rowsFrom(1, CELLS).map(month => ({
          label: words.month(month),
          selected: year === wall.year && month === wall.month,
          disabled: year === latest.year && month > latest.month,
          onPress: () => onJump(withinMonth({...wall, year, month})),
        }));

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <IconButton
          icon={ChevronLeft}
          label={t(year ? 'wheel.otherYear' : 'wheel.earlierYears')}
          disabled={!year && pageStart <= FIRST_YEAR}
          onPress={() =>
            year ? setYear(undefined) : setPageEnd(pageEnd - CELLS)
          }
        />
        <Text variant="label" aria-live="polite" className="flex-1 text-center">
          {year ?? `${pageStart} – ${pageEnd}`}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('wheel.laterYears')}
          disabled={year !== undefined || pageEnd >= latest.year}
          onPress={() => setPageEnd(pageEnd + CELLS)}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {/* Keyed by place, so the keyboard's focus stays in the grid as years become months. */}
        {cells.map((cell, place) => (
          <Chip
            key={place}
            className="min-w-[30%] grow basis-text-[4.5rem]"
            {...cell}
          />
        ))}
      </View>
    </View>
  );
}
