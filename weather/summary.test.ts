import fc from 'fast-check';

import {createGrid, createHours, getTimeAtHour} from 'tests/support/forecastSeries';
import {getSummary} from 'weather/summary';

const US_UNITS = {tempUnit: 'F', windUnit: 'mph', pressureUnit: 'inHg'};
const METRIC_UNITS = {tempUnit: 'C', windUnit: 'kmh', pressureUnit: 'hPa'};

function createRange(startHour, endHour, precipPct, condition = 'rain') {
  return [startHour, endHour, {precipPct, condition}];
}

function summarizeRanges(ranges, {hour = 13.2, hourCount = 72, grid, units = US_UNITS, is24Hour = false} = {}) {
  const timeFormat = {timeZone: 'America/Denver', is24Hour};
  return getSummary({hourly: createHours(hourCount, ranges), grid, now: getTimeAtHour(hour), units, timeFormat});
}

describe('probability', () => {
  test.each([
    [14, 'Mostly dry for the next 24 hours.'],
    [15, 'A slight chance of thunderstorms from 4 PM to 9 PM.'],
    [25, 'A chance of thunderstorms from 4 PM to 9 PM.'],
    [54, 'A chance of thunderstorms from 4 PM to 9 PM.'],
    [55, 'Thunderstorms likely from 4 PM to 9 PM.'],
    [80, 'Thunderstorms from 4 PM to 9 PM.'],
    [null, 'A chance of thunderstorms from 4 PM to 9 PM.'],
  ])('%s gives "%s"', (precipPct, expected) => {
    expect(summarizeRanges([createRange(16, 21, precipPct, 'tsra')])).toBe(expected);
  });

  test('one definite hour does not make a likely event definite', () => {
    expect(summarizeRanges([createRange(17, 18, 90), createRange(16, 21, 60)])).toBe('Rain likely from 4 PM to 9 PM.');
  });

  test('probabilities below 55% are never more than a chance', () => {
    const pctsArbitrary = fc.array(fc.integer({min: 0, max: 54}), {minLength: 48, maxLength: 48});
    fc.assert(
      fc.property(pctsArbitrary, fc.nat(23), (pcts, hour) => {
        const ranges = pcts.map((pct, index) => createRange(index, index + 1, pct));
        expect(summarizeRanges(ranges, {hour})).toMatch(/^(A chance|A slight chance|Mostly dry)(?!.*likely)/);
      }),
      {seed: 1},
    );
  });
});

describe('timing', () => {
  test.each([
    [13.2, 10, 17, 'Rain until 5 PM.'],
    [9.2, 12, 24, 'Rain from noon to midnight.'],
    [13.2, 21, 27, 'Rain from 9 PM to 3 AM.'],
    [13.2, 25, 29, 'Rain overnight from 1 AM to 5 AM.'],
    [1.2, 0, 27, 'Rain until 3 AM tomorrow.'],
    [13.2, 10, 39, 'Rain until 3 PM tomorrow.'],
    [2.2, 5, 35, 'Rain from 5 AM today to 11 AM tomorrow.'],
    [13.2, 24, 33, 'Rain from midnight to 9 AM tomorrow.'],
    [13.2, 29, 35, 'Rain tomorrow from 5 AM to 11 AM.'],
    [13.2, 10, 60, 'Rain through tomorrow.'],
    [13.2, 16, 60, 'Rain from 4 PM through tomorrow.'],
    [13.2, 34, 60, 'Rain starting at 10 AM tomorrow.'],
    [13.2, 37, 40, 'Staying dry for the next 24 hours.'],
    [13.2, 6, 13, 'Staying dry for the next 24 hours.'],
  ])('at hour %d, rain from hour %d to %d gives "%s"', (hour, startHour, endHour, expected) => {
    expect(summarizeRanges([createRange(startHour, endHour, 90)], {hour})).toBe(expected);
  });

  test('the end of the data is not the end of the rain', () => {
    expect(summarizeRanges([createRange(10, 17, 90)], {hourCount: 17})).toBe('Rain until at least 5 PM.');
  });

  test('an event that ends after 06:00 tomorrow always says "tomorrow"', () => {
    fc.assert(
      fc.property(fc.nat(23), fc.nat(23), fc.integer({min: 1, max: 24}), (hour, leadHours, extraHours) => {
        const startHour = hour + leadHours;
        const range = createRange(startHour, Math.max(startHour, 30) + extraHours, 70);
        expect(summarizeRanges([range], {hour})).toContain('tomorrow');
      }),
      {seed: 1},
    );
  });
});

