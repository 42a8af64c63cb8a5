import { LETTERS } from '../characters';
import { BLOCK_COMMENT, BRACES, HASH_COMMENT, NUMBER, SLASH_COMMENT } from '../rules/common';
import { createStringRule, DOLLAR_BRACE_INTERPOLATION } from '../rules/strings';
import type { LanguageDefinition } from '../types';

export const hcl: LanguageDefinition<'hcl'> = {
  key: 'hcl',
  name: 'HCL',
  color: '#a47be0',
  aliases: ['terraform', 'tf', 'opentofu'],
  extensions: ['hcl', 'tf', 'tfvars', 'nomad'],
  grammar: {
    vocabulary: {
      keywords: 'else endfor endif false for if in null true',
      types: 'any bool number string',
      pascalCaseType: 'plain',
    },
    identifierCharacters: '-',
    rules: [
      HASH_COMMENT,
      SLASH_COMMENT,
      BLOCK_COMMENT,
      createStringRule('"', { rules: [{ pattern: '$${', type: 'string' }, DOLLAR_BRACE_INTERPOLATION] }),
      { triggers: '<', pattern: /<<-?(\w{1,64})(?=\r?\n)(?:\S|\s)*?(?:\n[ \t]*\1(?!.)|$)/y, type: 'string' },
      NUMBER,
      BRACES,
      { triggers: LETTERS, precededBy: '\n{,', pattern: /[\w-]+(?= *=(?![=>]))/y, type: 'key' },
      // The type of a block, before its labels or body.
      { triggers: LETTERS, precededBy: '\n', pattern: /[\w-]+(?= +["{])/y, type: 'type' },
    ],
  },
  detection: {
    strong: [
      /^(?:resource|data) "[\w-]+" "|^\s*(?:variable|output|module|provider|job|source|backend) "[\w.-]+" \{|^(?:terraform|locals) \{/m,
    ],
    weak: [/^\s*\w+(?: "[^"\n]+")+ \{$/m, /\b(?:var|local)\.\w/, /^\s*\w+(?: "[^"\n]+")* \{\n\s*\w+ += /m],
  },
};
