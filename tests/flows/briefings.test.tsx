import {fireEvent, screen} from '@testing-library/react-native';

import {updateLocation} from 'storage/locations';
import {updateSettings} from 'storage/settings';
import {createBriefingDevice, createDraft, getDeliveredTitles, getDeliveries} from 'tests/support/notifications';
import {changeDevice, closeApp, flushUpdates, renderApp, renderScenario, resumeApp} from 'tests/support/renderApp';
import {openTab, pressControl} from 'tests/support/userActions';

const BLOCKED_MESSAGE = 'Briefings cannot be delivered while notifications are off.';

/** Opens the Briefing tab with one briefing for Denver at 7 AM. Tulsa is selected. */
async function openBriefings(changeSetUp = () => {}) {
  const device = await createBriefingDevice([createDraft({locationId: 'denver'})]);
  changeSetUp(device.notifications);
  const {storage} = await renderApp(device);
  await openTab('Briefing');
  return {device, storage};
}

async function closeAppUntil(device, time = '2026-05-20T07:00:00-05:00') {
  await closeApp();
  device.clock.setTime(time);
}

test('with five briefings Add is disabled and a message explains the limit', async () => {
  await renderScenario('briefings-limit');

  await openTab('Briefing');

  expect(screen.getByRole('button', {name: 'Add a briefing'})).toBeDisabled();
  expect(screen.getByText('You can have up to 5 briefings. Delete one to add another.')).toBeOnTheScreen();
});

test('without a forecast, the list does not ask the user to open the app', async () => {
  await renderScenario('briefings-offline');

  await openTab('Briefing');

  expect(screen.getAllByText('Forecast not loaded yet')[0]).toBeOnTheScreen();
  expect(screen.queryByText(/^Open the app/)).toBeNull();
});

test('a briefing that is turned off does not arrive', async () => {
  const {device} = await openBriefings();

  await fireEvent(screen.getByLabelText(/^7:00 AM briefing/), 'valueChange', false);
  await flushUpdates();
  await closeAppUntil(device);

  expect(getDeliveries(device)).toEqual([]);
});

test('a unit change rebuilds the text as the list previews it', async () => {
  const {device, storage} = await openBriefings();

  await changeDevice(() => updateSettings(storage.settings, {tempUnit: 'C'}));
  const previewText = screen.getByText(/^Today: .+, high [12]\d°/).props.children;
  await closeAppUntil(device);

  expect(getDeliveries(device)).toMatchObject([{body: previewText}]);
});

test('renaming the location rebuilds the title', async () => {
  const {device, storage} = await openBriefings();

  await changeDevice(() => updateLocation(storage.locations, 'denver', {name: 'Cabin'}));
  await closeAppUntil(device);

  expect(getDeliveredTitles(device)).toEqual(['Cabin · Wed, May 20']);
});

test('after a change of the phone’s time zone the briefing arrives at 7 AM in the new zone', async () => {
  const {device} = await openBriefings();

  await changeDevice(() => device.clock.setTimeZone('America/New_York'));
  await closeAppUntil(device, '2026-05-20T07:00:00-04:00');

  expect(getDeliveredTitles(device)).toEqual(['Denver, CO · Wed, May 20']);
});

test('a briefing for the current location gets its forecast while another location is selected', async () => {
  const device = await createBriefingDevice([createDraft({locationId: 'current'})]);
  await renderApp(device);

  await closeAppUntil(device);

  expect(getDeliveries(device)).toMatchObject([
    {title: 'Near Wichita, KS · Wed, May 20', body: expect.stringMatching(/^Today: /)},
  ]);
});

test('a tap on a briefing opens Home for its location', async () => {
  const {device} = await openBriefings();
  await changeDevice(() => device.clock.setTime('2026-05-20T07:00:00-05:00'));

  await changeDevice(() => device.notifications.tap(getDeliveries(device)[0]));

  expect(screen.getByRole('button', {name: /^Denver, CO.*change location/})).toBeOnTheScreen();
});

test.each([
  ['permission', {status: 'denied'}],
  ['briefing channel', {disabledChannelIds: ['briefings']}],
])('with the %s off, a prompt links to the system settings', async (_description, restriction) => {
  const {device} = await openBriefings(({permissions}) => Object.assign(permissions, restriction));

  await pressControl('Open Settings');

  expect(screen.getByText(BLOCKED_MESSAGE)).toBeOnTheScreen();
  expect(device.system.calls.getState().at(-1).name).toBe('openSettings');
});

test('the prompt clears when the user returns with the permission granted', async () => {
  const {device} = await openBriefings(({permissions}) => Object.assign(permissions, {status: 'denied'}));

  await resumeApp(device, () => Object.assign(device.notifications.permissions, {status: 'granted'}));

  expect(screen.queryByText(BLOCKED_MESSAGE)).toBeNull();
});

test('allowing exact alarms clears their notice and schedules the triggers again', async () => {
  const {device} = await openBriefings(({permissions}) => Object.assign(permissions, {canScheduleExactAlarms: false}));
  const scheduleWeekly = jest.spyOn(device.notifications, 'scheduleWeekly');

  await pressControl('Allow');

  expect(screen.queryByText(/up to an hour late/)).toBeNull();
  expect(scheduleWeekly).toHaveBeenCalled();
});

test('a failure to schedule is shown, and Retry schedules the briefing', async () => {
  const {device} = await openBriefings(scheduler =>
    jest.spyOn(scheduler, 'scheduleWeekly').mockRejectedValue(new Error('Native call failed')),
  );
  expect(screen.getByText('Briefings could not be scheduled.')).toBeOnTheScreen();
  device.notifications.scheduleWeekly.mockRestore();

  await pressControl('Retry');

  expect(await device.notifications.getScheduledIds()).toHaveLength(7);
});
