import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccent } from '../theme/accent';
import { corners, MAX_BAR_FONT_SCALE } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const TAG_LABEL_PADDING = 8;

interface TagLabelProps {
  text: string;
  /** For a tag inside a control. */
  isLarge?: boolean;
  trailingIcon?: IconName;
}

export function TagLabel({ text, isLarge, trailingIcon }: TagLabelProps): ReactElement {
  const accent = useAccent();
  return (
    <View style={[styles.tag, isLarge && styles.large, { backgroundColor: accent.tint }]}>
      <Text
        variant={isLarge ? 'label' : 'tag'}
        color={accent.color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={accent.color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    ...corners.full,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    gap: 4,
    paddingHorizontal: TAG_LABEL_PADDING,
    paddingVertical: 2,
  },
  large: { paddingHorizontal: 11, paddingVertical: 5 },
  text: { flexShrink: 1 },
});
