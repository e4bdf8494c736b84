import { pickNumber } from '../../random.js';
import { applyOpacity, mixColors } from '../drawing/color.js';
import { computeSmoothstep, createRange, type Point } from '../drawing/geometry.js';
import {
  type Context,
  createVerticalGradient,
  type Fill,
  fillBox,
  fillEllipse,
  fillPolygon,
  fillRoundedBox,
  fillSpike,
} from '../drawing/shapes.js';
import {
  createNoiseProfile,
  isClearOfSubject,
  LEFT_EDGE,
  type Profile,
  RIGHT_EDGE,
  scatterPositions,
  type Stage,
  type StagePainter,
} from './stage.js';

const PROFILE_STEP = 4;
const MIST_HEIGHT = 150;

/** Aerial perspective: `nearness` 0 is the farthest terrain and 1 the nearest behind the subjects. */
export function getTerrainColor({ palette }: Stage, nearness: number): string {
  return mixColors(palette.far, palette.near, nearness);
}

function getTerrainY({ horizonY, groundY }: Stage, nearness: number): number {
  return horizonY + nearness * (groundY - horizonY);
}

export function fillBelowProfile(
  context: Context,
  { height }: Stage,
  profile: Profile,
  fill: Fill,
): void {
  const points = createRange(LEFT_EDGE, RIGHT_EDGE, PROFILE_STEP).map((x) => ({
    x,
    y: profile(x),
  }));
  fillPolygon(
    context,
    [...points, { x: RIGHT_EDGE, y: height }, { x: LEFT_EDGE, y: height }],
    fill,
  );
}

/** Draws a range of hills that fades into mist at its foot, and returns its crest. */
export function drawHills(
  context: Context,
  stage: Stage,
  nearness: number,
  amplitude = 34,
  wavelength = 620,
): Profile {
  const baseY = getTerrainY(stage, nearness);
  const profile = createNoiseProfile(stage.random, baseY, amplitude, wavelength);
  const color = getTerrainColor(stage, nearness);
  const mistColor = mixColors(color, stage.palette.sky[2], 0.4);
  fillBelowProfile(
    context,
    stage,
    profile,
    createVerticalGradient(context, baseY + amplitude / 2, baseY + MIST_HEIGHT, [color, mistColor]),
  );
  return profile;
}

/** Returns points from `start` to `end`, displaced sideways at random. */
function createJaggedLine({ random }: Stage, start: Point, end: Point, roughness: number): Point[] {
  const segmentCount = 7;
  return createRange(1, segmentCount).map((index) => ({
    x:
      start.x +
      ((end.x - start.x) * index) / segmentCount +
      pickNumber(random, -roughness, roughness),
    y: start.y + ((end.y - start.y) * index) / segmentCount,
  }));
}

/** Draws faceted peaks, lit from the backlight and lower in front of it. */
export function drawPeaks(
  context: Context,
  stage: Stage,
  nearness: number,
  maxHeight: number,
): void {
  const { random, palette, subjectX } = stage;
  const baseY = getTerrainY(stage, nearness) + 90;
  const color = getTerrainColor(stage, nearness);
  const mistColor = mixColors(color, palette.sky[2], 0.5);
  for (const x of scatterPositions(random, 190)) {
    const heightRatio = 0.35 + 0.65 * computeSmoothstep(100, 420, Math.abs(x - subjectX));
    const height = 90 + maxHeight * heightRatio * pickNumber(random, 0.65, 1);
    const summit = { x, y: baseY - height };
    const createSlope = (offset: number): Point[] =>
      createJaggedLine(stage, summit, { x: x + offset * height, y: baseY }, 13);
    const lightSide = Math.sign(subjectX - x) || 1;
    const litSlope = createSlope(lightSide * 1.05);
    const litColor = mixColors(color, palette.light, 0.42 - 0.2 * nearness);
    fillPolygon(
      context,
      [...createSlope(-lightSide * 1.05).reverse(), summit, ...litSlope],
      createVerticalGradient(context, summit.y, baseY, [color, color, mistColor]),
    );
    fillPolygon(
      context,
      [...createSlope(lightSide * 0.1).reverse(), summit, ...litSlope],
      createVerticalGradient(context, summit.y, baseY, [litColor, mistColor]),
    );
  }
  fillBelowProfile(context, stage, () => baseY - 1, mistColor);
}

