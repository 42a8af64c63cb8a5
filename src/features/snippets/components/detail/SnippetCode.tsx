import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Snippet } from '../../../../domain/snippet';
import { useMessages } from '../../../../i18n/useMessages';
import type { CodeMatch } from '../../../../shared/routes';
import { colors, CONTENT_PADDING } from '../../../../shared/theme/tokens';
import { CodeList, type CodeListProps } from '../../../../shared/ui/code/CodeList';
import { MAX_HIGHLIGHTED_LINE_COUNT } from '../../../../shared/ui/code/tokenizeForDisplay';
import { Text } from '../../../../shared/ui/Text';
import { TextButton } from '../../../../shared/ui/TextButton';
import { useCodeLines } from '../../hooks/useCodeLines';

interface SnippetCodeProps extends Omit<CodeListProps, 'lines'> {
  snippet: Snippet;
  match?: CodeMatch;
  isHighlightForced: boolean;
  onForceHighlight: () => void;
}

/** A snippet's whole code, in the detail's panel and in full screen. */
export function SnippetCode({
  snippet,
  match,
  isHighlightForced,
  onForceHighlight,
  ...listProps
}: SnippetCodeProps): ReactElement {
  const messages = useMessages();
  const { lines, isHighlightSkipped } = useCodeLines(snippet, isHighlightForced, match);

  return (
    <>
      {isHighlightSkipped && (
        <View style={styles.notice}>
          <Text variant="caption" color={colors.secondaryForeground} style={styles.noticeText}>
            {messages.snippet.highlightingOff(MAX_HIGHLIGHTED_LINE_COUNT)}
          </Text>
          <TextButton label={messages.snippet.highlightAnyway} onPress={onForceHighlight} />
        </View>
      )}
      <CodeList {...listProps} lines={lines} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: CONTENT_PADDING,
    backgroundColor: colors.controlBackground,
  },
  noticeText: { flex: 1 },
});
