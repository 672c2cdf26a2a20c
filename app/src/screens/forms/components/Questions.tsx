import type {Field, Problem, Problems} from '@crewline/domain';
import {
  memo,
  startTransition,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import {useWatchedPart} from '../../../hooks/data/useWatched';
import type {DraftEditor} from '../../../core/outbox/drafts/draftEditor';
import {INPUTS} from '../inputs';

/** A long form opens with this many questions, and the rest follow between taps and keystrokes. */
const BATCH = 10;

interface Shared {
  editor: DraftEditor;
  /** Why Submit was last refused. */
  refused: Problems | undefined;
  reveal(card: View): void;
}

/** Watches its own input, so a keystroke renders one question. */
const Answerable = memo(function Answerable({
  editor,
  field,
  problem,
  refused,
  reveal,
}: Shared & {field: Field; problem: Problem | undefined}) {
  const input = useWatchedPart(editor, ({draft}) => draft.inputs[field.key]);
  const card = useRef<View>(null);
  useEffect(() => {
    if (refused && card.current) reveal(card.current);
  }, [refused, reveal]);

  const Input = INPUTS[field.type];
  return (
    <Input
      question={{field, problem, card}}
      editor={editor}
      input={input}
      refused={refused !== undefined}
      onChange={next => editor.setInput(field.key, next)}
    />
  );
});

export function Questions({
  problems,
  refused,
  ...shared
}: Shared & {problems: Problems}): ReactNode {
  const fields = useWatchedPart(shared.editor, ({draft}) => draft.form.fields);
  const [batches, setBatches] = useState(1);
  const needed = Math.ceil(fields.length / BATCH);
  useEffect(() => {
    if (batches < needed) startTransition(() => setBatches(batches + 1));
  }, [batches, needed]);

  const firstRefused = refused && fields.find(({key}) => key in refused);
  const drawn = Array.from({length: Math.min(batches, needed)}, (_, batch) => (
    <View key={batch} className="gap-2.5 pb-2.5 web:[contain:content]">
      {fields.slice(batch * BATCH, (batch + 1) * BATCH).map(field => (
        <Answerable
          key={field.key}
          field={field}
          problem={problems[field.key]}
          refused={field === firstRefused ? refused : undefined}
          {...shared}
        />
      ))}
    </View>
  ));
  // As contained blocks, and not flex items, a browser leaves the other batches alone at each keystroke.
  return <View className="-mb-2.5 web:!block">{drawn}</View>;
}
