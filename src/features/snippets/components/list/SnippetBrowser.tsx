import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useMessages } from '../../../../i18n/useMessages';
import { useSetting } from '../../../../shared/hooks/useSettings';
import { useStackNavigation } from '../../../../shared/routes';
import { Button } from '../../../../shared/ui/Button';
import { EmptyState } from '../../../../shared/ui/EmptyState';
import { FloatingButton } from '../../../../shared/ui/FloatingButton';
import { Header, type HeaderProps } from '../../../../shared/ui/Header';
import { IconButton } from '../../../../shared/ui/IconButton';
import { QueryFallback } from '../../../../shared/ui/QueryFallback';
import { useSelection } from '../../hooks/useSelection';
import { useSnippetWindow } from '../../hooks/useSnippetWindow';
import { SelectionBar } from '../selection/SelectionBar';
import { SelectionHeader } from '../selection/SelectionHeader';
import { ListToolbar } from './ListToolbar';
import { SnippetList } from './SnippetList';

interface SnippetBrowserProps {
  /** Undefined for the whole library. */
  collectionId?: string;
  header: HeaderProps;
  /** Notices above the toolbar. */
  banners?: ReactNode;
  /** Shown when the library or the collection has no snippets. */
  emptyState: ReactElement;
}

/** The list pane of the Library and of a collection: header, toolbar, cards and selection mode. */
export function SnippetBrowser({ collectionId, header, banners, emptyState }: SnippetBrowserProps): ReactElement {
  const messages = useMessages();
  const navigation = useStackNavigation();
  const selection = useSelection();
  const [favoritesOnly, setFavoritesOnly] = useState(false);
  const [pageIndex, setPageIndex] = useState(0);
  const scope = { collectionId: collectionId ?? null, favoritesOnly };
  const query = useSnippetWindow(scope, useSetting('sortMode'), pageIndex);

  const { stopSelecting } = selection;
  const toggleFavorites = (): void => setFavoritesOnly(!favoritesOnly);

  // A selection must not keep snippets that the filter hides, or that the detail pane has deleted.
  useEffect(stopSelecting, [favoritesOnly, query.data?.totalCount, stopSelecting]);

  // The empty state has no toolbar, and the filter would hide the first new snippet.
  if (favoritesOnly && query.data?.isEmpty) {
    setFavoritesOnly(false);
  }

  if (!query.isSuccess || query.data.isEmpty) {
    return (
      <>
        <Header {...header} />
        {banners}
        {query.isSuccess ? emptyState : <QueryFallback query={query} />}
      </>
    );
  }

  const headerActions = (
    <>
      <IconButton icon="checklist" label={messages.selection.start} onPress={() => selection.selectSnippets([])} />
      {header.trailing}
    </>
  );
  const listHeader = (
    <>
      {banners}
      <ListToolbar favoritesOnly={favoritesOnly} onToggleFavorites={toggleFavorites} />
    </>
  );
  const noFavoritesState = (
    <EmptyState icon="star" title={messages.library.noFavoritesTitle} message={messages.library.noFavoritesMessage}>
      <Button label={messages.library.showAll} onPress={toggleFavorites} />
    </EmptyState>
  );

  return (
    <>
      {selection.selectedIds ? (
        <SelectionHeader selection={selection} scope={scope} totalCount={query.data.totalCount} />
      ) : (
        <Header {...header} trailing={headerActions} />
      )}
      <SnippetList
        snippetWindow={query.data}
        selection={selection}
        header={listHeader}
        emptyState={noFavoritesState}
        onPageChange={setPageIndex}
      />
      {selection.selectedIds ? (
        <SelectionBar
          selectedIds={selection.selectedIds}
          collectionId={collectionId}
          onCompleted={selection.stopSelecting}
        />
      ) : (
        <FloatingButton
          label={messages.library.newSnippet}
          onPress={() => navigation.navigate('Editor', { snippetId: null, collectionId })}
        />
      )}
    </>
  );
}
