import type { LibraryRecords } from '../../../domain/libraryRecords';
import { combineRecords } from '../../../formats/combineRecords';
import type { ImportNotice } from '../../../formats/importNotice';
import type { ItemResult } from '../../../formats/readItem';

const STATUS_ORDER: ImportNotice['status'][] = ['failed', 'skipped', 'adjusted'];

export interface FileResults {
  fileName: string;
  results: ItemResult[];
}

/** What was read from the picked files. */
export interface ImportContent {
  fileNames: string[];
  records: LibraryRecords;
  /** Failed items first, then skipped, then adjusted ones, each in file order. */
  notices: ImportNotice[];
}

export function combineFileResults(files: FileResults[]): ImportContent {
  const notices = files.flatMap(({ fileName, results }) =>
    results.flatMap(result => result.notices).map(notice => ({ ...notice, fileName })),
  );
  return {
    fileNames: files.map(file => file.fileName),
    records: combineRecords(files.flatMap(file => file.results)),
    notices: STATUS_ORDER.flatMap(status => notices.filter(notice => notice.status === status)),
  };
}
