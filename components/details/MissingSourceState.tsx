import type {PropsWithChildren, ReactNode} from 'react';

import {Button} from 'components/content/Button';
import {EmptyState} from 'components/content/EmptyState';
import type {IconName} from 'components/core';
import type {SourceState} from 'hooks/useSource';

interface RetryStateProps {
  badge: IconName;
  title: string;
  message: string;
  retry: () => void;
}

export function RetryState({retry, ...props}: RetryStateProps): ReactNode {
  return (
    <EmptyState illustration="ovc" {...props}>
      <Button label="Retry" onPress={retry} />
    </EmptyState>
  );
}

interface MissingSourceStateProps extends SourceState, PropsWithChildren {
  /** A singular noun in lower case, such as `station list`. */
  subject: string;
}

/** Fills a screen whose source has nothing to show. `children` are its skeleton. */
export function MissingSourceState({subject, status, retry, children}: MissingSourceStateProps): ReactNode {
  switch (status) {
    case 'loading':
      return children;
    case 'offline':
      return (
        <RetryState
          badge="cloud-offline"
          title="You’re offline"
          message={`The ${subject} loads as soon as you’re back online.`}
          retry={retry}
        />
      );
    case 'noForecast':
      return (
        <RetryState
          badge="help-circle"
          title="Not available for this spot"
          message={`The National Weather Service has no ${subject} here.`}
          retry={retry}
        />
      );
    default:
      return (
        <RetryState
          badge="alert-circle"
          title={`Can’t load the ${subject}`}
          message="Check your connection, or try again in a moment."
          retry={retry}
        />
      );
  }
}
