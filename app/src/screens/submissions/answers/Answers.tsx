import type {Answer, SubmissionDetail} from '@crewline/domain';
import type {ComponentType, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Fact} from '../../../components/layout/Fact';
import {Text} from '../../../components/basics/Text';
import {
  ANSWER_VIEWS,
  UNKNOWN_VIEW,
  type AnswerProps,
  type Medium,
} from './answerViews';

const HALF_LINE = 'min-w-[45%] max-w-full grow basis-text-[8rem]';

type AnswersProps = Pick<SubmissionDetail, 'fields' | 'answers'> & {
  medium: Medium;
};

/** In the form's order. Paper also lists the questions that were left blank. */
export function Answers({fields, answers, medium}: AnswersProps): ReactNode {
  const {t} = useTranslation('submissions');
  const listed = fields.filter(({key}) => medium.isPaper || key in answers);
  if (listed.length === 0)
    return <Text tone="soft">{t('answers.allBlank')}</Text>;

  return (
    <View className="flex-row flex-wrap gap-3">
      {listed.map(({key, label, type}) => {
        const value = answers[key];
        const view = ANSWER_VIEWS[type] ?? UNKNOWN_VIEW;
        // Stored answers were checked against these very fields.
        const Shown = view.Answer as ComponentType<AnswerProps<Answer>>;
        const mayRunOn = type === 'longText' || type === 'photo';
        return (
          <Fact
            key={key}
            label={label}
            className={`${view.short ? HALF_LINE : 'w-full'} ${mayRunOn ? '' : 'web:break-inside-avoid'}`}>
            {value === undefined ? (
              <Text tone="soft">{t('answers.blank')}</Text>
            ) : (
              <Shown label={label} value={value} medium={medium} />
            )}
          </Fact>
        );
      })}
    </View>
  );
}
