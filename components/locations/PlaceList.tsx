import type {ReactNode} from 'react';
import {View} from 'react-native';

import {RowGroup} from 'components/content/ListRow';
import {Notice} from 'components/content/Notice';
import {NOT_COVERED_MESSAGE} from 'components/locations/locationText';
import {PlaceRow} from 'components/locations/PlaceRow';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {usePlaceSelection} from 'hooks/usePlaceSelection';
import type {Place} from 'types/place';

interface PlaceListProps {
  query: string;
  places: Place[];
}

/** The results of `query`. Selecting one saves it and opens Home. */
export function PlaceList({query, places}: PlaceListProps): ReactNode {
  const {pendingPlace, rejectedPlace, selectPlace} = usePlaceSelection(query);
  useAnnouncement(rejectedPlace && NOT_COVERED_MESSAGE);
  return (
    <RowGroup>
      {places.map(place => (
        <View key={place.key}>
          <PlaceRow place={place} isBusy={place === pendingPlace} onSelect={selectPlace} />
          {place === rejectedPlace && (
            <View style={{paddingBottom: 12}}>
              <Notice tone="danger" icon="earth" message={NOT_COVERED_MESSAGE} />
            </View>
          )}
        </View>
      ))}
    </RowGroup>
  );
}
