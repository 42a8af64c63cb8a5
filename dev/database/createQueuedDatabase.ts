import type { Database, StatementExecutor } from '../../src/data/database';
import { createTaskQueue } from '../../src/data/taskQueue';

/** Puts `connection` behind one FIFO queue, in which a transaction is a single task, as on the phone. */
export function createQueuedDatabase(connection: StatementExecutor): Database {
  const enqueueTask = createTaskQueue();
  return {
    executeStatement: (sql, parameters) => enqueueTask(() => connection.executeStatement(sql, parameters)),

    runTransaction: operation =>
      enqueueTask(async () => {
        await connection.executeStatement('BEGIN');
        try {
          const result = await operation(connection);
          await connection.executeStatement('COMMIT');
          return result;
        } catch (error) {
          // ROLLBACK fails when SQLite has already rolled back, and that failure must not hide `error`.
          await Promise.allSettled([connection.executeStatement('ROLLBACK')]);
          throw error;
        }
      }),
  };
}
