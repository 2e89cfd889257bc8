import type {ReactNode} from 'react';

import {Card} from 'components/content/Card';
import {Skeleton, SkeletonBlock} from 'components/content/Skeleton';
import {HorizontalStack, VerticalStack} from 'components/core';
import {CARD_GAP} from 'theme';

function RowSkeleton(): ReactNode {
  return (
    <Card gap={14}>
      <HorizontalStack gap={12}>
        <SkeletonBlock width={44} height={44} />
        <VerticalStack flex={1} gap={8}>
          <SkeletonBlock width="30%" height={12} />
          <SkeletonBlock width="80%" height={16} />
          <SkeletonBlock width="55%" height={14} />
        </VerticalStack>
      </HorizontalStack>
      <SkeletonBlock height={8} />
      <SkeletonBlock width="45%" height={16} />
    </Card>
  );
}

export function AlertListSkeleton(): ReactNode {
  return (
    <Skeleton label="alerts" gap={CARD_GAP}>
      <RowSkeleton />
      <RowSkeleton />
    </Skeleton>
  );
}
