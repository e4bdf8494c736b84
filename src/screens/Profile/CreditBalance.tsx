import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCreditCatalogQuery } from '@/api/assets';
import type { User } from '@/api/types';
import { Badge, Icon, ProgressRing, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

export function CreditBalance({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const allowance = useCreditCatalogQuery().data?.monthlyAllowance[user.pro ? 'pro' : 'free'];
  const balanceText = t('common.credits', { count: user.credits });
  const date = format(user.creditsResetAt, 'MMMM d');

  return (
    <View style={styles.balance}>
      <ProgressRing
        size={56}
        strokeWidth={6}
        progress={allowance ? Math.min(1, user.credits / allowance) : 0}
        accessibilityLabel={balanceText}
      >
        <Icon name="sparkles" size={20} color="accent" />
      </ProgressRing>
      <View style={styles.texts}>
        <View style={styles.title}>
          <Text variant="headline">{balanceText}</Text>
          {user.pro && <Badge tone="pro" label={t('common.pro')} />}
        </View>
        <Text variant="caption" color="textSecondary">
          {allowance
            ? t('profile.credits.resetToAllowance', { allowance, date })
            : t('profile.credits.reset', { date })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  balance: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
