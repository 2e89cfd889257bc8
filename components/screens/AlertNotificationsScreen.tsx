import type {ReactNode} from 'react';

import {Button} from 'components/content/Button';
import {Card} from 'components/content/Card';
import {RowGroup} from 'components/content/ListRow';
import {Notice} from 'components/content/Notice';
import {DetailScrollView} from 'components/content/Screen';
import {Section} from 'components/content/Section';
import {VerticalStack} from 'components/core';
import {DeliveryStatusCard} from 'components/monitoring/DeliveryStatusCard';
import {MonitoredLocationRow} from 'components/monitoring/MonitoredLocationRow';
import {TestNotificationRow} from 'components/monitoring/TestNotificationRow';
import {Typography} from 'components/text';
import {useIsOnline} from 'hooks/useDeviceState';
import {useLocations} from 'hooks/useLocations';
import {useIsCurrentLocationPaused} from 'hooks/useMonitoring';
import {useGrantPositionAction} from 'hooks/usePosition';
import {CARD_GAP} from 'theme';

export function AlertNotificationsScreen(): ReactNode {
  const locations = useLocations();
  const isOnline = useIsOnline();
  const isCurrentLocationPaused = useIsCurrentLocationPaused();
  const grantPositionAction = useGrantPositionAction();
  return (
    <DetailScrollView>
      {!isOnline && (
        <Notice icon="cloud-offline-outline" message="Offline — no alerts can arrive until you’re back online" />
      )}
      <DeliveryStatusCard />
      <Section title="Monitor alerts">
        <RowGroup>
          {locations.map(location => (
            <MonitoredLocationRow key={location.id} location={location} />
          ))}
        </RowGroup>
        {isCurrentLocationPaused && <Button variant="outlined" {...grantPositionAction} />}
        <Typography variant="caption" color="textSecondary" style={{paddingHorizontal: 4}}>
          You’re notified for a location’s whole county. Current location is where you last opened Fairvane.
        </Typography>
      </Section>
      <Section title="Be prepared">
        <VerticalStack gap={CARD_GAP}>
          <RowGroup>
            <TestNotificationRow />
          </RowGroup>
          <Card gap={4}>
            <Typography weight="bold">Fairvane does not replace Wireless Emergency Alerts</Typography>
            <Typography variant="small" color="textSecondary">
              A notification can be late or lost. Keep emergency alerts turned on in your phone’s settings, and have a
              second way to get warnings, such as NOAA Weather Radio.
            </Typography>
          </Card>
        </VerticalStack>
      </Section>
    </DetailScrollView>
  );
}
