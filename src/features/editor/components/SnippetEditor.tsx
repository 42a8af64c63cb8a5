import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { DraftContent } from '../../../domain/snippet';
import { useBackButton } from '../../../shared/hooks/useBackButton';
import { type StackParamList, useStackNavigation } from '../../../shared/routes';
import { Layer } from '../../../shared/ui/Layer';
import { useDiscardPrompt } from '../hooks/useDiscardPrompt';
import { useDraftWriter } from '../hooks/useDraftWriter';
import { useEditorForm } from '../hooks/useEditorForm';
import { useExitAfterSave } from '../hooks/useExitAfterSave';
import { useSaveSnippet } from '../hooks/useSaveSnippet';
import { FullScreenEditor } from './code/FullScreenEditor';
import { KeyRow } from './code/KeyRow';
import { EditorFields } from './EditorFields';
import { EditorHeader } from './EditorHeader';
import { FormScrollView } from './fields/FormScrollView';
import { RestoredDraftBanner } from './RestoredDraftBanner';

interface SnippetEditorProps {
  params: StackParamList['Editor'];
  storedValues: DraftContent;
  isDraftRestored: boolean;
  /** Called when the user discards the restored draft and stays in the editor. */
  onStartOver: () => void;
}

export function SnippetEditor({
  params,
  storedValues,
  isDraftRestored,
  onStartOver,
}: SnippetEditorProps): ReactElement {
  const { snippetId } = params;
  const navigation = useStackNavigation();
  const { control } = useEditorForm();
  const { isDirty } = useFormState({ control });
  const draftWriter = useDraftWriter(snippetId, storedValues, isDraftRestored);
  const { saveSnippet, isSaving, savedSnippetId } = useSaveSnippet(snippetId, draftWriter);
  const confirmDiscard = useDiscardPrompt(snippetId, draftWriter);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const openFullScreen = useCallback(() => setIsFullScreen(true), []);
  const hasUnsavedChanges = (isDirty || isDraftRestored) && savedSnippetId === undefined;

  useBackButton(!isFullScreen, navigation.goBack);
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (!isSaving) {
      confirmDiscard(() => navigation.dispatch(data.action));
    }
  });
  useExitAfterSave(params, savedSnippetId);

  return (
    <>
      {isFullScreen ? (
        <FullScreenEditor onClose={() => setIsFullScreen(false)} />
      ) : (
        <>
          <EditorHeader isNew={snippetId === null} isSaving={isSaving} onSave={saveSnippet} />
          {/* Text that was typed during the write would be lost. */}
          <Layer isActive={!isSaving} style={styles.form}>
            <FormScrollView>
              {isDraftRestored && <RestoredDraftBanner onStartOver={() => confirmDiscard(onStartOver)} />}
              <EditorFields onExpandCode={openFullScreen} />
            </FormScrollView>
          </Layer>
        </>
      )}
      <KeyRow isAlwaysVisible={isFullScreen} />
    </>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
});
