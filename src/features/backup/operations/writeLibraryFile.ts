import { formatISO } from 'date-fns/formatISO';
import type { LibrarySnapshot } from '../../../data/repository';
import type { FileKind } from '../../../formats/exportFile/exportFormat';
import {
  serializeFooter,
  serializeHeader,
  serializeSnippetPage,
} from '../../../formats/exportFile/serializeExportFile';
import { MAX_FILE_BYTE_COUNT } from '../../../formats/fileLimits';
import { FileRefusedError } from '../../../formats/fileProblem';
import type { LocalFile } from '../../../platform/services';
import { discardCacheFile } from './discardCacheFile';
import type { ExportServices } from './fileServices';
import type { FractionListener } from './progress';

interface LibraryFileRequest {
  kind: FileKind;
  /** Null for the whole library. */
  snippetIds: string[] | null;
}

/** Writes a new cache file. Rejects with `FileRefusedError` when the file is too large to be imported again. */
export async function writeLibraryFile(
  { fileSystem, repository }: Pick<ExportServices, 'fileSystem' | 'repository'>,
  { kind, snippetIds }: LibraryFileRequest,
  onProgress?: FractionListener,
): Promise<LocalFile> {
  const exportedAt = Date.now();
  const name = `${snippetIds ? 'snippets' : 'library'}-${formatISO(exportedAt, { representation: 'date' })}.json`;
  const path = await fileSystem.createCacheFile(name);

  async function writeSnapshot(snapshot: LibrarySnapshot): Promise<void> {
    await fileSystem.appendText(path, serializeHeader(kind, exportedAt));
    let writtenCount = 0;
    let snippets = await snapshot.readNextSnippets();
    while (snippets.length > 0) {
      await fileSystem.appendText(path, serializeSnippetPage(kind, snippets, writtenCount));
      writtenCount += snippets.length;
      onProgress?.(writtenCount / snapshot.snippetCount);
      snippets = await snapshot.readNextSnippets();
    }
    await fileSystem.appendText(path, serializeFooter(kind, snapshot));
  }

  try {
    await repository.library.readSnapshot({ snippetIds, includeVersions: kind === 'backup' }, writeSnapshot);
    const byteCount = await fileSystem.getByteCount(path);
    if (byteCount > MAX_FILE_BYTE_COUNT) {
      throw new FileRefusedError({ code: 'exportTooLarge', params: { byteCount, maxByteCount: MAX_FILE_BYTE_COUNT } });
    }
    return { path, name, mimeType: 'application/json' };
  } catch (error) {
    await discardCacheFile(fileSystem, path);
    throw error;
  }
}
