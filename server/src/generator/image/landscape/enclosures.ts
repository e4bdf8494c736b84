import { createNoise2D } from 'simplex-noise';
import { pickNumber, type RandomSource } from '../../random.js';
import { applyOpacity, mixColors } from '../drawing/color.js';
import {
  type Circle,
  createRange,
  FULL_TURN,
  getPolarPoint,
  type Point,
} from '../drawing/geometry.js';
import { createVerticalGradient, fillBox, fillPolygon } from '../drawing/shapes.js';
import { drawHaze } from './sky.js';
import { scatterPositions, type StagePainter } from './stage.js';

/** Returns a closed outline around `circle`, displaced by noise of the given relative `amplitude`. */
export function createBlobOutline(
  random: RandomSource,
  circle: Circle,
  amplitude: number,
  frequency: number,
  vertexCount: number,
): Point[] {
  const getNoise = createNoise2D(random);
  return createRange(0, vertexCount - 1).map((index) => {
    const angle = (index * FULL_TURN) / vertexCount;
    const noise = getNoise(frequency * Math.cos(angle), frequency * Math.sin(angle));
    return getPolarPoint(circle, circle.radius * (1 + amplitude * noise), angle);
  });
}

/** Rings of rock that recede to a bright opening. */
export const drawCavern: StagePainter = (context, { bounds, palette, backlight, random }) => {
  const rockColor = mixColors(palette.near, palette.ink, 0.55);
  const ringColors = [
    mixColors(palette.near, palette.ink, 0.25),
    palette.near,
    mixColors(palette.near, palette.far, 0.55),
    palette.far,
    palette.sky[2],
    palette.light,
  ];
  fillBox(context, bounds, rockColor);
  ringColors.forEach((color, index) => {
    const radius = backlight.radius * 1.19 ** (ringColors.length - 1 - index);
    fillPolygon(context, createBlobOutline(random, { ...backlight, radius }, 0.08, 2.4, 34), color);
  });
};

/** Open water, lit from the surface. */
export const drawDeepWater: StagePainter = (context, stage) => {
  const { bounds, palette, groundY, random } = stage;
  fillBox(
    context,
    bounds,
    createVerticalGradient(context, 0, groundY, [
      mixColors(palette.sky[2], palette.sky[1], 0.5),
      palette.sky[1],
      palette.sky[0],
    ]),
  );
  const shaftFill = createVerticalGradient(context, 0, groundY, [
    applyOpacity(palette.light, 0.3),
    applyOpacity(palette.light, 0),
  ]);
  for (const x of scatterPositions(random, 130)) {
    const width = pickNumber(random, 20, 70);
    const bottomX = x + (x - 300) * 0.5;
    fillPolygon(
      context,
      [
        { x, y: 0 },
        { x: x + width, y: 0 },
        { x: bottomX + 2 * width, y: groundY },
        { x: bottomX, y: groundY },
      ],
      shaftFill,
    );
  }
  for (const depth of [34, 72]) {
    const surface = createRange(bounds.x, bounds.x + bounds.width, 8).map((x) => ({
      x,
      y: depth + 11 * Math.sin(x / 42 + depth),
    }));
    fillPolygon(
      context,
      [{ x: bounds.x, y: 0 }, ...surface, { x: bounds.x + bounds.width, y: 0 }],
      applyOpacity(palette.light, 0.28),
    );
  }
  drawHaze(context, stage);
};
