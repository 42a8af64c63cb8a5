import { getNodeValue, type Node } from 'jsonc-parser/lib/esm/main.js';
import { z } from 'zod';
import { textSchema } from '../fieldSchemas';
import { createShapeError } from '../fileProblem';
import type { RepairListener } from '../importNotice';
import type { TextFile } from '../importSource';
import { type Fields, getText, parseOptionalFields } from '../parseFields';
import { parseJsoncTree } from '../parseJson';
import { type EntryReader, ItemFailedError } from '../readItem';
import { convertVsCodeBody } from '../templates/convertVsCodeBody';
import { createEntryReaders, type ExternalSnippet } from './externalSnippet';
import { findLanguageInFileName } from './findLanguageInFileName';

// Files converted from Atom group their snippets under a selector such as ".source.go".
const SCOPE_SELECTOR = /^\.?(source|text)\./;

const stringListSchema = z.union([z.array(textSchema), textSchema.transform(text => [text])]);
const metadataSchema = z.object({
  prefix: stringListSchema.nullish(),
  description: stringListSchema.nullish(),
  scope: stringListSchema.nullish(),
});

interface ObjectProperty {
  key: string;
  node: Node;
  fields: Fields;
}

function listObjectProperties(objectNode: Node): ObjectProperty[] {
  return (objectNode.children ?? []).flatMap(({ children: [keyNode, node] = [] }) =>
    node.type === 'object' ? [{ key: String(keyNode.value), node, fields: getNodeValue(node) }] : [],
  );
}

/** An object that is not a snippet is a group of snippets. */
function listEntries(root: Node): Fields[] {
  return listObjectProperties(root).flatMap(({ key, node, fields }) =>
    'body' in fields || 'prefix' in fields
      ? [{ ...fields, title: key, groupName: '' }]
      : listObjectProperties(node).map(member => ({ ...member.fields, title: member.key, groupName: key })),
  );
}

function convertEntry(fields: Fields, fileLanguage: string | null, onRepair: RepairListener): ExternalSnippet {
  const { data: bodyLines } = stringListSchema.safeParse(fields.body);
  if (!bodyLines) {
    throw new ItemFailedError({ code: 'invalidField', params: { field: 'body' } });
  }
  const { prefix, description, scope } = parseOptionalFields(metadataSchema, fields, onRepair);
  const groupName = getText(fields, 'groupName');
  const firstScope = scope?.[0]?.split(',')[0].trim();
  const language = firstScope || (fileLanguage ?? findLanguageInFileName(groupName));
  return {
    title: getText(fields, 'title'),
    description: description?.join('\n'),
    tags: prefix,
    folderPath: SCOPE_SELECTOR.test(groupName) ? [] : [groupName],
    fragments: [{ ...convertVsCodeBody(bodyLines.join('\n')), language }],
  };
}

export function parseVsCodeFile(file: TextFile): EntryReader[] {
  const root = parseJsoncTree(file.text);
  if (root?.type !== 'object') {
    throw createShapeError('vscode');
  }
  const entries = listEntries(root);
  // VS Code creates each snippet file as an empty object with comments, so that is valid.
  if (root.children?.length && !entries.some(entry => 'body' in entry)) {
    throw createShapeError('vscode');
  }
  const fileLanguage = findLanguageInFileName(file.name);
  return createEntryReaders(entries, 'title', (fields, onRepair) => convertEntry(fields, fileLanguage, onRepair));
}
