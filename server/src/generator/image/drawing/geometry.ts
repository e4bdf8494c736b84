/** Pictures are drawn in a coordinate system of this width, whatever their size in pixels. */
export const FRAME_WIDTH = 1024;
export const FULL_TURN = 2 * Math.PI;

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

export interface Circle extends Point {
  radius: number;
}

export function createSquare(center: Point, size: number): Box {
  return { x: center.x - size / 2, y: center.y - size / 2, width: size, height: size };
}

export function getCenter({ x, y, width, height }: Box): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function getPolarPoint(center: Point, radius: number, angle: number): Point {
  return { x: center.x + radius * Math.cos(angle), y: center.y + radius * Math.sin(angle) };
}

/** Hermite interpolation: 0 up to `start`, 1 from `end`, and smooth in between. */
export function computeSmoothstep(start: number, end: number, value: number): number {
  const progress = Math.min(1, Math.max(0, (value - start) / (end - start)));
  return progress * progress * (3 - 2 * progress);
}

/** Returns `start`, `start + step` and so on, up to and including `end`. */
export function createRange(start: number, end: number, step = 1): number[] {
  const length = Math.floor((end - start) / step) + 1;
  return Array.from({ length }, (_, index) => start + index * step);
}
