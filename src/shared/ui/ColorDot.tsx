import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corners } from '../theme/tokens';

interface ColorDotProps {
  color: string;
  size?: number;
}

export function ColorDot({ color, size = 9 }: ColorDotProps): ReactElement {
  return <View style={[corners.full, { width: size, height: size, backgroundColor: color }]} />;
}
