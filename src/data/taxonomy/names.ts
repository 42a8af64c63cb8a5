import { getNameKey } from '../../domain/nameKey';
import { validateName } from '../../domain/validation';
import { assertValid, ValidationError } from '../../domain/validationProblem';
import type { StatementExecutor } from '../database';

let nameCollator: Intl.Collator | undefined;

/** Sorts `items` in place, in the device's locale. */
export function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  const collator = (nameCollator ??= new Intl.Collator(undefined, { numeric: true }));
  return items.sort((left, right) => collator.compare(left.name, right.name));
}

/** Rejects with `ValidationError` when `name` is invalid or belongs to a row of `table` other than `ownerId`. */
export async function assertNameAvailable(
  transaction: StatementExecutor,
  table: 'category' | 'collection',
  name: string,
  ownerId: string | null,
): Promise<void> {
  assertValid(validateName(name));
  const [conflictingRow] = await transaction.executeStatement<{ name: string }>(
    `SELECT name FROM ${table} WHERE name_key = ? AND id IS NOT ?`,
    [getNameKey(name), ownerId],
  );
  if (conflictingRow) {
    throw new ValidationError({ code: 'nameTaken', params: { name: conflictingRow.name } });
  }
}
