import type { ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity, createStylesHook, radii, spacing } from '@/theme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; isDisabled?: boolean };
  /** Further actions, below `action`. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.outerCircle}>
        <View style={styles.innerCircle}>
          <Icon name={icon} size={30} color="accent" />
        </View>
      </View>
      <Text variant="section" align="center" role="heading">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {(action || children) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {children}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  outerCircle: {
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.full,
    backgroundColor: applyOpacity(colors.accentFill, 0.07),
  },
  innerCircle: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accentSoft,
  },
  message: { maxWidth: 280 },
  actions: { width: '100%', maxWidth: 260, gap: spacing.sm, marginTop: spacing.md },
}));
