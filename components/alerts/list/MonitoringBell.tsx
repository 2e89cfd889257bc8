import type {ReactNode} from 'react';

import {IconButton} from 'components/content/IconButton';
import type {LocationProps} from 'components/locations/locationProps';
import {useMonitoring} from 'hooks/useMonitoring';
import {MIN_TOUCH_SIZE, useTheme} from 'theme';
import {showToast} from 'utils/toast';

export function MonitoringBell({location}: LocationProps): ReactNode {
  const {colors} = useTheme();
  const {isMonitored, setMonitored} = useMonitoring(location);

  function toggleMonitoring(): void {
    setMonitored(!isMonitored);
    // The icon alone could let an accidental tap go unnoticed.
    showToast(`Monitoring is ${isMonitored ? 'off' : 'on'} for ${location.name}.`);
  }

  return (
    <IconButton
      role="switch"
      aria-checked={isMonitored}
      label={`Monitor alerts for ${location.name}`}
      icon={isMonitored ? 'notifications' : 'notifications-outline'}
      onPress={toggleMonitoring}
      style={isMonitored && {backgroundColor: colors.primaryBackground, borderRadius: MIN_TOUCH_SIZE / 2}}
    />
  );
}
