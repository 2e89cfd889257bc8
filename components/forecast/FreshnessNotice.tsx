import type {ReactNode} from 'react';

import {Notice} from 'components/content/Notice';
import type {LocationProps} from 'components/locations/locationProps';
import {useIsOnline} from 'hooks/useDeviceState';
import {useClockValue} from 'hooks/useNow';
import {usePositionStatus, useRequestPosition} from 'hooks/usePosition';
import {type SourceResult, useSource} from 'hooks/useSource';
import {useTimeFormat} from 'hooks/useTimeFormat';
import type {SourceName} from 'types/snapshot';
import {joinParts} from 'utils/text';
import {HOUR_MS} from 'utils/time';
import {formatTimeWithDay} from 'utils/timeFormat';

/** A younger cache is shown without a notice while it is being refreshed, so the page does not jump on each launch. */
const MAX_UNLABELLED_AGE_MS = 12 * HOUR_MS;

interface FreshnessNoticeProps extends LocationProps {
  sources: SourceResult<unknown>[];
}

/** Says why `sources` may not be current, and when the oldest was updated. */
function FreshnessNotice({location, sources}: FreshnessNoticeProps): ReactNode {
  const isOnline = useIsOnline();
  const lacksPosition = usePositionStatus() === 'unavailable' && location.isPositionUncertain;
  const requestPosition = useRequestPosition();
  const timeFormat = useTimeFormat(location);
  const updateTimes = sources.flatMap(source => source.snapshot?.fetchedAt ?? []);
  const updateText = useClockValue(now =>
    updateTimes.length > 0 ? `updated ${formatTimeWithDay(Math.min(...updateTimes), now, timeFormat)}` : null,
  );
  const isOld = useClockValue(now => now - Math.min(...updateTimes) > MAX_UNLABELLED_AGE_MS);
  const failedSource = sources.find(source => source.hasFailed && source.snapshot !== undefined);
  const formatMessage = (reason: string): string => joinParts([reason, updateText], ' — ');

  if (!isOnline) {
    return <Notice icon="cloud-offline-outline" message={formatMessage('Offline')} />;
  }
  if (lacksPosition) {
    const action = {label: 'Retry', onPress: () => void requestPosition()};
    return <Notice icon="navigate-outline" message={formatMessage('Can’t find your position')} action={action} />;
  }
  if (failedSource) {
    const action = {label: 'Retry', onPress: failedSource.retry};
    return <Notice icon="time-outline" message={formatMessage('Can’t refresh')} action={action} />;
  }
  return isOld && <Notice icon="refresh" message={formatMessage('Refreshing')} />;
}

export function WeatherFreshnessNotice({location}: LocationProps): ReactNode {
  const sources = [useSource(location, 'forecast'), useSource(location, 'hourly'), useSource(location, 'observation')];
  return <FreshnessNotice location={location} sources={sources} />;
}

interface SourceFreshnessNoticeProps extends LocationProps {
  source: SourceName;
}

export function SourceFreshnessNotice({location, source}: SourceFreshnessNoticeProps): ReactNode {
  return <FreshnessNotice location={location} sources={[useSource(location, source)]} />;
}
