import type {DraftEditor} from '../../../core/outbox/drafts/draftEditor';
import type {QuestionProps} from '../components/Question';

export interface InputProps {
  question: QuestionProps;
  /** As entered, so not always valid. Undefined while the question is unanswered. */
  input: unknown;
  onChange(input?: unknown): void;
  /** Submit was last refused over this question first. */
  refused: boolean;
  editor: DraftEditor;
}
