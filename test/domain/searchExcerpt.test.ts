import { buildCodeExcerpt, buildDescriptionExcerpt } from '../../src/domain/searchExcerpt';

describe('buildCodeExcerpt', () => {
  it('gives the first matching line without its indentation or carriage return', () => {
    expect(buildCodeExcerpt('a\r\n\t  Beta()\r\nalpha', ['alpha', 'beta'])).toEqual({ lineNumber: 2, text: 'Beta()' });
  });

  it('counts lines correctly after text that grows when folded', () => {
    expect(buildCodeExcerpt('————————\nx\n\n\n\n', ['x'])).toEqual({ lineNumber: 2, text: 'x' });
  });

  it('returns null when no term occurs', () => {
    expect(buildCodeExcerpt('alpha', ['beta'])).toBeNull();
  });

  it('cuts a long line on both sides of the match', () => {
    const line = `${'a'.repeat(100_000)}needle${'b'.repeat(99_000)}`;
    expect(buildCodeExcerpt(line, ['needle']).text).toBe(`…${'a'.repeat(12)}needle${'b'.repeat(140)}…`);
  });

  it('does not split a surrogate pair at either cut', () => {
    const line = `${'🚀'.repeat(50)} needle${'🚀'.repeat(100)}`;
    expect(buildCodeExcerpt(line, ['needle']).text).toBe(`…${'🚀'.repeat(5)} needle${'🚀'.repeat(70)}…`);
  });
});

describe('buildDescriptionExcerpt', () => {
  it('joins the lines of the description', () => {
    expect(buildDescriptionExcerpt(' An inner\n\njoin ', ['join'])).toBe('An inner join');
  });

  it('starts at a word when the match is far from the start', () => {
    const description = 'Lists the revenue of every customer in the last quarter, using an inner join.';
    expect(buildDescriptionExcerpt(description, ['join'])).toBe('…last quarter, using an inner join.');
  });
});
