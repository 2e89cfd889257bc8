import {refreshBriefings, scheduleBriefings} from 'notifications/briefings/schedule';
import {deleteBriefing, saveBriefing} from 'storage/briefings';
import {
  createBriefingDevice,
  createDraft,
  getDeliveredTitles,
  getDeliveries,
  runBackgroundProcess,
  startProcess,
} from 'tests/support/notifications';
import {DAY_MS, MINUTE_MS} from 'utils/time';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

/** Moves the clock in steps of 30 min with the app closed, and returns the UTC time and title of each delivery. */
function collectDeliveries(device, endTime) {
  while (device.clock.getTime() < Date.parse(endTime)) {
    device.clock.advanceTime(30 * MINUTE_MS);
  }
  return getDeliveries(device).map(
    ({deliveredAt, title}) => `${new Date(deliveredAt).toISOString().slice(5, 16)} ${title}`,
  );
}

async function createScheduledDevice(draftValues, time) {
  const device = await createBriefingDevice([createDraft(draftValues)], {time});
  await runBackgroundProcess(device);
  return device;
}

test('with the app closed for a week, each briefing has the date and the forecast of its own day', async () => {
  const device = await createBriefingDevice();
  const {storage} = await runBackgroundProcess(device);
  const dayPeriods = storage.snapshots.read('tulsa', 'forecast').data.filter(period => period.isDaytime);

  for (let dayIndex = 0; dayIndex < 7; dayIndex++) {
    device.clock.advanceTime(DAY_MS);
  }

  expect(getDeliveredTitles(device).map(title => title.replace('Tulsa, OK · ', ''))).toEqual([
    'Wed, May 20',
    'Thu, May 21',
    'Fri, May 22',
    'Sat, May 23',
    'Sun, May 24',
    'Mon, May 25',
    'Tue, May 26',
  ]);
  expect(getDeliveries(device).map(({body}) => body)).toEqual([
    ...dayPeriods.slice(1).map(({shortText, tempF}) => expect.stringContaining(`Today: ${shortText}, high ${tempF}°`)),
    "Open the app for today's forecast",
  ]);
});

test('a briefing at midnight has the new date', async () => {
  const device = await createScheduledDevice({time: '00:00'}, '2026-05-19T23:30:00-05:00');

  expect(collectDeliveries(device, '2026-05-20T12:00Z')).toEqual(['05-20T05:00 Tulsa, OK · Wed, May 20']);
});

test('a briefing keeps its local time and date when DST starts', async () => {
  const device = await createScheduledDevice({time: '23:30'}, '2026-03-07T12:00:00-06:00');

  expect(collectDeliveries(device, '2026-03-09T12:00Z')).toEqual([
    '03-08T05:30 Tulsa, OK · Sat, Mar 7',
    '03-09T04:30 Tulsa, OK · Sun, Mar 8',
  ]);
});

test('a briefing keeps its local time and date when DST ends', async () => {
  const device = await createScheduledDevice({time: '00:30'}, '2026-10-31T12:00:00-05:00');

  expect(collectDeliveries(device, '2026-11-02T12:00Z')).toEqual([
    '11-01T05:30 Tulsa, OK · Sun, Nov 1',
    '11-02T06:30 Tulsa, OK · Mon, Nov 2',
  ]);
});

test.each([
  ['skips', '02:30', '2026-03-07T12:00:00-06:00', 'Tulsa, OK · Sun, Mar 8'],
  ['repeats', '01:30', '2026-10-31T12:00:00-05:00', 'Tulsa, OK · Sun, Nov 1'],
])(
  'a briefing in the hour that DST %s has the date of that day',
  async (_description, time, startTime, expectedTitle) => {
    const device = await createScheduledDevice({time}, startTime);

    device.clock.advanceTime(DAY_MS);

    expect(getDeliveredTitles(device)).toEqual([expectedTitle]);
  },
);

test('the time is the phone’s, and the date and period are the location’s', async () => {
  const device = await createScheduledDevice({locationId: 'fairbanks', time: '01:00'}, '2026-05-19T22:00:00-05:00');

  expect(collectDeliveries(device, '2026-05-20T12:00Z')).toEqual(['05-20T06:00 Fairbanks, AK · Tue, May 19']);
  expect(getDeliveries(device)[0].body).toMatch(/^Tonight: /);
});

