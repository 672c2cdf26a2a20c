import type {AccountTables} from '../accounts/tables';
import type {AlertTables} from '../alerts/tables';
import type {MediaTables} from '../media/tables';
import type {OrganisationTables} from '../organisations/tables';
import type {SubmissionTables} from '../submissions/tables';
import type {TemplateTables} from '../templates/tables';
import type {TimeTables} from '../trustedTime';

export type Tables = TimeTables &
  AccountTables &
  OrganisationTables &
  TemplateTables &
  SubmissionTables &
  MediaTables &
  AlertTables;
