import type { ReactNode } from 'react';
import { View } from 'react-native';

import { VinylRecord } from '@/components';
import { createStylesHook, radii } from '@/theme';

const PICTURE_HEIGHT = 52;

/** Two hidden lines above one that can be read. */
export function ReadPicture(): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.page}>
      <View style={[styles.line, styles.hiddenLine]} />
      <View style={[styles.line, styles.hiddenLine, styles.shortLine]} />
      <View style={styles.line} />
    </View>
  );
}

/** A new line with a caret, below the one that was read. */
export function WritePicture(): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.page}>
      <View style={[styles.line, styles.hiddenLine, styles.shortLine]} />
      <View style={styles.line} />
      <View style={[styles.line, styles.ownLine, styles.shortLine]}>
        <View style={styles.caret} />
      </View>
    </View>
  );
}

export function SongPicture(): ReactNode {
  return <VinylRecord size={PICTURE_HEIGHT} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  page: {
    width: 68,
    height: PICTURE_HEIGHT,
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 11,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.track,
  },
  line: {
    height: 5,
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primaryText,
  },
  hiddenLine: { opacity: 0.25 },
  shortLine: { width: '68%' },
  ownLine: { backgroundColor: colors.accentFill },
  caret: {
    position: 'absolute',
    right: -6,
    width: 2,
    height: 12,
    backgroundColor: colors.accentFill,
  },
}));
