import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, SegmentedProgress } from '@/components';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

import type { SentencePlayback } from './useSentencePlayback';

export function PlaybackControls({
  playback,
  sentenceCount,
}: {
  playback: SentencePlayback;
  sentenceCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const isLastSentence = playback.shownCount === sentenceCount;
  return (
    <>
      <SegmentedProgress value={playback.shownCount} total={sentenceCount} />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t('reveal.playback.skip')}
          onPress={playback.skip}
          style={styles.button}
        />
        <Button
          label={t(isLastSentence ? 'reveal.awards' : 'reveal.playback.next')}
          trailingIcon={isLastSentence ? 'trophy' : 'arrow-down'}
          onPress={playback.showNext}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  button: { flex: 1 },
});
