import {TRENDS_MOST_DAYS, type TrendsQuery} from '@crewline/domain';
import {ApiError} from '../http/errors';

const DAY_MS = 24 * 3600 * 1000;
const WEEK_MS = 7 * DAY_MS;
const DEFAULT_WEEKS = 12;

interface TrendRange {
  from: string;
  to: string;
  /** The Monday of each week that the range touches. */
  mondays: string[];
}

// Calendar days are counted as UTC midnights, which no clock change disturbs.
function dayAt(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 10);
}

function mondayMsOf(day: string): number {
  const date = new Date(day);
  return date.getTime() - ((date.getUTCDay() + 6) % 7) * DAY_MS;
}

export function trendRange(query: TrendsQuery, today: string): TrendRange {
  const to = query.to ?? today;
  const from =
    query.from ?? dayAt(mondayMsOf(to) - (DEFAULT_WEEKS - 1) * WEEK_MS);
  if (Date.parse(to) - Date.parse(from) >= TRENDS_MOST_DAYS * DAY_MS) {
    throw new ApiError(
      'malformed',
      `Trends cover ${TRENDS_MOST_DAYS} days at most.`,
      {
        fields: {from: 'below_min'},
      },
    );
  }

  const mondays: string[] = [];
  for (let ms = mondayMsOf(from); ms <= Date.parse(to); ms += WEEK_MS)
    mondays.push(dayAt(ms));
  return {from, to, mondays};
}
