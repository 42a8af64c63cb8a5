const WRITE_DELAY_MS = 500;

export interface DraftWriter {
  /** Writes within `WRITE_DELAY_MS`. Later calls do not postpone that, so continuous typing is stored too. */
  scheduleWrite(): void;
  /** Starts a scheduled write now, or repeats one that failed. */
  flushWrite(): void;
  /** Cancels a scheduled write, and starts no other until `resumeWrites`. */
  suspendWrites(): void;
  resumeWrites(): void;
}

/** Of consecutive failures of `writeDraft`, only the first calls `onError`. */
export function createDraftWriter(writeDraft: () => Promise<void>, onError: () => void): DraftWriter {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isSuspended = false;
  let hasFailed = false;

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  async function flushWrite(): Promise<void> {
    const isWriteNeeded = timer !== undefined || hasFailed;
    cancelTimer();
    if (isSuspended || !isWriteNeeded) {
      return;
    }
    try {
      await writeDraft();
      hasFailed = false;
    } catch {
      if (!hasFailed) {
        onError();
      }
      hasFailed = true;
    }
  }

  return {
    flushWrite,
    scheduleWrite: () => {
      timer ??= setTimeout(flushWrite, WRITE_DELAY_MS);
    },
    suspendWrites: () => {
      cancelTimer();
      isSuspended = true;
    },
    resumeWrites: () => {
      isSuspended = false;
    },
  };
}
