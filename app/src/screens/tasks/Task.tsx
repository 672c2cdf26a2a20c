import {idSchema} from '@crewline/domain';
import {useIsFocused} from '@react-navigation/native';
import Unlink from 'lucide-react-native/icons/unlink';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';
import {NotLoaded} from '../../components/feedback/NotLoaded';
import {InnerScreen} from '../../components/layout/InnerScreen';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {useLiveState} from '../../hooks/data/useLive';
import {useShownTask} from '../../hooks/data/useTasks';
import {useWatchedPart} from '../../hooks/data/useWatched';
import type {ScreenProps} from '../../navigation/routes';
import {useOpenElsewhere} from '../submissions/detail/useOpenElsewhere';
import {RefusedChanges} from './components/RefusedChanges';
import {TaskPage} from './components/TaskPage';

function OpenTask({id}: {id: string}): ReactNode {
  const {t} = useTranslation('tasks');
  const {task, pending, query} = useShownTask(id);
  const offline = useLiveState() === 'offline';
  const draftsRead = useWatchedPart(
    useWorkspace().drafts,
    ({status}) => status !== 'loading',
  );
  // A task that is reopened needs a new note.
  const [notesSent, setNotesSent] = useState(0);
  useOpenElsewhere('Task', id, query.error);

  if (!task || !draftsRead) {
    const wasNotAdded = pending.some(item => item.id === id && item.attention);
    return (
      <InnerScreen title={t('one')}>
        <RefusedChanges items={pending} />
        {!wasNotAdded && <NotLoaded queries={[query]} />}
      </InnerScreen>
    );
  }
  return (
    <TaskPage
      key={notesSent}
      task={task}
      pending={pending}
      outOfTouch={offline || query.isError}
      onFinished={() => setNotesSent(notesSent + 1)}
    />
  );
}

export function Task({route}: ScreenProps<'Task'>): ReactNode {
  const {t} = useTranslation(['tasks', 'submissions']);
  const id = route.params.id.toLowerCase();
  if (!useIsFocused()) return null;
  if (idSchema.safeParse(id).success) return <OpenTask key={id} id={id} />;
  return (
    <InnerScreen title={t('one')}>
      <EmptyState
        icon={Unlink}
        fill="high"
        title={t('submissions:brokenLink.title')}
        hint={t('brokenLink')}
      />
    </InnerScreen>
  );
}
