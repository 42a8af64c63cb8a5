import { findLanguageKey, findLanguageKeyByFileName } from '../../syntax';
import { createShapeError } from '../fileProblem';
import type { ItemProblem } from '../importNotice';
import type { TextFile } from '../importSource';
import { type Fields, getText, isObject } from '../parseFields';
import { parseJson } from '../parseJson';
import { type EntryReader, ItemFailedError } from '../readItem';
import { createEntryReaders, type ExternalSnippet, type Fragment } from './externalSnippet';

// The gist client Lepton writes descriptions as `[title] text #tag` or `[title] text #tags: a, b`.
const LEPTON_TITLE = /^\s*\[([^\]]+)\](?!\()/;
const LEPTON_TAG_LIST_PREFIX = '#tags:';
const LEPTON_TAG_SEPARATOR = /[,，、]/;
const HASHTAG = /(?:^|\s)#([\p{L}_][\p{L}\p{M}\p{Nd}_+#-]*)/gu;

const OMITTED_FILES: Fragment = {
  label: '…',
  code: null,
  language: null,
  failure: { code: 'fileListTruncated', params: {} },
};

function parseDescription(gistDescription: string): { title: string; description: string; tags: string[] } {
  const [text, ...tagLists] = gistDescription.split(LEPTON_TAG_LIST_PREFIX);
  const tags =
    tagLists.length > 0
      ? tagLists.flatMap(tagList => tagList.split(LEPTON_TAG_SEPARATOR))
      : Array.from(text.matchAll(HASHTAG), match => match[1]);
  const titleMatch = LEPTON_TITLE.exec(text);
  return titleMatch
    ? { title: titleMatch[1].trim(), description: text.slice(titleMatch[0].length), tags }
    : { title: text.trim(), description: '', tags };
}

function findContentFailure(file: Fields): ItemProblem | undefined {
  if (file.truncated === true) {
    return { code: 'contentTruncated', params: {} };
  }
  return typeof file.content === 'string' ? undefined : { code: 'contentOmitted', params: {} };
}

function convertFile(fileName: string, file: Fields): Fragment {
  const languageName = getText(file, 'language');
  return {
    label: fileName,
    code: file.content,
    language: findLanguageKey(languageName) ?? findLanguageKeyByFileName(fileName) ?? languageName,
    failure: findContentFailure(file),
  };
}

function convertGist(gist: Fields): ExternalSnippet {
  if (!isObject(gist.files)) {
    throw new ItemFailedError({ code: 'invalidField', params: { field: 'files' } });
  }
  const fileNames = Object.keys(gist.files);
  const fragments = Object.entries(gist.files).map(([name, file]) => convertFile(name, isObject(file) ? file : {}));
  const { title, description, tags } = parseDescription(getText(gist, 'description'));
  return {
    // With several files, each title gets its file name as the fragment's label.
    title: title === '' && fileNames.length === 1 ? fileNames[0] : title,
    description,
    tags,
    fragments: gist.truncated === true ? [...fragments, OMITTED_FILES] : fragments,
    createdAt: gist.created_at,
    updatedAt: gist.updated_at,
  };
}

function isGist(entry: unknown): boolean {
  return isObject(entry) && 'id' in entry && isObject(entry.files);
}

export function parseGistFile({ text }: TextFile): EntryReader[] {
  const entries = [parseJson(text)].flat();
  if (entries.length > 0 && !entries.some(isGist)) {
    throw createShapeError('gist');
  }
  return createEntryReaders(entries, 'description', convertGist);
}
