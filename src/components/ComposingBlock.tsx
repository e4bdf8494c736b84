import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { spacing, useTheme } from '@/theme';

import { Card } from './Card';
import { Text } from './Text';

interface ComposingBlockProps {
  /** Defaults to "Composing…". */
  title?: string;
  /** Says what is being made. */
  message?: string;
}

export function ComposingBlock({ title, message }: ComposingBlockProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <ActivityIndicator color={colors.accentFill} aria-hidden />
      <View accessible style={styles.texts}>
        <Text variant="bodyStrong">{title ?? t('common.composing')}</Text>
        {message !== undefined && (
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, minHeight: 78 },
  texts: { flex: 1 },
});
