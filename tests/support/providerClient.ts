import axios from 'axios';

import {createFakeProviders} from 'dev/providers/fakeProviders';
import type {WeatherProfileName} from 'dev/providers/model/profiles';

export const TULSA = {lat: 36.154, lon: -95.9928};
export const DENVER = {lat: 39.7392, lon: -104.9847};

/** Returns fake providers and a client without retries. The default start is Tuesday, 1:41 PM in Tulsa. */
export function createProviderClient(
  profileName: WeatherProfileName = 'fair',
  startTime = '2026-05-19T13:41:00-05:00',
) {
  const device = {now: Date.parse(startTime), isOnline: true};
  const providers = createFakeProviders({getTime: () => device.now, isOnline: () => device.isOnline});
  providers.setWeather(profileName);
  const client = axios.create({adapter: providers.adapter, baseURL: 'https://api.weather.gov', timeout: 10_000});
  return {device, providers, client};
}
