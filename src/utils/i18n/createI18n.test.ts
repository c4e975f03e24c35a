import { expect, jest, test } from '@jest/globals';

import { createI18n } from './createI18n';

/** Replaces each text with its sorted placeholder names. */
function getStructure(value) {
  if (typeof value === 'string') return (value.match(/\{\{\w+\}\}/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [key, getStructure(child)]),
  );
}

test.each(['de', 'es', 'fr'])('%s has the keys and placeholders of English', (language) => {
  const i18n = createI18n('en');
  expect(getStructure(i18n.getResourceBundle(language, 'translation'))).toEqual(
    getStructure(i18n.getResourceBundle('en', 'translation')),
  );
});

test('plurals work without a built-in Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  try {
    jest.isolateModules(() => {
      const { t } = jest.requireActual('./createI18n').createI18n('fr');
      expect(t('backup.imported', { count: 0 })).toBe('0 vélo importé.');
    });
  } finally {
    Intl.PluralRules = PluralRules;
  }
});