describe('several events', () => {
  test.each([
    ['a pause of 2 h is ignored', [14, 17], 'Rain likely from 2 PM to 6 PM.'],
    ['a second event is named', [13, 21], 'Rain likely until 2 PM, then again from 9 PM to 10 PM.'],
    ['three events are merged', [14, 18, 22], 'Rain likely on and off from 2 PM to 11 PM.'],
  ])('%s', (_rule, rainHours, expected) => {
    expect(summarizeRanges(rainHours.map(hour => createRange(hour, hour + 1, 70)))).toBe(expected);
  });

  test.each([
    ['a long earlier chance is named', 10, 18, 'A chance of rain until 6 PM, then likely until 10 PM.'],
    ['a short earlier chance is omitted', 16, 18, 'Rain likely from 6 PM to 10 PM.'],
    ['tomorrow is named once', 31, 35, 'A chance of rain tomorrow from 7 AM to 11 AM, then likely until 3 PM.'],
  ])('%s', (_rule, chanceHour, likelyHour, expected) => {
    const ranges = [createRange(chanceHour, likelyHour, 40), createRange(likelyHour, likelyHour + 4, 70)];
    expect(summarizeRanges(ranges)).toBe(expected);
  });

  test('a long later chance is named', () => {
    const ranges = [createRange(10, 18, 90), createRange(18, 22, 40, 'snow')];
    expect(summarizeRanges(ranges)).toBe('Rain until 6 PM, then a chance of snow until 10 PM.');
  });
});

test('every kind in an event is named', () => {
  const ranges = [createRange(10, 16, 90, 'snow_sleet'), createRange(16, 17, 90, 'fzra')];
  expect(summarizeRanges(ranges)).toBe('Snow, sleet and freezing rain until 5 PM.');
});

test.each([
  [70, 'A chance of rain from 4 PM to 6 PM.'],
  [33, 'A chance of precipitation from 4 PM to 6 PM.'],
])('unnamed precipitation at %d °F gives "%s"', (tempF, expected) => {
  expect(summarizeRanges([[16, 18, {precipPct: 30, tempF}]])).toBe(expected);
});

describe('amounts', () => {
  const snowGrid = createGrid({precipitationMm: [[21, 29, 12]], snowMm: [[21, 29, 152]]});
  const iceGrid = createGrid({precipitationMm: [[21, 29, 8]], iceMm: [[21, 29, 6.35]]});

  test.each([
    ['snow', 90, 'Snow until 5 AM, about 6 in.', snowGrid],
    ['snow', 40, 'A chance of snow until 5 AM.', snowGrid],
    ['fzra', 90, 'Freezing rain until 5 AM, about 0.25 in of ice.', iceGrid],
    ['rain', 90, 'Rain until 5 AM, about 1.50 in.', createGrid({precipitationMm: [[21, 29, 38.1]]})],
    ['rain', 90, 'Rain until 5 AM.', createGrid({precipitationMm: [[21, 29, 10]]})],
  ])('%s at %d%% gives "%s"', (condition, precipPct, expected, grid) => {
    expect(summarizeRanges([createRange(18, 29, precipPct, condition)], {hour: 21.2, grid})).toBe(expected);
  });

  test('the amount and the time follow the settings', () => {
    const options = {hour: 21.2, grid: snowGrid, units: METRIC_UNITS, is24Hour: true};
    expect(summarizeRanges([createRange(18, 29, 90, 'snow')], options)).toBe('Snow until 05:00, about 15 cm.');
  });
});

describe('without precipitation', () => {
  test.each([
    [{tempF: 108, humidityPct: 10}, 'Hot, near 108° at 4 PM.'],
    [{tempF: 94, humidityPct: 55}, 'Hot, feeling like 106° at 4 PM.'],
    [{tempF: 0, windMph: 0}, 'Very cold, near 0° at 4 PM.'],
    [{tempF: 20, windMph: 15}, 'Very cold, feeling like 6° at 4 PM.'],
    [{windMph: 30}, 'Windy, near 30 mph at 4 PM.'],
    [{tempF: 0, windMph: 30}, 'Very cold, feeling like -26° at 4 PM. Windy, near 30 mph at 4 PM.'],
  ])('%j gives "%s"', (overrides, expected) => {
    expect(summarizeRanges([[16, 18, overrides]])).toBe(expected);
  });

  test('gusts are named in the wind unit', () => {
    const options = {grid: createGrid({windGustKmh: [[33, 36, 80]]}), units: METRIC_UNITS};
    expect(summarizeRanges([], options)).toBe('Windy, with gusts near 80 km/h at 9 AM tomorrow.');
  });

  test('dry weather is stated only for the hours that the data covers', () => {
    expect(summarizeRanges([], {hourCount: 28})).toBe('Staying dry for the next 15 hours.');
  });

  test.each([
    ['the probability is unknown', [[18, 72, {precipPct: null}]], 72],
    ['the data covers only a few hours', [], 18],
    ['the data has ended', [], 10],
  ])('there is no summary when %s', (_case, ranges, hourCount) => {
    expect(summarizeRanges(ranges, {hourCount})).toBeNull();
  });
});
