import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Room } from '@/api/types';
import { Card, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { applyOpacity, getPastelColor, radii, spacing, useTheme } from '@/theme';

const ROW_COUNT = 3;
/** Decoration only: the app never receives the hidden text or its length. */
const BAR_WIDTHS = ['72%', '54%', '66%', '48%', '60%'] as const;

export function RedactedSentences({ room }: { room: Room }): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const indexes = Array.from({ length: room.sentenceCount }, (_, index) => index).slice(-ROW_COUNT);

  function renderRow(index: number): ReactNode {
    const isOwn = room.ownSentenceIndexes.includes(index);
    const color = applyOpacity(
      isOwn ? colors.accentFill : getPastelColor(index % ROW_COUNT),
      isDark ? 0.3 : 0.55,
    );
    return (
      <View key={index} style={styles.row}>
        <Text variant="label" color="textSecondary" align="right" style={styles.position}>
          {index + 1}
        </Text>
        <View
          style={[
            styles.bar,
            { width: BAR_WIDTHS[index % BAR_WIDTHS.length], backgroundColor: color },
          ]}
        />
        {(isOwn || index === 0) && (
          <Text variant="label" color={isOwn ? 'accent' : 'primaryText'}>
            {t(isOwn ? 'progress.yours' : 'progress.opener')}
          </Text>
        )}
      </View>
    );
  }

  return (
    <Card>
      <View accessible accessibilityLabel={t('progress.hiddenSentences')} style={styles.rows}>
        {indexes.map(renderRow)}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  position: { minWidth: 18 },
  bar: { flexShrink: 1, height: 9, borderRadius: radii.full },
});
