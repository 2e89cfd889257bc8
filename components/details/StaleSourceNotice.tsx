import type {ReactNode} from 'react';

import {Notice} from 'components/content/Notice';
import type {LocationProps} from 'components/locations/locationProps';
import {useIsOnline} from 'hooks/useDeviceState';
import {useNow} from 'hooks/useNow';
import {useSource} from 'hooks/useSource';
import {useTimeFormat} from 'hooks/useTimeFormat';
import type {SourceName} from 'types/snapshot';
import {formatTimeWithDay} from 'utils/timeFormat';

interface StaleSourceNoticeProps extends LocationProps {
  source: SourceName;
}

/** Says when a cached `source` was updated, while it cannot be refreshed. */
export function StaleSourceNotice({location, source}: StaleSourceNoticeProps): ReactNode {
  const isOnline = useIsOnline();
  const now = useNow();
  const timeFormat = useTimeFormat(location);
  const {snapshot, hasFailed, retry} = useSource(location, source);
  if (!snapshot || (isOnline && !hasFailed)) {
    return null;
  }
  const updateText = `updated ${formatTimeWithDay(snapshot.fetchedAt, now, timeFormat)}`;
  return isOnline ? (
    <Notice icon="time-outline" message={`Can’t refresh — ${updateText}`} action={{label: 'Retry', onPress: retry}} />
  ) : (
    <Notice icon="cloud-offline-outline" message={`Offline — ${updateText}`} />
  );
}
