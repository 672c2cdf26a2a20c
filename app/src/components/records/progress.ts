import {isFiled, isKnown, isSerious, STATUSES} from '@crewline/domain';
import type {TFunction} from 'i18next';
import type {Fill} from '../basics/fills';
import type {ShownRecord} from '../../core/shownRecord';

/** A record, or the little that an alert knows of one. */
export type ProgressFacts = Pick<
  ShownRecord,
  'status' | 'priority' | 'waiting' | 'handlerName' | 'unitName'
> &
  Partial<
    Pick<ShownRecord, 'waitingSince' | 'overdue' | 'unsent' | 'needsAttention'>
  >;

export interface Progress {
  label: string;
  fill: Fill;
  /** How long it has waited, where the label does not say. */
  waited?: string;
}

/** Who has a record, or how long it has waited. */
export function progressOf(
  record: ProgressFacts,
  t: TFunction<'submissions'>,
  spanSince: (instant: string) => string,
): Progress {
  const {status, handlerName: name, waitingSince} = record;
  if (record.needsAttention)
    return {label: t('progress.needsAttention'), fill: 'high'};
  if (record.unsent) return {label: t('progress.unsent'), fill: 'medium'};
  if (!record.waiting && !isKnown(STATUSES, status))
    return {label: t('progress.unknown'), fill: 'low'};
  if (status === 'withdrawn')
    return {label: t('progress.withdrawn'), fill: 'low'};
  if (isFiled(record)) return {label: t('progress.filed'), fill: 'done'};
  if (!record.waiting && name === null)
    return {label: t('progress.answered'), fill: 'tint'};
  if (status === 'closed')
    return {label: t('progress.closedBy', {name}), fill: 'done'};
  if (!record.waiting)
    return {label: t('progress.hasIt', {name}), fill: 'tint'};

  const waited = waitingSince ? spanSince(waitingSince) : undefined;
  if (record.overdue)
    return {label: t('progress.overdue'), fill: 'critical', waited};
  const fill = isSerious(record.priority) ? 'high' : 'low';
  if (!waited) return {label: t('progress.waiting'), fill};
  if (status === 'escalated')
    return {label: t('progress.with', {unit: record.unitName}), fill, waited};
  return {label: t('progress.waitingFor', {span: waited}), fill};
}
