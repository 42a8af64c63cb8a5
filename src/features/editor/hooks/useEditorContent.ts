import type { UseQueryResult } from '@tanstack/react-query';
import type { DraftContent } from '../../../domain/snippet';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useRepositoryQuery } from '../../../shared/hooks/useRepositoryQuery';
import { toFormValues } from '../form/formValues';

interface EditorContent {
  storedValues: DraftContent;
  draft: Partial<DraftContent> | null;
}

/** Reads what the editor starts from. Library writes do not invalidate it, so they never reset the form. */
export function useEditorContent(snippetId: string | null): UseQueryResult<EditorContent> {
  return useRepositoryQuery(cacheKeys.editorContent(snippetId), async ({ drafts, snippets }) => ({
    storedValues: toFormValues(snippetId === null ? null : await snippets.getSnippet(snippetId)),
    draft: await drafts.getDraft(snippetId),
  }));
}
