import type {Field} from '@crewline/domain';
import {memo, useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LiftedRow} from '../reorder/LiftedRow';
import {shiftOf, type Lift, type Reorder} from '../reorder/useReorder';
import {HeldQuestion, QuestionRow} from './QuestionRow';

interface QuestionListProps {
  fields: readonly Field[];
  arrows: boolean;
  reorder: Reorder;
  lift: Lift | undefined;
  onOpen(field: Field): void;
}

export const QuestionList = memo(function QuestionList({
  fields,
  lift,
  ...row
}: QuestionListProps): ReactNode {
  const {t} = useTranslation('builder');
  const {arrows, reorder} = row;
  const held = lift && fields[lift.from];
  const copy = useMemo(
    () => held && <HeldQuestion field={held} arrows={arrows} />,
    [held, arrows],
  );
  return (
    <View className="-mb-2 web:[overflow-anchor:none]">
      <View
        role="list"
        aria-label={t('questions.title')}
        className={lift ? 'web:[&>*]:transition-transform' : ''}>
        {fields.map((field, place) => (
          <View
            key={field.key}
            role="listitem"
            style={{
              opacity: field === held ? 0 : 1,
              transform: [{translateY: shiftOf(place, lift)}],
            }}>
            <QuestionRow
              field={field}
              isFirst={place === 0}
              isLast={place === fields.length - 1}
              {...row}
            />
          </View>
        ))}
      </View>
      {lift && (
        <LiftedRow from={lift.from} heights={lift.heights} reorder={reorder}>
          {copy}
        </LiftedRow>
      )}
    </View>
  );
});
