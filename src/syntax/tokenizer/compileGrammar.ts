import { DIGITS, LETTERS, NON_ASCII_INDEX, WHITESPACE } from '../characters';
import type { Grammar, Rule, TokenType } from '../types';
import { createIdentifierClassifier, type IdentifierClassifier } from './classifyIdentifier';

type CharacterClass = 'whitespace' | 'identifier' | 'punctuation' | 'text';

/** Every property is always present, so that Hermes reads all rules through one hidden class. */
export interface CompiledRule {
  pattern: Rule['pattern'];
  precededBy: string | undefined;
  type: Rule['type'];
  pop: boolean;
  push: ScannerState | undefined;
}

/** A grammar as tables indexed by character code. */
export interface ScannerState {
  rulesByCharacter: (CompiledRule[] | null)[];
  characterClasses: CharacterClass[];
  classifyIdentifier: IdentifierClassifier;
  textType: TokenType;
}

const TABLE_SIZE = NON_ASCII_INDEX + 1;

function listCharacterCodes(characters: string): number[] {
  return characters.split('').map(character => character.charCodeAt(0));
}

function listTriggerCodes({ pattern, triggers }: Rule): number[] {
  if (typeof pattern === 'string') {
    return [pattern.charCodeAt(0)];
  }
  if (triggers !== undefined) {
    return listCharacterCodes(triggers);
  }
  const allCodes = Array.from({ length: TABLE_SIZE }, (_, characterCode) => characterCode);
  return allCodes.filter(characterCode => !WHITESPACE.includes(String.fromCharCode(characterCode)));
}

function buildCharacterClasses({ vocabulary, identifierCharacters = '' }: Grammar): CharacterClass[] {
  const characterClasses = new Array<CharacterClass>(TABLE_SIZE).fill(vocabulary ? 'punctuation' : 'text');
  for (const characterCode of listCharacterCodes(WHITESPACE)) {
    characterClasses[characterCode] = 'whitespace';
  }
  if (vocabulary) {
    for (const characterCode of listCharacterCodes(LETTERS + DIGITS + identifierCharacters)) {
      characterClasses[characterCode] = 'identifier';
    }
  }
  return characterClasses;
}

/** Compiles `root` and every grammar that its rules can push. */
export function compileGrammar(root: Grammar): ScannerState {
  const states = new Map<Grammar, ScannerState>();
  const classifyRootIdentifier = createIdentifierClassifier(root.vocabulary);

  function compileState(source: Grammar): ScannerState {
    const grammar = source.extendsRoot ? { ...root, rules: [...source.rules, ...root.rules] } : source;
    const state: ScannerState = {
      rulesByCharacter: new Array<CompiledRule[] | null>(TABLE_SIZE).fill(null),
      characterClasses: buildCharacterClasses(grammar),
      classifyIdentifier:
        grammar.vocabulary === root.vocabulary
          ? classifyRootIdentifier
          : createIdentifierClassifier(grammar.vocabulary),
      textType: grammar.textType ?? 'plain',
    };
    // Registered before its rules are compiled, because a grammar can push itself.
    states.set(source, state);

    for (const rule of grammar.rules) {
      const { pattern, precededBy, type, pop = false, push } = rule;
      const compiledRule = { pattern, precededBy, type, pop, push: push && (states.get(push) ?? compileState(push)) };
      for (const characterCode of listTriggerCodes(rule)) {
        (state.rulesByCharacter[characterCode] ??= []).push(compiledRule);
      }
    }
    return state;
  }

  return compileState(root);
}
