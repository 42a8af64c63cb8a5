/** @jest-environment node */
import { dirname, relative } from 'node:path';
import { ESLint } from 'eslint';

const eslint = new ESLint();

async function listViolatedRestrictions(code: string, filePath = 'src/features/snippets/example.ts') {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages
    .filter(message => message.fatal || message.ruleId?.includes('no-restricted-'))
    .map(message => message.ruleId);
}

/** The import rule ignores what does not resolve, so `importedPath` and the directory of `filePath` must exist. */
function lintImport(filePath: string, importedPath: string) {
  const specifier = `./${relative(dirname(filePath), require.resolve(`../../${importedPath}`))}`;
  return listViolatedRestrictions(`import '${specifier}';`, filePath);
}

describe('network APIs', () => {
  it.each([
    'fetch(url);',
    'globalThis.fetch(url);',
    'new XMLHttpRequest();',
    'new WebSocket(url);',
    'new EventSource(url);',
    'navigator.sendBeacon(url);',
  ])('forbids %s', async code => {
    expect(await listViolatedRestrictions(code)).toEqual(['no-restricted-globals']);
  });

  it.each(['downloadFile', 'uploadFiles'])('forbids %s of react-native-fs in an adapter', async importName => {
    const code = `import { ${importName} } from '@dr.pogodin/react-native-fs';`;

    expect(await listViolatedRestrictions(code, 'src/platform/native/example.ts')).toEqual(['no-restricted-imports']);
  });
});

describe('APIs that Hermes lacks', () => {
  it.each([
    ['structuredClone(value);', 'no-restricted-globals'],
    ['new TextDecoder();', 'no-restricted-globals'],
    ['crypto.randomUUID();', 'no-restricted-globals'],
    ['new Intl.RelativeTimeFormat();', 'no-restricted-properties'],
    ['new Intl.PluralRules();', 'no-restricted-properties'],
    ['new Intl.Segmenter();', 'no-restricted-properties'],
    ['Object.groupBy(items, getKey);', 'no-restricted-properties'],
    ['items.toSorted();', 'no-restricted-properties'],
    ['text.toWellFormed();', 'no-restricted-properties'],
    ['ids.difference(otherIds);', 'no-restricted-properties'],
    ['ids.union(otherIds);', 'no-restricted-syntax'],
    ['itemsById.values().map(getKey);', 'no-restricted-syntax'],
    ['text.matchAll(/(?<name>a)/g);', 'no-restricted-syntax'],
  ])('forbids %s', async (code, expectedRuleId) => {
    expect(await listViolatedRestrictions(code)).toEqual([expectedRuleId]);
  });

  it.each([
    'Object.values(record).map(getKey);',
    '[...itemsById.values()].map(getKey);',
    'z.union([first, second]);',
    "import { TextDecoder } from '@exodus/bytes/encoding-lite.js'; new TextDecoder();",
  ])('allows %s', async code => {
    expect(await listViolatedRestrictions(code)).toEqual([]);
  });
});

describe('import direction', () => {
  it.each([
    ['src/syntax/example.ts', 'src/domain/snippet'],
    ['src/domain/example.ts', 'src/data/database'],
    ['src/data/example.ts', 'src/platform/services'],
    ['src/platform/example.ts', 'src/i18n/useMessages'],
    ['src/i18n/example.ts', 'src/shared/theme/tokens'],
    ['src/shared/ui/example.ts', 'src/features/snippets/screens/LibraryScreen'],
    ['src/features/backup/example.ts', 'src/features/snippets/screens/LibraryScreen'],
    ['src/features/snippets/example.ts', 'src/app/App'],
    ['src/app/example.ts', 'src/platform/native/createNativeServices'],
    ['src/platform/example.ts', 'src/platform/native/createNativeServices'],
    ['src/app/example.ts', 'dev/sample/createSampleLibrary'],
  ])('forbids %s to import %s', async (filePath, importedPath) => {
    expect(await lintImport(filePath, importedPath)).toEqual(['import/no-restricted-paths']);
  });

  it.each([
    ['src/data/example.ts', 'src/domain/snippet'],
    ['src/app/example.ts', 'src/features/snippets/screens/LibraryScreen'],
    ['src/platform/native/example.ts', 'src/platform/native/createNativeServices'],
  ])('allows %s to import %s', async (filePath, importedPath) => {
    expect(await lintImport(filePath, importedPath)).toEqual([]);
  });

  it.each(['data', 'formats', 'domain', 'syntax'])('forbids React Native in %s', async layer => {
    const ruleIds = await listViolatedRestrictions("import 'react-native';", `src/${layer}/example.ts`);

    expect(ruleIds).toEqual(['no-restricted-imports']);
  });
});
