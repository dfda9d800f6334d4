import { useMemo } from 'react';

import { getTimestampForDate } from '../domain/dates';
import type { CalendarDate } from '../domain/types';
import { getCorrectedTime, selectTimeZone, useAppStore } from '../store';

export interface Clock {
  /** Returns the current ISO timestamp. */
  getCurrentTimestamp(): string;
  /**
   * Returns the ISO timestamp to record for a date chosen in a form, no earlier than
   * `minimumTimestamp`. A return passes its line's `deliveredAt`. A null `date` means that the
   * user kept the default, which is the current time even after midnight has passed.
   */
  getTimestampForDate(date: CalendarDate | null, minimumTimestamp?: string): string;
}

/** Returns the device's clock corrected by the last known offset from the server's. */
export function useClock(): Clock {
  const store = useAppStore();
  return useMemo(
    () => ({
      getCurrentTimestamp: () => new Date(getCorrectedTime(store.getState())).toISOString(),
      getTimestampForDate(date, minimumTimestamp) {
        const state = store.getState();
        const now = getCorrectedTime(state);
        const timestamp =
          date === null
            ? new Date(now).toISOString()
            : getTimestampForDate(date, selectTimeZone(state), now);
        return minimumTimestamp && Date.parse(timestamp) <= Date.parse(minimumTimestamp)
          ? minimumTimestamp
          : timestamp;
      },
    }),
    [store],
  );
}
