import type { BackupStatus } from '../domain/backupStatus';
import type { Category } from '../domain/category';
import type { Collection, CollectionInput, LanguageCount } from '../domain/collection';
import type { LibraryRecords, ProgressListener, SnippetRecord } from '../domain/libraryRecords';
import type { SearchFilters, SearchResult } from '../domain/search';
import type { Settings, SortMode } from '../domain/settings';
import type {
  DraftContent,
  DraftSummary,
  Snippet,
  SnippetInput,
  SnippetSummary,
  SnippetVersion,
} from '../domain/snippet';
import type { Tag } from '../domain/tag';
import type { Membership, StoredSnippet } from './snippets/storedSnippet';

export interface PageRequest {
  offset: number;
  limit: number;
}

export interface SnippetScope {
  /** Null for the whole library. */
  collectionId: string | null;
  favoritesOnly: boolean;
}

export interface SnippetOrder {
  sortMode: SortMode;
  /** The BCP 47 tag that collates titles. */
  locale: string;
}

export interface SnippetCounts {
  totalCount: number;
  pinnedCount: number;
}

export interface SearchRequest extends PageRequest {
  query: string;
  filters: SearchFilters;
  /** An aborted request that has not started rejects, and is never sent to the database. */
  signal?: AbortSignal;
}

export interface SearchPage {
  results: SearchResult[];
  totalCount: number;
}

/** Everything that Undo needs to put deleted snippets back. Callers treat it as opaque. */
export interface DeletedSnippets {
  snippets: StoredSnippet[];
  memberships: Membership[];
}

/** What happens to a stored snippet that has a record's id. */
export type MergeStrategy = 'replaceWithNewer' | 'keepStored';

export interface MergeOutcome {
  addedCount: number;
  updatedCount: number;
  skippedCount: number;
}

export interface SnapshotOptions {
  /** Null for the whole library. */
  snippetIds: string[] | null;
  includeVersions: boolean;
}

/** A consistent view of the library in a deterministic order, valid until its reader returns. */
export interface LibrarySnapshot extends Omit<LibraryRecords, 'snippets'> {
  snippetCount: number;
  settings: Settings;
  /** Resolves the next snippets, with a bounded total length of code, and an empty array after the last one. */
  readNextSnippets(): Promise<SnippetRecord[]>;
}

export interface SnippetRepository {
  /** Pinned snippets come first. */
  listSnippets(request: SnippetScope & SnippetOrder & PageRequest): Promise<SnippetSummary[]>;
  listSnippetIds(scope: SnippetScope): Promise<string[]>;
  listRecentlyCopied(limit: number): Promise<SnippetSummary[]>;
  /** The languages in use, by `snippetCount` descending. */
  listLanguageCounts(): Promise<LanguageCount[]>;
  countSnippets(scope: SnippetScope): Promise<SnippetCounts>;
  /** Rejects with `SnippetNotFoundError`, as does every method that takes one `snippetId`. */
  getSnippet(snippetId: string): Promise<Snippet>;
  getCode(snippetId: string): Promise<string>;
  /** Resolves the new id, and deletes the draft of a new snippet. Unknown category and collection ids are ignored. */
  createSnippet(input: SnippetInput): Promise<string>;
  /** Deletes the snippet's draft. Changes `updatedAt` only when a field differs, and keeps replaced code as a version. */
  updateSnippet(snippetId: string, input: SnippetInput): Promise<void>;
  /** Copies the editable fields and resolves the new id. The title is shortened where `titleSuffix` would not fit. */
  duplicateSnippet(snippetId: string, titleSuffix: string): Promise<string>;
  recordCopy(snippetId: string): Promise<SnippetSummary>;
  setPinned(snippetId: string, isPinned: boolean): Promise<void>;
  setFavorite(snippetIds: string[], isFavorite: boolean): Promise<void>;
  /** Changes nothing when any of the snippets would exceed the tag limit. */
  addTag(snippetIds: string[], tagName: string): Promise<void>;
  deleteSnippets(snippetIds: string[]): Promise<DeletedSnippets>;
  undeleteSnippets(deletedSnippets: DeletedSnippets): Promise<void>;
}

