import { findLanguageKey, findLanguageKeyByFileName, getLanguage, searchLanguages } from '../../src/syntax';
import { LANGUAGES } from '../../src/syntax/registry';
import { getContrastRatio } from '../support/getContrastRatio';

function listNames(query) {
  return searchLanguages(query).map(language => language.name);
}

function listReachableRules(root) {
  const rules = new Set(root.rules);
  rules.forEach(rule => rule.push?.rules.forEach(innerRule => rules.add(innerRule)));
  return [...rules];
}

describe('getLanguage', () => {
  it('returns the name and color of a key', () => {
    expect(getLanguage('cpp')).toEqual({ key: 'cpp', name: 'C++', color: '#f34b7d' });
  });

  it.each(['COBOL', 'constructor', '__proto__'])('shows the unknown key %s as written', key => {
    expect(getLanguage(key)).toEqual({ key, name: key, color: '#8b949e' });
  });
});

describe('searchLanguages', () => {
  it.each([
    ['sh', 'Bash'],
    ['c++', 'C++'],
    ['c#', 'C#'],
    ['js', 'JavaScript'],
    ['yml', 'YAML'],
    ['c', 'C'],
    ['r', 'R'],
    ['java', 'Java'],
    [' PYT ', 'Python'],
    ['.hpp', 'C++'],
  ])('ranks first for "%s": %s', (query, expected) => {
    expect(listNames(query)[0]).toBe(expected);
  });

  it('lists Plain text, then the languages by name, for an empty query', () => {
    expect(listNames('').slice(0, 7)).toEqual(['Plain text', 'Bash', 'C', 'C#', 'C++', 'Clojure', 'CSS']);
  });

  it('lists every language for an empty query', () => {
    expect(listNames('')).toHaveLength(47);
  });

  it('treats the query as text', () => {
    expect(listNames('.*')).toEqual([]);
  });
});

describe('findLanguageKey', () => {
  it.each([
    ['Python', 'python'],
    ['PY', 'python'],
    ['shellscript', 'bash'],
    ['golang', 'go'],
    ['c_cpp', 'cpp'],
    ['plain_text', 'plaintext'],
    ['Plain Text', 'plaintext'],
    ['typescriptreact', 'tsx'],
    ['objective-c', 'objectivec'],
    ['terraform', 'hcl'],
    ['cobol', null],
    ['constructor', null],
    ['', null],
  ])('maps "%s" to %s', (name, expected) => {
    expect(findLanguageKey(name)).toBe(expected);
  });
});

describe('findLanguageKeyByFileName', () => {
  it.each([
    ['App.test.TSX', 'tsx'],
    ['Dockerfile', 'dockerfile'],
    ['Dockerfile.dev', 'dockerfile'],
    ['Dockerfile.md', 'markdown'],
    ['src/v1.2/Makefile', 'makefile'],
    ['.zshrc', 'bash'],
    ['.env.local', 'ini'],
    ['notes.txt', 'plaintext'],
    ['go', null],
    ['photo.png', null],
    ['', null],
  ])('maps "%s" to %s', (fileName, expected) => {
    expect(findLanguageKeyByFileName(fileName)).toBe(expected);
  });
});

describe('language definitions', () => {
  const patterns = LANGUAGES.flatMap(({ grammar }) => listReachableRules(grammar)).map(rule => rule.pattern);

  it.each(['#0d1117', '#161b22', '#21262d'])('have colors with a contrast of at least 3:1 on %s', background => {
    const failures = LANGUAGES.filter(({ color }) => getContrastRatio(color, background) < 3);
    expect(failures.map(language => language.key)).toEqual([]);
  });

  it.each(['aliases', 'extensions', 'fileNames'])('share no %s', field => {
    const values = LANGUAGES.flatMap(language => language[field] ?? []);
    expect(values.filter((value, index) => values.indexOf(value) !== index)).toEqual([]);
  });

  it('use no unbounded lazy loop over one character, which is quadratic on Hermes', () => {
    expect(patterns.filter(pattern => /(?:[.\]]|\\\w)[*+]\?/.test(String(pattern)))).toEqual([]);
  });

  it('use only sticky regular expressions in rules', () => {
    expect(patterns.filter(pattern => typeof pattern !== 'string' && !pattern.sticky)).toEqual([]);
  });
});
