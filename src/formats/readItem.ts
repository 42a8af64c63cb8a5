import { truncateText } from '../domain/codePoints';
import type { LibraryRecords } from '../domain/libraryRecords';
import { MAX_TITLE_LENGTH } from '../domain/validation';
import type { ValidationProblem } from '../domain/validationProblem';
import type { ItemNotice, NoticeProblem, NoticeSubject, RepairListener } from './importNotice';

export interface ItemResult extends Partial<LibraryRecords> {
  notices: ItemNotice[];
}

/** Converts one entry of a file. The work is deferred so that the caller can yield to the event loop between entries. */
export type EntryReader = () => ItemResult[];

export class ItemFailedError extends Error {
  constructor(readonly problem: NoticeProblem) {
    super(`Item failed with code ${problem.code} and params ${JSON.stringify(problem.params)}`);
  }
}

export function assertValidItem(problem: ValidationProblem | null): void {
  if (problem) {
    throw new ItemFailedError({ code: 'validationFailed', params: { problem } });
  }
}

export function createNotice(status: ItemNotice['status'], subject: NoticeSubject, problem: NoticeProblem): ItemNotice {
  return { status, subject: { ...subject, name: truncateText(subject.name.trim(), MAX_TITLE_LENGTH) }, problem };
}

/** Rethrows `error` unless it is an `ItemFailedError`. */
export function toFailedResult(subject: NoticeSubject, error: unknown): ItemResult {
  if (!(error instanceof ItemFailedError)) {
    throw error;
  }
  return { notices: [createNotice('failed', subject, error.problem)] };
}

/** Runs `convertItem`, and turns each repair that it reports, or the `ItemFailedError` that it throws, into a notice. */
export function readItem(
  subject: NoticeSubject,
  convertItem: (onRepair: RepairListener) => Partial<LibraryRecords>,
): ItemResult {
  const notices: ItemNotice[] = [];
  try {
    return { ...convertItem(problem => notices.push(createNotice('adjusted', subject, problem))), notices };
  } catch (error) {
    return toFailedResult(subject, error);
  }
}
