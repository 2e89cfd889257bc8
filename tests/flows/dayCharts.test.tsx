import {screen} from '@testing-library/react-native';

import {dragOnChart, getChart, getChartReadout, readChartHours} from 'tests/support/chartActions';
import {advanceClock, advanceTimers, renderScenario} from 'tests/support/renderApp';
import {pressControl} from 'tests/support/userActions';
import {DAY_MS} from 'utils/time';

const BEYOND_RIGHT_EDGE = 1000;

describe('on a day with all of its hours', () => {
  beforeEach(async () => {
    await renderScenario('severe-storms');
    await pressControl(/^Wednesday, /);
  });

  test('a touch selects the nearest hour', async () => {
    await dragOnChart('Temperature', [0]);

    expect(getChartReadout('Temperature')).toBe('Wed 12 AM · 69°');
  });

  test('both charts follow a drag on one of them', async () => {
    await dragOnChart('Temperature', [0, BEYOND_RIGHT_EDGE]);

    expect(getChartReadout('Temperature')).toBe('Thu 5 AM · 58°');
    expect(getChartReadout('Chance of precipitation')).toBe('Thu 5 AM · 0%');
  });

  test('the spoken label has the highest and the lowest hour', () => {
    expect(getChart('Temperature')).toHaveAccessibleName(
      'Temperature by hour. Highest: Wed 2 PM, 76 degrees. Lowest: Thu 4 AM, 58 degrees.',
    );
  });

  test('the chosen chart stays when the day changes', async () => {
    await pressControl('Wind', 'radio');

    await pressControl('Monday, May 25', 'tab');

    expect(getChartReadout('Wind')).toBe('Mon 12 PM · S 14 mph · gusts 23');
  });
});

test.each([
  ['severe-storms', 'Feels like', 'Now · 89°'],
  ['severe-storms', 'Wind', 'Now · SSW 16 mph · gusts 27'],
  ['metric-units', 'Feels like', 'Now · 32°'],
  ['metric-units', 'Wind', 'Now · SSW 26 km/h · gusts 43'],
])('in the scenario %s, the %s chart of today reads %j', async (scenarioName, quantity, expected) => {
  await renderScenario(scenarioName);
  await pressControl(/^Today, /);

  await pressControl(quantity, 'radio');

  expect(getChartReadout(quantity)).toBe(expected);
});

test.each([
  ['dst-start', ['Sun 12 AM', 'Sun 1 AM', 'Sun 3 AM', 'Sun 4 AM'], 29],
  ['dst-end', ['Sun 12 AM', 'Sun 1 AM', 'Sun 1 AM again', 'Sun 2 AM'], 31],
])(
  'in the scenario %s, Sunday begins with %j and has %i hours with its night',
  async (scenarioName, expectedFirstHours, expectedCount) => {
    await renderScenario(scenarioName);
    await pressControl(/^Sunday, /);

    const times = (await readChartHours('Temperature')).map(text => text.split(',')[0]);

    expect(times.slice(0, 4)).toEqual(expectedFirstHours);
    expect(times).toHaveLength(expectedCount);
  },
);

test('the last hour of a night has a chart of one hour', async () => {
  await renderScenario('last-night-hour');
  await pressControl(/^Overnight, /);

  expect(await readChartHours('Temperature')).toEqual([expect.stringMatching(/^Now, \d+ degrees$/)]);
});

test('one line replaces the precipitation chart of a dry day', async () => {
  await renderScenario('heat-and-smoke');
  await pressControl(/^Wednesday, /);

  expect(screen.getByText('0% for every hour shown.')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Chance of precipitation by hour/)).not.toBeOnTheScreen();
});

test('a day says where its hourly forecast ends early', async () => {
  await renderScenario('severe-storms');
  await pressControl(/^Monday, /);

  expect(screen.getByText('The hourly forecast ends at 12 AM Tuesday.')).toBeOnTheScreen();
});

test('a day beyond a cached hourly forecast says so', async () => {
  const device = await renderScenario('severe-storms');
  await pressControl(/^Monday, /);
  device.providers.setLatency(Infinity, 'hourly');
  await advanceClock(device, 2 * DAY_MS);

  await pressControl('Wednesday, May 27', 'tab');

  expect(screen.getByText('The hourly forecast doesn’t reach this day yet.')).toBeOnTheScreen();
});

test('the narrative does not wait for the hourly forecast', async () => {
  await renderScenario('details-loading');
  await pressControl(/^Wednesday, /);

  expect(screen.getByText('Wednesday Night')).toBeOnTheScreen();
  expect(screen.getByLabelText('Loading the hourly forecast')).toBeOnTheScreen();
});

test('the charts load with Retry after a failure', async () => {
  const {providers} = await renderScenario('hourly-failure');
  await pressControl(/^Wednesday, /);
  await advanceTimers(1000);
  providers.setFault('hourly', null);

  await pressControl('Retry hourly forecast');

  expect(getChart('Temperature')).toBeOnTheScreen();
});

test('the wind chart says so when gusts are missing', async () => {
  await renderScenario('amounts-failure');
  await pressControl(/^Wednesday, /);

  await pressControl('Wind', 'radio');

  expect(screen.getByText('Gusts not available')).toBeOnTheScreen();
});
