import {screen} from '@testing-library/react-native';

import {createRecordedDevice, RECORDED_PLACES} from 'tests/recordings/recordedDevice';
import {renderApp} from 'tests/support/renderApp';

/** Returns `high/low/chance` for each day row. A value that the row lacks is empty. */
function readDayRows() {
  const patterns = [/high (\d+) degrees/, /low (\d+) degrees/, /(\d+) percent/];
  return screen
    .getAllByRole('button', {name: /(high|low) \d+ degrees/})
    .map(row => patterns.map(pattern => pattern.exec(row.props.accessibilityLabel)?.[1]).join('/'));
}

describe.each([
  {
    place: 'leavenworth',
    // None of the first three stations has a usable observation.
    expectedHeader: /^28 degrees, Forecast: Partly Sunny, Feels like 28 degrees/,
    expectedReadings: ['Humidity, not available', 'Station: No recent report from the nearest stations'],
    expectedDays: ['55/34/58', '56/35/58', '56/33/53', '51/28/67', '48/27/65', '49/25/22', '52/26/17'],
  },
  {
    place: 'phoenix',
    expectedHeader: /^97 degrees, Mostly Clear, Feels like 93 degrees/,
    expectedReadings: [
      'Wind, Calm',
      'Humidity, 17 percent',
      'Dew point, 45 degrees',
      'Pressure, 29.74 inches of mercury',
      /^Air quality, US AQI 55, Moderate/,
    ],
    expectedDays: ['/80/1', '102/80/26', '92/73/93', '85/70/90', '81/66/37', '77/60/22', '77/61/17', '81//3'],
  },
  {
    place: 'utqiagvik',
    expectedHeader: /^19 degrees, Clear, Feels like 8 degrees/,
    expectedReadings: [
      'Wind, south-southeast 10 miles per hour',
      'Humidity, 79 percent',
      'Dew point, 14 degrees',
      'Pressure, 29.89 inches of mercury',
      /^Air quality, US AQI 34, Good/,
    ],
    expectedDays: ['/25/3', '34/31/53', '36/29/23', '33/26/35', '29/21/35', '25/20/25', '25/19/9', '25//14'],
  },
  {
    place: 'cedarRapids',
    // The observation has no sky text, so the text is that of the current forecast hour.
    expectedHeader: /^70 degrees, Partly Sunny, Feels like 70 degrees/,
    expectedReadings: [
      'Wind, east 15 miles per hour',
      'Humidity, 93 percent',
      'Dew point, 68 degrees',
      'Pressure, 29.58 inches of mercury',
      'Visibility, 3 miles',
    ],
    expectedDays: ['85/52/80', '75/52/', '80/59/30', '82/55/60', '74/55/50', '75/56/50', '76/55/30'],
  },
])('Home with the recorded responses of $place', ({place, expectedHeader, expectedReadings, expectedDays}) => {
  beforeEach(async () => {
    await renderApp(await createRecordedDevice(RECORDED_PLACES[place]));
  });

  test('shows the current conditions', () => {
    for (const label of [expectedHeader, ...expectedReadings]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('shows the high, low and chance of precipitation of each day', () => {
    expect(readDayRows()).toEqual(expectedDays);
  });
});
