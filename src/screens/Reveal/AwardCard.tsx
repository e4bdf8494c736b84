import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Sentence } from '@/api/types';
import { Card, GradientFill, Icon, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { applyOpacity, fixedColors, radii, spacing, useTheme } from '@/theme';

import { getAuthorName } from './authorName';
import type { AwardName } from './awards';

const MEDAL_SIZE = 40;

interface AwardCardProps {
  name: AwardName;
  sentence: Sentence;
  citation: string | null;
}

export function AwardCard({ name, sentence, citation }: AwardCardProps): ReactNode {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const awardColor = fixedColors.awards[name];
  return (
    <Card style={[styles.card, { borderColor: applyOpacity(awardColor, isDark ? 0.35 : 1) }]}>
      <GradientFill
        colors={[applyOpacity(awardColor, isDark ? 0.16 : 0.3), applyOpacity(awardColor, 0)]}
      />
      <View accessible style={styles.winner}>
        <View style={[styles.medal, { backgroundColor: awardColor }]}>
          <Icon name="medal" size={22} tint={fixedColors.ink} />
        </View>
        <View style={styles.names}>
          <Text variant="eyebrow" color="textSecondary" style={isDark && { color: awardColor }}>
            {t(`reveal.awards.${name}`)}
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
  card: { gap: spacing.sm, overflow: 'hidden' },
  winner: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  medal: {
    width: MEDAL_SIZE,
    height: MEDAL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  names: { flex: 1 },
});
