import {createFakeKeyValueStore} from 'dev/device/fakeKeyValueStore';
import {openAppStorage} from 'storage/appStorage';

/** Samples of the released formats. They must never be edited: a new format gets a new sample and a migration. */
const VERSION_1_SAMPLES = {
  locations: [
    {
      id: 'current',
      name: 'Current location',
      isCurrent: true,
      monitorAlerts: false,
      createdAt: '1970-01-01T00:00:00.000Z',
      coordinates: null,
      area: null,
      grid: null,
      pointCheckedAt: null,
      stationId: null,
    },
    {
      id: 'denver',
      name: 'Denver, CO',
      isCurrent: false,
      monitorAlerts: true,
      createdAt: '2026-05-01T00:00:00.000Z',
      coordinates: {lat: 39.7392, lon: -104.9847},
      area: {
        zones: {forecastZone: 'COZ040', county: 'COC031', fireZone: 'COZ240'},
        timeZone: 'America/Denver',
        officeId: 'BOU',
        nearestTown: 'Denver, CO',
      },
      grid: {gridId: 'BOU', gridX: 63, gridY: 62},
      pointCheckedAt: '2026-05-19T12:00:00.000Z',
      stationId: 'KDEN',
    },
  ],
  settings: {
    tempUnit: 'C',
    windUnit: 'kmh',
    pressureUnit: 'hPa',
    pushToken: 'ios:token',
    selectedLocationId: 'denver',
    hasCompletedFirstRun: true,
    hasDismissedMonitoringOffer: true,
  },
  briefings: [
    {
      id: 'morning',
      locationId: 'denver',
      time: '06:45',
      period: 'today',
      enabled: true,
      notificationIds: [...'abcdefg'],
    },
  ],
  monitoring: {
    mode: 'relay',
    checkedAt: 2000,
    subscription: {requestKey: '[]', syncedAt: 1000},
    obsoleteTokens: ['ios:old'],
  },
  notifiedAlerts: [
    {
      alertId: 'urn:oid:1',
      eventKey: 'KBOU.TO.W.0001',
      hasVtec: true,
      zoneKeys: ['county:COC031'],
      severity: 'Extreme',
      damage: 'considerable',
      isTornadoObserved: true,
      startsAt: 1000,
      endsAt: 2000,
    },
  ],
};

function openSamples(overrides = {}) {
  const keyValueStore = createFakeKeyValueStore();
  for (const [key, data] of Object.entries({...VERSION_1_SAMPLES, ...overrides})) {
    keyValueStore.entries.set(key, JSON.stringify({version: 1, data}));
  }
  return openAppStorage(keyValueStore);
}

test.each(Object.keys(VERSION_1_SAMPLES))('version 1 of %s is read without loss', async key => {
  const storage = await openSamples();

  expect(storage[key].getState()).toMatchObject(VERSION_1_SAMPLES[key]);
});

test('unreadable locations do not delete their briefings', async () => {
  const storage = await openSamples({locations: 'corrupt'});

  expect(storage.briefings.getState()).toHaveLength(1);
});
