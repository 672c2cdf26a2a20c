import {isSerious} from '@crewline/domain';
import type {TFunction} from 'i18next';
import type {Fill} from '../../components/fills';
import type {ShownRecord} from './shownRecord';

/** A record, or the little that an alert knows of one. */
export type StandingFacts = Pick<
  ShownRecord,
  'status' | 'priority' | 'waiting' | 'handlerName' | 'unitName'
> &
  Partial<
    Pick<ShownRecord, 'waitingSince' | 'overdue' | 'unsent' | 'needsAttention'>
  >;

export interface Standing {
  label: string;
  fill: Fill;
  /** How long it has waited, where the label does not say. */
  waited?: string;
}

/** Who has a record, or how long it has waited. */
export function standingOf(
  record: StandingFacts,
  t: TFunction<'submissions'>,
  spanSince: (instant: string) => string,
): Standing {
  const {status, handlerName: name, waitingSince} = record;
  if (record.needsAttention)
    return {label: t('standing.needsAttention'), fill: 'high'};
  if (record.unsent) return {label: t('standing.unsent'), fill: 'medium'};
  if (status === 'withdrawn')
    return {label: t('standing.withdrawn'), fill: 'low'};
  if (!record.waiting && name === null)
    return {label: t('standing.answered'), fill: 'tint'};
  if (status === 'closed')
    return {label: t('standing.closedBy', {name}), fill: 'done'};
  if (!record.waiting)
    return {label: t('standing.hasIt', {name}), fill: 'tint'};

  const fill = isSerious(record.priority) ? 'high' : 'low';
  if (!waitingSince) return {label: t('standing.waiting'), fill};
  const waited = spanSince(waitingSince);
  if (record.overdue)
    return {label: t('standing.overdue'), fill: 'critical', waited};
  if (status === 'escalated')
    return {label: t('standing.with', {unit: record.unitName}), fill, waited};
  return {label: t('standing.waitingFor', {span: waited}), fill};
}
