import { readFileSync } from 'node:fs';
import { createFont } from 'fonteditor-core';
import iconNames from '../../assets/iconNames.json';
import iconCodePoints from '../../src/shared/theme/iconCodePoints.json';
import { fontFamilies } from '../../src/shared/theme/tokens';

function readFontTables(fontFamily: string) {
  return createFont(new Uint8Array(readFileSync(`assets/fonts/${fontFamily}.ttf`)).buffer, { type: 'ttf' }).get();
}

it.each(Object.values(fontFamilies))('%s is both the file name and the PostScript name', fontFamily => {
  expect(readFontTables(fontFamily).name.postScriptName).toBe(fontFamily);
});

it('has a code point for every name in iconNames.json', () => {
  expect(Object.keys(iconCodePoints)).toEqual(iconNames.toSorted());
});

describe.each([fontFamilies.outlineIcons, fontFamilies.filledIcons])('%s', fontFamily => {
  const { cmap, glyf, head, hhea } = readFontTables(fontFamily);
  const codePoints = Object.values(iconCodePoints);

  it('has a glyph for every icon', () => {
    expect(codePoints.filter(codePoint => !cmap[codePoint])).toEqual([]);
  });

  it('has a line box that is one em high', () => {
    expect([head.unitsPerEm, hhea.ascent - hhea.descent + hhea.lineGap]).toEqual([960, 960]);
  });

  it('advances one em for every icon', () => {
    const advanceWidths = codePoints.map(codePoint => glyf[cmap[codePoint]].advanceWidth);

    expect(new Set(advanceWidths)).toEqual(new Set([960]));
  });
});
