import type { LanguageDefinition } from '../types';

export const diff: LanguageDefinition<'diff'> = {
  key: 'diff',
  name: 'Diff',
  color: '#88dddd',
  aliases: ['patch', 'udiff'],
  extensions: ['diff', 'patch'],
  grammar: {
    rules: [
      // A file header is a "---" line and a "+++" line; alone, either is a changed line.
      { triggers: '-', pattern: /^--- .*\r?\n\+\+\+ .*/my, type: 'type' },
      { triggers: '+>', pattern: /^.+/my, type: 'inserted' },
      { triggers: '-<', pattern: /^.+/my, type: 'deleted' },
      { triggers: '@', pattern: /^(@@+[^@\n]*@*)(.*)/my, type: ['function', 'plain'] },
      { pattern: /^(?:diff|index|new file|deleted file|similarity|rename|old mode|new mode) .*/my, type: 'type' },
      { pattern: /.+/y, type: 'plain' },
    ],
  },
  detection: {
    // A diff holds code of another language, so each kind of header counts separately.
    strong: [
      /^diff -/m,
      /^index \w+\.\.\w+/m,
      /^--- .*\n\+\+\+ /m,
      /^@@ -\d+(?:,\d+)? \+\d/m,
      /^-.*\n\+/m,
      /^From [\da-f]{40} /,
    ],
  },
};
