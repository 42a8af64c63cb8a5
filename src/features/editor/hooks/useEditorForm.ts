import { useFormContext, type UseFormReturn } from 'react-hook-form';
import type { DraftContent, SnippetInput } from '../../../domain/snippet';

export function useEditorForm(): UseFormReturn<DraftContent, unknown, SnippetInput> {
  return useFormContext<DraftContent, unknown, SnippetInput>();
}
