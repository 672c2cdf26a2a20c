import {
  answersOfType,
  checkAnswers,
  flaggedFields,
  isConfidential,
  isSerious,
  LIMITS,
  matchRules,
  mediaKeysOf,
  planAlerts,
  textsOf,
  waitingUnitId,
  type Answers,
  type Field,
  type NewSubmission,
  type TemplateContent,
} from '@crewline/domain';
import {timerFor, type TimerSetting} from '../../alerts/chase/timers';
import {ARRIVAL, type Occasion} from '../../alerts/occasions';
import type {Caller} from '../../http/authentication';
import {refuseFields} from '../../http/errors';
import {wordList} from '../search/entries';
import {wordsOnArrival} from '../search/passages';
import type {SubmissionRow} from '../tables';
import {contentHash} from './contentHash';
import {refuseAnswers} from './refuseAnswers';

/** Everything that accepting a report will write. */
export interface PlannedRecord {
  row: SubmissionRow;
  words: string;
  mediaKeys: string[];
  occasion: Occasion | null;
  timer: TimerSetting | null;
}

function meanScale(fields: readonly Field[], answers: Answers): number | null {
  const scales = answersOfType(fields, answers, 'scale');
  if (scales.length === 0) return null;
  return scales.reduce((sum, scale) => sum + scale) / scales.length;
}

/** A wrong clock is no reason to refuse a report, but the year has to be 1 to 9999. */
function deviceTime(
  report: NewSubmission,
  key: 'createdAt' | 'filledAt',
): string {
  const time = new Date(report[key]);
  const year = time.getUTCFullYear();
  if (!(year >= 1 && year <= 9999)) throw refuseFields({[key]: 'invalid'});
  return time.toISOString();
}

/** Checks a report against its form, and works out its record and alerts, without a query. */
export function planRecord(
  {member, directory}: Caller,
  form: TemplateContent,
  id: string,
  report: NewSubmission,
  now: Date,
): PlannedRecord {
  const {fields} = form;
  const deviceNowMs = Date.parse(report.deviceNow);
  const latestMs = Math.max(
    now.getTime(),
    Date.parse(report.filledAt),
    deviceNowMs,
  );
  const clockErrorMs = Math.max(
    latestMs - now.getTime(),
    now.getTime() - deviceNowMs,
  );
  const {answers, problems} = checkAnswers(fields, report.answers, latestMs);
  if (Object.keys(problems).length > 0) throw refuseAnswers(fields, problems);

  const originUnitId = form.sendToUnitId ?? report.unitId;
  const unitId = waitingUnitId(directory.chart, {
    originUnitId,
    unitId: originUnitId,
    hops: 0,
  });
  const {priority, matched} = matchRules(directory.rules, {
    ...form,
    templateId: report.templateId,
    answers,
  });
  const filedItself =
    form.filesItself === true &&
    !isSerious(priority) &&
    matched.length === 0 &&
    flaggedFields(fields, answers).length === 0;

  const at = now.toISOString();
  const row: SubmissionRow = {
    id,
    number: null,
    orgId: report.orgId,
    templateId: report.templateId,
    templateVersion: report.templateVersion,
    unitId,
    originUnitId,
    authorId: member.id,
    handlerId: null,
    createdAt: deviceTime(report, 'createdAt'),
    filledAt: deviceTime(report, 'filledAt'),
    submittedAt: at,
    updatedAt: at,
    waitingSince: filedItself ? null : at,
    respondedAt: null,
    closedAt: null,
    priority,
    status: 'submitted',
    overdue: false,
    openTasks: 0,
    clockSuspect:
      report.clockSuspect || clockErrorMs > LIMITS.futureToleranceMs,
    confidential: isConfidential(form),
    filedItself,
    wellbeing: meanScale(fields, answers),
    contentHash: contentHash(report, answers),
    answers,
  };
  const plan = planAlerts(
    directory,
    {waiting: !filedItself, hops: 0, ...row},
    {kind: 'arrival', rules: matched},
    now.getTime(),
  );
  return {
    row,
    words: wordList(textsOf(wordsOnArrival(form, answers))),
    mediaKeys: mediaKeysOf(fields, answers),
    occasion: plan.occasion && {
      ...plan.occasion,
      number: ARRIVAL,
      unitId: originUnitId,
      at,
    },
    timer: timerFor(directory, plan),
  };
}
