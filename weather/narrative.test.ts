import {createPeriod} from 'tests/support/models';
import {MINUTE_MS} from 'utils/time';
import {findMetricNarrative} from 'weather/narrative';

const TODAY = createPeriod();
const METRIC_TEXT = 'Sunny, with a high near 26.';

function createMetricForecast(overrides) {
  return {data: [createPeriod({detailedText: METRIC_TEXT, ...overrides})], fetchedAt: 0};
}

test('matches a period by its end, whatever its name and start', () => {
  const metricForecast = createMetricForecast({name: 'This Afternoon', startTime: '2026-05-19T13:00:00-06:00'});
  expect(findMetricNarrative(TODAY, 0, metricForecast)).toBe(METRIC_TEXT);
});

test('does not match another period that has the same number', () => {
  expect(findMetricNarrative(TODAY, 0, createMetricForecast({endTime: '2026-05-19T06:00:00-06:00'}))).toBeNull();
});

test.each([
  [-300, METRIC_TEXT],
  [60, METRIC_TEXT],
  [61, null],
])('a metric forecast that lags by %i min gives %j', (lagMinutes, expected) => {
  expect(findMetricNarrative(TODAY, lagMinutes * MINUTE_MS, createMetricForecast())).toBe(expected);
});
