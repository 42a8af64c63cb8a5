import { LOWERCASE_LETTERS } from '../characters';
import { NESTED_BLOCK_COMMENT, NUMBER, SLASH_COMMENT } from '../rules/common';
import { CHARACTER_LITERAL, createStringRule } from '../rules/strings';
import type { LanguageDefinition } from '../types';

export const rust: LanguageDefinition<'rust'> = {
  key: 'rust',
  name: 'Rust',
  color: '#dea584',
  aliases: ['rs'],
  extensions: ['rs'],
  grammar: {
    vocabulary: {
      keywords: `as async break const continue crate dyn else enum extern false fn for if impl in let loop match mod
        move mut pub ref return self Self static struct super trait true type unsafe use where while`,
      contextualKeywords: 'union',
      types: 'bool char f32 f64 i8 i16 i32 i64 i128 isize str u8 u16 u32 u64 u128 usize',
    },
    rules: [
      SLASH_COMMENT,
      NESTED_BLOCK_COMMENT,
      { triggers: 'bcr', pattern: /[bc]?r(#{0,16})"(?:\S|\s)*?(?:"\1|$)|[bc](?=["'])/y, type: 'string' },
      createStringRule('"', { isMultiline: true }),
      CHARACTER_LITERAL,
      // A lifetime or a loop label.
      { triggers: "'", pattern: /'\w+/y, type: 'type' },
      { triggers: '#', pattern: /(#!?\[)([\w:]+)/y, type: ['punctuation', 'function'] },
      { triggers: 'f', pattern: /(fn +)(\w+)/y, type: ['keyword', 'function'] },
      { triggers: '.', pattern: /(\.)(await)\b/y, type: ['punctuation', 'keyword'] },
      // A macro, or a call with type arguments.
      { triggers: LOWERCASE_LETTERS, pattern: /\w+(?:!(?!=)|(?=::<))/y, type: 'function' },
      NUMBER,
    ],
  },
  detection: {
    strong: [
      /^\s*(?:pub )?use [a-z]\w*::|^extern crate |^(?:pub )?mod \w+(?:;| \{)/m,
      /^\s*#!?\[[a-z_:]+[(\] ]/m,
      /\blet mut \w|&mut \w|&self\b|&(?:'\w+ )?str\b|\.unwrap\(\)/,
      /\b(?:println|format|vec|panic|assert_eq|macro_rules)!|^impl[ <]/m,
      /\bfn \w+.*\) (?:-> |\{)/,
    ],
    weak: [
      /\bpub (?:struct|enum|trait|fn)\b/,
      /\b(?:Vec|Option|Result|Box)</,
      /\blet \w+.* = \w+::/,
      /\b(?:Some|Ok|Err)\(/,
      /\.(?:iter|into_iter|collect)\(\)/,
    ],
  },
};
