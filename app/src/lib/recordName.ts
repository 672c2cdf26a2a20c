import type {Submission} from '@crewline/domain';

type Numbered = Pick<Submission, 'number'>;

/** "#214". A queued report has no number, nor has a record that 1.0.0 stored on the device. */
export function numberOf({number}: Numbered): string | undefined {
  return number ? `#${number}` : undefined;
}

/** "Hazard #214" */
export function recordName(
  record: Numbered & Pick<Submission, 'templateName'>,
  formName = record.templateName,
): string {
  return [formName, numberOf(record)].filter(Boolean).join(' ');
}
