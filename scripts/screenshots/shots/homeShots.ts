import type {Page} from '@playwright/test';

import type {ScenarioName} from 'dev/scenarios/scenarios';
import {pressControl, type Shot} from 'scripts/screenshots/shot';

/** The station row is the last part of Home to arrive. */
const STATION_LABEL = /^Station: /;

const EXPECTED_TEXTS: [ScenarioName, string | RegExp][] = [
  ['fair', STATION_LABEL],
  ['clear-night', STATION_LABEL],
  ['sunset', STATION_LABEL],
  ['overnight', 'Overnight'],
  ['severe-storms', STATION_LABEL],
  ['tornado-emergency', STATION_LABEL],
  ['winter-night', STATION_LABEL],
  ['extreme-cold', STATION_LABEL],
  ['heat-and-smoke', STATION_LABEL],
  ['rain', STATION_LABEL],
  ['fog', STATION_LABEL],
  ['overcast', STATION_LABEL],
  ['loading', 'Loading the 7-day forecast'],
  ['offline', 'Offline — updated'],
  ['offline-old-cache', 'Offline — updated'],
  ['offline-no-cache', 'No recent weather saved'],
  ['outage', 'Can’t refresh'],
  ['points-failure', 'Retry 7-day forecast'],
  ['air-quality-failure', 'Retry air quality'],
  ['stale-stations', 'No recent report'],
  ['no-forecast', 'No forecast for this spot'],
  ['outside-coverage', 'Not covered: US locations only'],
  ['position-disabled', 'Can’t find your position'],
  ['permission-revoked', 'Choose a location'],
];

async function scrollToEnd(page: Page): Promise<void> {
  await page.getByLabel(STATION_LABEL).waitFor();
  await page.getByText('Forecast discussion').scrollIntoViewIfNeeded();
}

export const HOME_SHOTS: Shot[] = [
  {name: 'first-run', scenario: 'first-run', expectedText: 'Use my location'},
  ...EXPECTED_TEXTS.map(([scenario, expectedText]) => ({name: `home-${scenario}`, scenario, expectedText})),
  {name: 'home-scrolled', scenario: 'fair', steps: [scrollToEnd], expectedText: 'Sunrise', keepsViewport: true},
  {
    name: 'home-location-picker',
    scenario: 'fair',
    steps: [pressControl('change location')],
    expectedText: 'Choose a location',
    keepsViewport: true,
  },
  {
    name: 'home-comfort-info',
    scenario: 'fair',
    steps: [pressControl('About comfort')],
    expectedText: 'Got it',
    keepsViewport: true,
  },
];
