export const PRESSURE_UNITS = ['bar', 'psi'] as const;
export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export const TEMPERATURE_UNITS = ['C', 'F'] as const;
export const LANGUAGES = ['en', 'de', 'es', 'fr'] as const;
export const HEMISPHERES = ['north', 'south'] as const;

export type PressureUnit = (typeof PRESSURE_UNITS)[number];
export type WeightUnit = (typeof WEIGHT_UNITS)[number];
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];
export type Language = (typeof LANGUAGES)[number];
export type Hemisphere = (typeof HEMISPHERES)[number];

export interface Settings {
  pressureUnit: PressureUnit;
  weightUnit: WeightUnit;
  tempUnit: TemperatureUnit;
  language: Language;
  hemisphere: Hemisphere;
  activeProfileId: string | null;
}

export interface DeviceLocale {
  /** ISO 639 codes, most preferred first. */
  languageCodes: string[];
  regionCode: string | null;
  measurementSystem: 'metric' | 'us' | 'uk' | null;
  temperatureUnit: 'celsius' | 'fahrenheit' | null;
  timeZone: string | null;
  uses24HourClock: boolean | null;
}

/** ISO 3166 regions whose cold season is April to September. */
const SOUTHERN_REGIONS = 'AR AU BO BR BW CL LS MG MW MZ NA NZ PE PY SZ UY ZA ZM ZW'.split(' ');

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

export function createDefaultSettings(locale: DeviceLocale): Settings {
  const { measurementSystem } = locale;
  return {
    pressureUnit: measurementSystem === 'us' || measurementSystem === 'uk' ? 'psi' : 'bar',
    weightUnit: measurementSystem === 'us' ? 'lb' : 'kg',
    tempUnit: locale.temperatureUnit === 'fahrenheit' ? 'F' : 'C',
    language: locale.languageCodes.find(isLanguage) ?? 'en',
    hemisphere: SOUTHERN_REGIONS.includes(locale.regionCode ?? '') ? 'south' : 'north',
    activeProfileId: null,
  };
}
