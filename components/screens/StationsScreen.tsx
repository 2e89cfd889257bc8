import type {ReactNode} from 'react';

import {LocationGuard} from 'components/details/LocationGuard';
import {MissingSourceState, RetryState} from 'components/details/MissingSourceState';
import {SourceScrollView} from 'components/details/SourceScrollView';
import {TextCardSkeleton} from 'components/details/TextCardSkeleton';
import {SourceFreshnessNotice} from 'components/forecast/FreshnessNotice';
import type {LocationProps} from 'components/locations/locationProps';
import {StationChoiceNotice} from 'components/stations/StationChoiceNotice';
import {StationInUseCard} from 'components/stations/StationInUseCard';
import {StationList} from 'components/stations/StationList';
import {useSource} from 'hooks/useSource';
import type {RootScreenProps} from 'routes';

function StationCards({location}: LocationProps): ReactNode {
  const {snapshot, status, retry} = useSource(location, 'stations');
  if (!snapshot) {
    return (
      <MissingSourceState subject="station list" status={status} retry={retry}>
        <TextCardSkeleton label="the station in use" lineCount={2} />
        <TextCardSkeleton label="the station list" lineCount={12} />
      </MissingSourceState>
    );
  }
  if (snapshot.data.length === 0) {
    return (
      <RetryState
        badge="radio"
        title="No stations nearby"
        message="None is close enough to describe this spot, so Home shows this hour’s forecast instead."
        retry={retry}
      />
    );
  }
  return (
    <>
      <SourceFreshnessNotice location={location} source="observation" />
      <StationInUseCard location={location} />
      <StationChoiceNotice location={location} stations={snapshot.data} />
      <StationList location={location} stations={snapshot.data} />
    </>
  );
}

export function StationsScreen({route}: RootScreenProps<'Stations'>): ReactNode {
  return (
    <LocationGuard locationId={route.params.locationId}>
      {location => (
        <SourceScrollView location={location} sources={['stations', 'observation']}>
          <StationCards location={location} />
        </SourceScrollView>
      )}
    </LocationGuard>
  );
}
