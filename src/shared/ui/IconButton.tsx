import type { ReactElement } from 'react';
import { colors } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  iconSize?: number;
  color?: string;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  iconSize,
  color = colors.foreground,
  isFilled,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} {...props}>
      <Icon name={icon} size={iconSize} color={color} isFilled={isFilled} />
    </Touchable>
  );
}
