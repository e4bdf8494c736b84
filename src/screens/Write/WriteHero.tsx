import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, HeroCard } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

/** The server stops counting here. */
const MAX_WAITING_COUNT = 100;

interface WriteHeroProps {
  /** Undefined until the open rooms have loaded. */
  waitingCount: number | undefined;
  children?: ReactNode;
}

export function WriteHero({ waitingCount, children }: WriteHeroProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  function getTitle(): string {
    if (waitingCount === undefined) return t('write.hero.unknown');
    if (waitingCount === 0) return t('write.hero.none');
    if (waitingCount >= MAX_WAITING_COUNT) return t('write.hero.many');
    return t('write.hero.waiting', { count: waitingCount });
  }

  return (
    <HeroCard eyebrow={t('write.hero.eyebrow')} title={getTitle()}>
      <View style={styles.actions}>
        <Button
          variant={waitingCount === 0 ? 'secondary' : 'primary'}
          icon="shuffle"
          label={t('write.writeNext')}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('Turn', {})}
          style={styles.action}
        />
        <Button
          variant="secondary"
          icon="add"
          label={t('write.createRoom')}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('CreateRoom')}
          style={styles.action}
        />
      </View>
      {children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  action: { flexGrow: 1 },
});
