import { t } from 'i18next';

import type { Track } from '@/api/types';

const PLAY_COUNT_UNITS = [
  { size: 1_000_000, key: 'player.plays.millions' },
  { size: 1000, key: 'player.plays.thousands' },
] as const;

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

/** Formats 1,250 as "1.2k plays". Hermes on iOS lacks the compact notation of `Intl.NumberFormat`. */
export function formatPlayCount(playCount: number): string {
  const unit = PLAY_COUNT_UNITS.find(({ size }) => playCount >= size);
  if (!unit) return t('player.plays.exact', { count: playCount });
  return t(unit.key, { value: Math.floor((playCount * 10) / unit.size) / 10 });
}
