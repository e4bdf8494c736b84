import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

import { announceMessage } from './announceMessage';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** Names the buttons: "Increase <label>" and "Decrease <label>". */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  isDisabled?: boolean;
}

export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
  isDisabled = false,
}: StepperProps): ReactNode {
  const { t } = useTranslation();

  function changeValue(nextValue: number) {
    onChange(nextValue);
    announceMessage(String(nextValue));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        variant="round"
        iconSize={18}
        accessibilityLabel={t('common.decrease', { label })}
        isDisabled={isDisabled || value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <Text variant="section" align="center" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        variant="round"
        iconSize={18}
        accessibilityLabel={t('common.increase', { label })}
        isDisabled={isDisabled || value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 40, paddingHorizontal: spacing.xs, fontVariant: ['tabular-nums'] },
});
