import {memo, type ReactNode} from 'react';

import {HorizontalStack} from 'components/core';
import {Reading} from 'components/forecast/Reading';
import {WindCompass} from 'components/forecast/WindCompass';
import {useUnits} from 'hooks/useSettings';
import {useIsLargeText} from 'theme';
import type {Observation} from 'types/observation';
import {getCompassPoint} from 'weather/compass';
import {convertObservation} from 'weather/currentConditions';
import {
  formatPercent,
  formatPressure,
  formatTemperature,
  formatVisibility,
  formatWind,
  formatWindSpeed,
} from 'weather/format';

const MIN_SCREEN_WIDTH_FOR_COMPASS = 350;

const NO_READINGS = {
  windMph: null,
  windDirDeg: null,
  windGustMph: null,
  humidityPct: null,
  dewpointF: null,
  pressurePa: null,
  visibilityKm: null,
};

interface ObservationReadingsProps {
  observation: Observation | null;
}

export const ObservationReadings = memo(function ObservationReadings({
  observation,
}: ObservationReadingsProps): ReactNode {
  const {tempUnit, windUnit, pressureUnit} = useUnits();
  const hasCompass = !useIsLargeText(MIN_SCREEN_WIDTH_FOR_COMPASS);
  const readings = observation ? convertObservation(observation) : NO_READINGS;
  const wind = formatWind(readings, windUnit);
  // Calm or missing wind has no unit, and no direction.
  const directionDeg = wind.unit === '' ? null : readings.windDirDeg;
  const compassPoint = directionDeg === null ? null : getCompassPoint(directionDeg);
  const spokenWind = compassPoint ? wind.value.replace(compassPoint.short, compassPoint.spoken) : wind.value;
  const cellStyle = {width: '50%'} as const;
  return (
    <HorizontalStack>
      <HorizontalStack flex={1} wrap align="flex-start" style={{rowGap: 10}}>
        <Reading label="Wind" {...wind} spokenValue={spokenWind} style={cellStyle} />
        <Reading label="Gusts" {...formatWindSpeed(readings.windGustMph, windUnit)} style={cellStyle} />
        <Reading label="Humidity" value={formatPercent(readings.humidityPct)} style={cellStyle} />
        <Reading label="Dew point" value={formatTemperature(readings.dewpointF, tempUnit)} style={cellStyle} />
        <Reading label="Pressure" {...formatPressure(readings.pressurePa, pressureUnit)} style={cellStyle} />
        <Reading label="Visibility" {...formatVisibility(readings.visibilityKm, windUnit)} style={cellStyle} />
      </HorizontalStack>
      {hasCompass && <WindCompass directionDeg={directionDeg} />}
    </HorizontalStack>
  );
});
