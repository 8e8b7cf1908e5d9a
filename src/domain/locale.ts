import type { DistanceUnit } from './units';

export interface DeviceLocale {
  /** BCP 47, such as `de-DE`. */
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
  decimalMark: '.' | ',';
  /** 0 is Sunday. */
  firstWeekday: number;
  /** Null follows `languageTag`. */
  uses24HourClock: boolean | null;
}

/** The regions whose road signs are in miles. */
const MILE_REGIONS = new Set(['US', 'GB', 'IM', 'JE', 'GG', 'LR', 'MM']);

export function getRegionalDistanceUnit({ regionCode }: DeviceLocale): DistanceUnit {
  return regionCode !== null && MILE_REGIONS.has(regionCode) ? 'mi' : 'km';
}
