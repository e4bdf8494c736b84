import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_TARGET, SCREEN_GUTTER, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StackHeaderProps {
  title: string;
  eyebrow?: string;
  /** `chevron-back` is labelled "Back", the others "Close". */
  backIcon?: 'chevron-back' | 'close' | 'chevron-down';
  /** Defaults to `navigation.goBack`. */
  onBack?: () => void;
  trailing?: ReactNode;
}

export function StackHeader({
  title,
  eyebrow,
  backIcon = 'chevron-back',
  onBack,
  trailing,
}: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={backIcon}
        accessibilityLabel={t(backIcon === 'chevron-back' ? 'common.back' : 'common.close')}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={styles.titles}>
        <Text
          variant="section"
          role="heading"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {title}
        </Text>
        {eyebrow !== undefined && (
          <Text
            variant="eyebrow"
            color="accent"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {eyebrow}
          </Text>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  trailing: { minWidth: MIN_TOUCH_TARGET, alignItems: 'flex-end' },
});
