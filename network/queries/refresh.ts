import {CancelledError} from '@tanstack/react-query';

import {describeError, NoForecastError} from 'network/errors';
import {refreshPoint} from 'network/queries/point';
import {getSourceQuery, loadSource} from 'network/queries/sourceQuery';
import type {Runtime} from 'runtime';
import {findLocation} from 'storage/locations';
import type {SourceName} from 'types/snapshot';
import {logger} from 'utils/logger';
import {isOutsideCoverage} from 'weather/savedLocation';

export const ALERT_SOURCES: readonly SourceName[] = ['pointAlerts', 'zoneAlerts'];
const WEATHER_SOURCES: readonly SourceName[] = [
  'forecast',
  'hourly',
  'observation',
  'airQuality',
  'gridForecast',
  'discussion',
];

export interface RefreshOptions {
  /** Defaults to every source that the app shows. With an empty list, only the point lookup runs. */
  sources?: readonly SourceName[];
  /** Also requests the sources that are still fresh. */
  isForced?: boolean;
}

function getWeatherSources({storage}: Runtime): readonly SourceName[] {
  return storage.settings.getState().tempUnit === 'C' ? [...WEATHER_SOURCES, 'metricForecast'] : WEATHER_SOURCES;
}

/** Resolves to true when `request` fails. A cancellation and a point without a forecast are not failures. */
async function detectFailure(name: string, request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return false;
  } catch (error) {
    if (error instanceof CancelledError || error instanceof NoForecastError) {
      return false;
    }
    logger.warn(`Refreshing source "${name}" failed: ${describeError(error)}`);
    return true;
  }
}

/** Requests the stale sources of a location in parallel. Each one reaches the screen as it arrives. Never rejects. */
export async function refreshWeather(
  runtime: Runtime,
  locationId: string,
  {sources = [...ALERT_SOURCES, ...getWeatherSources(runtime)], isForced = false}: RefreshOptions = {},
): Promise<{hasFailed: boolean}> {
  const location = findLocation(runtime.storage.locations, locationId);
  if (!location) {
    return {hasFailed: false};
  }
  const pointFailure = detectFailure('point', refreshPoint(runtime, location, isForced));

  async function refreshSource(name: SourceName): Promise<boolean> {
    const latestLocation = findLocation(runtime.storage.locations, locationId);
    if (!latestLocation || !getSourceQuery(runtime, latestLocation, name).enabled) {
      return false;
    }
    return detectFailure(name, loadSource(runtime, latestLocation, name, {isForced}));
  }

  // A source that lacks its input can obtain it from the point lookup.
  const sourceFailures = await Promise.all(
    sources.map(name =>
      getSourceQuery(runtime, location, name).enabled
        ? refreshSource(name)
        : pointFailure.then(() => refreshSource(name)),
    ),
  );
  // After a repeated lookup fails, the stored point is still valid.
  const hasFirstLookupFailed = (await pointFailure) && location.pointCheckedAt === null;
  const hasFailed = hasFirstLookupFailed || sourceFailures.includes(true);

  // Outside coverage the alert request answers 400.
  const latestLocation = findLocation(runtime.storage.locations, locationId);
  return {hasFailed: hasFailed && latestLocation !== undefined && !isOutsideCoverage(latestLocation)};
}

/**
 * Refreshes the alerts and the weather sources that have data. A source without data is skipped, so that its card does
 * not alternate between loading and failed. A source whose last refresh failed is requested only with
 * `retriesFailures`, so that an outage does not use up the rate limit that the alerts need.
 */
export async function pollWeather(
  runtime: Runtime,
  locationId: string,
  {weatherSources = getWeatherSources(runtime), retriesFailures = false} = {},
): Promise<void> {
  const location = findLocation(runtime.storage.locations, locationId);
  if (!location) {
    return;
  }
  if (isOutsideCoverage(location)) {
    // A spurious 404 from the point lookup must not hide the alerts for longer than one poll.
    await refreshWeather(runtime, locationId, {sources: ALERT_SOURCES, isForced: true});
    return;
  }
  const sources = weatherSources.filter(name => {
    const state = runtime.queryClient.getQueryState(getSourceQuery(runtime, location, name).queryKey);
    return state?.data !== undefined && (retriesFailures || !state.error);
  });
  await refreshWeather(runtime, locationId, {sources: [...ALERT_SOURCES, ...sources]});
}
