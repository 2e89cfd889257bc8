import axios from 'axios';

import {createFakeProviders} from 'dev/providers/fakeProviders';

/** Returns fake providers and a client without retries. The default start is Tuesday, 1:41 PM in Tulsa. */
export function createProviderClient(profileName = 'fair', startTime = '2026-05-19T13:41:00-05:00') {
  const device = {now: Date.parse(startTime), isOnline: true};
  const providers = createFakeProviders({getTime: () => device.now, isOnline: () => device.isOnline});
  providers.setWeather(profileName);
  const client = axios.create({adapter: providers.adapter, baseURL: 'https://api.weather.gov', timeout: 10_000});
  return {device, providers, client};
}
