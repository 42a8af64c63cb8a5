import { parse, TomlError } from 'smol-toml';
import { createShapeError, createSyntaxError } from '../fileProblem';
import type { TextFile } from '../importSource';
import { type Fields, getText, isObject, requireText } from '../parseFields';
import type { EntryReader } from '../readItem';
import { convertPetCommand } from '../templates/convertPetCommand';
import { createEntryReaders } from './externalSnippet';

function parseToml(text: string): Fields {
  try {
    return parse(text);
  } catch (error) {
    throw createSyntaxError('TOML', error instanceof TomlError ? error.line : 1);
  }
}

function lowercaseKeys(entry: unknown): unknown {
  return isObject(entry)
    ? Object.fromEntries(Object.entries(entry).map(([key, value]) => [key.toLowerCase(), value]))
    : entry;
}

export function parsePetFile({ text }: TextFile): EntryReader[] {
  const entries = Object.entries(parseToml(text)).flatMap(([key, value]) =>
    key.toLowerCase() === 'snippets' && Array.isArray(value) ? value.map(lowercaseKeys) : [],
  );
  if (entries.length === 0) {
    throw createShapeError('pet');
  }
  return createEntryReaders(entries, 'description', fields => ({
    title: getText(fields, 'description'),
    description: getText(fields, 'output'),
    tags: fields.tag,
    fragments: [{ ...convertPetCommand(requireText(fields, 'command')), language: 'bash' }],
  }));
}
