export interface DeviceInfo {
  /** Model, OS and app version in printable ASCII, as an HTTP header value requires. */
  getDeviceDescription(): string;
  getAppVersion(): string;
  /** BCP 47 tag, such as "pt-BR". */
  getLanguageTag(): string;
  /** ISO 3166-1 alpha-2 code, such as "BR". */
  getCountryCode(): string;
  /** IANA name, such as "America/Sao_Paulo". */
  getTimeZone(): string;
}
