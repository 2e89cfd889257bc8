import {screen} from '@testing-library/react-native';

import {readChartHours} from 'tests/support/chartActions';
import {renderScenario} from 'tests/support/renderApp';
import {pressControl} from 'tests/support/userActions';

test('check 7: day 2 opens with its narratives and a chart of its hours', async () => {
  await renderScenario('severe-storms');

  await pressControl(/^Wednesday, /);

  expect(screen.getByText(/^A chance of rain showers between 9am and 4pm\./)).toBeOnTheScreen();
  expect(screen.getByText(/^Partly cloudy, with a low around 58\./)).toBeOnTheScreen();
  const hours = await readChartHours('Temperature');
  expect([hours.length, hours[0], hours.at(-1)]).toEqual([30, 'Wed 12 AM, 69 degrees', 'Thu 5 AM, 58 degrees']);
});
