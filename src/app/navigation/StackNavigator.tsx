import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ImportSourcesScreen } from '../../features/backup/screens/ImportSourcesScreen';
import { AddSnippetsScreen } from '../../features/collections/screens/AddSnippetsScreen';
import { CollectionDetailScreen } from '../../features/collections/screens/CollectionDetailScreen';
import { EditorScreen } from '../../features/editor/screens/EditorScreen';
import { HistoryScreen } from '../../features/history/screens/HistoryScreen';
import { LicensesScreen } from '../../features/settings/screens/LicensesScreen';
import { FullScreenCodeScreen } from '../../features/snippets/screens/FullScreenCodeScreen';
import { SnippetDetailScreen } from '../../features/snippets/screens/SnippetDetailScreen';
import { TaxonomyScreen } from '../../features/taxonomy/screens/TaxonomyScreen';
import { useReducedMotion } from '../../shared/hooks/useReducedMotion';
import type { StackParamList } from '../../shared/routes';
import { colors } from '../../shared/theme/tokens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();
const NAVIGATION_THEME: Theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

export function StackNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  const animation = isMotionReduced ? 'none' : 'default';
  // iOS 26 swipes back from anywhere by default, which conflicts with scrolling code sideways.
  const screenOptions = { animation, fullScreenGestureEnabled: false, headerShown: false } as const;
  // The editor is a card, because a native modal would cover the sheets and dialogs.
  const editorOptions = { animation: isMotionReduced ? 'none' : 'slide_from_bottom' } as const;

  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="SnippetDetail" component={SnippetDetailScreen} />
        <Stack.Screen name="FullScreenCode" component={FullScreenCodeScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} options={editorOptions} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="CollectionDetail" component={CollectionDetailScreen} />
        <Stack.Screen name="AddSnippets" component={AddSnippetsScreen} />
        <Stack.Screen name="Taxonomy" component={TaxonomyScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen name="ImportSources" component={ImportSourcesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
