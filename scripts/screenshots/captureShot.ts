import path from 'node:path';

import type {Browser, Page} from '@playwright/test';

import {findHorizontalOverflow, getHiddenContentHeight} from 'scripts/screenshots/pageScripts';
import type {Shot} from 'scripts/screenshots/shot';

/** Long enough for a transition, and for the layout passes that follow a resize. */
const SETTLE_DURATION_MS = 350;
const STEP_TIMEOUT_MS = 30_000;

export const PHONES = [
  {width: 320, height: 568, insets: {top: 20, bottom: 0}},
  {width: 390, height: 844, insets: {top: 47, bottom: 34}},
  {width: 430, height: 932, insets: {top: 59, bottom: 34}},
];

export interface CaptureOptions {
  url: string;
  outputDirectory: string;
  phones: typeof PHONES;
  themes: ('light' | 'dark')[];
  fontScale: number;
}

async function openShot(page: Page, shot: Shot, {url, fontScale}: CaptureOptions): Promise<void> {
  // A connection to Metro would reload the page on each file change.
  await page.routeWebSocket(/./, () => undefined);
  await page.goto(`${url}/?scenario=${shot.scenario}&fontScale=${fontScale}`, {timeout: 4 * STEP_TIMEOUT_MS});
  for (const step of shot.steps ?? []) {
    await step(page);
  }
  await page
    .getByText(shot.expectedText)
    .or(page.getByLabel(shot.expectedText))
    .filter({visible: true})
    .first()
    .waitFor();
}

/** Resizes the page to `phone`, then makes it tall enough to show everything that scrolls. */
async function emulatePhone(page: Page, {width, height, insets}: (typeof PHONES)[number], shot: Shot): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
  await page.setViewportSize({width, height});
  await page.waitForTimeout(SETTLE_DURATION_MS);
  if (!shot.keepsViewport) {
    await page.setViewportSize({width, height: height + (await page.evaluate(getHiddenContentHeight))});
  }
}

/** Writes one image per phone and theme. Returns the page errors and overflows that it found. */
export async function captureShot(browser: Browser, shot: Shot, options: CaptureOptions): Promise<string[]> {
  const problems: string[] = [];
  const page = await browser.newPage({
    viewport: {width: 390, height: 844},
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.on('pageerror', error => problems.push(`page error: ${error.message}`));
  page.on('console', message => message.type() === 'error' && problems.push(`console error: ${message.text()}`));
  const baseName = options.fontScale === 1 ? shot.name : `${shot.name}-large-text`;
  try {
    await openShot(page, shot, options);
    for (const phone of options.phones) {
      await emulatePhone(page, phone, shot);
      for (const theme of options.themes) {
        await page.emulateMedia({colorScheme: theme});
        await page.waitForTimeout(SETTLE_DURATION_MS);
        await page.screenshot({path: path.join(options.outputDirectory, `${baseName}-${phone.width}-${theme}.png`)});
      }
      const overflowingTexts = await page.evaluate(findHorizontalOverflow);
      problems.push(...overflowingTexts.map(text => `horizontal overflow at width ${phone.width}: "${text}"`));
    }
  } catch (error) {
    problems.push(String(error));
    await page.screenshot({path: path.join(options.outputDirectory, `${baseName}-failed.png`)});
  }
  await page.close();
  return problems.map(problem => `${baseName}: ${problem}`);
}
