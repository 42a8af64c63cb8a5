/// <reference lib="dom.asynciterable" />
import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { executeWasmStatement } from './executeWasmStatement';
import type { StatementRequest, WorkerResponse } from './workerMessages';

declare global {
  /** Only workers have this method, so the DOM types omit it. */
  interface FileSystemFileHandle {
    createSyncAccessHandle(): Promise<{ close(): void }>;
  }
}

const POOL_NAME = 'snipwell';
/** After a reload, the previous page's worker can hold the database for about two more seconds. */
const RELEASE_TIMEOUT_MS = 4_000;
const RETRY_INTERVAL_MS = 25;

function sendResponse(response: WorkerResponse): void {
  postMessage(response);
}

/** Resolves false on timeout. The browser releases the lock when this worker ends. */
function acquireLock(signal: AbortSignal): Promise<boolean> {
  return new Promise(resolve => {
    const holdLock = (): Promise<never> => new Promise(() => resolve(true));
    navigator.locks.request(POOL_NAME, { signal }, holdLock).catch(() => resolve(false));
  });
}

/**
 * An ended worker's file handles can outlive its lock. The pool deletes its whole directory when it fails to open a
 * file, so it must not start before every file is free.
 */
async function waitUntilReleased(handle: FileSystemHandle, signal: AbortSignal): Promise<void> {
  if (handle instanceof FileSystemDirectoryHandle) {
    for await (const childHandle of handle.values()) {
      await waitUntilReleased(childHandle, signal);
    }
  } else if (handle instanceof FileSystemFileHandle) {
    try {
      (await handle.createSyncAccessHandle()).close();
    } catch (error) {
      if (signal.aborted) {
        throw error;
      }
      await new Promise(resolve => setTimeout(resolve, RETRY_INTERVAL_MS));
      await waitUntilReleased(handle, signal);
    }
  }
}

async function serveDatabase(): Promise<void> {
  if (!(await acquireLock(AbortSignal.timeout(RELEASE_TIMEOUT_MS)))) {
    sendResponse({ isInUse: true });
    return;
  }
  await waitUntilReleased(await navigator.storage.getDirectory(), AbortSignal.timeout(RELEASE_TIMEOUT_MS));
  // The library warns that its other OPFS VFS, which is not used here, needs cross-origin isolation.
  Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });
  const sqlite = await initializeSqlite();
  const pool = await sqlite.installOpfsSAHPoolVfs({ name: POOL_NAME });
  const connection = new pool.OpfsSAHPoolDb('/library.sqlite');
  // This VFS always reports a reserved lock, so SQLite never replays a hot rollback journal. WAL recovery does work.
  connection.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL');

  addEventListener('message', ({ data: { sql, parameters } }: MessageEvent<StatementRequest>) => {
    try {
      sendResponse({ rows: executeWasmStatement(sqlite, connection, sql, parameters) });
    } catch (error) {
      sendResponse({ errorMessage: String(error) });
    }
    if (sqlite.capi.sqlite3_txn_state(connection, 'main') === sqlite.capi.SQLITE_TXN_NONE) {
      // The phone deletes its journal after each transaction, so deleted text must not stay in this log either.
      connection.exec('PRAGMA wal_checkpoint(TRUNCATE)');
    }
  });
  sendResponse({ rows: [] });
}

serveDatabase().catch(error => sendResponse({ errorMessage: String(error) }));
