import {useStore} from 'zustand';

import {useGridForecast} from 'hooks/useGridForecast';
import {useSelectableLocations, useSelectedLocation} from 'hooks/useLocations';
import {useClockValue} from 'hooks/useNow';
import {useRuntime} from 'hooks/useRuntime';
import {useSetting} from 'hooks/useSettings';
import {type SourceState, useSource} from 'hooks/useSource';
import {useTimeFormat} from 'hooks/useTimeFormat';
import {type BriefingContent, createBriefingContent} from 'notifications/briefings/content';
import {getNextDailyTime} from 'notifications/briefings/deliveryTime';
import {requestNotificationPermission} from 'notifications/permissions';
import {saveBriefing} from 'storage/briefings';
import type {Briefing, BriefingDraft} from 'types/briefing';
import type {SavedLocation} from 'types/location';
import {isOutsideCoverage} from 'weather/savedLocation';

/** Returns the briefings in order of time. */
export function useBriefings(): Briefing[] {
  return useStore(useRuntime().storage.briefings);
}

/** Saving an enabled briefing requests the notification permission. The function returns false at the limit. */
export function useSaveBriefing(): (briefingId: string, draft: BriefingDraft) => boolean {
  const runtime = useRuntime();
  return (briefingId, draft) => {
    const isSaved = saveBriefing(runtime.storage.briefings, briefingId, draft);
    if (isSaved && draft.enabled) {
      void requestNotificationPermission(runtime);
    }
    return isSaved;
  };
}

/** Returns the location of a new briefing: the selected one, unless that is outside coverage and another is not. */
export function useDefaultBriefingLocation(): SavedLocation | undefined {
  const selectedLocation = useSelectedLocation();
  const coveredLocations = useSelectableLocations().filter(location => !isOutsideCoverage(location));
  return coveredLocations.find(location => location === selectedLocation) ?? coveredLocations[0] ?? selectedLocation;
}

export interface BriefingPreview extends BriefingContent, SourceState {
  /** Epoch milliseconds. */
  deliveryTime: number;
}

/** Returns the text of the next delivery. In any status but `ready`, that is the text for a missing forecast. */
export function useBriefingPreview(
  {time, period}: Pick<BriefingDraft, 'time' | 'period'>,
  location: SavedLocation,
): BriefingPreview {
  const {snapshot, statusWithoutData, retry} = useSource(location, 'forecast');
  const grid = useGridForecast(location);
  const tempUnit = useSetting('tempUnit');
  const {timeZone} = useTimeFormat(location);
  const deviceTimeZone = useTimeFormat().timeZone;
  const deliveryTime = useClockValue(now => getNextDailyTime({time, timeZone: deviceTimeZone}, now));
  const content = createBriefingContent({period, location, timeZone, forecast: snapshot, grid, tempUnit}, deliveryTime);
  const statusWithoutText = isOutsideCoverage(location) ? 'noForecast' : statusWithoutData;
  return {...content, deliveryTime, status: content.forecastPeriod ? 'ready' : statusWithoutText, retry};
}
