import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useApi } from '@/api/BackendContext';
import { showErrorToast } from '@/api/errorMessage';
import { fetchAutoDjTracks } from '@/api/radio';
import type { Track } from '@/api/types';
import { useCurrentUserQuery } from '@/api/users';
import { Badge, GradientFill, ListRow, showToast, SwitchRow } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import { useProGate } from '@/navigation/useProGate';
import { playQueue } from '@/player/playback';
import { usePlayerStore } from '@/player/playerStore';
import { clearUpcomingTracks } from '@/player/queue';
import { applyOpacity, createStylesHook, radii, spacing, useTheme } from '@/theme';

export function AutoDjCard(): ReactNode {
  const { t } = useTranslation();
  const { heroGradient } = useTheme();
  const styles = useStyles();
  const api = useApi();
  const isOffline = useIsOffline();
  const isPro = useCurrentUserQuery().data?.pro ?? false;
  const runProAction = useProGate(isPro);
  const isOn = usePlayerStore((state) => state.source.kind === 'autoDj');

  function playMix(tracks: Track[]) {
    if (tracks.length === 0) return showToast({ message: t('radio.autoDj.noSongs') });
    playQueue(tracks, 0, { kind: 'autoDj', loadNextTracks: () => fetchAutoDjTracks(api) });
  }

  const startMix = useMutation({
    mutationFn: () => fetchAutoDjTracks(api),
    onSuccess: playMix,
    onError: showErrorToast,
  });
  const turnOn = () => runProAction('autoDj', () => startMix.mutate());

  const rowProps = {
    icon: 'infinite',
    title: t('radio.autoDj.title'),
    subtitle: t(isOn ? 'radio.autoDj.playing' : 'radio.autoDj.description'),
    isDisabled: (isOffline && !isOn) || startMix.isPending,
  } as const;
  return (
    <View style={styles.card}>
      <GradientFill colors={heroGradient} />
      {isPro ? (
        <SwitchRow
          {...rowProps}
          value={isOn || startMix.isPending}
          onValueChange={(shouldTurnOn) => (shouldTurnOn ? turnOn() : clearUpcomingTracks())}
        />
      ) : (
        <ListRow
          {...rowProps}
          trailing={<Badge tone="pro" icon="lock-closed" label={t('common.pro')} />}
          onPress={turnOn}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: applyOpacity(colors.accentFill, 0.3),
    borderRadius: radii.card,
  },
}));
