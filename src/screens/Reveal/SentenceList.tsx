import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { showErrorToast } from '@/api/errorMessage';
import { useSetLikeMutation, type Reveal } from '@/api/reveals';
import type { Sentence } from '@/api/types';
import { useAnnouncement } from '@/components';
import { createSentenceTarget, type ReportTarget } from '@/screens/Report/reportTarget';
import { spacing } from '@/theme';

import { findAwardName } from './awards';
import { SentenceActions } from './SentenceActions';
import { SentenceRow } from './SentenceRow';

const ENTRANCE_DURATION_MS = 450;

interface SentenceListProps {
  sentences: Sentence[];
  reveal: Reveal;
  /** Animates and announces each new sentence, dims the earlier ones and holds back the awards. */
  isPlaying: boolean;
  onReport: (target: ReportTarget) => void;
}

export function SentenceList({
  sentences,
  reveal,
  isPlaying,
  onReport,
}: SentenceListProps): ReactNode {
  const setLike = useSetLikeMutation(reveal.roomId);
  const newestSentence = sentences.at(-1);
  useAnnouncement(isPlaying && !newestSentence?.author.isBlocked && newestSentence?.text);

  return (
    <View style={styles.list}>
      {sentences.map((sentence) => {
        const like = reveal.likes.find(({ sentenceId }) => sentenceId === sentence.id);
        return (
          <Animated.View
            key={sentence.id}
            entering={isPlaying ? FadeInDown.duration(ENTRANCE_DURATION_MS) : undefined}
          >
            <SentenceRow
              sentence={sentence}
              awardName={isPlaying ? undefined : findAwardName(reveal, sentence.id)}
              isMostLiked={!isPlaying && reveal.likes[0]?.sentenceId === sentence.id}
              isDimmed={isPlaying && sentence !== newestSentence}
              actions={
                <SentenceActions
                  sentence={sentence}
                  likeCount={like?.likeCount ?? 0}
                  isLiked={like?.isLiked ?? false}
                  onLikeChange={(isLiked) =>
                    setLike.mutate(
                      { sentenceId: sentence.id, isLiked },
                      { onError: showErrorToast },
                    )
                  }
                  onReport={() => onReport(createSentenceTarget(reveal.roomId, sentence))}
                />
              }
            />
          </Animated.View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, marginTop: spacing.xs },
});
