import type {ReactNode} from 'react';

import {Button} from 'components/content/Button';
import {Card} from 'components/content/Card';
import {HorizontalStack} from 'components/core';
import type {LocationProps} from 'components/locations/locationProps';
import {IconHeading} from 'components/monitoring/IconHeading';
import {useForecastDays} from 'hooks/useForecastDays';
import {useMonitoring} from 'hooks/useMonitoring';
import {useSetting, useUpdateSettings} from 'hooks/useSettings';

/** Offers monitoring below a forecast, until the user dismisses the card or monitors any location. */
export function MonitoringOfferCard({location}: LocationProps): ReactNode {
  const {setMonitored} = useMonitoring(location);
  const updateSettings = useUpdateSettings();
  const isDismissed = useSetting('hasDismissedMonitoringOffer');
  const hasForecast = useForecastDays(location).status === 'ready';
  if (isDismissed || !hasForecast) {
    return null;
  }
  return (
    <Card>
      <IconHeading
        icon="notifications"
        title="Get severe weather alerts"
        subtitle={`Official warnings for ${location.isCurrent ? 'your current location' : location.name}.`}
      />
      <HorizontalStack justify="flex-end" wrap style={{columnGap: 20}}>
        <Button variant="text" label="No thanks" onPress={() => updateSettings({hasDismissedMonitoringOffer: true})} />
        <Button variant="pill" label="Notify me" onPress={() => setMonitored(true)} />
      </HorizontalStack>
    </Card>
  );
}
