import type { Node } from 'jsonc-parser/lib/esm/main.js';
import { z } from 'zod';
import { validateTag } from '../../domain/validation';
import { textSchema } from '../fieldSchemas';
import { createShapeError } from '../fileProblem';
import type { RepairListener } from '../importNotice';
import type { TextFile } from '../importSource';
import { type Fields, getText, isObject, parseOptionalFields } from '../parseFields';
import { getJsoncFields, parseJsoncTree } from '../parseJson';
import { type EntryReader, ItemFailedError } from '../readItem';
import { convertVsCodeBody } from '../templates/convertVsCodeBody';
import { createEntryReaders, type ExternalSnippet } from './externalSnippet';
import { findLanguageInName } from './findLanguageInName';

// Files converted from Atom or TextMate have a selector such as ".source.go" as a group name or scope.
const SCOPE_SELECTOR = /^\.?(source|text)\./;
// A user's `latex.json` names a language, although not one that is highlighted. An extension's `snippets.json` does not.
const LANGUAGE_FILE_NAME = /^(?!snippet|global)([a-z]+)(?: \(\d+\))?\.json$/;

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
    node.type === 'object' ? [{ key: String(keyNode.value), node, fields: getJsoncFields(node) }] : [],
  );
}

/** An object that holds objects and has no text as its body is a group of snippets. */
function listEntries(root: Node): Fields[] {
  return listObjectProperties(root).flatMap(({ key, node, fields }) => {
    const members = 'body' in fields && !isObject(fields.body) ? [] : listObjectProperties(node);
    return members.length === 0
      ? [{ ...fields, title: key, groupName: '' }]
      : members.map(member => ({ ...member.fields, title: member.key, groupName: key }));
  });
}

function findScopeLanguage(scopeList: string): string | null {
  const firstScope = scopeList.split(',')[0].trim();
  return SCOPE_SELECTOR.test(firstScope) ? findLanguageInName(firstScope) : firstScope || null;
}

/** Spaces are repaired later. Punctuation is not, because a prefix such as `<c` means something else without it. */
function selectValidTags(prefixes: string[], onRepair: RepairListener): string[] {
  const tags: string[] = [];
  for (const prefix of prefixes) {
    if (validateTag(prefix.replaceAll(' ', ''))?.code === 'tagInvalid') {
      onRepair({ code: 'tagDropped', params: { tag: prefix } });
    } else {
      tags.push(prefix);
    }
  }
  return tags;
}

function convertEntry(fields: Fields, fileLanguage: string | null, onRepair: RepairListener): ExternalSnippet {
  const { data: bodyLines } = stringListSchema.safeParse(fields.body);
  if (!bodyLines) {
    throw new ItemFailedError({ code: 'invalidField', params: { field: 'body' } });
  }
  const { prefix, description, scope } = parseOptionalFields(metadataSchema, fields, onRepair);
  const groupName = getText(fields, 'groupName');
  const language = findScopeLanguage(scope?.[0] ?? '') ?? fileLanguage ?? findLanguageInName(groupName);
  return {
    title: getText(fields, 'title'),
    description: description?.join('\n'),
    tags: selectValidTags(prefix ?? [], onRepair),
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
  const fileLanguage = findLanguageInName(file.name) ?? LANGUAGE_FILE_NAME.exec(file.name)?.[1] ?? null;
  return createEntryReaders(entries, 'title', (fields, onRepair) => convertEntry(fields, fileLanguage, onRepair));
}
