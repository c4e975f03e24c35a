import { expect, test } from '@playwright/test';

import { launchApp, pickFile, tapButton, waitForSheet } from './app';
import { findLayoutFaults } from './findLayoutFaults';
import { createProfiles, FAT_BIKE, GRAVEL_BIKE, RACE_BIKE } from '../dev/fixtures/profiles';
import { createBackupFile } from '../src/db/files/backup';
import { createI18n } from '../src/utils/i18n/createI18n';
import { LANGUAGES } from '../src/utils/settings';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const LONG_NAME = 'Winter commuter with mudguards';
const LOADED_BIKE = {
  ...GRAVEL_BIKE,
  name: LONG_NAME,
  rimType: 'hookless',
  surface: 'gravelCoarse',
  rearLuggageKg: 22,
  pumpTempC: 20,
  rideTempC: -5,
  fineTuneRearBar: 0.25,
};
const BIKES = [LOADED_BIKE, RACE_BIKE, FAT_BIKE];

for (const viewport of VIEWPORTS) {
  for (const language of LANGUAGES) {
    test.describe(`layout at ${viewport.width}×${viewport.height} in ${language}`, () => {
      test.use({ viewport, locale: language });
      const { t } = createI18n(language);

      /** With SCREENSHOT_DIRECTORY set, also saves the state in both color schemes. */
      async function checkLayout(page, stateName) {
        expect.soft(await page.evaluate(findLayoutFaults), stateName).toEqual([]);
        const directory = process.env.SCREENSHOT_DIRECTORY;
        for (const colorScheme of directory ? ['dark', 'light'] : []) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(250);
          await page.screenshot({
            path: `${directory}/${stateName}-${viewport.width}-${language}-${colorScheme}.png`,
          });
        }
      }

      const tapRow = (page, label) => tapButton(page, new RegExp(`^${label},`));

      test('Onboarding and the free Calculator', async ({ page }) => {
        await launchApp(page);
        await checkLayout(page, 'onboarding');
        await tapButton(page, t('onboarding.start'));
        await checkLayout(page, 'free');
        await page.getByRole('textbox', { name: t('input.frontWidthMm') }).fill('27 x 1 1/4');
        await checkLayout(page, 'inputError');
        await page.getByText(t('input.luggage')).scrollIntoViewIfNeeded();
        await checkLayout(page, 'freeLocks');
      });

      test('the Pro Calculator and Explanation', async ({ page }) => {
        await launchApp(page, { bikes: BIKES, billing: 'subscribed' });
        await checkLayout(page, 'pro');
        await tapRow(page, t('input.temperature'));
        await tapRow(page, t('input.luggage'));
        await checkLayout(page, 'proExpanded');
        await tapButton(page, t('field.increase', { label: t('input.totalWeightKg') }));
        await checkLayout(page, 'weightOffer');
        await tapButton(page, t('explanation.title'));
        await checkLayout(page, 'explanation');
        await page.getByText(t('explanation.pumpTo'), { exact: true }).scrollIntoViewIfNeeded();
        await checkLayout(page, 'explanationEnd');
      });

      test('the sheets', async ({ page }) => {
        await launchApp(page, { bikes: BIKES, billing: 'subscribed' });
        await tapButton(page, t('fineTune.title'));
        await waitForSheet(page);
        await checkLayout(page, 'fineTune');
        await tapButton(page, t('common.close'));
        for (const key of ['switch', 'options', 'rename']) {
          await tapButton(page, t(`profiles.${key}`, { name: LONG_NAME }));
          await waitForSheet(page);
          await checkLayout(page, key);
        }
      });

      test('the lapsed Calculator and switcher', async ({ page }) => {
        await launchApp(page, { bikes: BIKES, billing: 'expired' });
        await checkLayout(page, 'lapsed');
        await tapButton(page, t('profiles.switch', { name: LONG_NAME }));
        await waitForSheet(page);
        await checkLayout(page, 'lapsedSwitcher');
      });

      test('Settings and the screens it opens', async ({ page }) => {
        await launchApp(page, {
          bikes: BIKES,
          billing: 'trial',
          parameters: { notifications: 'denied' },
        });
        await tapButton(page, t('settings.title'));
        await checkLayout(page, 'settings');
        await pickFile(
          page,
          t('backup.import'),
          createBackupFile(createProfiles([...BIKES, GRAVEL_BIKE]), new Date()).text,
        );
        await checkLayout(page, 'import');
        await tapButton(page, t('common.close'));
        await pickFile(page, t('backup.import'), 'not a backup');
        await checkLayout(page, 'importError');
        await tapButton(page, t('common.close'));
        for (const document of ['terms', 'privacy']) {
          await tapButton(page, t(`legal.${document}`));
          await checkLayout(page, document);
          await tapButton(page, t('common.close'));
        }
        await tapRow(page, t('reminders.title'));
        await page.getByRole('switch').tap();
        await checkLayout(page, 'remindersDenied');
        await tapButton(page, t('reminders.openSettings'));
        await page.getByRole('switch').tap();
        await page.getByRole('radio', { name: t('reminders.intervals.1m') }).tap();
        await checkLayout(page, 'reminders');
      });

      test('the Paywall', async ({ page }) => {
        async function openPaywall(billing, parameters) {
          await launchApp(page, { bikes: [{}], billing, parameters });
          await tapButton(page, t('fineTune.title'));
        }
        await openPaywall('notSubscribed', { billingDelayMs: '60000' });
        await checkLayout(page, 'paywallLoading');
        await openPaywall('offline');
        await checkLayout(page, 'paywallOffline');
        await openPaywall('pending');
        await checkLayout(page, 'paywall');
        await tapButton(page, t('paywall.startTrial'));
        await checkLayout(page, 'paywallPending');
        await openPaywall('expired');
        await tapButton(page, t('billing.restore'));
        await checkLayout(page, 'paywallRestore');
        await tapButton(page, t('paywall.subscribe'));
        await checkLayout(page, 'paywallSuccess');
      });

      test('a storage notice', async ({ page }) => {
        await page.addInitScript(() => localStorage.setItem('settings.json', '{'));
        await launchApp(page, { bikes: [FAT_BIKE], billing: 'subscribed' });
        await checkLayout(page, 'storageNotice');
      });
    });
  }
}
