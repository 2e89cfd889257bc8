import {screen} from '@testing-library/react-native';

import {windAdvisory} from 'dev/providers/alerts/templates';
import {queryDayRows} from 'tests/support/homeQueries';
import {changeDevice, createDevice, renderApp, renderScenario} from 'tests/support/renderApp';
import {pressControl} from 'tests/support/userActions';

async function renderObservation(overrides) {
  const device = await createDevice('fair');
  device.providers.setObservation(overrides);
  await renderApp(device);
}

test.each([
  '70 degrees, Partly Cloudy, Feels like 70 degrees, High 74 degrees, Low 53 degrees',
  'Thursday, Chance Rain Showers, 0.12 inches, high 71 degrees, low 52 degrees, 40 percent chance of precipitation',
  'Wind, south-southwest 8 miles per hour',
  'Gusts, not available',
  'Humidity, 49 percent',
  'Dew point, 50 degrees',
  'Pressure, 30.08 inches of mercury',
  'Visibility, 10 miles',
  'Station: Denver International Airport, 5 miles, 11 minutes ago',
  'Comfortable, feels like 70 degrees, Dew point 50 degrees',
  'Air quality, US AQI 36, Good, PM2.5: 6 micrograms per cubic meter',
  'Sunrise, 5:42 AM',
  'Sunset, 8:12 PM',
  'Day length, 14 hours 30 minutes',
  'Waxing Crescent, 13 percent illuminated, Moonrise 8:04 AM, Moonset None',
])('Home reads "%s"', async expectedLabel => {
  await renderScenario('fair');

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('a temperature of 0 °C is a value', async () => {
  await renderObservation({tempF: 32});

  expect(screen.getByLabelText(/^32 degrees, Partly Cloudy/)).toBeOnTheScreen();
});

test('the hour labelled "Now" agrees with the header', async () => {
  await renderObservation({tempF: 61, text: 'Fog'});

  expect(screen.getByLabelText('Now, Fog, 61 degrees')).toBeOnTheScreen();
});

test.each([{tempF: null}, {ageMinutes: 121}])(
  'with %j at every station the header is a labelled forecast',
  async overrides => {
    await renderObservation(overrides);

    expect(screen.getByText('Forecast: Mostly Sunny')).toBeOnTheScreen();
    expect(screen.getByLabelText('Humidity, not available')).toBeOnTheScreen();
  },
);

test('each card appears when its own source arrives', async () => {
  const device = await createDevice('fair');
  device.providers.setLatency(Infinity, 'hourly');

  await renderApp(device);

  expect(screen.getByLabelText('Loading the hourly forecast')).toBeOnTheScreen();
  expect(queryDayRows()).toHaveLength(7);
});

test('the summary names the end and the amount of the snow', async () => {
  await renderScenario('winter-night');

  expect(screen.getByText('Snow until 5 AM, about 5 in.')).toBeOnTheScreen();
});

test('in the evening the first row is Tonight, with a low only', async () => {
  await renderScenario('clear-night');

  expect(queryDayRows()[0]).toHaveAccessibleName(
    'Tonight, Mostly Clear, low 53 degrees, 0 percent chance of precipitation',
  );
});

test("times follow the phone's 24-hour setting", async () => {
  const device = await renderScenario('fair');

  await changeDevice(() => device.clock.set24Hour(true));

  expect(screen.getByLabelText('Sunset, 20:12')).toBeOnTheScreen();
});

test('a spot without a forecast still shows its alerts', async () => {
  const device = await createDevice('no-forecast');
  device.providers.setAlerts([windAdvisory]);

  await renderApp(device);

  expect(screen.getByText('No forecast for this spot')).toBeOnTheScreen();
  expect(screen.getByText('Wind Advisory')).toBeOnTheScreen();
});

test('the air quality card links to Open-Meteo', async () => {
  const device = await renderScenario('fair');

  await pressControl(/Open-Meteo/, 'link');

  expect(device.system.calls.getState()).toContainEqual({name: 'openUrl', argument: 'https://open-meteo.com/'});
});
