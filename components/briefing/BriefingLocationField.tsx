import {type ReactNode, useState} from 'react';
import {type Control, useController} from 'react-hook-form';

import {ButtonRow} from 'components/content/ListRow';
import {LocationPicker} from 'components/locations/LocationPicker';
import {useLocation} from 'hooks/useLocations';
import type {BriefingDraft} from 'types/briefing';

interface BriefingLocationFieldProps {
  control: Control<BriefingDraft>;
}

export function BriefingLocationField({control}: BriefingLocationFieldProps): ReactNode {
  const {value: locationId, onChange} = useController({control, name: 'locationId'}).field;
  const location = useLocation(locationId);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ButtonRow icon="location-outline" title="Location" subtitle={location?.name} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <LocationPicker selectedLocationId={locationId} onSelect={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
