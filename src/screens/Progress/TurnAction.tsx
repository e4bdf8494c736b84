import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Room } from '@/api/types';
import { Button, Icon, Text } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import { canTakeTurn } from '@/lib/roomStatus';
import { applyOpacity, createStylesHook, radii, spacing } from '@/theme';

/** The height of a `Button`, so that the footer does not jump when the turn becomes available. */
const STATUS_HEIGHT = 50;

export function TurnAction({ room }: { room: Room }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  if (canTakeTurn(room)) {
    return (
      <Button
        icon="create-outline"
        label={t('turn.takeTurn')}
        isDisabled={isOffline}
        onPress={() => navigation.navigate('Turn', { roomId: room.id })}
      />
    );
  }
  return (
    <View style={styles.status}>
      <Icon name="hourglass-outline" size={18} color="accent" />
      <Text variant="bodyStrong" color="textSecondary" style={styles.label}>
        {t('progress.waiting')}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: STATUS_HEIGHT,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: applyOpacity(colors.textSecondary, 0.4),
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
}));
