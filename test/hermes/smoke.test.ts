import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { readFiles } from '../formats/formatHelpers';
import { SAMPLE_FILES } from '../formats/sampleFiles';

const BUNDLE_TIMEOUT_MS = 180_000;
const HERMES_PATHS_BY_HOST = { darwin: 'osx-bin/hermes', linux: 'linux64-bin/hermes', win32: 'win64-bin/hermes.exe' };

function resolvePackageFile(packageName: string, relativePath: string) {
  return join(dirname(require.resolve(`${packageName}/package.json`)), relativePath);
}

function buildBundle(bundlePath: string) {
  const metroArguments = [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    '--platform=android',
    '--entry-file=test/hermes/entry.ts',
    '--dev=false',
    '--minify=false',
    // This Hermes release predates class syntax, which the default profile transforms.
    '--unstable-transform-profile=default',
    `--bundle-output=${bundlePath}`,
  ];
  execFileSync(process.execPath, metroArguments, { cwd: join(__dirname, '../..'), stdio: 'pipe' });
}

function runEntryOnHermes() {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'snipwell-hermes-'));
  try {
    const bundlePath = join(outputDirectory, 'entry.js');
    buildBundle(bundlePath);
    const hermesPath = resolvePackageFile('hermes-engine-cli', HERMES_PATHS_BY_HOST[process.platform]);
    return JSON.parse(execFileSync(hermesPath, ['-w', bundlePath], { encoding: 'utf8' }));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

describe('a Metro bundle on Hermes', () => {
  let results;

  beforeAll(() => {
    results = runEntryOnHermes();
    if (results.errorStack) {
      throw new Error(`The entry threw on Hermes: ${results.errorStack}`);
    }
  }, BUNDLE_TIMEOUT_MS);

  it('parses an export file', () => {
    expect(results.recordsBySample.backup.snippets).toMatchObject([
      { title: 'Größe 大小 📏', language: 'python', tags: ['file-system', 'हिंदी'], updatedAt: 2_000 },
    ]);
  });

  it.each(Object.entries(SAMPLE_FILES))('reads the %s sample as Node does', (key, file) => {
    expect(results.recordsBySample[key]).toEqual(readFiles(file.source, file));
  });

  it('locates syntax errors', () => {
    expect(results.refusals.map(refusal => refusal.params)).toEqual([
      { syntax: 'JSON', lineNumber: 2 },
      { syntax: 'TOML', lineNumber: 2 },
      { syntax: 'YAML', lineNumber: 3 },
    ]);
  });

  it('refuses a file whose nesting overflows the stack', () => {
    expect(results.nestingProblem).toEqual({ code: 'truncated', params: {} });
  });

  it('decodes UTF-8 and drops the byte order mark', () => {
    expect(results.decodedText).toBe('Größe 大小 📏');
  });

  it('refuses bytes that are not UTF-8', () => {
    expect(results.decodingProblem).toEqual({ code: 'notUtf8', params: {} });
  });

  it('validates a snippet', () => {
    expect(results.validationProblems).toEqual([null, { code: 'tagInvalid', params: {} }]);
  });

  it('folds a query', () => {
    expect(results.foldedQuery).toBe('проверка "é"');
  });

  it('tokenizes code', () => {
    expect(results.tokens.map(token => [token.text.trim(), token.type])).toEqual([
      ['return', 'keyword'],
      ['42', 'number'],
    ]);
  });

  it('fills placeholders', () => {
    expect(results.filledCode).toBe('$&:80');
  });
});
