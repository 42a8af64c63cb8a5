import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SearchResult } from '../../../../domain/search';
import { findMatchRanges } from '../../../../domain/searchText';
import { useMessages } from '../../../../i18n/useMessages';
import { colors, spacing } from '../../../../shared/theme/tokens';
import { ColorDot } from '../../../../shared/ui/ColorDot';
import { Text } from '../../../../shared/ui/Text';
import { getLanguage } from '../../../../syntax';
import { useLanguageName } from '../../hooks/useLanguageName';
import { MarkedText } from './MarkedText';

interface ResultCaptionProps {
  result: SearchResult;
  searchTerms: string[];
  note: string | undefined;
}

/** The language and where the terms matched, for example "Python · in code · tag sqlalchemy". */
export function ResultCaption({ result, searchTerms, note }: ResultCaptionProps): ReactElement {
  const { search } = useMessages();
  const getLanguageName = useLanguageName();
  const { snippet, matchedFields } = result;
  const textField = matchedFields.find(field => field !== 'tag' && field !== 'language');
  const matchedTags = snippet.tags.filter(tag => findMatchRanges(tag, searchTerms).length > 0);

  return (
    <View style={styles.caption}>
      <ColorDot color={getLanguage(snippet.language).color} />
      <Text variant="caption" color={colors.mutedForeground} numberOfLines={2} style={styles.text}>
        <Text variant="caption" color={colors.secondaryForeground} style={styles.language}>
          {/* A term can match the key alone, as "cpp" does for C++. */}
          <MarkedText
            text={getLanguageName(snippet.language)}
            searchTerms={searchTerms}
            isMatch={matchedFields.includes('language')}
          />
        </Text>
        {textField && ` · ${search.matchedFields[textField]}`}
        {matchedTags.length > 0 && ` · ${search.matchedTagsLabel(matchedTags.length)} `}
        <MarkedText text={matchedTags.join(' ')} searchTerms={searchTerms} />
        {note !== undefined && ` · ${note}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
  language: { fontWeight: '500' },
});
