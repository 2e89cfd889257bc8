import {fetchForecast} from 'network/nws/forecast';
import {fetchGridForecast} from 'network/nws/gridForecast';
import {fetchHourlyForecast} from 'network/nws/hourlyForecast';
import {getResponseBody} from 'tests/recordings/recordedResponses';
import {DENVER_GRID} from 'tests/support/models';
import {createConstantClient} from 'tests/support/stubClient';

const TIME_ZONES = [
  [/cedar-rapids|linn|san-antonio|tulsa|BMX|TOP/, 'America/Chicago'],
  [/new-york|relative-icon/, 'America/New_York'],
  [/denver/, 'America/Denver'],
  [/phoenix|FGZ/, 'America/Phoenix'],
  [/leavenworth/, 'America/Los_Angeles'],
  [/fairbanks|utqiagvik/, 'America/Anchorage'],
  [/honolulu/, 'Pacific/Honolulu'],
  [/san-juan/, 'America/Puerto_Rico'],
];

export function getRecordedTimeZone(name) {
  return TIME_ZONES.find(([pattern]) => pattern.test(name))[1];
}

export function readForecast(name) {
  return fetchForecast(createConstantClient(getResponseBody('forecast', name)), DENVER_GRID, 'us');
}

export function readHourlyForecast(name) {
  return fetchHourlyForecast(createConstantClient(getResponseBody('hourly', name)), DENVER_GRID);
}

export function readGridForecast(name) {
  return fetchGridForecast(createConstantClient(getResponseBody('grid', name)), DENVER_GRID);
}
