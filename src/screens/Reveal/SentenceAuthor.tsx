import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Sentence } from '@/api/types';
import { Avatar, Icon, Text } from '@/components';
import { createStylesHook, fixedColors, radii } from '@/theme';

import { getAuthorName } from './authorName';

const AVATAR_SIZE = 20;

export function SentenceAuthor({ sentence }: { sentence: Sentence }): ReactNode {
  const styles = useStyles();
  const { displayName, isCurrentUser } = sentence.author;

  return (
    <View style={styles.author}>
      {sentence.kind === 'human' ? (
        <Avatar name={displayName} size={AVATAR_SIZE} />
      ) : (
        <View style={styles.narratorAvatar}>
          <Icon name="sparkles" size={11} tint={fixedColors.white} />
        </View>
      )}
      <Text
        variant={isCurrentUser ? 'label' : 'caption'}
        color={isCurrentUser ? 'accent' : 'textSecondary'}
        numberOfLines={1}
        style={styles.name}
      >
        {getAuthorName(sentence)}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  author: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  narratorAvatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  name: { flexShrink: 1 },
}));
