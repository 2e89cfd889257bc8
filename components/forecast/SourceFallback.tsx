import type {PropsWithChildren, ReactNode} from 'react';

import {Unavailable} from 'components/content/Unavailable';
import {Typography} from 'components/text';
import type {SourceState} from 'hooks/useSource';

interface SourceFallbackProps extends SourceState, PropsWithChildren {
  subject: string;
}

/** The body of a card whose source has nothing to show yet. `children` are its skeleton. */
export function SourceFallback({subject, status, retry, children}: SourceFallbackProps): ReactNode {
  if (status === 'loading' || status === 'ready') {
    return children;
  }
  if (status === 'noForecast') {
    return <Typography color="textSecondary">Not available for this spot.</Typography>;
  }
  return (
    <Unavailable subject={subject} reason={status === 'offline' ? 'You’re offline.' : undefined} onRetry={retry} />
  );
}
