import type { NoParams, Problem } from '../domain/problem';
import type { ValidationProblem } from '../domain/validationProblem';
import type { FileProblem } from './fileProblem';

export interface ItemParamsByCode {
  // Failed
  notAnObject: NoParams;
  invalidField: { field: string };
  contentOmitted: NoParams;
  contentTruncated: NoParams;
  fileListTruncated: NoParams;
  bodyTooComplex: NoParams;
  // Skipped
  trashed: NoParams;
  // Adjusted
  fieldIgnored: { field: string };
  listItemsIgnored: { field: string; count: number };
  nulReplaced: NoParams;
  titleDerived: NoParams;
  titleShortened: { limit: number };
  descriptionShortened: { limit: number };
  nameShortened: { name: string };
  tagRenamed: { tag: string; newTag: string };
  tagDropped: { tag: string };
  excessTagsDropped: { count: number; limit: number };
  tagNamesMissing: { count: number };
  excessVersionsDropped: { limit: number };
  folderMissing: NoParams;
  attachmentsOmitted: { count: number };
  smartGroupOmitted: NoParams;
  choicesOmitted: NoParams;
  transformOmitted: NoParams;
}

export type ItemProblem = Problem<ItemParamsByCode>;

export type NoticeProblem =
  | ItemProblem
  | { code: 'validationFailed'; params: { problem: ValidationProblem } }
  | { code: 'fileRefused'; params: { problem: FileProblem } };

export interface NoticeSubject {
  kind: 'file' | 'snippet' | 'collection' | 'tag' | 'category' | 'settings';
  /** The title or name, or an empty string when the item has none. */
  name: string;
  /** The index in the file's list of such items. */
  index: number;
}

export interface ItemNotice {
  /** A failed or skipped item is not imported. An adjusted one is imported with a change. */
  status: 'failed' | 'skipped' | 'adjusted';
  subject: NoticeSubject;
  problem: NoticeProblem;
}

export interface ImportNotice extends ItemNotice {
  fileName: string;
}

export type RepairListener = (problem: ItemProblem) => void;
