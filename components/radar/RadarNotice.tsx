import type {ReactNode} from 'react';
import {useStore} from 'zustand';

import {Notice} from 'components/content/Notice';
import type {LocationProps} from 'components/locations/locationProps';
import {useIsOnline} from 'hooks/useDeviceState';
import {useNow} from 'hooks/useNow';
import type {RadarProps} from 'hooks/useRadar';
import {useTimeFormat} from 'hooks/useTimeFormat';
import type {Viewport} from 'types/map';
import {formatClockTime} from 'utils/timeFormat';
import {isLoopOutdated} from 'weather/radar/frames';
import {isOtherRegionVisible} from 'weather/radar/regions';

/** At a larger text size, the notice would hide the map of a small phone. */
const MAX_FONT_SCALE = 1.3;

interface RadarNoticeProps extends RadarProps, LocationProps {
  viewport: Viewport;
}

/** Says why the loop on the map is old or incomplete. */
export function RadarNotice({radar, location, viewport}: RadarNoticeProps): ReactNode {
  const status = useStore(radar.status);
  const newestFrame = useStore(radar.frames, frames => frames.at(-1));
  const isOnline = useIsOnline();
  const timeFormat = useTimeFormat(location);
  const now = useNow();
  if (!newestFrame || status === 'stopped') {
    return null;
  }

  const {time, area} = newestFrame;
  const formatMessage = (reason: string): string => `${reason} — last image ${formatClockTime(time, timeFormat)}`;
  if (!isOnline) {
    return <Notice maxFontScale={MAX_FONT_SCALE} icon="cloud-offline-outline" message={formatMessage('Offline')} />;
  }
  if (status === 'failed') {
    const action = {label: 'Retry', onPress: radar.retry};
    return (
      <Notice
        maxFontScale={MAX_FONT_SCALE}
        icon="time-outline"
        message={formatMessage('Radar unavailable')}
        action={action}
      />
    );
  }
  if (isLoopOutdated(time, now)) {
    return (
      <Notice
        maxFontScale={MAX_FONT_SCALE}
        icon="time-outline"
        message={formatMessage(status === 'loading' ? 'Updating' : 'Radar is delayed')}
      />
    );
  }
  if (status === 'ready' && isOtherRegionVisible(area.region, viewport)) {
    return (
      <Notice
        maxFontScale={MAX_FONT_SCALE}
        icon="information-circle-outline"
        message={`Only the ${area.region.name} radar is shown`}
      />
    );
  }
  return null;
}
