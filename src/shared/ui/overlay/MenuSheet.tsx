import type { ReactElement } from 'react';
import type { IconName } from '../Icon';
import type { OverlayTitleProps } from './OverlayContent';
import { useCurrentOverlay } from './OverlayLayer';
import { Sheet } from './Sheet';
import { SheetRow } from './SheetRow';

export interface MenuItem {
  label: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Defined for one choice among several, and undefined for an action. */
  isSelected?: boolean;
  onPress: () => void;
}

interface MenuSheetProps extends OverlayTitleProps {
  items: MenuItem[];
}

/** A short list of actions or choices. Pressing one closes the sheet. */
export function MenuSheet({ items, ...titleProps }: MenuSheetProps): ReactElement {
  const { close } = useCurrentOverlay();
  return (
    <Sheet {...titleProps} layout="rows">
      {items.map(({ isSelected, onPress, ...item }) => (
        <SheetRow
          key={item.label}
          {...item}
          role={isSelected === undefined ? 'button' : 'radio'}
          aria-checked={isSelected}
          onPress={() => {
            close();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
