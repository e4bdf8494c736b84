import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { showErrorToast } from '@/api/errorMessage';
import { useCreateSoloRoomMutation } from '@/api/rooms';
import { Button } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useOpenerResult } from '@/hooks/useOpenerResult';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

interface SoloRoomButtonProps {
  variant?: 'primary' | 'ghost';
  /** Called once the new room has its opener. */
  onOpen: (roomId: string) => void;
}

export function SoloRoomButton({ variant = 'primary', onOpen }: SoloRoomButtonProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const creation = useCreateSoloRoomMutation();

  useOpenerResult(creation.data?.id, {
    onOpen(roomId) {
      creation.reset();
      onOpen(roomId);
    },
    onFailure: creation.reset,
  });

  return (
    <Button
      variant={variant}
      size={variant === 'ghost' ? 'small' : 'regular'}
      icon="sparkles"
      label={t('write.writeWithNarrator')}
      isDisabled={isOffline}
      isLoading={creation.isPending || creation.isSuccess}
      onPress={() => creation.mutate(undefined, { onError: showErrorToast })}
      style={variant === 'ghost' && styles.ghost}
    />
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the card's padding, which would otherwise look doubled.
  ghost: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});
