import { SLASH_COMMENT } from '../rules/common';
import { createStylesheetGrammar } from '../rules/stylesheet';
import type { LanguageDefinition } from '../types';
import { css } from './css';

export const scss: LanguageDefinition<'scss'> = {
  key: 'scss',
  name: 'SCSS',
  color: '#cf649a',
  aliases: ['sass', 'less'],
  extensions: ['scss', 'sass', 'less'],
  grammar: createStylesheetGrammar(
    [
      SLASH_COMMENT,
      { triggers: '$', pattern: /\$[\w-]+/y, type: 'type' },
      { triggers: '#', pattern: /#\{[^{}\n]*\}/y, type: 'type' },
      // The parent selector, with a suffix: &__title.
      { triggers: '&', pattern: /&[\w-]*/y, type: 'function' },
    ],
    'as from if in through to using with',
  ),
  detection: {
    base: css.detection,
    strong: [
      /^\s*\$[\w-]+: +\S|^\s*[a-z-]+: .*\$[a-z][\w-]*.*;$/m,
      /^\s*@(?:mixin|include|extend|use|forward|each|function) /m,
      /^\s+&[:._ -].*\{$|^\s+[a-z-]+: .*;\n\s+[.#][\w-]+ ?\{$/m,
    ],
  },
};
