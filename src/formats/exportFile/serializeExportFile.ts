import type { CollectionRecord, LibraryRecords, SnippetRecord } from '../../domain/libraryRecords';
import type { Settings } from '../../domain/settings';
import { type FileKind, FORMAT_NAME, SCHEMA_VERSION } from './exportFormat';

// A file is its header, any number of snippet pages, and its footer. Each list item takes one line.

interface FooterContent extends Omit<LibraryRecords, 'snippets'> {
  settings: Settings;
}

function serializeItems(items: object[]): string {
  return items.map(item => `\n    ${JSON.stringify(item)}`).join(',');
}

function serializeMembers(members: Record<string, unknown>): string {
  return Object.entries(members)
    .map(
      ([key, value]) =>
        `  "${key}": ${Array.isArray(value) ? `[${serializeItems(value)}\n  ]` : JSON.stringify(value)}`,
    )
    .join(',\n');
}

function toFileSnippet(snippet: SnippetRecord, kind: FileKind): object {
  return {
    id: snippet.id,
    title: snippet.title,
    code: snippet.code,
    description: snippet.description,
    language: snippet.language,
    category: snippet.category,
    tags: snippet.tags,
    isFavorite: snippet.isFavorite,
    isPinned: snippet.pinnedAt !== null,
    pinnedAt: snippet.pinnedAt,
    copyCount: snippet.copyCount,
    lastCopiedAt: snippet.lastCopiedAt,
    createdAt: snippet.createdAt,
    updatedAt: snippet.updatedAt,
    versions: kind === 'backup' && snippet.versions.length > 0 ? snippet.versions : undefined,
  };
}

function toFileCollection(
  { name, color, createdAt, updatedAt, memberships }: CollectionRecord,
  kind: FileKind,
): object {
  const collection = { name, color, snippetIds: memberships.map(membership => membership.snippetId) };
  if (kind === 'export') {
    return collection;
  }
  return { ...collection, addedAt: memberships.map(membership => membership.addedAt), createdAt, updatedAt };
}

export function serializeHeader(kind: FileKind, exportedAt: number): string {
  const members = {
    format: FORMAT_NAME,
    schemaVersion: SCHEMA_VERSION,
    exportedAt: new Date(exportedAt).toISOString(),
    kind,
  };
  return `{\n${serializeMembers(members)},\n  "snippets": [`;
}

/** `snippets` must not be empty. `startIndex` is the number of snippets in the earlier pages. */
export function serializeSnippetPage(kind: FileKind, snippets: SnippetRecord[], startIndex: number): string {
  const separator = startIndex === 0 ? '' : ',';
  return separator + serializeItems(snippets.map(snippet => toFileSnippet(snippet, kind)));
}

export function serializeFooter(kind: FileKind, content: FooterContent): string {
  const { tags, categories } = content;
  const collections = content.collections.map(collection => toFileCollection(collection, kind));
  const settings = { ...content.settings, schemaVersion: SCHEMA_VERSION };
  const members = kind === 'backup' ? { collections, tags, categories, settings } : { collections };
  return `\n  ],\n${serializeMembers(members)}\n}\n`;
}
