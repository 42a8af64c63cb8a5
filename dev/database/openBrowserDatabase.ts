import type { Database, SqlValue } from '../../src/data/database';
import { createQueuedDatabase } from '../../src/platform/createQueuedDatabase';
import type { StatementRequest, WorkerResponse } from './workerMessages';

export class DatabaseInUseError extends Error {
  constructor() {
    super('Another tab of this origin holds the OPFS database');
  }
}

let databasePromise: Promise<Database> | null = null;

async function connectToWorker(worker: Worker): Promise<Database> {
  const responseListeners: ((response: WorkerResponse) => void)[] = [];
  worker.onmessage = ({ data }: MessageEvent<WorkerResponse>) => responseListeners.shift()?.(data);

  async function receiveRows<Row>(): Promise<Row[]> {
    const response = await new Promise<WorkerResponse>(resolve => responseListeners.push(resolve));
    if ('rows' in response) {
      return response.rows as Row[];
    }
    throw 'isInUse' in response ? new DatabaseInUseError() : new Error(response.errorMessage);
  }

  await new Promise((resolve, reject) => {
    worker.onerror = event => reject(new Error(`The database worker failed to load: ${event.message}`));
    receiveRows().then(resolve, reject);
  });
  return createQueuedDatabase({
    executeStatement: <Row>(sql: string, parameters?: SqlValue[]) => {
      worker.postMessage({ sql, parameters } satisfies StatementRequest);
      return receiveRows<Row>();
    },
  });
}

/** Opens the page's one connection to the database in OPFS. Rejects with `DatabaseInUseError` in a second tab. */
export function openBrowserDatabase(): Promise<Database> {
  if (databasePromise === null) {
    const worker = new Worker(new URL('./databaseWorker.ts', import.meta.url), { type: 'module' });
    databasePromise = connectToWorker(worker).catch(error => {
      worker.terminate();
      databasePromise = null;
      throw error;
    });
  }
  return databasePromise;
}
