import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useMessages } from '../../../i18n/useMessages';
import { spacing } from '../../../shared/theme/tokens';
import { TagLabel } from '../../../shared/ui/TagLabel';
import { Touchable } from '../../../shared/ui/Touchable';

interface TagLinksProps {
  tagNames: string[];
  onPress: (tagName: string) => void;
  style: ViewStyle;
}

/** A wrapping row of tags, each of which starts a search. */
export function TagLinks({ tagNames, onPress, style }: TagLinksProps): ReactElement {
  const { searchByTag } = useMessages().snippet;

  return (
    <View style={[styles.row, style]}>
      {tagNames.map(tagName => (
        <Touchable key={tagName} aria-label={searchByTag(tagName)} onPress={() => onPress(tagName)} style={styles.link}>
          <TagLabel text={tagName} isLarge />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  link: { maxWidth: '100%' },
});
