import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import { createStylesHook, radii, SCREEN_GUTTER, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();

  if (!isOffline) return null;
  return (
    <View accessible role="alert" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="accent" />
      <Text variant="label" style={styles.message}>
        {t('common.offline.banner')}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: SCREEN_GUTTER,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceRaised,
  },
  message: { flexShrink: 1 },
}));
