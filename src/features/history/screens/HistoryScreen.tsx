import type { ReactElement } from 'react';
import { MAX_VERSION_COUNT } from '../../../domain/validation';
import { useMessages } from '../../../i18n/useMessages';
import type { StackScreenProps } from '../../../shared/routes';
import { Button } from '../../../shared/ui/Button';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Header } from '../../../shared/ui/Header';
import { IconButton } from '../../../shared/ui/IconButton';
import { QueryFallback } from '../../../shared/ui/QueryFallback';
import { Screen } from '../../../shared/ui/Screen';
import { VersionBrowser } from '../components/VersionBrowser';
import { useClearHistory } from '../hooks/useClearHistory';
import { useHistory } from '../hooks/useHistory';

export function HistoryScreen({ navigation, route }: StackScreenProps<'History'>): ReactElement {
  const { snippetId } = route.params;
  const { editor, history, snippet } = useMessages();
  const query = useHistory(snippetId);
  const clearHistory = useClearHistory(snippetId);
  const hasVersions = query.isSuccess && query.data.versions.length > 0;

  function renderContent(): ReactElement {
    if (!query.isSuccess) {
      return <QueryFallback query={query} />;
    }
    if (hasVersions) {
      return <VersionBrowser {...query.data} />;
    }
    return (
      <EmptyState icon="history" title={history.emptyTitle} message={history.emptyMessage(MAX_VERSION_COUNT)}>
        <Button
          variant="primary"
          icon="edit"
          label={editor.editTitle}
          onPress={() => navigation.replace('Editor', { snippetId, isSnippetOpen: true })}
        />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <Header
        title={snippet.history}
        onBack={navigation.goBack}
        trailing={hasVersions && <IconButton icon="delete" label={history.clear} onPress={clearHistory} />}
      />
      {renderContent()}
    </Screen>
  );
}
