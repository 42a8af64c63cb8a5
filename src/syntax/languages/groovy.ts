import { LOWERCASE_LETTERS } from '../characters';
import { ANNOTATION, BLOCK_COMMENT, BRACES, NUMBER, SHEBANG, SLASH_COMMENT } from '../rules/common';
import { createStringRule, DOLLAR_INTERPOLATIONS, REGEX_LITERAL, SINGLE_QUOTED_STRING } from '../rules/strings';
import type { LanguageDefinition } from '../types';

export const groovy: LanguageDefinition<'groovy'> = {
  key: 'groovy',
  name: 'Groovy',
  color: '#4298b8',
  aliases: ['gradle'],
  extensions: ['groovy', 'gvy', 'gradle'],
  fileNames: ['jenkinsfile'],
  grammar: {
    vocabulary: {
      keywords: `abstract as assert break case catch class continue def default do else enum extends false final
        finally for if implements import in instanceof interface new null package private protected public return
        static super switch synchronized this throw throws trait true try var while`,
      types: 'boolean byte char double float int long short void',
    },
    rules: [
      SHEBANG,
      SLASH_COMMENT,
      BLOCK_COMMENT,
      REGEX_LITERAL,
      createStringRule('"""', { isMultiline: true, rules: DOLLAR_INTERPOLATIONS }),
      createStringRule("'''", { isMultiline: true }),
      createStringRule('"', { rules: DOLLAR_INTERPOLATIONS }),
      SINGLE_QUOTED_STRING,
      NUMBER,
      ANNOTATION,
      BRACES,
      // A call whose only argument is a closure.
      { triggers: LOWERCASE_LETTERS, pattern: /(?!(?:do|else|finally|static|try) )\w+(?= \{)/y, type: 'function' },
    ],
  },
  detection: {
    strong: [
      /^\s*(?:pipeline|stages|plugins|dependencies|repositories|buildscript|android) \{|^apply plugin:|^task \w+.*\{/m,
      /^import groovy\.|\b(?:static|private) def \w+\([^:]*\) ?\{|\bdef static /m,
      /^\s*println ["'\w]/m,
    ],
    weak: [
      /^\s*def \w+ = /m,
      /^\s*def \w+ = (?:\[|\{|new |')/m,
      /\bdef \w+\([^:\n]*\) ?\{/,
      /\.(?:each|collect|findAll) ?\{(?! ?\|)/,
      /^import (?:static )?[a-z]+\.[\w.]*[A-Z]\w+$/m,
    ],
  },
};
