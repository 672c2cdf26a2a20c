import type {Field, Problems} from '@crewline/domain';
import {
  memo,
  startTransition,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import {shallow} from 'zustand/shallow';
import {Heading, Text} from '../../../components/basics/Text';
import {useWatchedPart} from '../../../hooks/data/useWatched';
import type {DraftEditor} from '../../../core/outbox/drafts/draftEditor';
import {sameItems} from '../../../lib/lists';
import {cardsOf, type QuestionGroup} from '../cards';
import {problemToShow, type Reading} from '../hooks/useReading';
import {INPUTS} from '../inputs';

/** A long form opens with this many questions, and the rest follow between taps and keystrokes. */
const BATCH = 10;

/** Each of these must keep its identity, or every question renders again. */
interface QuestionsProps {
  reading: Reading;
  onInput(fieldKey: string, input: unknown): void;
  editor?: DraftEditor;
  /** Why Submit was last refused. */
  refused?: Problems;
  /** Brings the first refused question into view. */
  reveal?(card: View): void;
}

type Placing = Pick<
  QuestionGroup,
  'isShared' | 'isInChecklist' | 'isInSection'
>;
type AnswerableProps = QuestionsProps & Placing & {field: Field};

/** Watches its own input, so a keystroke renders one question. */
const Answerable = memo(function Answerable({
  reading,
  onInput,
  editor,
  field,
  refused,
  reveal,
  ...placing
}: AnswerableProps): ReactNode {
  const {key, type} = field;
  const input = useWatchedPart(reading.source, ({draft}) => draft.inputs[key]);
  const problem = useWatchedPart(reading, now =>
    problemToShow(now, refused, key),
  );
  const card = useRef<View>(null);
  useEffect(() => {
    if (card.current) reveal?.(card.current);
  }, [reveal]);

  const Input = INPUTS[type];
  return (
    <Input
      question={{field, input, problem, card, ...placing}}
      {...{editor, reading, input}}
      refused={reveal !== undefined}
      onChange={next => onInput(key, next)}
    />
  );
});

type CardProps = QuestionsProps &
  Omit<QuestionGroup, 'key'> & {firstRefused: string | undefined};

const QuestionCard = memo(
  function QuestionCard({
    heading,
    help,
    fields,
    firstRefused,
    reveal,
    ...shared
  }: CardProps): ReactNode {
    return (
      <View
        className={`mb-2.5 rounded-2xl bg-card web:!block ${shared.isShared ? 'px-2 py-[11px]' : ''}`}>
        {heading !== undefined && (
          <View className={shared.isShared ? 'px-2 py-1' : 'px-4 pt-4'}>
            <Heading>{heading}</Heading>
            {Boolean(help) && (
              <Text variant="detail" tone="soft">
                {help}
              </Text>
            )}
          </View>
        )}
        {fields.map(field => (
          <Answerable
            key={field.key}
            field={field}
            reveal={field.key === firstRefused ? reveal : undefined}
            {...shared}
          />
        ))}
      </View>
    );
  },
  ({fields: before, ...was}, {fields, ...is}) =>
    sameItems(before, fields) && shallow(was, is),
);

/** The questions that are asked, as the answers stand. */
export function Questions({reveal, ...shared}: QuestionsProps): ReactNode {
  const {reading, refused} = shared;
  const fields = useWatchedPart(reading, now => now.fields);
  const shown = useWatchedPart(reading, now => now.shown);

  // It counts up to all the fields, so that a follow-up never pushes the last question out.
  const [drawn, setDrawn] = useState(BATCH);
  useEffect(() => {
    if (drawn < fields.length) startTransition(() => setDrawn(drawn + BATCH));
  }, [drawn, fields.length]);

  // Once for each refusal, even if that question is hidden and comes back.
  const revealedFor = useRef<Problems>(undefined);
  const revealOnce = useCallback(
    (card: View) => {
      if (revealedFor.current !== refused) reveal?.(card);
      revealedFor.current = refused;
    },
    [refused, reveal],
  );
  const firstRefused = refused && fields.find(({key}) => key in refused)?.key;

  const cards = cardsOf(fields, shown.slice(0, drawn)).map(
    ({key, ...card}) =>
      card.fields.length > 0 && (
        <QuestionCard
          key={key}
          firstRefused={firstRefused}
          reveal={revealOnce}
          {...card}
          {...shared}
        />
      ),
  );
  // As contained blocks, and not flex items, React and a browser leave the other batches alone at each keystroke.
  return (
    <View className="-mb-2.5 web:!block">
      {Array.from({length: Math.ceil(cards.length / BATCH)}, (_, batch) => (
        <View key={batch} className="web:!block web:[contain:content]">
          {cards.slice(batch * BATCH, (batch + 1) * BATCH)}
        </View>
      ))}
    </View>
  );
}
