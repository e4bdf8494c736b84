import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useTranslation } from '@/i18n';
import { createStylesHook, spacing } from '@/theme';

import { Button } from './Button';
import { HeroCard } from './HeroCard';
import { Text } from './Text';

/** The error boundary's fallback. It needs no provider, since any of them may have thrown. */
export function CrashScreen({ onRestart }: { onRestart: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <HeroCard eyebrow={t('common.crash.eyebrow')} title={t('common.crash.title')}>
        <Text variant="narrator">{t('common.crash.message')}</Text>
        <Button
          icon="refresh"
          label={t('common.crash.restart')}
          onPress={onRestart}
          style={styles.button}
        />
      </HeroCard>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 64,
  },
  button: { marginTop: spacing.md },
}));
