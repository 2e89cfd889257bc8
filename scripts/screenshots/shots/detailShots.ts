import type {ScenarioName} from 'dev/scenarios/scenarios';
import {pressControl, type Shot, type Step} from 'scripts/screenshots/shot';

const CHART_LABEL = /by hour\. Highest/;

const openFirstDay = pressControl(/^(Overnight|Today|Tonight), /);
const openWednesday = pressControl(/^Wednesday, /);
const showWind = pressControl('Wind', 'radio');
const showFeelsLike = pressControl('Feels like', 'radio');
const openAirQuality = pressControl(/^Air quality, /);
const openDiscussion = pressControl(/^Forecast discussion/);
const openStations = pressControl(/^Station: /);

const SHOTS: [name: string, scenario: ScenarioName, expectedText: string | RegExp, ...steps: Step[]][] = [
  ['day-today', 'severe-storms', CHART_LABEL, openFirstDay],
  ['day-tomorrow', 'rain', CHART_LABEL, openWednesday],
  ['day-wind', 'severe-storms', /^Wind by hour/, openWednesday, showWind],
  ['day-metric-wind', 'metric-units', /^Wind by hour/, openFirstDay, showWind],
  ['day-extreme-cold', 'extreme-cold', /^Feels like by hour/, openWednesday, showFeelsLike],
  ['day-heat', 'heat-and-smoke', CHART_LABEL, openWednesday],
  ['day-snow', 'winter-night', CHART_LABEL, openFirstDay],
  ['day-overnight', 'overnight', CHART_LABEL, openFirstDay],
  ['day-last-hour', 'last-night-hour', CHART_LABEL, openFirstDay],
  ['day-hours-end-early', 'fair', 'The hourly forecast ends', pressControl(/^Monday, /)],
  ['day-loading', 'details-loading', 'Loading the expected amounts', openWednesday],
  ['day-hourly-failure', 'hourly-failure', 'Retry hourly forecast', openWednesday],
  ['day-amounts-failure', 'amounts-failure', 'Retry expected amounts', openWednesday, showWind],
  ['day-offline', 'offline', CHART_LABEL, openFirstDay],
  ['air-quality-good', 'fair', CHART_LABEL, openAirQuality],
  ['air-quality-smoke', 'heat-and-smoke', CHART_LABEL, openAirQuality],
  ['air-quality-offline', 'offline', CHART_LABEL, openAirQuality],
  ['discussion-collapsed', 'severe-storms', 'Key messages', openDiscussion],
  ['discussion-table', 'fair', 'Key messages', openDiscussion, pressControl(/^Preliminary/), pressControl(/^Source/)],
  ['discussion-loading', 'details-loading', 'Loading the discussion', openDiscussion],
  ['discussion-empty', 'no-discussion', 'No recent discussion', openDiscussion],
  ['discussion-failure', 'discussion-failure', 'Can’t load the discussion', openDiscussion],
  ['discussion-offline', 'offline-old-cache', 'Key messages', openDiscussion],
  ['stations-automatic', 'severe-storms', 'Nearby stations', openStations],
  ['stations-chosen', 'fair', /^In use now: North Ridge/, openStations, pressControl('North Ridge', 'radio')],
  ['stations-chosen-offline', 'offline', 'Your choice is saved', openStations, pressControl('North Ridge', 'radio')],
  ['stations-not-reporting', 'station-not-reporting', 'North Ridge has no recent report', openStations],
  ['stations-unlisted', 'station-unlisted', 'no longer listed', openStations],
  ['stations-empty', 'no-stations', 'No stations nearby', openStations],
  ['stations-stale', 'stale-stations', 'Nearby stations', openStations],
  ['stations-current-location', 'overcast', 'always automatic', openStations],
];

export const DETAIL_SHOTS: Shot[] = SHOTS.map(([name, scenario, expectedText, ...steps]) => ({
  name,
  scenario,
  expectedText,
  steps,
}));
