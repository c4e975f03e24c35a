import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import appConfig from '../app.config';
import { WIDGET_URL } from '../src/api/widget';
import colors from '../src/theme/colors.json';
import { LANGUAGES } from '../src/utils/settings';

const BILLING_KOTLIN = 'modules/store-billing/android/src/main/java/expo/modules/storebilling';
const WIDGET_KOTLIN = 'modules/pressure-widget/android/src/main/java/expo/modules/pressurewidget';
const WIDGET_RESOURCES = 'modules/pressure-widget/android/src/main/res';
const WIDGET_TARGET = 'targets/widget';

function readSource(filePath) {
  return readFileSync(path.join(__dirname, '..', filePath), 'utf8');
}

/** Returns the capture groups of each match. It throws if `pattern` has no match. */
function findMatches(text, pattern) {
  const matches = [...text.matchAll(pattern)].map((match) => match.slice(1));
  if (matches.length === 0) {
    throw new Error(`${pattern} has no match.`);
  }
  return matches;
}

function findNames(text, pattern) {
  return new Set(findMatches(text, pattern).flat());
}

describe.each([
  ['modules/store-billing/ios/StoreBillingModule.swift', 'store-billing'],
  [`${BILLING_KOTLIN}/StoreBillingModule.kt`, 'store-billing'],
  ['modules/pressure-widget/ios/PressureWidgetModule.swift', 'pressure-widget'],
  [`${WIDGET_KOTLIN}/PressureWidgetModule.kt`, 'pressure-widget'],
])('%s', (nativePath, moduleDirectory) => {
  const nativeSource = readSource(nativePath);
  const binding = readSource(`modules/${moduleDirectory}/index.ts`);

  it('has the name that TypeScript requires', () => {
    expect(findNames(nativeSource, /\bName\("(\w+)"\)/g)).toEqual(
      findNames(binding, /requireNativeModule<\w+>\('(\w+)'\)/g),
    );
  });

  it('defines the functions that TypeScript declares', () => {
    expect(findNames(nativeSource, /AsyncFunction\("(\w+)"\)/g)).toEqual(
      findNames(binding, /(\w+)\(.*\): Promise</g),
    );
  });
});

describe('widget snapshot', () => {
  const fields = findMatches(readSource('src/utils/widget/types.ts'), /^ {2}(\w+): (.+);$/gm);

  function convertFields(nativeTypes) {
    return fields.map(([name, type]) => [name, nativeTypes[type]]);
  }

  it('has the same fields and types in Swift', () => {
    const source = readSource(`${WIDGET_TARGET}/WidgetSnapshot.swift`);
    expect(findMatches(source, /^ {2}let (\w+): (\S+)$/gm)).toEqual(
      convertFields({ 1: 'Int', boolean: 'Bool', string: 'String', 'number | null': 'Date?' }),
    );
  });

  it('has the same fields and types in Kotlin', () => {
    const source = readSource(`${WIDGET_KOTLIN}/WidgetSnapshot.kt`);
    expect(findMatches(source, /^ {2}val (\w+): (\S+) = /gm)).toEqual(
      convertFields({ 1: 'Int', boolean: 'Boolean', string: 'String', 'number | null': 'Long?' }),
    );
  });

  it('is read from the same JSON keys in Kotlin', () => {
    const source = readSource(`${WIDGET_KOTLIN}/WidgetSnapshot.kt`);
    const jsonKeys = findMatches(source, /json\.\w+\("(\w+)"\)/g).flat();
    expect(jsonKeys).toEqual(fields.map(([name]) => name));
  });

  it('is read from the UserDefaults key that the app writes', () => {
    const pattern = /let snapshotKey = "(\w+)"/g;
    expect(findNames(readSource(`${WIDGET_TARGET}/WidgetSnapshot.swift`), pattern)).toEqual(
      findNames(readSource('modules/pressure-widget/ios/PressureWidgetModule.swift'), pattern),
    );
  });
});

describe('widget URL', () => {
  it('has the scheme of the app', () => {
    expect(new URL(WIDGET_URL).protocol).toBe(`${appConfig.scheme}:`);
  });

  it.each([`${WIDGET_TARGET}/PressureEntryView.swift`, `${WIDGET_KOTLIN}/WidgetViews.kt`])(
    'is the one that %s opens',
    (filePath) => {
      expect(readSource(filePath)).toContain(`"${WIDGET_URL}"`);
    },
  );
});

describe.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])('%s widget colors', (scheme, resourceDirectory) => {
  it('equal the theme on iOS', () => {
    const source = readSource(`${WIDGET_TARGET}/ThemeColors.swift`);
    const pattern = new RegExp(`var (\\w+): Color .*${scheme}: 0x(\\w+)`, 'g');
    const entries = findMatches(source, pattern).map(([role, rgb]) => [role, `#${rgb}`]);
    expect(colors[scheme]).toMatchObject(Object.fromEntries(entries));
  });

  it('equal the theme on Android', () => {
    const source = readSource(`${WIDGET_RESOURCES}/${resourceDirectory}/colors.xml`);
    const entries = findMatches(source, /"pressure_widget_(\w+)">(.+)</g).map(([name, color]) => [
      name.replace(/_(\w)/g, (_match, letter) => letter.toUpperCase()),
      color,
    ]);
    expect(colors[scheme]).toMatchObject(Object.fromEntries(entries));
  });
});

describe('widget strings', () => {
  const catalog = JSON.parse(readSource(`${WIDGET_TARGET}/Localizable.xcstrings`)).strings;

  it('are exactly those that the Swift sources look up', () => {
    const source = readdirSync(path.join(__dirname, '..', WIDGET_TARGET))
      .filter((fileName) => fileName.endsWith('.swift'))
      .map((fileName) => readSource(`${WIDGET_TARGET}/${fileName}`))
      .join('\n');
    const keys = findNames(source, /(?:localized: |DisplayName\(|\.description\()"(\w+)"/g);
    expect(keys).toEqual(new Set(Object.keys(catalog)));
  });

  it.each(LANGUAGES)('are the same on iOS and Android in language %s', (language) => {
    const resourceDirectory = language === 'en' ? 'values' : `values-${language}`;
    const source = readSource(`${WIDGET_RESOURCES}/${resourceDirectory}/strings.xml`);
    const androidStrings = findMatches(source, /"pressure_widget_(\w+)">(.+)</g);
    const iosStrings = Object.entries(catalog).map(([key, { localizations }]) => [
      key,
      localizations[language].stringUnit.value,
    ]);
    expect(Object.fromEntries(androidStrings)).toEqual(Object.fromEntries(iosStrings));
  });
});

it('declares the languages of the app to the system', () => {
  expect(appConfig.plugins).toContainEqual(['expo-localization', { supportedLocales: LANGUAGES }]);
});
