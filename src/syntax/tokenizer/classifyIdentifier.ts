import type { TokenType, Vocabulary } from '../types';
import { matchesAt } from './matchesAt';

export type IdentifierClassifier = (code: string, startOffset: number, endOffset: number) => TokenType;

type WordKind = 'keyword' | 'contextualKeyword' | 'type';

const OPERAND_START = / +(?!(?:in|of|as|is|and|or|if|else) )[\w"'{[(*@]/y;
// The text after the name in `useState<string>()`.
const TYPE_ARGUMENTS = /<[^()\n]{1,80}>\(/y;

function indexWords({ keywords, contextualKeywords, types }: Vocabulary): Map<string, WordKind> {
  const wordKinds = new Map<string, WordKind>();
  keywords?.match(/\S+/g)?.forEach(word => wordKinds.set(word, 'keyword'));
  contextualKeywords?.match(/\S+/g)?.forEach(word => wordKinds.set(word, 'contextualKeyword'));
  types?.match(/\S+/g)?.forEach(word => wordKinds.set(word, 'type'));
  return wordKinds;
}

/** True after the dot of `promise.catch`, but not after a range or spread operator. */
function isMemberName(code: string, startOffset: number): boolean {
  return code[startOffset - 1] === '.' && code[startOffset - 2] !== '.';
}

/** True for `Map` and `T`, but not for the constant `MAX_SIZE`. */
function isPascalCase(identifier: string): boolean {
  const initial = identifier[0];
  return initial <= 'Z' && initial >= 'A' && (identifier.length === 1 || identifier !== identifier.toUpperCase());
}

export function createIdentifierClassifier(vocabulary: Vocabulary = {}): IdentifierClassifier {
  const {
    ignoreCase,
    callType = 'function',
    pascalCaseType = 'type',
    pascalCaseCallType = pascalCaseType,
  } = vocabulary;
  const wordKinds = indexWords(vocabulary);

  return (code, startOffset, endOffset) => {
    const identifier = code.slice(startOffset, endOffset);
    const wordKind = wordKinds.get(ignoreCase ? identifier.toLowerCase() : identifier);
    if (wordKind !== undefined && !isMemberName(code, startOffset)) {
      if (wordKind !== 'contextualKeyword') {
        return wordKind;
      }
      if (matchesAt(OPERAND_START, code, endOffset)) {
        return 'keyword';
      }
    }
    const nextCharacter = code[endOffset];
    const isCall = nextCharacter === '(' || (nextCharacter === '<' && matchesAt(TYPE_ARGUMENTS, code, endOffset));
    if (isPascalCase(identifier)) {
      return isCall ? pascalCaseCallType : pascalCaseType;
    }
    return isCall ? callType : 'plain';
  };
}
