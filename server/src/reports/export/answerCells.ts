import type {Answer, AnswerByType, FieldType} from '@crewline/domain';
import type {Translate} from '../../messages/translate';

export type Cell = string | number | Date | null | undefined;

/** The answers that each kind of file writes in its own way. */
export interface Spelling {
  yesNo(answer: boolean): Cell;
  date(day: string): Cell;
  time(clock: string): Cell;
  dateTime(instant: Date): Cell;
}

const asIs = (answer: string | number): Cell[] => [answer];
const asList = (answer: string[]): Cell[] => [answer.join('; ')];

const CELLS: {
  [Type in FieldType]: (answer: AnswerByType[Type], spell: Spelling) => Cell[];
} = {
  text: asIs,
  longText: asIs,
  number: asIs,
  yesNo: (answer, spell) => [spell.yesNo(answer)],
  singleChoice: asIs,
  multiChoice: asList,
  date: (answer, spell) => [spell.date(answer)],
  time: (answer, spell) => [spell.time(answer)],
  dateTime: (answer, spell) => [spell.dateTime(new Date(answer))],
  photo: asList,
  location: ({lat, lng, accuracyM, description}) => [
    lat,
    lng,
    accuracyM,
    description,
  ],
  signature: asIs,
  scale: asIs,
};

const LOCATION_PARTS = ['lat', 'lng', 'accuracyM', 'description'];

/** One heading for each cell that `answerCells` gives. */
export function answerHeadings(
  type: FieldType,
  label: string,
  t: Translate,
): string[] {
  return type === 'location'
    ? LOCATION_PARTS.map(part => t(`export:location.${part}`, {label}))
    : [label];
}

export function answerCells<Type extends FieldType>(
  type: Type,
  answer: Answer,
  spell: Spelling,
): Cell[] {
  return CELLS[type](answer as AnswerByType[Type], spell);
}
