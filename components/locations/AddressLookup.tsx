import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Card} from 'components/content/Card';
import {EmptyState} from 'components/content/EmptyState';
import {ButtonRow, RowGroup} from 'components/content/ListRow';
import {Notice} from 'components/content/Notice';
import {Skeleton, SkeletonBlock} from 'components/content/Skeleton';
import type {AddressSearch} from 'hooks/useAddressSearch';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useIsOnline} from 'hooks/useDeviceState';

interface NoMatchStateProps {
  title: string;
  message: string;
}

function NoMatchState({title, message}: NoMatchStateProps): ReactNode {
  useAnnouncement(title);
  // The wrapper keeps the state at the top, so that it does not move with the keyboard.
  return (
    <View>
      <EmptyState illustration="ovc" badge="search" title={title} message={message} />
    </View>
  );
}

function FailureNotice({submit}: Pick<AddressSearch, 'submit'>): ReactNode {
  const message = useIsOnline()
    ? 'The address lookup isn’t answering. You can still search by city or ZIP code.'
    : 'You’re offline. You can still search by city or ZIP code.';
  useAnnouncement(message);
  return (
    <Notice tone="danger" icon="alert-circle-outline" message={message} action={{label: 'Retry', onPress: submit}} />
  );
}

/** The states of a query that has no result. The action comes first, where the keyboard cannot cover it. */
export function AddressLookup({status, submit}: Pick<AddressSearch, 'status' | 'submit'>): ReactNode {
  switch (status) {
    case 'idle':
      return (
        <>
          <RowGroup>
            <ButtonRow
              icon="home-outline"
              title="Look up as a street address"
              subtitle="Sends it to the US Census Bureau"
              onPress={submit}
            />
          </RowGroup>
          <NoMatchState
            title="No US city or ZIP code matches"
            message="The National Weather Service covers only the United States and its territories."
          />
        </>
      );
    case 'loading':
      return (
        <Card>
          <Skeleton label="addresses" gap={8}>
            <SkeletonBlock width="50%" height={14} />
            <SkeletonBlock width="70%" height={10} />
          </Skeleton>
        </Card>
      );
    case 'failed':
      return <FailureNotice submit={submit} />;
    case 'ready':
      return (
        <NoMatchState
          title="No US address matches"
          message="Include the house number, street, city and state, or search for a nearby town."
        />
      );
  }
}
