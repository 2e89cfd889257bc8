import type {ReactNode} from 'react';

import type {ExposureIndex} from 'components/airQuality/exposureSeries';
import {ScaleBar} from 'components/content/ScaleBar';
import {HorizontalStack, VerticalStack} from 'components/core';
import {Typography} from 'components/text';
import {useIsLargeText} from 'theme';

interface ExposureReadingProps {
  exposureIndex: ExposureIndex;
  value: number;
}

/** A value with its category, its position on the scale and the guidance for that category. */
export function ExposureReading({exposureIndex, value}: ExposureReadingProps): ReactNode {
  const isLargeText = useIsLargeText();
  const {label, position, guidance} = exposureIndex.getCategory(value);
  const roundedValue = Math.round(value);
  return (
    <VerticalStack gap={8}>
      <HorizontalStack
        accessible
        aria-label={`${exposureIndex.name} ${roundedValue}, ${label}`}
        wrap={isLargeText}
        style={{columnGap: 12}}>
        <Typography variant="numeral" style={{flexShrink: 0}}>
          {roundedValue}
        </Typography>
        <Typography variant="heading">{label}</Typography>
      </HorizontalStack>
      <ScaleBar segmentColors={exposureIndex.scaleColors} position={position} />
      <Typography>{guidance}</Typography>
    </VerticalStack>
  );
}
