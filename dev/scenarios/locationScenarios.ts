import type {FakeDevice} from 'dev/device/fakeDevice';
import {defineFailure} from 'dev/scenarios/networkScenarios';
import {defineScenario, runEarlierLaunch, SAMPLE_PLACE_IDS} from 'dev/scenarios/setUp';
import {saveBriefing} from 'storage/briefings';
import {updateLocation} from 'storage/locations';

const LONGEST_NAME = 'Grandma and Grandpa’s cabin on the north shore of Grand Lake';

/** Gives Denver a name of the greatest length, monitoring and two briefings. */
function customizeDenver(device: FakeDevice): Promise<void> {
  return runEarlierLaunch(device, ({storage}) => {
    updateLocation(storage.locations, 'denver', {name: LONGEST_NAME, monitorAlerts: true});
    saveBriefing(storage.briefings, 'morning', {locationId: 'denver', time: '07:00', period: 'today', enabled: true});
    saveBriefing(storage.briefings, 'evening', {locationId: 'denver', time: '18:00', period: 'tonight', enabled: true});
  });
}

export const LOCATION_SCENARIOS = {
  'location-limit': defineScenario('10 saved locations', {placeIds: SAMPLE_PLACE_IDS}),
  'location-long-name': defineScenario(
    'A monitored location with a long name and briefings, and notifications denied',
    {weather: 'heatAndSmoke'},
    async device => {
      device.notifications.permissions.status = 'denied';
      await customizeDenver(device);
    },
  ),
  'search-not-covered': defineScenario('404 from every point lookup', {}, ({providers}) =>
    providers.setFault('points', '404'),
  ),
  'geocoder-failure': defineFailure('geocoder'),
};
