import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Skeleton, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

/** Decorative redaction bars for the sentences before the visible ones. */
export function HiddenSentences({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <View style={styles.row}>
      <View style={styles.bars}>
        <Skeleton height={9} />
        {count > 1 && <Skeleton width="75%" height={9} />}
      </View>
      <Icon name="eye-off-outline" size={14} color="textSecondary" />
      <Text variant="caption" color="textSecondary">
        {t('turn.hidden', { count })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bars: { flex: 1, gap: 6, marginRight: spacing.xl },
});
