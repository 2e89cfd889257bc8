import {type ReactNode, useMemo, useState} from 'react';

import {findHighestPoint} from 'components/charts/chartSeries';
import {ChartSkeleton} from 'components/charts/ChartSkeleton';
import {HourlyChart} from 'components/charts/HourlyChart';
import {CardTitle} from 'components/content/Card';
import {SegmentedControl} from 'components/content/SegmentedControl';
import {SkeletonBlock} from 'components/content/Skeleton';
import {Divider, VerticalStack} from 'components/core';
import {
  createPrecipitationSeries,
  createQuantitySeries,
  QUANTITIES,
  type Quantity,
} from 'components/dayDetail/daySeries';
import {QuantityLegend} from 'components/dayDetail/QuantityLegend';
import type {LocationProps} from 'components/locations/locationProps';
import {Typography} from 'components/text';
import {useGridForecast} from 'hooks/useGridForecast';
import {useNow} from 'hooks/useNow';
import {useUnits} from 'hooks/useSettings';
import {useTimeFormat} from 'hooks/useTimeFormat';
import type {HourlyPoint} from 'types/forecast';
import {HOUR_MS} from 'utils/time';

const QUANTITY_SEGMENTS = QUANTITIES.map(quantity => ({value: quantity, label: quantity}));
const QUANTITY_PLOT_HEIGHT = 140;
const PRECIPITATION_PLOT_HEIGHT = 64;

/** Returns the line that replaces the plot when every chance is missing or every chance is zero, else null. */
function describeEmptyPrecipitation(hours: HourlyPoint[]): string | null {
  if (hours.every(({precipPct}) => precipPct === null)) {
    return 'Not forecast by the hour for this day.';
  }
  return hours.every(({precipPct}) => precipPct === 0) ? '0% for every hour shown.' : null;
}

function PrecipitationTitle(): ReactNode {
  return (
    <>
      <Divider />
      <CardTitle icon="rainy-outline" title="Chance of precipitation" />
    </>
  );
}

export function DayChartsSkeleton(): ReactNode {
  return (
    <>
      <VerticalStack gap={12} style={{paddingBottom: 24}}>
        <SkeletonBlock height={36} />
        <ChartSkeleton label="the hourly forecast" plotHeight={QUANTITY_PLOT_HEIGHT} />
      </VerticalStack>
      <PrecipitationTitle />
      <ChartSkeleton label="the chance of precipitation" plotHeight={PRECIPITATION_PLOT_HEIGHT} />
    </>
  );
}

interface DayChartsProps extends LocationProps {
  /** Not empty. */
  hours: HourlyPoint[];
}

/** Two charts that share one selected hour: the touched one, else the current one, else the peak. */
export function DayCharts({location, hours}: DayChartsProps): ReactNode {
  const now = useNow(HOUR_MS);
  const units = useUnits();
  const timeFormat = useTimeFormat(location);
  const grid = useGridForecast(location);
  const [quantity, setQuantity] = useState<Quantity>('Temperature');
  const [touchedTime, setTouchedTime] = useState<number>();
  const series = useMemo(() => createQuantitySeries(quantity, hours, grid, units), [quantity, hours, grid, units]);
  const precipitationSeries = useMemo(() => createPrecipitationSeries(hours), [hours]);

  const selectedPoint =
    series.points.find(({time}) => time === touchedTime) ??
    series.points.find(({time}) => time === now) ??
    findHighestPoint(series);
  const chartProps = {timeFormat, selectedTime: selectedPoint.time, onSelect: setTouchedTime};
  const hasGusts = series.points.some(({secondaryValue}) => typeof secondaryValue === 'number');
  const emptyPrecipitationText = describeEmptyPrecipitation(hours);
  return (
    <>
      <VerticalStack gap={8} style={{marginTop: -4}}>
        <SegmentedControl
          isFullWidth
          label="Chart"
          segments={QUANTITY_SEGMENTS}
          value={quantity}
          onChange={setQuantity}
        />
        <HourlyChart series={series} plotHeight={QUANTITY_PLOT_HEIGHT} {...chartProps} />
        <QuantityLegend quantity={quantity} hasGusts={hasGusts} />
      </VerticalStack>
      <PrecipitationTitle />
      {emptyPrecipitationText === null ? (
        <HourlyChart series={precipitationSeries} plotHeight={PRECIPITATION_PLOT_HEIGHT} {...chartProps} />
      ) : (
        <Typography color="textSecondary">{emptyPrecipitationText}</Typography>
      )}
    </>
  );
}
