import type { DraftContent, Snippet, SnippetInput } from '../../../domain/snippet';
import { detectLanguage, PLAIN_TEXT_KEY } from '../../../syntax';
import { listEnteredTags } from './tagEntry';

const EMPTY_VALUES: DraftContent = {
  title: '',
  code: '',
  description: '',
  language: PLAIN_TEXT_KEY,
  isLanguageChosen: false,
  tags: [],
  pendingTag: '',
  categoryId: null,
  collectionIds: [],
};

function toFormValues({ title, code, description, language, tags, category, collections }: Snippet): DraftContent {
  return {
    title,
    code,
    description,
    language,
    isLanguageChosen: true,
    tags,
    pendingTag: '',
    categoryId: category?.id ?? null,
    collectionIds: collections.map(collection => collection.id),
  };
}

/** A draft takes precedence over the stored snippet. `collectionId` is added in either case. */
export function getInitialValues(
  snippet: Snippet | null,
  draft: DraftContent | null,
  collectionId: string | undefined,
): DraftContent {
  const values = draft ?? (snippet ? toFormValues(snippet) : EMPTY_VALUES);
  if (collectionId === undefined || values.collectionIds.includes(collectionId)) {
    return values;
  }
  return { ...values, collectionIds: [...values.collectionIds, collectionId] };
}

/** The language that the user chose, else the detected one, else plain text. */
export function resolveLanguage(values: Pick<DraftContent, 'code' | 'language' | 'isLanguageChosen'>): string {
  return values.isLanguageChosen ? values.language : (detectLanguage(values.code) ?? PLAIN_TEXT_KEY);
}

export function toSnippetInput(values: DraftContent): SnippetInput {
  const { title, code, description, categoryId, collectionIds } = values;
  return {
    title,
    code,
    description,
    language: resolveLanguage(values),
    tags: listEnteredTags(values),
    categoryId,
    collectionIds,
  };
}
