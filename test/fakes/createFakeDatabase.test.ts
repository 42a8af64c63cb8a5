import { createFakeDatabase } from './createFakeDatabase';

let database;

beforeEach(async () => {
  database = createFakeDatabase();
  await database.executeStatement('CREATE TABLE item (value)');
});

it.each([
  ['several statements in one string', 'SELECT 1; SELECT 2', [], 'exactly one statement'],
  ['an undefined parameter', 'SELECT ?', [undefined], 'parameters[0] is undefined'],
  ['a missing parameter', 'SELECT ?, ?', [1], 'Expected 2 parameters, received 1'],
])('rejects %s', async (_description, sql, parameters, expected) => {
  await expect(database.executeStatement(sql, parameters)).rejects.toThrow(expected);
});

it.each([
  ['a\0b', 'a'],
  ['\uD83Da', '\uFFFDa'],
  ['\uFEFFa', '\uFEFFa'],
])('reads the text %j back as %j, as the phone does', async (text, expected) => {
  expect(await database.executeStatement('SELECT ? AS text', [text])).toEqual([{ text: expected }]);
});

it('queues a call behind an open transaction', async () => {
  const transactionPromise = database.runTransaction(async transaction => {
    await transaction.executeStatement('INSERT INTO item VALUES (1)');
    await transaction.executeStatement('INSERT INTO item VALUES (2)');
  });

  expect(await database.executeStatement('SELECT count(*) AS rowCount FROM item')).toEqual([{ rowCount: 2 }]);
  await transactionPromise;
});
