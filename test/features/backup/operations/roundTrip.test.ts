import fc from 'fast-check';
import { ACCENT_COLORS, LOCALE_SETTINGS, SORT_MODES, VIEW_MODES } from '../../../../src/domain/settings';
import { createBackupText, createOperationServices, readLibrary, restoreContent } from './createOperationServices';

const character = fc.oneof(
  fc.constantFrom(...' \t\r\n"\\/{}\'%\u2028\uFEFF😀İß池'),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }).filter(text => text !== '\0'),
);
const createTextArbitrary = maxLength =>
  fc.string({ unit: character, maxLength, size: 'max' }).filter(text => text.trim() !== '');

const timestamp = fc.integer({ min: 0, max: 4_000_000_000_000 });
const name = createTextArbitrary(60);
const code = createTextArbitrary(80);
const tag = fc.string({ unit: fc.constantFrom(...'az09-_+#.é配हि'), minLength: 1, maxLength: 32 });

const snippet = fc.record({
  id: fc.uuid(),
  title: createTextArbitrary(120),
  code,
  description: fc.string({ unit: character }),
  language: fc.constantFrom('python', 'cpp', 'plaintext', 'Unknown Language'),
  category: fc.option(name),
  tags: fc.uniqueArray(tag, { maxLength: 20 }),
  isFavorite: fc.boolean(),
  pinnedAt: fc.option(timestamp),
  copyCount: fc.nat(),
  lastCopiedAt: fc.option(timestamp),
  createdAt: timestamp,
  // Equal times are common after an import, and must not change the order of the file.
  updatedAt: fc.oneof(timestamp, fc.constant(1_000)),
  versions: fc.array(fc.record({ code, savedAt: timestamp }), { maxLength: 3 }),
});

const library = fc.array(snippet, { maxLength: 8 }).chain(snippets => {
  const membership = fc.record({
    snippetId: fc.constantFrom('unknown', ...snippets.map(({ id }) => id)),
    addedAt: timestamp,
  });
  const collection = fc.record({
    name,
    color: fc.constantFrom(...ACCENT_COLORS),
    createdAt: timestamp,
    updatedAt: timestamp,
    memberships: fc.array(membership),
  });
  return fc.record({
    snippets: fc.constant(snippets),
    collections: fc.array(collection, { maxLength: 4 }),
    tags: fc.array(fc.record({ name: tag, createdAt: timestamp })),
    categories: fc.array(fc.record({ name, createdAt: timestamp }), { maxLength: 3 }),
  });
});

const settings = fc.record({
  fontSize: fc.integer({ min: 10, max: 24 }),
  accentColor: fc.constantFrom(...ACCENT_COLORS),
  viewMode: fc.constantFrom(...VIEW_MODES),
  sortMode: fc.constantFrom(...SORT_MODES),
  locale: fc.constantFrom(...LOCALE_SETTINGS),
});

/** Backs up each random library, restores it into an empty database, and passes the outcome to `assertOutcome`. */
function assertRoundTrip(assertOutcome) {
  const property = fc.asyncProperty(library, settings, async (records, storedSettings) => {
    const source = await createOperationServices();
    const target = await createOperationServices();
    await source.repository.library.restoreRecords(records, storedSettings);
    const backupText = await createBackupText(source);
    await assertOutcome({ source, target, backupText, report: await restoreContent(target, backupText) });
  });
  return fc.assert(property, { seed: 1, numRuns: 30 });
}

beforeEach(() => {
  jest.useFakeTimers({ now: 5_000 });
});

afterEach(() => {
  jest.useRealTimers();
});

it('restores any library exactly, with nothing adjusted', async () => {
  await assertRoundTrip(async ({ source, target, report }) => {
    expect(await readLibrary(target)).toEqual(await readLibrary(source));
    expect(report.notices).toEqual([]);
  });
});

it('writes the same backup again after a restore', async () => {
  await assertRoundTrip(async ({ target, backupText }) => {
    expect(await createBackupText(target)).toBe(backupText);
  });
});
