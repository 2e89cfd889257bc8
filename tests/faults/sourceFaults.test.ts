import {updatePosition} from 'network/queries/position';
import {findLocation} from 'storage/locations';
import {FAILURES} from 'tests/support/faults';
import {completeRefresh, createHeadlessRuntime} from 'tests/support/headlessRuntime';
import {DAY_MS, MINUTE_MS} from 'utils/time';

/** Each endpoint feeds the source of the same name. */
const SOURCES = [
  'pointAlerts',
  'zoneAlerts',
  'forecast',
  'hourly',
  'stations',
  'observation',
  'airQuality',
  'gridForecast',
  'discussion',
];
/** An alert with null text is still an alert, and an observation with null values is a station's valid answer. */
const SOURCES_WITH_VALID_NULLS = ['pointAlerts', 'zoneAlerts', 'observation'];

function listOutdatedSources({storage, services}, locationId) {
  return SOURCES.filter(source => storage.snapshots.read(locationId, source)?.fetchedAt !== services.clock.getTime());
}

describe.each(SOURCES)('a fault of %s', source => {
  const faults = SOURCES_WITH_VALID_NULLS.includes(source) ? FAILURES : [...FAILURES, 'nulls'];

  test.each(faults)('%s without a cache fails no unrelated source', async fault => {
    const runtime = await createHeadlessRuntime({weather: 'severeStorms'});
    runtime.services.providers.setFault(source, fault);

    await completeRefresh(runtime, 'denver');

    expect(listOutdatedSources(runtime, 'denver')).toEqual(source === 'stations' ? [source, 'observation'] : [source]);
  });

  test.each(faults)('%s with a cache is reported and leaves the snapshot', async fault => {
    const runtime = await createHeadlessRuntime({weather: 'severeStorms', isCached: true});
    const expectedSnapshot = runtime.storage.snapshots.read('denver', source);
    runtime.services.clock.advanceTime(DAY_MS);
    runtime.services.providers.setFault(source, fault);

    expect(await completeRefresh(runtime, 'denver')).toEqual({hasFailed: true});
    expect(runtime.storage.snapshots.read('denver', source)).toEqual(expectedSnapshot);
  });
});

describe('a fault of the point lookup', () => {
  test.each([...FAILURES, 'nulls'])('%s without a cache still loads alerts and air quality', async fault => {
    const runtime = await createHeadlessRuntime({placeIds: []});
    runtime.services.providers.setFault('points', fault);
    await updatePosition(runtime);

    await completeRefresh(runtime, 'current');

    expect(listOutdatedSources(runtime, 'current')).not.toContain('pointAlerts');
    expect(listOutdatedSources(runtime, 'current')).not.toContain('airQuality');
  });

  test.each([...FAILURES, 'nulls'])('%s leaves the zones and grid cell of a saved location', async fault => {
    const runtime = await createHeadlessRuntime({isCached: true});
    const {area, grid} = findLocation(runtime.storage.locations, 'denver');
    runtime.services.clock.advanceTime(DAY_MS);
    runtime.services.providers.setFault('points', fault);

    await completeRefresh(runtime, 'denver');

    expect(findLocation(runtime.storage.locations, 'denver')).toMatchObject({area, grid});
  });
});

test('alerts whose nullable fields are all null are all kept', async () => {
  const runtime = await createHeadlessRuntime({weather: 'severeStorms'});
  runtime.services.providers.setFault('pointAlerts', 'nulls');

  await completeRefresh(runtime, 'denver');

  expect(runtime.storage.snapshots.read('denver', 'pointAlerts').data).toHaveLength(4);
});

test('observations with null values do not replace a cached one that is still usable', async () => {
  const runtime = await createHeadlessRuntime({isCached: true});
  const expectedObservation = runtime.storage.snapshots.read('denver', 'observation').data;
  runtime.services.clock.advanceTime(15 * MINUTE_MS);
  runtime.services.providers.setFault('observation', 'nulls');

  await completeRefresh(runtime, 'denver');

  expect(runtime.storage.snapshots.read('denver', 'observation').data).toEqual(expectedObservation);
});
