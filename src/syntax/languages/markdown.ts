import { DIGITS } from '../characters';
import { MARKUP_COMMENT } from '../rules/markup';
import { BACKSLASH_ESCAPE } from '../rules/strings';
import type { LanguageDefinition } from '../types';

export const markdown: LanguageDefinition<'markdown'> = {
  key: 'markdown',
  name: 'Markdown',
  color: '#519aba',
  aliases: ['md', 'mdx', 'gfm'],
  extensions: ['md', 'markdown', 'mdx'],
  grammar: {
    rules: [
      // A fenced block: the fence, the language name, the rest of that line, the code and the closing fence.
      {
        triggers: '`~',
        precededBy: '\n',
        pattern: /(`{3,8}(?!.*`)|~{3,8})( ?[\w+#-]*)(.*)((?:\S|\s)*?)(\n[ \t]*\1[`~]*(?![ \t]*\S)|$)/y,
        type: ['punctuation', 'type', 'plain', { languageGroup: 2 }, 'punctuation'],
      },
      {
        triggers: '-',
        pattern: /^(---\r?\n)((?:\S|\s)*?\n)(---)/y,
        type: ['punctuation', { language: 'yaml' }, 'punctuation'],
      },
      { triggers: '#', precededBy: '\n', pattern: /#{1,6} .*/y, type: 'key' },
      // A horizontal rule, a heading's underline, a list marker or a quotation marker.
      {
        triggers: `-*+=_>${DIGITS}`,
        precededBy: '\n',
        pattern: /[-*=_]{3,}$|(?:[-*+]|\d+[.)])(?= )|>+/my,
        type: 'type',
      },
      { triggers: '`', pattern: /``.{1,200}?``|`[^`\n]+`/y, type: 'string' },
      { triggers: '*_', pattern: /(?<![\w*])(\*{1,3}|_{1,3})[^\s*_][^*\n]{0,200}?\1(?!\w)/y, type: 'function' },
      {
        triggers: '[',
        pattern: /(\[)([^[\]\n]*)(\]\()([^()\n]*)(\))/y,
        type: ['punctuation', 'string', 'punctuation', 'function', 'punctuation'],
      },
      MARKUP_COMMENT,
      { triggers: '<', pattern: /(<\/?[a-z][a-z\d]*(?:\s[^<>]*|\/)?>)/y, type: [{ language: 'xml' }] },
      { pattern: '|', type: 'punctuation' },
      { ...BACKSLASH_ESCAPE, type: 'plain' },
    ],
  },
  detection: {
    // Fenced code scores for its own language, so an opening and a closing fence count separately.
    strong: [
      /^---\n(?:.*\n){1,12}---\n(?![\w-]+:|- )/,
      /^---\n(?:title|layout): /,
      /^```\w/m,
      /^```$/m,
      /(?:^|[ ![])\[[^[\]\n]+\]\((?:https?:|[#./]|[\w/-]+\.\w+\))/m,
      /^\|? ?:?-{3,}:? ?\||^\s*- \[[ x]\] /m,
      /^# \S.*\n(?:[^#].*\n)*## \w/m,
    ],
    weak: [
      /^#{2,4} \w/m,
      /^#{1,4} .*\n(?:[-*] |1\. |[A-Z][a-z]* \w+ )/m,
      /(?:^| )\*\*\w[^*\n]*\*\*/m,
      /^(?:[-*]|\d\.) \w+ \w/m,
      /^[A-Z-].* `[^`\n]+`/m,
      /^\w.*\n(?:={3,}|-{4,})$/m,
    ],
  },
};
