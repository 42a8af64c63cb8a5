import { v5 as createNameBasedUuid } from 'uuid';
import type { CollectionRecord, LibraryRecords, SnippetRecord } from '../../src/domain/libraryRecords';
import type { AccentColor } from '../../src/domain/settings';
import { ALGORITHM_SNIPPETS } from './algorithmSnippets';
import { DATA_SNIPPETS } from './dataSnippets';
import { DEPLOYMENT_SNIPPETS } from './deploymentSnippets';
import { FRONTEND_SNIPPETS } from './frontendSnippets';
import type { SampleSnippet } from './sampleSnippet';
import { SERVER_SNIPPETS } from './serverSnippets';
import { SHELL_SNIPPETS } from './shellSnippets';
import { UTILITY_SNIPPETS } from './utilitySnippets';

interface SampleCollection {
  name: string;
  color: AccentColor;
  snippets: SampleSnippet[];
}

const UUID_NAMESPACE = '6f1d2c0e-8b4a-4f57-9c33-5a7e1b9d4e20';
const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

const COLLECTIONS: SampleCollection[] = [
  { name: 'React toolkit', color: '#58a6ff', snippets: FRONTEND_SNIPPETS },
  { name: 'Shell tricks', color: '#7cd992', snippets: SHELL_SNIPPETS },
  { name: 'Data work', color: '#f2cc60', snippets: DATA_SNIPPETS },
  { name: 'Deploy', color: '#f6a66f', snippets: DEPLOYMENT_SNIPPETS },
  { name: 'API server', color: '#4fd1c5', snippets: SERVER_SNIPPETS },
  { name: 'Interview prep', color: '#bc9cff', snippets: ALGORITHM_SNIPPETS },
];

function getSnippetId(snippet: SampleSnippet): string {
  return createNameBasedUuid(snippet.title, UUID_NAMESPACE);
}

function createSnippetRecord(snippet: SampleSnippet, now: number): SnippetRecord {
  const { ageInHours, isFavorite = false, isPinned = false, versions = [], ...fields } = snippet;
  const updatedAt = now - ageInHours * HOUR_MS;
  const versionRecords = versions.map(version => ({ code: version.code, savedAt: now - version.ageInHours * HOUR_MS }));

  return {
    ...fields,
    id: getSnippetId(snippet),
    isFavorite,
    pinnedAt: isPinned ? updatedAt : null,
    // The copies are evenly spaced between the last edit and now.
    lastCopiedAt: fields.copyCount > 0 ? now - Math.round((now - updatedAt) / (fields.copyCount + 1)) : null,
    createdAt: versionRecords.at(-1)?.savedAt ?? updatedAt,
    updatedAt,
    versions: versionRecords,
  };
}

function createCollectionRecord({ name, color, snippets }: SampleCollection, now: number): CollectionRecord {
  const createdAt = now - 365 * DAY_MS;
  const memberships = snippets.map(snippet => ({
    snippetId: getSnippetId(snippet),
    addedAt: now - snippet.ageInHours * HOUR_MS,
  }));
  return { name, color, createdAt, updatedAt: createdAt, memberships };
}

/** Ids are the same on every call, and timestamps are relative to `now`. */
export function createSampleLibrary(now: number): LibraryRecords {
  const snippets = [...COLLECTIONS.flatMap(collection => collection.snippets), ...UTILITY_SNIPPETS];

  return {
    snippets: snippets.map(snippet => createSnippetRecord(snippet, now)),
    collections: COLLECTIONS.map(collection => createCollectionRecord(collection, now)),
    tags: [],
    categories: [],
  };
}
