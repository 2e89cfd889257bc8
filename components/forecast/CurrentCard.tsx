import type {ReactNode} from 'react';

import {Card, CardTitle} from 'components/content/Card';
import {Skeleton, SkeletonBlock} from 'components/content/Skeleton';
import {Divider, HorizontalStack, Icon, Touchable} from 'components/core';
import {ObservationReadings} from 'components/forecast/ObservationReadings';
import {SourceFallback} from 'components/forecast/SourceFallback';
import type {LocationProps} from 'components/locations/locationProps';
import {Typography} from 'components/text';
import {useNow} from 'hooks/useNow';
import {useObservation} from 'hooks/useObservation';
import {useRootNavigation} from 'hooks/useRootNavigation';
import {useSetting} from 'hooks/useSettings';
import type {Observation} from 'types/observation';
import {joinParts, preventUnitBreaks, spellOutUnits} from 'utils/text';
import {formatAge} from 'utils/timeFormat';
import {formatDistance, joinMeasurement} from 'weather/format';

const TITLE = 'Current conditions';

interface StationRowProps extends LocationProps {
  observation: Observation | null;
}

function StationRow({location, observation}: StationRowProps): ReactNode {
  const navigation = useRootNavigation();
  const now = useNow();
  const windUnit = useSetting('windUnit');
  const text = observation
    ? joinParts([
        observation.stationName,
        observation.stationDistanceKm !== null &&
          joinMeasurement(formatDistance(observation.stationDistanceKm, windUnit)),
        formatAge(observation.observedAt, now),
      ])
    : 'No recent report from the nearest stations';
  return (
    <Touchable
      aria-label={`Station: ${spellOutUnits(text)}`}
      onPress={() => navigation.navigate('Stations', {locationId: location.id})}
      style={{marginTop: -12, marginBottom: -14, paddingVertical: 8}}>
      <HorizontalStack gap={8} justify="space-between">
        <Typography variant="caption" color="textSecondary">
          {preventUnitBreaks(text)}
        </Typography>
        <Icon name="chevron-forward" size={16} color="textSecondary" />
      </HorizontalStack>
    </Touchable>
  );
}

export function CurrentCard({location}: LocationProps): ReactNode {
  const {observation, ...state} = useObservation(location);
  return (
    <Card>
      <CardTitle icon="speedometer-outline" title={TITLE} />
      {state.status === 'ready' ? (
        <>
          <ObservationReadings observation={observation} />
          <Divider />
          <StationRow location={location} observation={observation} />
        </>
      ) : (
        <SourceFallback subject={TITLE} {...state}>
          <Skeleton label="current conditions" justify="space-between" style={{height: 183}}>
            <SkeletonBlock width="65%" height={32} />
            <SkeletonBlock width="65%" height={32} />
            <SkeletonBlock width="65%" height={32} />
            <SkeletonBlock width="85%" height={12} />
          </Skeleton>
        </SourceFallback>
      )}
    </Card>
  );
}
