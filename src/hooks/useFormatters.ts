import { format, isSameYear, parseISO } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { ptBR } from 'date-fns/locale/pt-BR';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getWallClockDate, type Timestamp } from '../domain/dates';
import { resolveLanguage, type Language } from '../i18n';

const DATE_LOCALES = { en: enUS, 'pt-BR': ptBR };
const DATE_PATTERN = 'd MMM yyyy';
const SHORT_DATE_PATTERN = 'd MMM';
const TIME_PATTERN = 'HH:mm';
const AVERAGE_DAYS_PER_MONTH = 30.44;
/** Largest day count that a due phrase states in days; larger counts are rounded to months. */
const MAX_EXACT_DAY_COUNT = 90;

function createFormatters(language: Language, t: TFunction<'domain'>) {
  const locale = DATE_LOCALES[language];
  const numberFormat = new Intl.NumberFormat(language);

  const createTimestampFormatter = (pattern: string) => (timestamp: Timestamp, timeZone: string) =>
    format(getWallClockDate(timestamp, timeZone), pattern, { locale });

  function formatDuePhrase(daysUntilDue: number): string {
    if (daysUntilDue === 0) {
      return t('due.today');
    }
    const isOverdue = daysUntilDue < 0;
    const dayCount = Math.abs(daysUntilDue);
    if (dayCount <= MAX_EXACT_DAY_COUNT) {
      return t(isOverdue ? 'due.overdueDays' : 'due.inDays', { count: dayCount });
    }
    const monthCount = Math.round(dayCount / AVERAGE_DAYS_PER_MONTH);
    return t(isOverdue ? 'due.overdueMonths' : 'due.inMonths', { count: monthCount });
  }

  return {
    /** Formats a YYYY-MM-DD `date` as "7 Dec 2026". */
    formatDate: (date: string) => format(parseISO(date), DATE_PATTERN, { locale }),
    /** Formats a YYYY-MM-DD `date` as "7 Dec", with the year unless it is the year of `today`. */
    formatShortDate: (date: string, today: string) => {
      const parsedDate = parseISO(date);
      const pattern = isSameYear(parsedDate, parseISO(today)) ? SHORT_DATE_PATTERN : DATE_PATTERN;
      return format(parsedDate, pattern, { locale });
    },
    /** Formats `timestamp` in the IANA `timeZone` as "11 Jan 2027, 09:41". */
    formatTimestamp: createTimestampFormatter(`${DATE_PATTERN}, ${TIME_PATTERN}`),
    /** Formats `timestamp` in the IANA `timeZone` as "11 Jan 2027". */
    formatTimestampDate: createTimestampFormatter(DATE_PATTERN),
    /** Formats `timestamp` in the IANA `timeZone` as "09:41". */
    formatTime: createTimestampFormatter(TIME_PATTERN),
    formatNumber: (value: number) => numberFormat.format(value),
    /** Formats `daysUntilDue`, negative when overdue, as "5 days overdue" or "In 18 days". */
    formatDuePhrase,
    /** `formatDuePhrase` in lower case, for use after other text. */
    formatInlineDuePhrase: (daysUntilDue: number) => formatDuePhrase(daysUntilDue).toLowerCase(),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

/** Returns date, number and due phrase formatters for the active language. */
export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation('domain');
  return useMemo(() => createFormatters(resolveLanguage(i18n.language), t), [i18n.language, t]);
}
