import { memo, type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useCodeFont } from '../../theme/codeFont';
import { colors } from '../../theme/tokens';
import { CODE_PADDING, CodeLine, type CodeLineContent, getLineWidth } from './CodeLine';
import { CodeLineList } from './CodeLineList';
import { getMaxColumnCount } from './displayLine';
import { PressableLine } from './PressableLine';
import { joinTokens } from './tokenizeForDisplay';

// iOS draws each Text as one bitmap, and leaves it blank past a size limit. These two bound its width and height.
const MAX_UNWRAPPED_LINE_WIDTH = 4_000;
const MAX_WRAPPED_COLUMN_COUNT = 2_000;
const OMISSION_NOTE_COLUMN_COUNT = 28;
const MIN_GUTTER_COLUMN_COUNT = 2;

export interface CodeListProps {
  lines: CodeLineContent[];
  isWrapped?: boolean;
  /** With it, the list is as tall as its lines up to this height. Without it, the list fills its parent. */
  maxHeight?: number;
  /** The line that is in view at first. */
  focusedLineIndex?: number;
  bottomInset?: number;
  /** Receives the `focusedLineIndex` that would reproduce the current scroll position. */
  onFocusedLineChange?: (lineIndex: number) => void;
  /** For unwrapped lines without a gutter. `offset` is within the line. */
  onPressLine?: (lineIndex: number, offset: number) => void;
}

function measureLines(lines: CodeLineContent[]): { gutterColumnCount: number; columnCount: number } {
  const gutterLength = lines.reduce((length, line) => Math.max(length, line.gutterText?.length ?? 0), 0);
  return {
    gutterColumnCount: gutterLength > 0 ? Math.max(gutterLength, MIN_GUTTER_COLUMN_COUNT) : 0,
    columnCount: getMaxColumnCount(lines.map(line => joinTokens(line.tokens)).join('\n')),
  };
}

/** Virtualized lines of code that scroll in both directions. */
export const CodeList = memo(function CodeListView({
  lines,
  isWrapped = false,
  maxHeight,
  focusedLineIndex = 0,
  bottomInset = 0,
  onFocusedLineChange,
  onPressLine,
}: CodeListProps): ReactElement {
  const font = useCodeFont();
  const [wrappedHeight, setWrappedHeight] = useState(0);
  const { gutterColumnCount, columnCount } = useMemo(() => measureLines(lines), [lines]);

  const maxColumnCount = isWrapped ? MAX_WRAPPED_COLUMN_COUNT : Math.floor(MAX_UNWRAPPED_LINE_WIDTH / font.columnWidth);
  const visibleColumnCount = columnCount > maxColumnCount ? maxColumnCount + OMISSION_NOTE_COLUMN_COUNT : columnCount;
  const width = isWrapped ? '100%' : getLineWidth(gutterColumnCount, visibleColumnCount, font);

  const unwrappedHeight = lines.length * font.lineHeight + 2 * CODE_PADDING;
  const contentHeight = isWrapped ? Math.max(wrappedHeight, unwrappedHeight) : unwrappedHeight;
  const size = maxHeight === undefined ? styles.fill : { height: Math.min(contentHeight, maxHeight) };

  const focusedLineRef = useRef(focusedLineIndex);
  const { width: windowWidth } = useWindowLayout();
  // FlashList caches line heights. When all of them change, a new list starts at the same line.
  const layoutKey = [font.lineHeight, isWrapped && windowWidth].join();

  const scrollViewRef = useRef<ScrollView>(null);
  // Android keeps the horizontal offset when wrapping narrows the content.
  useEffect(() => {
    if (isWrapped) {
      scrollViewRef.current?.scrollTo({ x: 0, animated: false });
    }
  }, [isWrapped]);

  function revealFirstMark({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const line = lines.at(focusedLineIndex);
    const range = line?.markedRanges?.at(0);
    if (line && range && !isWrapped) {
      const endColumn = getMaxColumnCount(joinTokens(line.tokens).slice(0, range.end));
      const markEnd = getLineWidth(gutterColumnCount, endColumn, font);
      scrollViewRef.current?.scrollTo({ x: Math.max(markEnd - layout.width, 0), animated: false });
    }
  }

  function renderLine(content: CodeLineContent, lineIndex: number): ReactElement {
    const line = (
      <CodeLine
        {...content}
        font={font}
        gutterColumnCount={gutterColumnCount}
        maxColumnCount={maxColumnCount}
        isWrapped={isWrapped}
        hasOmissionNote
      />
    );
    return onPressLine ? (
      <PressableLine tokens={content.tokens} onPress={offset => onPressLine(lineIndex, offset)}>
        {line}
      </PressableLine>
    ) : (
      line
    );
  }

  return (
    <View style={[styles.container, size]}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        onLayout={revealFirstMark}
        scrollEnabled={!isWrapped}
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { width }]}
      >
        <CodeLineList
          key={layoutKey}
          data={lines}
          focusedLineRef={focusedLineRef}
          bottomInset={bottomInset}
          onContentSizeChange={(_width, height) => setWrappedHeight(isWrapped ? height : 0)}
          onScroll={() => onFocusedLineChange?.(focusedLineRef.current)}
          renderItem={({ item, index }) => renderLine(item, index)}
        />
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { backgroundColor: colors.editorBackground },
  fill: { flex: 1 },
  content: { flexGrow: 1 },
});
