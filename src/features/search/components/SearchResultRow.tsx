import { memo, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { SearchResult } from '../../../domain/search';
import { formatRelativeTime } from '../../../i18n/formatTime';
import { useMessages } from '../../../i18n/useMessages';
import type { SnippetTarget } from '../../../shared/routes';
import { useAccent } from '../../../shared/theme/accent';
import { colors } from '../../../shared/theme/tokens';
import { ResultRow } from '../../snippets/components/results/ResultRow';
import { CopyButton } from '../../snippets/components/SnippetButtons';

interface SearchResultRowProps {
  result: SearchResult;
  searchTerms: string[];
  /** Shown in the caption as a relative time. */
  timestamp: number | null;
  /** True when the detail pane shows this snippet. */
  isOpen: boolean;
  onOpen: (target: SnippetTarget) => void;
  onCopy: (request: { snippetId: string }) => void;
}

export const SearchResultRow = memo(function SearchResultRowView({
  result,
  searchTerms,
  timestamp,
  isOpen,
  onOpen,
  onCopy,
}: SearchResultRowProps): ReactElement {
  const messages = useMessages();
  const accent = useAccent();
  const { snippet, codeExcerpt } = result;

  function openResult(): void {
    Keyboard.dismiss();
    const match = codeExcerpt ? { lineNumber: codeExcerpt.lineNumber, searchTerms } : undefined;
    onOpen({ snippetId: snippet.id, match });
  }

  return (
    <View style={isOpen && styles.openRow}>
      <ResultRow
        result={result}
        searchTerms={searchTerms}
        note={timestamp === null ? undefined : formatRelativeTime(timestamp, messages)}
        aria-selected={isOpen}
        onPress={openResult}
      />
      {isOpen && <View style={[styles.openMarker, { backgroundColor: accent.color }]} />}
      {/* VoiceOver would skip a button inside the row. */}
      <View style={styles.copyButton}>
        <CopyButton snippetTitle={snippet.title} onPress={() => onCopy({ snippetId: snippet.id })} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  openRow: { backgroundColor: colors.cardBackground },
  openMarker: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3 },
  copyButton: { position: 'absolute', top: 7, right: 0 },
});
