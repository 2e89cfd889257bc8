import {type ReactNode, useState} from 'react';

import {ButtonRow} from 'components/content/ListRow';
import {Touchable, type TouchableProps} from 'components/core';
import {LocationPicker} from 'components/locations/LocationPicker';
import type {LocationProps} from 'components/locations/locationProps';
import {describeArea} from 'components/locations/locationText';
import {useSelectLocation} from 'hooks/useLocations';
import {useRootNavigation} from 'hooks/useRootNavigation';
import {joinParts} from 'utils/text';

/** A button that changes the selected location. `children` display `location`. */
export function LocationDropdown({location, ...props}: LocationProps & TouchableProps): ReactNode {
  const selectLocation = useSelectLocation();
  const [isOpen, setIsOpen] = useState(false);
  const navigation = useRootNavigation();

  function openLocations(): void {
    setIsOpen(false);
    navigation.navigate('Tabs', {screen: 'Locations'});
  }

  return (
    <>
      <Touchable
        aria-label={joinParts([location.name, describeArea(location), 'change location'], ', ')}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      {isOpen && (
        <LocationPicker selectedLocationId={location.id} onSelect={selectLocation} onClose={() => setIsOpen(false)}>
          <ButtonRow icon="list" title="Add or edit locations" onPress={openLocations} />
        </LocationPicker>
      )}
    </>
  );
}
