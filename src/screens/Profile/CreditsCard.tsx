import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { User } from '@/api/types';
import { Button, ListRow, RowGroup, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

import { CreditBalance } from './CreditBalance';

export function CreditsCard({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPaywall = (): void => navigation.navigate('Paywall');

  return (
    <RowGroup>
      <View style={styles.summary}>
        <CreditBalance user={user} />
        {!user.pro && (
          <>
            <Text color="textSecondary">{t('profile.credits.freeExplanation')}</Text>
            <Button variant="pro" label={t('profile.credits.getPro')} onPress={openPaywall} />
          </>
        )}
      </View>
      {user.pro && (
        <ListRow
          icon="diamond-outline"
          title={t('profile.credits.proTitle')}
          subtitle={t('profile.credits.proActive')}
          onPress={openPaywall}
        />
      )}
      <ListRow
        icon="receipt-outline"
        title={t('profile.history.title')}
        onPress={() => navigation.navigate('CreditHistory')}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.lg },
});
