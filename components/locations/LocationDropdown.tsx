import {type ReactNode, useState} from 'react';

import {Touchable, type TouchableProps} from 'components/core';
import {LocationPicker} from 'components/locations/LocationPicker';
import type {LocationProps} from 'components/locations/locationProps';
import {describeArea} from 'components/locations/locationText';
import {useSelectLocation} from 'hooks/useLocations';
import {joinParts} from 'utils/text';

/** A button that changes the selected location. `children` display `location`. */
export function LocationDropdown({location, ...props}: LocationProps & TouchableProps): ReactNode {
  const selectLocation = useSelectLocation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={joinParts([location.name, describeArea(location), 'change location'], ', ')}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      {isOpen && (
        <LocationPicker selectedLocationId={location.id} onSelect={selectLocation} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
