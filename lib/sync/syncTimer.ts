export interface SyncTimer {
  /** Runs the callback within `delayMs`. An earlier scheduled run is kept; a later one is advanced. */
  schedule(delayMs: number): void;
  isScheduled(): boolean;
  /** A timer starts disabled. While disabled it ignores `schedule`. */
  setEnabled(isEnabled: boolean): void;
}

export function createSyncTimer(callback: () => unknown): SyncTimer {
  let isTimerEnabled = false;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let dueAt = Infinity;

  function cancelRun(): void {
    clearTimeout(timeoutId);
    dueAt = Infinity;
  }

  return {
    schedule(delayMs) {
      const requestedDueAt = Date.now() + delayMs;
      if (!isTimerEnabled || requestedDueAt >= dueAt) return;
      cancelRun();
      dueAt = requestedDueAt;
      timeoutId = setTimeout(() => {
        cancelRun();
        callback();
      }, delayMs);
    },
    isScheduled: () => dueAt !== Infinity,
    setEnabled(isEnabled) {
      isTimerEnabled = isEnabled;
      cancelRun();
    },
  };
}
