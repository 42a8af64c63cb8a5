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

export function toFormValues(snippet: Snippet | null): DraftContent {
  if (snippet === null) {
    return EMPTY_VALUES;
  }
  const { title, code, description, language, tags, category, collections } = snippet;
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

/** A draft holds only these, so resuming it does not revert a field that has changed in the library since. */
export function getChangedFields(values: DraftContent, storedValues: DraftContent): Partial<DraftContent> {
  const fieldNames = Object.keys(values) as (keyof DraftContent)[];
  const changedNames = fieldNames.filter(name => JSON.stringify(values[name]) !== JSON.stringify(storedValues[name]));
  return Object.fromEntries(changedNames.map(name => [name, values[name]]));
}

/** A draft takes precedence over the stored snippet. `collectionId` is added in either case. */
export function getInitialValues(
  storedValues: DraftContent,
  draft: Partial<DraftContent> | null,
  collectionId: string | undefined,
): DraftContent {
  const values = { ...storedValues, ...draft };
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
