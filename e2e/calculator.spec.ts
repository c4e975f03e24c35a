import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { expectPressures, launchApp, pickFile, readStoredProfiles, tapButton } from './app';
import { FAT_BIKE, GRAVEL_BIKE } from '../dev/fixtures/profiles';

test('a new rider’s result survives a reload', async ({ page }) => {
  await launchApp(page);
  await page.getByRole('textbox', { name: 'Total weight' }).fill('75');
  await tapButton(page, 'Show my pressure');
  await expectPressures(page, '4.0 bar', '5.9 bar');

  await page.reload();
  await expectPressures(page, '4.0 bar', '5.9 bar');
});

test('typing replaces the selected value key by key', async ({ page }) => {
  await launchApp(page, { bikes: [{}] });
  const field = page.getByRole('textbox', { name: 'Rear tire' });
  await field.tap();
  await expect(field).toHaveJSProperty('selectionStart', 0);
  await expect(field).toHaveJSProperty('selectionEnd', 2);
  await page.keyboard.type('700x28c', { delay: 20 });
  await expectPressures(page, '4.0 bar', '5.0 bar');
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
]) {
  test.describe(`at ${viewport.width}×${viewport.height}`, () => {
    test.use({ viewport });

    test('the numbers stay visible while the inputs scroll', async ({ page }) => {
      await launchApp(page, { bikes: [{}] });
      await page.getByText('Luggage').scrollIntoViewIfNeeded();
      await expectPressures(page, '4.0 bar', '5.9 bar');
    });

    test('a new banner does not move the control that caused it', async ({ page }) => {
      await launchApp(page, { bikes: [{ totalWeightKg: 105 }] });
      const button = page.getByRole('button', { name: 'Increase Total weight' });
      const originalBox = await button.boundingBox();
      await button.tap();

      await expect(page.getByText('Rear held at the safety maximum')).toBeInViewport();
      expect(await button.boundingBox()).toEqual(originalBox);
    });
  });
}

test('an exported file restores the profiles on a fresh install', async ({ page }) => {
  await launchApp(page, { billing: 'subscribed', parameters: { bikes: '4' } });
  const originalProfiles = await readStoredProfiles(page);
  await tapButton(page, 'Settings');
  const download = page.waitForEvent('download');
  await tapButton(page, 'Export bikes');
  const backupText = await readFile(await (await download).path(), 'utf8');

  await page.evaluate(() => localStorage.clear());
  await launchApp(page);
  await tapButton(page, 'Show my pressure');
  await tapButton(page, 'Settings');
  await pickFile(page, 'Import bikes', backupText);
  await page.getByRole('radio', { name: 'Replace all' }).tap();
  page.on('dialog', (dialog) => dialog.accept());
  await tapButton(page, 'Replace bikes');
  await expect.poll(() => readStoredProfiles(page)).toEqual(originalProfiles);
});

test('a run through every screen requests only the app’s own files', async ({ page, baseURL }) => {
  const requests = [];
  page.on('request', (request) =>
    requests.push(`${request.resourceType()} ${new URL(request.url()).origin}`),
  );
  page.on('websocket', (socket) => requests.push(socket.url()));
  await launchApp(page, { bikes: [GRAVEL_BIKE, FAT_BIKE] });
  const flows = [
    ['Fine-tune', 'Privacy policy', 'Close', 'Start free trial', 'Done'],
    ['Fine-tune', 'Increase Front offset', 'Close', /switch bike/, 'Close'],
    ['How we got there', 'Back', 'Settings', 'Restore purchases', /^Reminders/],
  ];
  for (const label of flows.flat()) await tapButton(page, label);
  await page.getByRole('switch').tap();
  await expect(page.getByText(/^Next:/)).toBeVisible();

  expect(new Set(requests)).toEqual(
    new Set(['document', 'script', 'stylesheet', 'font'].map((type) => `${type} ${baseURL}`)),
  );
});
