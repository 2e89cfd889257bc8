import {useEffect, useState} from 'react';

import {type MissingAlertStatus, useAlertById} from 'hooks/useAlertById';
import {type AlertsResult, useAlerts} from 'hooks/useAlerts';
import {useIsForeground, useIsOnline} from 'hooks/useDeviceState';
import {useSelectedLocation} from 'hooks/useLocations';
import {useNow} from 'hooks/useNow';
import {useRuntime} from 'hooks/useRuntime';
import {ALERT_SOURCES, refreshWeather} from 'network/queries/refresh';
import type {Alert} from 'types/alert';
import type {Coordinates, SavedLocation} from 'types/location';
import {findCurrentAlert} from 'weather/alerts/locationAlerts';
import {trackAlert, type TrackedAlert} from 'weather/alerts/tracking';

interface AlertDetailResult {
  trackedAlert: TrackedAlert | null;
  statusWithoutAlert: MissingAlertStatus;
  /** Requests the message by its id again. */
  retry: () => void;
  locationAlerts: AlertsResult;
}

/** The latest message that the location's lists contained, and where the location was at that time. */
interface Listing {
  alert: Alert;
  coordinates: Coordinates | null;
}

/** Checks every minute, unless the location is the selected one, which the whole app polls. */
function useUnselectedLocationPolling(locationId: string | undefined): void {
  const runtime = useRuntime();
  const isSelected = useSelectedLocation()?.id === locationId;
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const currentMinute = useNow();
  useEffect(() => {
    if (locationId && !isSelected && isForeground) {
      void refreshWeather(runtime, locationId, {sources: ALERT_SOURCES});
    }
  }, [runtime, locationId, isSelected, isForeground, isOnline, currentMinute]);
}

/**
 * Follows one alert through the lists of `location`, and requests it by id when they lack it.
 * The state belongs to one `alertId`, so the caller must remount when that changes.
 */
export function useAlertDetail(location: SavedLocation | undefined, alertId: string): AlertDetailResult {
  const runtime = useRuntime();
  const now = useNow();
  const [openedAt] = useState(runtime.services.clock.getTime);
  const [listing, setListing] = useState<Listing | null>(null);
  const {id: locationId, coordinates = null, area} = location ?? {};
  const locationAlerts = useAlerts(location);
  const listedAlert = listing?.alert ?? findCurrentAlert(locationAlerts, alertId);
  const isUnlisted = listedAlert === null;
  const {alert: fetchedAlert, statusWithoutAlert, retry} = useAlertById(alertId, {isEnabled: isUnlisted});

  useUnselectedLocationPolling(locationId);
  useEffect(() => {
    if (locationId && isUnlisted) {
      void refreshWeather(runtime, locationId, {sources: ALERT_SOURCES, isForced: true});
    }
  }, [runtime, locationId, isUnlisted]);

  const knownAlert = listedAlert ?? fetchedAlert;
  const trackedAlert =
    knownAlert &&
    trackAlert({
      knownAlert,
      wasListed: listing?.coordinates === coordinates,
      lists: locationAlerts,
      zones: area?.zones ?? null,
      checkedAt: locationAlerts.checkedAt,
      openedAt,
      now,
    });
  if (trackedAlert?.isListed && trackedAlert.alert !== listing?.alert) {
    setListing({alert: trackedAlert.alert, coordinates});
  }
  return {trackedAlert, statusWithoutAlert, retry, locationAlerts};
}
