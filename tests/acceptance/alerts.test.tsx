import {screen} from '@testing-library/react-native';

import {severeThunderstormWarning, tornadoWatch, windAdvisory} from 'dev/providers/alerts/templates';
import {getAlertRowTitles, openAlertDetail, renderWithAlerts} from 'tests/support/alertFlows';
import {getAlertSection} from 'tests/support/alertSections';
import {pressControl} from 'tests/support/userActions';

test('check 5: an advisory, a warning and a watch are listed as warning, watch, advisory', async () => {
  await renderWithAlerts([windAdvisory, severeThunderstormWarning, tornadoWatch]);

  await pressControl('Severe Thunderstorm Warning, Until 2:15 PM, 3 active alerts');

  expect(getAlertRowTitles()).toEqual([
    'Warning: Severe Thunderstorm Warning',
    'Watch: Tornado Watch',
    'Advisory: Wind Advisory',
  ]);
});

test('check 6: tapping an alert shows its headline, where, when and instruction', async () => {
  const createParagraphs = () => ['* WHAT...Gusts to 45 mph.', '* WHERE...Tulsa County.', '* WHEN...Tonight.'];
  await renderWithAlerts([{...windAdvisory, createParagraphs, instruction: 'Tie down trash cans.'}]);

  await openAlertDetail('Wind Advisory');

  expect(
    screen.getByText('Wind Advisory issued May 19 at 1:32PM CDT until May 20 at 7:00AM CDT by NWS Tulsa OK'),
  ).toBeOnTheScreen();
  expect(getAlertSection('Where')).toHaveTextContent('Tulsa County.');
  expect(getAlertSection('When')).toHaveTextContent('Tonight.');
  expect(getAlertSection('What to do')).toHaveTextContent('Tie down trash cans.');
});

test('check 6: a null instruction hides the What to do section', async () => {
  await renderWithAlerts([{...windAdvisory, instruction: null}]);

  await openAlertDetail('Wind Advisory');

  expect(screen.getByRole('heading', {name: 'When'})).toBeOnTheScreen();
  expect(screen.queryByText('What to do')).not.toBeOnTheScreen();
});
