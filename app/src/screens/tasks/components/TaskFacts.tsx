import type {TaskAction} from '@crewline/domain';
import {useNavigation} from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/basics/Button';
import {IconDisc} from '../../../components/basics/Icon';
import {Heading, Text} from '../../../components/basics/Text';
import {Card} from '../../../components/layout/Card';
import {Fact} from '../../../components/layout/Fact';
import {ListRow} from '../../../components/layout/ListRow';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import type {ShownTask} from '../../../core/shownRecord';
import {useTimeWords} from '../../../hooks/words/useTimeWords';
import {recordName} from '../../../lib/recordName';
import {TaskDialog, type HandlerAction} from './TaskDialog';
import {TaskBadge} from './TaskRow';

interface TaskFactsProps {
  task: ShownTask;
  /** What I may do to it now. */
  actions: readonly TaskAction[];
}

function Changes({task, actions}: TaskFactsProps): ReactNode {
  const {t} = useTranslation('tasks');
  const {outbox} = useWorkspace();
  // The task as it was when the dialog opened: if someone else changes it meanwhile, mine must not undo that unseen.
  const [asking, setAsking] = useState<{
    action: HandlerAction;
    seen: ShownTask;
  }>();
  const offered = actions.filter(action => action !== 'done');
  return (
    <>
      {offered.length > 0 && (
        <View className="flex-row flex-wrap gap-2 pt-1">
          {offered.map(action => (
            <Button
              key={action}
              fill={action === 'cancel' ? 'page' : 'tint'}
              tone={action === 'cancel' ? 'error' : undefined}
              shape="small"
              className="grow"
              label={t(`ask.${action}.confirm`)}
              onPress={() => setAsking({action, seen: task})}
            />
          ))}
        </View>
      )}
      {asking && (
        <TaskDialog
          action={asking.action}
          subject={asking.seen}
          isConfidential={asking.seen.record?.confidential ?? false}
          send={({words: note, ...terms}) =>
            outbox.changeTask(asking.seen, asking.action, {note, ...terms})
          }
          onClose={() => setAsking(undefined)}
        />
      )}
    </>
  );
}

/** What, who and by when. Only someone who can read its record is shown that there is one. */
export function TaskFacts({task, actions}: TaskFactsProps): ReactNode {
  const {t} = useTranslation('tasks');
  const navigation = useNavigation();
  const {date} = useTimeWords();
  const {record, state, events} = task;
  const latest = events.findLast(({late}) => !late);
  const facts = [
    ['owner', task.ownerName],
    ['dueOn', date(task.dueOn)],
    ['giver', task.givenByName],
    ['unit', task.unitName],
  ] as const;

  return (
    <>
      <Card>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Heading selectable className="max-w-full">
            {task.text}
          </Heading>
          <TaskBadge task={task} />
        </View>
        <View className="flex-row flex-wrap gap-y-3">
          {facts.map(([fact, value]) => (
            <Fact key={fact} label={t(`facts.${fact}`)} className="w-1/2 pr-2">
              <Text>{value}</Text>
            </Fact>
          ))}
        </View>
        {state === 'open' && latest?.note && (
          <Fact
            label={t('facts.note', {name: latest.byName})}
            className="rounded-xl bg-tint px-3 py-2">
            <Text selectable>{latest.note}</Text>
          </Fact>
        )}
        <Changes task={task} actions={actions} />
      </Card>
      {record && (
        <Card>
          <ListRow
            leading={<IconDisc as={ClipboardList} />}
            title={recordName(record)}
            detail={t('openRecord')}
            onPress={() => navigation.navigate('Submission', {id: record.id})}
          />
        </Card>
      )}
    </>
  );
}