export interface SearchRepository {
  searchSnippets(request: SearchRequest): Promise<SearchPage>;
}

export interface CollectionRepository {
  /** Ordered by name. */
  listCollections(): Promise<Collection[]>;
  createCollection(input: CollectionInput): Promise<string>;
  updateCollection(collectionId: string, input: CollectionInput): Promise<void>;
  deleteCollection(collectionId: string): Promise<void>;
  addSnippets(collectionId: string, snippetIds: string[]): Promise<void>;
  removeSnippets(collectionId: string, snippetIds: string[]): Promise<void>;
}

export interface TagRepository {
  /** Ordered by name. Includes unused tags. */
  listTags(): Promise<Tag[]>;
  /** Rejects with the `nameTaken` problem when another tag has `name`. */
  renameTag(tagId: string, name: string): Promise<void>;
  mergeTags(sourceTagId: string, targetTagId: string): Promise<void>;
  deleteTag(tagId: string): Promise<void>;
}

export interface CategoryRepository {
  /** Ordered by name. Includes unused categories. */
  listCategories(): Promise<Category[]>;
  createCategory(name: string): Promise<string>;
  renameCategory(categoryId: string, name: string): Promise<void>;
  deleteCategory(categoryId: string): Promise<void>;
}

export interface SettingsRepository {
  getSettings(): Promise<Settings>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  getBackupStatus(): Promise<BackupStatus>;
  recordBackup(): Promise<void>;
  dismissBackupReminder(): Promise<void>;
}

/** A null `snippetId` addresses the draft of a new snippet. */
export interface DraftRepository {
  /** Newest first. */
  listDrafts(): Promise<DraftSummary[]>;
  getDraft(snippetId: string | null): Promise<Partial<DraftContent> | null>;
  /** Does nothing when the snippet no longer exists. */
  saveDraft(snippetId: string | null, changedFields: Partial<DraftContent>): Promise<void>;
  deleteDraft(snippetId: string | null): Promise<void>;
}

export interface HistoryRepository {
  /** Newest first. */
  listVersions(snippetId: string): Promise<SnippetVersion[]>;
  /** Keeps the current code as a version. */
  restoreVersion(snippetId: string, versionId: number): Promise<void>;
  clearHistory(snippetId: string): Promise<void>;
}

export interface LibraryRepository {
  /** Counts what `mergeRecords` would do, without writing. */
  previewMerge(records: LibraryRecords, strategy: MergeStrategy): Promise<MergeOutcome>;
  /** Of several records with one id, the newest is used and the others count as skipped. */
  mergeRecords(records: LibraryRecords, strategy: MergeStrategy, onProgress?: ProgressListener): Promise<MergeOutcome>;
  /** Replaces the library, its drafts and the settings. */
  restoreRecords(records: LibraryRecords, settings: Settings, onProgress?: ProgressListener): Promise<MergeOutcome>;
  /** Runs `reader` inside one transaction. */
  readSnapshot<Result>(
    options: SnapshotOptions,
    reader: (snapshot: LibrarySnapshot) => Promise<Result>,
  ): Promise<Result>;
  /** Also resets the settings. */
  deleteAllData(): Promise<void>;
  /** Rewrites the database file if a deletion may have left fragments of text in it. The time grows with the file. */
  runPendingVacuum(): Promise<void>;
}

/** Each write is one transaction, and rejects with `ValidationError` for invalid input. */
export interface Repository {
  snippets: SnippetRepository;
  search: SearchRepository;
  collections: CollectionRepository;
  tags: TagRepository;
  categories: CategoryRepository;
  settings: SettingsRepository;
  drafts: DraftRepository;
  history: HistoryRepository;
  library: LibraryRepository;
}
