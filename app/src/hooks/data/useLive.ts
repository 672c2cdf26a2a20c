import type {LiveState} from '../../api/live/createLive';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {useWatched} from './useWatched';

export function useLiveState(): LiveState {
  return useWatched(useWorkspace().live);
}
