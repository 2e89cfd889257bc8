import type {FakeDevice} from 'dev/device/fakeDevice';
import type {WeatherProfileName} from 'dev/providers/model/profiles';
import {refreshWeather} from 'network/queries/refresh';
import {loadRuntime, type Runtime} from 'runtime';
import type {NativeViews} from 'services/nativeViews';
import {createSavedLocation} from 'storage/locations';
import {updateSettings} from 'storage/settings';
import {type Coordinates, CURRENT_LOCATION_ID} from 'types/location';

export interface Scenario {
  description: string;
  setUp: (device: FakeDevice) => Promise<void> | void;
  /** Replaces some of the fake views. */
  nativeViews?: Partial<NativeViews>;
}

/** The keys are the ids of the saved locations. */
const SAMPLE_PLACES = {
  tulsa: {name: 'Tulsa, OK', coordinates: {lat: 36.154, lon: -95.9928}},
  denver: {name: 'Denver, CO', coordinates: {lat: 39.7392, lon: -104.9847}},
  fairbanks: {name: 'Fairbanks, AK', coordinates: {lat: 64.8378, lon: -147.7164}},
  phoenix: {name: 'Phoenix, AZ', coordinates: {lat: 33.4484, lon: -112.074}},
  seattle: {name: 'Seattle, WA', coordinates: {lat: 47.6062, lon: -122.3321}},
  sanFrancisco: {name: 'San Francisco, CA', coordinates: {lat: 37.7749, lon: -122.4194}},
  boston: {name: 'Boston, MA', coordinates: {lat: 42.3584, lon: -71.0598}},
  honolulu: {name: 'Honolulu, HI', coordinates: {lat: 21.3069, lon: -157.8583}},
  sanJuan: {name: 'San Juan, PR', coordinates: {lat: 18.4663, lon: -66.1057}},
  pagoPago: {name: 'Pago Pago, AS', coordinates: {lat: -14.2781, lon: -170.7025}},
} satisfies Record<string, {name: string; coordinates: Coordinates}>;

type SamplePlaceId = keyof typeof SAMPLE_PLACES;
export const SAMPLE_PLACE_IDS = Object.keys(SAMPLE_PLACES) as SamplePlaceId[];

/** A Tuesday afternoon. The phone's time zone is America/Chicago. */
const DEFAULT_TIME = '2026-05-19T13:41:00-05:00';

/** Runs `action` as an earlier launch of the app would. Only what it stores remains. */
export async function runEarlierLaunch(device: FakeDevice, action: (runtime: Runtime) => unknown): Promise<void> {
  const runtime = await loadRuntime({...device});
  await action(runtime);
  await runtime.storage.flush();
  runtime.queryClient.clear();
  device.providers.requests.length = 0;
}

export interface DeviceState {
  weather?: WeatherProfileName;
  time?: string;
  /** The saved locations. The first is selected; with none, the current location is. */
  placeIds?: SamplePlaceId[];
  /** Stores the weather of the saved locations. */
  isCached?: boolean;
}

export function setUpFreshInstall(device: FakeDevice, {weather = 'fair', time = DEFAULT_TIME}: DeviceState = {}): void {
  device.clock.setTimeZone('America/Chicago');
  device.clock.setTime(time);
  device.providers.setWeather(weather);
}

/** Sets up a phone that has completed the first run and granted the location permission. */
export async function setUpReturningUser(device: FakeDevice, state: DeviceState = {}): Promise<void> {
  const {placeIds = ['tulsa', 'denver', 'fairbanks'], isCached = false} = state;
  setUpFreshInstall(device, state);
  device.position.permission = 'granted';
  await runEarlierLaunch(device, async runtime => {
    const savedLocations = placeIds.map(id => ({
      ...createSavedLocation(SAMPLE_PLACES[id], device.clock.getTime()),
      id,
    }));
    runtime.storage.locations.update(locations => [...locations, ...savedLocations]);
    updateSettings(runtime.storage.settings, {
      hasCompletedFirstRun: true,
      selectedLocationId: placeIds[0] ?? CURRENT_LOCATION_ID,
    });
    await Promise.all(placeIds.map(id => refreshWeather(runtime, id, isCached ? {} : {sources: []})));
  });
}

/** Returns the scenario of a returning user. `changeDevice` runs last, after any weather has been cached. */
export function defineScenario(
  description: string,
  state: DeviceState,
  changeDevice?: (device: FakeDevice) => unknown,
): Scenario {
  return {
    description,
    setUp: async device => {
      await setUpReturningUser(device, state);
      await changeDevice?.(device);
    },
  };
}
