import type { Database } from '../../src/data/database';
import { openRepository } from '../../src/data/openRepository';
import type { Repository } from '../../src/data/repository';
import { createFakeDatabase } from './createFakeDatabase';

/** The real repository on an in-memory database. Pass `database` to count or fail its statements. */
export function createFakeRepository(database: Database = createFakeDatabase()): Promise<Repository> {
  return openRepository(database);
}
