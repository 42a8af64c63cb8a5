import type { RepairListener } from '../importNotice';
import { getText } from '../parseFields';

const MAX_FOLDER_DEPTH = 100;

export interface Folder {
  name: string;
  /** An empty string for a top-level folder. */
  parentId: string;
}

export function indexTextsById(entries: unknown[], idKey: string, textKey: string): Map<string, string> {
  return new Map(entries.map(entry => [getText(entry, idKey), getText(entry, textKey)]));
}

/** Returns the folder names, outermost first. A missing parent or a cycle ends the path. */
export function resolveFolderPath(
  folderId: string,
  foldersById: ReadonlyMap<string, Folder>,
  onRepair: RepairListener,
): string[] {
  const findFolder = (id: string): Folder | undefined => (id === '' ? undefined : foldersById.get(id));
  const folders = new Set<Folder>();
  let folder = findFolder(folderId);
  if (folderId !== '' && !folder) {
    onRepair({ code: 'folderMissing', params: {} });
  }
  while (folder && !folders.has(folder) && folders.size < MAX_FOLDER_DEPTH) {
    folders.add(folder);
    folder = findFolder(folder.parentId);
  }
  return Array.from(folders, ({ name }) => name).reverse();
}

export function resolveTagNames(
  tagIds: unknown[],
  namesById: ReadonlyMap<string, string>,
  onRepair: RepairListener,
): string[] {
  const names = tagIds.flatMap(tagId => (typeof tagId === 'object' ? [] : (namesById.get(String(tagId)) ?? [])));
  if (names.length < tagIds.length) {
    onRepair({ code: 'tagNamesMissing', params: { count: tagIds.length - names.length } });
  }
  return names;
}
