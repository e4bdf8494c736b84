import { type Canvas, createCanvas } from '@napi-rs/canvas';
import { type Box, FRAME_WIDTH } from '../image/drawing/geometry.js';
import type { Context } from '../image/drawing/shapes.js';

export const VIDEO_WIDTH = 720;
export const VIDEO_HEIGHT = 1280;
export const PIXELS_PER_UNIT = VIDEO_WIDTH / FRAME_WIDTH;
export const FRAME_BOX: Box = {
  x: 0,
  y: 0,
  width: FRAME_WIDTH,
  height: VIDEO_HEIGHT / PIXELS_PER_UNIT,
};

/** A drawing rendered once, to be composited on many frames. */
export interface Sprite {
  canvas: Canvas;
  box: Box;
}

/** Renders the part of `draw`'s output that lies in `area`, widened to whole pixels. */
export function createSprite(area: Box, draw: (context: Context) => void): Sprite {
  const left = Math.floor(area.x * PIXELS_PER_UNIT);
  const top = Math.floor(area.y * PIXELS_PER_UNIT);
  const canvas = createCanvas(
    Math.ceil(area.width * PIXELS_PER_UNIT),
    Math.ceil(area.height * PIXELS_PER_UNIT),
  );
  const context = canvas.getContext('2d');
  context.setTransform(PIXELS_PER_UNIT, 0, 0, PIXELS_PER_UNIT, -left, -top);
  draw(context);
  const [x = 0, y = 0, width = 0, height = 0] = [left, top, canvas.width, canvas.height].map(
    (pixels) => pixels / PIXELS_PER_UNIT,
  );
  return { canvas, box: { x, y, width, height } };
}

export function drawSprite(context: Context, { canvas, box }: Sprite): void {
  context.drawImage(canvas, box.x, box.y, box.width, box.height);
}
