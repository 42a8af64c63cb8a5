import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import iconCodePoints from '../theme/iconCodePoints.json';
import { colors, fontFamilies } from '../theme/tokens';

export type IconName = keyof typeof iconCodePoints;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
  isFilled?: boolean;
}

export function Icon({ name, size = 22, color = colors.secondaryForeground, isFilled }: IconProps): ReactElement {
  const fontFamily = isFilled ? fontFamilies.filledIcons : fontFamilies.outlineIcons;
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { color, fontFamily, fontSize: size, lineHeight: size }]}
    >
      {String.fromCodePoint(iconCodePoints[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { includeFontPadding: false, textAlign: 'center', userSelect: 'none' },
});
