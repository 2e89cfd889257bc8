import type {ReactNode} from 'react';

import {CardTitle} from 'components/content/Card';
import {Sheet} from 'components/content/Sheet';
import {VerticalStack} from 'components/core';
import {EchoSummary} from 'components/radar/EchoSummary';
import {WarningList, type WarningListProps} from 'components/radar/WarningList';

interface RadarSummarySheetProps extends WarningListProps {
  onClose: () => void;
}

/** The text equivalent of the map. */
export function RadarSummarySheet({onClose, ...props}: RadarSummarySheetProps): ReactNode {
  const {location, coordinates} = props;
  return (
    <Sheet title="Radar summary" onClose={onClose}>
      <VerticalStack gap={24} style={{paddingVertical: 8}}>
        <VerticalStack gap={8}>
          <CardTitle icon="rainy-outline" title={location.isCurrent ? 'Near you' : `Near ${location.name}`} />
          <EchoSummary location={location} coordinates={coordinates} />
        </VerticalStack>
        <VerticalStack gap={8}>
          <CardTitle icon="warning-outline" title="Warnings in view" />
          <WarningList {...props} />
        </VerticalStack>
      </VerticalStack>
    </Sheet>
  );
}
