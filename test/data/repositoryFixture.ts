import type { Repository } from '../../src/data/repository';
import { createFakeDatabase, type FakeDatabase } from '../fakes/createFakeDatabase';
import { createFakeRepository } from '../fakes/createFakeRepository';

export let database: FakeDatabase;
export let repository: Repository;

// Every test of a file that imports this module starts with an empty library, at the timestamp 1,000.
beforeEach(async () => {
  jest.useFakeTimers({ now: 1_000 });
  database = createFakeDatabase();
  repository = await createFakeRepository(database);
});
