import type {PropsWithChildren, ReactNode} from 'react';

import {ChoiceRow, DividedRows} from 'components/content/ListRow';
import {Sheet} from 'components/content/Sheet';
import {getLocationIcon} from 'components/locations/locationIcon';
import {describeArea} from 'components/locations/locationText';
import {useSelectableLocations} from 'hooks/useLocations';

interface LocationPickerProps extends PropsWithChildren {
  selectedLocationId: string | undefined;
  onSelect: (locationId: string) => void;
  onClose: () => void;
}

/** A sheet that lists the locations, then the rows in `children`. It closes after a selection. */
export function LocationPicker({selectedLocationId, onSelect, onClose, children}: LocationPickerProps): ReactNode {
  const locations = useSelectableLocations();

  function selectLocation(locationId: string): void {
    onClose();
    onSelect(locationId);
  }

  return (
    <Sheet title="Choose a location" onClose={onClose}>
      <DividedRows>
        {locations.map(location => (
          <ChoiceRow
            key={location.id}
            icon={getLocationIcon(location)}
            title={location.name}
            subtitle={describeArea(location)}
            isSelected={location.id === selectedLocationId}
            onPress={() => selectLocation(location.id)}
          />
        ))}
        {children}
      </DividedRows>
    </Sheet>
  );
}
