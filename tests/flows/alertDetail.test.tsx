import {screen} from '@testing-library/react-native';

import {
  extremeColdWarning,
  flashFloodWarning,
  severeThunderstormWarning,
  tornadoEmergency,
  tornadoWarning,
  windAdvisory,
} from 'dev/providers/alerts/templates';
import {updateSettings} from 'storage/settings';
import {
  createDeviceWithAlerts,
  getAlertRowTitles,
  openAlertDetail,
  pollAlerts,
  renderWithAlerts,
  setAlertListFault,
} from 'tests/support/alertFlows';
import {getAlertSection} from 'tests/support/alertSections';
import {advanceClock, changeDevice, renderApp} from 'tests/support/renderApp';
import {pressControl} from 'tests/support/userActions';

async function renderAlertDetail(template) {
  const device = await renderWithAlerts([template]);
  await openAlertDetail(template.event);
  return device;
}

function getHeadings() {
  return screen.getAllByRole('heading').map(heading => heading.props.children);
}

function getSharedText({system}) {
  return system.calls.getState().findLast(({name}) => name === 'shareText').argument;
}

describe('content', () => {
  test('a warning puts What to do before every other section', async () => {
    await renderAlertDetail(tornadoWarning);

    expect(getHeadings().slice(0, 5)).toEqual(['Tornado Warning', 'What to do', 'What', 'Where', 'When']);
  });

  test('an advisory puts What to do after When', async () => {
    await renderAlertDetail(windAdvisory);

    expect(getHeadings().slice(3, 6)).toEqual(['When', 'What to do', 'Full official text']);
  });

  test('More details reveals the other sections', async () => {
    await renderAlertDetail(tornadoWarning);

    await pressControl('More details');

    expect(getAlertSection('Source')).toHaveTextContent('Rotation on Doppler radar.');
  });

  test('the chips give the time remaining and the threats in the chosen units', async () => {
    const runtime = await renderApp(await createDeviceWithAlerts([severeThunderstormWarning]));
    await changeDevice(() => updateSettings(runtime.storage.settings, {tempUnit: 'C', windUnit: 'kmh'}));

    await openAlertDetail('Severe Thunderstorm Warning');

    expect(screen.getByText('34 min left')).toBeOnTheScreen();
    expect(screen.getByText('Wind 113 km/h')).toBeOnTheScreen();
    expect(screen.getByText('Hail 4.4 cm')).toBeOnTheScreen();
  });

  test('the full official text can be selected', async () => {
    await renderAlertDetail(tornadoWarning);

    expect(screen.getByText('TORTSA')).toHaveProp('selectable', true);
  });

  test('the issue time, expiry time and sender are shown', async () => {
    await renderAlertDetail(tornadoWarning);

    expect(screen.getByLabelText('Issued: 1:32 PM')).toBeOnTheScreen();
    expect(screen.getByLabelText('Expires: 2:15 PM')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sender: NWS Tulsa OK')).toBeOnTheScreen();
  });

  test('an expiry before the end is explained', async () => {
    await renderAlertDetail(extremeColdWarning);

    expect(screen.getByText(/The alert itself lasts longer/)).toBeOnTheScreen();
  });

  test.each([
    ['Tulsa, OK is inside the warned area', tornadoWarning],
    ['Tulsa, OK is outside the warned area', flashFloodWarning],
  ])('a polygon warning has a map and says "%s"', async (expectedText, template) => {
    await renderAlertDetail(template);

    expect(screen.getByLabelText('Map of the alert area')).toBeOnTheScreen();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the top bar', () => {
  test('Share hands the alert to the share sheet', async () => {
    const device = await renderAlertDetail(tornadoWarning);

    await pressControl('Share alert');

    expect(getSharedText(device)).toMatch(/^Tornado Warning\nUntil 2:15 PM CDT\n\nWhat: A tornado/);
  });

  test('the shared text of a cancelled alert says that it is no longer in effect', async () => {
    const device = await renderAlertDetail(tornadoWarning);
    await pollAlerts(device, []);

    await pressControl('Share alert');

    expect(getSharedText(device)).toMatch(/^This alert is no longer in effect\.\n\nTornado Warning/);
  });

  test('Back returns to the list', async () => {
    await renderAlertDetail(tornadoWarning);

    await pressControl('Back');

    expect(getAlertRowTitles()).toEqual(['Warning: Tornado Warning']);
  });
});

describe('while it is open', () => {
  test('an escalation turns the warning into an emergency', async () => {
    const device = await renderAlertDetail(tornadoWarning);

    await pollAlerts(device, [tornadoEmergency]);

    expect(screen.getByRole('heading', {name: 'Tornado Emergency'})).toBeOnTheScreen();
    expect(screen.getByText('Life-threatening. Act now.')).toBeOnTheScreen();
  });

  test('the alert ends at its end time and keeps its text', async () => {
    const device = await renderAlertDetail(tornadoWarning);

    await advanceClock(device, 34 * 60_000);

    expect(screen.getByText('This alert has ended.')).toBeOnTheScreen();
    expect(screen.getByText(/Rotation on Doppler radar\./)).toBeOnTheScreen();
  });

  test('an ended alert says that the location was inside its area', async () => {
    const device = await renderAlertDetail(tornadoWarning);

    await advanceClock(device, 34 * 60_000);

    expect(screen.getByText('Tulsa, OK was inside the warned area')).toBeOnTheScreen();
  });

  test('an end time that no check confirms is not presented as certain', async () => {
    const device = await renderAlertDetail(tornadoWarning);
    setAlertListFault(device, 'timeout');

    await advanceClock(device, 34 * 60_000);

    expect(screen.getByText('This alert was due to end, but may have been extended.')).toBeOnTheScreen();
  });

  test('a cancellation replaces the countdown', async () => {
    const device = await renderAlertDetail(tornadoWarning);

    await pollAlerts(device, []);

    expect(screen.getByText('This alert is no longer in effect.')).toBeOnTheScreen();
    expect(screen.queryByText(/min left/)).not.toBeOnTheScreen();
  });

  test('a cancelled alert names the warning that is still active', async () => {
    const device = await renderAlertDetail(severeThunderstormWarning);

    await pollAlerts(device, [tornadoWarning]);

    expect(screen.getByRole('button', {name: 'Tornado Warning, Until 2:15 PM, 1 active alert'})).toBeOnTheScreen();
  });

  test('a failed check leaves the alert in effect and says that updates are unavailable', async () => {
    const device = await renderAlertDetail(tornadoWarning);
    setAlertListFault(device, 'timeout');

    await pollAlerts(device, []);

    expect(screen.getByText('33 min left')).toBeOnTheScreen();
    expect(screen.getByText('Alert updates unavailable Last checked 1:41 PM')).toBeOnTheScreen();
  });
});

test('another location inside the polygon is named too', async () => {
  const device = await createDeviceWithAlerts([tornadoWarning]);
  device.position.coordinates = {lat: 36.1, lon: -95.9};
  await renderApp(device);

  await openAlertDetail('Tornado Warning');

  expect(screen.getByText('Your location is inside the warned area')).toBeOnTheScreen();
});
