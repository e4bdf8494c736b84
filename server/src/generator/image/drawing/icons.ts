import { createRequire } from 'node:module';
import { Path2D, PathOp } from '@napi-rs/canvas';
import type { Subject } from '../scene/scene.js';
import { type Box, FULL_TURN, getCenter } from './geometry.js';
import { ORIGINAL_ICONS } from './originalIcons.js';
import { type Context, drawIsolated, type Fill } from './shapes.js';

type IconReference = Pick<Subject, 'iconName'> & Partial<Pick<Subject, 'isMedallion'>>;

interface Icon {
  path: Path2D;
  bounds: Box;
  fillRule: 'nonzero' | 'evenodd';
}

export interface IconStyle {
  fill: Fill;
  /** Fills the icon's gaps and surrounds it with a border, like a die-cut sticker. */
  backing?: { color: string; borderWidth: number };
  /** Radians, about the centre. */
  rotation?: number;
  isMirrored?: boolean;
}

const GRID_CENTER = 256;
const MEDALLION_INNER_RADIUS = 234;
const MEDALLION_OUTER_RADIUS = 250;

const require = createRequire(import.meta.url);
const gameIcons: Record<string, { body: string }> =
  require('@iconify-json/game-icons/icons.json').icons;
const iconCache = new Map<string, Icon>();

function combinePaths(base: Path2D, pathData: string[], operation: PathOp): Path2D {
  return pathData.reduce((path, data) => path.op(new Path2D(data), operation), base);
}

function createPath(iconName: string): Path2D {
  const original = ORIGINAL_ICONS[iconName];
  if (original) {
    const union = combinePaths(new Path2D(), original.shapes, PathOp.Union);
    return combinePaths(union, original.holes ?? [], PathOp.Difference);
  }
  const pathData = gameIcons[iconName]?.body.match(/ d="([^"]+)"/)?.[1];
  if (pathData === undefined) throw new RangeError(`iconName "${iconName}" is in no icon set`);
  return new Path2D(pathData);
}

function createDisc(radius: number): Path2D {
  const disc = new Path2D();
  disc.arc(GRID_CENTER, GRID_CENTER, radius, 0, FULL_TURN);
  return disc;
}

function frameAsMedallion(path: Path2D): Path2D {
  const background = createDisc(MEDALLION_INNER_RADIUS).op(path, PathOp.Difference);
  return createDisc(MEDALLION_OUTER_RADIUS).op(background, PathOp.Difference);
}

function getIcon({ iconName, isMedallion }: IconReference): Icon {
  let icon = iconCache.get(iconName);
  if (icon === undefined) {
    const path = isMedallion ? frameAsMedallion(createPath(iconName)) : createPath(iconName);
    const [left, top, right, bottom] = path.computeTightBounds();
    // Path operations give even-odd paths, and Skia's conversion to non-zero winding loses holes.
    const fillRule = isMedallion || iconName in ORIGINAL_ICONS ? 'evenodd' : 'nonzero';
    icon = {
      path,
      bounds: { x: left, y: top, width: right - left, height: bottom - top },
      fillRule,
    };
    iconCache.set(iconName, icon);
  }
  return icon;
}

/** Width divided by height. */
export function getAspectRatio(reference: IconReference): number {
  const { width, height } = getIcon(reference).bounds;
  return width / height;
}

/** Returns the largest box of the icon's proportions inside `area`, centred or resting on its bottom. */
export function fitIcon(
  reference: IconReference,
  area: Box,
  alignment: 'center' | 'bottom' = 'center',
): Box {
  const { bounds } = getIcon(reference);
  const scale = Math.min(area.width / bounds.width, area.height / bounds.height);
  const width = bounds.width * scale;
  const height = bounds.height * scale;
  const y = area.y + (area.height - height) * (alignment === 'bottom' ? 1 : 0.5);
  return { x: area.x + (area.width - width) / 2, y, width, height };
}

function drawBacking(context: Context, path: Path2D, color: string, borderWidth: number): void {
  context.fillStyle = color;
  context.strokeStyle = color;
  context.lineWidth = 2 * borderWidth;
  context.lineJoin = 'round';
  if (borderWidth > 0) context.stroke(path);
  for (const contour of path.toSVGString().split(/(?=M)/)) context.fill(new Path2D(contour));
}

/** Draws the icon as large as fits in `area`, centred. */
export function drawIcon(
  context: Context,
  reference: IconReference,
  area: Box,
  style: IconStyle,
): void {
  const { path, bounds, fillRule } = getIcon(reference);
  const scale = fitIcon(reference, area).width / bounds.width;
  const center = getCenter(area);
  const iconCenter = getCenter(bounds);
  drawIsolated(context, () => {
    context.translate(center.x, center.y);
    context.rotate(style.rotation ?? 0);
    context.scale(style.isMirrored ? -scale : scale, scale);
    context.translate(-iconCenter.x, -iconCenter.y);
    if (style.backing)
      drawBacking(context, path, style.backing.color, style.backing.borderWidth / scale);
    context.fillStyle = style.fill;
    context.fill(path, fillRule);
  });
}