export const drawMesas: StagePainter = (context, stage) => {
  const { random, horizonY } = stage;
  const color = getTerrainColor(stage, 0.2);
  const baseY = horizonY + 40;
  const fill = createVerticalGradient(context, horizonY - 150, baseY, [
    color,
    mixColors(color, stage.palette.sky[2], 0.45),
  ]);
  for (const x of scatterPositions(random, 170).filter((position) =>
    isClearOfSubject(stage, position, 50),
  )) {
    const halfWidth = pickNumber(random, 16, 70);
    const height = pickNumber(random, 110, 220);
    const createFlank = (side: number): Point[] => [
      { x: x + side * (halfWidth + 110), y: baseY },
      { x: x + side * (halfWidth + 18), y: baseY - height * 0.45 },
      { x: x + side * (halfWidth + 10), y: baseY - height * pickNumber(random, 0.75, 0.95) },
      { x: x + side * halfWidth, y: baseY - height },
    ];
    fillPolygon(context, [...createFlank(-1), ...createFlank(1).reverse()], fill);
  }
};

/** Draws water from the horizon down, with the backlight's reflection. */
export const drawWater: StagePainter = (context, stage) => {
  const { bounds, horizonY, groundY, palette, backlight, random } = stage;
  const colors = [
    mixColors(palette.far, palette.sky[1], 0.5),
    mixColors(palette.near, palette.far, 0.3),
    palette.near,
  ];
  fillBox(
    context,
    { ...bounds, y: horizonY },
    createVerticalGradient(context, horizonY, groundY + 110, colors),
  );
  for (let y = horizonY + 3, gap = 7; y < groundY + 140; y += gap, gap *= 1.09) {
    const fading = 1 - (y - horizonY) / (groundY + 200 - horizonY);
    const width = backlight.radius * pickNumber(random, 0.9, 2) * (0.4 + 0.6 * fading);
    const glint = {
      x: backlight.x - width / 2 + pickNumber(random, -40, 40),
      y,
      width,
      height: gap * 0.45,
    };
    fillRoundedBox(context, glint, gap, applyOpacity(palette.light, 0.85 * fading));
    for (const x of scatterPositions(random, 420)) {
      const ripple = {
        x: x + random() * 200,
        y,
        width: gap * pickNumber(random, 3, 8),
        height: gap * 0.2,
      };
      fillRoundedBox(context, ripple, gap, applyOpacity(palette.light, 0.25));
    }
  }
};

export const drawCraters: StagePainter = (context, stage) => {
  const profile = drawHills(context, stage, 0.75, 14, 700);
  for (const x of scatterPositions(stage.random, 130)) {
    const crater = {
      x,
      y: profile(x) + pickNumber(stage.random, 24, 80),
      radius: pickNumber(stage.random, 18, 52),
    };
    fillEllipse(
      context,
      { ...crater, y: crater.y + 3 },
      0.22,
      applyOpacity(stage.palette.light, 0.25),
    );
    fillEllipse(context, crater, 0.22, stage.palette.near);
  }
};

export const drawBoulders: StagePainter = (context, stage) => {
  for (const x of scatterPositions(stage.random, 90).filter((position) =>
    isClearOfSubject(stage, position),
  )) {
    const boulder = { x, y: stage.getGroundY(x) + 3, radius: pickNumber(stage.random, 7, 24) };
    fillEllipse(context, boulder, 0.75, stage.palette.ink, stage.random() - 0.5);
  }
};

export const drawStalactites: StagePainter = (context, stage) => {
  const { random, palette } = stage;
  for (const x of scatterPositions(random, 44)) {
    const length = pickNumber(random, 40, isClearOfSubject(stage, x) ? 250 : 110);
    fillSpike(context, { x, y: 0 }, 50 + length / 5, -length, palette.ink);
    if (isClearOfSubject(stage, x, 200))
      fillSpike(context, { x, y: stage.getGroundY(x) + 12 }, 40, length / 2, palette.ink);
  }
};
