import dayjs, {type ConfigType} from 'dayjs';
import {useTranslation} from 'react-i18next';
import {useTimeWords} from '../../hooks/words/useTimeWords';

const MINUTE_S = 60;
const HOUR_S = 60 * MINUTE_S;
const DAY_S = 24 * HOUR_S;

interface FigureWords {
  count(value: number): string;
  /** To one decimal place. */
  score(value: number): string;
  /** "26 h", but "1 h 50 min", where one unit would hide a near doubling. */
  duration(seconds: number): string;
  /** "1 Mar" */
  week(monday: ConfigType): string;
}

export function useFigureWords(): FigureWords {
  const {language} = useTranslation().i18n;
  const {span} = useTimeWords();
  return {
    count: value => value.toLocaleString(language),
    score: value =>
      value.toLocaleString(language, {
        minimumFractionDigits: 1,
        maximumFractionDigits: 1,
      }),
    duration(seconds) {
      const [unit, smaller] =
        seconds < 2 * DAY_S ? [HOUR_S, MINUTE_S] : [DAY_S, HOUR_S];
      const rest = seconds % unit;
      const parts =
        seconds > unit && seconds < 10 * unit && rest >= smaller
          ? [seconds, rest]
          : [seconds];
      return parts.map(part => span(part * 1000)).join(' ');
    },
    week: monday => dayjs(monday).locale(language).format('D MMM'),
  };
}
