import type {Membership} from '@crewline/domain';
import type {Session} from '../core/people/session';
import type {Workspace} from '../core/workspace';
import {createRequiredContext} from './requiredContext';

export const [WorkspaceContext, useWorkspace] = createRequiredContext<
  Workspace & Pick<Session, 'now'> & {membership: Membership}
>('workspace');
