import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LanguageCount } from '../../../domain/collection';
import { colors, corners } from '../../../shared/theme/tokens';
import { getLanguage } from '../../../syntax';

/** The less used languages share one gray segment. */
const MAX_COLORED_SEGMENT_COUNT = 5;

/** The share of each language in a collection. */
export function LanguageBar({ languageCounts }: { languageCounts: LanguageCount[] }): ReactElement {
  const otherCount = languageCounts
    .slice(MAX_COLORED_SEGMENT_COUNT)
    .reduce((sum, { snippetCount }) => sum + snippetCount, 0);

  return (
    <View style={[styles.bar, languageCounts.length === 0 && styles.emptyBar]}>
      {languageCounts.slice(0, MAX_COLORED_SEGMENT_COUNT).map(({ language, snippetCount }, index) => (
        <View
          key={index}
          style={[styles.segment, { flexGrow: snippetCount, backgroundColor: getLanguage(language).color }]}
        />
      ))}
      {otherCount > 0 && <View style={[styles.segment, { flexGrow: otherCount }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...corners.full, flexDirection: 'row', gap: 2, height: 5, overflow: 'hidden' },
  emptyBar: { backgroundColor: colors.outline },
  segment: { minWidth: 3, backgroundColor: colors.mutedForeground },
});
