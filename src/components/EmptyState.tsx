import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button } from './Button';
import type { IconName } from './Icon';
import { RecordSleeve } from './RecordSleeve';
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
  return (
    <View style={styles.state}>
      <RecordSleeve icon={icon} />
      <Text variant="section" align="center" role="heading" style={styles.title}>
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

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg,
  },
  title: { marginTop: spacing.md },
  message: { maxWidth: 280 },
  actions: { width: '100%', maxWidth: 260, gap: spacing.sm, marginTop: spacing.md },
});
