import {type ReactNode, useEffect, useState} from 'react';

import {SecondaryAlertRows} from 'components/alerts/SecondaryAlertRows';
import {TopAlertButton} from 'components/alerts/TopAlertButton';
import {describeUnavailableCheck, UnavailableCheckNotice} from 'components/alerts/UnavailableCheckNotice';
import {Notice} from 'components/content/Notice';
import type {LocationProps} from 'components/locations/locationProps';
import {useAlerts} from 'hooks/useAlerts';
import {SECOND_MS} from 'utils/time';

/** A faster check shows no notice, so that Home does not shift on every launch. */
const SLOW_CHECK_DELAY_MS = 2 * SECOND_MS;

function SlowCheckNotice(): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SLOW_CHECK_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isVisible && <Notice icon="hourglass-outline" message="Checking for alerts…" />;
}

/** The alerts on Home. It stays empty only when a check has found none. */
export function AlertBanner({location}: LocationProps): ReactNode {
  const alerts = useAlerts(location);
  const hasVisibleAlert = alerts.active.length > 0;
  return (
    <>
      <TopAlertButton location={location} alerts={alerts} />
      {alerts.status === 'loading' && <SlowCheckNotice />}
      {alerts.status === 'offline' ? (
        // One line is enough, because the offline bar follows with the time of the last update.
        <Notice tone="danger" icon="alert-circle-outline" message={describeUnavailableCheck({hasVisibleAlert})} />
      ) : (
        <UnavailableCheckNotice location={location} alerts={alerts} hasVisibleAlert={hasVisibleAlert} />
      )}
      <SecondaryAlertRows location={location} alerts={alerts} />
    </>
  );
}
