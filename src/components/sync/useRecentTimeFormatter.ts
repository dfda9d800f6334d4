import { getCalendarDate } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { selectTimeZone, selectToday, useAppSelector } from '../../store';

/** Returns a function that formats a timestamp as "09:41", with its date unless that is today. */
export function useRecentTimeFormatter() {
  const { formatTime, formatTimestamp } = useFormatters();
  const timeZone = useAppSelector(selectTimeZone);
  const today = useAppSelector(selectToday);
  return (timestamp: string) => {
    const isToday = getCalendarDate(timestamp, timeZone) === today;
    return (isToday ? formatTime : formatTimestamp)(timestamp, timeZone);
  };
}
