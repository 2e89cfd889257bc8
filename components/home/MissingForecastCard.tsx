import type {ReactNode} from 'react';

import {Button} from 'components/content/Button';
import {Card} from 'components/content/Card';
import {EmptyState} from 'components/content/EmptyState';
import type {MissingForecastReason} from 'hooks/useMissingForecastReason';

const STATES = {
  offline: {
    badge: 'cloud-offline',
    title: 'No recent weather saved',
    message: 'The weather loads as soon as you’re back online.',
  },
  noForecast: {
    badge: 'help-circle',
    title: 'No forecast for this spot',
    message: 'The National Weather Service has no local forecast here, but its alerts still appear.',
  },
} as const;

interface MissingForecastCardProps {
  reason: MissingForecastReason;
  onRetry: () => void;
}

export function MissingForecastCard({reason, onRetry}: MissingForecastCardProps): ReactNode {
  return (
    <Card style={{paddingHorizontal: 0, paddingVertical: 0}}>
      <EmptyState illustration="ovc" {...STATES[reason]}>
        <Button label="Retry" onPress={onRetry} />
      </EmptyState>
    </Card>
  );
}
