import { expect, type Locator, type Page } from '@playwright/test';

import type { BillingState } from '../dev/billing.fake';
import { createProfiles, encodeFile } from '../dev/fixtures/profiles';
import type { Profile } from '../src/utils/profiles/types';

interface LaunchOptions {
  bikes?: Partial<Profile>[];
  billing?: BillingState;
  parameters?: Record<string, string>;
}

/** Opens the preview. `bikes` are stored only if no profile file exists, so a reload keeps edits. */
export async function launchApp(page: Page, { bikes, billing, parameters }: LaunchOptions = {}) {
  if (bikes) {
    await page.addInitScript(
      (text) => {
        if (localStorage.getItem('profiles.json') === null)
          localStorage.setItem('profiles.json', text);
      },
      encodeFile(createProfiles(bikes)),
    );
  }
  await page.goto(`/?${new URLSearchParams({ ...(billing && { billing }), ...parameters })}`);
  await expect(page.getByRole('button').first()).toBeVisible();
  await page.evaluate(() => document.fonts.ready);
}

export async function tapButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).tap();
}

export async function expectPressures(scope: Page | Locator, front: string, rear: string) {
  await expect(scope.getByRole('group', { name: `Front: ${front}` })).toBeInViewport();
  await expect(scope.getByRole('group', { name: `Rear: ${rear}` })).toBeInViewport();
}

export function readStoredProfiles(page: Page): Promise<Profile[]> {
  return page.evaluate(
    () => JSON.parse(localStorage.getItem('profiles.json') ?? '{"data":[]}').data,
  );
}

/** Waits until the open sheet has finished its animation and rests on the bottom edge. */
export async function waitForSheet(page: Page) {
  const sheet = page.getByTestId('sheet');
  await expect
    .poll(
      () =>
        sheet.evaluate((element) => Math.abs(element.getBoundingClientRect().bottom - innerHeight)),
      { intervals: [50] },
    )
    .toBeLessThan(1);
  return sheet;
}

/** Drags from the center of `target` with touch events, one step per frame. */
export async function dragByTouch(target: Locator, deltaX: number, deltaY: number) {
  const page = target.page();
  const session = await page.context().newCDPSession(page);
  const box = await target.boundingBox();
  const stepCount = 20;
  for (let step = 0; step <= stepCount; step += 1) {
    const x = box.x + box.width / 2 + (deltaX * step) / stepCount;
    const y = box.y + box.height / 2 + (deltaY * step) / stepCount;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y }],
    });
    // A finger rests briefly before it moves and before it lifts.
    await page.waitForTimeout(step === 0 || step === stepCount ? 300 : 16);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function pickFile(page: Page, buttonName: string, text: string) {
  const chooser = page.waitForEvent('filechooser');
  await tapButton(page, buttonName);
  await (
    await chooser
  ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
  await waitForSheet(page);
}
