import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook, radii, spacing } from '@/theme';

import { PressableScale } from './PressableScale';

type CardProps = { children: ReactNode; style?: StyleProp<ViewStyle>; testID?: string } & (
  | { onPress?: undefined }
  | {
      onPress: () => void;
      accessibilityLabel: string;
      accessibilityHint?: string;
      isDisabled?: boolean;
    }
);

export function Card({ style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  if (props.onPress) return <PressableScale style={[styles.card, style]} {...props} />;
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
