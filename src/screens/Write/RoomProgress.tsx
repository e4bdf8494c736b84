import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RoomSummary } from '@/api/types';
import { SegmentedProgress, Text } from '@/components';
import { spacing } from '@/theme';

import { WriterSummary } from './WriterSummary';

/** The bottom of a room's card: its progress bar, writers and sentence count. */
export function RoomProgress({ room }: { room: RoomSummary }): ReactNode {
  const { sentenceCount, cap } = room;

  return (
    <View style={styles.progress}>
      <SegmentedProgress value={sentenceCount} total={cap} />
      <View style={styles.row}>
        <WriterSummary names={room.writerNames} count={room.writerCount} />
        <Text variant="caption" color="textSecondary">
          <Text variant="label">{sentenceCount}</Text>/{cap}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, marginTop: 2, marginBottom: -spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
