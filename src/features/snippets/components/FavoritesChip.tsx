import type { ReactElement } from 'react';
import { useMessages } from '../../../i18n/useMessages';
import { Chip } from '../../../shared/ui/Chip';

interface FavoritesChipProps {
  isActive: boolean;
  isIconOnly?: boolean;
  onPress: () => void;
}

export function FavoritesChip(props: FavoritesChipProps): ReactElement {
  const { library } = useMessages();
  return <Chip {...props} role="checkbox" aria-checked={props.isActive} icon="star" label={library.favorites} />;
}
