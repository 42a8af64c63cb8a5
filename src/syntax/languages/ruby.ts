import { BRACES, createNestedRule, HASH_COMMENT, NUMBER, SYMBOL, SYMBOL_KEY } from '../rules/common';
import {
  BACKSLASH_ESCAPE,
  createHeredocRule,
  createStringRule,
  HASH_BRACE_INTERPOLATION,
  REGEX_LITERAL,
} from '../rules/strings';
import type { LanguageDefinition } from '../types';

const LITERAL_RULES = [BACKSLASH_ESCAPE, HASH_BRACE_INTERPOLATION];

export const ruby: LanguageDefinition<'ruby'> = {
  key: 'ruby',
  name: 'Ruby',
  color: '#e8554e',
  aliases: ['rb'],
  extensions: ['rb', 'rake', 'gemspec', 'podspec', 'ru'],
  fileNames: ['gemfile', 'rakefile', 'podfile', 'fastfile', 'vagrantfile', 'brewfile'],
  grammar: {
    vocabulary: {
      keywords: `alias alias_method and attr_accessor attr_reader attr_writer begin break case catch class def
        defined? do else elsif end ensure extend fail false for if in include loop module module_function next nil
        not or prepend private protected public raise redo require require_relative rescue retry return self super
        then throw true undef unless until when while yield`,
    },
    identifierCharacters: '?!',
    rules: [
      HASH_COMMENT,
      { triggers: '=', pattern: /(?<![^\n])=begin(?:\S|\s)*?(?:\n=end|$)/y, type: 'comment' },
      createHeredocRule(/(<<[-~]?['"]?)([A-Z_]\w{0,63}\b)/, 'ruby'),
      createStringRule('"', { isMultiline: true, rules: [HASH_BRACE_INTERPOLATION] }),
      createStringRule('`', { rules: [HASH_BRACE_INTERPOLATION] }),
      createStringRule("'", { isMultiline: true }),
      REGEX_LITERAL,
      // Percent literals: %w[a b], %r{a+}, %q|a|.
      { ...createNestedRule('(', ')', 'string', LITERAL_RULES), triggers: '%', pattern: /(?<![\w)])%[qwirsx]?\(/iy },
      { ...createNestedRule('[', ']', 'string', LITERAL_RULES), triggers: '%', pattern: /%[qwirsx]?\[/iy },
      { ...createNestedRule('{', '}', 'string', LITERAL_RULES), triggers: '%', pattern: /%[qwirsx]?\{/iy },
      { triggers: '%', pattern: /%[qwirsx]([|!/"'])(?:\S|\s)*?(?:\1|$)/iy, type: 'string' },
      SYMBOL,
      SYMBOL_KEY,
      { triggers: '@$', pattern: /@@?\w+|\$(?:\w+|[!-~])/y, type: 'type' },
      { triggers: 'd', pattern: /(def +(?:self\b)?)(\.?)(\w+[?!=]?)/y, type: ['keyword', 'punctuation', 'function'] },
      { triggers: '.', pattern: /(\.)(new)\b/y, type: ['punctuation', 'keyword'] },
      NUMBER,
      BRACES,
    ],
  },
  detection: {
    strong: [
      /^\s*(?:require|require_relative|gem) ['"][^;\n]*$/m,
      /(?:\bdo|\{) ?\|[\w, *()]+\|/,
      /^\s*class [\w:]+ < [A-Z]|^\s*(?:attr_(?:reader|accessor|writer)|has_many|belongs_to|validates|before_action) :/m,
      /^\s*def (?:self\.)?\w+[?!]?(?:\([^\n]*\))?$/m,
    ],
    weak: [
      /^module [A-Z]\w*\n\s+(?:module|class|def|#)/m,
      /^# frozen_string_literal/m,
      /^\s*end$/m,
      /^\s*puts /m,
      /^\s*(?:module|class) [A-Z][\w:]*$/m,
      /:\w+ =>|\(&:\w/,
      /\.(?:new|each|nil\?|to_[sia])\b/,
      /^\s*@\w+ (?:\|\|)?= /m,
      /["'] do$/m,
    ],
  },
};
