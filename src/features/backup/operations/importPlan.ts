import type { MergeStrategy, Repository } from '../../../data/repository';
import type { LanguageCount } from '../../../domain/collection';
import type { SnippetRecord } from '../../../domain/libraryRecords';
import type { ImportSource } from '../../../formats/importSource';
import type { ImportContent } from './importContent';
import { createImportReport, type ImportReport } from './importReport';

export interface ImportPlan extends ImportContent {
  strategy: MergeStrategy;
  /** The valid snippets in the files, whether or not they are already stored. */
  snippetCount: number;
  /** Ordered by `snippetCount` descending. */
  languageCounts: LanguageCount[];
  collections: { name: string; snippetCount: number }[];
  /** The report that applying the plan to the current library would give. */
  expectedReport: ImportReport;
}

function countLanguages(snippets: SnippetRecord[]): LanguageCount[] {
  const countsByLanguage = new Map<string, number>();
  for (const { language } of snippets) {
    countsByLanguage.set(language, (countsByLanguage.get(language) ?? 0) + 1);
  }
  return Array.from(countsByLanguage, ([language, snippetCount]) => ({ language, snippetCount })).sort(
    (left, right) => right.snippetCount - left.snippetCount,
  );
}

export async function createImportPlan(
  repository: Repository,
  source: ImportSource,
  content: ImportContent,
): Promise<ImportPlan> {
  const { records } = content;
  const strategy = source === 'snipwell' ? 'replaceWithNewer' : 'keepStored';
  return {
    ...content,
    strategy,
    snippetCount: records.snippets.length,
    languageCounts: countLanguages(records.snippets),
    collections: records.collections.map(({ name, memberships }) => ({
      name,
      snippetCount: new Set(memberships.map(membership => membership.snippetId)).size,
    })),
    expectedReport: createImportReport(content, await repository.library.previewMerge(records, strategy)),
  };
}
