import { expect, test } from '@jest/globals';

import { createDefaultSettings } from './settings';
import { METRIC_LOCALE } from '../../dev/testing/device';

test.each([
  [
    { measurementSystem: 'us', temperatureUnit: 'fahrenheit' },
    { pressureUnit: 'psi', weightUnit: 'lb', tempUnit: 'F' },
  ],
  [{ measurementSystem: 'uk' }, { pressureUnit: 'psi', weightUnit: 'kg', tempUnit: 'C' }],
  [
    { measurementSystem: null, temperatureUnit: null },
    { pressureUnit: 'bar', weightUnit: 'kg', tempUnit: 'C' },
  ],
  [{ languageCodes: ['ca', 'es', 'en'] }, { language: 'es' }],
  [{ languageCodes: ['ja'] }, { language: 'en' }],
  [{ regionCode: 'NZ' }, { hemisphere: 'south' }],
])('the locale %j gives %j', (locale, expectedSettings) => {
  expect(createDefaultSettings({ ...METRIC_LOCALE, ...locale })).toMatchObject(expectedSettings);
});
