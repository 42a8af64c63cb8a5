import type { Category } from '../../domain/category';
import type { Tag } from '../../domain/tag';

export const TAXONOMY_KINDS = ['tags', 'categories'] as const;

export type TaxonomyKind = (typeof TAXONOMY_KINDS)[number];
export type TaxonomyEntry = Tag | Category;
