import fc from 'fast-check';
import { ACCENT_COLORS, LOCALE_SETTINGS, SORT_MODES, VIEW_MODES } from '../../../../src/domain/settings';
import { createTestServices } from '../../../support/createTestServices';
import { createBackupText, readSnapshot, restoreContent } from './operationHelpers';

const characterArbitrary = fc.oneof(
  fc.constantFrom(...' \t\r\n"\\/{}\'%\u2028\uFEFF😀İß池'),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }).filter(text => text !== '\0'),
);
const createTextArbitrary = maxLength =>
  fc.string({ unit: characterArbitrary, maxLength, size: 'max' }).filter(text => text.trim() !== '');

const timestampArbitrary = fc.integer({ min: 0, max: 4_000_000_000_000 });
const nameArbitrary = createTextArbitrary(60);
const codeArbitrary = createTextArbitrary(80);
const tagArbitrary = fc.string({ unit: fc.constantFrom(...'az09-_+#.é配हि'), minLength: 1, maxLength: 32 });

const snippetArbitrary = fc.record({
  id: fc.uuid(),
  title: createTextArbitrary(120),
  code: codeArbitrary,
  description: fc.string({ unit: characterArbitrary }),
  language: fc.constantFrom('python', 'cpp', 'plaintext', 'Unknown Language'),
  category: fc.option(nameArbitrary),
  tags: fc.uniqueArray(tagArbitrary, { maxLength: 20 }),
  isFavorite: fc.boolean(),
  pinnedAt: fc.option(timestampArbitrary),
  copyCount: fc.nat(),
  lastCopiedAt: fc.option(timestampArbitrary),
  createdAt: timestampArbitrary,
  // Equal times are common after an import, and must not change the order of the file.
  updatedAt: fc.oneof(timestampArbitrary, fc.constant(1_000)),
  versions: fc.array(fc.record({ code: codeArbitrary, savedAt: timestampArbitrary }), { maxLength: 3 }),
});

const libraryArbitrary = fc.array(snippetArbitrary, { maxLength: 8 }).chain(snippets => {
  const membershipArbitrary = fc.record({
    snippetId: fc.constantFrom('unknown', ...snippets.map(({ id }) => id)),
    addedAt: timestampArbitrary,
  });
  const collectionArbitrary = fc.record({
    name: nameArbitrary,
    color: fc.constantFrom(...ACCENT_COLORS),
    createdAt: timestampArbitrary,
    updatedAt: timestampArbitrary,
    memberships: fc.array(membershipArbitrary),
  });
  return fc.record({
    snippets: fc.constant(snippets),
    collections: fc.array(collectionArbitrary, { maxLength: 4 }),
    tags: fc.array(fc.record({ name: tagArbitrary, createdAt: timestampArbitrary })),
    categories: fc.array(fc.record({ name: nameArbitrary, createdAt: timestampArbitrary }), { maxLength: 3 }),
  });
});

const settingsArbitrary = fc.record({
  fontSize: fc.integer({ min: 10, max: 24 }),
  accentColor: fc.constantFrom(...ACCENT_COLORS),
  viewMode: fc.constantFrom(...VIEW_MODES),
  sortMode: fc.constantFrom(...SORT_MODES),
  locale: fc.constantFrom(...LOCALE_SETTINGS),
});

/** Backs up each random library, restores it into an empty database, and passes the outcome to `assertOutcome`. */
function assertRoundTrip(assertOutcome) {
  const property = fc.asyncProperty(libraryArbitrary, settingsArbitrary, async (records, settings) => {
    const source = await createTestServices();
    const target = await createTestServices();
    await source.repository.library.restoreRecords(records, settings);
    const backupText = await createBackupText(source);
    await assertOutcome({ source, target, backupText, report: await restoreContent(target, backupText) });
  });
  return fc.assert(property, { seed: 1, numRuns: 30 });
}

beforeEach(() => {
  jest.useFakeTimers({ now: 5_000 });
});

it('restores any library exactly, with nothing adjusted', async () => {
  await assertRoundTrip(async ({ source, target, report }) => {
    expect(await readSnapshot(target)).toEqual(await readSnapshot(source));
    expect(report.notices).toEqual([]);
  });
});

it('writes the same backup again after a restore', async () => {
  await assertRoundTrip(async ({ target, backupText }) => {
    expect(await createBackupText(target)).toBe(backupText);
  });
});
