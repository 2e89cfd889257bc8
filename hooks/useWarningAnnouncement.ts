import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';

import {useIsForeground} from 'hooks/useDeviceState';
import {useServices} from 'hooks/useRuntime';
import {useTimeFormat} from 'hooks/useTimeFormat';
import type {Alert} from 'types/alert';
import type {SavedLocation} from 'types/location';
import {planAnnouncement} from 'weather/alerts/announcement';
import type {NotificationRecord} from 'weather/alerts/notification/records';

/** Tells screen readers of each new warning among `activeAlerts`, which belong to `location`. Call it once. */
export function useWarningAnnouncement(location: SavedLocation | undefined, activeAlerts: Alert[]): void {
  const {clock} = useServices();
  const isForeground = useIsForeground();
  const timeFormat = useTimeFormat(location);
  const records = useRef<NotificationRecord[]>([]);
  const locationName = location?.name;

  useEffect(() => {
    if (!isForeground || !locationName) {
      return;
    }
    const now = clock.getTime();
    const announcement = planAnnouncement({activeAlerts, records: records.current, locationName, timeFormat, now});
    if (announcement) {
      records.current = announcement.records;
      AccessibilityInfo.announceForAccessibility(announcement.text);
    }
  }, [activeAlerts, locationName, isForeground, timeFormat, clock]);
}
