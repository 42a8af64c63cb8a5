import { type ReactElement, useRef, useState } from 'react';
import { AccessibilityInfo, type ScrollView } from 'react-native';
import type { SnippetVersion } from '../../../domain/snippet';
import { formatDateTime } from '../../../i18n/formatTime';
import { useMessages } from '../../../i18n/useMessages';
import { useReducedMotion } from '../../../shared/hooks/useReducedMotion';
import { ScrollContent } from '../../../shared/ui/ScrollContent';
import { Section } from '../../../shared/ui/Section';
import type { SnippetHistory } from '../hooks/useHistory';
import { VersionCard } from './VersionCard';
import { VersionRow } from './VersionRow';

/** The diff of the selected version, above the other versions. `versions` is not empty. */
export function VersionBrowser({ snippet, versions }: SnippetHistory): ReactElement {
  const messages = useMessages();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [selectedId, setSelectedId] = useState<number | null>(null);
  const selectedVersion = versions.find(version => version.id === selectedId) ?? versions[0];
  const selectedIndex = versions.indexOf(selectedVersion);
  const sections = [
    { title: messages.history.later, versions: versions.slice(0, selectedIndex) },
    { title: messages.history.earlier, versions: versions.slice(selectedIndex + 1) },
  ].filter(section => section.versions.length > 0);

  function selectVersion({ id, savedAt }: SnippetVersion): void {
    setSelectedId(id);
    scrollViewRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
    AccessibilityInfo.announceForAccessibility(messages.history.showing(formatDateTime(savedAt, messages)));
  }

  return (
    <ScrollContent ref={scrollViewRef}>
      <VersionCard key={selectedVersion.id} snippet={snippet} version={selectedVersion} />
      {sections.map(section => (
        <Section key={section.title} title={section.title}>
          {section.versions.map(version => (
            <VersionRow key={version.id} snippet={snippet} version={version} onPress={() => selectVersion(version)} />
          ))}
        </Section>
      ))}
    </ScrollContent>
  );
}
