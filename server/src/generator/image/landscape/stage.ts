import { createNoise2D } from 'simplex-noise';
import { pickNumber, type RandomSource } from '../../random.js';
import { type Box, type Circle, FRAME_WIDTH } from '../drawing/geometry.js';
import type { Palette } from '../drawing/palettes.js';
import type { Context } from '../drawing/shapes.js';
import type { Scene } from '../scene/scene.js';

/** Layers extend this far past each side of the frame, so that a camera can pan across them. */
export const BLEED = 90;
export const LEFT_EDGE = -BLEED;
export const RIGHT_EDGE = FRAME_WIDTH + BLEED;

export interface ArtDirection {
  scene: Scene;
  palette: Palette;
  random: RandomSource;
}

/** Where a landscape's main lines fall in a frame that is `FRAME_WIDTH` wide. */
export interface Framing {
  height: number;
  horizonY: number;
  /** The level at which the main subject stands. */
  groundY: number;
  subjectX: number;
  subjectSize: number;
  /** Clouds and flying subjects stay below this level. */
  ceilingY: number;
}

/** A curve's y coordinate as a function of x. */
export type Profile = (x: number) => number;

export interface Stage extends ArtDirection, Framing {
  /** The frame with its bleed. */
  bounds: Box;
  /** The sun, moon or window against which the main subject is silhouetted. */
  backlight: Circle;
  getGroundY: Profile;
}

export type StagePainter = (context: Context, stage: Stage) => void;

export interface Layer {
  /** Parallax factor, from 0 for the sky to 1 for the foreground. */
  depth: number;
  /** A layer that is not animated consumes random numbers as it draws, so it is drawn only once. */
  isAnimated: boolean;
  /** `pulse`, from 0 to 1, is the strength of a musical accent at `timeSec`. */
  draw(context: Context, timeSec: number, pulse: number): void;
}

/** Returns two octaves of simplex noise around `baseY`. */
export function createNoiseProfile(
  random: RandomSource,
  baseY: number,
  amplitude: number,
  wavelength: number,
): Profile {
  const getNoise = createNoise2D(random);
  return (x) =>
    baseY +
    amplitude * (0.8 * getNoise(x / wavelength, 0.5) + 0.2 * getNoise((2.6 * x) / wavelength, 7.5));
}

/** Returns x coordinates across the stage, `spacing` apart on average. */
export function scatterPositions(random: RandomSource, spacing: number): number[] {
  const positions: number[] = [];
  for (let x = LEFT_EDGE; x < RIGHT_EDGE; x += spacing * pickNumber(random, 0.4, 1.6))
    positions.push(x);
  return positions;
}

/** Whether something at `x` leaves the main subject's silhouette free. */
export function isClearOfSubject({ subjectX, subjectSize }: Stage, x: number, margin = 0): boolean {
  return Math.abs(x - subjectX) > subjectSize / 2 + margin;
}
