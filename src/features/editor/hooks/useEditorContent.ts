import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { DraftContent } from '../../../domain/snippet';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useServices } from '../../../shared/hooks/useServices';
import { toFormValues } from '../form/formValues';

interface EditorContent {
  storedValues: DraftContent;
  draft: Partial<DraftContent> | null;
}

/** Reads what the editor starts from. Library writes do not invalidate it, so they never reset the form. */
export function useEditorContent(snippetId: string | null): UseQueryResult<EditorContent> {
  const { repository } = useServices();
  return useQuery({
    queryKey: cacheKeys.editorContent(snippetId),
    queryFn: async () => ({
      storedValues: toFormValues(snippetId === null ? null : await repository.snippets.getSnippet(snippetId)),
      draft: await repository.drafts.getDraft(snippetId),
    }),
  });
}
