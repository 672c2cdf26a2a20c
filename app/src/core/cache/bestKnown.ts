import type {
  Field,
  Submission,
  SubmissionDetail,
  Template,
} from '@crewline/domain';

type DetailParts = Omit<SubmissionDetail, keyof Submission>;

/** For a record whose detail the server has not given. */
export function withoutHistory(fields: Field[]): DetailParts {
  return {
    fields,
    events: [],
    comments: [],
    deliveries: [],
    nextAlert: null,
    authorContact: {email: '', phone: null},
  };
}

/**
 * The most that this device knows of a record. Its rows in lists hold its answers and status, so
 * it opens at once, and a leader with no signal can read and act on one that they never opened.
 */
export function bestKnown(
  detail: SubmissionDetail | undefined,
  rows: readonly Submission[],
  forms: readonly Template[],
): SubmissionDetail | undefined {
  const [row] = rows.toSorted(
    (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
  );
  if (!row) return detail;
  if (detail) {
    return Date.parse(row.updatedAt) > Date.parse(detail.updatedAt)
      ? {...detail, ...row, nextAlert: null}
      : detail;
  }
  const form = forms.find(
    ({id, version}) => id === row.templateId && version === row.templateVersion,
  );
  return {...row, ...withoutHistory(form?.fields ?? [])};
}
