import {screen} from '@testing-library/react-native';

import {createRecordedDevice, RECORDED_PLACES} from 'tests/recordings/recordedDevice';
import {getResponseBody} from 'tests/recordings/recordedResponses';
import {getChart, getChartReadout} from 'tests/support/chartActions';
import {renderApp} from 'tests/support/renderApp';
import {pressControl} from 'tests/support/userActions';

describe.each([
  {
    place: 'leavenworth',
    dayName: 'Monday',
    periodNames: ['Monday', 'Monday Night'],
    expectedTemperatures: 'Highest: Mon 3 PM, 56 degrees. Lowest: Mon 7 AM, 34 degrees.',
    expectedChances: 'Highest: Mon 5 AM, 58 percent. Lowest: Tue 5 AM, 1 percent.',
    expectedWind: 'Mon 8 PM · W 2 mph · gusts 8',
    expectedAmount: '0.13 in',
  },
  {
    place: 'phoenix',
    dayName: 'Tonight',
    periodNames: ['Tonight'],
    expectedTemperatures: 'Highest: Now, 96 degrees. Lowest: Fri 5 AM, 81 degrees.',
    expectedChances: 'Highest: Thu 9 PM, 1 percent. Lowest: Now, 0 percent.',
    expectedWind: 'Now · Calm · gusts 2',
    expectedAmount: 'No measurable precipitation',
  },
  {
    place: 'utqiagvik',
    dayName: 'Friday',
    periodNames: ['Friday', 'Friday Night'],
    expectedTemperatures: 'Highest: Fri 3 PM, 34 degrees. Lowest: Fri 12 AM, 26 degrees.',
    expectedChances: 'Highest: Fri 10 PM, 53 percent. Lowest: Fri 12 AM, 1 percent.',
    expectedWind: 'Fri 12 AM · S 20 mph · gusts 25',
    expectedAmount: '0.3 in',
  },
  {
    place: 'cedarRapids',
    dayName: 'Today',
    periodNames: ['This Afternoon', 'Tonight'],
    expectedTemperatures: 'Highest: Tue 3 PM, 85 degrees. Lowest: Wed 4 AM, 53 degrees.',
    expectedChances: 'Highest: Tue 6 PM, 77 percent. Lowest: Wed 1 AM, 0 percent.',
    expectedWind: 'Now · S 20 mph · gusts 28',
    expectedAmount: '0.41 in',
  },
])('$dayName with the recorded responses of $place', ({place, dayName, periodNames, ...testCase}) => {
  beforeEach(async () => {
    await renderApp(await createRecordedDevice(RECORDED_PLACES[place]));
    await pressControl(new RegExp(`^${dayName}, `));
  });

  test('has the official narratives, unchanged', () => {
    const {periods} = getResponseBody('forecast', RECORDED_PLACES[place].setPath).properties;
    for (const periodName of periodNames) {
      expect(screen.getByText(periods.find(({name}) => name === periodName).detailedForecast)).toBeOnTheScreen();
    }
  });

  test('charts the hourly temperature and chance of precipitation', () => {
    expect(getChart('Temperature')).toHaveAccessibleName(testCase.expectedTemperatures, {exact: false});
    expect(getChart('Chance of precipitation')).toHaveAccessibleName(testCase.expectedChances, {exact: false});
  });

  test('charts the wind with the gusts of the grid', async () => {
    await pressControl('Wind', 'radio');

    expect(getChartReadout('Wind')).toBe(testCase.expectedWind);
  });

  test('has the precipitation amount of the grid', () => {
    expect(screen.getByText(testCase.expectedAmount)).toBeOnTheScreen();
  });
});
