import { useState, type ReactNode } from 'react';

import type { Reveal } from '@/api/reveals';
import { Button, SectionHeader } from '@/components';
import { useTranslation } from '@/i18n';
import { SongCard } from '@/player/SongCard';

const INITIAL_REMIX_COUNT = 3;

export function RemixList({ tracks }: Pick<Reveal, 'tracks'>): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const remixes = tracks.filter((track) => track.styleName !== null).reverse();
  const shownRemixes = isExpanded ? remixes : remixes.slice(0, INITIAL_REMIX_COUNT);

  if (remixes.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('reveal.versions.title')} />
      {shownRemixes.map((track) => (
        <SongCard key={track.id} track={track} versions={tracks} />
      ))}
      {shownRemixes.length < remixes.length && (
        <Button
          variant="ghost"
          label={t('reveal.versions.showAll', { count: remixes.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
