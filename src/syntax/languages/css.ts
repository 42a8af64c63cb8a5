import { createStylesheetGrammar } from '../rules/stylesheet';
import type { LanguageDefinition } from '../types';

export const css: LanguageDefinition<'css'> = {
  key: 'css',
  name: 'CSS',
  color: '#a371f7',
  aliases: ['postcss'],
  extensions: ['css', 'pcss'],
  grammar: createStylesheetGrammar(),
  detection: {
    strong: [
      /(?:^|[{;])\s*(?:color|background|margin|padding|border|display|font|(?:m..-)?(?:width|height)|position|overflow|content|opacity|transform|transition|animation|flex|grid|(?:text|box|align|justify|line|white|-\w*)-)[\w-]*: ?(?!string|number|boolean)[^;\n]+;/m,
      // A selector and its first declaration, whatever the property.
      /^(?:[.#:][a-z][\w-]*|\*|html|body|a|p|div|img|button|input|h[1-6])(?:[ ,.:][^(){};=\n]*)?\{\s*[a-z-]+: ?[^;{}\n]+[;}\n]/m,
      /^@(?:media|font-face|keyframes|charset|tailwind|import (?:url|["']))/m,
    ],
    weak: [/^(?:[.#:*][\w-]*|html|body)[^(){};=\n]*\{$/m, /: ?[\d.]+(?:px|r?em|vh|vw)\b/],
  },
};
