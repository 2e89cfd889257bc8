import type {Alert} from 'types/alert';
import type {ZoneCodes} from 'types/location';
import {MINUTE_MS, toEpochMs} from 'utils/time';
import {findCurrentAlert, type LocationAlerts} from 'weather/alerts/locationAlerts';
import {hasAlertEnded} from 'weather/alerts/validity';
import {isAddressedTo} from 'weather/alerts/warnedArea';

/** How long after `sent`, which is rounded down to the minute, a cached response can still omit a message. */
const MAX_PUBLICATION_DELAY_MS = 3 * MINUTE_MS;

/**
 * `withdrawn`: cancelled or replaced before its end time.
 * `untracked`: the location's lists would show neither an update nor a cancellation.
 */
export type TrackingStatus = 'inEffect' | 'ended' | 'withdrawn' | 'untracked';

export interface TrackedAlert {
  /** The latest known message of the event. */
  alert: Alert;
  status: TrackingStatus;
  /** Whether the location's lists contain `alert`. */
  isListed: boolean;
}

interface TrackingInput {
  knownAlert: Alert;
  /** Whether earlier lists for the same coordinates contained `knownAlert`. */
  wasListed: boolean;
  lists: LocationAlerts;
  /** The codes that `lists` were requested for. */
  zones: ZoneCodes | null;
  /** The fetch time of the oldest response in `lists`. */
  checkedAt: number | null;
  /** When the user opened the alert. A list from before then can predate the notification that was tapped. */
  openedAt: number;
  now: number;
}

/** Returns the status of an alert that the lists omit. */
function getUnlistedStatus({knownAlert, wasListed, zones, checkedAt, openedAt}: TrackingInput): TrackingStatus {
  // A message without VTEC can come from a civil authority and lack the codes that a query uses.
  const isQueryable = knownAlert.vtec !== null || wasListed;
  if (!isQueryable || !zones || !isAddressedTo(knownAlert, zones)) {
    return 'untracked';
  }
  const publishedAt = toEpochMs(knownAlert.sent) + MAX_PUBLICATION_DELAY_MS;
  return checkedAt !== null && checkedAt > Math.max(publishedAt, openedAt) ? 'withdrawn' : 'inEffect';
}

/** One event can have different text for different zones, so its key identifies an update only within the zones. */
function findListedMessage({knownAlert, wasListed, lists, zones}: TrackingInput): Alert | null {
  const isLocal = wasListed || (zones !== null && isAddressedTo(knownAlert, zones));
  return findCurrentAlert(lists, knownAlert.id, isLocal ? knownAlert : null);
}

/** A cached list can still hold the message that `knownAlert` replaced, and both can have the same `sent` minute. */
function isLaterMessage(listedAlert: Alert, {knownAlert, wasListed}: TrackingInput): boolean {
  const intervalMs = toEpochMs(listedAlert.sent) - toEpochMs(knownAlert.sent);
  return intervalMs === 0 ? wasListed || listedAlert.references.includes(knownAlert.id) : intervalMs > 0;
}

/** Applies a location's lists to a message that the user has open. Inconclusive lists leave it in effect. */
export function trackAlert(input: TrackingInput): TrackedAlert {
  const {knownAlert, now} = input;
  const listedAlert = findListedMessage(input);
  const alert = listedAlert && isLaterMessage(listedAlert, input) ? listedAlert : knownAlert;
  const isListed = alert.id === listedAlert?.id;
  if (hasAlertEnded(alert, now)) {
    return {alert, isListed, status: 'ended'};
  }
  return {alert, isListed, status: listedAlert ? 'inEffect' : getUnlistedStatus(input)};
}
