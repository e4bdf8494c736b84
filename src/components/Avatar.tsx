import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fixedColors, getPastelColor, radii } from '@/theme';

import { Text } from './Text';

const INITIAL_SIZE_RATIO = 0.44;

/** The same `name` always gets the same color. */
function getAvatarColor(name: string): string {
  const codePointSum = [...name].reduce(
    (sum, character) => sum + (character.codePointAt(0) ?? 0),
    0,
  );
  return getPastelColor(codePointSum);
}

export function Avatar({ name, size = 36 }: { name: string; size?: number }): ReactNode {
  const [initial = ''] = name.trim();
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: getAvatarColor(name) }]}
    >
      <Text
        variant="button"
        allowFontScaling={false}
        style={{ color: fixedColors.ink, fontSize: size * INITIAL_SIZE_RATIO, lineHeight: size }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
