import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

/** For an overlay that passes for a screen: a browser's Back closes it, and leaves the screen under it open. */
export function useBrowserBack(close: () => void): void {
  const navigation = useNavigation();
  const onBack = useEffectEvent(close);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        // React Navigation follows the browser's history with one of these two.
        if (!['GO_BACK', 'RESET'].includes(event.data.action.type)) return;
        event.preventDefault();
        onBack();
      }),
    [navigation],
  );
}
