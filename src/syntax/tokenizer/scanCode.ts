import { NON_ASCII_INDEX } from '../characters';
import { findLanguage } from '../registry';
import type { CaptureType, Grammar } from '../types';
import { compileGrammar, type CompiledRule, type ScannerState } from './compileGrammar';
import type { SpanWriter } from './lineWriter';
import { matchesAt } from './matchesAt';

// Bounds the recursion for input such as a Markdown fence that holds Markdown, repeated.
const MAX_EMBEDDING_DEPTH = 3;

const rootStates = new Map<Grammar, ScannerState>();

function getRootState(grammar: Grammar): ScannerState {
  const state = rootStates.get(grammar) ?? compileGrammar(grammar);
  rootStates.set(grammar, state);
  return state;
}

function findPreviousCharacter(code: string, offset: number): string {
  let previousOffset = offset - 1;
  while (code[previousOffset] === ' ' || code[previousOffset] === '\t') {
    previousOffset--;
  }
  return code[previousOffset] ?? '\n';
}

function findIdentifierEnd(code: string, startOffset: number, { characterClasses }: ScannerState): number {
  const { length } = code;
  let offset = startOffset + 1;
  // A code past the end of the table is a non-ASCII character.
  while (offset < length && (characterClasses[code.charCodeAt(offset)] ?? 'identifier') === 'identifier') {
    offset++;
  }
  return offset;
}

function findTextEnd(code: string, startOffset: number, { rulesByCharacter }: ScannerState): number {
  const { length } = code;
  let offset = startOffset + 1;
  while (offset < length && !rulesByCharacter[code.charCodeAt(offset)]) {
    offset++;
  }
  return offset;
}

function findMatchingRule(code: string, offset: number, rules: CompiledRule[]): CompiledRule | null {
  // An index loop, because for-of allocates an iterator on every call.
  for (let index = 0; index < rules.length; index++) {
    const { pattern, precededBy } = rules[index];
    if (precededBy !== undefined && !precededBy.includes(findPreviousCharacter(code, offset))) {
      continue;
    }
    if (typeof pattern === 'string' ? code.startsWith(pattern, offset) : matchesAt(pattern, code, offset)) {
      return rules[index];
    }
  }
  return null;
}

function writeCaptures(
  code: string,
  offset: number,
  pattern: RegExp,
  types: CaptureType[],
  writeSpan: SpanWriter,
  depth: number,
): void {
  pattern.lastIndex = offset;
  const groups = pattern.exec(code) ?? [];
  let groupOffset = offset;
  types.forEach((type, index) => {
    const text = groups[index + 1] ?? '';
    if (typeof type === 'string') {
      writeSpan(type, groupOffset + text.length);
    } else {
      const language = findLanguage('language' in type ? type.language : groups[type.languageGroup]);
      if (language && depth < MAX_EMBEDDING_DEPTH) {
        scanCode(
          text,
          language.grammar,
          (spanType, endOffset) => writeSpan(spanType, groupOffset + endOffset),
          depth + 1,
        );
      } else {
        writeSpan('plain', groupOffset + text.length);
      }
    }
    groupOffset += text.length;
  });
}

/** Reports the spans of `code` in order. Whitespace has no color, so it joins the span that follows it. */
export function scanCode(code: string, grammar: Grammar, writeSpan: SpanWriter, depth = 0): void {
  const { length } = code;
  const outerStates: ScannerState[] = [];
  let state = getRootState(grammar);
  let offset = 0;

  while (offset < length) {
    const startOffset = offset;
    const characterCode = code.charCodeAt(offset);
    const tableIndex = characterCode < NON_ASCII_INDEX ? characterCode : NON_ASCII_INDEX;
    const characterClass = state.characterClasses[tableIndex];
    const rules = state.rulesByCharacter[tableIndex];
    const rule = rules && findMatchingRule(code, offset, rules);

    if (rule) {
      const { pattern, type, pop, push } = rule;
      offset = typeof pattern === 'string' ? offset + pattern.length : pattern.lastIndex;
      if (typeof type === 'string') {
        writeSpan(type, offset);
      } else if (typeof pattern !== 'string') {
        writeCaptures(code, startOffset, pattern, type, writeSpan, depth);
      }
      if (pop) {
        state = outerStates.pop() ?? state;
      }
      if (push) {
        outerStates.push(state);
        state = push;
      }
    } else if (characterClass === 'whitespace') {
      offset++;
    } else if (characterClass === 'punctuation') {
      offset++;
      writeSpan('punctuation', offset);
    } else if (characterClass === 'identifier') {
      offset = findIdentifierEnd(code, startOffset, state);
      writeSpan(state.classifyIdentifier(code, startOffset, offset), offset);
    } else {
      offset = findTextEnd(code, startOffset, state);
      writeSpan(state.textType, offset);
    }
  }
}
