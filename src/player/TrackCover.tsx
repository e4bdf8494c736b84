import type { ReactNode } from 'react';

import { resolveMediaUrl } from '@/api/mediaUrl';
import type { Track } from '@/api/types';
import { CoverImage } from '@/components';

const MAX_THUMBNAIL_SIZE = 64;

interface TrackCoverProps {
  track: Track;
  size: number;
  radius: number;
}

export function TrackCover({ track, size, radius }: TrackCoverProps): ReactNode {
  const path = size <= MAX_THUMBNAIL_SIZE ? track.thumbnailUrl : track.coverUrl;
  return (
    <CoverImage
      uri={path && resolveMediaUrl(path)}
      placeholderHash={track.placeholderHash}
      size={size}
      radius={radius}
    />
  );
}
