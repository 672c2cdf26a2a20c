import {fieldSchema, type Field} from '@crewline/domain';

/** A heading is stored on its first question. As a row of its own, it stays when that question moves or goes. */
export interface Row {
  key: string;
  /** The question, or the one that holds the heading. */
  field: Field;
  isHeading: boolean;
}

/** No question's key can hold this character. */
export function headingKey(fieldKey: string): string {
  return `\0${fieldKey}`;
}

export function rowsOf(fields: readonly Field[]): Row[] {
  return fields.flatMap(field => {
    const question = {key: field.key, field, isHeading: false};
    return field.section
      ? [{key: headingKey(field.key), field, isHeading: true}, question]
      : [question];
  });
}

export function withHeadingOf(field: Field, holder: Field | undefined): Field {
  const {section, sectionHelp} = holder ?? {};
  const isSame = section
    ? section === field.section && sectionHelp === field.sectionHelp
    : !field.section;
  // Parsing orders the properties, so that a move which is undone leaves nothing to save.
  return isSame ? field : fieldSchema.parse({...field, section, sectionHelp});
}

/** Those with no question under them. */
export function emptyHeadings<Line extends Pick<Row, 'isHeading'>>(
  rows: readonly Line[],
): Line[] {
  return rows.filter(
    ({isHeading}, place) => isHeading && (rows[place + 1]?.isHeading ?? true),
  );
}

/** An empty heading goes. */
export function fieldsOf(rows: readonly Row[]): Field[] {
  return rows.flatMap(({field, isHeading}, place) => {
    if (isHeading) return [];
    const above = rows[place - 1];
    return withHeadingOf(field, above?.isHeading ? above.field : undefined);
  });
}

export function withoutFields(
  fields: readonly Field[],
  removed: readonly Pick<Field, 'key'>[],
): Field[] {
  return fieldsOf(
    rowsOf(fields).filter(row => removed.every(({key}) => key !== row.key)),
  );
}
