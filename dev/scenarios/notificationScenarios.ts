import type {FakeDevice} from 'dev/device/fakeDevice';
import {setUpBriefings, setUpMonitoring} from 'dev/notifications/setUpNotifications';
import {defineScenario, type Scenario} from 'dev/scenarios/setUp';
import type {BriefingDraft} from 'types/briefing';
import {CURRENT_LOCATION_ID} from 'types/location';

type DeviceChange = (device: FakeDevice) => void;

const SAMPLE_BRIEFINGS: BriefingDraft[] = [
  {locationId: 'denver', time: '06:45', period: 'today', enabled: true},
  {locationId: 'fairbanks', time: '17:30', period: 'tonight', enabled: true},
  {locationId: 'tulsa', time: '20:00', period: 'tonight', enabled: false},
  {locationId: CURRENT_LOCATION_ID, time: '12:00', period: 'today', enabled: true},
  {locationId: 'tulsa', time: '13:55', period: 'today', enabled: true},
];

function defineBriefingScenario(description: string, changeDevice?: DeviceChange): Scenario {
  return defineScenario(description, {weather: 'mixed'}, async device => {
    await setUpBriefings(device, SAMPLE_BRIEFINGS.slice(0, 3));
    changeDevice?.(device);
  });
}

function defineMonitoringScenario(description: string, changeDevice?: DeviceChange): Scenario {
  return defineScenario(description, {}, async device => {
    await setUpMonitoring(device, ['tulsa']);
    changeDevice?.(device);
  });
}

function denyNotifications({notifications}: FakeDevice): void {
  notifications.permissions.status = 'denied';
}

export const NOTIFICATION_SCENARIOS = {
  briefings: defineBriefingScenario('Three briefings'),
  'briefings-limit': defineScenario('Five briefings, the next one in 14 min', {weather: 'mixed'}, device =>
    setUpBriefings(device, SAMPLE_BRIEFINGS),
  ),
  'briefings-denied': defineBriefingScenario('Briefings without the notification permission', denyNotifications),
  'briefings-inexact': defineBriefingScenario('Briefings without Android’s exact alarms', ({notifications}) => {
    notifications.permissions.canScheduleExactAlarms = false;
  }),
  'briefings-loading': defineBriefingScenario('Briefings whose forecasts never arrive', ({providers}) =>
    providers.setLatency(Infinity),
  ),
  'briefings-offline': defineBriefingScenario('Briefings offline, with nothing cached', device =>
    device.setOnline(false),
  ),
  monitoring: defineMonitoringScenario('Tulsa is monitored through the relay'),
  'monitoring-no-relay': defineMonitoringScenario('A build without a relay address', device => {
    device.pushGateway = null;
  }),
  'monitoring-relay-down': defineMonitoringScenario('The relay is unreachable, so the phone checks', ({relay}) => {
    relay.status = 'unreachable';
  }),
  'monitoring-blocked': defineMonitoringScenario('Monitoring without the notification permission', denyNotifications),
  'monitoring-no-position': defineScenario('The current location is monitored without location access', {}, device => {
    device.position.permission = 'denied';
    return setUpMonitoring(device, [CURRENT_LOCATION_ID]);
  }),
};
