import fc from 'fast-check';
import { formatNotice, formatRefusal } from '../../../../src/features/backup/operations/formatImportProblems';
import { applyRestore } from '../../../../src/features/backup/operations/restoreLibrary';
import { FileRefusedError } from '../../../../src/formats/fileProblem';
import { en } from '../../../../src/i18n/en';
import { SAMPLE_FILES } from '../../../formats/sampleFiles';
import { createTestServices } from '../../../support/createTestServices';
import { createBackupText, importDocuments, inspectContent } from './operationHelpers';

const RUN_PARAMETERS = { seed: 1, numRuns: 150 };
const VALUE_PATTERN = /"(?:[^"\\]|\\.)*"|\[[^[\]]*\]|\w+/g;
const REPLACEMENT_VALUES = [
  ...['null', 'true', '-1', '0.5', '1e999', '9007199254740993', '[]', '{}', '[null]', '[[{}]]', '{"toString":1}'],
  ...['""', '" "', '"__proto__"', '"\\u0000"', '"\\ud800"', '"${1:"', `"${'İ😀 '.repeat(900)}"`],
];

function replaceValue(text, randomIndex, replacement) {
  const matches = [...text.matchAll(VALUE_PATTERN)];
  const match = matches[randomIndex % matches.length];
  return text.slice(0, match.index) + replacement + text.slice(match.index + match[0].length);
}

function spliceBytes(text, randomIndex, deletedCount, insertedBytes) {
  const bytes = Buffer.from(text);
  const offset = randomIndex % bytes.length;
  return Buffer.concat([bytes.subarray(0, offset), insertedBytes, bytes.subarray(offset + deletedCount)]);
}

function createMutationArbitrary(text) {
  const randomIndex = fc.noBias(fc.nat());
  const valueMutation = fc.tuple(randomIndex, fc.constantFrom(...REPLACEMENT_VALUES));
  const byteMutation = fc.tuple(randomIndex, fc.nat(40), fc.uint8Array({ maxLength: 2 }));
  return fc.oneof(
    { weight: 3, arbitrary: valueMutation.map(mutation => replaceValue(text, ...mutation)) },
    { weight: 1, arbitrary: byteMutation.map(mutation => spliceBytes(text, ...mutation)) },
  );
}

/** Resolves the lines that the user would see. It rejects with any error but a refusal. */
async function listMessages(operation) {
  try {
    const { notices } = await operation;
    return notices.flatMap(notice => Object.values(formatNotice(notice, en)));
  } catch (error) {
    if (error instanceof FileRefusedError) {
      return Object.values(formatRefusal(error.problem, en));
    }
    throw error;
  }
}

async function restoreIfValid(services, content) {
  const { restorePlan, importPlan } = await inspectContent(services, content);
  return restorePlan ? applyRestore(services, restorePlan) : importPlan;
}

it.each(Object.entries(SAMPLE_FILES))(
  'imports or refuses each mutation of the %s sample, and the library stays restorable',
  async (_key, { source, name, text }) => {
    const services = await createTestServices();
    await fc.assert(
      fc.asyncProperty(createMutationArbitrary(text), async content => {
        expect(await listMessages(importDocuments(services, source, { name, content }))).not.toContain('');
      }),
      RUN_PARAMETERS,
    );
    expect((await inspectContent(services, await createBackupText(services))).restorePlan.notices).toEqual([]);
  },
);

it('restores or refuses each mutation of a backup', async () => {
  const services = await createTestServices();
  await fc.assert(
    fc.asyncProperty(createMutationArbitrary(SAMPLE_FILES.backup.text), async content => {
      expect(await listMessages(restoreIfValid(services, content))).not.toContain('');
    }),
    RUN_PARAMETERS,
  );
});
