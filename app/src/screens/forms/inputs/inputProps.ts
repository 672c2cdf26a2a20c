import type {DraftEditor} from '../../../core/outbox/drafts/draftEditor';
import type {QuestionProps} from '../components/Question';
import type {Reading} from '../hooks/useReading';

export interface InputProps {
  question: QuestionProps;
  /** As entered, so not always valid. Undefined while the question is unanswered. */
  input: unknown;
  onChange(input?: unknown): void;
  /** Submit was last refused over this question first. */
  refused: boolean;
  reading: Reading;
  /** A preview has none, so it takes no picture and asks for no location. */
  editor: DraftEditor | undefined;
}
