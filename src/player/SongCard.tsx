import type { Track } from '@/api/types';

export function SongCard(_props: { track: Track; versions: Track[] }) {
  return null;
}
