import {memo, type ReactNode, useDeferredValue, useMemo} from 'react';

import {Card, CardTitle} from 'components/content/Card';
import {Skeleton, SkeletonBlock} from 'components/content/Skeleton';
import {Divider, HorizontalStack, VerticalStack} from 'components/core';
import {HOURLY_STRIP_HEIGHT, HourlyStrip} from 'components/forecast/HourlyStrip';
import {SourceFallback} from 'components/forecast/SourceFallback';
import type {LocationProps} from 'components/locations/locationProps';
import {Typography} from 'components/text';
import {useGridForecast} from 'hooks/useGridForecast';
import {useHourlyForecast} from 'hooks/useHourlyForecast';
import {useNow} from 'hooks/useNow';
import {useUnits} from 'hooks/useSettings';
import {useTimeFormat} from 'hooks/useTimeFormat';
import {preventUnitBreaks, spellOutUnits} from 'utils/text';
import {HOUR_MS} from 'utils/time';
import {getSummary} from 'weather/summary';

const TITLE = 'Hourly forecast';

const HourlySkeleton = memo(function HourlySkeleton(): ReactNode {
  return (
    <Skeleton label="the hourly forecast" justify="flex-end" style={{height: HOURLY_STRIP_HEIGHT + 13}}>
      <HorizontalStack justify="space-between">
        {Array.from({length: 6}, (_, index) => (
          <VerticalStack key={index} gap={10} align="center" style={{paddingBottom: 12}}>
            <SkeletonBlock width={32} height={10} />
            <SkeletonBlock width={32} height={32} />
            <SkeletonBlock width={26} height={14} />
          </VerticalStack>
        ))}
      </HorizontalStack>
    </Skeleton>
  );
});

export function HourlyCard({location}: LocationProps): ReactNode {
  const {hours, ...state} = useHourlyForecast(location);
  const grid = useGridForecast(location);
  const now = useNow(HOUR_MS);
  const units = useUnits();
  const timeFormat = useTimeFormat(location);
  // The hourly and daily forecasts arrive together. Two short renders keep the screen responsive.
  const hasRenderedHours = useDeferredValue(state.status === 'ready');
  const summary = useMemo(
    () => getSummary({hourly: hours, grid, now, units, timeFormat}),
    [hours, grid, now, units, timeFormat],
  );
  return (
    <Card>
      {summary ? (
        <Typography variant="small" weight="bold" aria-label={spellOutUnits(summary)}>
          {preventUnitBreaks(summary)}
        </Typography>
      ) : (
        <CardTitle icon="time-outline" title={TITLE} />
      )}
      {state.status === 'ready' && hasRenderedHours ? (
        <>
          <Divider />
          <HourlyStrip location={location} hours={hours} />
        </>
      ) : (
        <SourceFallback subject={TITLE} {...state}>
          <HourlySkeleton />
        </SourceFallback>
      )}
    </Card>
  );
}
