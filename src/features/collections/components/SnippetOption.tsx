import { memo, type ReactElement } from 'react';
import type { SearchResult } from '../../../domain/search';
import { useMessages } from '../../../i18n/useMessages';
import { CheckIndicator } from '../../../shared/ui/CheckIndicator';
import { ResultRow } from '../../snippets/components/results/ResultRow';

interface SnippetOptionProps {
  result: SearchResult;
  searchTerms: string[];
  /** True when the collection already has the snippet. */
  isMember: boolean;
  isSelected: boolean;
  onToggle: (snippetId: string) => void;
}

export const SnippetOption = memo(function SnippetOptionView({
  result,
  searchTerms,
  isMember,
  isSelected,
  onToggle,
}: SnippetOptionProps): ReactElement {
  const messages = useMessages();
  const isChecked = isMember || isSelected;

  return (
    <ResultRow
      role="checkbox"
      aria-checked={isChecked}
      disabled={isMember}
      result={result}
      searchTerms={searchTerms}
      note={isMember ? messages.collections.alreadyAdded : undefined}
      indicator={<CheckIndicator isChecked={isChecked} />}
      onPress={() => onToggle(result.snippet.id)}
    />
  );
});
