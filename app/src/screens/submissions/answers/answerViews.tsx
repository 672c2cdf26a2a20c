import {writeNumber, type AnswerByType, type FieldType} from '@crewline/domain';
import type {ComponentType, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ScaleFace, type Score} from '../../../components/basics/ScaleFace';
import {Text} from '../../../components/basics/Text';
import {useLanguage} from '../../../hooks/words/useLanguage';
import {useTimeWords} from '../../../hooks/words/useTimeWords';
import {LocationAnswer} from './LocationAnswer';

export interface Pictures {
  label: string;
  ids: string[];
  kind: 'photo' | 'signature';
}

/** What differs between the screen and paper. */
export interface Medium {
  isPaper: boolean;
  when(instant: string): string;
  show(pictures: Pictures): ReactNode;
}

export interface AnswerProps<Value> {
  label: string;
  value: Value;
  medium: Medium;
}

function Plain({value}: {value: string}): ReactNode {
  return <Text selectable>{value}</Text>;
}

function NumberAnswer({value}: AnswerProps<number>): ReactNode {
  const language = useLanguage();
  return <Plain value={writeNumber(value, language)} />;
}

function YesNoAnswer({value}: AnswerProps<boolean>): ReactNode {
  const {t} = useTranslation();
  return <Plain value={t(value ? 'yes' : 'no')} />;
}

function DateAnswer({value}: AnswerProps<string>): ReactNode {
  return <Plain value={useTimeWords().date(value)} />;
}

function ScaleAnswer({value}: AnswerProps<number>): ReactNode {
  const {t} = useTranslation(['submissions', 'common']);
  const score = value as Score;
  return (
    <View className="flex-row items-center gap-2">
      <ScaleFace score={score} size={26} />
      <Text className="shrink">
        {t('answers.score', {score, word: t(`common:scale.${score}`)})}
      </Text>
    </View>
  );
}

function UnknownAnswer(): ReactNode {
  const {t} = useTranslation('submissions');
  return <Text tone="soft">{t('answers.needsUpdate')}</Text>;
}

interface AnswerView<Value> {
  Answer: ComponentType<AnswerProps<Value>>;
  /** Short enough for two to share a line. */
  short?: boolean;
}

export const ANSWER_VIEWS: {
  [Type in FieldType]: AnswerView<AnswerByType[Type]>;
} = {
  text: {Answer: Plain},
  longText: {Answer: Plain},
  number: {Answer: NumberAnswer, short: true},
  yesNo: {Answer: YesNoAnswer, short: true},
  singleChoice: {Answer: Plain, short: true},
  multiChoice: {
    Answer: ({value}) => <Plain value={value.join('\n')} />,
    short: true,
  },
  date: {Answer: DateAnswer, short: true},
  time: {Answer: Plain, short: true},
  dateTime: {
    Answer: ({value, medium}) => <Plain value={medium.when(value)} />,
    short: true,
  },
  photo: {
    Answer: ({label, value, medium}) =>
      medium.show({label, ids: value, kind: 'photo'}),
  },
  location: {Answer: LocationAnswer},
  signature: {
    Answer: ({label, value, medium}) =>
      medium.show({label, ids: [value], kind: 'signature'}),
  },
  scale: {Answer: ScaleAnswer, short: true},
};

/** For a type of question that is newer than this app. */
export const UNKNOWN_VIEW: AnswerView<unknown> = {Answer: UnknownAnswer};
