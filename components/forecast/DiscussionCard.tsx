import type {ReactNode} from 'react';

import {ButtonRow, RowGroup} from 'components/content/ListRow';
import type {LocationProps} from 'components/locations/locationProps';
import {useNow} from 'hooks/useNow';
import {useRootNavigation} from 'hooks/useRootNavigation';
import {useSource} from 'hooks/useSource';
import {useTimeFormat} from 'hooks/useTimeFormat';
import {joinParts} from 'utils/text';
import {HOUR_MS} from 'utils/time';
import {formatTimeWithDay} from 'utils/timeFormat';

export function DiscussionCard({location}: LocationProps): ReactNode {
  const navigation = useRootNavigation();
  const now = useNow(HOUR_MS);
  const timeFormat = useTimeFormat(location);
  const discussion = useSource(location, 'discussion').snapshot?.data;
  if (!location.area?.officeId) {
    return null;
  }
  return (
    <RowGroup>
      <ButtonRow
        icon="chatbox-ellipses-outline"
        title="Forecast discussion"
        subtitle={joinParts([
          'From local forecasters',
          discussion && formatTimeWithDay(discussion.issuedAt, now, timeFormat),
        ])}
        onPress={() => navigation.navigate('Discussion', {locationId: location.id})}
      />
    </RowGroup>
  );
}
