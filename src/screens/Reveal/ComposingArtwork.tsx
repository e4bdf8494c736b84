import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { GradientFill, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { spacing, useTheme } from '@/theme';

export function ComposingArtwork(): ReactNode {
  const { t } = useTranslation();
  const { colors, heroGradient } = useTheme();
  return (
    <>
      <GradientFill colors={heroGradient} />
      <View accessible style={styles.status}>
        <ActivityIndicator size="large" color={colors.accentFill} style={styles.spinner} />
        <Text variant="bodyStrong">{t('common.composing')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('reveal.composing.cover')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: { zIndex: 1, alignItems: 'center' },
  spinner: { marginBottom: spacing.md },
});
