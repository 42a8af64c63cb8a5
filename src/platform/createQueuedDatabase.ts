import type { Database, StatementExecutor } from '../data/database';
import { createTaskQueue } from '../data/taskQueue';

async function executeTransaction<Result>(
  connection: StatementExecutor,
  operation: (transaction: StatementExecutor) => Promise<Result>,
): Promise<Result> {
  let isActive = true;
  const transaction: StatementExecutor = {
    async executeStatement(sql, parameters) {
      if (!isActive) {
        throw new Error(`The transaction ended before this statement: ${sql}`);
      }
      return connection.executeStatement(sql, parameters);
    },
  };

  await connection.executeStatement('BEGIN');
  try {
    const result = await operation(transaction).finally(() => {
      isActive = false;
    });
    await connection.executeStatement('COMMIT');
    return result;
  } catch (error) {
    // After errors such as SQLITE_FULL, SQLite has already rolled back. ROLLBACK then fails and must not hide `error`.
    await Promise.allSettled([connection.executeStatement('ROLLBACK')]);
    throw error;
  }
}

/** Adds transactions to `connection`, with a FIFO queue that keeps other callers' statements out of them. */
export function createQueuedDatabase(connection: StatementExecutor): Database {
  const enqueueTask = createTaskQueue();
  return {
    executeStatement: (sql, parameters) => enqueueTask(() => connection.executeStatement(sql, parameters)),
    runTransaction: operation => enqueueTask(() => executeTransaction(connection, operation)),
  };
}
