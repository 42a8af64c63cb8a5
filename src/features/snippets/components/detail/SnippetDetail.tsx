import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { SnippetNotFoundError } from '../../../../data/errors';
import type { SnippetTarget } from '../../../../shared/routes';
import { Header } from '../../../../shared/ui/Header';
import { QueryFallback } from '../../../../shared/ui/QueryFallback';
import { useSnippet } from '../../hooks/useSnippet';
import { DetailActions } from './DetailActions';
import { DetailContent } from './DetailContent';
import { DetailHeader } from './DetailHeader';

interface SnippetDetailProps extends SnippetTarget {
  hasBackButton: boolean;
  onOpenSnippet: (target: SnippetTarget) => void;
  /** Called by the Back button, and when the snippet has been deleted. */
  onClose: () => void;
}

/** The content of the detail screen on a phone, and of the detail pane on a tablet. */
export function SnippetDetail({
  snippetId,
  match,
  hasBackButton,
  onOpenSnippet,
  onClose,
}: SnippetDetailProps): ReactElement {
  const query = useSnippet(snippetId);
  const isFocused = useIsFocused();
  const isDeleted = query.error instanceof SnippetNotFoundError;
  const onBack = hasBackButton ? onClose : undefined;

  useEffect(() => {
    if (isDeleted && isFocused) {
      onClose();
    }
  }, [isDeleted, isFocused, onClose]);

  // A deleted snippet stays on screen during the closing transition.
  if (!query.data || (query.isError && !isDeleted)) {
    return (
      <>
        <Header onBack={onBack} />
        <QueryFallback query={query} />
      </>
    );
  }
  return (
    <>
      <DetailHeader snippet={query.data} onBack={onBack} onOpenSnippet={onOpenSnippet} />
      <DetailContent snippet={query.data} match={match} />
      <DetailActions snippet={query.data} />
    </>
  );
}
