export interface LanguageCount {
  language: string;
  snippetCount: number;
}

export interface CollectionInput {
  name: string;
  /** A `#rrggbb` value. */
  color: string;
}

export interface Collection extends CollectionInput {
  id: string;
  snippetCount: number;
  /** Ordered by `snippetCount` descending. */
  languageCounts: LanguageCount[];
}
