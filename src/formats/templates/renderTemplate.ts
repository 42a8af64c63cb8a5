import { truncateText } from '../../domain/codePoints';
import { findPlaceholders, formatPlaceholder } from '../../domain/placeholders';
import { MAX_CODE_LENGTH } from '../../domain/validation';
import type { ItemProblem } from '../importNotice';
import { ItemFailedError } from '../readItem';

// In UTF-16 units, of which a code point has at most two.
const MAX_EXPANDED_LENGTH = 2 * MAX_CODE_LENGTH;

const FALLBACK_NAME = 'value';
const MAX_NAME_HINT_LENGTH = 40;
const NAME_SEPARATOR = /[^\p{L}\p{M}\p{Nd}_.-]+/u;
const DOUBLE_BRACED_TEXT = /(\{\{[^{}]*\}\})/;

/** A value that another app asks for when it inserts a snippet. */
export interface TemplateField {
  /** Fields with the same key and default become one placeholder. */
  key: string;
  nameHint: string;
  defaultValue: string | null;
  /** The feature of the field that a placeholder cannot express. */
  omission?: 'choicesOmitted' | 'transformOmitted';
}

export type TemplatePart = string | TemplateField;

export interface ConvertedCode {
  code: string;
  repairs: ItemProblem[];
}

export function isField(part: TemplatePart): part is TemplateField {
  return typeof part !== 'string';
}

export function isPlaceholderName(name: string): boolean {
  return formatPlaceholder({ name, defaultValue: null }) !== null;
}

export function getDefaultText(part: TemplatePart): string {
  return isField(part) ? (part.defaultValue ?? '') : part;
}

/** Each use of a field repeats its default, so a short template can expand far past the limit on code. */
export function assertWithinExpansionLimit(expandedLength: number): void {
  if (expandedLength > MAX_EXPANDED_LENGTH) {
    throw new ItemFailedError({ code: 'bodyTooComplex', params: {} });
  }
}

/** Gives all fields of one key the last default that any of them has. */
export function shareDefaults(parts: TemplatePart[]): TemplatePart[] {
  const fieldsWithDefault = parts.filter(isField).filter(field => field.defaultValue !== null);
  const defaultsByKey = new Map(fieldsWithDefault.map(field => [field.key, field.defaultValue]));
  return parts.map(part => (isField(part) ? { ...part, defaultValue: defaultsByKey.get(part.key) ?? null } : part));
}

/** Replaces each field whose default has a brace or a line break with that default, and joins adjacent text. */
function inlineInexpressibleFields(parts: TemplatePart[]): TemplatePart[] {
  const joinedParts: TemplatePart[] = [];
  let text = '';
  for (const part of parts) {
    if (!isField(part)) {
      text += part;
    } else if (formatPlaceholder({ name: FALLBACK_NAME, defaultValue: part.defaultValue }) === null) {
      text += part.defaultValue;
    } else {
      joinedParts.push(text, part);
      text = '';
    }
  }
  return [...joinedParts, text];
}

/** Filling in would strip the braces from literal text such as `{{else}}`, so that becomes `{{{{else}}}}`. */
function protectLiteralBraces(text: string): TemplatePart[] {
  return text.split(DOUBLE_BRACED_TEXT).flatMap((segment): TemplatePart[] => {
    const [placeholder] = findPlaceholders(segment);
    return placeholder
      ? ['{{', { key: segment, nameHint: placeholder.name, defaultValue: segment.slice(2, -2) }, '}}']
      : [segment];
  });
}

function toBaseName(nameHint: string): string {
  const name = truncateText(nameHint, MAX_NAME_HINT_LENGTH).split(NAME_SEPARATOR).filter(Boolean).join('_');
  return isPlaceholderName(name) ? name : `${FALLBACK_NAME}${name}`;
}

/** The returned function gives linked fields one name, and numbers the others that have the same hint. */
function createNameAllocator(): (field: TemplateField) => string {
  const namesByIdentity = new Map<string, string>();
  const usedNames = new Set<string>();
  const lastSuffixesByBaseName = new Map<string, number>();

  function createUniqueName(baseName: string): string {
    let name = baseName;
    let suffix = lastSuffixesByBaseName.get(baseName) ?? 1;
    while (usedNames.has(name)) {
      suffix += 1;
      name = `${baseName}_${suffix}`;
    }
    usedNames.add(name);
    lastSuffixesByBaseName.set(baseName, suffix);
    return name;
  }

  return ({ key, nameHint, defaultValue }) => {
    const identity = JSON.stringify([key, defaultValue]);
    const name = namesByIdentity.get(identity) ?? createUniqueName(toBaseName(nameHint));
    namesByIdentity.set(identity, name);
    return name;
  };
}

/** Writes `sourceParts` as code with placeholders, so that filling in nothing gives the text and the defaults. */
export function renderTemplate(sourceParts: TemplatePart[]): ConvertedCode {
  assertWithinExpansionLimit(sourceParts.reduce((length, part) => length + getDefaultText(part).length, 0));
  const omissions = new Set(sourceParts.filter(isField).flatMap(field => field.omission ?? []));
  const repairs = Array.from(omissions, (code): ItemProblem => ({ code, params: {} }));
  const parts = inlineInexpressibleFields(sourceParts);
  if (!parts.some(isField)) {
    // Code without fields is copied as stored, so its literal braces need no protection.
    return { code: parts.join(''), repairs };
  }

  const allocateName = createNameAllocator();
  const formatField = (field: TemplateField): string | null => {
    const name = allocateName(field);
    return formatPlaceholder({ name, defaultValue: field.defaultValue === name ? null : field.defaultValue });
  };
  const code = parts
    .flatMap(part => (isField(part) ? part : protectLiteralBraces(part)))
    .map(part => (isField(part) ? formatField(part) : part))
    .join('');
  return { code, repairs };
}
