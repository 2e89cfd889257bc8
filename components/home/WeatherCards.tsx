import {memo, type ReactNode, useDeferredValue} from 'react';
import {View} from 'react-native';

import {CardBoundary} from 'components/content/CardBoundary';
import {AirQualityCard} from 'components/forecast/AirQualityCard';
import {ComfortCard} from 'components/forecast/ComfortCard';
import {CurrentCard} from 'components/forecast/CurrentCard';
import {DailyCard} from 'components/forecast/DailyCard';
import {DiscussionCard} from 'components/forecast/DiscussionCard';
import {HourlyCard} from 'components/forecast/HourlyCard';
import {SunMoonCard} from 'components/forecast/SunMoonCard';
import {MissingForecastCard} from 'components/home/MissingForecastCard';
import type {LocationProps} from 'components/locations/locationProps';
import {MonitoringOfferCard} from 'components/monitoring/MonitoringOfferCard';
import {useMissingForecastReason} from 'hooks/useMissingForecastReason';
import {CARD_GAP, MIN_REGULAR_SCREEN_WIDTH, useIsLargeText} from 'theme';

const ForecastCards = memo(function ForecastCards({location}: LocationProps): ReactNode {
  return (
    <>
      <CardBoundary title="Hourly forecast">
        <HourlyCard location={location} />
      </CardBoundary>
      <CardBoundary title="7-day forecast">
        <DailyCard location={location} />
      </CardBoundary>
    </>
  );
});

interface DetailCardsProps extends LocationProps {
  hasStations: boolean;
}

const DetailCards = memo(function DetailCards({location, hasStations}: DetailCardsProps): ReactNode {
  const isStacked = useIsLargeText(MIN_REGULAR_SCREEN_WIDTH);
  const columnStyle = !isStacked && {flex: 1};
  return (
    <>
      {hasStations && (
        <CardBoundary title="Current conditions">
          <CurrentCard location={location} />
        </CardBoundary>
      )}
      <View style={{flexDirection: isStacked ? 'column' : 'row', gap: CARD_GAP}}>
        {hasStations && (
          <View style={columnStyle}>
            <CardBoundary title="Comfort">
              <ComfortCard location={location} />
            </CardBoundary>
          </View>
        )}
        <View style={columnStyle}>
          <CardBoundary title="Air quality">
            <AirQualityCard location={location} />
          </CardBoundary>
        </View>
      </View>
      <CardBoundary title="Sun and moon">
        <SunMoonCard location={location} />
      </CardBoundary>
      <CardBoundary title="Forecast discussion">
        <DiscussionCard location={location} />
      </CardBoundary>
    </>
  );
});

export function WeatherCards({location}: LocationProps): ReactNode {
  const {reason, retry} = useMissingForecastReason(location);
  // The detail cards lie below the first screenful, so they render after the first paint.
  const hasPainted = useDeferredValue(true, false);
  return (
    <>
      {reason ? <MissingForecastCard reason={reason} onRetry={retry} /> : <ForecastCards location={location} />}
      {hasPainted && <MonitoringOfferCard location={location} />}
      {hasPainted && reason !== 'offline' && <DetailCards location={location} hasStations={reason === null} />}
    </>
  );
}
