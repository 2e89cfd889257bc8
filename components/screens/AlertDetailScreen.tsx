import type {ReactNode} from 'react';

import {AlertDetail} from 'components/alerts/detail/AlertDetail';
import {MissingAlert} from 'components/alerts/detail/MissingAlert';
import {useAlertDetail} from 'hooks/useAlertDetail';
import {useSelectableLocation} from 'hooks/useLocations';
import type {RootScreenProps, RootStackParamList} from 'routes';

function AlertLoader({locationId, alertId}: RootStackParamList['AlertDetail']): ReactNode {
  const location = useSelectableLocation(locationId);
  const {trackedAlert, statusWithoutAlert, retry, locationAlerts} = useAlertDetail(location, alertId);
  if (!trackedAlert) {
    return <MissingAlert status={statusWithoutAlert} location={location} onRetry={retry} />;
  }
  return <AlertDetail trackedAlert={trackedAlert} location={location} locationAlerts={locationAlerts} />;
}

export function AlertDetailScreen({route: {params}}: RootScreenProps<'AlertDetail'>): ReactNode {
  // A tap on a notification can replace the parameters of this screen while it is open.
  return <AlertLoader key={`${params.locationId}/${params.alertId}`} {...params} />;
}
