import type {ReactNode} from 'react';

import {Skeleton, SkeletonBlock} from 'components/content/Skeleton';

interface ChartSkeletonProps {
  label: string;
  plotHeight: number;
}

/** Has the size of an `HourlyChart`. */
export function ChartSkeleton({label, plotHeight}: ChartSkeletonProps): ReactNode {
  return (
    <Skeleton label={label} gap={14} align="center" style={{paddingBottom: 14}}>
      <SkeletonBlock width={104} height={26} />
      <SkeletonBlock height={plotHeight} />
      <SkeletonBlock height={10} />
    </Skeleton>
  );
}
