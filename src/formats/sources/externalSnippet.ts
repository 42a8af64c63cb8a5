import { truncateText } from '../../domain/codePoints';
import type { CollectionRecord } from '../../domain/libraryRecords';
import type { ItemProblem, NoticeProblem, NoticeSubject, RepairListener } from '../importNotice';
import { type Fields, getText, requireObject } from '../parseFields';
import { createNotice, type EntryReader, type ItemResult, readItem, toFailedResult } from '../readItem';
import { readSnippetRecord } from '../readSnippetRecord';
import { repairName } from '../repairMetadata';

const MAX_DERIVED_TITLE_LENGTH = 60;
const CODE_EMPTY: NoticeProblem = { code: 'validationFailed', params: { problem: { code: 'codeEmpty', params: {} } } };

// A field of type unknown is passed on as the file has it, and `readSnippetRecord` validates it.

export interface Fragment {
  code: unknown;
  language: unknown;
  label?: string;
  note?: string;
  repairs?: ItemProblem[];
  /** Why the fragment cannot be imported. */
  failure?: ItemProblem;
}

/** A snippet of another app. Each of its fragments becomes one record. */
export interface ExternalSnippet {
  title: string;
  fragments: Fragment[];
  description?: string;
  /** Folder names, outermost first. */
  folderPath?: string[];
  isTrashed?: boolean;
  tags?: unknown;
  isFavorite?: unknown;
  isPinned?: unknown;
  createdAt?: unknown;
  updatedAt?: unknown;
}

type SnippetConverter = (fields: Fields, onRepair: RepairListener) => ExternalSnippet;

function joinNonBlank(texts: (string | undefined)[], separator: string): string {
  return texts.flatMap(text => text?.trim() || []).join(separator);
}

function deriveTitle(code: unknown, onRepair: RepairListener): string {
  onRepair({ code: 'titleDerived', params: {} });
  const text = typeof code === 'string' ? code.trim() : '';
  return truncateText(text, MAX_DERIVED_TITLE_LENGTH).split(/[\r\n]/)[0];
}

function createCollections(folderPath: string[], snippetId: string, onRepair: RepairListener): CollectionRecord[] {
  const name = repairName(joinNonBlank(folderPath, ' / '), onRepair);
  const memberships = [{ snippetId, addedAt: null }];
  return name === '' ? [] : [{ name, color: null, createdAt: null, updatedAt: null, memberships }];
}

function readFragment(snippet: ExternalSnippet, fragment: Fragment, subject: NoticeSubject): ItemResult {
  const code = fragment.code ?? '';
  if (snippet.isTrashed) {
    return { notices: [createNotice('skipped', subject, { code: 'trashed', params: {} })] };
  }
  if (fragment.failure) {
    return { notices: [createNotice('failed', subject, fragment.failure)] };
  }
  if (typeof code === 'string' && code.trim() === '') {
    return { notices: [createNotice('skipped', subject, CODE_EMPTY)] };
  }
  return readItem(subject, onRepair => {
    fragment.repairs?.forEach(onRepair);
    const title = subject.name || deriveTitle(code, onRepair);
    const description = joinNonBlank([snippet.description, fragment.note], '\n\n');
    const record = readSnippetRecord({ ...snippet, title, code, description, language: fragment.language }, onRepair);
    return { snippets: [record], collections: createCollections(snippet.folderPath ?? [], record.id, onRepair) };
  });
}

function readFragments(snippet: ExternalSnippet, index: number, snippetRepairs: ItemProblem[]): ItemResult[] {
  const fragments: Fragment[] = snippet.fragments.length > 0 ? snippet.fragments : [{ code: '', language: null }];
  return fragments.map((fragment, fragmentIndex) => {
    const label = fragments.length > 1 ? fragment.label?.trim() || String(fragmentIndex + 1) : '';
    const titleLines = joinNonBlank([snippet.title, label], ' — ').split(/[\r\n]/);
    const subject: NoticeSubject = { kind: 'snippet', name: joinNonBlank(titleLines, ' '), index };
    return readFragment(snippet, { ...fragment, repairs: snippetRepairs.concat(fragment.repairs ?? []) }, subject);
  });
}

/** The value at `titleKey` names an entry that `convertEntry` cannot read. */
export function createEntryReaders(
  entries: unknown[],
  titleKey: string,
  convertEntry: SnippetConverter,
): EntryReader[] {
  return entries.map((entry, index) => () => {
    const repairs: ItemProblem[] = [];
    try {
      const snippet = convertEntry(requireObject(entry), problem => repairs.push(problem));
      return readFragments(snippet, index, repairs);
    } catch (error) {
      return [toFailedResult({ kind: 'snippet', name: getText(entry, titleKey), index }, error)];
    }
  });
}
