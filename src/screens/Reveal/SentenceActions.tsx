import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Sentence } from '@/api/types';
import { Icon, IconButton, PressableScale, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { MIN_TOUCH_TARGET, spacing } from '@/theme';

interface SentenceActionsProps {
  sentence: Sentence;
  likeCount: number;
  isLiked: boolean;
  onLikeChange: (isLiked: boolean) => void;
  onReport: () => void;
}

export function SentenceActions({
  sentence,
  likeCount,
  isLiked,
  onLikeChange,
  onReport,
}: SentenceActionsProps): ReactNode {
  const { t } = useTranslation();
  const position = sentence.index + 1;
  const likeCountLabel = t('reveal.sentence.likes', { count: likeCount });

  if (sentence.author.isCurrentUser) {
    return (
      likeCount > 0 && (
        <Text variant="caption" color="textSecondary">
          {likeCountLabel}
        </Text>
      )
    );
  }

  function toggleLike() {
    void selectionAsync();
    onLikeChange(!isLiked);
  }

  const color = isLiked ? 'accent' : 'textSecondary';
  return (
    <View style={styles.actions}>
      <PressableScale
        accessibilityLabel={t('reveal.sentence.like', { position })}
        accessibilityHint={likeCountLabel}
        aria-selected={isLiked}
        onPress={toggleLike}
        style={styles.like}
      >
        {likeCount > 0 && (
          <Text variant="label" color={color}>
            {likeCount}
          </Text>
        )}
        <Icon name={isLiked ? 'heart' : 'heart-outline'} size={17} color={color} />
      </PressableScale>
      <IconButton
        icon="ellipsis-horizontal"
        variant="plain"
        color="textSecondary"
        iconSize={16}
        accessibilityLabel={t('reveal.sentence.report', { position })}
        onPress={onReport}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins keep full-size touch targets in a compact row.
  actions: { flexDirection: 'row', marginVertical: -spacing.sm, marginRight: -spacing.md },
  like: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    minWidth: MIN_TOUCH_TARGET,
    paddingRight: spacing.xs,
  },
});
