import type { CanvasGradient, SKRSContext2D } from '@napi-rs/canvas';
import { applyOpacity } from './color.js';
import {
  type Box,
  type Circle,
  createRange,
  FULL_TURN,
  getPolarPoint,
  type Point,
} from './geometry.js';

export type Context = SKRSContext2D;
export type Fill = string | CanvasGradient;

/** Longer than the diagonal of any frame. */
const RAY_LENGTH = 2400;

/** Runs `draw`, then restores the transform, clip and styles of `context`. */
export function drawIsolated(context: Context, draw: () => void): void {
  context.save();
  draw();
  context.restore();
}

export function fillBox(context: Context, { x, y, width, height }: Box, fill: Fill): void {
  context.fillStyle = fill;
  context.fillRect(x, y, width, height);
}

export function fillRoundedBox(
  context: Context,
  box: Box,
  radius: number | number[],
  fill: Fill,
): void {
  context.beginPath();
  context.roundRect(box.x, box.y, box.width, box.height, radius);
  context.fillStyle = fill;
  context.fill();
}

export function fillEllipse(
  context: Context,
  { x, y, radius }: Circle,
  aspectRatio: number,
  fill: Fill,
  rotation = 0,
): void {
  context.beginPath();
  context.ellipse(x, y, radius, radius * aspectRatio, rotation, 0, FULL_TURN);
  context.fillStyle = fill;
  context.fill();
}

export function fillCircle(context: Context, circle: Circle, fill: Fill): void {
  fillEllipse(context, circle, 1, fill);
}

export function strokeCircle(
  context: Context,
  { x, y, radius }: Circle,
  color: string,
  lineWidth: number,
): void {
  context.beginPath();
  context.arc(x, y, radius, 0, FULL_TURN);
  context.strokeStyle = color;
  context.lineWidth = lineWidth;
  context.stroke();
}

function tracePolyline(context: Context, points: readonly Point[]): void {
  context.beginPath();
  for (const { x, y } of points) context.lineTo(x, y);
}

export function fillPolygon(context: Context, points: readonly Point[], fill: Fill): void {
  tracePolyline(context, points);
  context.fillStyle = fill;
  context.fill();
}

export function strokePolyline(
  context: Context,
  points: readonly Point[],
  stroke: Fill,
  lineWidth: number,
): void {
  tracePolyline(context, points);
  context.strokeStyle = stroke;
  context.lineWidth = lineWidth;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.stroke();
}

/** Fills an isosceles triangle whose base is centred on `base`; a negative `height` points down. */
export function fillSpike(
  context: Context,
  base: Point,
  width: number,
  height: number,
  fill: Fill,
): void {
  const { x, y } = base;
  fillPolygon(
    context,
    [
      { x: x - width / 2, y },
      { x, y: y - height },
      { x: x + width / 2, y },
    ],
    fill,
  );
}

export function fillStar(
  context: Context,
  star: Circle,
  pointCount: number,
  innerRatio: number,
  fill: Fill,
): void {
  const points = createRange(0, 2 * pointCount - 1).map((index) =>
    getPolarPoint(
      star,
      star.radius * (index % 2 === 0 ? 1 : innerRatio),
      (index * Math.PI) / pointCount - Math.PI / 2,
    ),
  );
  fillPolygon(context, points, fill);
}

export function fillRays(context: Context, center: Point, rayCount: number, fill: Fill): void {
  const rayAngle = Math.PI / rayCount;
  for (const index of createRange(0, rayCount - 1)) {
    const edges = [2 * index, 2 * index + 1].map((edge) =>
      getPolarPoint(center, RAY_LENGTH, (edge + 0.5) * rayAngle),
    );
    fillPolygon(context, [center, ...edges], fill);
  }
}

/** Returns a gradient through evenly spaced `colors`. */
export function createVerticalGradient(
  context: Context,
  topY: number,
  bottomY: number,
  colors: readonly string[],
): CanvasGradient {
  const gradient = context.createLinearGradient(0, topY, 0, bottomY);
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}

/** Returns a radial gradient of `color` that fades from `opacity` to nothing at the circle's edge. */
export function createGlow(
  context: Context,
  { x, y, radius }: Circle,
  color: string,
  opacity: number,
): CanvasGradient {
  const gradient = context.createRadialGradient(x, y, 0, x, y, radius);
  gradient.addColorStop(0, applyOpacity(color, opacity));
  gradient.addColorStop(0.5, applyOpacity(color, opacity * 0.4));
  gradient.addColorStop(1, applyOpacity(color, 0));
  return gradient;
}

/** Fills `box` with a halftone screen; `getCoverage` returns the dot size from 0 to 1. */
export function fillHalftone(
  context: Context,
  box: Box,
  spacing: number,
  color: string,
  getCoverage: (point: Point) => number,
): void {
  createRange(box.y, box.y + box.height, spacing / 2).forEach((y, rowIndex) => {
    for (const x of createRange(
      box.x + ((rowIndex % 2) * spacing) / 2,
      box.x + box.width,
      spacing,
    )) {
      const coverage = getCoverage({ x, y });
      if (coverage > 0.08) fillCircle(context, { x, y, radius: 0.4 * spacing * coverage }, color);
    }
  });
}
