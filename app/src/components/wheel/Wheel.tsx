import {
  readWallTime,
  wallTimeAt,
  writeWallTime,
  LIMITS,
  type WallTime,
  type WheelMode,
} from '@crewline/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDevice} from '../../contexts/DeviceContext';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {useTheme} from '../../themes/ThemeProvider';
import {Button} from '../basics/Button';
import {Drums} from './Drums';
import {MonthJump} from './MonthJump';
import {useWheelWords} from './useWheelWords';

interface WheelProps {
  mode: WheelMode;
  /** Undefined shows an empty wheel. */
  value: string | undefined;
  onChange(value: string): void;
  /** How many rows show above the chosen one, and below it. */
  reach: number;
  /** Answers taps and keys, and lets swipes scroll the page. */
  resting?: boolean;
  /** Sits under the wheel, across from the month. */
  children?: ReactNode;
}

export function Wheel({
  mode,
  value,
  onChange,
  reach,
  resting = false,
  children,
}: WheelProps): ReactNode {
  const {t, i18n} = useTranslation('forms');
  const {scheme, colors} = useTheme();
  const {DateWheel} = useDevice().views;
  const {now} = useWorkspace();
  const words = useWheelWords();
  const [jumping, setJumping] = useState(false);

  const today = wallTimeAt(now());
  const empty = value === undefined;
  const wall = empty ? today : readWallTime(mode, value);
  const turning = !empty && !resting;
  const isPastOnly = mode === 'dateTime';
  const month = words.monthAndYear(wall);

  function change(next: WallTime): void {
    setJumping(false);
    onChange(writeWallTime(mode, next, now()));
  }

  const drums =
    DateWheel && turning ? (
      <DateWheel
        mode={mode}
        value={
          new Date(wall.year, wall.month - 1, wall.day, wall.hour, wall.minute)
        }
        maximum={
          isPastOnly ? new Date(now() + LIMITS.futureToleranceMs) : undefined
        }
        language={i18n.language}
        scheme={scheme}
        textColor={colors.text}
        onChange={date => change(wallTimeAt(date.getTime()))}
      />
    ) : (
      <Drums
        {...{mode, wall, today, reach, empty, turning}}
        onChange={change}
      />
    );

  return (
    <View className="gap-2">
      {jumping ? (
        <MonthJump
          wall={wall}
          latest={isPastOnly ? today : undefined}
          onJump={change}
        />
      ) : (
        drums
      )}
      <View className="min-h-12 flex-row flex-wrap content-center items-center gap-x-2 gap-y-4">
        {mode !== 'time' && (
          <Button
            label={month}
            aria-label={t('wheel.jump', {month})}
            aria-expanded={jumping}
            icon={CalendarDays}
            fill={jumping ? 'action' : 'page'}
            shape="small"
            onPress={() => setJumping(!jumping)}
          />
        )}
        {children}
      </View>
    </View>
  );
}
