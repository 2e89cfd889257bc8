import {tryOperation} from 'notifications/tryOperation';
import type {Runtime} from 'runtime';
import type {PushGateway} from 'services/pushGateway';
import {updateMonitoringState} from 'storage/monitoring';
import {updateSettings} from 'storage/settings';
import type {ZoneCodes} from 'types/location';
import {DAY_MS, isFresh, SECOND_MS} from 'utils/time';
import {rejectAfterTimeout} from 'utils/timeout';

/** iOS never answers a token request while it cannot reach APNs. */
const TOKEN_TIMEOUT_MS = 10 * SECOND_MS;
/** The relay deletes a subscription that is not renewed, and the app can stay closed for any length of time. */
const SUBSCRIPTION_MAX_AGE_MS = DAY_MS;

/** Stores `token` and queues the subscription of the previous token for deletion. */
export function replacePushToken({storage}: Runtime, token: string | null): void {
  const previousToken = storage.settings.getState().pushToken;
  if (previousToken === token) {
    return;
  }
  const obsoleteTokens = [...storage.monitoring.getState().obsoleteTokens, previousToken]
    .filter(candidate => candidate !== null)
    .filter(candidate => candidate !== token);
  updateMonitoringState(storage.monitoring, {obsoleteTokens, subscription: null});
  updateSettings(storage.settings, {pushToken: token});
}

/** A token stays queued until the relay has confirmed its deletion. */
export async function deleteObsoleteSubscriptions({services, storage}: Runtime): Promise<void> {
  const {pushGateway} = services;
  if (!pushGateway) {
    return;
  }
  await tryOperation('unsubscribe', async () => {
    for (const token of storage.monitoring.getState().obsoleteTokens) {
      await pushGateway.syncMonitored(token, []);
      const obsoleteTokens = storage.monitoring.getState().obsoleteTokens.filter(candidate => candidate !== token);
      updateMonitoringState(storage.monitoring, {obsoleteTokens});
    }
  });
}

interface SyncOptions {
  zones: readonly ZoneCodes[];
  /** Also sends a subscription that the relay has recently accepted. */
  isForced: boolean;
}

async function subscribeToZones(runtime: Runtime, gateway: PushGateway, {zones, isForced}: SyncOptions): Promise<void> {
  const {clock} = runtime.services;
  const {monitoring} = runtime.storage;
  const token = await rejectAfterTimeout(gateway.register(), TOKEN_TIMEOUT_MS);
  replacePushToken(runtime, token);

  const requestKey = JSON.stringify([token, zones]);
  const {subscription} = monitoring.getState();
  const isCurrent =
    subscription?.requestKey === requestKey && isFresh(subscription.syncedAt, clock.getTime(), SUBSCRIPTION_MAX_AGE_MS);
  if (isForced || !isCurrent) {
    // A request that fails or is interrupted may or may not have reached the relay.
    updateMonitoringState(monitoring, {subscription: null});
    await gateway.syncMonitored(token, zones);
    updateMonitoringState(monitoring, {subscription: {requestKey, syncedAt: clock.getTime()}});
  }
}

/** Resolves to true when the relay is healthy and has the device's current token and zones. Never rejects. */
export async function syncRelay(runtime: Runtime, options: SyncOptions): Promise<boolean> {
  const {pushGateway} = runtime.services;
  if (!pushGateway) {
    return false;
  }
  const [isSubscribed, isHealthy] = await Promise.all([
    tryOperation('subscribe', () => subscribeToZones(runtime, pushGateway, options)),
    tryOperation('checkHealth', pushGateway.checkHealth),
  ]);
  return isSubscribed && isHealthy;
}
