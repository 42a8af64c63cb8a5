import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Snippet } from '../../../../domain/snippet';
import { useMessages } from '../../../../i18n/useMessages';
import { useWindowLayout } from '../../../../shared/hooks/useWindowLayout';
import { useStackNavigation } from '../../../../shared/routes';
import { spacing } from '../../../../shared/theme/tokens';
import { BottomBar } from '../../../../shared/ui/BottomBar';
import { Button } from '../../../../shared/ui/Button';
import { useCopySnippet } from '../../hooks/useCopySnippet';
import { useShareSnippet } from '../../hooks/useShareSnippet';

export function DetailActions({ snippet }: { snippet: Snippet }): ReactElement {
  const messages = useMessages();
  const navigation = useStackNavigation();
  const { gutter } = useWindowLayout();
  const copySnippet = useCopySnippet();
  const shareSnippet = useShareSnippet();
  const snippetId = snippet.id;

  return (
    <BottomBar style={[styles.bar, { paddingHorizontal: gutter }]}>
      <Button
        variant="primary"
        icon="content_copy"
        label={messages.snippet.copy}
        onPress={() => copySnippet({ snippetId })}
        style={styles.copyButton}
      />
      <Button
        icon="ios_share"
        label={messages.snippet.share}
        onPress={() => shareSnippet(snippet)}
        style={styles.button}
      />
      <Button
        icon="edit"
        label={messages.snippet.edit}
        onPress={() => navigation.navigate('Editor', { snippetId, isSnippetOpen: true })}
        style={styles.button}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexWrap: 'wrap', gap: spacing.xs + 2, paddingVertical: spacing.sm },
  copyButton: { flexGrow: 12 },
  button: { flexGrow: 1 },
});
