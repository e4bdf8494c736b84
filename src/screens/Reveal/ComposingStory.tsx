import type { ReactNode } from 'react';

import type { Room } from '@/api/types';
import { ComposingBlock, Text } from '@/components';
import { useTranslation } from '@/i18n';

import { ArtworkFrame } from './ArtworkFrame';
import { ComposingArtwork } from './ComposingArtwork';
import { RevealFrame } from './RevealFrame';
import { StoryTitle } from './StoryTitle';

/** The Reveal between the last sentence and the `room.revealed` event. */
export function ComposingStory({
  room,
  onRefresh,
}: {
  room: Room;
  onRefresh: () => Promise<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <RevealFrame title={t('reveal.title')} onRefresh={onRefresh}>
      <ArtworkFrame>
        <ComposingArtwork />
      </ArtworkFrame>
      <StoryTitle eyebrow={t('reveal.composing.eyebrow')} title={t('reveal.composing.title')} />
      <Text variant="narrator" color="textSecondary">
        {room.seedText}
      </Text>
      <ComposingBlock message={t('reveal.composing.song')} />
      <ComposingBlock message={t('reveal.composing.story')} />
    </RevealFrame>
  );
}
