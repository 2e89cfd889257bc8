import {FlashList} from '@shopify/flash-list';
import {memo, type ReactNode} from 'react';

import {Card, CardTitle} from 'components/content/Card';
import {DividedRows} from 'components/content/ListRow';
import {Skeleton, SkeletonBlock} from 'components/content/Skeleton';
import {Divider, HorizontalStack, VerticalStack} from 'components/core';
import {DAY_ROW_HEIGHT, DayRow} from 'components/forecast/DayRow';
import {SourceFallback} from 'components/forecast/SourceFallback';
import type {LocationProps} from 'components/locations/locationProps';
import {useCurrentConditions} from 'hooks/useCurrentConditions';
import {useForecastDays} from 'hooks/useForecastDays';
import {useGridForecast} from 'hooks/useGridForecast';
import {useRootNavigation} from 'hooks/useRootNavigation';
import {getTemperatureRange} from 'weather/forecastDays';
import {getMainAmount} from 'weather/precipitationAmounts';

const TITLE = '7-day forecast';

const DailySkeleton = memo(function DailySkeleton(): ReactNode {
  return (
    <Skeleton label="the 7-day forecast" style={{marginTop: -8, marginBottom: -12}}>
      <DividedRows>
        {Array.from({length: 7}, (_, index) => (
          <HorizontalStack key={index} gap={12} style={{height: DAY_ROW_HEIGHT}}>
            <SkeletonBlock width={32} height={32} />
            <VerticalStack flex={1}>
              <SkeletonBlock width={88} height={14} />
            </VerticalStack>
            <SkeletonBlock width="40%" height={8} />
          </HorizontalStack>
        ))}
      </DividedRows>
    </Skeleton>
  );
});

export function DailyCard({location}: LocationProps): ReactNode {
  const navigation = useRootNavigation();
  const {days, ...state} = useForecastDays(location);
  const grid = useGridForecast(location);
  const {conditions} = useCurrentConditions(location);
  const weekRange = getTemperatureRange(days);
  return (
    <Card style={weekRange && {gap: 4, paddingBottom: 4}}>
      <CardTitle icon="calendar-outline" title={TITLE} />
      {weekRange ? (
        <FlashList
          data={days}
          scrollEnabled={false}
          overrideProps={{initialDrawBatchSize: days.length}}
          keyExtractor={day => day.id}
          ItemSeparatorComponent={Divider}
          renderItem={({item: day, index}) => (
            <DayRow
              day={day}
              amount={getMainAmount(grid, day.amountWindow)}
              weekRange={weekRange}
              currentTempF={index === 0 ? conditions?.tempF : undefined}
              onPress={() => navigation.navigate('DayDetail', {locationId: location.id, dayId: day.id})}
            />
          )}
        />
      ) : (
        <SourceFallback subject={TITLE} {...state}>
          <DailySkeleton />
        </SourceFallback>
      )}
    </Card>
  );
}
