import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useMessages } from '../../i18n/useMessages';
import type { TabParamList } from '../../shared/routes';
import { useAccent } from '../../shared/theme/accent';
import { colors } from '../../shared/theme/tokens';
import { BarButton } from '../../shared/ui/BarButton';
import { BottomBar } from '../../shared/ui/BottomBar';
import type { IconName } from '../../shared/ui/Icon';
import { TAB_ROLE } from '../../shared/ui/Touchable';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Library: 'code_blocks',
  Collections: 'folder',
  Search: 'search',
  Settings: 'settings',
};

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const messages = useMessages();
  const accent = useAccent();
  const { tabBarStyle } = descriptors[state.routes[state.index].key].options;

  if (tabBarStyle && 'display' in tabBarStyle && tabBarStyle.display === 'none') {
    return null;
  }
  return (
    <BottomBar role="tablist" style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
      {state.routes.map((route, index) => {
        const tabName = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        return (
          <BarButton
            key={route.key}
            role={TAB_ROLE}
            aria-selected={isSelected}
            icon={TAB_ICONS[tabName]}
            label={messages.common.tabs[tabName]}
            color={isSelected ? accent.color : colors.secondaryForeground}
            isFilled={isSelected}
            onPress={() => {
              // A list scrolls to its top on this event when its tab is already selected.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              if (!isSelected) {
                navigation.navigate(route.name, route.params);
              }
            }}
          />
        );
      })}
    </BottomBar>
  );
}
