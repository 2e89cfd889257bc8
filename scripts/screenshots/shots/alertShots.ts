import type {ScenarioName} from 'dev/scenarios/scenarios';
import {openTab, pressControl, type Shot} from 'scripts/screenshots/shot';

const NO_ALERTS_TEXT = 'No active alerts for this location';
const FULL_TEXT_TITLE = 'Full official text';

const BANNER_TEXTS: [ScenarioName, string][] = [
  ['severe-storms', '4 active alerts'],
  ['tornado-emergency', 'Tornado Emergency'],
  ['alerts-last-known', 'Last known'],
  ['alerts-failure', 'Alerts unavailable'],
  ['offline', 'Alert updates unavailable'],
  ['loading', 'Checking for alerts'],
];

const LIST_TEXTS: [ScenarioName, string | RegExp][] = [
  ['severe-storms', 'checked just now'],
  ['tornado-emergency', 'checked just now'],
  ['heat-and-smoke', 'checked just now'],
  ['fair', NO_ALERTS_TEXT],
  ['alerts-elsewhere', NO_ALERTS_TEXT],
  ['alerts-last-known', 'From an earlier check'],
  ['loading', 'Loading alerts'],
  ['alerts-failure', 'can’t be reached'],
  ['offline', 'checked 25 min ago'],
  ['offline-old-cache', 'checked 3 days ago'],
  ['permission-revoked', 'Choose a location'],
];

const DETAIL_ROWS: [name: string, scenario: ScenarioName, rowLabel: RegExp][] = [
  ['warning', 'severe-storms', /^Warning: Severe/],
  ['elsewhere', 'alerts-elsewhere', /^Warning: Flash/],
  ['watch', 'severe-storms', /^Watch:/],
  ['advisory', 'severe-storms', /^Advisory:/],
  ['outlook', 'severe-storms', /^Outlook:/],
  ['emergency', 'tornado-emergency', /^Emergency:/],
  ['last-known', 'alerts-last-known', /^Warning:/],
];

const NOTIFICATION_TEXTS: [ScenarioName, string][] = [
  ['alert-by-id', FULL_TEXT_TITLE],
  ['alert-ended', 'Still active'],
  ['alert-loading', 'Loading the alert'],
  ['alert-failure', 'Can’t load this alert'],
  ['alert-offline', 'This alert will load'],
  ['alert-not-found', 'Alert not found'],
];

export const ALERT_SHOTS: Shot[] = [
  ...BANNER_TEXTS.map(([scenario, expectedText]) => ({
    name: `alert-banner-${scenario}`,
    scenario,
    expectedText,
    keepsViewport: true,
  })),
  ...LIST_TEXTS.map(([scenario, expectedText]) => ({
    name: `alert-list-${scenario}`,
    scenario,
    steps: [openTab('Alerts')],
    expectedText,
  })),
  ...DETAIL_ROWS.map(([name, scenario, rowLabel]) => ({
    name: `alert-detail-${name}`,
    scenario,
    steps: [openTab('Alerts'), pressControl(rowLabel)],
    expectedText: FULL_TEXT_TITLE,
  })),
  ...NOTIFICATION_TEXTS.map(([scenario, expectedText]) => ({name: scenario, scenario, expectedText})),
  {
    name: 'alert-detail-scrolled',
    scenario: 'severe-storms',
    steps: [
      openTab('Alerts'),
      pressControl(/^Warning: Severe/),
      page => page.getByLabel(/^Sender:/).scrollIntoViewIfNeeded(),
    ],
    expectedText: FULL_TEXT_TITLE,
    keepsViewport: true,
  },
];
