import { getMillisecondsUntilMidnight } from '../../domain/dates';
import { getCorrectedTime, selectTimeZone } from '../selectors/scope';
import { clockTicked } from '../slices/snapshot';
import type { SyncContext } from './syncContext';

/** Waking at least hourly absorbs a daylight saving shift before midnight. */
const MAX_DELAY_MS = 3_600_000;

/** Advances the store's date at the company's midnight. */
export function createDateTimer({ dispatch, getState, signal }: SyncContext) {
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Updates the date now and schedules the next update. */
  function restart(): void {
    clearTimeout(timer);
    if (signal.aborted) {
      return;
    }
    const now = getCorrectedTime(getState());
    dispatch(clockTicked(now));
    const delay = getMillisecondsUntilMidnight(now, selectTimeZone(getState()));
    timer = setTimeout(restart, Math.min(delay, MAX_DELAY_MS));
  }

  return { restart, stop: () => clearTimeout(timer) };
}
