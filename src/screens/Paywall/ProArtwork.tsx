import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { VinylRecordShape } from '@/components';
import { fixedColors, useTheme } from '@/theme';

const { ink, white, proGradient, awards } = fixedColors;
const { amber, pink, teal } = fixedColors.pastels;

const SPARKLE_PATH = 'M0 -8Q1.2 -1.2 8 0Q1.2 1.2 0 8Q-1.2 1.2 -8 0Q-1.2 -1.2 0 -8Z';
const SPARKLES = [
  'translate(22 34) scale(0.9)',
  'translate(112 11) scale(0.6)',
  'translate(211 12)',
  'translate(296 44) scale(0.7)',
  'translate(286 112) scale(0.5)',
  'translate(18 104) scale(0.5)',
];
const PICTURE_FRAME = { x: -45, y: -45, width: 90, height: 90, rx: 14 };
const CLIP_FRAME = { x: -34, y: -52, width: 68, height: 104, rx: 14 };

function Picture(): ReactNode {
  return (
    <G transform="translate(80 76) rotate(-11)">
      <G clipPath="url(#pictureFrame)">
        <Rect {...PICTURE_FRAME} fill="url(#pictureFill)" />
        <Circle cx={-12} cy={-6} r={19} fill={white} opacity={0.9} />
        <Path d="M-45 22L-27 3L-12 18L6 -4L45 28V45H-45Z" fill={proGradient[0]} />
        <Path d="M-45 33Q-18 20 4 32T45 30V45H-45Z" fill={ink} />
        <Path d="M-31 30L-29 6H-32L-26 -3L-20 6H-23L-21 30Z" fill={ink} />
      </G>
      <Rect {...PICTURE_FRAME} fill="none" stroke={white} strokeWidth={2.5} />
    </G>
  );
}

function VideoClip(): ReactNode {
  return (
    <G transform="translate(241 74) rotate(11)">
      <Rect {...CLIP_FRAME} fill="url(#clipFill)" stroke={white} strokeWidth={2.5} />
      <Circle cx={3} cy={-12} r={17} fill={white} />
      <Path d="M-2 -20L11 -12L-2 -4Z" fill={proGradient[1]} />
      <Path d="M-16 22H22M-9 33H15" stroke={white} strokeWidth={5} strokeLinecap="round" />
    </G>
  );
}

function VerticalGradient({ id, from, to }: Record<'id' | 'from' | 'to', string>): ReactNode {
  return (
    <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
      <Stop offset={0} stopColor={from} />
      <Stop offset={1} stopColor={to} />
    </LinearGradient>
  );
}

/** An illustration, a record and a video clip: what credits buy. */
export function ProArtwork({ height }: { height: number }): ReactNode {
  const { colors, isDark } = useTheme();
  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox="0 0 320 140">
        <Defs>
          <VerticalGradient id="pictureFill" from={pink} to={amber} />
          <VerticalGradient id="clipFill" from={teal} to={proGradient[0]} />
          <RadialGradient id="glow">
            <Stop offset={0.3} stopColor={colors.primary} stopOpacity={isDark ? 0.6 : 0.3} />
            <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
          </RadialGradient>
          <ClipPath id="pictureFrame">
            <Rect {...PICTURE_FRAME} />
          </ClipPath>
        </Defs>
        <Rect width={320} height={140} fill="url(#glow)" />
        <Picture />
        <VideoClip />
        <G transform="translate(160 72)">
          <VinylRecordShape />
        </G>
        {SPARKLES.map((transform) => (
          <Path
            key={transform}
            d={SPARKLE_PATH}
            transform={transform}
            fill={isDark ? awards.gold : colors.primary}
          />
        ))}
      </Svg>
    </View>
  );
}
