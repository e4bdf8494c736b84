import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, IconButton, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { spacing, useIsLargeText } from '@/theme';

import { ReadPicture, SongPicture, WritePicture } from './HowItWorksPictures';

const DISMISSED_KEY = 'balladry.howItWorksDismissed.v1';

const STEPS = [
  { id: 'read', Picture: ReadPicture },
  { id: 'write', Picture: WritePicture },
  { id: 'reveal', Picture: SongPicture },
] as const;

export function HowItWorksCard(): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    void AsyncStorage.getItem(DISMISSED_KEY).then((value) => setIsVisible(value === null));
  }, []);

  function dismissCard(): void {
    setIsVisible(false);
    void AsyncStorage.setItem(DISMISSED_KEY, 'true');
  }

  if (!isVisible) return null;
  return (
    <Card style={styles.card}>
      <Text variant="eyebrow" color="primaryText" role="heading">
        {t('write.howItWorks.title')}
      </Text>
      <View style={[styles.steps, isLargeText && styles.stackedSteps]}>
        {STEPS.map(({ id, Picture }) => (
          <View key={id} style={isLargeText ? styles.stackedStep : styles.step}>
            <Picture />
            <Text variant="label" align={isLargeText ? 'left' : 'center'} style={styles.label}>
              {t(`write.howItWorks.${id}`)}
            </Text>
          </View>
        ))}
      </View>
      <IconButton
        variant="plain"
        icon="close"
        iconSize={18}
        color="textSecondary"
        accessibilityLabel={t('write.howItWorks.dismiss')}
        onPress={dismissCard}
        style={styles.dismiss}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  steps: { flexDirection: 'row', gap: spacing.lg },
  step: { flex: 1, alignItems: 'center', gap: spacing.sm },
  stackedSteps: { flexDirection: 'column' },
  stackedStep: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flexShrink: 1 },
  dismiss: { position: 'absolute', top: 2, right: 2 },
});
