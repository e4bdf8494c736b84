import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fixedColors, radii } from '@/theme';

import { Icon } from './Icon';

const ICON_SIZE_RATIO = 0.5;

interface MedalProps {
  awardName: keyof typeof fixedColors.awards;
  size: number;
}

/** Decoration only: adjacent text must name the award. */
export function Medal({ awardName, size }: MedalProps): ReactNode {
  const backgroundColor = fixedColors.awards[awardName];

  return (
    <View style={[styles.medal, { width: size, height: size, backgroundColor }]}>
      <Icon name="trophy" size={size * ICON_SIZE_RATIO} tint={fixedColors.ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  medal: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
