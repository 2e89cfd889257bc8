import {type ReactNode, useState} from 'react';

import {type AlertAppearance, getAlertAppearance} from 'components/alerts/alertAppearance';
import {AlertCards} from 'components/alerts/detail/AlertCards';
import {AlertHeader} from 'components/alerts/detail/AlertHeader';
import {AlertTopBar} from 'components/alerts/detail/AlertTopBar';
import {TopAlertButton} from 'components/alerts/TopAlertButton';
import {UnavailableCheckNotice} from 'components/alerts/UnavailableCheckNotice';
import {Notice} from 'components/content/Notice';
import {DetailScrollView} from 'components/content/Screen';
import {Section} from 'components/content/Section';
import {type AlertsResult, isCheckUnavailable} from 'hooks/useAlerts';
import {useServices} from 'hooks/useRuntime';
import {useTimeFormat} from 'hooks/useTimeFormat';
import {useTheme} from 'theme';
import type {SavedLocation} from 'types/location';
import {joinParts} from 'utils/text';
import {getAlertTitle} from 'weather/alerts/text/labels';
import {formatShareText} from 'weather/alerts/text/shareText';
import type {TrackedAlert, TrackingStatus} from 'weather/alerts/tracking';

/** The scroll offset at which the top bar covers the title and repeats it. */
const TITLE_OFFSET = 40;

/** Returns null while the alert is in effect. */
function getInactiveMessage(status: TrackingStatus, areUpdatesUnavailable: boolean): string | null {
  if (status === 'ended') {
    return areUpdatesUnavailable ? 'This alert was due to end, but may have been extended.' : 'This alert has ended.';
  }
  return status === 'withdrawn' ? 'This alert is no longer in effect.' : null;
}

interface AlertDetailProps {
  trackedAlert: TrackedAlert;
  location: SavedLocation | undefined;
  locationAlerts: AlertsResult;
}

export function AlertDetail({trackedAlert: {alert, status}, location, locationAlerts}: AlertDetailProps): ReactNode {
  const {colors} = useTheme();
  const {system, clock} = useServices();
  const timeFormat = useTimeFormat(location);
  const [isTitleCovered, setIsTitleCovered] = useState(false);
  const inactiveMessage = getInactiveMessage(status, location !== undefined && isCheckUnavailable(locationAlerts));
  const isInactive = inactiveMessage !== null;
  const appearance: AlertAppearance = isInactive
    ? {background: colors.inverse, foreground: colors.onInverse, icon: 'time', label: 'Earlier alert'}
    : getAlertAppearance(alert);
  const barLabel = isTitleCovered && !isInactive ? getAlertTitle(alert) : appearance.label;

  function shareAlert(): void {
    system.shareText(joinParts([inactiveMessage, formatShareText(alert, clock.getTime(), timeFormat)], '\n\n'));
  }

  return (
    <>
      <AlertTopBar {...appearance} label={barLabel} onShare={shareAlert} />
      <DetailScrollView
        testID="alert-detail"
        contentContainerStyle={{paddingTop: 0}}
        scrollEventThrottle={16}
        onScroll={event => setIsTitleCovered(event.nativeEvent.contentOffset.y > TITLE_OFFSET)}>
        <AlertHeader alert={alert} timeFormat={timeFormat} colors={appearance} inactiveMessage={inactiveMessage} />
        {/* The end of one alert is no all clear: another warning often replaces it. */}
        {isInactive && location && locationAlerts.active.length > 0 && (
          <Section title={`Still active for ${location.name}`}>
            <TopAlertButton location={location} alerts={locationAlerts} />
          </Section>
        )}
        {status === 'untracked' ? (
          <Notice tone="info" icon="information-circle-outline" message="Updates to this alert won’t appear here." />
        ) : (
          location && <UnavailableCheckNotice location={location} alerts={locationAlerts} hasVisibleAlert />
        )}
        <AlertCards alert={alert} location={location} isInEffect={!isInactive} />
      </DetailScrollView>
    </>
  );
}
