import type {ScenarioName} from 'dev/scenarios/scenarios';
import {openTab, pressControl, type Shot, type Step} from 'scripts/screenshots/shot';

const FRAME_AGE = /^\d+ min ago$/;
/** Longer than the map takes to report a move and to load the new area. */
const RELOAD_DURATION_MS = 1500;

/** Loads the loop, then presses buttons of the scenario panel, which only a wide window shows. */
function changeDevice(...buttonNames: string[]): Step {
  return async page => {
    await page.getByLabel('Radar time').waitFor();
    await page.setViewportSize({width: 1000, height: 900});
    for (const name of buttonNames) {
      await pressControl(name)(page);
    }
  };
}

function scrollWheel(deltaY: number): Step {
  return async page => {
    await page.getByLabel('Radar time').waitFor();
    await page.mouse.move(195, 358);
    await page.mouse.wheel(0, deltaY);
    await page.waitForTimeout(RELOAD_DURATION_MS);
  };
}

const panEast: Step = async page => {
  await page.mouse.move(385, 400);
  await page.mouse.down();
  await page.mouse.move(5, 400, {steps: 12});
  await page.mouse.up();
};

function defineShot(name: string, scenario: ScenarioName, expectedText: Shot['expectedText'], ...steps: Step[]): Shot {
  return {name: `radar-${name}`, scenario, steps: [openTab('Radar'), ...steps], expectedText, keepsViewport: true};
}

export const RADAR_SHOTS: Shot[] = [
  defineShot('storms', 'severe-storms', FRAME_AGE),
  defineShot('showers', 'fair', FRAME_AGE),
  defineShot('rain', 'rain', FRAME_AGE),
  defineShot('alaska', 'winter-night', FRAME_AGE),
  defineShot('guam', 'radar-guam', FRAME_AGE),
  defineShot('zoomed-in', 'tornado-emergency', FRAME_AGE, scrollWheel(-700)),
  defineShot('zoomed-out', 'mixed', 'Only the mainland US radar is shown', scrollWheel(2000)),
  defineShot('panned-outside', 'mixed', 'No radar here', scrollWheel(2000), panEast, panEast),
  defineShot('summary', 'severe-storms', 'Radar image from', pressControl('Radar summary')),
  defineShot('summary-dry', 'extreme-cold', 'Radar image from', pressControl('Radar summary')),
  defineShot('summary-offline', 'offline-no-cache', 'Retry radar summary', pressControl('Radar summary')),
  defineShot('loading', 'loading', 'Loading radar…'),
  defineShot('failure', 'radar-failure', 'Radar unavailable'),
  defineShot('warnings-failure', 'radar-warnings-failure', 'Warnings unavailable'),
  defineShot('offline', 'severe-storms', 'Offline — last image', changeDevice('Go offline', 'Advance the clock')),
  defineShot('offline-no-cache', 'offline-no-cache', 'Radar unavailable'),
  defineShot('no-region', 'no-forecast', 'No radar for this location'),
  defineShot('no-map', 'radar-no-map', 'No map in this version'),
  // A slow machine reaches this state only after the position has timed out.
  defineShot('locating', 'position-timeout', /your position/),
  defineShot('no-location', 'permission-revoked', 'Choose a location'),
];
