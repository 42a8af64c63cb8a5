import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../../../i18n/useMessages';
import { useSetting } from '../../../../shared/hooks/useSettings';
import { useWindowLayout } from '../../../../shared/hooks/useWindowLayout';
import { spacing } from '../../../../shared/theme/tokens';
import { Chip } from '../../../../shared/ui/Chip';
import { useOverlay } from '../../../../shared/ui/overlay/OverlayProvider';
import { FavoritesChip } from '../FavoritesChip';
import { SortSheet } from '../pickers/SortSheet';
import { ViewModeToggle } from './ViewModeToggle';

interface ListToolbarProps {
  favoritesOnly: boolean;
  onToggleFavorites: () => void;
}

export function ListToolbar({ favoritesOnly, onToggleFavorites }: ListToolbarProps): ReactElement {
  const messages = useMessages();
  const { gutter, isNarrow } = useWindowLayout();
  const showOverlay = useOverlay();
  const sortName = messages.common.sortModes[useSetting('sortMode')];

  return (
    <View style={[styles.toolbar, { paddingHorizontal: gutter }]}>
      <Chip
        icon="swap_vert"
        label={sortName}
        aria-label={messages.library.sortedBy(sortName)}
        onPress={() => showOverlay(<SortSheet />)}
        style={styles.sortChip}
      />
      <FavoritesChip isActive={favoritesOnly} isIconOnly={isNarrow} onPress={onToggleFavorites} />
      <ViewModeToggle />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: spacing.xs, paddingTop: 4 },
  sortChip: { flexShrink: 1 },
});
