import fc from 'fast-check';
import { tokenizeLines } from '../../src/syntax';
import { listColoredTokens } from './listColoredTokens';
import { LANGUAGE_KEYS, readSample } from './sampleHelpers';

const PROPERTY_OPTIONS = { seed: 46, numRuns: 60 };

function getLineTexts(code, languageKey) {
  return tokenizeLines(code, languageKey).map(line => line.map(token => token.text).join(''));
}

/** Mixes fragments of the language's sample with delimiters and non-ASCII text. */
function createCodeArbitrary(languageKey) {
  const sample = readSample(languageKey);
  const fragment = fc
    .tuple(fc.nat(sample.length), fc.nat(30))
    .map(([offset, length]) => sample.slice(offset, offset + length));
  const character = fc.constantFrom(...'"\'`\\/*#$<>{}()[] \t\r\né😀');
  return fc.array(fc.oneof(fragment, character), { maxLength: 40, size: 'max' }).map(parts => parts.join(''));
}

it('merges whitespace and neighbors of one type into one token', () => {
  expect(tokenizeLines('  export const limit = f(); ', 'javascript')).toEqual([
    [
      { text: '  export const', type: 'keyword' },
      { text: ' limit', type: 'plain' },
      { text: ' =', type: 'punctuation' },
      { text: ' f', type: 'function' },
      { text: '(); ', type: 'punctuation' },
    ],
  ]);
});

it('returns no tokens for an empty line', () => {
  expect(tokenizeLines('/*\n\n*/\n', 'c')).toEqual([
    [{ text: '/*', type: 'comment' }],
    [],
    [{ text: '*/', type: 'comment' }],
    [],
  ]);
});

it('returns one empty line for empty code', () => {
  expect(tokenizeLines('', 'python')).toEqual([[]]);
});

it.each(['plaintext', 'cobol', 'constructor', '__proto__', ''])('returns plain lines for the key "%s"', key => {
  expect(tokenizeLines('if "a"\n# 1', key)).toEqual([
    [{ text: 'if "a"', type: 'plain' }],
    [{ text: '# 1', type: 'plain' }],
  ]);
});

it.each([
  ['javascript', '`${'],
  ['jsx', '<a>'],
  ['rust', '/*'],
  ['bash', '"$('],
  ['bash', 'a <<A '],
  ['markdown', '```md\n'],
  ['html', '<script>'],
  ['css', '1a-'],
  ['yaml', '['],
])('keeps 200,000 characters of %s that repeat %j', (languageKey, unit) => {
  const code = ''.padEnd(200_000, unit);
  expect(getLineTexts(code, languageKey).join('\n')).toBe(code);
});

describe.each(LANGUAGE_KEYS)('%s', languageKey => {
  it('returns tokens that concatenate to each line', () => {
    const property = fc.property(createCodeArbitrary(languageKey), code => {
      expect(getLineTexts(code, languageKey)).toEqual(code.split('\n'));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns no token that is empty or splits a surrogate pair', () => {
    const property = fc.property(createCodeArbitrary(languageKey), code => {
      const tokens = tokenizeLines(code, languageKey).flat();
      expect(tokens.filter(({ text }) => /^(?:$|[\udc00-\udfff])/.test(text))).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('colors code with CRLF line endings as it does with LF', () => {
    const code = readSample(languageKey);
    expect(listColoredTokens(code.replaceAll('\n', '\r\n'), languageKey)).toEqual(listColoredTokens(code, languageKey));
  });

  it('colors the first six lines alone as it does in the whole code', () => {
    const code = readSample(languageKey);
    const preview = code.split('\n', 6).join('\n');
    expect(tokenizeLines(preview, languageKey)).toEqual(tokenizeLines(code, languageKey).slice(0, 6));
  });
});
