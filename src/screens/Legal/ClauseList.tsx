import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

export function ClauseList({
  catalogKey,
}: {
  catalogKey: 'terms' | 'privacy' | 'enforcement';
}): ReactNode {
  const { t } = useTranslation();
  const clauses: Record<string, { title: string; body: string }> = t(`legal.${catalogKey}`, {
    returnObjects: true,
  });
  return Object.values(clauses).map(({ title, body }) => (
    <View key={title} style={styles.clause}>
      <Text variant="section" role="heading">
        {title}
      </Text>
      <Text color="textSecondary" selectable>
        {body}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  clause: { gap: spacing.xs, marginTop: spacing.sm, paddingHorizontal: spacing.xs },
});
