import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { GradientFill, Icon, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { fixedColors, radii, spacing } from '@/theme';

import { getAuthorName } from './authorName';
import type { Award } from './awards';

const TROPHY_SIZE = 64;
const RAY_COUNT = 14;
const RAY_LENGTH = 260;
/** A sentence with more characters than this is set in smaller type. */
const LONG_SENTENCE_LENGTH = 110;

function formatRayPoint(halfStepIndex: number): string {
  const angle = (halfStepIndex * Math.PI) / RAY_COUNT;
  return `${RAY_LENGTH * Math.cos(angle)} ${RAY_LENGTH * Math.sin(angle)}`;
}

const RAYS_PATH = Array.from(
  { length: RAY_COUNT },
  (_, index) => `M0 0L${formatRayPoint(2 * index)}L${formatRayPoint(2 * index + 1)}Z`,
).join('');

/** Centered on its parent, which it overflows. */
function Sunburst(): ReactNode {
  const size = 2 * RAY_LENGTH;

  return (
    <View aria-hidden style={styles.sunburst}>
      <Svg width={size} height={size} viewBox={`${-RAY_LENGTH} ${-RAY_LENGTH} ${size} ${size}`}>
        <Defs>
          <RadialGradient id="rays" cx={0} cy={0} r={RAY_LENGTH} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={fixedColors.white} stopOpacity={0.55} />
            <Stop offset={1} stopColor={fixedColors.white} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Path d={RAYS_PATH} fill="url(#rays)" />
      </Svg>
    </View>
  );
}

export function GoldAwardCard({ sentence, citation }: Award): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.card}>
      <GradientFill colors={fixedColors.goldGradient} />
      <View style={styles.emblem}>
        <Sunburst />
        <View style={styles.trophy}>
          <Icon name="trophy" size={TROPHY_SIZE / 2} tint={fixedColors.awards.gold} />
        </View>
      </View>
      <View accessible>
        <Text variant="eyebrow" style={styles.text}>
          {t('common.awards.gold')}
        </Text>
        <Text variant="section" style={styles.text}>
          {getAuthorName(sentence)}
        </Text>
      </View>
      <Text
        variant={sentence.text.length > LONG_SENTENCE_LENGTH ? 'storyStrong' : 'lyric'}
        style={styles.text}
      >
        “{sentence.text}”
      </Text>
      {citation && (
        <Text variant="narratorSmall" style={styles.text}>
          {citation}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.xl, overflow: 'hidden', borderRadius: radii.hero },
  emblem: { alignItems: 'center', justifyContent: 'center' },
  sunburst: { position: 'absolute', pointerEvents: 'none' },
  trophy: {
    width: TROPHY_SIZE,
    height: TROPHY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: fixedColors.ink,
  },
  text: { color: fixedColors.ink, textAlign: 'center' },
});
