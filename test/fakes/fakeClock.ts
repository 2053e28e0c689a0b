/** Time stands still until `advance`. Callbacks without a delay run by themselves. */
export function createFakeClock(startTime) {
  let nowMs = new Date(startTime).getTime();
  const timers = new Set();
  return {
    getNow: () => new Date(nowMs),
    schedule(callback, delayMs) {
      if (delayMs === 0) {
        const immediate = setImmediate(callback);
        return () => clearImmediate(immediate);
      }
      const timer = { callback, remainingMs: delayMs };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance(durationMs) {
      nowMs += durationMs;
      for (const timer of [...timers]) {
        timer.remainingMs -= durationMs;
        if (timer.remainingMs <= 0 && timers.delete(timer)) {
          timer.callback();
        }
      }
    },
    /** Changes the wall clock without firing timers. */
    setNow(time) {
      nowMs = new Date(time).getTime();
    },
  };
}
