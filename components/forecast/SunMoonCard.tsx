import {memo, type ReactNode, useDeferredValue} from 'react';

import {MoonDisc} from 'components/artwork/MoonDisc';
import {Card, CardTitle} from 'components/content/Card';
import {Skeleton, SkeletonBlock} from 'components/content/Skeleton';
import {Divider, HorizontalStack, VerticalStack} from 'components/core';
import {Reading} from 'components/forecast/Reading';
import {SourceFallback} from 'components/forecast/SourceFallback';
import {SunArc} from 'components/forecast/SunArc';
import type {LocationProps} from 'components/locations/locationProps';
import {Typography} from 'components/text';
import {useNow} from 'hooks/useNow';
import {useSource} from 'hooks/useSource';
import {useTimeFormat} from 'hooks/useTimeFormat';
import {useIsLargeText} from 'theme';
import type {Coordinates} from 'types/location';
import {joinParts, spellOutUnits} from 'utils/text';
import {MINUTE_MS} from 'utils/time';
import {formatClockTime, formatDuration, type TimeFormat} from 'utils/timeFormat';
import {getSunMoon, getSunProgress, type SunMoon} from 'weather/sunMoon';

const TITLE = 'Sun and moon';
const SUN_STEP_MS = 5 * MINUTE_MS;
const POLAR_NOTES = {day: 'The sun stays up all day.', night: 'The sun stays below the horizon all day.'};

function formatEventTime(timestamp: string | null, timeFormat: TimeFormat): string {
  return timestamp ? formatClockTime(timestamp, timeFormat) : 'None';
}

interface MoonRowProps {
  sunMoon: SunMoon;
  timeFormat: TimeFormat;
}

function MoonRow({sunMoon, timeFormat}: MoonRowProps): ReactNode {
  const illuminationText = `${sunMoon.illuminationPct}% illuminated`;
  const events = [
    {name: 'Moonrise', time: formatEventTime(sunMoon.moonrise, timeFormat)},
    {name: 'Moonset', time: formatEventTime(sunMoon.moonset, timeFormat)},
  ];
  const label = joinParts([sunMoon.phaseName, illuminationText, ...events.map(({name, time}) => `${name} ${time}`)]);
  return (
    <HorizontalStack accessible aria-label={spellOutUnits(label)} wrap gap={8} justify="space-between">
      <HorizontalStack gap={12} style={{flexShrink: 1}}>
        <MoonDisc phaseFraction={sunMoon.phaseFraction} />
        <VerticalStack style={{flexShrink: 1}}>
          <Typography weight="bold">{sunMoon.phaseName}</Typography>
          <Typography variant="small" color="textSecondary">
            {illuminationText}
          </Typography>
        </VerticalStack>
      </HorizontalStack>
      <VerticalStack gap={4}>
        {events.map(({name, time}) => (
          <HorizontalStack key={name} gap={6} justify="space-between">
            <Typography variant="caption" color="textSecondary">
              {name}
            </Typography>
            <Typography variant="caption" weight="bold">
              {time}
            </Typography>
          </HorizontalStack>
        ))}
      </VerticalStack>
    </HorizontalStack>
  );
}

interface SunMoonDetailsProps {
  coordinates: Coordinates;
  timeFormat: TimeFormat;
}

const SunMoonDetails = memo(function SunMoonDetails({coordinates, timeFormat}: SunMoonDetailsProps): ReactNode {
  const now = useNow(SUN_STEP_MS);
  const isLargeText = useIsLargeText();
  const sunMoon = getSunMoon(coordinates, now, timeFormat.timeZone);
  return (
    <>
      <SunArc progress={getSunProgress(sunMoon, now)} />
      <HorizontalStack wrap gap={8} justify="space-between">
        <Reading label="Sunrise" value={formatEventTime(sunMoon.sunrise, timeFormat)} />
        <Reading
          label="Day length"
          value={formatDuration(sunMoon.dayLengthMs)}
          align={isLargeText ? undefined : 'center'}
        />
        <Reading
          label="Sunset"
          value={formatEventTime(sunMoon.sunset, timeFormat)}
          align={isLargeText ? undefined : 'flex-end'}
        />
      </HorizontalStack>
      {sunMoon.polarState && (
        <Typography variant="small" color="textSecondary">
          {POLAR_NOTES[sunMoon.polarState]}
        </Typography>
      )}
      <Divider />
      <MoonRow sunMoon={sunMoon} timeFormat={timeFormat} />
    </>
  );
});

export function SunMoonCard({location}: LocationProps): ReactNode {
  const timeFormat = useTimeFormat(location);
  // The times are computed on the device, but their time zone comes from the point lookup that the forecast awaits.
  const {statusWithoutData, retry} = useSource(location, 'forecast');
  // The forecast request leaves after the render that the point lookup causes, so that render stays short.
  const hasRenderedArea = useDeferredValue(location.area !== null);
  return (
    <Card>
      <CardTitle icon="sunny-outline" title={TITLE} />
      {location.coordinates && location.area && hasRenderedArea ? (
        <SunMoonDetails coordinates={location.coordinates} timeFormat={timeFormat} />
      ) : (
        <SourceFallback subject={TITLE} status={statusWithoutData} retry={retry}>
          <Skeleton label="sun and moon" gap={16}>
            <SkeletonBlock height={110} />
            <SkeletonBlock height={64} />
          </Skeleton>
        </SourceFallback>
      )}
    </Card>
  );
}
