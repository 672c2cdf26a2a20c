import {
  canComment,
  isKnown,
  judgeAction,
  STATUSES,
  type Action,
  type ActionVerdict,
} from '@crewline/domain';
import {useOrgChart, useSelf} from '../../../hooks/data/useOrganisation';
import type {ShownDetail, ShownRecord} from '../../../core/shownRecord';

interface Rights {
  verdict(record: ShownRecord, action: Action): ActionVerdict;
  may(record: ShownRecord, action: Action): boolean;
  mayComment(record: ShownDetail): boolean;
}

/** What I may do, by the rules that the server enforces. A queued report is frozen. */
export function useRights(): Rights {
  const chart = useOrgChart();
  const self = useSelf();
  const verdict: Rights['verdict'] = ({status, ...record}, action) =>
    chart && status !== 'queued'
      ? judgeAction(chart, self, {...record, status}, action)
      : 'not_permitted';
  return {
    verdict,
    may: (record, action) => verdict(record, action) === 'allowed',
    mayComment: ({status, ...record}) =>
      chart !== undefined &&
      status !== 'queued' &&
      isKnown(STATUSES, status) &&
      canComment(chart, self, {...record, status}, record.comments),
  };
}
