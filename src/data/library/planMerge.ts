import { replaceLoneSurrogates } from '../../domain/codePoints';
import type { SnippetRecord } from '../../domain/libraryRecords';
import type { StatementExecutor } from '../database';
import type { MergeOutcome, MergeStrategy } from '../repository';
import { BOUND_IDS, executeForIds } from '../statements';

interface MergePlan {
  addedRecords: SnippetRecord[];
  updatedRecords: SnippetRecord[];
  outcome: MergeOutcome;
}

/** A missing time is older than any other. */
function isNewer(updatedAt: number | null, otherUpdatedAt: number | null): boolean {
  return (updatedAt ?? -Infinity) > (otherUpdatedAt ?? -Infinity);
}

function selectNewestRecords(records: SnippetRecord[]): Map<string, SnippetRecord> {
  const recordsById = new Map<string, SnippetRecord>();
  for (const record of records) {
    const id = replaceLoneSurrogates(record.id);
    const previousRecord = recordsById.get(id);
    if (!previousRecord || isNewer(record.updatedAt, previousRecord.updatedAt)) {
      recordsById.set(id, { ...record, id });
    }
  }
  return recordsById;
}

/** Decides, without writing, which of `records` are added, which replace a stored snippet and which are skipped. */
export async function planMerge(
  transaction: StatementExecutor,
  records: SnippetRecord[],
  strategy: MergeStrategy,
): Promise<MergePlan> {
  const unmatchedRecordsById = selectNewestRecords(records);
  const storedRows = await executeForIds<{ id: string; updatedAt: number }>(
    transaction,
    `SELECT id, updated_at AS updatedAt FROM snippet WHERE id IN ${BOUND_IDS}`,
    [...unmatchedRecordsById.keys()],
  );

  const updatedRecords: SnippetRecord[] = [];
  for (const { id, updatedAt } of storedRows) {
    const record = unmatchedRecordsById.get(id);
    if (record && strategy === 'replaceWithNewer' && isNewer(record.updatedAt, updatedAt)) {
      updatedRecords.push(record);
    }
    unmatchedRecordsById.delete(id);
  }

  const addedRecords = [...unmatchedRecordsById.values()];
  const outcome = {
    addedCount: addedRecords.length,
    updatedCount: updatedRecords.length,
    skippedCount: records.length - addedRecords.length - updatedRecords.length,
  };
  return { addedRecords, updatedRecords, outcome };
}
