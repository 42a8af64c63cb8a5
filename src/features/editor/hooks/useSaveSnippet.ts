import { useRef } from 'react';
import { Keyboard } from 'react-native';
import type { SnippetInput } from '../../../domain/snippet';
import { useLibraryMutation } from '../../../shared/hooks/useLibraryMutation';
import { useServices } from '../../../shared/hooks/useServices';
import { useWriteErrorToast } from '../../../shared/hooks/useWriteErrorToast';
import type { DraftWriter } from '../form/createDraftWriter';
import { useEditorForm } from './useEditorForm';

interface SnippetSave {
  /** Validates the form, and writes it when it is valid. */
  saveSnippet(): void;
  isSaving: boolean;
  /** Defined once the write has succeeded. */
  savedSnippetId: string | undefined;
}

export function useSaveSnippet(snippetId: string | null, draftWriter: DraftWriter): SnippetSave {
  const { snippets } = useServices().repository;
  const showWriteError = useWriteErrorToast();
  const { handleSubmit } = useEditorForm();
  // A second tap can arrive before the render that disables the button.
  const isWriteStarted = useRef(false);

  const { mutate, isPending, data } = useLibraryMutation({
    mutationFn: async (input: SnippetInput) => {
      if (snippetId === null) {
        return snippets.createSnippet(input);
      }
      await snippets.updateSnippet(snippetId, input);
      return snippetId;
    },
    onError: error => {
      isWriteStarted.current = false;
      draftWriter.resumeWrites();
      showWriteError(error);
    },
  });

  function writeSnippet(input: SnippetInput): void {
    if (isWriteStarted.current) {
      return;
    }
    isWriteStarted.current = true;
    Keyboard.dismiss();
    // The draft keeps the text if the write fails. A successful write deletes it in the same transaction.
    draftWriter.flushWrite();
    draftWriter.suspendWrites();
    mutate(input);
  }

  return { saveSnippet: () => handleSubmit(writeSnippet)(), isSaving: isPending, savedSnippetId: data };
}
