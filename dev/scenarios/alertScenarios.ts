import type {FakeDevice} from 'dev/device/fakeDevice';
import {flashFloodWarning, tornadoWarning, tornadoWatch} from 'dev/providers/alerts/templates';
import {defineScenario, type DeviceState, type Scenario} from 'dev/scenarios/setUp';
import {fetchZoneAlerts} from 'network/nws/alerts';
import type {ZoneCodes} from 'types/location';
import {HOUR_MS} from 'utils/time';
import {createAlertIndex, findCandidates} from 'weather/alerts/notification/alertIndex';
import {createNotificationContent} from 'weather/alerts/notification/content';

const TULSA_ZONES: ZoneCodes = {forecastZone: 'OKZ060', county: 'OKC143', fireZone: null};

/** Taps the notification of the highest-ranking alert that the fake providers have for Tulsa County. */
export async function tapTulsaAlertNotification({httpClient, clock, notifications}: FakeDevice): Promise<void> {
  const now = clock.getTime();
  const alertIndex = createAlertIndex(await fetchZoneAlerts(httpClient, [TULSA_ZONES]), now);
  const [notification] = findCandidates(alertIndex, [TULSA_ZONES]);
  if (!notification) {
    throw new Error('The fake providers have no alert for county OKC143.');
  }
  const content = createNotificationContent(notification, now);
  notifications.tap({...content, id: content.collapseId});
}

/** Returns a launch by a tap on a Tornado Warning for Tulsa. `changeDevice` runs between the tap and the launch. */
function defineNotificationLaunch(
  description: string,
  state: DeviceState,
  changeDevice?: (device: FakeDevice) => void,
): Scenario {
  return defineScenario(`Opened from a notification: ${description}`, state, async device => {
    device.providers.setAlerts([tornadoWarning, tornadoWatch]);
    await tapTulsaAlertNotification(device);
    changeDevice?.(device);
  });
}

export const ALERT_SCENARIOS = {
  'alerts-elsewhere': defineScenario('A warning for another part of the county', {}, ({providers}) =>
    providers.setAlerts([flashFloodWarning]),
  ),
  'alerts-last-known': defineScenario(
    'Offline past the expiry of a warning that has not ended',
    {weather: 'extremeCold', time: '2026-02-10T07:05:00-09:00', placeIds: ['fairbanks'], isCached: true},
    device => {
      device.clock.advanceTime(14 * HOUR_MS);
      device.setOnline(false);
    },
  ),
  'alert-by-id': defineNotificationLaunch('its location was deleted', {placeIds: ['denver']}),
  'alert-ended': defineNotificationLaunch('an hour later', {}, ({clock}) => clock.advanceTime(HOUR_MS)),
  'alert-loading': defineNotificationLaunch('no answer', {}, ({providers}) => providers.setLatency(Infinity)),
  'alert-failure': defineNotificationLaunch('503', {}, ({providers}) => {
    providers.setFault('alertById', '503');
    providers.setFault('pointAlerts', '503');
    providers.setFault('zoneAlerts', '503');
  }),
  'alert-offline': defineNotificationLaunch('offline', {}, device => device.setOnline(false)),
  'alert-not-found': defineNotificationLaunch('404', {}, ({providers}) => providers.setAlerts([])),
};
