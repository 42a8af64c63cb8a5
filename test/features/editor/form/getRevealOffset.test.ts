import { getRevealOffset } from '../../../../src/features/editor/form/getRevealOffset';

it.each([
  ['visible', 150, 50, 100],
  ['above the viewport', 20, 50, 20],
  ['under the keyboard', 380, 50, 130],
  ['taller than the viewport', 50, 400, 150],
])('reveals a field that is %s', (_name, top, height, expected) => {
  expect(getRevealOffset({ top, height }, { top: 100, height: 300 })).toBe(expected);
});
