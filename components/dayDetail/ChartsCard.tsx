import {memo, type ReactNode, useMemo} from 'react';

import {Card, CardTitle} from 'components/content/Card';
import {Notice} from 'components/content/Notice';
import {DayCharts, DayChartsSkeleton} from 'components/dayDetail/DayCharts';
import type {DayProps} from 'components/dayDetail/dayProps';
import {SourceFallback} from 'components/forecast/SourceFallback';
import {Typography} from 'components/text';
import {useHourlyForecast} from 'hooks/useHourlyForecast';
import {useNow} from 'hooks/useNow';
import {useTimeFormat} from 'hooks/useTimeFormat';
import type {HourlyPoint} from 'types/forecast';
import {getLocalDate, HOUR_MS} from 'utils/time';
import {formatHour, formatLocalDate, type TimeFormat} from 'utils/timeFormat';
import {getChartHours} from 'weather/hourly';

const TITLE = 'Hourly forecast';

function describeLastHour({startTime}: HourlyPoint, format: TimeFormat): string {
  const weekday = formatLocalDate(getLocalDate(startTime, format.timeZone), 'EEEE');
  return `The hourly forecast ends at ${formatHour(startTime, format)} ${weekday}.`;
}

export function ChartsCardSkeleton(): ReactNode {
  return (
    <Card>
      <DayChartsSkeleton />
    </Card>
  );
}

export const ChartsCard = memo(function ChartsCard({location, day}: DayProps): ReactNode {
  const now = useNow(HOUR_MS);
  const timeFormat = useTimeFormat(location);
  const {hours: allHours, ...state} = useHourlyForecast(location);
  const {hours, isTruncated} = useMemo(() => getChartHours(allHours, day.chartWindow, now), [allHours, day, now]);
  const lastHour = hours.at(-1);

  if (state.status === 'loading') {
    return <ChartsCardSkeleton />;
  }
  if (lastHour) {
    return (
      <Card>
        <DayCharts location={location} hours={hours} />
        {isTruncated && (
          <Notice tone="info" icon="information-circle-outline" message={describeLastHour(lastHour, timeFormat)} />
        )}
      </Card>
    );
  }
  return (
    <Card>
      <CardTitle icon="time-outline" title={TITLE} />
      {state.status === 'ready' ? (
        <Typography color="textSecondary">The hourly forecast doesn’t reach this day yet.</Typography>
      ) : (
        <SourceFallback subject={TITLE} {...state} />
      )}
    </Card>
  );
});
