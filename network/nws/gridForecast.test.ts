import fc from 'fast-check';

import {fetchGridForecast} from 'network/nws/gridForecast';
import {DENVER_GRID} from 'tests/support/models';
import {createGridBody, createGridLayer} from 'tests/support/responseBodies';
import {createConstantClient} from 'tests/support/stubClient';
import {HOUR_MS} from 'utils/time';

const START_TIME = '2026-05-19T12:00:00+00:00';

function fetchGridWith(overrides) {
  return fetchGridForecast(createConstantClient(createGridBody(overrides)), DENVER_GRID);
}

async function fetchSnowIntervals(values) {
  return (await fetchGridWith({snowfallAmount: createGridLayer('mm', values)})).snowMm;
}

test('the four layers are converted to intervals', async () => {
  const interval = {startTime: '2026-05-19T12:00:00.000Z', endTime: '2026-05-19T18:00:00.000Z'};
  expect(await fetchGridWith({})).toEqual({
    precipitationMm: [{...interval, value: 2.54}],
    snowMm: [{...interval, value: 25.4}],
    iceMm: [{...interval, value: 0}],
    windGustKmh: [{...interval, value: 37.04}],
  });
});

test('a layer is converted by its unit', async () => {
  const {windGustKmh} = await fetchGridWith({windGust: createGridLayer('m_s-1', {[`${START_TIME}/PT1H`]: 10})});
  expect(windGustKmh[0].value).toBe(36);
});

test('a null value gives no interval', async () => {
  expect(await fetchSnowIntervals({[`${START_TIME}/PT6H`]: null})).toEqual([]);
});

test.each([START_TIME, `${START_TIME}/6H`, `${START_TIME}/PT0H`, 'NOW/PT6H'])(
  'a value with validTime %s is skipped',
  async validTime => {
    const intervals = await fetchSnowIntervals({[validTime]: 1, [`${START_TIME}/PT6H`]: 2});
    expect(intervals.map(interval => interval.value)).toEqual([2]);
  },
);

test.each([{values: []}, undefined])('the snow layer %j has no intervals', async snowfallAmount => {
  expect((await fetchGridWith({snowfallAmount})).snowMm).toEqual([]);
});

test('a malformed layer that the app does not keep is ignored', async () => {
  expect((await fetchGridWith({skyCover: {values: 'none'}})).precipitationMm).toHaveLength(1);
});

test('a response in which every value is null is rejected', async () => {
  const layer = createGridLayer('mm', {[`${START_TIME}/PT6H`]: null});
  const layers = {quantitativePrecipitation: layer, snowfallAmount: layer, iceAccumulation: layer, windGust: layer};
  await expect(fetchGridWith(layers)).rejects.toThrow('no precipitation or gust value');
});

test('an interval lasts exactly its duration, with 24 h to a day', async () => {
  const intervals = fc.record({
    start: fc.date({min: new Date('2026-01-01'), max: new Date('2027-01-01'), noInvalidDate: true}),
    days: fc.integer({min: 0, max: 8}),
    hours: fc.integer({min: 1, max: 23}),
  });
  await fc.assert(
    fc.asyncProperty(intervals, async ({start, days, hours}) => {
      const [{endTime}] = await fetchSnowIntervals({[`${start.toISOString()}/P${days}DT${hours}H`]: 1});
      expect((Date.parse(endTime) - start.getTime()) / HOUR_MS).toBe(days * 24 + hours);
    }),
    {seed: 1},
  );
});
