import type { Mood } from '../../generator.js';
import { type Box, FRAME_WIDTH } from '../drawing/geometry.js';
import { drawIcon, fitIcon, type IconStyle } from '../drawing/icons.js';
import type { Context } from '../drawing/shapes.js';
import type { TextStyle } from '../drawing/text.js';
import type { ArtDirection } from '../landscape/stage.js';
import { isHovering, type Scene, type Subject } from '../scene/scene.js';

export const COVER_BOX: Box = { x: 0, y: 0, width: FRAME_WIDTH, height: FRAME_WIDTH };
/** The app fades out the bottom fifth of the artwork, so most compositions put the title there. */
export const BOTTOM_TITLE_BOX: Box = { x: 56, y: 826, width: 912, height: 172 };

export const TOP_TITLE_BOX: Box = { x: 56, y: 44, width: 912, height: 252 };

export interface DrawnSubject {
  subject: Subject;
  box: Box;
}

export interface CoverLayout {
  subjects: DrawnSubject[];
  /** An area of plain colour that holds no subject. */
  titleBox: Box;
  titleColor: string;
  titleAlignment?: TextStyle['horizontalAlignment'];
}

export interface Composition {
  name: string;
  /** The relative frequency, by mood. */
  weights: Record<Mood, number>;
  /** Whether it shows the scene's setting. */
  isScenic?: boolean;
  isSuitable(scene: Scene): boolean;
  /** Draws the artwork, without the title, over the whole of `COVER_BOX`. */
  draw(context: Context, direction: ArtDirection): CoverLayout;
}

export function hasSubject({ subjects }: Scene): boolean {
  return subjects.length > 0;
}

/** Draws `subject`, if there is one, centred in `area`. */
export function drawSubject(
  context: Context,
  subject: Subject | undefined,
  area: Box,
  style: IconStyle,
): DrawnSubject[] {
  if (subject === undefined) return [];
  drawIcon(context, subject, area, style);
  return [{ subject, box: fitIcon(subject, area) }];
}

/** Fits `subject` in `area`: on its bottom edge if the subject stands, and centred if it hovers. */
export function fitSubject(subject: Subject, area: Box): Box {
  return fitIcon(subject, area, isHovering(subject) ? 'center' : 'bottom');
}
