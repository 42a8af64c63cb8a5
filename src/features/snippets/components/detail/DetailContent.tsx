import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import type { Snippet } from '../../../../domain/snippet';
import { useWindowLayout } from '../../../../shared/hooks/useWindowLayout';
import type { CodeMatch } from '../../../../shared/routes';
import { colors, spacing } from '../../../../shared/theme/tokens';
import { ScrollContent } from '../../../../shared/ui/ScrollContent';
import { Text } from '../../../../shared/ui/Text';
import { useOpenSearch } from '../../hooks/useOpenSearch';
import { TagLinks } from '../TagLinks';
import { CodePanel } from './CodePanel';
import { DetailMetadata } from './DetailMetadata';
import { FillInButton } from './FillInButton';

interface DetailContentProps {
  snippet: Snippet;
  match?: CodeMatch;
}

export function DetailContent({ snippet, match }: DetailContentProps): ReactElement {
  const { height } = useWindowLayout();
  const openSearch = useOpenSearch();
  const scrollRef = useRef<ScrollView>(null);

  // A long description or many tags would leave the matched line below the viewport.
  function revealMatch({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.y > height / 4) {
      scrollRef.current?.scrollTo({ y: layout.y - spacing.md, animated: false });
    }
  }

  return (
    <ScrollContent ref={scrollRef} isFullWidth>
      <View>
        <Text role="heading" variant="title" selectable>
          {snippet.title}
        </Text>
        {snippet.description !== '' && (
          <Text color={colors.secondaryForeground} selectable style={styles.description}>
            {snippet.description}
          </Text>
        )}
        {snippet.tags.length > 0 && (
          <TagLinks tagNames={snippet.tags} onPress={tagName => openSearch({ tags: [tagName] })} style={styles.tags} />
        )}
      </View>
      <View key={match?.lineNumber} onLayout={match && revealMatch} style={styles.code}>
        <CodePanel snippet={snippet} match={match} />
        <FillInButton snippet={snippet} />
      </View>
      <DetailMetadata snippet={snippet} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  description: { marginTop: 4 },
  tags: { marginBottom: -spacing.sm },
  code: { gap: spacing.sm },
});
