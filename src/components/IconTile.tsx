import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fixedColors, radii } from '@/theme';

import { Icon, type IconName } from './Icon';

const ICON_SIZE_RATIO = 0.55;

interface IconTileProps {
  icon: IconName;
  /** A light color, since the icon is dark in both themes. */
  backgroundColor: string;
  size: number;
}

export function IconTile({ icon, backgroundColor, size }: IconTileProps): ReactNode {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * ICON_SIZE_RATIO)} tint={fixedColors.ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.thumbnail },
});
