import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, typography } from '../theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: string;
}

export function Text({ variant = 'body', color = colors.foreground, style, ...props }: TextProps): ReactElement {
  return <NativeText {...props} style={[typography[variant], { color }, style]} />;
}
