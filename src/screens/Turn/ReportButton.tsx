import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components';
import { spacing } from '@/theme';

interface ReportButtonProps {
  accessibilityLabel: string;
  onPress: () => void;
}

export function ReportButton(props: ReportButtonProps): ReactNode {
  return (
    <IconButton
      variant="plain"
      icon="ellipsis-horizontal"
      iconSize={16}
      color="textSecondary"
      style={styles.button}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the neighboring whitespace, so that the text keeps its width.
  button: { alignItems: 'flex-end', marginVertical: -spacing.sm, marginLeft: -spacing.xl },
});
