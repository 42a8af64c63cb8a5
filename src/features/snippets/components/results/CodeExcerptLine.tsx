import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CodeExcerpt } from '../../../../domain/search';
import { findMatchRanges } from '../../../../domain/searchText';
import { useWindowLayout } from '../../../../shared/hooks/useWindowLayout';
import { useCodeFont } from '../../../../shared/theme/codeFont';
import { colors, corners, spacing } from '../../../../shared/theme/tokens';
import { CodeLine, getLineWidth } from '../../../../shared/ui/code/CodeLine';
import { countColumns } from '../../../../shared/ui/code/displayLine';
import { tokenizeLines } from '../../../../syntax';
import { useListLayout } from '../../hooks/useListLayout';

const MIN_GUTTER_COLUMN_COUNT = 2;

interface CodeExcerptLineProps {
  excerpt: CodeExcerpt;
  language: string;
  searchTerms: string[];
}

export function CodeExcerptLine({ excerpt, language, searchTerms }: CodeExcerptLineProps): ReactElement {
  const font = useCodeFont();
  const { width: windowWidth } = useWindowLayout();
  const { cardWidth } = useListLayout('list', true);
  const gutterText = String(excerpt.lineNumber);
  const gutterColumnCount = Math.max(gutterText.length, MIN_GUTTER_COLUMN_COUNT);

  // A narrow window or a large font would clip the first match, so the line then starts at it.
  const [firstMatch = { start: 0, end: 0 }] = findMatchRanges(excerpt.text, searchTerms);
  const matchEndColumn = countColumns(excerpt.text.slice(0, firstMatch.end));
  const isMatchClipped = firstMatch.start > 0 && getLineWidth(gutterColumnCount, matchEndColumn, font) > cardWidth;
  const text = isMatchClipped ? `…${excerpt.text.slice(firstMatch.start)}` : excerpt.text;

  return (
    <View style={styles.excerpt}>
      <CodeLine
        tokens={tokenizeLines(text, language)[0]}
        markedRanges={findMatchRanges(text, searchTerms)}
        font={font}
        gutterText={gutterText}
        gutterColumnCount={gutterColumnCount}
        maxColumnCount={Math.ceil(windowWidth / font.columnWidth)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  excerpt: {
    ...corners.excerpt,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.editorBackground,
    overflow: 'hidden',
  },
});
