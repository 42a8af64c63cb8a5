import { readFileSync, writeFileSync } from 'node:fs';
import { createFont, woff2 } from 'fonteditor-core';
import * as fontkit from 'fontkit';
import subsetFont from 'subset-font';
import iconNames from '../assets/iconNames.json';

const CODE_FONT_SOURCE_PATH = require.resolve('jetbrains-mono/fonts/webfonts/JetBrainsMonoNL-Regular.woff2');
const ICON_FONT_SOURCE_PATH = require.resolve('material-symbols/material-symbols-rounded.woff2');

const ICON_FONT_VARIANTS = [
  { postScriptName: 'SnipwellSymbols-Outline', fill: 0 },
  { postScriptName: 'SnipwellSymbols-Filled', fill: 1 },
];

const LICENSES = [
  { name: 'JetBrains Mono', licenseName: 'SIL Open Font License 1.1', fileName: 'JetBrainsMono.txt' },
  { name: 'Material Symbols', licenseName: 'Apache License 2.0', fileName: 'MaterialSymbols.txt' },
];

function writeJson(path: string, value: unknown): void {
  writeFileSync(path, `${JSON.stringify(value, null, 2)}\n`);
}

function parseFont(fontBytes: Buffer): fontkit.Font {
  return fontkit.create(fontBytes) as fontkit.Font;
}

/** Material Symbols maps an icon name to its glyph through a ligature. */
function findCodePoint(font: fontkit.Font, iconName: string): number {
  const { glyphs } = font.layout(iconName);
  const codePoint = glyphs.length === 1 ? font.stringsForGlyph(glyphs[0].id)[0]?.codePointAt(0) : undefined;
  if (codePoint === undefined) {
    throw new Error(`iconName "${iconName}" in assets/iconNames.json is not a Material Symbols name`);
  }
  return codePoint;
}

async function buildIconFont(
  sourceBytes: Buffer,
  codePoints: number[],
  { postScriptName, fill }: (typeof ICON_FONT_VARIANTS)[number],
): Promise<Buffer> {
  const subsetBytes = await subsetFont(sourceBytes, String.fromCodePoint(...codePoints), {
    targetFormat: 'truetype',
    variationAxes: { FILL: fill, GRAD: 0, opsz: 24, wght: 400 },
  });
  const layoutFont = parseFont(subsetBytes);
  const font = createFont(subsetBytes, { type: 'ttf', compound2simple: true });
  const tables = font.get();

  // At FILL=1 a GSUB rule substitutes glyphs without seams. The output has no GSUB table, so cmap points at them.
  const iconGlyphs = codePoints.map(codePoint => {
    const [glyph] = layoutFont.layout(String.fromCodePoint(codePoint)).glyphs;
    return { ...tables.glyf[glyph.id], unicode: [codePoint] };
  });
  tables.glyf = [tables.glyf[0], ...iconGlyphs];

  // An icon fills the em square above the baseline. With these metrics, that square is the whole line box.
  const { unitsPerEm } = layoutFont;
  const helper = font.getHelper();
  helper.setHhea({ ascent: unitsPerEm, descent: 0, lineGap: 0 });
  helper.setOS2({
    sTypoAscender: unitsPerEm,
    sTypoDescender: 0,
    sTypoLineGap: 0,
    usWinAscent: unitsPerEm,
    usWinDescent: 0,
  });

  // Android finds a font by its file name and iOS by its PostScript name, so the two are equal.
  Object.assign(tables.name, {
    fontFamily: postScriptName,
    fontSubFamily: 'Regular',
    fullName: postScriptName,
    uniqueSubFamily: postScriptName,
    postScriptName,
  });
  return font.write({ type: 'ttf', toBuffer: true });
}

async function writeIconFonts(): Promise<void> {
  const sourceBytes = readFileSync(ICON_FONT_SOURCE_PATH);
  const sourceFont = parseFont(sourceBytes);
  const codePointsByName = Object.fromEntries(
    iconNames.toSorted().map(name => [name, findCodePoint(sourceFont, name)]),
  );
  const codePoints = [...new Set(Object.values(codePointsByName))];

  for (const variant of ICON_FONT_VARIANTS) {
    writeFileSync(`assets/fonts/${variant.postScriptName}.ttf`, await buildIconFont(sourceBytes, codePoints, variant));
  }
  writeJson('src/shared/theme/iconCodePoints.json', codePointsByName);
}

async function writeCodeFont(): Promise<void> {
  await woff2.init();
  writeFileSync('assets/fonts/JetBrainsMonoNL-Regular.ttf', woff2.decode(readFileSync(CODE_FONT_SOURCE_PATH)));
}

function writeLicenses(): void {
  const licenses = LICENSES.map(({ name, licenseName, fileName }) => ({
    name,
    licenseName,
    text: readFileSync(`assets/licenses/${fileName}`, 'utf8').trim(),
  }));
  writeJson('assets/licenses/licenses.json', licenses);
}

async function main(): Promise<void> {
  await writeCodeFont();
  await writeIconFonts();
  writeLicenses();
}

main();
