import type {OpenedNotification} from '../ports';

/** The service worker tells a page of a tap with a query string: in a message, or in the address that starts it. */
export function queryOfTap({orgId, submissionId}: OpenedNotification): string {
  return `?${new URLSearchParams({tappedOrg: orgId, tappedSubmission: submissionId ?? ''})}`;
}

export function tapOfQuery(query: string): OpenedNotification | null {
  const values = new URLSearchParams(query);
  const orgId = values.get('tappedOrg');
  return orgId
    ? {orgId, submissionId: values.get('tappedSubmission') || null}
    : null;
}
