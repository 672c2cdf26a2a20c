import type {Core} from '../core/createCore';
import type {Duty} from '../core/duty/withDuty';
import type {SessionState} from '../core/people/session';
import {createRequiredContext} from './requiredContext';

export const [SessionContext, useSession] = createRequiredContext<
  Pick<Core, 'session' | 'auth' | 'member' | 'outboxes'> & {
    state: SessionState;
    duty?: Duty;
  }
>('session');
