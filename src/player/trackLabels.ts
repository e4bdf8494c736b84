import { t } from 'i18next';

import type { Track } from '@/api/types';

/** Formats seconds as `m:ss`. */
export function formatDuration(durationSec: number): string {
  const wholeSec = Math.floor(durationSec);
  return `${Math.floor(wholeSec / 60)}:${String(wholeSec % 60).padStart(2, '0')}`;
}

export function formatVersionName({ styleName }: Track): string {
  return styleName === null ? t('player.original') : t('player.remix', { styleName });
}

export function formatByline({ writerCount }: Track): string {
  return writerCount === 0 ? t('player.starterStory') : t('player.writers', { count: writerCount });
}

/** Joins the mood, the style of a remix, and `details`: "Absurd · Jazz remix · 6 min ago". */
export function formatTrackSummary(track: Track, ...details: string[]): string {
  const remixNames = track.styleName === null ? [] : [formatVersionName(track)];
  return [t(`common.moods.${track.mood}`), ...remixNames, ...details].join(' · ');
}
