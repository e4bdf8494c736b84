import type { ReactNode } from 'react';
import { View } from 'react-native';

import { showErrorToast } from '@/api/errorMessage';
import { MOODS, useResetTasteMutation, type TasteVector } from '@/api/radio';
import { useCurrentUserQuery } from '@/api/users';
import {
  BottomSheet,
  Button,
  ErrorState,
  showToast,
  Skeleton,
  SkeletonGroup,
  Text,
} from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import { createStylesHook, radii, spacing, useIsLargeText } from '@/theme';

const ROW_HEIGHT = 24;

/** Each mood's share of the total weight, which is its share of the Auto-DJ mix. */
function TasteBars({ tasteVector }: { tasteVector: TasteVector }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const weights = Object.values(tasteVector);
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  // Leaves room to grow while all weights are near their default of 1.
  const fullBarWeight = Math.max(...weights, 2);

  return MOODS.map((mood) => {
    const name = t(`common.moods.${mood}`);
    const percent = Math.round((tasteVector[mood] / totalWeight) * 100);
    return (
      <View
        key={mood}
        accessible
        aria-label={t('radio.taste.share', { mood: name, percent })}
        style={styles.row}
      >
        <Text variant="bodyStrong" style={isLargeText ? styles.wideName : styles.name}>
          {name}
        </Text>
        <View style={styles.barTrack}>
          <View style={[styles.bar, { width: `${(tasteVector[mood] / fullBarWeight) * 100}%` }]} />
        </View>
        <Text
          variant="label"
          color="textSecondary"
          align="right"
          style={isLargeText ? styles.widePercent : styles.percent}
        >
          {t('radio.taste.percent', { percent })}
        </Text>
      </View>
    );
  });
}

function TasteContent() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const { data: user, isFetching, refetch } = useCurrentUserQuery();
  const tasteVector = user?.tasteVector;
  const resetTaste = useResetTasteMutation();

  function handleReset() {
    resetTaste.mutate(undefined, {
      onSuccess: () => showToast({ message: t('radio.taste.resetDone'), tone: 'success' }),
      onError: showErrorToast,
    });
  }

  if (!tasteVector && !isFetching) return <ErrorState onRetry={() => void refetch()} />;
  const isDefault = Object.values(tasteVector ?? {}).every((weight) => weight === 1);
  return (
    <>
      {tasteVector ? (
        <TasteBars tasteVector={tasteVector} />
      ) : (
        <SkeletonGroup>
          {MOODS.map((mood) => (
            <Skeleton key={mood} height={ROW_HEIGHT} />
          ))}
        </SkeletonGroup>
      )}
      <Button
        variant="secondary"
        icon="refresh"
        label={t('radio.taste.reset')}
        isDisabled={isOffline || isDefault}
        isLoading={resetTaste.isPending}
        onPress={handleReset}
        style={styles.reset}
      />
    </>
  );
}

export function TasteSheet({
  isOpen,
  onClose,
}: {
  isOpen: boolean;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('radio.taste.title')}
      subtitle={t('radio.taste.subtitle')}
    >
      <TasteContent />
    </BottomSheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: ROW_HEIGHT },
  name: { minWidth: 60 },
  wideName: { minWidth: 112 },
  barTrack: { flex: 1, height: 10, borderRadius: radii.full, backgroundColor: colors.track },
  bar: { height: '100%', borderRadius: radii.full, backgroundColor: colors.accentFill },
  percent: { minWidth: 34 },
  widePercent: { minWidth: 64 },
  reset: { marginTop: spacing.sm },
}));
