import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components';
import { SCREEN_GUTTER, spacing } from '@/theme';

interface MediaCarouselProps<Item> {
  title: string;
  items: Item[];
  itemWidth: number;
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
}

/** A titled row that scrolls to the screen's edges and snaps to items. Renders nothing if empty. */
export function MediaCarousel<Item>({
  title,
  items,
  itemWidth,
  getKey,
  renderItem,
}: MediaCarouselProps<Item>): ReactNode {
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <FlatList
        horizontal
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }) => (
          <View style={{ width: itemWidth }}>{renderItem(item, index)}</View>
        )}
        decelerationRate="fast"
        snapToInterval={itemWidth + spacing.md}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -SCREEN_GUTTER },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: SCREEN_GUTTER,
  },
});
