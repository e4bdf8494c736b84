import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStatisticsQuery } from '@/api/profile';
import { Medal, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { AWARD_NAMES } from '@/screens/Reveal/awards';
import { applyOpacity, createStylesHook, MAX_COMPACT_FONT_SCALE, radii, spacing } from '@/theme';

export function WritingStatistics(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: statistics } = useStatisticsQuery(useIsFocused());
  const totals = [
    { name: 'sentences', count: statistics?.sentenceCount },
    { name: 'stories', count: statistics?.storyCount },
    { name: 'likes', count: statistics?.likeCount },
  ] as const;

  function formatCount(total: number | undefined): string {
    return total === undefined
      ? t('profile.statistics.unknown')
      : t('profile.statistics.count', { total });
  }

  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        {totals.map(({ name, count }) => (
          <View key={name} accessible testID={`statistic-${name}`} style={styles.total}>
            <Text variant="headline" numberOfLines={1} adjustsFontSizeToFit style={styles.count}>
              {formatCount(count)}
            </Text>
            <Text
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {t(`profile.statistics.${name}`, { count: count ?? 0 })}
            </Text>
          </View>
        ))}
      </View>
      <View style={[styles.row, styles.awardRow]}>
        {AWARD_NAMES.map((name) => (
          <View key={name} accessible testID={`statistic-${name}`} style={styles.award}>
            <Medal awardName={name} size={28} />
            <View>
              <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {formatCount(statistics?.awardCounts[name])}
              </Text>
              <Text
                variant="micro"
                color="textSecondary"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {t(`common.awards.${name}`)}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: { borderRadius: radii.button, backgroundColor: applyOpacity(colors.surface, 0.6) },
  row: { flexDirection: 'row', paddingVertical: spacing.md, paddingHorizontal: spacing.xs },
  awardRow: { borderTopWidth: 1, borderTopColor: colors.border },
  total: { flex: 1, alignItems: 'center' },
  count: { fontSize: 20 },
  award: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
}));
