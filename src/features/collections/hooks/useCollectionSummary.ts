import type { Collection } from '../../../domain/collection';
import { useMessages } from '../../../i18n/useMessages';
import { useLanguageName } from '../../snippets/hooks/useLanguageName';

interface CollectionSummary {
  /** For example "21 snippets". */
  countLabel: string;
  /** For example "SQL, Python". */
  languagesLabel: string;
}

export function useCollectionSummary({ snippetCount, languageCounts }: Collection): CollectionSummary {
  const { collections, common } = useMessages();
  const getLanguageName = useLanguageName();
  return {
    countLabel: common.snippetCount(snippetCount),
    languagesLabel: collections.languageNames(languageCounts.map(({ language }) => getLanguageName(language))),
  };
}
