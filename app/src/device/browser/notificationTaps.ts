import type {OpenedNotification} from '../ports';

/** The service worker tells a page of a tap with a query string: in a message, or in the address that starts it. */
export function queryOfTap({
  orgId,
  submissionId,
  taskId,
}: OpenedNotification): string {
  const values = new URLSearchParams({
    tappedOrg: orgId,
    tappedSubmission: submissionId ?? '',
  });
  if (taskId !== undefined) values.set('tappedTask', taskId ?? '');
  return `?${values}`;
}

export function tapOfQuery(query: string): OpenedNotification | null {
  const values = new URLSearchParams(query);
  const orgId = values.get('tappedOrg');
  if (!orgId) return null;
  return {
    orgId,
    submissionId: values.get('tappedSubmission') || null,
    ...(values.has('tappedTask') && {taskId: values.get('tappedTask') || null}),
  };
}
