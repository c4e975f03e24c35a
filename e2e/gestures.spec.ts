import { expect, test } from '@playwright/test';

import {
  dragByTouch,
  expectPressures,
  launchApp,
  readStoredProfiles,
  tapButton,
  waitForSheet,
} from './app';
import { GRAVEL_BIKE, RACE_BIKE, TRAIL_BIKE } from '../dev/fixtures/profiles';

const BIKES = [RACE_BIKE, GRAVEL_BIKE, TRAIL_BIKE];

const readStoredNames = async (page) => (await readStoredProfiles(page)).map(({ name }) => name);

async function openSwitcher(page, options) {
  await launchApp(page, options);
  await tapButton(page, /switch bike/);
  return waitForSheet(page);
}

test('a slider dragged past its end stops at +0.5 bar', async ({ page }) => {
  await launchApp(page, { bikes: [{}], billing: 'subscribed' });
  await tapButton(page, 'Fine-tune');
  const sheet = await waitForSheet(page);
  await dragByTouch(sheet.getByRole('slider', { name: 'Front offset' }), 260, 0);

  await expectPressures(sheet, '4.4 bar', '5.9 bar');
  await expect
    .poll(() => readStoredProfiles(page))
    .toMatchObject([{ fineTuneFrontBar: 0.5, fineTuneRearBar: 0 }]);
});

test('dragging a handle reorders the profiles', async ({ page }) => {
  const sheet = await openSwitcher(page, { bikes: BIKES, billing: 'subscribed' });
  await dragByTouch(sheet.getByTestId('drag-handle').first(), 0, 135);

  await expect
    .poll(() => readStoredNames(page))
    .toEqual(['Gravel bike', 'Trail bike', 'Race bike']);
});

test('dragging without Pro opens the Paywall and keeps the order', async ({ page }) => {
  const sheet = await openSwitcher(page, { bikes: BIKES, billing: 'expired' });
  await dragByTouch(sheet.getByTestId('drag-handle').first(), 0, 135);

  await expect(page.getByRole('heading', { name: 'Pumpwise Pro' })).toBeVisible();
  expect(await readStoredNames(page)).toEqual(['Race bike', 'Gravel bike', 'Trail bike']);
});

test('swiping reaches the last of 30 profiles', async ({ page }) => {
  const sheet = await openSwitcher(page, { billing: 'subscribed', parameters: { bikes: '30' } });
  await expect(async () => {
    await dragByTouch(sheet, 0, -380);
    await expect(sheet.getByText('Race bike 30')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 60_000 });
});

test('the switcher opens at an active profile far down the list', async ({ page }) => {
  await openSwitcher(page, { billing: 'subscribed', parameters: { bikes: '15' } });
  for (const label of ['New profile', 'Create', 'Bike 16, switch bike'])
    await tapButton(page, label);
  await expect((await waitForSheet(page)).getByRole('radio', { checked: true })).toBeInViewport();
});
