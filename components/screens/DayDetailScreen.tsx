import {type ReactNode, useDeferredValue, useLayoutEffect, useState} from 'react';

import {CardBoundary} from 'components/content/CardBoundary';
import {AmountsCard} from 'components/dayDetail/AmountsCard';
import {ChartsCard, ChartsCardSkeleton} from 'components/dayDetail/ChartsCard';
import type {DayProps} from 'components/dayDetail/dayProps';
import {DaySwitcher} from 'components/dayDetail/DaySwitcher';
import {formatDayTitle} from 'components/dayDetail/dayTitle';
import {NarrativeCard} from 'components/dayDetail/NarrativeCard';
import {LocationGuard} from 'components/details/LocationGuard';
import {MissingSourceState} from 'components/details/MissingSourceState';
import {SourceScrollView} from 'components/details/SourceScrollView';
import {TextCardSkeleton} from 'components/details/TextCardSkeleton';
import {WeatherFreshnessNotice} from 'components/forecast/FreshnessNotice';
import type {LocationProps} from 'components/locations/locationProps';
import {useForecastDays} from 'hooks/useForecastDays';
import {useRootNavigation} from 'hooks/useRootNavigation';
import type {RootScreenProps} from 'routes';

function DayCards({location, day}: DayProps): ReactNode {
  // The charts are the slowest part, so they render after the narrative has been painted.
  const chartDay = useDeferredValue<DayProps['day'] | null>(day, null);
  return (
    <>
      <WeatherFreshnessNotice location={location} />
      <NarrativeCard location={location} day={day} />
      <CardBoundary title="Hourly forecast">
        {chartDay ? <ChartsCard location={location} day={chartDay} /> : <ChartsCardSkeleton />}
      </CardBoundary>
      <AmountsCard location={location} day={day} />
    </>
  );
}

interface DayDetailProps extends LocationProps {
  initialDayId: string;
}

function DayDetail({location, initialDayId}: DayDetailProps): ReactNode {
  const navigation = useRootNavigation();
  const {days, ...state} = useForecastDays(location);
  const [dayId, setDayId] = useState(initialDayId);
  // The selected day can end while the screen is open.
  const day = days.find(({id}) => id === dayId) ?? days[0];
  const title = day ? formatDayTitle(day) : 'Forecast';
  useLayoutEffect(() => navigation.setOptions({title}), [navigation, title]);

  return (
    <>
      {day && <DaySwitcher days={days} selectedDay={day} onSelect={setDayId} />}
      <SourceScrollView location={location}>
        {day ? (
          <DayCards location={location} day={day} />
        ) : (
          <MissingSourceState subject="forecast" {...state}>
            <TextCardSkeleton label="the forecast" lineCount={8} />
            <ChartsCardSkeleton />
          </MissingSourceState>
        )}
      </SourceScrollView>
    </>
  );
}

export function DayDetailScreen({route: {params}}: RootScreenProps<'DayDetail'>): ReactNode {
  return (
    <LocationGuard locationId={params.locationId}>
      {location => <DayDetail location={location} initialDayId={params.dayId} />}
    </LocationGuard>
  );
}
