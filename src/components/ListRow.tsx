import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, radii, spacing, useIsLargeText } from '@/theme';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Put a control here only without `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  isDestructive,
  isDisabled,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const chevron = onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />;
  const content = (
    <View style={[styles.row, isLargeText && styles.wrappingRow]}>
      {icon && !isLargeText && (
        <View style={styles.iconFrame}>
          <Icon name={icon} size={18} color={isDestructive ? 'error' : 'primaryText'} />
        </View>
      )}
      {leading}
      <View style={isLargeText ? styles.wideTexts : styles.texts}>
        <Text variant="bodyStrong" color={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </View>
  );

  if (!onPress) return content;
  return (
    <PressableScale
      accessibilityLabel={title}
      accessibilityHint={subtitle}
      isDisabled={isDisabled}
      onPress={() => onPress()}
    >
      {content}
    </PressableScale>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: 10,
  },
  iconFrame: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.track,
  },
  texts: { flex: 1 },
  // With large text, a wide trailing control moves below the texts instead of squeezing them.
  wrappingRow: { flexWrap: 'wrap' },
  wideTexts: { flexGrow: 1, flexBasis: 190 },
}));
