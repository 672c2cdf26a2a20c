import type {OrgChart} from '@crewline/domain';
import type {TFunction} from 'i18next';
import type {LucideIcon} from 'lucide-react-native';
import type {Tone} from '../../../components/basics/Text';
import type {ShownDetail, ShownTaskEvent} from '../../../core/shownRecord';

/** An entry of the history, in words. */
export interface Line {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  /** What a person wrote. */
  quote?: string | null;
  detail: string;
}

export interface Wording {
  t: TFunction<['submissions', 'common']>;
  record: ShownDetail;
  chart: OrgChart | undefined;
  when(instant: string): string;
  /** "2 min" */
  until(instant: string): string;
  taskLine(event: ShownTaskEvent, text?: string): Line;
}
