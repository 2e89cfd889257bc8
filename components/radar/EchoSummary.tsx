import type {ReactNode} from 'react';

import {Skeleton, SkeletonBlock} from 'components/content/Skeleton';
import {Unavailable} from 'components/content/Unavailable';
import {VerticalStack} from 'components/core';
import type {LocationProps} from 'components/locations/locationProps';
import {Typography} from 'components/text';
import {useNearbyEchoes} from 'hooks/useNearbyEchoes';
import {useNow} from 'hooks/useNow';
import {useSetting} from 'hooks/useSettings';
import {useTimeFormat} from 'hooks/useTimeFormat';
import type {Coordinates} from 'types/location';
import {spellOutUnits} from 'utils/text';
import {formatTimeWithDay} from 'utils/timeFormat';
import {describeEchoes} from 'weather/radar/echoText';

interface EchoSummaryProps extends LocationProps {
  coordinates: Coordinates;
}

export function EchoSummary({location, coordinates}: EchoSummaryProps): ReactNode {
  const {data, isError, refetch} = useNearbyEchoes(coordinates);
  const windUnit = useSetting('windUnit');
  const timeFormat = useTimeFormat(location);
  const now = useNow();
  if (isError) {
    return <Unavailable subject="Radar summary" onRetry={() => void refetch()} />;
  }
  if (!data) {
    return (
      <Skeleton label="the radar summary" gap={8}>
        <SkeletonBlock height={18} />
        <SkeletonBlock width="70%" height={18} />
        <SkeletonBlock width="40%" height={14} />
      </Skeleton>
    );
  }
  const description = describeEchoes(data.echoes, windUnit);
  return (
    <VerticalStack gap={2}>
      <Typography aria-label={spellOutUnits(description)}>{description}</Typography>
      <Typography variant="small" color="textSecondary">
        Radar image from {formatTimeWithDay(data.time, now, timeFormat)}
      </Typography>
    </VerticalStack>
  );
}
