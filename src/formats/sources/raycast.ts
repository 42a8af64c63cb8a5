import { createShapeError } from '../fileProblem';
import type { TextFile } from '../importSource';
import { getText, isObject, requireText } from '../parseFields';
import { parseJson } from '../parseJson';
import type { EntryReader } from '../readItem';
import { convertRaycastText } from '../templates/convertRaycastText';
import { createEntryReaders } from './externalSnippet';
import { findLanguageInName } from './findLanguageInName';

function isSnippetEntry(entry: unknown): boolean {
  return isObject(entry) && 'name' in entry && 'text' in entry;
}

export function parseRaycastFile(file: TextFile): EntryReader[] {
  const entries = parseJson(file.text);
  if (!Array.isArray(entries) || (entries.length > 0 && !entries.some(isSnippetEntry))) {
    throw createShapeError('raycast');
  }
  const language = findLanguageInName(file.name);
  return createEntryReaders(entries, 'name', fields => ({
    title: getText(fields, 'name'),
    // A keyword usually has punctuation that a tag does not allow.
    description: getText(fields, 'keyword'),
    tags: fields.tags,
    fragments: [{ ...convertRaycastText(requireText(fields, 'text')), language }],
  }));
}
