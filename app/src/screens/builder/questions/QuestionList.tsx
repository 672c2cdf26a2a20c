import type {Field} from '@crewline/domain';
import {memo, useDeferredValue, useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {sourceOf, strandedIn} from '../outline/followUps';
import {rowsOf} from '../outline/rows';
import {LiftedRow} from '../reorder/LiftedRow';
import {makeWay, type Lift, type Reorder} from '../reorder/useReorder';
import {HeadingRow, HeldQuestion, QuestionRow} from './QuestionRow';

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
  const rows = useMemo(() => {
    const stranded = strandedIn(fields);
    return rowsOf(fields).map(({field, ...rest}) => ({
      ...rest,
      summary: {
        field,
        source: sourceOf(field, fields),
        isStranded: stranded.includes(field),
      },
    }));
  }, [fields]);
  const held = lift && rows[lift.from]?.summary;
  const copy = useMemo(
    () => held && <HeldQuestion {...held} arrows={arrows} />,
    [held, arrows],
  );
  return (
    <View className="-mb-2 web:block web:[overflow-anchor:none]">
      <View role="list" aria-label={t('questions.title')} className="web:block">
        {rows.slice(0, shown).map(({key, isHeading, summary}, place) => (
          <View
            key={key}
            role="listitem"
            collapsable={false}
            className={
              lift && Math.abs(place - lift.to) <= GLIDING_ROWS
                ? 'web:transition-transform'
                : ''
            }
            style={makeWay(place, lift)}>
            {isHeading ? (
              <HeadingRow field={summary.field} {...row} />
            ) : (
              <QuestionRow
                {...summary}
                isFirst={place === 0}
                isLast={place === rows.length - 1}
                {...row}
              />
            )}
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
