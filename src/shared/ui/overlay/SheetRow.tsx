import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAccent } from '../../theme/accent';
import { spacing } from '../../theme/tokens';
import { CheckIndicator } from '../CheckIndicator';
import { Icon } from '../Icon';
import { Row } from '../Row';

type SheetRowProps = Omit<ComponentProps<typeof Row>, 'style' | 'trailing'>;

/** A full-width row of a menu or picker. With the role 'checkbox' or 'radio' it shows its checked state. */
export function SheetRow(props: SheetRowProps): ReactElement {
  const accent = useAccent();
  const isChecked = props['aria-checked'] === true;
  const radioIndicator = props.role === 'radio' && (
    <Icon name="check" color={isChecked ? accent.color : 'transparent'} />
  );
  const indicator = props.role === 'checkbox' ? <CheckIndicator isChecked={isChecked} /> : radioIndicator;

  return <Row {...props} trailing={indicator} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md },
});
