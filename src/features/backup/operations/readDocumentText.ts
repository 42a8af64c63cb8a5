import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { type FileProblem, FileRefusedError } from '../../../formats/fileProblem';
import type { FileSystem, PickedDocument } from '../../../platform/services';
import { discardCacheFile } from './discardCacheFile';
import type { ImportServices } from './fileServices';
import type { FractionListener } from './progress';

const CHUNK_BYTE_COUNT = 256 * 1024;

const FILE_EMPTY: FileProblem = { code: 'fileEmpty', params: {} };
const NOT_UTF8: FileProblem = { code: 'notUtf8', params: {} };
const TRUNCATED: FileProblem = { code: 'truncated', params: {} };
const UNREADABLE: FileProblem = { code: 'unreadable', params: {} };

async function runOrRefuse<Result>(problem: FileProblem, runStep: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await runStep();
  } catch {
    throw new FileRefusedError(problem);
  }
}

function assertWithinLimit(byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw new FileRefusedError({ code: 'fileTooLarge', params: { byteCount, maxByteCount } });
  }
}

export async function decodeFile(
  fileSystem: Pick<FileSystem, 'readBytes'>,
  path: string,
  byteCount: number,
  onProgress: FractionListener,
): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const chunks: string[] = [];
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
    const chunkByteCount = Math.min(CHUNK_BYTE_COUNT, byteCount - offset);
    const bytes = await runOrRefuse(UNREADABLE, () => fileSystem.readBytes(path, offset, chunkByteCount));
    chunks.push(await runOrRefuse(NOT_UTF8, () => decoder.decode(bytes, { stream: true })));
    onProgress((offset + chunkByteCount) / byteCount);
  }
  chunks.push(await runOrRefuse(TRUNCATED, () => decoder.decode()));
  return chunks.join('');
}

/** Rejects with `FileRefusedError` unless the document is readable UTF-8 text of at most `maxByteCount` bytes. */
export async function readDocumentText(
  { documentPicker, fileSystem }: ImportServices,
  pickedDocument: PickedDocument,
  maxByteCount: number,
  onProgress: FractionListener,
): Promise<string> {
  assertWithinLimit(pickedDocument.byteCount ?? 0, maxByteCount);
  const path = await runOrRefuse(UNREADABLE, () => documentPicker.copyToCache(pickedDocument));
  try {
    const byteCount = await runOrRefuse(UNREADABLE, () => fileSystem.getByteCount(path));
    assertWithinLimit(byteCount, maxByteCount);
    const text = await decodeFile(fileSystem, path, byteCount, onProgress);
    // NUL is valid UTF-8, but only binary and UTF-16 files have it.
    if (text.includes('\0')) {
      throw new FileRefusedError(NOT_UTF8);
    }
    if (!/\S/.test(text)) {
      throw new FileRefusedError(FILE_EMPTY);
    }
    return text;
  } finally {
    await discardCacheFile(fileSystem, path);
  }
}
