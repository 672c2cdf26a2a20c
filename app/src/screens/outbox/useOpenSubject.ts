import {useNavigation} from '@react-navigation/native';
import {summaryOf, type OutboxItem} from '../../core/outbox/commands';

/** Opens what an item is about. A task that is still to be added is seen on its record. */
export function useOpenSubject(item: OutboxItem): () => void {
  const navigation = useNavigation();
  const {record, task} = summaryOf(item);
  return () =>
    task && task.id !== item.id
      ? navigation.navigate('Task', {id: task.id})
      : navigation.navigate('Submission', {id: record.id});
}
