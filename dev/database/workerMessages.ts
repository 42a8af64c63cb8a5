import type { SqlValue } from '../../src/data/database';

export interface StatementRequest {
  sql: string;
  parameters?: SqlValue[];
}

/** The worker sends one response when it has opened the database, then one per request, in order. */
export type WorkerResponse = { rows: unknown[] } | { errorMessage: string } | { isInUse: true };
