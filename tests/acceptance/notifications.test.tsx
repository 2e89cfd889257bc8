import {issueAlerts, pollRelay} from 'dev/notifications/issueAlerts';
import {tornadoWarning} from 'dev/providers/alerts/templates';
import {monitorLocation, openLocations} from 'tests/support/locationActions';
import {getDeliveredTitles, getDeliveries} from 'tests/support/notifications';
import {advanceClock, changeDevice, closeApp, renderScenario} from 'tests/support/renderApp';
import {openTab, pressControl} from 'tests/support/userActions';
import {DAY_MS, MINUTE_MS} from 'utils/time';

/** The scenario starts at 1:41 PM. */
async function createBriefingInTwoMinutes() {
  const device = await renderScenario('fair');
  await openTab('Briefing');
  await pressControl('Add a briefing');
  await pressControl(/^Location, /);
  await pressControl('Tulsa, OK', 'radio');
  await pressControl(/change time/);
  for (const wheelRow of ['Hour 1', 'Minute 43', 'Meridiem PM']) {
    await pressControl(wheelRow, 'radio');
  }
  await pressControl('Save');
  return device;
}

test('check 9: a briefing for 2 minutes from now arrives on time with a summary', async () => {
  const device = await createBriefingInTwoMinutes();

  await advanceClock(device, MINUTE_MS);
  await advanceClock(device, MINUTE_MS);

  expect(getDeliveries(device)).toMatchObject([
    {
      title: 'Tulsa, OK · Tue, May 19',
      body: expect.stringMatching(/^Today: .*Sunny, high \d+°/),
      deliveredAt: Date.parse('2026-05-19T13:43:00-05:00'),
    },
  ]);
});

test('check 9: no further notification arrives after the briefing is deleted', async () => {
  const device = await createBriefingInTwoMinutes();
  await advanceClock(device, 2 * MINUTE_MS);

  await pressControl(/^Edit 1:43 PM briefing/);
  await pressControl('Delete briefing');
  await pressControl('Delete');
  await closeApp();
  device.clock.advanceTime(15 * DAY_MS);

  expect(getDeliveries(device)).toHaveLength(1);
});

async function emitWarningForMonitoredLocation() {
  const device = await openLocations();
  await monitorLocation('Tulsa, OK');
  await changeDevice(() => issueAlerts(device, [tornadoWarning]));
  return device;
}

test('check 12: one push arrives for a new alert in a monitored zone', async () => {
  const device = await emitWarningForMonitoredLocation();

  expect(getDeliveries(device)).toMatchObject([
    {title: 'Tornado Warning', body: expect.stringContaining('Tulsa, OK'), origin: 'foregroundPush'},
  ]);
});

test('check 12: replaying the alert id notifies no more, even when the relay sends it again', async () => {
  const device = await emitWarningForMonitoredLocation();

  device.relay.clearRecords();
  await changeDevice(() => pollRelay(device));

  expect(getDeliveredTitles(device)).toEqual(['Tornado Warning']);
});
