import type {PropsWithChildren, ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';

import {Card, CardTitle} from 'components/content/Card';
import {Unavailable} from 'components/content/Unavailable';

interface CardBoundaryProps extends PropsWithChildren {
  title: string;
}

/** Confines a render error to one card. */
export function CardBoundary({title, children}: CardBoundaryProps): ReactNode {
  return (
    <ErrorBoundary
      fallbackRender={({resetErrorBoundary}) => (
        <Card style={{flexGrow: 1}}>
          <CardTitle title={title} />
          <Unavailable subject={title} onRetry={resetErrorBoundary} />
        </Card>
      )}>
      {children}
    </ErrorBoundary>
  );
}
