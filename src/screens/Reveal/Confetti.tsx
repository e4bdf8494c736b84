import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const PARTICLE_COUNT = 36;
const DURATION_MS = 2200;
const BURST_RADIUS = 210;
const FALL_DISTANCE = 380;
const MAX_ROTATION_DEG = 900;
/** Each one stands out on the gold card and on both page backgrounds. */
const COLORS = ['#7C3AED', '#EC4899', '#14B8A6', '#3B82F6', '#EF4444'];
const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5));

/** Vogel's sunflower spiral spreads the particles evenly over a disc, without random numbers. */
const PARTICLES = Array.from({ length: PARTICLE_COUNT }, (_, index) => {
  const angle = index * GOLDEN_ANGLE_RAD;
  const radius = BURST_RADIUS * Math.sqrt((index + 1) / PARTICLE_COUNT);
  return {
    x: radius * Math.cos(angle),
    y: radius * Math.sin(angle),
    rotationDeg: MAX_ROTATION_DEG * Math.cos(2 * angle),
    color: COLORS[index % COLORS.length],
  };
});

type ParticleProps = (typeof PARTICLES)[number] & { progress: SharedValue<number> };

function Particle({ x, y, rotationDeg, color, progress }: ParticleProps): ReactNode {
  const motionStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const spread = 1 - (1 - time) ** 5;
    return {
      opacity: interpolate(time, [0, 0.02, 0.75, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: x * spread },
        { translateY: y * spread + FALL_DISTANCE * time ** 2 },
        { rotate: `${rotationDeg * time}deg` },
      ],
    };
  });

  return <Animated.View style={[styles.particle, { backgroundColor: color }, motionStyle]} />;
}

/** Bursts once, `delayMs` after it mounts, from near the top center of its parent. */
export function Confetti({ delayMs }: { delayMs: number }): ReactNode {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withDelay(delayMs, withTiming(1, { duration: DURATION_MS, easing: Easing.linear })),
    );
  }, [delayMs, progress]);

  return (
    <View aria-hidden testID="confetti" style={styles.origin}>
      {PARTICLES.map((particle, index) => (
        <Particle key={index} {...particle} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: 96, left: '50%', pointerEvents: 'none' },
  particle: { position: 'absolute', width: 8, height: 14, borderRadius: 2 },
});
