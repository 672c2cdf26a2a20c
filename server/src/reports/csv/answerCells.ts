import type {Answer, AnswerByType, FieldType} from '@crewline/domain';

export type Cell = string | number | null | undefined;
export type WriteTime = (instant: Date) => string;

const asIs = (answer: string | number): Cell[] => [answer];
const asList = (answer: string[]): Cell[] => [answer.join('; ')];

const CELLS: {
  [Type in FieldType]: (
    answer: AnswerByType[Type],
    writeTime: WriteTime,
  ) => Cell[];
} = {
  text: asIs,
  longText: asIs,
  number: asIs,
  yesNo: answer => [answer ? 'yes' : 'no'],
  singleChoice: asIs,
  multiChoice: asList,
  date: asIs,
  time: asIs,
  dateTime: (answer, writeTime) => [writeTime(new Date(answer))],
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

const LOCATION_PARTS = [
  'latitude',
  'longitude',
  'accuracy in m',
  'description',
];

/** One heading for each cell that `answerCells` gives. */
export function answerHeadings(type: FieldType, label: string): string[] {
  return type === 'location'
    ? LOCATION_PARTS.map(part => `${label} (${part})`)
    : [label];
}

export function answerCells<Type extends FieldType>(
  type: Type,
  answer: Answer,
  writeTime: WriteTime,
): Cell[] {
  return CELLS[type](answer as AnswerByType[Type], writeTime);
}
