import type {BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect} from 'react';
import {useIsDesk} from '../themes/useIsDesk';

const HIDDEN = {display: 'none'} as const;

/** Lets a tab put a bar of its own in the tab bar's place. A desk has none to hide. */
export function useHideTabBar(wanted: boolean): void {
  const navigation = useNavigation();
  const hides = !useIsDesk() && wanted;
  useLayoutEffect(() => {
    if (!hides) return undefined;
    navigation.setOptions({tabBarStyle: HIDDEN});
    return () => navigation.setOptions({tabBarStyle: undefined});
  }, [hides, navigation]);
}

export function hidesTabBar(options: BottomTabNavigationOptions): boolean {
  return options.tabBarStyle === HIDDEN;
}
