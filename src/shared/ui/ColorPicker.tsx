import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACCENT_COLORS, type AccentColor } from '../../domain/settings';
import { useMessages } from '../../i18n/useMessages';
import { colors, corners } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ColorPickerProps {
  label: string;
  selectedColor: string;
  onSelect: (color: AccentColor) => void;
}

export function ColorPicker({ label, selectedColor, onSelect }: ColorPickerProps): ReactElement {
  const messages = useMessages();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {ACCENT_COLORS.map(color => (
        <Touchable
          key={color}
          role="radio"
          aria-label={messages.common.colorNames[color]}
          aria-checked={color === selectedColor}
          onPress={() => onSelect(color)}
          style={styles.cell}
        >
          <View style={[styles.swatch, { backgroundColor: color }]}>
            {color === selectedColor && <Icon name="check" size={20} color={colors.onAccent} />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexBasis: '24%', flexGrow: 1, alignItems: 'center' },
  swatch: { ...corners.full, width: 32, height: 32, justifyContent: 'center' },
});
