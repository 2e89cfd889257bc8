import type {ReactNode} from 'react';

import {LocationGuard} from 'components/details/LocationGuard';
import {MissingSourceState, RetryState} from 'components/details/MissingSourceState';
import {SourceScrollView} from 'components/details/SourceScrollView';
import {TextCardSkeleton} from 'components/details/TextCardSkeleton';
import {DiscussionCards} from 'components/discussion/DiscussionCards';
import {SourceFreshnessNotice} from 'components/forecast/FreshnessNotice';
import type {LocationProps} from 'components/locations/locationProps';
import {useSource} from 'hooks/useSource';
import type {RootScreenProps} from 'routes';

function LatestDiscussion({location}: LocationProps): ReactNode {
  const {snapshot, status, retry} = useSource(location, 'discussion');
  if (!snapshot) {
    return (
      <MissingSourceState subject="discussion" status={status} retry={retry}>
        <TextCardSkeleton label="the office" lineCount={2} />
        <TextCardSkeleton label="the discussion" lineCount={12} />
      </MissingSourceState>
    );
  }
  return (
    <>
      <SourceFreshnessNotice location={location} source="discussion" />
      {snapshot.data ? (
        <DiscussionCards location={location} discussion={snapshot.data} />
      ) : (
        <RetryState
          badge="chatbox-ellipses"
          title="No recent discussion"
          message="The local office hasn’t published one lately."
          retry={retry}
        />
      )}
    </>
  );
}

export function DiscussionScreen({route}: RootScreenProps<'Discussion'>): ReactNode {
  return (
    <LocationGuard locationId={route.params.locationId}>
      {location => (
        <SourceScrollView location={location} sources={['discussion']}>
          <LatestDiscussion location={location} />
        </SourceScrollView>
      )}
    </LocationGuard>
  );
}
