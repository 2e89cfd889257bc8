import {updateAlertDelivery} from 'notifications/alerts/delivery';
import {refreshBriefings} from 'notifications/briefings/schedule';
import {getProcessState} from 'notifications/processState';
import {tryOperation} from 'notifications/tryOperation';
import type {Runtime} from 'runtime';
import type {AppStorage} from 'storage/appStorage';
import {UNKNOWN_POSITION, updateLocation} from 'storage/locations';
import {CURRENT_LOCATION_ID} from 'types/location';

/** The work of the periodic background task. The system can end the process as soon as the promise resolves. */
export async function runBackgroundTask(runtime: Runtime): Promise<void> {
  // A process that was in the foreground still holds the position. Background work uses only the stored zone codes.
  if (!runtime.services.lifecycle.isForeground()) {
    updateLocation(runtime.storage.locations, CURRENT_LOCATION_ID, UNKNOWN_POSITION);
    runtime.position.setState({readAt: null});
  }
  await Promise.all([updateAlertDelivery(runtime), refreshBriefings(runtime)]);
  await runtime.storage.flush();
}

function hasBackgroundWork({locations, briefings, monitoring, hasReadFailure}: AppStorage): boolean {
  return (
    hasReadFailure ||
    locations.getState().some(location => location.monitorAlerts) ||
    briefings.getState().some(briefing => briefing.enabled) ||
    monitoring.getState().obsoleteTokens.length > 0
  );
}

/** Keeps the background task registered exactly while it has work. Returns the function that stops doing so. */
export function manageBackgroundTask(runtime: Runtime): () => void {
  const {services, storage} = runtime;
  let isRegistered: boolean | undefined;

  async function updateRegistration(): Promise<void> {
    const isRequired = hasBackgroundWork(storage);
    if (isRequired !== isRegistered) {
      await services.notifications.setBackgroundTaskEnabled(isRequired);
      isRegistered = isRequired;
    }
  }

  function handleChange(): void {
    const {scheduleMutex} = getProcessState(runtime);
    void tryOperation('setBackgroundTaskEnabled', () => scheduleMutex.runExclusive(updateRegistration));
  }

  handleChange();
  const unsubscribers = [storage.locations, storage.briefings, storage.monitoring].map(store =>
    store.subscribe(handleChange),
  );
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
