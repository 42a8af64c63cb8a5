import type { DocumentPicker, PickedDocument } from '../../src/platform/services';
import type { MemoryFileSystem } from './createMemoryFileSystem';
import { downloadFile } from './downloadFile';

function openFileInput(allowMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = allowMultiple;
  input.hidden = true;
  // A detached input can be garbage-collected before it dispatches an event.
  document.body.append(input);

  return new Promise<File[]>(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

export function createBrowserDocumentPicker(fileSystem: MemoryFileSystem): DocumentPicker {
  const filesByUri = new Map<string, File>();

  function registerFile(file: File): PickedDocument {
    const uri = `document:${filesByUri.size}`;
    filesByUri.set(uri, file);
    return { uri, name: file.name, byteCount: file.size };
  }

  return {
    async pickDocuments({ allowMultiple }) {
      const files = await openFileInput(allowMultiple);
      return files.map(registerFile);
    },

    async copyToCache({ uri }) {
      const file = filesByUri.get(uri);
      if (!file) {
        throw new Error(`uri "${uri}" did not come from pickDocuments`);
      }
      return fileSystem.addFile(file.name, new Uint8Array(await file.arrayBuffer()));
    },

    async saveFile({ path, name, mimeType }) {
      downloadFile(fileSystem.getFileBytes(path), name, mimeType);
      return 'saved';
    },
  };
}
