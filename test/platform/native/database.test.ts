import { createSampleLibrary } from '../../../dev/sample/createSampleLibrary';
import { openRepository } from '../../../src/data/openRepository';
import { loadNativeServices } from '../nativeModules/loadNativeServices';

async function openItemDatabase() {
  const { openDatabase, sqliteModule } = loadNativeServices();
  const database = await openDatabase();
  await database.executeStatement('CREATE TABLE item (name TEXT UNIQUE)');
  const selectItems = () => database.executeStatement('SELECT name FROM item ORDER BY rowid');
  return { database, connection: sqliteModule.connection, selectItems };
}

describe('openDatabase', () => {
  it('opens the file in a directory that is excluded from iCloud backup', async () => {
    const { openDatabase, fsModule, sqliteModule, documentDirectory } = loadNativeServices();

    await openDatabase();

    expect(fsModule.mkdir).toHaveBeenCalledWith(`${documentDirectory}/database`, {
      NSURLIsExcludedFromBackupKey: true,
    });
    expect(sqliteModule.open).toHaveBeenCalledWith('snipwell.sqlite', 'database');
  });

  it('creates no file when the backup exclusion fails', async () => {
    const { openDatabase, fsModule, sqliteModule } = loadNativeServices();
    fsModule.mkdir.mockRejectedValueOnce(new Error('EPERM'));

    await expect(openDatabase()).rejects.toThrow('EPERM');
    expect(sqliteModule.open).not.toHaveBeenCalled();
  });

  it('resolves one database for concurrent calls', async () => {
    const { openDatabase } = loadNativeServices();

    const [firstDatabase, secondDatabase] = await Promise.all([openDatabase(), openDatabase()]);

    expect(secondDatabase).toBe(firstDatabase);
  });

  it('succeeds on a retry after a failure', async () => {
    const { openDatabase, sqliteModule } = loadNativeServices();
    sqliteModule.open.mockImplementationOnce(() => {
      throw new Error('unable to open database file');
    });
    await expect(openDatabase()).rejects.toThrow('unable to open database file');

    const database = await openDatabase();

    expect(await database.executeStatement('SELECT 1 AS value')).toEqual([{ value: 1 }]);
  });

  it('replaces a native connection that outlived a JavaScript reload', async () => {
    const { openDatabase, sqliteModule } = loadNativeServices();
    sqliteModule.open('snipwell.sqlite');

    const database = await openDatabase();

    expect(await database.executeStatement('SELECT 1 AS value')).toEqual([{ value: 1 }]);
  });
});

describe('executeStatement', () => {
  it('binds parameters and resolves rows keyed by column name', async () => {
    const { database } = await openItemDatabase();

    const rows = await database.executeStatement('SELECT ? AS title, ? AS count, ? AS pinnedAt', ['配置', 3, null]);

    expect(rows).toEqual([{ title: '配置', count: 3, pinnedAt: null }]);
  });

  it('runs after an earlier statement fails', async () => {
    const { database, selectItems } = await openItemDatabase();
    await expect(database.executeStatement('SELECT * FROM missing')).rejects.toThrow('no such table');

    expect(await selectItems()).toEqual([]);
  });
});

describe('runTransaction', () => {
  it('resolves the result of the operation', async () => {
    const { database } = await openItemDatabase();

    const rows = await database.runTransaction(transaction => transaction.executeStatement('SELECT 1 AS value'));

    expect(rows).toEqual([{ value: 1 }]);
  });

  it('commits concurrent transactions in call order', async () => {
    const { database, selectItems } = await openItemDatabase();

    await Promise.all([
      database.runTransaction(async transaction => {
        await transaction.executeStatement("INSERT INTO item VALUES ('a')");
        await transaction.executeStatement("INSERT INTO item VALUES ('b')");
      }),
      database.runTransaction(transaction => transaction.executeStatement("INSERT INTO item VALUES ('c')")),
    ]);

    expect(await selectItems()).toEqual([{ name: 'a' }, { name: 'b' }, { name: 'c' }]);
  });

  it('rethrows the error object of the operation', async () => {
    const { database } = await openItemDatabase();
    const error = new RangeError('tagCount exceeds 20');

    await expect(database.runTransaction(() => Promise.reject(error))).rejects.toBe(error);
  });

  it("rolls back its own statements and not another caller's", async () => {
    const { database, selectItems } = await openItemDatabase();

    await Promise.allSettled([
      database.runTransaction(async transaction => {
        await transaction.executeStatement("INSERT INTO item VALUES ('inside')");
        throw new Error('The operation failed');
      }),
      database.executeStatement("INSERT INTO item VALUES ('outside')"),
    ]);

    expect(await selectItems()).toEqual([{ name: 'outside' }]);
  });

  it('rolls back after a failed COMMIT, before the next queued statement', async () => {
    const { database, connection, selectItems } = await openItemDatabase();
    connection.failOnSql(/^COMMIT/);

    const result = database.runTransaction(transaction =>
      transaction.executeStatement("INSERT INTO item VALUES ('a')"),
    );
    const queuedRows = selectItems();

    await expect(result).rejects.toThrow('database or disk is full');
    expect(await queuedRows).toEqual([]);
  });

  it('reports the statement error when SQLite has already rolled back', async () => {
    const { database, connection } = await openItemDatabase();

    const result = database.runTransaction(transaction => {
      jest
        .spyOn(connection, 'executeStatement')
        .mockRejectedValueOnce(new Error('database or disk is full'))
        .mockRejectedValueOnce(new Error('cannot rollback - no transaction is active'));
      return transaction.executeStatement("INSERT INTO item VALUES ('a')");
    });

    await expect(result).rejects.toThrow('database or disk is full');
  });

  it('rejects a statement after the transaction has ended', async () => {
    const { database } = await openItemDatabase();

    const endedTransaction = await database.runTransaction(async transaction => transaction);

    await expect(endedTransaction.executeStatement('DELETE FROM item')).rejects.toThrow('The transaction ended');
  });
});

it("runs the repository's migrations and an import without a deadlock", async () => {
  const repository = await openRepository(await loadNativeServices().openDatabase());

  const outcome = await repository.library.mergeRecords(createSampleLibrary(Date.UTC(2027, 0, 8)), 'keepStored');

  expect(outcome.addedCount).toBe(40);
});
