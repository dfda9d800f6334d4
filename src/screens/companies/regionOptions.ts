import { getAllCountries, getCountry, getTimezone } from 'countries-and-timezones';
import { getName, registerLocale } from 'i18n-iso-countries';
import englishCountries from 'i18n-iso-countries/langs/en.json';
import portugueseCountries from 'i18n-iso-countries/langs/pt.json';

import type { SelectOption } from '../../components/ui';
import { compareText, normalizeSearchText } from '../../domain/search';
import type { Locale } from '../../domain/types';

registerLocale(englishCountries);
registerLocale(portugueseCountries);

export function getCountryOptions(language: Locale): SelectOption<string>[] {
  return Object.values(getAllCountries())
    .map(({ id, name }) => ({
      value: id,
      label: getName(id, language === 'pt-BR' ? 'pt' : 'en') ?? name,
    }))
    .sort((first, second) =>
      compareText(normalizeSearchText(first.label), normalizeSearchText(second.label)),
    );
}

export function getCountryTimeZones(countryCode: string): string[] {
  return getCountry(countryCode)?.timezones ?? [];
}

/** Lists the zones of `countryCode` and `selectedTimeZone`, which may belong to another country. */
export function getTimeZoneOptions(
  countryCode: string,
  selectedTimeZone: string,
): SelectOption<string>[] {
  return [...new Set([selectedTimeZone, ...getCountryTimeZones(countryCode)])].map(timeZone => {
    const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
    const offset = getTimezone(timeZone)?.utcOffsetStr;
    return { value: timeZone, label: offset ? `${city} (UTC${offset})` : city };
  });
}
