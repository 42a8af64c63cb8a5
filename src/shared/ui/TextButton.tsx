import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAccent } from '../theme/accent';
import { colors, CONTENT_PADDING, MAX_BAR_FONT_SCALE } from '../theme/tokens';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: 'accent' | 'neutral';
}

export function TextButton({ label, variant = 'accent', style, ...props }: TextButtonProps): ReactElement {
  const accent = useAccent();
  const isAccented = variant === 'accent';

  return (
    <Touchable aria-label={label} {...props} style={[styles.button, style]}>
      <Text
        variant={isAccented ? 'bodyStrong' : 'body'}
        color={isAccented ? accent.color : colors.foreground}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', paddingHorizontal: CONTENT_PADDING },
});
