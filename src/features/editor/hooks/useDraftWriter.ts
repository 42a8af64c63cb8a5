import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { AppState } from 'react-native';
import type { DraftContent } from '../../../domain/snippet';
import { useMessages } from '../../../i18n/useMessages';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useServices } from '../../../shared/hooks/useServices';
import { useToast } from '../../../shared/ui/toast/ToastProvider';
import { createDraftWriter, type DraftWriter } from '../form/createDraftWriter';
import { getChangedFields } from '../form/formValues';
import { useEditorForm } from './useEditorForm';

/** Stores the form as a draft shortly after each change, when the app leaves the foreground, and on unmount. */
export function useDraftWriter(
  snippetId: string | null,
  storedValues: DraftContent,
  isDraftRestored: boolean,
): DraftWriter {
  const { drafts } = useServices().repository;
  const queryClient = useQueryClient();
  const { draftFailed } = useMessages().editor;
  const { showToast } = useToast();
  const { getValues, subscribe } = useEditorForm();
  const isDirty = useRef(false);

  const draftWriter = useMemo(() => {
    // A mutation would start asynchronously. A direct call enters the database's queue at once, ahead of a later Save.
    async function writeDraft(): Promise<void> {
      const changedFields = getChangedFields(getValues(), storedValues);
      // The collection that a new snippet starts in is a changed field, but does not make the form dirty.
      const hasUnsavedChanges = Object.keys(changedFields).length > 0 && (isDraftRestored || isDirty.current);
      await (hasUnsavedChanges ? drafts.saveDraft(snippetId, changedFields) : drafts.deleteDraft(snippetId));
      await queryClient.invalidateQueries({ queryKey: cacheKeys.drafts });
    }
    return createDraftWriter(writeDraft, () => showToast({ message: draftFailed, isError: true }));
  }, [draftFailed, drafts, getValues, isDraftRestored, queryClient, showToast, snippetId, storedValues]);

  useEffect(() => {
    const unsubscribeFromForm = subscribe({
      formState: { values: true, isDirty: true },
      callback: formState => {
        isDirty.current = formState.isDirty ?? isDirty.current;
        draftWriter.scheduleWrite();
      },
    });
    const appStateSubscription = AppState.addEventListener('change', draftWriter.flushWrite);

    return () => {
      unsubscribeFromForm();
      appStateSubscription.remove();
      draftWriter.flushWrite();
    };
  }, [draftWriter, subscribe]);

  return draftWriter;
}
