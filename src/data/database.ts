export type SqlValue = string | number | null;

export interface StatementExecutor {
  /** Runs exactly one SQL statement and resolves its rows, keyed by column name. */
  executeStatement<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** One SQLite connection with one FIFO queue. */
export interface Database extends StatementExecutor {
  /**
   * Commits when `operation` resolves. Rolls back and rethrows the original error when it rejects.
   * Inside `operation`, use only `transaction`: a call on the database waits for the transaction and deadlocks.
   */
  runTransaction<Result>(operation: (transaction: StatementExecutor) => Promise<Result>): Promise<Result>;
}
