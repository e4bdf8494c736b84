import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Medal, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { applyOpacity, fixedColors, spacing, useTheme } from '@/theme';

import { getAuthorName } from './authorName';
import type { Award } from './awards';

export function AwardCard({ name, sentence, citation }: Award): ReactNode {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const awardColor = fixedColors.awards[name];

  return (
    <Card style={[styles.card, { borderColor: applyOpacity(awardColor, isDark ? 0.45 : 1) }]}>
      <View accessible style={styles.winner}>
        <Medal awardName={name} size={40} />
        <View style={styles.names}>
          <Text variant="eyebrow" color="textSecondary" style={isDark && { color: awardColor }}>
            {t(`common.awards.${name}`)}
          </Text>
          <Text variant="bodyStrong">{getAuthorName(sentence)}</Text>
        </View>
      </View>
      <Text variant="storySmall">“{sentence.text}”</Text>
      {citation && (
        <Text variant="narratorSmall" color="textSecondary">
          {citation}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  winner: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
});
