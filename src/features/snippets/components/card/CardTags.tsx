import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../../../shared/theme/tokens';
import { TagLabel } from '../../../../shared/ui/TagLabel';
import { countFittingTags, TAG_GAP } from './countFittingTags';

interface CardTagsProps {
  tags: string[];
  width: number;
}

export function CardTags({ tags, width }: CardTagsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const visibleCount = countFittingTags(tags, width, Math.min(fontScale, MAX_BAR_FONT_SCALE));

  return (
    <View style={[styles.row, { maxWidth: width }]}>
      {tags.slice(0, visibleCount).map((tag, index) => (
        <TagLabel key={index} text={tag} />
      ))}
      {tags.length > visibleCount && (
        <View>
          <TagLabel text={`+${tags.length - visibleCount}`} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: TAG_GAP, minHeight: 19 },
});
