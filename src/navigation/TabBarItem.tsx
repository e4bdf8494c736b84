import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, PressableScale, Text, type IconName } from '@/components';
import { useTranslation } from '@/i18n';
import { createStylesHook, fixedColors, radii, spacing } from '@/theme';

const MAX_LABEL_FONT_SCALE = 1.2;
const MAX_BADGE_COUNT = 9;

interface TabBarItemProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  unreadCount: number;
  onPress: () => void;
}

export function TabBarItem({
  label,
  icon,
  isSelected,
  unreadCount,
  onPress,
}: TabBarItemProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <PressableScale
      role="tab"
      aria-selected={isSelected}
      accessibilityLabel={
        unreadCount > 0 ? t('common.tabWithUnread', { label, count: unreadCount }) : label
      }
      onPress={onPress}
      style={styles.item}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon name={icon} size={21} color={color} />
        {unreadCount > 0 && (
          <View style={styles.badge}>
            <Text variant="micro" allowFontScaling={false} style={styles.badgeText}>
              {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="micro"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  item: { flex: 1, alignItems: 'center', gap: 3, paddingTop: spacing.sm },
  pill: {
    width: 50,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  selectedPill: { backgroundColor: colors.accentSoft },
  badge: {
    position: 'absolute',
    top: -4,
    left: 29,
    minWidth: 19,
    alignItems: 'center',
    paddingHorizontal: 3,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radii.full,
    backgroundColor: fixedColors.actionGradient[0],
  },
  badgeText: { color: fixedColors.ink },
}));
