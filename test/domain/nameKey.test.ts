import { getNameKey } from '../../src/domain/nameKey';

it.each([
  ['Über', 'über'],
  ['U\u0308ber', 'über'],
  [' Work ', 'work'],
  ['ΟΔΟΣ', 'οδοσ'],
  ['🚀\uD83D', '🚀\uFFFD'],
])('maps the name %j to the key %j', (name, expected) => {
  expect(getNameKey(name)).toBe(expected);
});
