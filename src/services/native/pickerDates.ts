import { endOfDay, lightFormat, parseISO } from 'date-fns';

import type { DatePickerProps } from '../DatePicker';

// The native pickers take instants and show them in the device's time zone. Parsing and formatting
// in that same zone keeps the calendar date; `new Date(text)` and `toISOString` would use UTC.

export function parsePickerDates({ value, minimumDate, maximumDate }: DatePickerProps) {
  return {
    value: parseISO(value),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? endOfDay(parseISO(maximumDate)) : undefined,
  };
}

export function formatPickerDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}
