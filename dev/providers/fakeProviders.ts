import axios, {type AxiosAdapter, AxiosError, type AxiosResponse, type InternalAxiosRequestConfig} from 'axios';

import type {AlertTemplate} from 'dev/providers/alerts/alertTemplate';
import {applyFault, type Fault} from 'dev/providers/faults';
import {catchHttpError} from 'dev/providers/hosts';
import type {WeatherProfileName} from 'dev/providers/model/profiles';
import {type Endpoint, ENDPOINTS, findEndpoint, findHost, routeRequest} from 'dev/providers/routes';
import {createSimulation, type ObservationOverrides, overrideAlerts} from 'dev/providers/simulation';
import {createNetworkError, createTimeoutError, settleResponse, waitForLatency} from 'dev/providers/transport';

const MAX_LOGGED_REQUEST_COUNT = 1000;

interface LoggedRequest {
  /** Null when no route matches the request. */
  endpoint: Endpoint | null;
  /** Absolute, with the query string. */
  url: string;
  /** In upper case. */
  method: string;
  headers: Record<string, unknown>;
  body: unknown;
  /** `performance.now()` when the request was sent. */
  startTime: number;
}

export interface FakeProviders {
  adapter: AxiosAdapter;
  /** The latest 1,000 requests, oldest first, including those that failed. */
  requests: LoggedRequest[];
  /** Delays the responses of `endpoint`, or of all endpoints. With `Infinity` there is no response and no timeout. */
  setLatency: (latencyMs: number, endpoint?: Endpoint) => void;
  /** Fails the next `count` requests to `endpoint` (default: all), after the latency. Null removes the fault. */
  setFault: (endpoint: Endpoint, fault: Fault | null, count?: number) => void;
  /** Starts a profile everywhere at the current time, and removes observation and alert overrides. Default: `fair`. */
  setWeather: (profileName: WeatherProfileName) => void;
  /** Overrides readings at every station. Each call replaces the previous overrides. */
  setObservation: (overrides: ObservationOverrides) => void;
  /**
   * Replaces the profile's alerts everywhere; null restores them. A template that the previous call also had keeps
   * its id and times, and any other is issued at the current time.
   */
  setAlerts: (templates: AlertTemplate[] | null) => void;
}

interface FakeProvidersOptions {
  getTime: () => number;
  isOnline: () => boolean;
}

/** Creates the fake NWS, Open-Meteo and Census servers, which answer in their wire formats through one adapter. */
export function createFakeProviders({getTime, isOnline}: FakeProvidersOptions): FakeProviders {
  const requests: LoggedRequest[] = [];
  const latenciesMs = new Map<Endpoint | null, number>();
  const faults = new Map<Endpoint | null, {fault: Fault | null; remainingCount: number}>();
  let simulation = createSimulation('fair', getTime());

  function logRequest(endpoint: Endpoint | null, url: string, config: InternalAxiosRequestConfig<unknown>): void {
    const method = (config.method ?? 'get').toUpperCase();
    requests.push({
      endpoint,
      url,
      method,
      headers: {...config.headers.toJSON()},
      body: config.data ?? null,
      startTime: performance.now(),
    });
    if (requests.length > MAX_LOGGED_REQUEST_COUNT) {
      requests.shift();
    }
  }

  function consumeFault(endpoint: Endpoint | null): Fault | null {
    const entry = faults.get(endpoint);
    if (!entry || entry.remainingCount <= 0) {
      return null;
    }
    entry.remainingCount -= 1;
    return entry.fault;
  }

  async function handleRequest(config: InternalAxiosRequestConfig<unknown>): Promise<AxiosResponse> {
    const url = new URL(axios.getUri(config));
    const endpoint = findEndpoint(url) ?? null;
    logRequest(endpoint, url.href, config);
    const host = findHost(url);
    if (!host) {
      throw new AxiosError(`No fake provider has the origin ${url.origin}`, 'ENOTFOUND', config);
    }
    if (!isOnline()) {
      throw createNetworkError(config);
    }

    const fault = consumeFault(endpoint);
    const latencyMs = latenciesMs.get(endpoint) ?? 0;
    if (fault === 'networkError' || fault === 'timeout') {
      await waitForLatency(latencyMs, config);
      throw fault === 'timeout' ? createTimeoutError(config) : createNetworkError(config);
    }
    // As on a real server, the time to generate the response lies within the round trip.
    const [response] = await Promise.all([
      waitForLatency(latencyMs / 2, config).then(() =>
        catchHttpError(host, () => applyFault(fault, () => routeRequest(url, getTime(), simulation))),
      ),
      waitForLatency(latencyMs, config),
    ]);
    if (!isOnline()) {
      throw createNetworkError(config);
    }
    return settleResponse(response, config);
  }

  return {
    adapter: handleRequest,
    requests,
    setLatency(latencyMs, endpoint) {
      (endpoint ? [endpoint] : ENDPOINTS).forEach(name => latenciesMs.set(name, latencyMs));
    },
    setFault(endpoint, fault, count = Infinity) {
      faults.set(endpoint, {fault, remainingCount: count});
    },
    setWeather(profileName) {
      simulation = createSimulation(profileName, getTime(), simulation.knownCounties);
    },
    setObservation(overrides) {
      simulation.observationOverrides = overrides;
    },
    setAlerts(templates) {
      overrideAlerts(simulation, templates, getTime());
    },
  };
}
