import {useCurrentConditions} from 'hooks/useCurrentConditions';
import {useClockValue} from 'hooks/useNow';
import {useSource} from 'hooks/useSource';
import {SKY_GRADIENTS, type SkyGradient} from 'theme';
import type {ConditionCode, Daylight} from 'types/condition';
import type {SavedLocation} from 'types/location';
import {getCurrentHour} from 'weather/hourly';
import {getSkyKind} from 'weather/sky';
import {getDaylight} from 'weather/sunMoon';

export interface Sky {
  condition: ConditionCode | null;
  daylight: Daylight;
  gradient: SkyGradient;
}

export function useSky(location: SavedLocation): Sky {
  const condition = useCurrentConditions(location).conditions?.condition ?? null;
  const hourly = useSource(location, 'hourly').snapshot?.data ?? [];
  const daylight = useClockValue((now): Daylight => {
    if (location.coordinates) {
      return getDaylight(location.coordinates, now);
    }
    return getCurrentHour(hourly, now)?.isDaytime === false ? 'night' : 'day';
  });
  return {condition, daylight, gradient: SKY_GRADIENTS[getSkyKind(condition)][daylight]};
}
