import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useMessages } from '../../../../i18n/useMessages';
import { useWindowLayout } from '../../../../shared/hooks/useWindowLayout';
import { colors } from '../../../../shared/theme/tokens';
import { BarButton } from '../../../../shared/ui/BarButton';
import { BottomBar } from '../../../../shared/ui/BottomBar';
import { useExportSnippets } from '../../../backup/hooks/useExportSnippets';
import { useBulkActions } from '../../hooks/useBulkActions';
import { useHiddenTabBar } from '../../hooks/useHiddenTabBar';

interface SelectionBarProps {
  selectedIds: ReadonlySet<string>;
  /** Adds the button that removes the snippets from this collection. */
  collectionId?: string;
  onCompleted: () => void;
}

export function SelectionBar({ selectedIds, collectionId, onCompleted }: SelectionBarProps): ReactElement {
  const { common, selection } = useMessages();
  const actions = useBulkActions(selectedIds, onCompleted);
  const exportSnippets = useExportSnippets();
  const isEmpty = selectedIds.size === 0;
  // A phone has no room for two bars.
  const replacesTabBar = !useWindowLayout().isTablet;
  useHiddenTabBar(replacesTabBar);

  const bar = (
    <BottomBar role="toolbar">
      <BarButton
        icon="create_new_folder"
        label={selection.collection}
        aria-label={selection.addToCollection}
        disabled={isEmpty}
        onPress={actions.chooseCollection}
      />
      {collectionId !== undefined && (
        <BarButton
          icon="folder_off"
          label={selection.remove}
          aria-label={selection.removeFromCollection}
          disabled={isEmpty}
          onPress={() => actions.removeFromCollection(collectionId)}
        />
      )}
      <BarButton
        icon="sell"
        label={selection.tag}
        aria-label={selection.addTag}
        disabled={isEmpty}
        onPress={actions.chooseTag}
      />
      <BarButton icon="star" label={selection.favorite} disabled={isEmpty} onPress={actions.toggleFavorites} />
      <BarButton
        icon="upload"
        label={selection.export}
        disabled={isEmpty}
        onPress={() => exportSnippets([...selectedIds])}
      />
      <BarButton
        icon="delete"
        label={common.delete}
        color={colors.destructive}
        disabled={isEmpty}
        onPress={actions.confirmDeletion}
      />
    </BottomBar>
  );
  // Without a tab bar in its context, the bar adds the bottom inset.
  return replacesTabBar ? <BottomTabBarHeightContext value={undefined}>{bar}</BottomTabBarHeightContext> : bar;
}
