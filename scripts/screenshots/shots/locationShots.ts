import type {ScenarioName} from 'dev/scenarios/scenarios';
import {openTab, pressControl, type Shot, type Step, typeText} from 'scripts/screenshots/shot';

type ShotRow = [name: string, scenario: ScenarioName, steps: Step[], expectedText: string | RegExp];

const LAST_CARD_LABEL = /^Fairbanks, AK, .?\d+ degrees/;
const SUBMIT_ADDRESS = [typeText('400 Broad St'), pressControl('Look up as a street address')];
const OPEN_MENU = pressControl('Options for Grandma');

const LIST_ROWS: ShotRow[] = [
  ['fair', 'fair', [], LAST_CARD_LABEL],
  ['alerts', 'severe-storms', [], LAST_CARD_LABEL],
  ['long-name', 'location-long-name', [], LAST_CARD_LABEL],
  ['limit', 'location-limit', [], /^Pago Pago.*No current reading/],
  ['loading', 'loading', [], 'Checking alerts…'],
  ['offline', 'offline', [], 'Updated 25 min ago'],
  ['outage', 'outage', [], /^Fairbanks.*Alerts unavailable/],
  ['no-permission', 'permission-revoked', [], 'Location access is off'],
  ['no-position', 'position-disabled', [], 'pull down to try again'],
  ['not-covered', 'outside-coverage', [], 'Keep your places close'],
];

const MENU_ROWS: ShotRow[] = [
  ['saved', 'location-long-name', [OPEN_MENU], 'Rename'],
  ['current', 'fair', [pressControl('Options for Current location')], 'follows your phone'],
  [
    'rename',
    'location-long-name',
    [OPEN_MENU, pressControl('Rename'), typeText(''), pressControl('Save')],
    'Enter a name',
  ],
  ['delete', 'location-long-name', [OPEN_MENU, pressControl('Delete')], '2 briefings'],
];

const SEARCH_ROWS: ShotRow[] = [
  ['initial', 'fair', [], 'Search by'],
  ['results', 'fair', [typeText('denv')], 'New Jersey'],
  ['no-match', 'fair', [typeText('Reykjavik')], 'No US city or ZIP code matches'],
  ['too-long', 'fair', [typeText('Denver '.repeat(15))], 'Shorten your search'],
  ['not-covered', 'search-not-covered', [typeText('Boise'), pressControl('Boise, Idaho')], /^Not covered/],
  ['address', 'fair', SUBMIT_ADDRESS, 'Tulsa, Oklahoma'],
  ['address-loading', 'loading', SUBMIT_ADDRESS, 'Loading addresses'],
  ['address-failure', 'geocoder-failure', SUBMIT_ADDRESS, 'isn’t answering'],
  ['address-no-match', 'fair', [typeText('Reykjavik'), pressControl('Look up')], 'No US address matches'],
];

function createShots(prefix: string, firstSteps: Step[], rows: ShotRow[], keepsViewport = false): Shot[] {
  return rows.map(([name, scenario, steps, expectedText]) => ({
    name: `${prefix}-${name}`,
    scenario,
    steps: [...firstSteps, ...steps],
    expectedText,
    keepsViewport,
  }));
}

const OPEN_SETTINGS = pressControl('Settings');
const OPEN_LICENSES = [OPEN_SETTINGS, pressControl('Licenses')];

export const LOCATION_SHOTS: Shot[] = [
  ...createShots('locations', [openTab('Locations')], LIST_ROWS),
  ...createShots('location-menu', [openTab('Locations')], MENU_ROWS, true),
  ...createShots('add-location', [openTab('Locations'), pressControl('Add location')], SEARCH_ROWS, true),
  {name: 'settings', scenario: 'fair', steps: [OPEN_SETTINGS], expectedText: 'Privacy statement'},
  {
    name: 'privacy',
    scenario: 'fair',
    steps: [OPEN_SETTINGS, pressControl('Privacy statement')],
    expectedText: 'Backups',
  },
  {name: 'licenses', scenario: 'fair', steps: OPEN_LICENSES, expectedText: 'Google Maps', keepsViewport: true},
  {
    name: 'licenses-text',
    scenario: 'fair',
    steps: [
      ...OPEN_LICENSES,
      page => page.getByText('Open-source packages').scrollIntoViewIfNeeded(),
      pressControl('@babel/runtime'),
    ],
    expectedText: 'Permission is hereby granted',
    keepsViewport: true,
  },
];
