import {
  isFlagged,
  sectionsOf,
  shownFields,
  type Answer,
  type Field,
  type SubmissionDetail,
} from '@crewline/domain';
import type {ComponentType, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Fact} from '../../../components/layout/Fact';
import {Heading, Text} from '../../../components/basics/Text';
import {FlaggedText} from '../../../components/records/FlagLine';
import {
  ANSWER_VIEWS,
  UNKNOWN_VIEW,
  type AnswerProps,
  type Medium,
} from './answerViews';

const HALF_LINE = 'min-w-[45%] max-w-full grow basis-text-[8rem]';

export type AnswersProps = Pick<SubmissionDetail, 'fields' | 'answers'> & {
  medium: Medium;
};

function OneAnswer({
  field,
  value,
  medium,
}: {
  field: Field;
  value: Answer | undefined;
  medium: Medium;
}): ReactNode {
  const {t} = useTranslation(['submissions', 'common']);
  if (value === undefined) return <Text tone="soft">{t('answers.blank')}</Text>;
  if (!isFlagged(field, value)) {
    const view = ANSWER_VIEWS[field.type] ?? UNKNOWN_VIEW;
    // Stored answers were checked against these very fields.
    const Shown = view.Answer as ComponentType<AnswerProps<Answer>>;
    return <Shown label={field.label} value={value} medium={medium} />;
  }
  if (typeof value === 'boolean')
    return <FlaggedText words={t(value ? 'common:yes' : 'common:no')} />;
  return ([value].flat() as string[]).map(option =>
    isFlagged(field, option) ? (
      <FlaggedText key={option} words={option} />
    ) : (
      <Text key={option}>{option}</Text>
    ),
  );
}

/** Just these questions, with no headings. */
export function AnswerGrid({fields, answers, medium}: AnswersProps): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-3">
      {fields.map(field => {
        const {key, label, type, advice} = field;
        const {short} = ANSWER_VIEWS[type] ?? UNKNOWN_VIEW;
        const advises = Boolean(advice) && isFlagged(field, answers[key]);
        const mayRunOn = type === 'longText' || type === 'photo';
        return (
          <Fact
            key={key}
            label={label}
            className={`${short && !advises ? HALF_LINE : 'w-full'} ${mayRunOn ? '' : 'web:break-inside-avoid'}`}>
            <OneAnswer field={field} value={answers[key]} medium={medium} />
            {advises && (
              <Text variant="detail" tone="error">
                {advice}
              </Text>
            )}
          </Fact>
        );
      })}
    </View>
  );
}

/** In the form's order, under its headings. Paper also lists the questions that were asked and left blank. */
export function Answers({
  fields,
  answers,
  medium,
  only = fields,
}: AnswersProps & {only?: Field[]}): ReactNode {
  const {t} = useTranslation('submissions');
  const listed = medium.isPaper
    ? shownFields(fields, answers)
    : only.filter(({key}) => key in answers);
  if (listed.length === 0)
    return <Text tone="soft">{t('answers.allBlank')}</Text>;

  return (
    <View className="gap-4">
      {sectionsOf(fields, listed).map(section => (
        <View key={section.key} className="gap-2">
          {section.heading !== undefined && (
            <Heading
              level={medium.isPaper ? 3 : 2}
              variant={medium.isPaper ? 'label' : 'heading'}
              className="web:break-after-avoid">
              {section.heading}
            </Heading>
          )}
          <AnswerGrid
            fields={section.fields}
            answers={answers}
            medium={medium}
          />
        </View>
      ))}
    </View>
  );
}
