import type {ReactNode} from 'react';

import {Card, CardTitle} from 'components/content/Card';
import {InfoButton} from 'components/content/InfoButton';
import {ScaleBar} from 'components/content/ScaleBar';
import {VerticalStack} from 'components/core';
import {ScaleCardSkeleton} from 'components/forecast/ScaleCardSkeleton';
import {SourceFallback} from 'components/forecast/SourceFallback';
import type {LocationProps} from 'components/locations/locationProps';
import {Typography} from 'components/text';
import {useCurrentConditions} from 'hooks/useCurrentConditions';
import {useObservation} from 'hooks/useObservation';
import {useSetting} from 'hooks/useSettings';
import {COMFORT_COLORS} from 'theme';
import {joinParts, spellOutUnits} from 'utils/text';
import {getComfort} from 'weather/comfort';
import {convertObservation} from 'weather/currentConditions';
import {formatTemperature, MISSING_VALUE} from 'weather/format';

const TITLE = 'Comfort';
/** A longer label does not fit a half-width card at the size of the `value` variant. */
const MAX_FULL_SIZE_LABEL_LENGTH = 8;

interface ComfortReadingProps {
  dewpointF: number | null;
  feelsLikeF: number | null;
}

function ComfortReading({dewpointF, feelsLikeF}: ComfortReadingProps): ReactNode {
  const tempUnit = useSetting('tempUnit');
  const comfort = dewpointF === null ? null : getComfort(dewpointF);
  const label = comfort?.label ?? MISSING_VALUE;
  const lines = [
    `feels like ${formatTemperature(feelsLikeF, tempUnit)}`,
    `Dew point ${formatTemperature(dewpointF, tempUnit)}`,
  ];
  return (
    <VerticalStack accessible aria-label={spellOutUnits(joinParts([comfort?.label, ...lines]))} gap={6}>
      <Typography variant="value" style={label.length > MAX_FULL_SIZE_LABEL_LENGTH && {fontSize: 21}}>
        {label}
      </Typography>
      <ScaleBar segmentColors={COMFORT_COLORS} position={comfort?.position ?? null} />
      <VerticalStack>
        {lines.map(line => (
          <Typography key={line} variant="small" color="textSecondary">
            {line}
          </Typography>
        ))}
      </VerticalStack>
    </VerticalStack>
  );
}

export function ComfortCard({location}: LocationProps): ReactNode {
  const {observation, ...state} = useObservation(location);
  const {conditions} = useCurrentConditions(location);
  return (
    <Card gap={8} style={{flexGrow: 1}}>
      <CardTitle icon="water-outline" title={TITLE}>
        <InfoButton
          title="About comfort"
          message="The rating follows the dew point: the higher it is, the muggier the air feels. Feels-like is the National Weather Service’s wind chill in the cold and its heat index in the heat."
        />
      </CardTitle>
      {state.status === 'ready' ? (
        <ComfortReading
          dewpointF={observation && convertObservation(observation).dewpointF}
          feelsLikeF={conditions?.feelsLikeF ?? null}
        />
      ) : (
        <SourceFallback subject={TITLE} {...state}>
          <ScaleCardSkeleton label="comfort" />
        </SourceFallback>
      )}
    </Card>
  );
}
