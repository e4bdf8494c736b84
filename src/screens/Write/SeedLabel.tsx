import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RoomSummary } from '@/api/types';
import { Icon, Text, type IconName } from '@/components';
import { useTranslation } from '@/i18n';

const ICONS = {
  prompt: 'sparkles',
  photo: 'image-outline',
  news: 'newspaper-outline',
  daily: 'sunny',
  solo: 'sparkles',
} satisfies Record<string, IconName>;

/** Says where the story of `room` came from. */
export function SeedLabel({ room }: { room: RoomSummary }): ReactNode {
  const { t } = useTranslation();
  const origin = room.kind === 'daily' || room.kind === 'solo' ? room.kind : room.seedType;
  return (
    <View style={styles.label}>
      <Icon name={ICONS[origin]} size={14} color="accent" />
      <Text variant="eyebrow" color={origin === 'daily' ? 'accent' : 'textSecondary'}>
        {t(`write.seed.${origin}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
