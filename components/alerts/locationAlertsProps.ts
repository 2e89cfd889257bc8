import type {LocationProps} from 'components/locations/locationProps';
import type {AlertsResult} from 'hooks/useAlerts';

export interface LocationAlertsProps extends LocationProps {
  alerts: AlertsResult;
}
