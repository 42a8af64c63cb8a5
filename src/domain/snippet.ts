import type { Category } from './category';
import type { Collection } from './collection';

export const PREVIEW_LINE_COUNT = 6;
export const MAX_PREVIEW_LINE_LENGTH = 160;

/** The fields that a card shows. Reading them never loads the code. */
export interface SnippetSummary {
  id: string;
  title: string;
  language: string;
  /** The first `PREVIEW_LINE_COUNT` lines of the code, each cut to `MAX_PREVIEW_LINE_LENGTH`. */
  previewCode: string;
  /** Tag names, in the order in which the user entered them. */
  tags: string[];
  isFavorite: boolean;
  isPinned: boolean;
  copyCount: number;
  lastCopiedAt: number | null;
  createdAt: number;
  updatedAt: number;
}

export interface Snippet extends SnippetSummary {
  code: string;
  description: string;
  category: Pick<Category, 'id' | 'name'> | null;
  collections: Pick<Collection, 'id' | 'name' | 'color'>[];
}

/** The fields that the editor writes. */
export interface SnippetInput {
  title: string;
  code: string;
  description: string;
  language: string;
  tags: string[];
  categoryId: string | null;
  collectionIds: string[];
}

/** Code that a later save or import replaced. */
export interface SnippetVersion {
  id: number;
  code: string;
  /** When this code was saved, not when it was replaced. */
  savedAt: number;
}

/** Unsaved editor content. It is not validated, so it may exceed any limit. */
export interface DraftContent extends SnippetInput {
  /** Text in the tag field that is not yet a chip. */
  pendingTag: string;
  /** False while the language is the default or a detected one. */
  isLanguageChosen: boolean;
}

export interface DraftSummary {
  /** Null for the draft of a new snippet. */
  snippetId: string | null;
  title: string;
  updatedAt: number;
}
