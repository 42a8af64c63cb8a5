import { findLanguageKey, LANGUAGES, type LanguageKey } from './registry';
import type { DetectionRules } from './types';

const MAX_PREFIX_LENGTH = 1_200;
const MAX_LINE_LENGTH = 160;
const STRONG_WEIGHT = 3;
const MIN_SCORE = 2;
const SHEBANG = /^#! ?\S*\/(?:env +(?:-S +)?)?([a-z]+)/;

/** Returns the first non-blank lines, clipped, so that the cost of a pattern does not depend on the size of `code`. */
function extractPrefix(code: string): string {
  return code
    .slice(0, MAX_PREFIX_LENGTH)
    .split('\n')
    .map(line => line.slice(0, MAX_LINE_LENGTH).trimEnd())
    .filter(line => line !== '')
    .join('\n');
}

function countMatches(patterns: RegExp[], prefix: string): number {
  return patterns.filter(pattern => pattern.test(prefix)).length;
}

function computeScore({ strong, weak = [], base }: DetectionRules, prefix: string): number {
  const strongCount = countMatches(strong, prefix);
  const baseScore = base && strongCount > 0 ? computeScore(base, prefix) : 0;
  return strongCount * STRONG_WEIGHT + countMatches(weak, prefix) + baseScore;
}

/** Returns null when no language has enough evidence, or when two have the same. */
export function detectLanguage(code: string): LanguageKey | null {
  const prefix = extractPrefix(code);
  const interpreterKey = findLanguageKey(SHEBANG.exec(prefix)?.[1] ?? '');
  if (interpreterKey) {
    return interpreterKey;
  }
  const scores = LANGUAGES.map(({ detection }) => computeScore(detection, prefix));
  const bestScore = Math.max(MIN_SCORE, ...scores);
  const [bestLanguage, tiedLanguage] = LANGUAGES.filter((_, index) => scores[index] === bestScore);
  return bestLanguage && !tiedLanguage ? bestLanguage.key : null;
}
