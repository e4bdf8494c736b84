import { useState, type ReactNode } from 'react';

import { useTrackQuery } from '@/api/tracks';
import type { Track } from '@/api/types';
import { BottomSheet, IconButton } from '@/components';
import { useTranslation } from '@/i18n';
import { replaceCurrentTrack, togglePlayback } from '@/player/playback';
import { formatPlayCount, formatVersionName } from '@/player/trackLabels';
import { TrackRow } from '@/player/TrackRow';

/** Opens the list of the story's original song and remixes. */
export function VersionsButton({ track }: { track: Track }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const versions = useTrackQuery(track.id).data?.versions ?? [track];

  function selectVersion(version: Track) {
    if (version.id === track.id) return togglePlayback();
    setIsOpen(false);
    replaceCurrentTrack(version);
  }

  return (
    <>
      <IconButton
        variant="plain"
        color="textSecondary"
        icon="disc-outline"
        accessibilityLabel={t('player.versions.title')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('player.versions.title')}
        subtitle={versions.length > 1 ? track.title : t('player.versions.noRemixes')}
      >
        {versions.map((version) => (
          <TrackRow
            key={version.id}
            track={version}
            title={formatVersionName(version)}
            subtitle={formatPlayCount(version.plays)}
            onPress={() => selectVersion(version)}
          />
        ))}
      </BottomSheet>
    </>
  );
}
