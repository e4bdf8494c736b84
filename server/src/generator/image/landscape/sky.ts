import { pickItem, pickNumber, type RandomSource } from '../../random.js';
import { applyOpacity, mixColors } from '../drawing/color.js';
import {
  type Box,
  type Circle,
  createRange,
  FULL_TURN,
  getPolarPoint,
} from '../drawing/geometry.js';
import {
  type Context,
  createGlow,
  createVerticalGradient,
  drawIsolated,
  fillBox,
  fillCircle,
  fillRays,
  fillRoundedBox,
  fillStar,
  strokeCircle,
} from '../drawing/shapes.js';
import type { Scene } from '../scene/scene.js';
import {
  createNoiseProfile,
  type Layer,
  LEFT_EDGE,
  RIGHT_EDGE,
  type Stage,
  type StagePainter,
} from './stage.js';

const STAR_AREA = 4200;
const SPARKLE_PROBABILITY = 0.05;
const CLOUD_SPEED_PER_SEC = 9;
/** Offsets from the centre and radii, as ratios of the moon's radius. */
const CRATERS = [
  [-0.55, -0.42, 0.17],
  [0.5, -0.55, 0.1],
  [0.68, 0.05, 0.15],
  [-0.72, 0.12, 0.08],
  [0.05, -0.78, 0.07],
  [-0.4, 0.6, 0.13],
] as const;

export function drawStars(context: Context, random: RandomSource, area: Box, color: string): void {
  for (let index = 0; index < (area.width * area.height) / STAR_AREA; index++) {
    const x = area.x + random() * area.width;
    const y = area.y + random() ** 1.4 * area.height;
    const fill = applyOpacity(color, pickNumber(random, 0.3, 1));
    if (random() < SPARKLE_PROBABILITY)
      fillStar(context, { x, y, radius: pickNumber(random, 7, 14) }, 4, 0.22, fill);
    else fillCircle(context, { x, y, radius: pickNumber(random, 0.9, 2.4) }, fill);
  }
}

const drawHalo: StagePainter = (context, { backlight, palette }) => {
  for (const ratio of [1.22, 1.5, 1.86]) {
    fillCircle(
      context,
      { ...backlight, radius: backlight.radius * ratio },
      applyOpacity(palette.light, 0.11),
    );
  }
};

const drawRays: StagePainter = (context, { backlight, palette, random }) => {
  const glow = createGlow(
    context,
    { ...backlight, radius: backlight.radius * 4 },
    palette.light,
    0.42,
  );
  fillRays(context, backlight, pickItem(random, [12, 18, 26]), glow);
};

const drawOrbitLines: StagePainter = (context, { backlight, palette }) => {
  for (const index of createRange(1, 9)) {
    const circle = { ...backlight, radius: backlight.radius + 5 * index * (index + 3) };
    strokeCircle(context, circle, applyOpacity(palette.light, 0.5 - 0.05 * index), 2.5);
  }
};

const drawBacklight: StagePainter = (context, { backlight, palette, scene }) => {
  const { x, y, radius } = backlight;
  const glowCircle = { x, y, radius: radius * 1.9 };
  fillCircle(context, glowCircle, createGlow(context, glowCircle, palette.light, 0.5));
  const lowerColor = mixColors(
    palette.light,
    palette.sky[2],
    scene.timeOfDay === 'night' ? 0.15 : 0.45,
  );
  fillCircle(
    context,
    backlight,
    createVerticalGradient(context, y, y + radius, [palette.light, lowerColor]),
  );
  if (scene.timeOfDay !== 'night') return;
  for (const [offsetX, offsetY, ratio] of CRATERS) {
    const crater = { x: x + offsetX * radius, y: y + offsetY * radius, radius: ratio * radius };
    fillCircle(context, crater, applyOpacity(palette.sky[1], 0.1));
  }
};

const drawSkyGradient: StagePainter = (context, { bounds, horizonY, palette, random, scene }) => {
  fillBox(context, bounds, createVerticalGradient(context, 0, horizonY, palette.sky));
  if (scene.timeOfDay === 'night')
    drawStars(context, random, { ...bounds, height: horizonY }, palette.light);
};

/** A soft brightness behind the main subject, in place of a disc. */
export const drawHaze: StagePainter = (context, { backlight, palette }) => {
  for (const ratio of [2.6, 1.6]) {
    const haze = { ...backlight, radius: backlight.radius * ratio };
    fillCircle(context, haze, createGlow(context, haze, palette.light, 0.85));
  }
};

const drawRainbow: StagePainter = (context, { backlight, horizonY, palette }) => {
  [...palette.accents, palette.light].forEach((color, index) => {
    const arc = {
      x: backlight.x,
      y: horizonY,
      radius: Math.abs(horizonY - backlight.y) + backlight.radius + 80 - 24 * index,
    };
    strokeCircle(context, arc, applyOpacity(color, 0.8), 24);
  });
};

function listSkyStyles({ timeOfDay, weather, mood }: Scene): StagePainter[][] {
  const discStyles = [
    [drawHalo, drawBacklight],
    [drawOrbitLines, drawBacklight],
  ];
  if (timeOfDay === 'night') return discStyles;
  if (weather === 'rain' || weather === 'storm') return [[drawHaze]];
  const isCheerful = timeOfDay === 'day' && (mood === 'happy' || mood === 'absurd');
  return [
    ...discStyles,
    [drawRays, drawBacklight],
    [drawRays, drawHaze],
    isCheerful ? [drawHaze, drawRainbow] : [drawHaze],
  ];
}

