import {type ReactNode, useState} from 'react';

import {BriefingForm} from 'components/briefing/BriefingForm';
import {ModalScreen} from 'components/content/ModalScreen';
import {DetailScrollView} from 'components/content/Screen';
import {LocationProblemState} from 'components/locations/LocationProblemState';
import {useBriefings, useDefaultBriefingLocation} from 'hooks/useBriefings';
import type {RootScreenProps} from 'routes';

const NEW_BRIEFING_VALUES = {time: '07:00', period: 'today', enabled: true} as const;

export function BriefingEditorScreen({navigation, route}: RootScreenProps<'BriefingEditor'>): ReactNode {
  const briefings = useBriefings();
  // Read once, so that the screen stays the same while it closes after a deletion.
  const [briefing] = useState(() => briefings.find(({id}) => id === route.params.briefingId));
  const defaultLocation = useDefaultBriefingLocation();
  const defaultValues = briefing ?? (defaultLocation && {...NEW_BRIEFING_VALUES, locationId: defaultLocation.id});
  return (
    <ModalScreen title={briefing ? 'Edit briefing' : 'New briefing'} onCancel={() => navigation.goBack()}>
      {defaultValues ? (
        <BriefingForm briefingId={briefing?.id} defaultValues={defaultValues} />
      ) : (
        <DetailScrollView>
          <LocationProblemState problem="noLocation" />
        </DetailScrollView>
      )}
    </ModalScreen>
  );
}
