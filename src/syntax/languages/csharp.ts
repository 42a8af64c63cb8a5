import { UPPERCASE_LETTERS } from '../characters';
import { BLOCK_COMMENT, BRACES, NUMBER, SLASH_COMMENT } from '../rules/common';
import { CHARACTER_LITERAL, createStringRule, DOUBLE_QUOTED_STRING } from '../rules/strings';
import type { LanguageDefinition, Rule } from '../types';

const DOUBLED_QUOTE: Rule = { pattern: '""', type: 'string' };
const INTERPOLATIONS: Rule[] = [{ pattern: '{{', type: 'string' }, BRACES];
const VERBATIM = { closer: '"', isRaw: true, isMultiline: true };

export const csharp: LanguageDefinition<'csharp'> = {
  key: 'csharp',
  name: 'C#',
  color: '#3fb950',
  aliases: ['cs', 'c-sharp'],
  extensions: ['cs', 'csx'],
  grammar: {
    vocabulary: {
      keywords: `abstract as async await base break case catch checked class const continue default delegate do else
        enum event explicit extern false finally fixed for foreach get goto if implicit in init interface internal
        is lock nameof namespace new null operator out override params private protected public readonly ref return
        sealed set sizeof stackalloc static struct switch this throw true try typeof unchecked unsafe using var
        virtual volatile while yield`,
      contextualKeywords:
        'and by from global group into join let not on or orderby partial record required select when where with',
      types:
        'bool byte char decimal double dynamic float int long nint object sbyte short string uint ulong ushort void',
      pascalCaseCallType: 'function',
    },
    rules: [
      SLASH_COMMENT,
      BLOCK_COMMENT,
      { triggers: '$"', pattern: /\${0,3}("{3,8})(?:\S|\s)*?(?:\1|$)/y, type: 'string' },
      createStringRule('$"', { closer: '"', rules: INTERPOLATIONS }),
      createStringRule('@"', { ...VERBATIM, rules: [DOUBLED_QUOTE] }),
      createStringRule('$@"', { ...VERBATIM, rules: [DOUBLED_QUOTE, ...INTERPOLATIONS] }),
      createStringRule('@$"', { ...VERBATIM, rules: [DOUBLED_QUOTE, ...INTERPOLATIONS] }),
      DOUBLE_QUOTED_STRING,
      CHARACTER_LITERAL,
      NUMBER,
      BRACES,
      { triggers: '#', precededBy: '\n', pattern: /#\w+/y, type: 'keyword' },
      // Properties are in PascalCase too, and are not types.
      { triggers: UPPERCASE_LETTERS, pattern: /(?<=\.)\w+\b(?![(<])|\w+(?= (?:=|\{ get))/y, type: 'plain' },
    ],
  },
  detection: {
    strong: [
      /^using (?:static )?[A-Z][\w.]*(?: = [\w.]+)?;/m,
      /\{ get;|\bConsole\.Write|\bforeach \(\w+ \w+ in |\basync Task\b|^\[assembly:/m,
      /\b(?:public|private|internal|protected) (?:static |override |virtual )*(?:string|bool|readonly \w+ _|(?:void|int) [A-Z])/,
      /\.(?:Where|Select|OrderBy|GroupBy|FirstOrDefault)\(\w+ =>/,
    ],
    weak: [
      /^namespace [A-Z][\w.]*/m,
      /\bvar \w+ = (?:new [A-Z]|\w+\.[A-Z])/,
      /^\s*\[[A-Z]\w+(?:\(.*\))?\]\n\s*public/m,
      /^\s*public .*\n\s*\{$/m,
    ],
  },
};
