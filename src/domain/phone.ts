import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/max';

/** Returns `text` as E.164, or null when it is invalid. A national number is read in `country`. */
export function parsePhone(text: string, country: string): string | null {
  const phone = parsePhoneNumberFromString(text, {
    defaultCountry: isSupportedCountry(country) ? country : undefined,
    extract: false,
  });
  return phone?.isValid() ? phone.number : null;
}

/** Formats `e164Number` nationally when it belongs to `country`, otherwise internationally. */
export function formatPhone(e164Number: string, country: string): string {
  const phone = parsePhoneNumberFromString(e164Number);
  return phone?.format(phone.country === country ? 'NATIONAL' : 'INTERNATIONAL') ?? e164Number;
}
