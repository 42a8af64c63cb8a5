import type { LocalFile, PickedDocument } from '../../src/platform/services';
import type { FakeFileSystem } from './createFakeFileSystem';

interface FakeDocument {
  name: string;
  content: string | Uint8Array;
  /** The size that the document provider reports. It defaults to the size of `content`. */
  byteCount?: number | null;
}

export function createFakeDocumentPicker(fileSystem: FakeFileSystem) {
  const queuedSelections: PickedDocument[][] = [];
  const contentsByUri = new Map<string, FakeDocument['content']>();
  const savedFiles: { name: string; mimeType: string; text: string }[] = [];
  let documentCount = 0;

  function registerDocument({ name, content, byteCount = Buffer.byteLength(content) }: FakeDocument) {
    documentCount += 1;
    const uri = `content://documents/${documentCount}`;
    contentsByUri.set(uri, content);
    return { uri, name, byteCount };
  }

  return {
    savedFiles,
    /** Queues the selection for one `pickDocuments` call. A call with nothing queued is canceled. */
    queueDocuments(...documents: FakeDocument[]) {
      queuedSelections.push(documents.map(registerDocument));
    },
    pickDocuments: jest.fn(async ({ allowMultiple }: { allowMultiple: boolean }) => {
      const selection = queuedSelections.shift() ?? [];
      return allowMultiple ? selection : selection.slice(0, 1);
    }),
    copyToCache: jest.fn(async ({ uri, name }: PickedDocument) => {
      const content = contentsByUri.get(uri);
      if (content === undefined) {
        throw new Error(`uri "${uri}" is unknown or was already copied`);
      }
      // iOS moves the picked file, so a second copy fails there.
      contentsByUri.delete(uri);
      return fileSystem.addFile(name, content);
    }),
    saveFile: jest.fn(async ({ path, name, mimeType }: LocalFile): Promise<'saved' | 'canceled'> => {
      savedFiles.push({ name, mimeType, text: fileSystem.getFileText(path) });
      return 'saved';
    }),
  };
}
