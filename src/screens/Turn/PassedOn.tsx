import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, ZoomIn } from 'react-native-reanimated';

import type { Schemas } from '@/api/types';
import { announceMessage, GradientFill, Icon, showToast, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { navigationRef } from '@/navigation/navigationRef';
import { fixedColors, radii, spacing } from '@/theme';

const DISPLAY_DURATION_MS = 1600;

interface PassedOnProps {
  roomId: string;
  submission: Schemas['Submission'];
}

/** Confirms a sentence, then leaves for Write home, or for the Reveal after the last sentence. */
export function PassedOn({ roomId, submission }: PassedOnProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { index, isStoryComplete } = submission;

  useFocusEffect(
    useCallback(() => {
      announceMessage(t('turn.passedOn'));
      const timeout = setTimeout(() => {
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Write' }));
        if (isStoryComplete) return navigationRef.navigate('Reveal', { roomId });
        showToast({
          message: t('turn.contribution', { position: index + 1 }),
          tone: 'success',
          action: {
            label: t('turn.follow'),
            onPress: () => navigationRef.navigate('Progress', { roomId }),
          },
        });
      }, DISPLAY_DURATION_MS);
      return () => clearTimeout(timeout);
    }, [index, isStoryComplete, navigation, roomId, t]),
  );

  return (
    <View style={styles.confirmation}>
      <Animated.View entering={ZoomIn} style={styles.circle}>
        <GradientFill colors={fixedColors.actionGradient} />
        <Icon name={isStoryComplete ? 'flag' : 'paper-plane'} size={44} tint={fixedColors.ink} />
      </Animated.View>
      <Animated.View entering={FadeInDown} style={styles.texts}>
        <Text variant="title" align="center" role="heading">
          {t('turn.passedOn')}
        </Text>
        <Text variant="narrator" color="textSecondary" align="center">
          {t(isStoryComplete ? 'turn.passedOnEnding' : 'turn.passedOnMessage')}
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  confirmation: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingBottom: 80,
  },
  circle: {
    width: 112,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
  },
  texts: { gap: spacing.sm },
});
