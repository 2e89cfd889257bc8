import type {ReactNode} from 'react';

import {Notice} from 'components/content/Notice';
import {useLocations} from 'hooks/useLocations';
import {isLocationLimitReached} from 'storage/locations';
import {MAX_SAVED_LOCATIONS} from 'types/location';

/** Renders nothing below the limit. */
export function LocationLimitNotice(): ReactNode {
  const message = `You can save up to ${MAX_SAVED_LOCATIONS} locations. Delete one to add another.`;
  return (
    isLocationLimitReached(useLocations()) && <Notice tone="info" icon="information-circle-outline" message={message} />
  );
}
