import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCreditCatalogQuery, type AssetKind } from '@/api/assets';
import type { Reveal } from '@/api/reveals';
import { useCurrentUserQuery } from '@/api/users';
import {
  Badge,
  Card,
  Icon,
  SectionHeader,
  showToast,
  Skeleton,
  Text,
  type IconName,
} from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import { useProGate } from '@/navigation/useProGate';
import { spacing, useIsLargeText } from '@/theme';

import { SpendSheet } from './SpendSheet';

const ACTIONS: { kind: AssetKind; icon: IconName; needsSong: boolean }[] = [
  { kind: 'remix', icon: 'disc-outline', needsSong: true },
  { kind: 'illustration', icon: 'color-palette-outline', needsSong: false },
  { kind: 'video', icon: 'film-outline', needsSong: true },
];

export function ProActions({ reveal }: { reveal: Reveal }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const user = useCurrentUserQuery().data;
  const costs = useCreditCatalogQuery().data?.costs;
  const runProAction = useProGate(user?.pro ?? false);
  const [sheet, setSheet] = useState<{ kind: AssetKind; isOpen: boolean }>({
    kind: 'remix',
    isOpen: false,
  });

  function startAction(kind: AssetKind, needsSong: boolean) {
    if (needsSong && reveal.songStatus !== 'ready')
      showToast({ message: t('reveal.pro.needsSong') });
    else runProAction(kind, () => setSheet({ kind, isOpen: true }));
  }

  return (
    <>
      <SectionHeader
        title={t('reveal.pro.title')}
        badge={<Badge tone="pro" label={t('common.pro')} />}
        trailing={
          user && (
            <Text variant="caption" color="textSecondary">
              {t('common.credits', { count: user.credits })}
            </Text>
          )
        }
      />
      <View style={[styles.tiles, !isLargeText && styles.row]}>
        {ACTIONS.map(({ kind, icon, needsSong }) => {
          const action = t(`reveal.pro.${kind}.action`);
          const cost = costs && t('common.credits', { count: costs[kind] });
          return (
            <Card
              key={kind}
              accessibilityLabel={cost ? t('reveal.pro.actionLabel', { action, cost }) : action}
              isDisabled={isOffline || !user}
              onPress={() => startAction(kind, needsSong)}
              style={[styles.tile, !isLargeText && styles.fill]}
            >
              <Icon name={icon} size={24} color="primaryText" />
              <Text variant="bodyStrong" align="center" style={styles.action}>
                {action}
              </Text>
              {cost ? (
                <Text variant="caption" color="textSecondary" align="center">
                  {cost}
                </Text>
              ) : (
                <Skeleton width={56} height={18} />
              )}
            </Card>
          );
        })}
      </View>
      {user && (
        <SpendSheet
          {...sheet}
          roomId={reveal.roomId}
          user={user}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  tile: { alignItems: 'center', paddingHorizontal: spacing.xs, paddingVertical: 14 },
  action: { marginTop: 6 },
});
