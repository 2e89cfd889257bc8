import type {ReactNode} from 'react';

import {Card} from 'components/content/Card';
import {Skeleton, SkeletonBlock} from 'components/content/Skeleton';

interface TextCardSkeletonProps {
  label: string;
  lineCount: number;
}

/** The placeholder of a card with a title and a paragraph. */
export function TextCardSkeleton({label, lineCount}: TextCardSkeletonProps): ReactNode {
  return (
    <Card>
      <Skeleton label={label} gap={12}>
        <SkeletonBlock width="45%" height={22} />
        {Array.from({length: lineCount}, (_, index) => (
          <SkeletonBlock key={index} width={index === lineCount - 1 ? '60%' : '100%'} height={12} />
        ))}
      </Skeleton>
    </Card>
  );
}
