import type { ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity, createStylesHook, radii, useTheme } from '@/theme';

import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { VinylRecord } from './VinylRecord';

const SLEEVE_SIZE = 84;
const RECORD_SIZE = 76;
const RECORD_OVERHANG = 42;

/** The picture of an empty state: `icon` on a sleeve, with a record sliding out of it. */
export function RecordSleeve({ icon }: { icon: IconName }): ReactNode {
  const { heroGradient } = useTheme();
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.picture}>
      <View style={styles.record}>
        <VinylRecord size={RECORD_SIZE} />
      </View>
      <View style={styles.sleeve}>
        <GradientFill colors={heroGradient} />
        <Icon name={icon} size={38} color="accent" />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  picture: {
    width: SLEEVE_SIZE + RECORD_OVERHANG,
    justifyContent: 'center',
    transform: [{ rotate: '-6deg' }],
  },
  record: { position: 'absolute', right: 0 },
  sleeve: {
    width: SLEEVE_SIZE,
    height: SLEEVE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1.5,
    borderColor: applyOpacity(colors.accentFill, 0.7),
    borderRadius: radii.control,
  },
}));
