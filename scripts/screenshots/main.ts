import {availableParallelism} from 'node:os';
import {parseArgs} from 'node:util';

import {launchChromium} from 'scripts/browser/chromium';
import {startPreviewServer} from 'scripts/browser/previewServer';
import {type CaptureOptions, captureShots, PHONES} from 'scripts/screenshots/captureShot';
import {ALERT_SHOTS} from 'scripts/screenshots/shots/alertShots';
import {DETAIL_SHOTS} from 'scripts/screenshots/shots/detailShots';
import {HOME_SHOTS} from 'scripts/screenshots/shots/homeShots';
import {LOCATION_SHOTS} from 'scripts/screenshots/shots/locationShots';
import {NOTIFICATION_SHOTS} from 'scripts/screenshots/shots/notificationShots';
import {RADAR_SHOTS} from 'scripts/screenshots/shots/radarShots';

const SHOTS = [
  ...HOME_SHOTS,
  ...DETAIL_SHOTS,
  ...ALERT_SHOTS,
  ...RADAR_SHOTS,
  ...LOCATION_SHOTS,
  ...NOTIFICATION_SHOTS,
];
const THEMES = ['light', 'dark'] as const;
/** Loading the preview in another page costs as much as several shots. */
const MIN_SHOTS_PER_PAGE = 12;

async function main(): Promise<void> {
  const {values: flags} = parseArgs({
    options: {
      only: {type: 'string', default: ''},
      width: {type: 'string', multiple: true, default: PHONES.map(phone => String(phone.width))},
      theme: {type: 'string', multiple: true, default: [...THEMES]},
      'font-scale': {type: 'string', default: '1'},
      output: {type: 'string', default: 'screenshots'},
      url: {type: 'string'},
    },
  });
  const shots = SHOTS.filter(shot => new RegExp(flags.only).test(shot.name));
  const phones = PHONES.filter(phone => flags.width.includes(String(phone.width)));
  const themes = THEMES.filter(theme => flags.theme.includes(theme));
  if ([shots, phones, themes].some(selection => selection.length === 0)) {
    throw new Error(`--only, --width and --theme select no screenshot: ${JSON.stringify(flags)}`);
  }

  const server = flags.url ? {url: flags.url, close: () => undefined} : await startPreviewServer();
  const browser = await launchChromium();
  const options: CaptureOptions = {
    url: server.url,
    outputDirectory: flags.output,
    phones,
    themes,
    fontScale: Number(flags['font-scale']),
  };
  const pageCount = Math.min(availableParallelism(), Math.ceil(shots.length / MIN_SHOTS_PER_PAGE));
  const shotQueue = shots.values();
  const results = await Promise.all(Array.from({length: pageCount}, () => captureShots(browser, shotQueue, options)));
  await browser.close();
  server.close();

  const problems = results.flat();
  problems.forEach(problem => console.error(problem));
  console.log(`Captured ${shots.length} screens and states in ${flags.output}/ with ${problems.length} problems.`);
  process.exitCode = problems.length > 0 ? 1 : 0;
}

void main();
