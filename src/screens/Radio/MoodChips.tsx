import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MOODS, type Mood } from '@/api/radio';
import { Chip } from '@/components';
import { useTranslation } from '@/i18n';
import { SCREEN_GUTTER, spacing } from '@/theme';

interface MoodChipsProps {
  /** Null selects every mood. */
  selectedMood: Mood | null;
  onSelect: (mood: Mood | null) => void;
}

export function MoodChips({ selectedMood, onSelect }: MoodChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {[null, ...MOODS].map((mood) => (
        <Chip
          key={mood ?? 'all'}
          label={mood ? t(`common.moods.${mood}`) : t('radio.allMoods')}
          isSelected={mood === selectedMood}
          onPress={() => onSelect(mood)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SCREEN_GUTTER },
  chips: { gap: spacing.sm, paddingHorizontal: SCREEN_GUTTER },
});
