import type {TaskDetail} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components/basics/Text';
import {useTimeWords} from '../../hooks/words/useTimeWords';
import {dotted} from '../../lib/lists';
import type {Medium} from '../submissions/answers/answerViews';

export function photoKeysOfTask({events}: TaskDetail): string[] {
  return events.flatMap(({photoKeys}) => photoKeys);
}

/** Where each task stands, with its photos. The history beside it has every change and note. */
export function PrintedTasks({
  tasks,
  show,
}: {tasks: readonly TaskDetail[]} & Pick<Medium, 'show'>): ReactNode {
  const {t} = useTranslation('tasks');
  const {date} = useTimeWords();
  return tasks.map(task => {
    const ids = photoKeysOfTask(task);
    return (
      <View key={task.id} role="group" aria-label={task.text}>
        <View className="web:break-inside-avoid web:break-after-avoid">
          <Text variant="label">{task.text}</Text>
          <Text variant="detail" tone="soft">
            {dotted(
              t(`state.${task.state}`),
              task.ownerName,
              t('due.on', {day: date(task.dueOn)}),
            )}
          </Text>
        </View>
        {ids.length > 0 && show({label: task.text, ids, kind: 'photo'})}
      </View>
    );
  });
}
