import { detectLanguage, findLanguageKeyByFileName } from '../../syntax';
import type { TextFile } from '../importSource';
import type { EntryReader } from '../readItem';
import { createEntryReaders } from './externalSnippet';

export function parseSourceFile(file: TextFile): EntryReader[] {
  return createEntryReaders([file], 'name', () => ({
    title: file.name,
    fragments: [{ code: file.text, language: findLanguageKeyByFileName(file.name) ?? detectLanguage(file.text) }],
  }));
}
