import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RoomSummary } from '@/api/types';
import { AvatarStack, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

interface WriterSummaryProps {
  names: RoomSummary['writerNames'];
  count: number;
}

export function WriterSummary({ names, count }: WriterSummaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.summary}>
      <AvatarStack names={names} />
      <Text variant="caption" color="textSecondary">
        {count === 0 ? t('write.noWriters') : t('common.writers', { count })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 28 },
});
