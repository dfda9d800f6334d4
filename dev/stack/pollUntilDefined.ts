import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Calls `readValue` until it resolves to a value other than undefined, or `timeoutMs` elapses. */
export async function pollUntilDefined<Value>(
  description: string,
  timeoutMs: number,
  readValue: () => Promise<Value | undefined>,
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await readValue();
    if (value !== undefined) {
      return value;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
}
