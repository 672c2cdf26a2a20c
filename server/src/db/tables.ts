import type {AccountTables} from '../accounts/tables';
import type {AlertTables} from '../alerts/tables';
import type {MediaTables} from '../media/tables';
import type {OrganisationTables} from '../organisations/tables';
import type {SubmissionTables} from '../submissions/tables';
import type {TemplateTables} from '../templates/tables';

export type Tables = AccountTables &
  OrganisationTables &
  TemplateTables &
  SubmissionTables &
  MediaTables &
  AlertTables;
