import { type ReactElement, useState } from 'react';
import type { StackScreenProps } from '../../../shared/routes';
import { QueryFallback } from '../../../shared/ui/QueryFallback';
import { Screen } from '../../../shared/ui/Screen';
import { EditorFormProvider } from '../components/EditorFormProvider';
import { EditorHeader } from '../components/EditorHeader';
import { SnippetEditor } from '../components/SnippetEditor';
import { getInitialValues } from '../form/formValues';
import { useEditorContent } from '../hooks/useEditorContent';

export function EditorScreen({ route: { params } }: StackScreenProps<'Editor'>): ReactElement {
  const query = useEditorContent(params.snippetId);
  const [isDraftDiscarded, setIsDraftDiscarded] = useState(false);

  if (!query.data) {
    return (
      <Screen>
        <EditorHeader isNew={params.snippetId === null} />
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const { storedValues } = query.data;
  const draft = isDraftDiscarded ? null : query.data.draft;
  const initialValues = getInitialValues(storedValues, draft, params.collectionId);
  return (
    <Screen>
      <EditorFormProvider key={draft ? 'draft' : 'stored'} initialValues={initialValues}>
        <SnippetEditor
          params={params}
          storedValues={storedValues}
          isDraftRestored={draft !== null}
          onStartOver={() => setIsDraftDiscarded(true)}
        />
      </EditorFormProvider>
    </Screen>
  );
}
