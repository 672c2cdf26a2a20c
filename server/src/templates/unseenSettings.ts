import {
  checkShowIf,
  flaggableAnswers,
  reworded,
  sectionsOf,
  type Field,
  type TemplateChange,
  type TemplateContent,
} from '@crewline/domain';

/** What a 1.0.0 app or program leaves out when it sends a form's questions back. */
const SETTINGS = [
  'section',
  'sectionHelp',
  'help',
  'flagged',
  'advice',
  'showIf',
] as const;
type Settings = Pick<Field, (typeof SETTINGS)[number]>;

/** It replaces the questions, and nothing in it shows that its sender knows of their settings. */
export function overlooksSettings(change: TemplateChange): boolean {
  const {fields, filesItself, seenAt} = change;
  if (!fields || seenAt || filesItself !== undefined) return false;
  return fields.every(field => SETTINGS.every(name => !(name in field)));
}

function keyed(fields: readonly Field[], key: unknown): Field | undefined {
  return fields.find(field => field.key === key);
}

/** A question's saved settings, in the words that the form now has. */
function settingsOf(field: Field, edited: Field[], saved: Field[]): Settings {
  const was = keyed(saved, field.key);
  if (!was) return {};
  const {help, advice, showIf} = was;
  const flagged = was.flagged
    ?.map(answer => reworded(answer, was, field))
    .filter(answer => flaggableAnswers(field).includes(answer));
  const [from, to] = [saved, edited].map(all => keyed(all, showIf?.fieldKey));
  return {
    help,
    ...(flagged?.length && {flagged, advice}),
    showIf:
      showIf && from && to
        ? {...showIf, value: reworded(showIf.value, from, to)}
        : showIf,
  };
}

/** By the key of the first question that is left of each section. */
function headingsOf(edited: Field[], saved: Field[]): Map<unknown, Settings> {
  return new Map(
    sectionsOf(saved).map(({heading, help, fields}) => [
      edited.find(({key}) => keyed(fields, key))?.key,
      {section: heading, sectionHelp: help},
    ]),
  );
}

/** Someone who could see flags has seen each of its answers, in these words. */
function hasBeenJudged(field: Field, saved: Field[]): boolean {
  const was = keyed(saved, field.key);
  return flaggableAnswers(field).every(
    answer =>
      was?.label === field.label && flaggableAnswers(was).includes(answer),
  );
}

/**
 * Puts back what such a change could not see. A follow-up that has lost its answer is always asked.
 * A new answer may be a failure that nobody could flag, so it stops the form filing itself.
 */
export function withUnseenSettings(
  draft: TemplateContent,
  saved: Field[],
): TemplateContent {
  const edited = draft.fields;
  const headings = headingsOf(edited, saved);
  const fields = edited
    .map(field => ({
      ...field,
      ...headings.get(field.key),
      ...settingsOf(field, edited, saved),
    }))
    .map((field, place, all) =>
      Object.keys(checkShowIf(all, place)).length > 0
        ? {...field, showIf: undefined}
        : field,
    );
  return {
    ...draft,
    // As it will be stored, so that a change which changes nothing is seen as that.
    fields: JSON.parse(JSON.stringify(fields)) as Field[],
    filesItself:
      draft.filesItself && edited.every(field => hasBeenJudged(field, saved)),
  };
}
