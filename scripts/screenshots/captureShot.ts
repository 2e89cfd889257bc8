import path from 'node:path';

import type {Browser, CDPSession, Page} from '@playwright/test';

import {findHorizontalOverflow, getHiddenContentHeight, waitForLayout} from 'scripts/screenshots/pageScripts';
import type {Shot} from 'scripts/screenshots/shot';

const TRANSITION_DURATION_MS = 350;
const STEP_TIMEOUT_MS = 30_000;
/** Metro can be building the bundle. */
const LOAD_TIMEOUT_MS = 180_000;

const DEFAULT_PHONE = {width: 390, height: 844, insets: {top: 47, bottom: 34}};
type Phone = typeof DEFAULT_PHONE;

export const PHONES: Phone[] = [
  {width: 320, height: 568, insets: {top: 20, bottom: 0}},
  DEFAULT_PHONE,
  {width: 430, height: 932, insets: {top: 59, bottom: 34}},
];

export interface CaptureOptions {
  url: string;
  outputDirectory: string;
  phones: Phone[];
  themes: ('light' | 'dark')[];
  fontScale: number;
}

interface Capture extends CaptureOptions {
  page: Page;
  session: CDPSession;
}

async function emulatePhone({page, session}: Capture, {width, height, insets}: Phone): Promise<void> {
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
  await page.setViewportSize({width, height});
  await page.evaluate(waitForLayout);
}

async function openShot(capture: Capture, shot: Shot): Promise<void> {
  const {page} = capture;
  await emulatePhone(capture, DEFAULT_PHONE);
  await page.getByTestId(await page.evaluate(name => preview.launchScenario(name), shot.scenario)).waitFor();
  for (const step of shot.steps ?? []) {
    await step(page);
  }
  await page
    .getByText(shot.expectedText)
    .or(page.getByLabel(shot.expectedText))
    .filter({visible: true})
    .first()
    .waitFor();
  await page.waitForTimeout(TRANSITION_DURATION_MS);
}

async function writeImage({page, outputDirectory, fontScale}: Capture, name: string): Promise<void> {
  await page.screenshot({path: path.join(outputDirectory, `${name}${fontScale === 1 ? '' : '-large-text'}.png`)});
}

/** Makes the page tall enough to show everything that scrolls, and writes one image per theme. */
async function captureOnPhone(capture: Capture, shot: Shot, phone: Phone): Promise<void> {
  const {page} = capture;
  await emulatePhone(capture, phone);
  if (!shot.keepsViewport) {
    await emulatePhone(capture, {...phone, height: phone.height + (await page.evaluate(getHiddenContentHeight))});
  }
  for (const theme of capture.themes) {
    await page.emulateMedia({colorScheme: theme});
    await page.evaluate(waitForLayout);
    await writeImage(capture, `${shot.name}-${phone.width}-${theme}`);
  }
}

async function captureShot(capture: Capture, shot: Shot, reportProblem: (problem: string) => void): Promise<void> {
  try {
    await openShot(capture, shot);
    for (const phone of capture.phones) {
      await captureOnPhone(capture, shot, phone);
      const overflowingTexts = await capture.page.evaluate(findHorizontalOverflow);
      overflowingTexts.forEach(text => reportProblem(`horizontal overflow at width ${phone.width}: "${text}"`));
    }
  } catch (error) {
    reportProblem(String(error));
    await writeImage(capture, `${shot.name}-failed`);
  }
}

/** Captures `shots` one after another in one page. Returns the page errors and overflows that it found. */
export async function captureShots(
  browser: Browser,
  shots: Iterable<Shot>,
  options: CaptureOptions,
): Promise<string[]> {
  const problems: string[] = [];
  let shotName = 'start-up';
  const reportProblem = (problem: string): void => void problems.push(`${shotName}: ${problem}`);

  const page = await browser.newPage({deviceScaleFactor: 2, reducedMotion: 'reduce'});
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.on('pageerror', error => reportProblem(`page error: ${error.message}`));
  page.on('console', message => message.type() === 'error' && reportProblem(`console error: ${message.text()}`));
  // A connection to Metro would reload the page on each file change.
  await page.routeWebSocket(/./, () => undefined);
  await page.goto(`${options.url}/?fontScale=${options.fontScale}`, {timeout: LOAD_TIMEOUT_MS});
  await page.waitForFunction(() => 'preview' in globalThis);

  const capture = {...options, page, session: await page.context().newCDPSession(page)};
  for (const shot of shots) {
    shotName = shot.name;
    await captureShot(capture, shot, reportProblem);
  }
  return problems;
}
