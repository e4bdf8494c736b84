import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components';
import { useTranslation } from '@/i18n';
import { createStylesHook, spacing } from '@/theme';

export function StoryEnd(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <View style={styles.divider} />
      <Text variant="narrator" color="accent">
        {t('reveal.end')}
      </Text>
      <View style={styles.divider} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginVertical: spacing.md },
  divider: { flex: 1, height: 1, backgroundColor: colors.border },
}));
