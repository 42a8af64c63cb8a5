import { toMegabytes } from '../../formats/fileLimits';
import type { FileParamsByCode, StructuredSource } from '../../formats/fileProblem';
import type { ItemParamsByCode, NoticeSubject } from '../../formats/importNotice';
import { formatNumber } from '../formatNumber';
import type { ProblemMessages } from '../formatProblem';
import { formatCount } from './formatCount';

const EXPECTED_FILES: Record<StructuredSource, string> = {
  snipwell: 'a Snipwell export or backup',
  vscode: 'a VS Code snippets file',
  masscode: 'a massCode db.json or a Markdown file from its vault',
  snippetslab: 'a SnippetsLab JSON export',
  bytestash: 'a ByteStash JSON export',
  raycast: 'a Raycast snippets export',
  pet: 'a pet snippet.toml',
  gist: 'a gist saved from the GitHub API',
};

function formatSize(byteCount: number): string {
  return `${formatNumber(toMegabytes(byteCount))} MB`;
}

const fileCauses: ProblemMessages<FileParamsByCode> = {
  unreadable: () => 'The file couldn’t be read. If it’s in cloud storage, download it first.',
  fileEmpty: () => 'The file is empty.',
  fileTooLarge: ({ byteCount, maxByteCount }) =>
    `The file is ${formatSize(byteCount)}. The limit is ${formatSize(maxByteCount)}.`,
  notUtf8: () => 'The file is binary, or text that isn’t saved as UTF-8.',
  truncated: () => 'The file is cut short or damaged.',
  syntaxError: ({ syntax, lineNumber }) => `Line ${formatNumber(lineNumber)} isn’t valid ${syntax}.`,
  unexpectedShape: ({ source }) => `The file isn’t ${EXPECTED_FILES[source]}.`,
  invalidSection: ({ field }) => `The file’s “${field}” is missing or invalid.`,
  newerVersion: () => 'Update Snipwell to open this file.',
  exportTooLarge: ({ byteCount, maxByteCount }) =>
    `The file would be ${formatSize(byteCount)}, and Snipwell opens files up to ${formatSize(maxByteCount)}. ` +
    'Select snippets in the Library and export them in parts.',
};

const itemReasons: ProblemMessages<ItemParamsByCode> = {
  notAnObject: () => 'This item isn’t in the expected form.',
  invalidField: ({ field }) => `Its “${field}” is missing or invalid.`,
  contentOmitted: () => 'A list of gists doesn’t include their code. Save each gist by its id.',
  contentTruncated: () => 'GitHub cut this file short.',
  fileListTruncated: () => 'GitHub left out some of this gist’s files.',
  bodyTooComplex: () => 'The code is too long or too deeply nested once its placeholders are expanded.',
  trashed: () => 'It’s in the trash.',
  fieldIgnored: ({ field }) => `The value of “${field}” isn’t valid and was ignored.`,
  listItemsIgnored: ({ field, count }) => `Left out ${formatCount(count, 'invalid value')} of “${field}”.`,
  nulReplaced: () => 'A NUL character, which can’t be stored, was replaced.',
  titleDerived: () => 'It has no title, so its first line is used.',
  titleShortened: ({ limit }) => `The title was shortened to ${limit} characters. The description has it in full.`,
  descriptionShortened: ({ limit }) => `The description was shortened to ${formatNumber(limit)} characters.`,
  nameShortened: ({ name }) => `A long name was shortened to “${name}”.`,
  tagRenamed: ({ tag, newTag }) => `The tag “${tag}” became “${newTag}”.`,
  tagDropped: ({ tag }) => `“${tag}” can’t be a tag and was left out.`,
  excessTagsDropped: ({ count, limit }) => `Left out ${formatCount(count, 'tag')} over the limit of ${limit}.`,
  tagNamesMissing: ({ count }) => `Left out ${formatCount(count, 'tag')} that the file doesn’t name.`,
  excessVersionsDropped: ({ limit }) => `Only the ${limit} newest versions were kept.`,
  folderMissing: () => 'The file doesn’t name its folder, so it’s in no collection.',
  attachmentsOmitted: ({ count }) => `Left out ${formatCount(count, 'attachment')}.`,
  smartGroupOmitted: () => 'Smart groups aren’t imported. Their snippets are.',
  choicesOmitted: () => 'A list of choices became a single default.',
  transformOmitted: () => 'A placeholder no longer reformats what you fill in.',
};

const unnamedSubjects: Record<NoticeSubject['kind'], (position: number) => string> = {
  file: position => `File ${formatNumber(position)}`,
  snippet: position => `Item ${formatNumber(position)}`,
  collection: position => `Collection ${formatNumber(position)}`,
  tag: position => `Tag ${formatNumber(position)}`,
  category: position => `Category ${formatNumber(position)}`,
  settings: () => 'Settings',
};

export const importProblems = {
  refusalTitles: {
    invalidFile: 'Not a valid snippet file.',
    newerVersion: 'Created by a newer version.',
    fileTooLarge: 'This file is too large.',
    exportTooLarge: 'Too much for one file.',
  },
  fileCauses,
  itemReasons,
  unnamedSubjects,
};
