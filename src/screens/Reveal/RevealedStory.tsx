import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMarkRevealReadMutation, type Reveal } from '@/api/reveals';
import type { Room } from '@/api/types';
import { HeroCard, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { getCoverColor } from '@/player/coverColor';
import { SongCard } from '@/player/SongCard';
import { ReportSheet, type ReportTarget } from '@/screens/Report/ReportSheet';
import { HiddenSentences } from '@/screens/Turn/HiddenSentences';
import { HEADER_HEIGHT, spacing, useTheme } from '@/theme';

import { AssetSections } from './AssetSections';
import { AwardList } from './AwardList';
import { listVisibleAwards } from './awards';
import { ListenCard } from './ListenCard';
import { MissingSong } from './MissingSong';
import { PlaybackControls } from './PlaybackControls';
import { ProActions } from './ProActions';
import { RevealFrame } from './RevealFrame';
import { SentenceList } from './SentenceList';
import { ShareSheet } from './ShareSheet';
import { StoryActions } from './StoryActions';
import { StoryArtwork } from './StoryArtwork';
import { StoryEnd } from './StoryEnd';
import { StoryTitle } from './StoryTitle';
import { useSentencePlayback } from './useSentencePlayback';

interface RevealedStoryProps {
  room: Room;
  reveal: Reveal;
  title: string;
  onRefresh: () => Promise<unknown>;
}

export function RevealedStory({ room, reveal, title, onRefresh }: RevealedStoryProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const hasScrolledToAwardsRef = useRef(false);
  const playback = useSentencePlayback(room.sentences, room.hasUnreadReveal);
  const [isShareOpen, setIsShareOpen] = useState(false);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const { mutate: markRevealRead } = useMarkRevealReadMutation(room.id);

  useEffect(() => {
    if (room.hasUnreadReveal) markRevealRead();
  }, [markRevealRead, room.hasUnreadReveal]);

  function scrollToNewestSentence() {
    if (playback.isPlaying && playback.shownCount > 0) scrollRef.current?.scrollToEnd();
  }

  function scrollToAwards({ nativeEvent }: LayoutChangeEvent) {
    if (!playback.hasPlayedToEnd || hasScrolledToAwardsRef.current) return;
    hasScrolledToAwardsRef.current = true;
    scrollRef.current?.scrollTo({
      y: nativeEvent.layout.y - insets.top - HEADER_HEIGHT - spacing.sm,
    });
  }

  const awards = listVisibleAwards(reveal, room.sentences);
  const originalTrack = reveal.tracks.find((track) => track.styleName === null);
  const details = [
    reveal.mood && t(`common.moods.${reveal.mood}`),
    t('common.sentences', { count: room.sentenceCount }),
    room.writerCount > 0 ? t('common.writers', { count: room.writerCount }) : t('common.narrator'),
  ];

  return (
    <>
      <RevealFrame
        title={title}
        eyebrow={t('reveal.revealed')}
        hasArtwork={reveal.artworkUrl !== null}
        headerColor={getCoverColor(reveal, theme)}
        onShare={() => setIsShareOpen(true)}
        onRefresh={onRefresh}
        scrollViewProps={{ ref: scrollRef, onContentSizeChange: scrollToNewestSentence }}
        footer={
          playback.isPlaying && (
            <PlaybackControls playback={playback} sentenceCount={room.sentences.length} />
          )
        }
      >
        <StoryArtwork reveal={reveal} title={title} />
        <StoryTitle eyebrow={details.filter(Boolean).join(' · ')} title={title} />
        {originalTrack ? (
          <SongCard track={originalTrack} versions={reveal.tracks} />
        ) : (
          <MissingSong room={room} status={reveal.songStatus} />
        )}
        {playback.shownCount === 0 && <HiddenSentences count={room.sentences.length} />}
        <SentenceList
          sentences={room.sentences.slice(0, playback.shownCount)}
          reveal={reveal}
          isPlaying={playback.isPlaying}
          onReport={setReportTarget}
        />
        {!playback.isPlaying && (
          <>
            <StoryEnd />
            <View onLayout={scrollToAwards}>
              {awards.length > 0 && (
                <AwardList awards={awards} isAnimated={playback.hasPlayedToEnd} />
              )}
            </View>
            <HeroCard eyebrow={t('reveal.recap')}>
              <Text variant="narrator">{reveal.recap}</Text>
            </HeroCard>
            {originalTrack && <ListenCard track={originalTrack} versions={reveal.tracks} />}
            <ProActions reveal={reveal} />
            <AssetSections reveal={reveal} />
            <StoryActions
              room={room}
              reveal={reveal}
              onReport={() => setReportTarget({ type: 'story', roomId: room.id })}
            />
          </>
        )}
      </RevealFrame>
      <ShareSheet
        isOpen={isShareOpen}
        onClose={() => setIsShareOpen(false)}
        room={room}
        reveal={reveal}
        title={title}
      />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}
