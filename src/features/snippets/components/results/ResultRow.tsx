import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SearchResult } from '../../../../domain/search';
import { useWindowLayout } from '../../../../shared/hooks/useWindowLayout';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../../../shared/theme/tokens';
import { Separator } from '../../../../shared/ui/Separator';
import { Text } from '../../../../shared/ui/Text';
import { Touchable, type TouchableProps } from '../../../../shared/ui/Touchable';
import { useLanguageName } from '../../hooks/useLanguageName';
import { CodeExcerptLine } from './CodeExcerptLine';
import { MarkedText } from './MarkedText';
import { ResultCaption } from './ResultCaption';

interface ResultRowProps extends Omit<TouchableProps, 'children'> {
  result: SearchResult;
  searchTerms: string[];
  /** A fact at the end of the caption, such as "2 h ago". */
  note?: string;
  /** An icon beside the title. Its space is always reserved, so that the caller can lay a button over it. */
  indicator?: ReactNode;
}

/** A pressable search result with every matched field marked. */
export function ResultRow({ result, searchTerms, note, indicator, style, ...props }: ResultRowProps): ReactElement {
  const { gutter } = useWindowLayout();
  const getLanguageName = useLanguageName();
  const { snippet, descriptionExcerpt, codeExcerpt } = result;
  const labelParts = [snippet.title, getLanguageName(snippet.language), descriptionExcerpt ?? codeExcerpt?.text, note];

  return (
    <>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        {...props}
        style={[styles.row, { paddingHorizontal: gutter }, style]}
        pressedStyle={styles.pressed}
      >
        <View style={[styles.header, { marginRight: -gutter }]}>
          <View style={styles.labels}>
            <Text variant="bodyStrong" numberOfLines={3}>
              <MarkedText text={snippet.title} searchTerms={searchTerms} />
            </Text>
            <ResultCaption result={result} searchTerms={searchTerms} note={note} />
          </View>
          <View style={styles.indicator}>{indicator}</View>
        </View>
        {descriptionExcerpt !== null && (
          <Text variant="label" color={colors.secondaryForeground} numberOfLines={2} style={styles.description}>
            <MarkedText text={descriptionExcerpt} searchTerms={searchTerms} />
          </Text>
        )}
        {codeExcerpt && <CodeExcerptLine excerpt={codeExcerpt} language={snippet.language} searchTerms={searchTerms} />}
      </Touchable>
      <Separator />
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs + 2, paddingVertical: spacing.sm + 2 },
  pressed: { backgroundColor: colors.controlBackground },
  header: { flexDirection: 'row', alignItems: 'center' },
  labels: { flex: 1 },
  indicator: { width: MIN_TOUCH_SIZE },
  description: { fontWeight: '400' },
});
