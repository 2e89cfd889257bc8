import type {PropsWithChildren, ReactNode} from 'react';

import {PullToRefresh} from 'components/content/PullToRefresh';
import {DetailScrollView} from 'components/content/Screen';
import type {LocationProps} from 'components/locations/locationProps';
import {useManualRefresh} from 'hooks/useRefresh';
import type {RefreshOptions} from 'network/queries/refresh';

type SourceScrollViewProps = PropsWithChildren<LocationProps & Pick<RefreshOptions, 'sources'>>;

/** A column of cards whose pull to refresh reloads `sources`. */
export function SourceScrollView({location, sources, children}: SourceScrollViewProps): ReactNode {
  const manualRefresh = useManualRefresh(location, sources);
  return (
    <DetailScrollView testID="source-scroll-view" refreshControl={<PullToRefresh {...manualRefresh} />}>
      {children}
    </DetailScrollView>
  );
}
