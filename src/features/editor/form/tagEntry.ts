import type { DraftContent } from '../../../domain/snippet';
import type { Tag } from '../../../domain/tag';
import { normalizeTag, normalizeTags, validateTags } from '../../../domain/validation';

/** Chinese keyboards type the last two in place of the ASCII comma. */
const TAG_SEPARATOR = /[,，、]/;
const MAX_SUGGESTION_COUNT = 8;

export type TagEntry = Pick<DraftContent, 'tags' | 'pendingTag'>;

function removeBlankNames(names: string[]): string[] {
  return names.filter(name => name.trim() !== '');
}

/** The chips, followed by the text that is not yet a chip. */
export function listEnteredTags({ tags, pendingTag }: TagEntry): string[] {
  return normalizeTags([...tags, ...removeBlankNames(pendingTag.split(TAG_SEPARATOR))]);
}

/** Turns each name that a separator ends into a chip. An invalid name stays in the text, where it can be corrected. */
export function enterTagText(currentTags: string[], text: string): TagEntry {
  const names = text.split(TAG_SEPARATOR);
  const rejectedNames: string[] = [];
  let tags = currentTags;

  for (const name of removeBlankNames(names.slice(0, -1))) {
    if (validateTags([...tags, name]) === null) {
      tags = normalizeTags([...tags, name]);
    } else {
      rejectedNames.push(name);
    }
  }
  return { tags, pendingTag: removeBlankNames([...rejectedNames, ...names.slice(-1)]).join(',') };
}

/** The library's tags that hold the pending text: those that start with it first, then the most used. */
export function suggestTags(libraryTags: Tag[], { tags, pendingTag }: TagEntry): string[] {
  const query = normalizeTag(pendingTag);
  const getRank = (tag: Tag): number => (tag.name.startsWith(query) ? 0 : 1);
  return libraryTags
    .filter(({ name }) => name.includes(query) && !tags.includes(name))
    .sort((left, right) => getRank(left) - getRank(right) || right.snippetCount - left.snippetCount)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(tag => tag.name);
}
