import { countCodePoints } from './codePoints';
import type { SnippetInput } from './snippet';
import type { ValidationProblem } from './validationProblem';

// Lengths are in Unicode code points.
export const MAX_TITLE_LENGTH = 120;
export const MAX_CODE_LENGTH = 200_000;
export const MAX_DESCRIPTION_LENGTH = 2_000;
export const MAX_TAG_LENGTH = 32;
export const MAX_TAG_COUNT = 20;
export const MAX_NAME_LENGTH = 60;
export const MAX_VERSION_COUNT = 20;

const TAG_PATTERN = /^[\p{L}\p{M}\p{Nd}_+#.-]+$/u;

type LengthProblemCode = Extract<ValidationProblem['code'], `${string}TooLong`>;

function validateText(text: string, limit: number, code: LengthProblemCode): ValidationProblem | null {
  const count = countCodePoints(text);
  if (count > limit) {
    return { code, params: { count, limit } };
  }
  // The phone's SQLite binding reads text only up to its first NUL.
  return text.includes('\0') ? { code: 'nulCharacter', params: {} } : null;
}

export function validateTitle(title: string): ValidationProblem | null {
  const trimmedTitle = title.trim();
  if (trimmedTitle === '') {
    return { code: 'titleEmpty', params: {} };
  }
  return validateText(trimmedTitle, MAX_TITLE_LENGTH, 'titleTooLong');
}

export function validateCode(code: string): ValidationProblem | null {
  if (code.trim() === '') {
    return { code: code === '' ? 'codeEmpty' : 'codeWhitespaceOnly', params: {} };
  }
  return validateText(code, MAX_CODE_LENGTH, 'codeTooLong');
}

export function validateDescription(description: string): ValidationProblem | null {
  return validateText(description, MAX_DESCRIPTION_LENGTH, 'descriptionTooLong');
}

/** Validates the name of a collection or a category. */
export function validateName(name: string): ValidationProblem | null {
  const trimmedName = name.trim();
  if (trimmedName === '') {
    return { code: 'nameEmpty', params: {} };
  }
  return validateText(trimmedName, MAX_NAME_LENGTH, 'nameTooLong');
}

export function normalizeTag(tag: string): string {
  return tag.trim().toLowerCase().normalize('NFC');
}

export function normalizeTags(tags: string[]): string[] {
  return [...new Set(tags.map(normalizeTag))];
}

export function validateTag(tag: string): ValidationProblem | null {
  const normalizedTag = normalizeTag(tag);
  if (normalizedTag === '') {
    return { code: 'nameEmpty', params: {} };
  }
  const textProblem = validateText(normalizedTag, MAX_TAG_LENGTH, 'tagTooLong');
  return textProblem ?? (TAG_PATTERN.test(normalizedTag) ? null : { code: 'tagInvalid', params: {} });
}

export function validateTags(tags: string[]): ValidationProblem | null {
  const distinctTags = normalizeTags(tags);
  if (distinctTags.length > MAX_TAG_COUNT) {
    return { code: 'tooManyTags', params: { count: distinctTags.length, limit: MAX_TAG_COUNT } };
  }
  return distinctTags.map(validateTag).find(problem => problem !== null) ?? null;
}

/** Returns the first problem of the fields that have limits. */
export function validateSnippet(
  snippet: Pick<SnippetInput, 'title' | 'code' | 'description' | 'tags'>,
): ValidationProblem | null {
  return (
    validateTitle(snippet.title) ??
    validateCode(snippet.code) ??
    validateDescription(snippet.description) ??
    validateTags(snippet.tags)
  );
}
