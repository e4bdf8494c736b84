import type { ReactNode } from 'react';

import { Skeleton, SkeletonGroup } from '@/components';
import { radii, spacing } from '@/theme';

import { RING_SIZE } from './ProgressSummary';

export function ProgressSkeleton(): ReactNode {
  return (
    <SkeletonGroup style={{ alignItems: 'center', paddingTop: spacing.md }}>
      <Skeleton width={RING_SIZE} height={RING_SIZE} radius={radii.full} />
      <Skeleton width="90%" height={20} />
      <Skeleton width="60%" height={20} />
      <Skeleton width="40%" height={24} />
      <Skeleton height={116} radius={radii.card} />
      <Skeleton height={72} radius={radii.card} />
    </SkeletonGroup>
  );
}
