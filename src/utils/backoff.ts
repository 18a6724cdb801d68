const BASE_DELAY_MS = 1000;

/** Returns an exponential delay with jitter, between half of its ceiling and the ceiling. */
export function getBackoffDelayMs(failureCount: number, maxDelayMs: number): number {
  const ceilingMs = Math.min(maxDelayMs, BASE_DELAY_MS * 2 ** failureCount);
  return (ceilingMs * (1 + Math.random())) / 2;
}
