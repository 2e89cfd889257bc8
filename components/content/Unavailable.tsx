import type {ReactNode} from 'react';

import {Button} from 'components/content/Button';
import {VerticalStack} from 'components/core';
import {Typography} from 'components/text';

interface UnavailableProps {
  /** Completes the spoken label of the Retry button. */
  subject: string;
  reason?: string;
  onRetry: () => void;
}

/** The body of a card whose content failed. */
export function Unavailable({subject, reason, onRetry}: UnavailableProps): ReactNode {
  return (
    <VerticalStack align="flex-start" style={{marginBottom: -8}}>
      <Typography variant="heading" weight="bold" color="textSecondary">
        Unavailable
      </Typography>
      {reason !== undefined && (
        <Typography variant="small" color="textSecondary">
          {reason}
        </Typography>
      )}
      <Button
        variant="text"
        icon="refresh"
        label="Retry"
        aria-label={`Retry ${subject.toLowerCase()}`}
        onPress={onRetry}
      />
    </VerticalStack>
  );
}
