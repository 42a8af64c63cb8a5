import { BLOCK_COMMENT, BRACES, createCodeRule, NUMBER } from '../rules/common';
import { createMarkupRules, SCRIPT_AND_STYLE_ELEMENTS } from '../rules/markup';
import { createStringRule, DOLLAR_VARIABLE } from '../rules/strings';
import type { Grammar, LanguageDefinition } from '../types';
import { html } from './html';

const INTERPOLATED = {
  isMultiline: true,
  rules: [DOLLAR_VARIABLE, { ...BRACES, triggers: '{', pattern: /\{(?=\$)/y }],
};

const TEMPLATE: Grammar = {
  rules: [
    ...SCRIPT_AND_STYLE_ELEMENTS,
    ...createMarkupRules([createCodeRule('<?php', '?>', 'key'), createCodeRule('<?=', '?>', 'key')]),
  ],
};

export const php: LanguageDefinition<'php'> = {
  key: 'php',
  name: 'PHP',
  color: '#8892bf',
  aliases: ['php_laravel_blade', 'html+php'],
  extensions: ['php', 'phtml'],
  // The root is code, since snippets often omit the opening tag. A closing tag or leading markup starts a template.
  grammar: {
    vocabulary: {
      keywords: `abstract and array as break case catch class clone const continue declare default die do echo else
        elseif endfor endforeach endif endswitch endwhile enum exit extends false final finally fn for foreach
        function global goto if implements include include_once instanceof insteadof interface match namespace new
        null or parent print private protected public readonly require require_once return self static switch throw
        trait true try use var while xor yield`,
      types: 'bool callable float int iterable mixed never object string void',
      ignoreCase: true,
    },
    rules: [
      { triggers: '<', pattern: /<\?(?:php|=)?/y, type: 'key' },
      { pattern: '?>', type: 'key', push: TEMPLATE },
      { triggers: '<', pattern: /(?<=^\s*)(?=<[a-z!/])/iy, type: 'plain', push: TEMPLATE },
      { pattern: '#[', type: 'punctuation' },
      // A closing tag also ends a line comment.
      { triggers: '/#', pattern: /(?:\/\/|#)[^?\n]*(?:\?(?!>)[^?\n]*)*/y, type: 'comment' },
      BLOCK_COMMENT,
      { triggers: '<', pattern: /<<< ?['"]?(\w{1,64})(?:\S|\s)*?(?:\n[ \t]*\1\b|$)/y, type: 'string' },
      createStringRule('"', INTERPOLATED),
      createStringRule("'", { isMultiline: true }),
      DOLLAR_VARIABLE,
      // A method or property can have the name of a keyword.
      { triggers: '-', pattern: /(->)(?:(\w+)(?=\()|(\w+))/y, type: ['punctuation', 'function', 'plain'] },
      NUMBER,
    ],
  },
  detection: {
    base: html.detection,
    strong: [
      /<\?(?:php|=|\s)/,
      /\bfunction ?\w* ?\((?:\??\w+ )?&?\$\w|\b(?:public|private|protected) (?:static )?(?:function |\$)/,
      /\$this->|\bforeach ?\(.* as \$|\$_(?:GET|POST|SERVER|SESSION)\b|^(?:namespace|use) \w+\\\w/m,
    ],
    weak: [
      /^\s*\$\w+ = .*[;[]$/m,
      /\$\w+->\w+\(/,
      /\becho .*;$/m,
      /\b(?:array|str|preg|json|file)_\w+\(/,
      /\w::\w+\(['$]/,
    ],
  },
};
