import {screen} from '@testing-library/react-native';

import {createRecordedDevice, RECORDED_PLACES} from 'tests/recordings/recordedDevice';
import {getAlertRowTitles, openAlertDetail} from 'tests/support/alertFlows';
import {getAlertSection} from 'tests/support/alertSections';
import {renderApp} from 'tests/support/renderApp';
import {openTab} from 'tests/support/userActions';

describe.each([
  {
    name: 'Boerne, TX',
    coordinates: {lat: 29.7947, lon: -98.732},
    zones: {forecastZone: 'TXZ189', county: 'TXC259', fireZone: 'TXZ189'},
    expectedSummary: 'FLASH FLOOD EMERGENCY FOR BOERNE',
  },
  {
    name: 'D’Hanis, TX',
    coordinates: {lat: 29.3305, lon: -99.2798},
    zones: {forecastZone: 'TXZ204', county: 'TXC325', fireZone: 'TXZ204'},
    expectedSummary: "FLASH FLOOD EMERGENCY FOR D'HANIS",
  },
])('the recorded flash flood emergency for $name', ({expectedSummary, ...place}) => {
  beforeEach(async () => {
    const alertFeed = {alertsPath: 'nws/alerts/active-nationwide-2026-07-15.json', time: '2026-07-15T20:00:45Z'};
    // The towns have no recorded forecast. Cedar Rapids is in the same time zone.
    await renderApp(await createRecordedDevice({...RECORDED_PLACES.cedarRapids, ...alertFeed, ...place}));
  });

  test('is the top alert on Home', () => {
    expect(screen.getByRole('button', {name: /^Flash Flood Emergency, Until/})).toHaveTextContent(/Act now/);
  });

  test('has the category Emergency in the list', async () => {
    await openTab('Alerts');

    expect(getAlertRowTitles()).toContain('Emergency: Flash Flood Emergency');
  });

  test('has the emergency treatment on Alert Detail', async () => {
    await openAlertDetail('Flash Flood Emergency');

    expect(screen.getByText('Life-threatening. Act now.')).toBeOnTheScreen();
    expect(screen.getByText('Catastrophic damage threat')).toBeOnTheScreen();
    expect(getAlertSection('What to do')).toHaveTextContent(/^Move to higher ground now!/);
    expect(screen.getByText(`${place.name} is inside the warned area`)).toBeOnTheScreen();
    expect(getAlertSection('What')).toHaveTextContent(
      new RegExp(`^${expectedSummary}\\s*Life threatening flash flooding`),
    );
  });
});
