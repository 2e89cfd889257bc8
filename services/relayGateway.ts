import type {AxiosInstance} from 'axios';

import type {Unsubscribe} from 'services/deviceServices';
import type {PushGateway, PushHandler} from 'services/pushGateway';

/** The phone's connection to APNs or FCM. A token starts with `ios:` or `android:`. */
export interface PushSource {
  getToken: () => Promise<string>;
  onToken: (listener: (token: string) => void) => Unsubscribe;
  onPush: (handler: PushHandler) => Unsubscribe;
}

interface RelayGatewayOptions {
  httpClient: AxiosInstance;
  relayUrl: string;
  pushSource: PushSource;
}

/** Each request accepts one status, so that another server at `relayUrl` does not count as a working relay. */
export function createRelayGateway({httpClient, relayUrl, pushSource}: RelayGatewayOptions): PushGateway {
  return {
    register: pushSource.getToken,
    syncMonitored: async (token, zones) => {
      const zoneCodes = zones.map(({forecastZone, county, fireZone}) => ({forecastZone, county, fireZone}));
      await httpClient.put(
        '/v1/subscription',
        {token, zones: zoneCodes},
        {baseURL: relayUrl, validateStatus: status => status === 204},
      );
    },
    checkHealth: async () => {
      await httpClient.get('/health', {baseURL: relayUrl, validateStatus: status => status === 200});
    },
    onAlert: pushSource.onPush,
    onToken: pushSource.onToken,
  };
}
