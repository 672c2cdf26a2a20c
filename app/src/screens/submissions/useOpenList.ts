import {useNavigation} from '@react-navigation/native';
import type {TabParams} from '../../navigation/routes';

/** Opens the list with just these filters, whatever it had before. */
export function useOpenList(): (filters: TabParams['Submissions']) => void {
  const navigation = useNavigation();
  return filters =>
    navigation.navigate(
      'Tabs',
      {screen: 'Submissions', params: {view: 'all', ...filters}},
      {pop: true},
    );
}
