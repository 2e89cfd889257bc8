import type {ComponentType} from 'react';

import type {MapViewProps} from 'services/mapView';
import type {TimePickerProps} from 'services/timePicker';

/** The views with native code. They are not in `DeviceServices`, because the background task renders nothing. */
export interface NativeViews {
  /** Null in a build without a Google Maps key. */
  MapView: ComponentType<MapViewProps> | null;
  TimePicker: ComponentType<TimePickerProps>;
}
