import type {Unsubscribe} from 'services/deviceServices';
import type {ZoneCodes} from 'types/location';

/** Receives the data of a push that arrives in the foreground. Resolves to whether the system displays the push. */
export type PushHandler = (data: unknown) => Promise<boolean>;

export interface PushGateway {
  /** Resolves to the push token, which starts with `ios:` or `android:`. The caller applies the timeout. */
  register: () => Promise<string>;
  /** Replaces the zones whose alerts the relay pushes to `token`. An empty list deletes the subscription. */
  syncMonitored: (token: string, zones: readonly ZoneCodes[]) => Promise<void>;
  /** Rejects unless the relay reports that it is polling and delivering. */
  checkHealth: () => Promise<void>;
  /** There is one handler at a time. In the background the system displays a push without calling it. */
  onAlert: (handler: PushHandler) => Unsubscribe;
  /** Calls `listener` when the token changes, and also with the unchanged token after each `register`. */
  onToken: (listener: (token: string) => void) => Unsubscribe;
}
