import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatNumber } from '../../../i18n/formatNumber';
import { colors, spacing } from '../../theme/tokens';
import { ColorDot } from '../ColorDot';
import { Text } from '../Text';
import { VirtualList } from '../VirtualList';
import { SheetRow } from './SheetRow';

export interface PickerOption {
  value: string;
  label: string;
  color?: string;
  count?: number;
}

interface PickerListProps {
  options: PickerOption[];
  selectedValues: string[];
  isMultiple: boolean;
  emptyMessage?: string;
  onSelect: (value: string) => void;
}

export function PickerList({
  options,
  selectedValues,
  isMultiple,
  emptyMessage,
  onSelect,
}: PickerListProps): ReactElement {
  if (options.length === 0) {
    return (
      <Text color={colors.secondaryForeground} numberOfLines={3} style={styles.emptyMessage}>
        {emptyMessage}
      </Text>
    );
  }
  return (
    <VirtualList
      data={options}
      keyExtractor={option => option.value}
      renderItem={({ item: { value, label, color, count } }) => (
        <SheetRow
          role={isMultiple ? 'checkbox' : 'radio'}
          aria-checked={selectedValues.includes(value)}
          label={label}
          value={count === undefined ? undefined : formatNumber(count)}
          leading={color !== undefined && <ColorDot color={color} size={10} />}
          onPress={() => onSelect(value)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  emptyMessage: { margin: spacing.lg, textAlign: 'center' },
});
