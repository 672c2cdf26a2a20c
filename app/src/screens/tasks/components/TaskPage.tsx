import {allowedTaskActions, isBlank} from '@crewline/domain';
import {useMutation} from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {Button} from '../../../components/basics/Button';
import {LeaveGuard} from '../../../components/dialogs/LeaveGuard';
import {Banner} from '../../../components/feedback/Banner';
import {showToast} from '../../../components/feedback/Toasts';
import {FieldError} from '../../../components/inputs/Labelled';
import {InnerScreen} from '../../../components/layout/InnerScreen';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import type {TaskItem} from '../../../core/outbox/commands';
import {openTaskNote} from '../../../core/outbox/drafts/taskNote';
import type {ShownTask} from '../../../core/shownRecord';
import {useDraftEditor, useRejoinSubmit} from '../../../hooks/data/useDrafts';
import {useOrgChart, useSelf} from '../../../hooks/data/useOrganisation';
import {useWatchedPart} from '../../../hooks/data/useWatched';
import {Awaited} from '../../forms/components/Awaited';
import {Questions} from '../../forms/components/Questions';
import {useReading} from '../../forms/hooks/useReading';
import {useReadInputs} from '../../forms/hooks/useReadInputs';
import {useTellIfUnsent} from '../useTaskWords';
import {RefusedChanges} from './RefusedChanges';
import {TaskFacts} from './TaskFacts';
import {TaskHistory} from './TaskHistory';

interface TaskPageProps {
  task: ShownTask;
  pending: readonly TaskItem[];
  outOfTouch: boolean;
  /** Its note has gone to the outbox, and cannot be edited again. */
  onFinished(): void;
}

export function TaskPage({
  task,
  pending,
  outOfTouch,
  onFinished,
}: TaskPageProps): ReactNode {
  const {t} = useTranslation(['tasks', 'forms', 'common']);
  const {outbox} = useWorkspace();
  const chart = useOrgChart();
  const self = useSelf();
  const read = useReadInputs();
  const tellIfUnsent = useTellIfUnsent();
  const editor = useDraftEditor(drafts =>
    openTaskNote(drafts, task, {
      note: t('finish.note'),
      photos: t('finish.photos'),
    }),
  );
  const reading = useReading(editor);
  const saveFailed = useWatchedPart(editor, state => state.saveFailed);
  const hasProblem = useWatchedPart(
    reading,
    ({problems}) => Object.keys(problems).length > 0,
  );
  const isBegun = useWatchedPart(
    editor,
    ({draft}) => !Object.values(draft.inputs).every(isBlank),
  );
  const [isAskedFor, setAskedFor] = useState(false);

  const actions = chart
    ? allowedTaskActions(chart, self, task, task.record)
    : [];
  const mayFinish = actions.includes('done');
  const isWriting =
    isBegun || (mayFinish && (isAskedFor || task.ownerId === self.id));

  const finishing = useMutation({
    mutationFn: () =>
      editor.submit(read, (draft, answers) => {
        // A note that was begun in time still joins the history, as a late one.
        const updatedAt = mayFinish ? task.updatedAt : task.createdAt;
        return outbox.finishTask({...task, updatedAt}, draft, answers);
      }),
    onSuccess(result) {
      if ('problems' in result) return;
      if (result.lacking) showToast(t('finish.lacking'), 'error');
      else tellIfUnsent();
      onFinished();
    },
  });
  useRejoinSubmit(editor, finishing.mutate);

  function obstacle(): string | undefined {
    if (finishing.isError || saveFailed) return t('common:errors.storage');
    return finishing.data && hasProblem
      ? t('forms:submit.problems', {count: 1})
      : undefined;
  }

  const footer = isWriting ? (
    <View className="flex-1 gap-2">
      <FieldError message={obstacle()} />
      {finishing.isPending && <Awaited editor={editor} reading={reading} />}
      <Button
        icon={mayFinish ? Check : undefined}
        label={t(mayFinish ? 'finish.action' : 'finish.anyway')}
        busy={finishing.isPending}
        onPress={() => {
          Keyboard.dismiss();
          finishing.mutate();
        }}
      />
    </View>
  ) : (
    mayFinish && (
      <Button
        fill="tint"
        className="grow"
        label={t('finish.for', {name: task.ownerName})}
        onPress={() => setAskedFor(true)}
      />
    )
  );

  return (
    <InnerScreen title={t('one')} footer={footer}>
      <RefusedChanges items={pending} />
      <TaskFacts task={task} actions={actions} />
      {/* My own note moves the task on a moment before it leaves this page. */}
      {isWriting && !mayFinish && !finishing.isPending && chart && (
        <Banner
          icon={TriangleAlert}
          fill="high"
          message={t('finish.overtaken')}
        />
      )}
      {isWriting && (
        <Questions
          reading={reading}
          editor={editor}
          onInput={editor.setInput}
        />
      )}
      <TaskHistory task={task} outOfTouch={outOfTouch} />
      <LeaveGuard unsaved={saveFailed} />
    </InnerScreen>
  );
}
