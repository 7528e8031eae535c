export interface DeviceLocale {
  /** The BCP 47 tag that dates and numbers follow, such as `en-GB`. */
  readonly languageTag: string;
  /** ISO 639 codes in the user's order of preference. */
  readonly preferredLanguageCodes: readonly string[];
  readonly regionCode: string | null;
  readonly currencyCode: string | null;
  readonly decimalSeparator: string;
}
