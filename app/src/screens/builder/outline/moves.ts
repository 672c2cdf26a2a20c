import {testedFields, type Field} from '@crewline/domain';
import {strandedBy, withItsFollowUps} from './followUps';
import {emptyHeadings, fieldsOf, rowsOf, type Row} from './rows';

export interface Move {
  /** Undefined when it cannot be made. */
  fields?: Field[];
  /** The keys that the rows had, in their new order. */
  order?: string[];
  /** The follow-up that it would have parted from its answer. */
  heldBy?: Field;
}

/** The group, and the follow-ups that it would otherwise leave above itself. */
function gathered(group: readonly Field[], passed: readonly Row[]): Field[] {
  const leavesSection = passed.some(({isHeading}) => isHeading);
  const all = [...group];
  for (const {field, isHeading} of passed) {
    const {showIf} = field;
    if (isHeading || !showIf || all.includes(field)) continue;
    const staysBehind = leavesSection && showIf.inSection && !showIf.fieldKey;
    if (!staysBehind && testedFields(showIf, all).length > 0) all.push(field);
  }
  return all;
}

/** Puts these questions at a gap between rows. A heading goes along only with the last of its questions. */
function placed(rows: readonly Row[], moving: Field[], gap: number): Row[] {
  const others = rows.filter(
    ({field, isHeading}) => isHeading || !moving.includes(field),
  );
  const staying = new Set(others);
  emptyHeadings(others).forEach(row => staying.delete(row));
  return [
    ...rows.slice(0, gap).filter(row => staying.has(row)),
    ...rows.filter(row => !staying.has(row)),
    ...rows.slice(gap).filter(row => staying.has(row)),
  ];
}

/** Moves the question in one row to another row, or on to the first place past it where it can stand. */
export function moveRow(
  fields: readonly Field[],
  from: number,
  to: number,
): Move {
  const rows = rowsOf(fields);
  const group = withItsFollowUps(fields, rows[from]?.key ?? '');
  const isDown = to > from;
  let moving = group;
  for (let last = to; rows[last]; last += isDown ? 1 : -1) {
    moving = gathered(group, rows.slice(from, last + 1));
    const next = placed(rows, moving, isDown ? last + 1 : last);
    const isSame = next.every((row, place) => row === rows[place]);
    if (isSame || emptyHeadings(next).length > 0) continue;
    const moved = fieldsOf(next);
    const [heldBy] = strandedBy(fields, moved);
    return heldBy ? {heldBy} : {fields: moved, order: next.map(({key}) => key)};
  }
  return {heldBy: isDown ? moving[1] : undefined};
}
