import { getCalendars, getLocales } from 'expo-localization';

export interface DeviceLocale {
  languageTag: string;
  regionCode: string | null;
  decimalSeparator: string;
  timeZone: string;
  /** 0 is Sunday. */
  firstWeekday: number;
  uses24HourClock: boolean;
}

/** Reads the system's settings, because Hermes keeps its start-up time zone after travel. */
export function getExpoDeviceLocale(): DeviceLocale {
  const [{ languageTag, regionCode, decimalSeparator }] = getLocales();
  const [{ timeZone, firstWeekday, uses24hourClock }] = getCalendars();
  return {
    languageTag,
    regionCode,
    decimalSeparator: decimalSeparator ?? '.',
    timeZone: timeZone ?? 'UTC',
    // expo-localization numbers Sunday as 1.
    firstWeekday: firstWeekday === null ? 1 : firstWeekday - 1,
    uses24HourClock: uses24hourClock ?? false,
  };
}
