import type { ReactElement } from 'react';
import type { SearchFilters } from '../../../domain/search';
import { useMessages } from '../../../i18n/useMessages';
import { Button } from '../../../shared/ui/Button';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { TextButton } from '../../../shared/ui/TextButton';
import { ResultList } from '../../snippets/components/results/ResultList';
import { useCopySnippet } from '../../snippets/hooks/useCopySnippet';
import { useDetailPane } from '../../snippets/hooks/useDetailPane';
import type { SearchResponse } from '../../snippets/hooks/useSnippetSearch';
import { hasActiveFilter } from '../hasActiveFilter';
import { SearchResultRow } from './SearchResultRow';

interface SearchResultsProps {
  query: string;
  filters: SearchFilters;
  onClearFilters: () => void;
}

export function SearchResults({ query, filters, onClearFilters }: SearchResultsProps): ReactElement {
  const { common, search } = useMessages();
  const { detail, openDetail } = useDetailPane();
  const copySnippet = useCopySnippet();

  function renderNoMatch(response: SearchResponse): ReactElement {
    const isFiltered = hasActiveFilter(response.filters);
    return (
      <EmptyState
        icon="search_off"
        title={response.query === '' ? search.noFilterMatchTitle : common.noMatch(response.query)}
        message={isFiltered ? search.noFilterMatchMessage : search.noMatchMessage}
      >
        {isFiltered && <Button label={search.clearFilters} onPress={onClearFilters} />}
      </EmptyState>
    );
  }

  return (
    <ResultList
      query={query}
      filters={filters}
      headerAction={hasActiveFilter(filters) && <TextButton label={search.clearFilters} onPress={onClearFilters} />}
      renderEmptyState={renderNoMatch}
      renderResult={(result, searchTerms) => (
        <SearchResultRow
          result={result}
          searchTerms={searchTerms}
          timestamp={searchTerms.length === 0 ? result.snippet.updatedAt : null}
          isOpen={result.snippet.id === detail?.snippetId}
          onOpen={openDetail}
          onCopy={copySnippet}
        />
      )}
    />
  );
}
