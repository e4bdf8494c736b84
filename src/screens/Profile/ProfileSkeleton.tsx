import type { ReactNode } from 'react';

import { ListRowSkeleton, Skeleton, SkeletonGroup } from '@/components';
import { radii } from '@/theme';

/** Has the heights of a guest's identity card, sign-in row and credits card. */
export function ProfileSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Skeleton height={238} radius={radii.hero} />
      <ListRowSkeleton />
      <Skeleton height={276} radius={radii.card} />
    </SkeletonGroup>
  );
}
