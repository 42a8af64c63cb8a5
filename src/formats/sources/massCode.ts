import { z } from 'zod';
import { flagSchema } from '../fieldSchemas';
import { createShapeError, FileRefusedError } from '../fileProblem';
import type { RepairListener } from '../importNotice';
import type { TextFile } from '../importSource';
import { type Fields, getList, getText, requireObjectList } from '../parseFields';
import { parseJson } from '../parseJson';
import type { EntryReader } from '../readItem';
import { createEntryReaders, type ExternalSnippet } from './externalSnippet';
import { hasFrontMatter, parseVaultMarkdown } from './massCodeMarkdown';
import { indexTextsById, resolveFolderPath, resolveTagNames } from './resolveReferences';

const listSchema = z.array(z.unknown());
const databaseSchema = z.object({ folders: listSchema, snippets: listSchema, tags: listSchema });
const stateSchema = z.object({ snippets: listSchema, tags: listSchema });

/** What a vault's `state.json` adds to its Markdown files. */
interface VaultState {
  filePathsById: Map<string, string>;
  tagNamesById: Map<string, string>;
}

const EMPTY_VAULT_STATE: VaultState = { filePathsById: new Map(), tagNamesById: new Map() };

/** Also matches a copy such as `state (1).json`. */
export function isVaultStateFileName(fileName: string): boolean {
  return /^state\b.*\.json$/i.test(fileName);
}

function convertMetadata(fields: Fields): Omit<ExternalSnippet, 'fragments'> {
  return {
    title: getText(fields, 'name'),
    description: getText(fields, 'description'),
    isTrashed: flagSchema.safeParse(fields.isDeleted).data,
    isFavorite: fields.isFavorites,
    createdAt: fields.createdAt,
    updatedAt: fields.updatedAt,
  };
}

function parseDatabase(text: string): EntryReader[] {
  const { data } = databaseSchema.safeParse(parseJson(text));
  if (!data) {
    throw createShapeError('masscode');
  }
  const tagNamesById = indexTextsById(data.tags, 'id', 'name');
  const foldersById = new Map(
    data.folders.map(entry => [
      getText(entry, 'id'),
      { name: getText(entry, 'name'), parentId: getText(entry, 'parentId') },
    ]),
  );
  return createEntryReaders(data.snippets, 'name', (fields, onRepair) => ({
    ...convertMetadata(fields),
    fragments: requireObjectList(fields, 'content').map(fragment => ({
      label: getText(fragment, 'label'),
      code: fragment.value,
      language: fragment.language,
    })),
    folderPath: resolveFolderPath(getText(fields, 'folderId'), foldersById, onRepair),
    tags: resolveTagNames(getList(fields, 'tagsIds'), tagNamesById, onRepair),
  }));
}

function parseVaultState(text: string): VaultState {
  const { data } = stateSchema.safeParse(parseJson(text));
  if (!data) {
    throw createShapeError('masscode');
  }
  return {
    filePathsById: indexTextsById(data.snippets, 'id', 'filePath'),
    tagNamesById: indexTextsById(data.tags, 'id', 'name'),
  };
}

function findVaultState(files: TextFile[]): VaultState {
  const stateFile = files.find(file => isVaultStateFileName(file.name));
  try {
    return stateFile ? parseVaultState(stateFile.text) : EMPTY_VAULT_STATE;
  } catch (error) {
    // The refusal is reported when the state file itself is parsed.
    if (error instanceof FileRefusedError) {
      return EMPTY_VAULT_STATE;
    }
    throw error;
  }
}

function resolveDirectoryPath(fields: Fields, state: VaultState, onRepair: RepairListener): string[] {
  if (getText(fields, 'folderId') === '') {
    return [];
  }
  const filePath = state.filePathsById.get(getText(fields, 'id'));
  if (filePath === undefined) {
    onRepair({ code: 'folderMissing', params: {} });
  }
  return filePath?.split('/').slice(0, -1) ?? [];
}

function parseVaultFile(text: string, state: VaultState): EntryReader[] {
  const { frontMatter, fragments, note } = parseVaultMarkdown(text);
  return createEntryReaders([frontMatter], 'name', (fields, onRepair) => ({
    ...convertMetadata(fields),
    fragments: fragments.map(fragment => ({ ...fragment, note })),
    folderPath: resolveDirectoryPath(fields, state, onRepair),
    tags: resolveTagNames(getList(fields, 'tags'), state.tagNamesById, onRepair),
  }));
}

/** The parser reads a `db.json`, or a vault's Markdown files with the `state.json` among `pickedFiles`. */
export function createMassCodeParser(pickedFiles: TextFile[]): (file: TextFile) => EntryReader[] {
  const state = findVaultState(pickedFiles);
  return ({ name, text }) => {
    if (isVaultStateFileName(name)) {
      // The file has no snippets. It is parsed again only so that an invalid one is refused.
      parseVaultState(text);
      return [];
    }
    return hasFrontMatter(text) || name.endsWith('.md') ? parseVaultFile(text, state) : parseDatabase(text);
  };
}
