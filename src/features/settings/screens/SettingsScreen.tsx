import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useMessages } from '../../../i18n/useMessages';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';
import { ScrollContent } from '../../../shared/ui/ScrollContent';
import { AboutSection } from '../components/AboutSection';
import { AppearanceSection } from '../components/AppearanceSection';
import { DataSection } from '../components/DataSection';
import { LibrarySection } from '../components/LibrarySection';

export function SettingsScreen(): ReactElement {
  const { common } = useMessages();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen>
      <Header title={common.tabs.Settings} />
      <ScrollContent ref={scrollViewRef}>
        <AppearanceSection />
        <LibrarySection />
        <DataSection />
        <AboutSection />
      </ScrollContent>
    </Screen>
  );
}
