import type { LanguageDefinition } from '../types';

export const xml: LanguageDefinition<'xml'> = {
  key: 'xml',
  name: 'XML',
  color: '#3d94d9',
  aliases: ['svg', 'xsl', 'xslt', 'plist'],
  extensions: [
    'xml',
    'svg',
    'xsl',
    'xslt',
    'xsd',
    'plist',
    'xaml',
    'csproj',
    'resx',
    'rss',
  ],
};
