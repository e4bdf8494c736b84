import { pickNumber } from '../../random.js';
import { applyOpacity } from '../drawing/color.js';
import { createRange, type Point } from '../drawing/geometry.js';
import {
  type Context,
  createVerticalGradient,
  fillBox,
  fillCircle,
  fillEllipse,
  strokeCircle,
  strokePolyline,
} from '../drawing/shapes.js';
import type { Layer, Stage, StagePainter } from './stage.js';

interface Particle extends Point {
  /** From 0.4 to 1; scales the size and the speed. */
  nearness: number;
  phase: number;
}

interface ParticleSystem {
  /** Per 1024 units of height. */
  count: number;
  /** Units per second. */
  velocity: Point;
  drawParticle(context: Context, particle: Particle, color: string): void;
}

const RAIN: ParticleSystem = {
  count: 170,
  velocity: { x: -190, y: 950 },
  drawParticle: (context, { x, y, nearness }, color) =>
    strokePolyline(
      context,
      [
        { x, y },
        { x: x - 9 * nearness, y: y + 45 * nearness },
      ],
      applyOpacity(color, 0.45),
      2.4 * nearness,
    ),
};

const SNOW: ParticleSystem = {
  count: 150,
  velocity: { x: 18, y: 80 },
  drawParticle: (context, { x, y, nearness, phase }, color) =>
    fillCircle(
      context,
      { x: x + 12 * Math.sin(phase), y, radius: 5.5 * nearness ** 2 + 0.6 },
      color,
    ),
};

const LEAVES: ParticleSystem = {
  count: 34,
  velocity: { x: 210, y: 36 },
  drawParticle: (context, { x, y, nearness, phase }, color) =>
    fillEllipse(
      context,
      { x, y: y + 22 * Math.sin(phase), radius: 12 * nearness },
      0.4,
      color,
      2 * phase,
    ),
};

const BUBBLES: ParticleSystem = {
  count: 38,
  velocity: { x: 0, y: -70 },
  drawParticle: (context, { x, y, nearness, phase }, color) =>
    strokeCircle(
      context,
      { x: x + 8 * Math.sin(phase), y, radius: 13 * nearness ** 2 + 2 },
      applyOpacity(color, 0.6),
      2,
    ),
};

/** Dust or fireflies, which keep a still day alive. */
const MOTES: ParticleSystem = {
  count: 22,
  velocity: { x: 14, y: -18 },
  drawParticle: (context, { x, y, nearness, phase }, color) =>
    fillCircle(
      context,
      { x: x + 14 * Math.sin(phase), y, radius: 3.4 * nearness },
      applyOpacity(color, 0.45 + 0.35 * Math.sin(2 * phase)),
    ),
};

function selectParticleSystem({ scene }: Stage): ParticleSystem {
  if (scene.setting === 'underwater') return BUBBLES;
  if (scene.setting === 'arctic') return SNOW;
  return { rain: RAIN, storm: RAIN, snow: SNOW, wind: LEAVES, fog: MOTES, clear: MOTES }[
    scene.weather
  ];
}

function wrapCoordinate(value: number, period: number): number {
  return ((value % period) + period) % period;
}

/** Particles fall between the top of the frame and the ground, so they stay off any text below. */
export function createParticleLayer(stage: Stage): Layer {
  const { random, bounds, groundY, palette } = stage;
  const system = selectParticleSystem(stage);
  const fallHeight = groundY + 40;
  const particles = createRange(1, (system.count * fallHeight) / 1024).map(() => ({
    x: random() * bounds.width,
    y: random() * fallHeight,
    nearness: pickNumber(random, 0.4, 1),
    phase: random() * 20,
  }));
  return {
    depth: 1,
    isAnimated: true,
    draw(context, timeSec) {
      for (const { x, y, nearness, phase } of particles) {
        const particle = {
          x: bounds.x + wrapCoordinate(x + system.velocity.x * nearness * timeSec, bounds.width),
          y: wrapCoordinate(y + system.velocity.y * nearness * timeSec, fallHeight),
          nearness,
          phase: phase + 1.4 * timeSec,
        };
        system.drawParticle(context, particle, palette.light);
      }
    },
  };
}

export const drawFog: StagePainter = (context, { bounds, horizonY, groundY, palette }) => {
  const topY = horizonY - 200;
  const colors = [0, 0.5, 0.2, 0.55].map((opacity) => applyOpacity(palette.sky[2], opacity));
  fillBox(
    context,
    { ...bounds, y: topY },
    createVerticalGradient(context, topY, groundY + 60, colors),
  );
};

export const drawLightning: StagePainter = (
  context,
  { random, palette, subjectX, ceilingY, horizonY },
) => {
  const startX = subjectX > 512 ? pickNumber(random, 90, 170) : pickNumber(random, 860, 940);
  let x = startX;
  const bolt = createRange(ceilingY, horizonY + 40, 34).map((y) => {
    x += pickNumber(random, -26, 26) + (startX - x) * 0.2;
    return { x, y: y + pickNumber(random, -14, 14) };
  });
  const fading = createVerticalGradient(context, ceilingY, ceilingY + 140, [
    applyOpacity(palette.light, 0),
    palette.light,
  ]);
  strokePolyline(context, bolt, fading, 5);
  const fork = bolt
    .slice(4, 9)
    .map((point, index) => ({ x: point.x + 20 * index, y: point.y - 6 * index }));
  strokePolyline(context, fork, fading, 2.5);
};
