/** Doubles per failure from `initialMs` up to `maxMs`. The jitter spreads the retries of many devices. */
export function getBackoffDelay(
  failureCount: number,
  { initialMs, maxMs }: { initialMs: number; maxMs: number },
): number {
  const ceiling = Math.min(maxMs, initialMs * 2 ** (failureCount - 1));
  return ceiling * (0.5 + Math.random() / 2);
}
