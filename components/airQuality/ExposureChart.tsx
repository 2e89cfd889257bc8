import {type ReactNode, useMemo, useState} from 'react';

import {createExposureSeries, type ExposureIndex} from 'components/airQuality/exposureSeries';
import {HourlyChart} from 'components/charts/HourlyChart';
import type {LocationProps} from 'components/locations/locationProps';
import {Typography} from 'components/text';
import {useNow} from 'hooks/useNow';
import {useTimeFormat} from 'hooks/useTimeFormat';
import type {AirQuality} from 'types/airQuality';
import {HOUR_MS} from 'utils/time';

interface ExposureChartProps extends LocationProps {
  exposureIndex: ExposureIndex;
  hours: AirQuality['hourly'];
  plotHeight: number;
}

export function ExposureChart({location, exposureIndex, hours, plotHeight}: ExposureChartProps): ReactNode {
  const timeFormat = useTimeFormat(location);
  const [selectedTime, setSelectedTime] = useState(useNow(HOUR_MS));
  const series = useMemo(() => createExposureSeries(exposureIndex, hours), [exposureIndex, hours]);
  if (!series) {
    return <Typography color="textSecondary">No hourly forecast is available.</Typography>;
  }
  return (
    <HourlyChart
      series={series}
      plotHeight={plotHeight}
      timeFormat={timeFormat}
      selectedTime={selectedTime}
      onSelect={setSelectedTime}
    />
  );
}
