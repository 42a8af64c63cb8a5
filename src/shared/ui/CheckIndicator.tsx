import type { ReactElement } from 'react';
import { useAccent } from '../theme/accent';
import { colors } from '../theme/tokens';
import { Icon } from './Icon';

/** The visual state of a checkbox. The enclosing control carries the role and the state. */
export function CheckIndicator({ isChecked }: { isChecked: boolean }): ReactElement {
  const accent = useAccent();
  return isChecked ? (
    <Icon name="check_circle" color={accent.color} isFilled />
  ) : (
    <Icon name="radio_button_unchecked" color={colors.mutedForeground} />
  );
}
