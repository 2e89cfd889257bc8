import {screen} from '@testing-library/react-native';

import {createRecordedDevice, RECORDED_PLACES} from 'tests/recordings/recordedDevice';
import {getAlertRowTitles, openAlertDetail} from 'tests/support/alertFlows';
import {getAlertSection} from 'tests/support/alertSections';
import {renderApp} from 'tests/support/renderApp';
import {openTab} from 'tests/support/userActions';

const PLACES = {
  ...RECORDED_PLACES,
  redOak: {
    ...RECORDED_PLACES.cedarRapids,
    name: 'Red Oak, IA',
    coordinates: {lat: 41, lon: -95.15},
    zones: {forecastZone: 'IAZ080', county: 'IAC137', fireZone: 'IAZ080'},
  },
};

async function renderPlace(place) {
  await renderApp(await createRecordedDevice(PLACES[place]));
}

test.each([
  ['phoenix', /^Air Quality Alert, Until 9:00 PM, 1 active alert$/],
  ['cedarRapids', /^Tornado Watch, Until 9:00 PM, 2 active alerts$/],
  ['redOak', /^Tornado Warning, Until 3:00 PM.*, 3 active alerts$/],
])('the banner on Home in %s reads %s', async (place, expected) => {
  await renderPlace(place);

  expect(screen.getByRole('button', {name: expected})).toBeOnTheScreen();
});

test('Utqiagvik has no active alerts', async () => {
  await renderPlace('utqiagvik');

  await openTab('Alerts');

  expect(screen.getByText('No active alerts for this location')).toBeOnTheScreen();
});

test('Cedar Rapids does not list the Tornado Warning on the other side of the state', async () => {
  await renderPlace('cedarRapids');

  await openTab('Alerts');

  expect(getAlertRowTitles().filter(title => title.includes('Tornado'))).toEqual(['Watch: Tornado Watch']);
});

test('the Tornado Watch in Cedar Rapids has its area, times and sender, and no instruction', async () => {
  await renderPlace('cedarRapids');

  await openAlertDetail('Tornado Watch');

  expect(screen.getByText(/^Tornado Watch issued May 21 at 1:15PM CDT until May 21 at 9:00PM/)).toBeOnTheScreen();
  expect(screen.getByText(/^Benton.*Linn.*Washington/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Issued: 1:15 PM')).toBeOnTheScreen();
  expect(screen.getByLabelText('Expires: 9:00 PM')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sender: NWS Quad Cities IA IL')).toBeOnTheScreen();
  expect(screen.queryByText('What to do')).not.toBeOnTheScreen();
});

test('the Tornado Warning at 41.0,-95.15 has its hazard and instruction, and contains the point', async () => {
  await renderPlace('redOak');

  await openAlertDetail('Tornado Warning');

  expect(screen.getByText(/^Tornado and half dollar size hail\./)).toBeOnTheScreen();
  expect(getAlertSection('What to do')).toHaveTextContent(/^TAKE COVER NOW! Move to a basement/);
  expect(screen.getByText('Red Oak, IA is inside the warned area')).toBeOnTheScreen();
  expect(screen.getByLabelText('Issued: 2:26 PM')).toBeOnTheScreen();
  expect(screen.getByLabelText('Expires: 3:00 PM')).toBeOnTheScreen();
});

test('the Air Quality Alert in Phoenix has its free text, time and sender', async () => {
  await renderPlace('phoenix');

  await openAlertDetail('Air Quality Alert');

  expect(getAlertSection('What')).toHaveTextContent(/^The Arizona Department .* Ozone High Pollution Advisory/);
  expect(screen.getByLabelText('Issued: 8:48 AM')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sender: NWS Phoenix AZ')).toBeOnTheScreen();
});
