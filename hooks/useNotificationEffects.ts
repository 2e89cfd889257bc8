import {useEffect, useRef} from 'react';
import {useStore} from 'zustand';

import {useBriefings} from 'hooks/useBriefings';
import {useIsForeground, useIsOnline} from 'hooks/useDeviceState';
import {useCanScheduleExactAlarms, useIsChannelBlocked} from 'hooks/useNotificationPermissions';
import {useNow} from 'hooks/useNow';
import {useRuntime} from 'hooks/useRuntime';
import {useSetting} from 'hooks/useSettings';
import {useTimeFormat} from 'hooks/useTimeFormat';
import {updateAlertDelivery} from 'notifications/alerts/delivery';
import {addDeliveryListeners} from 'notifications/alerts/listeners';
import {manageBackgroundTask} from 'notifications/backgroundTask';
import {refreshBriefings, scheduleBriefings} from 'notifications/briefings/schedule';
import {refreshPermissions} from 'notifications/permissions';
import {BRIEFING_CHANNEL_ID} from 'services/notificationChannels';
import {ALERT_CHANNEL_IDS} from 'weather/alerts/notification/content';

/** Sends the subscription on each open, and then checks the relay or the alerts every minute. */
function useAlertPolling(): void {
  const runtime = useRuntime();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const isBlocked = useIsChannelBlocked(ALERT_CHANNEL_IDS.warning);
  const currentMinute = useNow();
  const wasForeground = useRef(false);
  useEffect(() => {
    if (isForeground) {
      void updateAlertDelivery(runtime, {isForced: !wasForeground.current});
    }
    wasForeground.current = isForeground;
  }, [runtime, isForeground, isOnline, isBlocked, currentMinute]);
}

/** Schedules the briefings again whenever something that their text or their time depends on changes. */
function useBriefingScheduling(): void {
  const runtime = useRuntime();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const briefings = useBriefings();
  const tempUnit = useSetting('tempUnit');
  const {timeZone} = useTimeFormat();
  const isBlocked = useIsChannelBlocked(BRIEFING_CHANNEL_ID);
  const canScheduleExactAlarms = useCanScheduleExactAlarms();
  // A forecast request can rewrite a location's other fields, which as dependencies would repeat the request forever.
  const locationsKey = useStore(runtime.storage.locations, locations =>
    JSON.stringify(locations.map(({id, name, coordinates, area}) => [id, name, coordinates, area])),
  );
  useEffect(() => {
    // Leaving the foreground picks up the forecasts that arrived while the app was open, without a request.
    void (isForeground ? refreshBriefings(runtime) : scheduleBriefings(runtime));
  }, [runtime, isForeground, isOnline, briefings, tempUnit, timeZone, isBlocked, canScheduleExactAlarms, locationsKey]);
}

/** Keeps the permissions, alert delivery, briefings and the background task current. Call it once. */
export function useNotificationEffects(): void {
  const runtime = useRuntime();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (isForeground) {
      void refreshPermissions(runtime);
    }
  }, [runtime, isForeground]);
  useEffect(() => addDeliveryListeners(runtime), [runtime]);
  useEffect(() => manageBackgroundTask(runtime), [runtime]);
  useAlertPolling();
  useBriefingScheduling();
}
