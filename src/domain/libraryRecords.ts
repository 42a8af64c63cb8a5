import type { SnippetVersion } from './snippet';

/**
 * A validated snippet that refers to its tags and category by name, so it is independent of any one database.
 * A null `createdAt` or `updatedAt` means that the source gave none.
 */
export interface SnippetRecord {
  id: string;
  title: string;
  code: string;
  description: string;
  language: string;
  category: string | null;
  tags: string[];
  isFavorite: boolean;
  /** Null when the snippet is not pinned. */
  pinnedAt: number | null;
  copyCount: number;
  lastCopiedAt: number | null;
  createdAt: number | null;
  updatedAt: number | null;
  /** Newest first. */
  versions: Omit<SnippetVersion, 'id'>[];
}

export interface MembershipRecord {
  snippetId: string;
  addedAt: number | null;
}

export interface CollectionRecord {
  name: string;
  /** A `#rrggbb` value, or null to have a preset assigned. */
  color: string | null;
  createdAt: number | null;
  updatedAt: number | null;
  memberships: MembershipRecord[];
}

/** A tag or a category. */
export interface NameRecord {
  name: string;
  createdAt: number | null;
}

export interface LibraryRecords {
  snippets: SnippetRecord[];
  collections: CollectionRecord[];
  /** A name that only a snippet mentions is created as well. */
  tags: NameRecord[];
  categories: NameRecord[];
}

export type ProgressListener = (completedCount: number, totalCount: number) => void;
