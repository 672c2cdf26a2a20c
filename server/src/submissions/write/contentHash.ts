import {hash} from 'node:crypto';
import type {Answer, Answers, NewSubmission} from '@crewline/domain';

function inKeyOrder<Value>(object: Record<string, Value>): [string, Value][] {
  return Object.entries(object).sort(([a], [b]) => (a < b ? -1 : 1));
}

function canonical(answer: Answer): unknown {
  return typeof answer === 'object' && !Array.isArray(answer)
    ? inKeyOrder(answer)
    : answer;
}

/** The same for every sending of one report, however its keys are ordered or its times written. */
export function contentHash(report: NewSubmission, checked: Answers): Buffer {
  const content = [
    report.orgId,
    report.templateId,
    report.templateVersion,
    report.unitId,
    Date.parse(report.createdAt),
    Date.parse(report.filledAt),
    inKeyOrder(checked).map(([key, answer]) => [key, canonical(answer)]),
  ];
  return hash('sha256', JSON.stringify(content), 'buffer');
}
