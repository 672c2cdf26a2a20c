import type {Action, ExampleId} from '@crewline/domain';
import type {PersonId} from './cast';
import type {Scene} from './pictures';

export const HISTORY_DAYS = 84;

/** Minutes after the report arrived, then who did what, or a pause in which nobody responds and it is chased. */
export type Step =
  | [minutes: number, who: PersonId, does: Action | 'comment', text?: string]
  | [minutes: number, chased: 'chased'];

/** Its times are in minutes after the report arrived. */
export interface StoryTask {
  minutes: number;
  from: PersonId;
  to: PersonId;
  text: string;
  dueOn: string;
  done?: {minutes: number; note: string; photo?: Scene};
}

/** One report and what became of it. Its times, place and signature are filled in when it is played. */
export interface Story {
  by: PersonId;
  form: ExampleId;
  answers: Record<string, unknown>;
  photos?: Scene[];
  steps: Step[];
  tasks?: StoryTask[];
}

export interface PastStory extends Story {
  daysAgo: number;
  /** Local time: 13.5 is half past one. */
  hour: number;
}
