import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While `active`, Android's Back undoes a step within the screen instead of leaving it. */
export function useBackButton(active: boolean, stepBack: () => void): void {
  useBackAnywhere(useIsFocused() && active, stepBack);
}

/** The same for what lies over every screen. */
export function useBackAnywhere(active: boolean, stepBack: () => void): void {
  const listening = active && Platform.OS === 'android';
  const onBack = useEffectEvent(stepBack);
  useEffect(() => {
    if (!listening) return undefined;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [listening]);
}
