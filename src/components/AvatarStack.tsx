import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, radii } from '@/theme';

import { Avatar } from './Avatar';

const AVATAR_SIZE = 24;
const MAX_AVATAR_COUNT = 3;

export function AvatarStack({ names }: { names: readonly string[] }): ReactNode {
  const styles = useStyles();
  if (names.length === 0) return null;
  return (
    <View style={styles.stack}>
      {names.slice(0, MAX_AVATAR_COUNT).map((name, index) => (
        <View key={index} style={[styles.outline, index > 0 && styles.overlapping]}>
          <Avatar name={name} size={AVATAR_SIZE} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  stack: { flexDirection: 'row' },
  outline: { borderWidth: 2, borderColor: colors.surface, borderRadius: radii.full },
  overlapping: { marginLeft: -6 },
}));
