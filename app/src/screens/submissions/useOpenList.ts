import {
  NavigationContainerRefContext,
  useNavigation,
} from '@react-navigation/native';
import {useContext} from 'react';
import type {TabParams} from '../../navigation/routes';

/** Opens the list with just these filters, whatever it had before. */
export function useOpenList(): (filters: TabParams['Submissions']) => void {
  const navigation = useNavigation();
  const root = useContext(NavigationContainerRefContext);
  return filters => {
    const stack = root?.getRootState();
    navigation.navigate(
      'Tabs',
      {
        screen: 'Submissions',
        params: {view: 'all', ...filters},
        openedFrom: stack && stack.index > 0 ? stack : undefined,
      },
      {pop: true},
    );
  };
}
