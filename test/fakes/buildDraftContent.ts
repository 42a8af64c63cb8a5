import type { DraftContent } from '../../src/domain/snippet';
import { buildSnippetInput } from './buildSnippetInput';

export function buildDraftContent(overrides: Partial<DraftContent> = {}): DraftContent {
  return { ...buildSnippetInput(), pendingTag: '', isLanguageChosen: true, ...overrides };
}
