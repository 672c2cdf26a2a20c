import type {AccountTables} from '../accounts/tables';
import type {AlertTables} from '../alerts/tables';
import type {MediaTables} from '../media/tables';
import type {OrganisationTables} from '../organisations/tables';
import type {SubmissionTables} from '../submissions/tables';
import type {TaskTables} from '../submissions/tasks/tables';
import type {TemplateTables} from '../templates/tables';
import type {Timestamp} from './columns';

interface TimeTables {
  trustedTime: Record<'trustedAt' | 'clockAt' | 'leaptAt', Timestamp>;
}

export type Tables = TimeTables &
  AccountTables &
  OrganisationTables &
  TemplateTables &
  SubmissionTables &
  TaskTables &
  MediaTables &
  AlertTables;
