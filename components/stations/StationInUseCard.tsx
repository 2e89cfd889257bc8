import type {ReactNode} from 'react';

import {Card, CardTitle} from 'components/content/Card';
import {InfoButton} from 'components/content/InfoButton';
import {Skeleton, SkeletonBlock} from 'components/content/Skeleton';
import {HorizontalStack, VerticalStack} from 'components/core';
import {SourceFallback} from 'components/forecast/SourceFallback';
import type {LocationProps} from 'components/locations/locationProps';
import {formatObservedTemperature} from 'components/stations/stationText';
import {Typography} from 'components/text';
import {useNow} from 'hooks/useNow';
import {useObservation} from 'hooks/useObservation';
import {useSetting} from 'hooks/useSettings';
import {useIsLargeText} from 'theme';
import type {Observation} from 'types/observation';
import {joinParts, spellOutUnits} from 'utils/text';
import {formatAge} from 'utils/timeFormat';

const TITLE = 'In use now';
const EXPLANATION =
  'The station supplies the current conditions only. The forecast and alerts stay the same. In hills or near the coast, a farther station can match your weather better than the nearest one.';

function ObservationSummary({observation}: {observation: Observation}): ReactNode {
  const isLargeText = useIsLargeText();
  const details = joinParts([observation.stationId, `reported ${formatAge(observation.observedAt, useNow())}`]);
  const temperature = formatObservedTemperature(observation, useSetting('tempUnit'));
  return (
    <HorizontalStack
      accessible
      aria-label={spellOutUnits(joinParts([`${TITLE}: ${observation.stationName}`, temperature, details]))}
      justify="space-between"
      wrap={isLargeText}
      style={{columnGap: 12}}>
      <VerticalStack gap={4} style={{flexShrink: 1}}>
        <Typography variant="heading">{observation.stationName}</Typography>
        <Typography variant="small" color="textSecondary">
          {details}
        </Typography>
      </VerticalStack>
      <Typography variant="numeral" style={{flexShrink: 0}}>
        {temperature}
      </Typography>
    </HorizontalStack>
  );
}

export function StationInUseCard({location}: LocationProps): ReactNode {
  const {observation, ...state} = useObservation(location);
  return (
    <Card>
      <CardTitle icon="speedometer-outline" title={TITLE}>
        <InfoButton title="About stations" message={EXPLANATION} />
      </CardTitle>
      {observation && <ObservationSummary observation={observation} />}
      {!observation && state.status === 'ready' && (
        <Typography color="textSecondary">
          The nearest stations have no recent report, so Home shows this hour’s forecast instead.
        </Typography>
      )}
      {state.status !== 'ready' && (
        <SourceFallback subject="Current conditions" {...state}>
          <Skeleton label="the station in use" justify="space-around" style={{height: 50}}>
            <SkeletonBlock width="70%" height={18} />
            <SkeletonBlock width="50%" height={12} />
          </Skeleton>
        </SourceFallback>
      )}
    </Card>
  );
}
