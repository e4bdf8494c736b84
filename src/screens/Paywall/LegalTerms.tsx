import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

const DOCUMENTS = ['terms', 'privacy'] as const;

/** `children` follow the links, in the same row. */
export function LegalLinks({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      {DOCUMENTS.map((document) => (
        <Button
          key={document}
          variant="ghost"
          size="small"
          label={t(`paywall.${document}`)}
          onPress={() => navigation.navigate('Legal', { document })}
        />
      ))}
      {children}
    </View>
  );
}

export function RenewalTerms(): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="textSecondary" style={styles.terms}>
      {t('paywall.renewalTerms')}
    </Text>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  terms: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
});
