import { DIGITS, LETTERS, LOWERCASE_LETTERS } from '../characters';
import { PLAIN_WORDS, SHEBANG } from '../rules/common';
import { createStringRule } from '../rules/strings';
import type { LanguageDefinition } from '../types';

export const clojure: LanguageDefinition<'clojure'> = {
  key: 'clojure',
  name: 'Clojure',
  color: '#db5855',
  aliases: ['clj', 'cljs', 'clojurescript', 'edn'],
  extensions: ['clj', 'cljs', 'cljc', 'edn', 'bb'],
  grammar: {
    vocabulary: { ...PLAIN_WORDS, keywords: 'false nil true' },
    identifierCharacters: "-+*/<>=!?.&%$'",
    rules: [
      SHEBANG,
      { triggers: ';', pattern: /;.*/y, type: 'comment' },
      createStringRule('"', { isMultiline: true }),
      { triggers: '\\', pattern: /\\(?:\w+|[!-~])/y, type: 'string' },
      { triggers: ':', pattern: /:[^\s()[\]{}",;]+/y, type: 'key' },
      { triggers: `${DIGITS}-`, pattern: /-?\d[\w./]*/y, type: 'number' },
      {
        triggers: 'd',
        precededBy: '(',
        pattern: /(def(?!ault)[\w-]* +)([^\s()[\]{}"^;]*)/y,
        type: ['keyword', 'function'],
      },
      {
        triggers: LOWERCASE_LETTERS,
        precededBy: '(',
        pattern:
          /(?:(?:if|when)(?:-let|-not|-some)?|binding|case|catch|condp?|declare|do|doseq|dotimes|finally|fn|for|import|let|letfn|loop|ns|quote|recur|require|throw|try|use|while)(?![^\s([])/y,
        type: 'keyword',
      },
      { triggers: `${LETTERS}-+*/<>=.`, precededBy: '(', pattern: /[^\s()[\]{}",;]+/y, type: 'function' },
    ],
  },
  detection: {
    strong: [
      /^\s*\((?:ns|def|defn-?|defmacro|defproject|deftest|defrecord|require) /m,
      /\((?:let|fn|loop|doseq|for) \[|\(:(?:require|import|use)\b/,
    ],
    weak: [/^\([a-z][\w./-]* /m, /[{[ ]:[a-z][\w-]* [^=]/, /\)\)\)$/m, /^\s*;;/m, /\(->>? /],
  },
};
