import { z } from 'zod';
import { createShapeError } from '../fileProblem';
import type { NoticeSubject } from '../importNotice';
import type { TextFile } from '../importSource';
import { type Fields, getList, getText, requireObjectList } from '../parseFields';
import { parseJson } from '../parseJson';
import { createNotice, type EntryReader } from '../readItem';
import { createEntryReaders, type ExternalSnippet, type Fragment } from './externalSnippet';
import { type Folder, indexTextsById, resolveFolderPath, resolveTagNames } from './resolveReferences';

const NO_FOLDER_NAME = 'Uncategorized';

const fileSchema = z.union([
  // Version 2.1 and later.
  z.object({ contents: z.looseObject({ snippets: z.array(z.unknown()) }) }),
  z.object({ Snippets: z.array(z.unknown()) }),
]);

function convertLegacySnippet(fields: Fields): ExternalSnippet {
  const folderName = getText(fields, 'Folder');
  return {
    title: getText(fields, 'Title'),
    fragments: requireObjectList(fields, 'Fragments').map(fragment => ({
      label: getText(fragment, 'Title'),
      code: fragment.Content,
      language: fragment.Language,
      note: getText(fragment, 'Note'),
    })),
    folderPath: folderName === NO_FOLDER_NAME ? [] : [folderName],
    tags: fields.Tags,
    createdAt: fields['Date Created'],
    updatedAt: fields['Date Modified'],
  };
}

function indexFolders(topLevelEntries: unknown[]): Map<string, Folder> {
  const foldersById = new Map<string, Folder>();
  const stack = topLevelEntries.map(entry => ({ entry, parentId: '' }));
  for (let item = stack.pop(); item; item = stack.pop()) {
    const folderId = getText(item.entry, 'uuid');
    foldersById.set(folderId, { name: getText(item.entry, 'title'), parentId: item.parentId });
    for (const child of getList(item.entry, 'children')) {
      stack.push({ entry: child, parentId: folderId });
    }
  }
  return foldersById;
}

function convertFragment(fragment: Fields): Fragment {
  const count = getList(fragment, 'attachments').length;
  return {
    label: getText(fragment, 'title'),
    code: fragment.content,
    language: getText(fragment, 'language').replace(/Lexer$/, ''),
    note: getText(fragment, 'note'),
    repairs: count > 0 ? [{ code: 'attachmentsOmitted', params: { count } }] : [],
  };
}

function createSmartGroupReader(entry: unknown, index: number): EntryReader {
  const subject: NoticeSubject = { kind: 'collection', name: getText(entry, 'title'), index };
  return () => [{ notices: [createNotice('adjusted', subject, { code: 'smartGroupOmitted', params: {} })] }];
}

function createContentReaders(contents: Fields): EntryReader[] {
  const foldersById = indexFolders(getList(contents, 'folders'));
  const tagNamesById = indexTextsById(getList(contents, 'tags'), 'uuid', 'title');
  const snippetReaders = createEntryReaders(getList(contents, 'snippets'), 'title', (fields, onRepair) => ({
    title: getText(fields, 'title'),
    fragments: requireObjectList(fields, 'fragments').map(convertFragment),
    folderPath: resolveFolderPath(getText(fields, 'folder'), foldersById, onRepair),
    tags: resolveTagNames(getList(fields, 'tags'), tagNamesById, onRepair),
    isTrashed: getText(fields, 'dateDeleted') !== '',
    createdAt: fields.dateCreated,
    updatedAt: fields.dateModified,
  }));
  return [...snippetReaders, ...getList(contents, 'smartGroups').map(createSmartGroupReader)];
}

export function parseSnippetsLabFile({ text }: TextFile): EntryReader[] {
  const { data } = fileSchema.safeParse(parseJson(text));
  if (!data) {
    throw createShapeError('snippetslab');
  }
  return 'contents' in data
    ? createContentReaders(data.contents)
    : createEntryReaders(data.Snippets, 'Title', convertLegacySnippet);
}
