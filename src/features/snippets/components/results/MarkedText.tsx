import { Fragment, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { TextRange } from '../../../../domain/search';
import { findMatchRanges } from '../../../../domain/searchText';
import { colors } from '../../../../shared/theme/tokens';

interface MarkedTextProps {
  text: string;
  searchTerms: string[];
  /** Marks all of `text` when it holds no term. */
  isMatch?: boolean;
}

/** The children of a Text: `text` with each occurrence of a term marked. */
export function MarkedText({ text, searchTerms, isMatch }: MarkedTextProps): ReactElement {
  const matchRanges = findMatchRanges(text, searchTerms);
  const ranges: TextRange[] = isMatch && matchRanges.length === 0 ? [{ start: 0, end: text.length }] : matchRanges;

  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={index}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Text style={styles.marked}>{text.slice(start, end)}</Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </>
  );
}

const styles = StyleSheet.create({
  marked: { color: colors.foreground, backgroundColor: colors.matchBackground },
});
