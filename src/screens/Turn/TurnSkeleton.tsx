import type { ReactNode } from 'react';

import { Skeleton, SkeletonGroup } from '@/components';
import { radii } from '@/theme';

export function TurnSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Skeleton height={5} />
      <Skeleton height={44} radius={radii.control} />
      <Skeleton height={18} />
      <Skeleton width="60%" height={18} />
      <Skeleton height={18} />
      <Skeleton width="75%" height={18} />
      <Skeleton height={240} radius={radii.card} />
    </SkeletonGroup>
  );
}
