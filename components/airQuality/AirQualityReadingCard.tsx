import type {ReactNode} from 'react';

import {ExposureReading} from 'components/airQuality/ExposureReading';
import {US_AQI} from 'components/airQuality/exposureSeries';
import {Card, CardTitle} from 'components/content/Card';
import {InfoButton} from 'components/content/InfoButton';
import {Divider, HorizontalStack} from 'components/core';
import {AirQualityCredit} from 'components/forecast/AirQualityCredit';
import {Reading} from 'components/forecast/Reading';
import type {LocationProps} from 'components/locations/locationProps';
import {useTimeFormat} from 'hooks/useTimeFormat';
import {formatHour} from 'utils/timeFormat';
import {type AirQualityReading, POLLUTANT_NAMES} from 'weather/airQuality';
import {MISSING_VALUE} from 'weather/format';

const EXPLANATION =
  'These values come from a computer model of your region, not from a monitor near you. The index averages particles over 24 hours, so it can lag behind fresh smoke. If you see or smell smoke, trust that first.';

interface AirQualityReadingCardProps extends LocationProps {
  reading: AirQualityReading;
}

export function AirQualityReadingCard({location, reading}: AirQualityReadingCardProps): ReactNode {
  const {usAqi, pm25, mainPollutant, isForecast} = reading;
  const hour = formatHour(reading.time, useTimeFormat(location));
  return (
    <Card>
      <CardTitle icon="leaf-outline" title={`${isForecast ? 'Forecast' : 'Estimate'} for ${hour}`}>
        <InfoButton title="About this estimate" message={EXPLANATION} />
      </CardTitle>
      <ExposureReading exposureIndex={US_AQI} value={usAqi} />
      <Divider />
      <HorizontalStack wrap align="flex-start" style={{columnGap: 32, rowGap: 12}}>
        <Reading
          label="Main pollutant"
          value={mainPollutant ? POLLUTANT_NAMES[mainPollutant] : MISSING_VALUE}
          style={{flexShrink: 1}}
        />
        <Reading label="PM2.5" value={String(pm25 ?? MISSING_VALUE)} unit={pm25 === null ? undefined : 'µg/m³'} />
      </HorizontalStack>
      <AirQualityCredit />
    </Card>
  );
}