test('five briefings take 35 triggers, however many runs overlap', async () => {
  const device = await createBriefingDevice(Array.from({length: 5}, () => createDraft()));
  const runtime = await startProcess(device);

  await Promise.all([refreshBriefings(runtime), refreshBriefings(runtime), runBackgroundProcess(device)]);

  expect(await device.notifications.getScheduledIds()).toHaveLength(35);
});

test('a deletion during a run leaves no trigger', async () => {
  const device = await createBriefingDevice();
  const runtime = await startProcess(device);
  let secondRun;
  jest.spyOn(device.notifications, 'scheduleWeekly').mockImplementationOnce(async () => {
    deleteBriefing(runtime.storage.briefings, 'briefing-0');
    secondRun = scheduleBriefings(runtime);
  });

  await scheduleBriefings(runtime);
  await secondRun;

  expect(await device.notifications.getScheduledIds()).toEqual([]);
});

test.each(['cancelScheduled', 'scheduleWeekly'])(
  'after an edit is interrupted in %s, the next run leaves only the new time',
  async methodName => {
    const device = await createScheduledDevice({}, '2026-05-19T12:00:00-05:00');
    const runtime = await startProcess(device);
    jest.spyOn(device.notifications, methodName).mockRejectedValueOnce(new Error('Interrupted'));
    saveBriefing(runtime.storage.briefings, 'briefing-0', createDraft({time: '08:00'}));
    await scheduleBriefings(runtime);

    await runBackgroundProcess(device);

    expect(await device.notifications.getScheduledIds()).toHaveLength(7);
    expect(collectDeliveries(device, '2026-05-20T18:00Z')).toEqual(['05-20T13:00 Tulsa, OK · Wed, May 20']);
  },
);

test('a briefing whose location was deleted just before the process ended is removed with its triggers', async () => {
  const device = await createScheduledDevice();
  const {storage} = await startProcess(device);
  storage.locations.update(locations => locations.filter(({id}) => id !== 'tulsa'));
  await storage.flush();

  const runtime = await runBackgroundProcess(device);

  expect(runtime.storage.briefings.getState()).toEqual([]);
  expect(await device.notifications.getScheduledIds()).toEqual([]);
});

test.each([
  ['06:59:00', [0, 1, 2, 3, 4, 5, 6]],
  ['06:59:58', [0, 1, 2, 4, 5, 6]],
  ['07:59:00', [0, 1, 2, 4, 5, 6]],
  ['08:00:00', [0, 1, 2, 3, 4, 5, 6]],
])('at %s on Wednesday a 7 AM briefing is rescheduled for the weekdays %j', async (time, expectedWeekdays) => {
  const device = await createScheduledDevice();
  device.clock.setTime(`2026-05-20T${time}-05:00`);
  const scheduleWeekly = jest.spyOn(device.notifications, 'scheduleWeekly');

  await scheduleBriefings(await startProcess(device));

  expect(scheduleWeekly.mock.calls.map(([, {weekday}]) => weekday)).toEqual(expectedWeekdays);
});

test('the background task rebuilds the text from a new forecast', async () => {
  const device = await createScheduledDevice({time: '15:00', period: 'tonight'});
  device.clock.advanceTime(15 * MINUTE_MS);
  device.providers.setWeather('winterStorm');

  await runBackgroundProcess(device);
  device.clock.setTime('2026-05-19T15:00:00-05:00');

  expect(getDeliveries(device)[0].body).toMatch(/^Tonight: .*Snow.*% snow \([\d.]+ in\)$/);
});

test('a briefing is scheduled while its forecast request is still pending', async () => {
  const device = await createBriefingDevice();
  device.providers.setLatency(Infinity);

  void refreshBriefings(await startProcess(device));
  await jest.advanceTimersByTimeAsync(0);
  device.clock.advanceTime(DAY_MS);

  expect(getDeliveries(device)).toMatchObject([{body: "Open the app for today's forecast"}]);
});
