import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import type { TabParamList } from '../../../shared/routes';

/** It has no effect on a screen outside the tabs. */
export function useHiddenTabBar(isHidden: boolean): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();

  useLayoutEffect(() => {
    if (!isHidden) {
      return undefined;
    }
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [isHidden, navigation]);
}
