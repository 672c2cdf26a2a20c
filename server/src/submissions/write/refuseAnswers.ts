import {
  LIMITS,
  type Field,
  type FieldType,
  type Problems,
} from '@crewline/domain';
import {refuseFields, type ApiError} from '../../http/errors';

const TAKES: Record<FieldType, string> = {
  text: `text of up to ${LIMITS.text} characters`,
  longText: `text of up to ${LIMITS.longText} characters`,
  number: 'a JSON number',
  yesNo: 'true or false',
  singleChoice: 'one of its options',
  multiChoice: 'an array of its options',
  date: 'a date such as 2027-03-01',
  time: 'a time such as 14:05',
  dateTime: 'a time with its offset, such as 2027-03-01T14:05:00+13:00',
  photo: 'an array of keys from POST /media',
  location: '{lat, lng, accuracyM}, {description}, or both',
  signature: 'one key from POST /media',
  scale: 'a whole JSON number from 1 to 5',
};

function whatItTakes({type, min, max}: Field): string {
  const parts = [`it takes ${TAKES[type]}`];
  if (type === 'number' && min !== null) parts.push(`${min} or more`);
  if (type === 'number' && max !== null) parts.push(`${max} or less`);
  return parts.join(', ');
}

export function refuseAnswers(
  fields: readonly Field[],
  problems: Problems,
): ApiError {
  const hints = new Map(fields.map(field => [field.key, whatItTakes(field)]));
  return refuseFields(problems, 'invalid_answers', hints);
}