export const drawOpenSky: StagePainter = (context, stage) => {
  drawSkyGradient(context, stage);
  for (const paint of pickItem(stage.random, listSkyStyles(stage.scene))) paint(context, stage);
};

export const drawAuroraSky: StagePainter = (context, stage) => {
  const { random, palette, horizonY } = stage;
  const stripWidth = 8;
  drawSkyGradient(context, stage);
  const auroraColors = stage.scene.timeOfDay === 'day' ? [] : palette.accents.slice(0, 2);
  auroraColors.forEach((color, index) => {
    const getBottomY = createNoiseProfile(random, horizonY * (0.42 + 0.22 * index), 110, 620);
    const getLength = createNoiseProfile(random, 220, 70, 70);
    const colors = [applyOpacity(color, 0), applyOpacity(color, 0.14), applyOpacity(color, 0.55)];
    for (const x of createRange(LEFT_EDGE, RIGHT_EDGE, stripWidth)) {
      const strip = { x, y: getBottomY(x) - getLength(x), width: stripWidth, height: getLength(x) };
      fillBox(context, strip, createVerticalGradient(context, strip.y, getBottomY(x), colors));
    }
  });
  drawBacklight(context, stage);
};

function drawRingedPlanet(
  context: Context,
  planet: Circle,
  color: string,
  ringColor: string,
): void {
  const strokeRing = (startAngle: number): void => {
    context.beginPath();
    context.ellipse(
      planet.x,
      planet.y,
      planet.radius * 1.8,
      planet.radius * 0.42,
      -0.4,
      startAngle,
      startAngle + Math.PI,
    );
    context.strokeStyle = ringColor;
    context.lineWidth = planet.radius * 0.14;
    context.stroke();
  };
  strokeRing(Math.PI);
  fillCircle(context, planet, color);
  strokeRing(0);
}

export const drawOuterSpace: StagePainter = (context, stage) => {
  const { bounds, palette, random, backlight } = stage;
  fillBox(
    context,
    bounds,
    createVerticalGradient(context, 0, stage.groundY, [
      palette.ink,
      palette.sky[0],
      palette.sky[1],
    ]),
  );
  for (const color of palette.accents) {
    const nebula = { ...getPolarPoint(backlight, 380, random() * FULL_TURN), radius: 420 };
    fillCircle(context, nebula, createGlow(context, nebula, color, 0.36));
  }
  drawStars(context, random, bounds, palette.light);
  drawOrbitLines(context, stage);
  drawBacklight(context, stage);

  const planetCenter = getPolarPoint(
    backlight,
    backlight.radius + 130,
    pickNumber(random, -2.2, -2.05),
  );
  drawRingedPlanet(context, { ...planetCenter, radius: 44 }, palette.accents[0], palette.light);
  const moonCenter = getPolarPoint(backlight, backlight.radius + 90, pickNumber(random, 0, 0.3));
  fillCircle(context, { ...moonCenter, radius: 22 }, palette.accents[1]);
};

function drawCumulus(context: Context, { x, y, width }: Box, color: string): void {
  drawIsolated(context, () => {
    context.beginPath();
    context.rect(x, y - width, width, width);
    context.clip();
    for (const [offset, radius] of [
      [0.14, 0.13],
      [0.37, 0.23],
      [0.63, 0.18],
      [0.86, 0.12],
    ] as const) {
      fillCircle(
        context,
        { x: x + offset * width, y: y - radius * width * 0.3, radius: radius * width },
        color,
      );
    }
  });
}

function drawStratus(context: Context, cloud: Box, color: string): void {
  const { x, y, width, height } = cloud;
  fillRoundedBox(context, cloud, height / 2, color);
  fillRoundedBox(
    context,
    { x: x + width * 0.3, y: y - height * 0.9, width: width * 0.5, height },
    height / 2,
    color,
  );
  fillRoundedBox(
    context,
    { x: x - width * 0.2, y: y + height * 0.9, width: width * 0.6, height },
    height / 2,
    color,
  );
}

/** Clouds on both sides of the backlight, drifting with time. */
export function createCloudLayer({
  random,
  palette,
  scene,
  backlight,
  ceilingY,
  horizonY,
}: Stage): Layer {
  const drawCloud = scene.timeOfDay === 'day' || random() < 0.3 ? drawCumulus : drawStratus;
  const lightRatio = { day: 0.75, dusk: 0.35, night: 0.12 }[scene.timeOfDay];
  const clouds = [-1, 1, -1, 1].map((side, index) => {
    const width = pickNumber(random, 150, 280);
    const altitude = (index + random()) / 4;
    const x =
      backlight.x +
      side * pickNumber(random, backlight.radius + 30, backlight.radius + 280) -
      width / 2;
    const y = ceilingY + 70 + altitude * (horizonY - ceilingY - 190);
    const skyColor = mixColors(palette.sky[1], palette.sky[2], altitude * 0.7);
    return {
      box: { x, y, width, height: 17 },
      color: mixColors(skyColor, palette.light, lightRatio),
    };
  });
  return {
    depth: 0.15,
    isAnimated: true,
    draw(context, timeSec) {
      for (const { box, color } of clouds)
        drawCloud(context, { ...box, x: box.x + timeSec * CLOUD_SPEED_PER_SEC }, color);
    },
  };
}
