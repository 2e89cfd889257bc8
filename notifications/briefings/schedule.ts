import {refreshWeather} from 'network/queries/refresh';
import {type BriefingInput, createBriefingContent} from 'notifications/briefings/content';
import {getNextWeeklyTime} from 'notifications/briefings/deliveryTime';
import {getProcessState} from 'notifications/processState';
import {tryOperation} from 'notifications/tryOperation';
import type {Runtime} from 'runtime';
import {BRIEFING_CHANNEL_ID} from 'services/notificationChannels';
import {findLocation} from 'storage/locations';
import type {Briefing} from 'types/briefing';
import type {SavedLocation} from 'types/location';
import {HOUR_MS, SECOND_MS} from 'utils/time';
import {parseTimeOfDay} from 'utils/timeOfDay';
import {selectCurrentGrid} from 'weather/currentGrid';

/** Android delivers an inexact alarm up to this late. Scheduling its trigger again would move it to the next week. */
const MAX_ALARM_DELAY_MS = HOUR_MS;
/** A trigger that is due this soon can pass before the native call arrives. */
const SCHEDULING_MARGIN_MS = 5 * SECOND_MS;

interface ActiveBriefing {
  briefing: Briefing;
  location: SavedLocation;
}

function readBriefingInput({storage, services}: Runtime, {briefing, location}: ActiveBriefing): BriefingInput {
  const forecast = storage.snapshots.read(location.id, 'forecast');
  return {
    period: briefing.period,
    location,
    timeZone: location.area?.timeZone ?? services.clock.getTimeZone(),
    forecast,
    grid: selectCurrentGrid(storage.snapshots.read(location.id, 'gridForecast'), forecast),
    tempUnit: storage.settings.getState().tempUnit,
  };
}

/** One trigger per weekday carries the text for its own next date, so the texts stay right while the app is closed. */
async function scheduleBriefing(
  runtime: Runtime,
  {briefing, location}: ActiveBriefing,
  scheduledIds: string[],
): Promise<void> {
  const {clock, notifications} = runtime.services;
  const input = readBriefingInput(runtime, {briefing, location});
  const zonedTime = {time: briefing.time, timeZone: clock.getTimeZone()};
  for (const [weekday, id] of briefing.notificationIds.entries()) {
    const now = clock.getTime();
    const isDue = getNextWeeklyTime(zonedTime, weekday, now - MAX_ALARM_DELAY_MS) <= now + SCHEDULING_MARGIN_MS;
    if (isDue && scheduledIds.includes(id)) {
      continue;
    }
    const {title, body} = createBriefingContent(input, getNextWeeklyTime(zonedTime, weekday, now));
    const data = {briefingLocationId: location.id};
    await notifications.scheduleWeekly(
      {id, title, body, data, channelId: BRIEFING_CHANNEL_ID, isTimeSensitive: false},
      {weekday, ...parseTimeOfDay(briefing.time)},
    );
  }
}

function getActiveBriefings({storage}: Runtime): ActiveBriefing[] {
  return storage.briefings.getState().flatMap(briefing => {
    const location = findLocation(storage.locations, briefing.locationId);
    return briefing.enabled && location ? [{briefing, location}] : [];
  });
}

/**
 * Unchanged triggers are scheduled again too. Android keeps listing a trigger whose alarm a force stop has removed,
 * and does not move an alarm after a change of time zone or of the exact alarm permission.
 */
async function replaceSchedule(runtime: Runtime): Promise<void> {
  const {notifications} = runtime.services;
  const scheduledIds = await notifications.getScheduledIds();
  const activeBriefings = getActiveBriefings(runtime);
  const activeIds = activeBriefings.flatMap(({briefing}) => briefing.notificationIds);
  if (!runtime.storage.hasReadFailure) {
    await Promise.all(scheduledIds.filter(id => !activeIds.includes(id)).map(id => notifications.cancelScheduled(id)));
  }
  for (const activeBriefing of activeBriefings) {
    await scheduleBriefing(runtime, activeBriefing, scheduledIds);
  }
}

/** Makes the system's triggers match the briefings and the stored forecasts. Never rejects. */
export async function scheduleBriefings(runtime: Runtime): Promise<void> {
  const {scheduleMutex, hasScheduleFailed} = getProcessState(runtime);
  await scheduleMutex.runExclusive(async () => {
    const hasSucceeded = await tryOperation('scheduleBriefings', () => replaceSchedule(runtime));
    hasScheduleFailed.setState(!hasSucceeded);
  });
}

/** Schedules at once, so that a slow network delays no change, and again after the forecasts have been refreshed. */
export async function refreshBriefings(runtime: Runtime): Promise<void> {
  const locationIds = new Set(getActiveBriefings(runtime).map(({location}) => location.id));
  await Promise.all([
    scheduleBriefings(runtime),
    ...[...locationIds].map(id => refreshWeather(runtime, id, {sources: ['forecast', 'gridForecast']})),
  ]);
  if (locationIds.size > 0) {
    await scheduleBriefings(runtime);
  }
}
