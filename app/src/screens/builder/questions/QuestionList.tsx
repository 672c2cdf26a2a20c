import type {Field} from '@crewline/domain';
import {memo, useDeferredValue, useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LiftedRow} from '../reorder/LiftedRow';
import {makeWay, type Lift, type Reorder} from '../reorder/useReorder';
import {HeldQuestion, QuestionRow} from './QuestionRow';

/** A long form opens with these, and the rest follow without holding up the screen. */
const FIRST_ROWS = 12;
/** Only the rows this near a drag glide, since restyling all of them would stall it. */
const GLIDING_ROWS = 3;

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
  const shown = useDeferredValue(Infinity, FIRST_ROWS);
  const held = lift && fields[lift.from];
  const copy = useMemo(
    () => held && <HeldQuestion field={held} arrows={arrows} />,
    [held, arrows],
  );
  return (
    <View className="-mb-2 web:block web:[overflow-anchor:none]">
      <View role="list" aria-label={t('questions.title')} className="web:block">
        {fields.slice(0, shown).map((field, place) => (
          <View
            key={field.key}
            role="listitem"
            collapsable={false}
            className={
              lift && Math.abs(place - lift.to) <= GLIDING_ROWS
                ? 'web:transition-transform'
                : ''
            }
            style={makeWay(place, lift)}>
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
