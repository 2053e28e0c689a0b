export interface Clock {
  getNow: () => Date;
  /** Returns a function that cancels the callback. */
  schedule: (callback: () => void, delayMs: number) => () => void;
}

export const systemClock: Clock = {
  getNow: () => new Date(),
  schedule(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
