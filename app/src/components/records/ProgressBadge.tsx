import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useTimeWords} from '../../hooks/words/useTimeWords';
import {dotted} from '../../lib/lists';
import {progressOf, type Progress, type ProgressFacts} from './progress';
import {Badge} from '../basics/Badge';

export function useProgress(record: ProgressFacts): Progress {
  const {t} = useTranslation('submissions');
  const {span, nowMs} = useTimeWords();
  return progressOf(record, t, since => span(nowMs - Date.parse(since)));
}

export function ProgressBadge({record}: {record: ProgressFacts}): ReactNode {
  const {label, waited, fill} = useProgress(record);
  return <Badge label={dotted(label, waited)} fill={fill} />;
}
