import type {ReactNode} from 'react';

import {AirQualityReadingCard} from 'components/airQuality/AirQualityReadingCard';
import {ExposureChart} from 'components/airQuality/ExposureChart';
import {ExposureReading} from 'components/airQuality/ExposureReading';
import {US_AQI, UV_INDEX} from 'components/airQuality/exposureSeries';
import {ChartSkeleton} from 'components/charts/ChartSkeleton';
import {Card, CardTitle} from 'components/content/Card';
import {LocationGuard} from 'components/details/LocationGuard';
import {MissingSourceState} from 'components/details/MissingSourceState';
import {SourceScrollView} from 'components/details/SourceScrollView';
import {TextCardSkeleton} from 'components/details/TextCardSkeleton';
import {SourceFreshnessNotice} from 'components/forecast/FreshnessNotice';
import type {LocationProps} from 'components/locations/locationProps';
import {useAirQuality} from 'hooks/useAirQuality';
import type {RootScreenProps} from 'routes';

const AQI_PLOT_HEIGHT = 140;
const UV_PLOT_HEIGHT = 90;

function AirQualityCards({location}: LocationProps): ReactNode {
  const {reading, hours, ...state} = useAirQuality(location);
  const forecastTitle = <CardTitle icon="time-outline" title="Air quality forecast" />;
  if (!reading) {
    return (
      <MissingSourceState subject="air quality" {...state}>
        <TextCardSkeleton label="the air quality" lineCount={9} />
        <Card>
          {forecastTitle}
          <ChartSkeleton label="the air quality forecast" plotHeight={AQI_PLOT_HEIGHT} />
        </Card>
      </MissingSourceState>
    );
  }
  return (
    <>
      <SourceFreshnessNotice location={location} source="airQuality" />
      <AirQualityReadingCard location={location} reading={reading} />
      <Card>
        {forecastTitle}
        <ExposureChart location={location} exposureIndex={US_AQI} hours={hours} plotHeight={AQI_PLOT_HEIGHT} />
      </Card>
      <Card>
        <CardTitle icon="sunny-outline" title="UV index" />
        {reading.uvIndex !== null && <ExposureReading exposureIndex={UV_INDEX} value={reading.uvIndex} />}
        <ExposureChart location={location} exposureIndex={UV_INDEX} hours={hours} plotHeight={UV_PLOT_HEIGHT} />
      </Card>
    </>
  );
}

export function AirQualityScreen({route}: RootScreenProps<'AirQuality'>): ReactNode {
  return (
    <LocationGuard locationId={route.params.locationId}>
      {location => (
        <SourceScrollView location={location} sources={['airQuality']}>
          <AirQualityCards location={location} />
        </SourceScrollView>
      )}
    </LocationGuard>
  );
}
