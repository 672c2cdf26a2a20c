import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useTimeWords} from '../hooks/useTimeWords';
import {dotted} from '../lib/lists';
import {
  standingOf,
  type Standing,
  type StandingFacts,
} from '../lib/records/standing';
import {Badge} from './Badge';

export function useStanding(record: StandingFacts): Standing {
  const {t} = useTranslation('submissions');
  const {span, nowMs} = useTimeWords();
  return standingOf(record, t, since => span(nowMs - Date.parse(since)));
}

export function StandingBadge({record}: {record: StandingFacts}): ReactNode {
  const {label, waited, fill} = useStanding(record);
  return <Badge label={dotted(label, waited)} fill={fill} />;
}
