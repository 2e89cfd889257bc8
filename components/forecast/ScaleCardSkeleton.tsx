import {memo, type ReactNode} from 'react';

import {Skeleton, SkeletonBlock} from 'components/content/Skeleton';

interface ScaleCardSkeletonProps {
  label: string;
}

/** Stands for a value, its scale bar and the lines below it. */
export const ScaleCardSkeleton = memo(function ScaleCardSkeleton({label}: ScaleCardSkeletonProps): ReactNode {
  return (
    <Skeleton label={label} gap={12} style={{height: 112, paddingTop: 4}}>
      <SkeletonBlock width="60%" height={26} />
      <SkeletonBlock height={6} />
      <SkeletonBlock width="80%" height={12} />
      <SkeletonBlock width="65%" height={12} />
    </Skeleton>
  );
});
