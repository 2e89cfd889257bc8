import type {Page} from '@playwright/test';

import type {ScenarioName} from 'dev/scenarios/scenarios';
import {openTab, pressControl, type Shot, type Step} from 'scripts/screenshots/shot';

const OPEN_NEW_BRIEFING = pressControl('Add a briefing');
const OPEN_FIRST_BRIEFING = pressControl(/^Edit 6:45 AM/);
const OPEN_ALERT_NOTIFICATIONS = [pressControl(/^Settings$/), pressControl(/^Alert notifications/)];

function createBriefingShot(
  name: string,
  scenario: ScenarioName,
  expectedText: Shot['expectedText'],
  steps: Step[] = [],
): Shot {
  return {name: `briefing-${name}`, scenario, steps: [openTab('Briefing'), ...steps], expectedText};
}

function createMonitoringShot(name: string, scenario: ScenarioName, expectedText: string): Shot {
  return {name: `monitoring-${name}`, scenario, steps: OPEN_ALERT_NOTIFICATIONS, expectedText};
}

async function scrollToOffer(page: Page): Promise<void> {
  await page.getByLabel(/^Station: /).waitFor();
  await page.getByText('Get severe weather alerts').evaluate(element => element.scrollIntoView({block: 'center'}));
}

const OVERLAY_SHOTS = [
  createBriefingShot('editor-time', 'briefings', 'Hour 6', [OPEN_FIRST_BRIEFING, pressControl('change time')]),
  createBriefingShot('editor-location', 'briefings', 'Choose a location', [
    OPEN_FIRST_BRIEFING,
    pressControl(/^Location,/),
  ]),
  createBriefingShot('editor-delete', 'briefings', 'Delete this briefing?', [
    OPEN_FIRST_BRIEFING,
    pressControl('Delete briefing'),
  ]),
  createBriefingShot('editor-discard', 'briefings', 'Discard your changes?', [
    OPEN_FIRST_BRIEFING,
    pressControl('Tonight', 'radio'),
    pressControl('Cancel'),
  ]),
];

export const NOTIFICATION_SHOTS: Shot[] = [
  createBriefingShot('list', 'briefings', /^Tonight: /),
  createBriefingShot('empty', 'fair', 'No briefings yet'),
  createBriefingShot('no-location', 'permission-revoked', 'Add a briefing'),
  createBriefingShot('limit', 'briefings-limit', /^Tonight: /),
  createBriefingShot('denied', 'briefings-denied', 'Briefings cannot be delivered'),
  createBriefingShot('inexact', 'briefings-inexact', 'up to an hour late'),
  createBriefingShot('loading', 'briefings-loading', 'Loading the preview'),
  createBriefingShot('offline', 'briefings-offline', 'Forecast not loaded yet'),
  createBriefingShot('editor-new', 'fair', /^Today: /, [OPEN_NEW_BRIEFING]),
  createBriefingShot('editor-existing', 'briefings', 'Delete briefing', [OPEN_FIRST_BRIEFING]),
  createBriefingShot('editor-failure', 'forecast-failure', 'The forecast is unavailable', [OPEN_NEW_BRIEFING]),
  ...OVERLAY_SHOTS.map(shot => ({...shot, keepsViewport: true})),
  createMonitoringShot('off', 'fair', 'No location is monitored'),
  createMonitoringShot('relay', 'monitoring', 'Alerts are pushed to this phone'),
  createMonitoringShot('local', 'monitoring-relay-down', 'This phone checks for alerts'),
  createMonitoringShot('blocked', 'monitoring-blocked', 'Your phone is not showing warnings'),
  createMonitoringShot('no-position', 'monitoring-no-position', 'Needs location access'),
  {name: 'monitoring-blocked-home', scenario: 'monitoring-blocked', expectedText: /^Station: /, keepsViewport: true},
  {name: 'monitoring-offer', scenario: 'fair', steps: [scrollToOffer], expectedText: 'Notify me', keepsViewport: true},
];
