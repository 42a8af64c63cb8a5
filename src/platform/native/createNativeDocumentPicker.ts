import { copyFile, read } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick, saveDocuments, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { DocumentPicker, FileSystem } from '../services';
import { convertFileUriToPath, convertPathToFileUri } from './fileUri';

/** A document provider can report any name, or none, so the name of the copy does not depend on it. */
const DEFAULT_FILE_NAME = 'document';
const ANDROID_EMPTY_FILE_ERROR = 'No data was copied to the destination file';

function ignoreCancellation(error: unknown): [] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}

/**
 * From Android 10, `saveDocuments` does not truncate a document that it overwrites, so the end of a longer one would
 * remain. `copyFile` does truncate, but some cloud providers refuse its write mode, so it runs only when needed.
 */
async function removeTrailingBytes(sourcePath: string, byteCount: number, documentUri: string): Promise<void> {
  // `read` rejects at the end of a file.
  const trailingByte = await read(documentUri, 1, byteCount, 'base64').catch(() => '');
  if (trailingByte !== '') {
    await copyFile(sourcePath, documentUri);
  }
}

export function createNativeDocumentPicker(fileSystem: FileSystem): DocumentPicker {
  return {
    async pickDocuments({ allowMultiple }) {
      // Some Android providers type JSON as application/octet-stream, and a JSON filter would disable those files.
      const options = { type: types.allFiles, allowMultiSelection: allowMultiple };
      const documents = await pick(options).catch(ignoreCancellation);
      return documents.map(({ uri, name, size }) => ({
        uri,
        name: name ?? DEFAULT_FILE_NAME,
        byteCount: size ?? null,
      }));
    },

    async copyToCache({ uri, name }) {
      const [copy] = await keepLocalCopy({
        files: [{ uri, fileName: DEFAULT_FILE_NAME }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'success') {
        return convertFileUriToPath(copy.localUri);
      }
      if (copy.copyError === ANDROID_EMPTY_FILE_ERROR) {
        return fileSystem.createCacheFile(DEFAULT_FILE_NAME);
      }
      throw new Error(`Failed to copy document "${name}": ${copy.copyError}`);
    },

    async saveFile({ path, name, mimeType }) {
      // Without `copy`, iOS moves the source file.
      const options = { sourceUris: [convertPathToFileUri(path)], fileName: name, mimeType, copy: true };
      const [savedDocument] = await saveDocuments(options).catch(ignoreCancellation);
      if (savedDocument?.error) {
        throw new Error(`Failed to save document "${name}": ${savedDocument.error}`);
      }
      if (savedDocument && Platform.OS === 'android') {
        await removeTrailingBytes(path, await fileSystem.getByteCount(path), savedDocument.uri);
      }
      return savedDocument ? 'saved' : 'canceled';
    },
  };
}
