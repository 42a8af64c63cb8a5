import { combineRecords } from '../../src/formats/combineRecords';
import { createFileParser } from '../../src/formats/createFileParser';
import { FileRefusedError } from '../../src/formats/fileProblem';
import type { ImportSource, TextFile } from '../../src/formats/importSource';

export function readFiles(source: ImportSource, ...files: TextFile[]) {
  const entryReaders = files.flatMap(createFileParser(source, files));
  const results = entryReaders.flatMap(readEntry => readEntry());
  const notices = results.flatMap(result => result.notices);
  return { ...combineRecords(results), notices, problems: notices.map(notice => notice.problem) };
}

export function readJson(source: ImportSource, content: unknown, name = 'snippets.json') {
  return readFiles(source, { name, text: JSON.stringify(content) });
}

/** Returns null when the file is not refused. */
export function getRefusal(source: ImportSource, text: string, name = 'snippets.json') {
  try {
    readFiles(source, { name, text });
    return null;
  } catch (error) {
    if (error instanceof FileRefusedError) {
      return error.problem;
    }
    throw error;
  }
}

export function buildExportFile(members: object = {}) {
  return { format: 'snippet-library', schemaVersion: 1, kind: 'export', snippets: [], ...members };
}
