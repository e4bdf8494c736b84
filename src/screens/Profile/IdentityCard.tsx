import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { User } from '@/api/types';
import { Avatar, HeroCard, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

import { WritingStatistics } from './WritingStatistics';

export function IdentityCard({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  return (
    <HeroCard style={styles.card}>
      <View style={styles.identity}>
        <Avatar name={user.displayName} size={56} />
        <View style={styles.texts}>
          <Text variant="headline" role="heading">
            {user.displayName}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
            {user.email ?? t('profile.guest')}
          </Text>
        </View>
      </View>
      <WritingStatistics />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
