import {
  isBlank,
  writeNumber,
  type Field,
  type Language,
  type LocationAnswer,
} from '@crewline/domain';
import dayjs from 'dayjs';
import type {TFunction} from 'i18next';

export interface Speaker {
  t: TFunction<['outbox', 'common']>;
  language: Language;
}

/** With its date in full, since it may be read on another day. */
export function instantWords(instant: string, {language}: Speaker): string {
  const time = dayjs(instant).locale(language);
  return time.isValid() ? time.format('D MMM YYYY, HH:mm') : instant;
}

/** An answer, or what was typed for one, as plain text. Pictures are only counted. */
export function answerWords(
  {type}: Field,
  value: unknown,
  speaker: Speaker,
): string {
  const {t, language} = speaker;
  if (type === 'photo' || type === 'signature')
    return t('share.pictures', {count: [value].flat().length});
  if (type === 'scale') return t('share.score', {score: value});
  if (type === 'dateTime') return instantWords(String(value), speaker);
  if (type === 'location') {
    const {lat, lng, description} = value as LocationAnswer;
    return [description, lat?.toFixed(5), lng?.toFixed(5)]
      .filter(Boolean)
      .join(', ');
  }
  if (typeof value === 'boolean') return t(value ? 'common:yes' : 'common:no');
  if (typeof value === 'number') return writeNumber(value, language);
  return [value].flat().join('; ');
}

/** Each answered question, with its answer under it. */
export function answersAsText(
  fields: readonly Field[],
  values: Readonly<Record<string, unknown>>,
  speaker: Speaker,
): string {
  return fields
    .filter(({key}) => !isBlank(values[key]))
    .map(
      field =>
        `${field.label}\n${answerWords(field, values[field.key], speaker)}`,
    )
    .join('\n\n');
}
