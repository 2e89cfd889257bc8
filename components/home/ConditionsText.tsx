import type {ReactNode} from 'react';

import {Skeleton, SkeletonBlock} from 'components/content/Skeleton';
import {VerticalStack} from 'components/core';
import type {LocationProps} from 'components/locations/locationProps';
import {Typography} from 'components/text';
import {useCurrentConditions} from 'hooks/useCurrentConditions';
import {useForecastDays} from 'hooks/useForecastDays';
import {useSetting} from 'hooks/useSettings';
import {MIN_REGULAR_SCREEN_WIDTH, useIsLargeText} from 'theme';
import {joinParts, spellOutUnits} from 'utils/text';
import {formatTemperature} from 'weather/format';

/** The large temperature and the two lines below it. */
export function ConditionsText({location}: LocationProps): ReactNode {
  const {conditions, isLoading} = useCurrentConditions(location);
  const [today] = useForecastDays(location).days;
  const tempUnit = useSetting('tempUnit');
  const isCompact = useIsLargeText(MIN_REGULAR_SCREEN_WIDTH);

  if (isLoading) {
    return (
      <Skeleton label="the temperature" gap={12} style={{opacity: 0.3, paddingTop: 16, height: 162}}>
        <SkeletonBlock width={140} height={84} />
        <SkeletonBlock width={120} height={18} />
        <SkeletonBlock width={220} height={14} />
      </Skeleton>
    );
  }

  if (!conditions) {
    return (
      <Typography variant="value" weight="light" color="onSky">
        No current reading
      </Typography>
    );
  }

  function describeTemperature(name: string, tempF: number | null | undefined): string | null {
    return typeof tempF === 'number' ? `${name} ${formatTemperature(tempF, tempUnit)}` : null;
  }

  const temperatureText = formatTemperature(conditions.tempF, tempUnit);
  const skyText = joinParts([conditions.isForecast && 'Forecast', conditions.text], ': ');
  const detailText = joinParts([
    describeTemperature('Feels like', conditions.feelsLikeF),
    describeTemperature('High', today?.highF),
    describeTemperature('Low', today?.lowF),
  ]);
  return (
    <VerticalStack accessible aria-label={spellOutUnits(joinParts([temperatureText, skyText, detailText]))} gap={2}>
      <Typography variant="display" color="onSky" style={isCompact && {fontSize: 80, lineHeight: 92}}>
        {temperatureText}
      </Typography>
      <Typography variant="heading" color="onSky">
        {skyText}
      </Typography>
      <Typography color="onSky">{detailText}</Typography>
    </VerticalStack>
  );
}
