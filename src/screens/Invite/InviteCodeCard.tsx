import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

import { copyText } from './copyText';

export function InviteCodeCard({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View
        accessible
        accessibilityLabel={t('invite.codeLabel', { spelledCode: [...code].join(' ') })}
        style={styles.texts}
      >
        <Text variant="eyebrow" color="textSecondary">
          {t('invite.code')}
        </Text>
        <Text variant="headline" style={styles.code}>
          {code}
        </Text>
      </View>
      <Button
        variant="secondary"
        size="small"
        icon="copy-outline"
        label={t('invite.copy')}
        onPress={() => copyText(code, t('invite.codeCopied'))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  texts: { flexGrow: 1, gap: 2 },
  code: { letterSpacing: 4 },
});
