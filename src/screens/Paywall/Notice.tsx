import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text, type IconName } from '@/components';
import { spacing } from '@/theme';

interface NoticeProps {
  icon: IconName;
  title: string;
  message: string;
}

export function Notice({ icon, title, message }: NoticeProps): ReactNode {
  return (
    <Card>
      <View role="alert" accessible style={styles.notice}>
        <Icon name={icon} size={26} color="accent" />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
