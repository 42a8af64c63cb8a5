import { NewerDatabaseError } from '../../src/data/errors';
import { openRepository } from '../../src/data/openRepository';
import { migrateDatabase } from '../../src/data/schema/migrations';
import { createFakeDatabase } from '../fakes/createFakeDatabase';
import { createSnippet, listTitles, readLibrary } from './repositoryHelpers';

let database;

function readFile() {
  return Buffer.from(database.exportBytes()).toString('base64');
}

function applyMigrations(migrations) {
  return database.runTransaction(transaction => migrateDatabase(transaction, migrations));
}

beforeEach(() => {
  database = createFakeDatabase();
});

it('creates no data at the first launch', async () => {
  const repository = await openRepository(database);
  expect(await readLibrary(repository)).toEqual({ snippets: [], collections: [], tags: [], categories: [] });
});

it('does not modify a current database', async () => {
  await createSnippet(await openRepository(database));
  const originalFile = readFile();

  const repository = await openRepository(database);

  expect(await listTitles(repository)).toEqual(['Greeting']);
  expect(readFile()).toBe(originalFile);
});

it('rejects a database from a newer version and leaves its file untouched', async () => {
  await createSnippet(await openRepository(database));
  await database.executeStatement('PRAGMA user_version = 99');
  const originalFile = readFile();

  await expect(openRepository(database)).rejects.toBeInstanceOf(NewerDatabaseError);
  expect(readFile()).toBe(originalFile);
});

it('opens on a retry after the first migration failed', async () => {
  database.failOnSql(/CREATE TABLE draft/);
  await expect(openRepository(database)).rejects.toThrow('SQLITE_FULL');
  database.clearFailure();

  expect(await listTitles(await openRepository(database))).toEqual([]);
});

it('applies only the pending migrations, in order', async () => {
  const migrations = [
    ['CREATE TABLE item (value)'],
    ['INSERT INTO item VALUES (2)'],
    ['UPDATE item SET value = value * 3'],
  ];
  await applyMigrations(migrations.slice(0, 1));
  await applyMigrations(migrations);
  await applyMigrations(migrations);

  expect(await database.executeStatement('SELECT value FROM item')).toEqual([{ value: 6 }]);
});

it('leaves the file untouched when a later migration fails', async () => {
  const migrations = [['CREATE TABLE item (value)'], ['INSERT INTO item VALUES (2)'], ['DROP TABLE missing']];
  await applyMigrations(migrations.slice(0, 1));
  const originalFile = readFile();

  await expect(applyMigrations(migrations)).rejects.toThrow('no such table');
  expect(readFile()).toBe(originalFile);
});
