import { getCalendars, getLocales } from 'expo-localization';

import type { Locale } from './types';

export const locale: Locale = {
  getDeviceLocale() {
    const locales = getLocales();
    const [{ regionCode, measurementSystem, temperatureUnit }] = locales;
    const [{ timeZone, uses24hourClock }] = getCalendars();
    return {
      languageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
      regionCode,
      measurementSystem,
      temperatureUnit,
      timeZone,
      uses24HourClock: uses24hourClock,
    };
  },
};
