import { LETTERS } from '../characters';
import { createCodeRule, HASH_COMMENT, NUMBER, PARENTHESES } from '../rules/common';
import { createStringRule } from '../rules/strings';
import type { LanguageDefinition, Rule } from '../types';

const VARIABLE: Rule = { triggers: '$', pattern: /\$(?:\w+(?::\w+)?|\{[^{}\n]*\})/y, type: 'plain' };
const ESCAPE: Rule = { triggers: '`', pattern: /`[ -~]/y, type: 'string' };
const VERBATIM = { isRaw: true, isMultiline: true };
const EXPANDABLE = { ...VERBATIM, rules: [ESCAPE, createCodeRule('$(', ')'), VARIABLE] };

export const powershell: LanguageDefinition<'powershell'> = {
  key: 'powershell',
  name: 'PowerShell',
  color: '#5391fe',
  aliases: ['ps', 'ps1', 'pwsh', 'posh'],
  extensions: ['ps1', 'psm1', 'psd1'],
  grammar: {
    vocabulary: {
      keywords: `begin break catch class continue default do dynamicparam else elseif end enum exit filter finally
        for foreach function hidden if in param process return static switch throw trap try until using while`,
      ignoreCase: true,
      pascalCaseType: 'plain',
      pascalCaseCallType: 'function',
    },
    rules: [
      { triggers: '<', pattern: /<#(?:\S|\s)*?(?:#>|$)/y, type: 'comment' },
      HASH_COMMENT,
      createStringRule('@"', { ...EXPANDABLE, closer: '\n"@' }),
      createStringRule("@'", { ...VERBATIM, closer: "\n'@" }),
      createStringRule('"', EXPANDABLE),
      createStringRule("'", VERBATIM),
      ESCAPE,
      { triggers: '$', pattern: /\$(?:true|false|null)\b/iy, type: 'keyword' },
      VARIABLE,
      {
        triggers: '-',
        pattern:
          /-(?:[ci]?(?:eq|ne|[gl][te]|replace|split|(?:not)?(?:like|match|contains|in))|b?(?:and|x?or|not)|is|isnot|as|join|f)\b/iy,
        type: 'keyword',
      },
      { triggers: '-', pattern: /(?<!\w)-[A-Za-z]\w*/y, type: 'key' },
      { triggers: '[', pattern: /(\[)([A-Za-z][\w.]*)/y, type: ['punctuation', 'type'] },
      // A cmdlet: Get-ChildItem.
      { triggers: LETTERS, pattern: /[A-Za-z]+-[A-Za-z][\w-]*/y, type: 'function' },
      NUMBER,
      PARENTHESES,
    ],
  },
  detection: {
    strong: [
      /\b(?:Get|Set|New|Remove|Write|Import|Export|Invoke|Start|Stop|Test|Select|Where|ForEach|Add|Out|Join|ConvertTo|ConvertFrom)-(?!Cookie)[A-Z]\w+/,
      /\[(?:CmdletBinding|Parameter)\(|\[(?:string|int|switch|bool|object)(?:\[\])?\] ?\$|\$env:\w|^\s*param ?\(/im,
    ],
    weak: [
      /\(\$[\w.]+ -(?:eq|ne|gt|lt|match|like|is) /,
      /\$(?:true|false|null)\b/i,
      /^\s*\$\w+ = .*[^;]$/m,
      /\]::\w/,
      /[= ]@[{(]/,
      /^<#/m,
    ],
  },
};
