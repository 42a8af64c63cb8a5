import { ACCENT_COLORS } from '../../../src/domain/settings';
import { createAccent } from '../../../src/shared/theme/accent';
import { colors, syntaxColors } from '../../../src/shared/theme/tokens';
import { getContrastRatio } from '../../support/getContrastRatio';

const SURFACES = [colors.background, colors.cardBackground, colors.controlBackground, colors.editorBackground];
const NEUTRAL_TEXT_COLORS = [colors.foreground, colors.secondaryForeground];

function findLowContrastPairs(textColors: string[], backgroundColors: string[]) {
  const pairs = textColors.flatMap(textColor => backgroundColors.map(background => [textColor, background]));
  return pairs.filter(([textColor, background]) => getContrastRatio(textColor, background) < 4.5);
}

it('computes 21 for black on white', () => {
  expect(getContrastRatio('#000000', '#ffffff')).toBeCloseTo(21);
});

it.each([
  {
    name: 'interface text on every surface',
    textColors: [...NEUTRAL_TEXT_COLORS, colors.mutedForeground, colors.destructive, colors.positive, colors.favorite],
    backgroundColors: SURFACES,
  },
  {
    name: 'code on every line background',
    textColors: [...Object.values(syntaxColors), colors.foreground],
    backgroundColors: [
      colors.editorBackground,
      colors.matchLineBackground,
      colors.addedLineBackground,
      colors.removedLineBackground,
    ],
  },
  { name: 'line numbers', textColors: [colors.lineNumber], backgroundColors: [colors.editorBackground] },
  { name: 'matches', textColors: [colors.foreground], backgroundColors: [colors.matchBackground] },
  { name: 'filled buttons', textColors: [colors.onAccent], backgroundColors: [...ACCENT_COLORS, colors.destructive] },
])('has a contrast of at least 4.5 for $name', ({ textColors, backgroundColors }) => {
  expect(findLowContrastPairs(textColors, backgroundColors)).toEqual([]);
});

it.each(ACCENT_COLORS)('has a contrast of at least 4.5 on every surface and the tint under the accent %s', color => {
  const { tint } = createAccent(color);

  expect(findLowContrastPairs([color, ...NEUTRAL_TEXT_COLORS], [...SURFACES, tint])).toEqual([]);
});
