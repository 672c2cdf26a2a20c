import {useNavigationState, useRoute} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';

/** In a browser the other tabs stay in the page, where they would show through and take the keyboard's focus. */
export function WhileFocused({children}: {children: ReactNode}): ReactNode {
  const {key} = useRoute();
  const isCurrentTab = useNavigationState(
    state => state.routes[state.index]?.key === key,
  );
  return (
    <View className={isCurrentTab ? 'flex-1' : 'flex-1 web:hidden'}>
      {children}
    </View>
  );
}
