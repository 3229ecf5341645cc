const FIRST_RETRY_MS = 1000;

/** Doubles with each failure. The jitter keeps devices from all returning at once after an outage. */
export const retryDelayMs = (failures: number, longestMs: number): number =>
  Math.min(longestMs, FIRST_RETRY_MS * 2 ** failures) * (0.5 + Math.random() / 2);
