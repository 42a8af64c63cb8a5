import { z } from 'zod';
import { createShapeError } from '../fileProblem';
import type { TextFile } from '../importSource';
import { type Fields, getText, requireObjectList } from '../parseFields';
import { parseJson } from '../parseJson';
import type { EntryReader } from '../readItem';
import { createEntryReaders, type ExternalSnippet } from './externalSnippet';

const fileSchema = z.object({ version: z.string(), exported_at: z.string(), snippets: z.array(z.unknown()) });

function getPosition(fragment: Fields): number {
  return Number(getText(fragment, 'position')) || 0;
}

function convertSnippet(fields: Fields): ExternalSnippet {
  return {
    title: getText(fields, 'title'),
    description: getText(fields, 'description'),
    fragments: requireObjectList(fields, 'fragments')
      .sort((left, right) => getPosition(left) - getPosition(right))
      .map(fragment => ({ label: getText(fragment, 'file_name'), code: fragment.code, language: fragment.language })),
    tags: fields.categories,
    isFavorite: fields.is_favorite,
    isPinned: fields.is_pinned,
    updatedAt: fields.updated_at,
  };
}

export function parseByteStashFile({ text }: TextFile): EntryReader[] {
  const { data } = fileSchema.safeParse(parseJson(text));
  if (!data) {
    throw createShapeError('bytestash');
  }
  return createEntryReaders(data.snippets, 'title', convertSnippet);
}
