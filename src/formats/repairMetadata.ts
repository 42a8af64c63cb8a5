import { countCodePoints, truncateText } from '../domain/codePoints';
import { getNameKey } from '../domain/nameKey';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MAX_TITLE_LENGTH,
  normalizeTag,
  validateTag,
} from '../domain/validation';
import { deriveId } from './deriveId';
import type { RepairListener } from './importNotice';

const NAME_HEAD_LENGTH = 20;
const NAME_TAIL_LENGTH = 30;
const NAME_HASH_LENGTH = 7;

function replaceNulCharacters(text: string, onRepair: RepairListener): string {
  if (!text.includes('\0')) {
    return text;
  }
  onRepair({ code: 'nulReplaced', params: {} });
  return text.replaceAll('\0', '\uFFFD');
}

function ellipsizeText(text: string, maxLength: number): string {
  return `${truncateText(text, maxLength - 1)}…`;
}

/** An overlong title is shortened, and kept whole at the start of the description. */
export function repairTitleAndDescription(
  sourceTitle: string,
  sourceDescription: string,
  onRepair: RepairListener,
): { title: string; description: string } {
  let title = replaceNulCharacters(sourceTitle, onRepair);
  let description = replaceNulCharacters(sourceDescription, onRepair);
  if (countCodePoints(title) > MAX_TITLE_LENGTH) {
    onRepair({ code: 'titleShortened', params: { limit: MAX_TITLE_LENGTH } });
    description = description === '' ? title : `${title}\n\n${description}`;
    title = ellipsizeText(title, MAX_TITLE_LENGTH);
  }
  if (countCodePoints(description) > MAX_DESCRIPTION_LENGTH) {
    onRepair({ code: 'descriptionShortened', params: { limit: MAX_DESCRIPTION_LENGTH } });
    description = ellipsizeText(description, MAX_DESCRIPTION_LENGTH);
  }
  return { title, description };
}

/** Fits the name of a collection or category to the limit. A hash keeps different overlong names distinct. */
export function repairName(sourceName: string, onRepair: RepairListener): string {
  const fullName = replaceNulCharacters(sourceName, onRepair).trim();
  if (countCodePoints(fullName) <= MAX_NAME_LENGTH) {
    return fullName;
  }
  const codePoints = Array.from(fullName);
  const head = codePoints.slice(0, NAME_HEAD_LENGTH).join('');
  const tail = codePoints.slice(-NAME_TAIL_LENGTH).join('');
  const name = `${head}…${tail} #${deriveId(getNameKey(fullName)).slice(0, NAME_HASH_LENGTH)}`;
  onRepair({ code: 'nameShortened', params: { name } });
  return name;
}

/** Joins the runs of allowed characters with "-". */
function sanitizeTag(tag: string): string {
  const spacedTag = Array.from(tag, character => (validateTag(character) ? ' ' : character)).join('');
  return truncateText(spacedTag.trim().replace(/[ -]* [ -]*/g, '-'), MAX_TAG_LENGTH);
}

/** Returns null when `sourceTag` has no character that a tag allows. */
export function repairTag(sourceTag: string, onRepair: RepairListener): string | null {
  const tag = truncateText(sourceTag.trim(), MAX_TITLE_LENGTH);
  const normalizedTag = normalizeTag(tag);
  const newTag = validateTag(normalizedTag) ? sanitizeTag(normalizedTag) : normalizedTag;
  if (newTag !== tag) {
    onRepair(newTag === '' ? { code: 'tagDropped', params: { tag } } : { code: 'tagRenamed', params: { tag, newTag } });
  }
  return newTag || null;
}

export function repairTags(sourceTags: string[], onRepair: RepairListener): string[] {
  const tags = [...new Set(sourceTags.flatMap(tag => repairTag(tag, onRepair) ?? []))];
  if (tags.length > MAX_TAG_COUNT) {
    onRepair({ code: 'excessTagsDropped', params: { count: tags.length - MAX_TAG_COUNT, limit: MAX_TAG_COUNT } });
  }
  return tags.slice(0, MAX_TAG_COUNT);
}
