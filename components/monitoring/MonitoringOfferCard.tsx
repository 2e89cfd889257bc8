import type {ReactNode} from 'react';

import {Button} from 'components/content/Button';
import {Card} from 'components/content/Card';
import {HorizontalStack} from 'components/core';
import type {LocationProps} from 'components/locations/locationProps';
import {IconHeading} from 'components/monitoring/IconHeading';
import {useMonitoring} from 'hooks/useMonitoring';
import {useSetting, useUpdateSettings} from 'hooks/useSettings';

/** Offers monitoring until the user dismisses the card or monitors any location. */
export function MonitoringOfferCard({location}: LocationProps): ReactNode {
  const {setMonitored} = useMonitoring(location);
  const updateSettings = useUpdateSettings();
  if (useSetting('hasDismissedMonitoringOffer')) {
    return null;
  }
  return (
    <Card>
      <IconHeading
        icon="notifications"
        title="Know when weather turns dangerous"
        subtitle="Get a notification when an official alert is issued for this location."
      />
      <HorizontalStack justify="flex-end" wrap style={{columnGap: 20}}>
        <Button variant="text" label="No thanks" onPress={() => updateSettings({hasDismissedMonitoringOffer: true})} />
        <Button variant="pill" label="Notify me" onPress={() => setMonitored(true)} />
      </HorizontalStack>
    </Card>
  );
}
