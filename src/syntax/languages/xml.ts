import { createMarkupRules } from '../rules/markup';
import type { LanguageDefinition } from '../types';

export const xml: LanguageDefinition<'xml'> = {
  key: 'xml',
  name: 'XML',
  color: '#3d94d9',
  aliases: ['svg', 'xsl', 'xslt', 'plist'],
  extensions: ['xml', 'svg', 'xsl', 'xslt', 'xsd', 'plist', 'xaml', 'csproj', 'resx', 'rss'],
  grammar: { rules: createMarkupRules() },
  detection: {
    strong: [/^\s*<(?:\?xml |!--|!DOCTYPE |[A-Za-z][\w:.-]*[\s>])/i],
    weak: [/<\/[\w:.-]+>/, /\bxmlns[:=]/],
  },
};
