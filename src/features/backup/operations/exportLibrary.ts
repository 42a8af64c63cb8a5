import { discardCacheFile } from './discardCacheFile';
import type { ExportServices } from './fileServices';
import type { FractionListener } from './progress';
import { writeLibraryFile } from './writeLibraryFile';

/** Hands an export of `snippetIds`, or of the whole library when it is null, to the share sheet. */
export async function exportSnippets(
  services: ExportServices,
  snippetIds: string[] | null,
  onProgress?: FractionListener,
): Promise<void> {
  const file = await writeLibraryFile(services, { kind: 'export', snippetIds }, onProgress);
  try {
    // The receiving app may read the file after this call resolves, so the file stays until the next launch.
    await services.shareSheet.shareFile(file, file.name);
  } catch (error) {
    await discardCacheFile(services.fileSystem, file.path);
    throw error;
  }
}

/** Hands a backup to the system save dialog, and records it only when the dialog reports success. */
export async function backUpLibrary(
  services: ExportServices,
  onProgress?: FractionListener,
): Promise<'saved' | 'canceled'> {
  const file = await writeLibraryFile(services, { kind: 'backup', snippetIds: null }, onProgress);
  try {
    const outcome = await services.documentPicker.saveFile(file);
    if (outcome === 'saved') {
      await services.repository.settings.recordBackup();
    }
    return outcome;
  } finally {
    await discardCacheFile(services.fileSystem, file.path);
  }
}
