import { pickItem, pickNumber } from '../../random.js';
import { applyOpacity, mixColors } from '../drawing/color.js';
import { type Box, createSquare, FRAME_WIDTH } from '../drawing/geometry.js';
import { drawIcon, fitIcon } from '../drawing/icons.js';
import { type Context, drawIsolated } from '../drawing/shapes.js';
import type { Scale, Subject } from '../scene/scene.js';
import { getSubject } from '../scene/subjects.js';
import type { Layer, Stage } from './stage.js';

/** A subject at its position in a landscape. */
export interface PlacedSubject {
  subject: Subject;
  box: Box;
  support: 'ground' | 'water' | 'none';
  isMirrored: boolean;
  /** Outlined with light, to part it from the scenery that it overlaps. */
  hasRimLight?: boolean;
}

const MAIN_SIZE_RATIOS: Record<Scale, number> = { small: 0.8, medium: 0.94, large: 1 };
const HOVERING_SIZE_RATIO = 0.84;
const SUPPORTING_SIZE_RATIOS: Record<Scale, number> = { small: 0.23, medium: 0.35, large: 0.44 };
/** How far a subject sinks into the ground, so that no gap shows on a slope. */
const FOOTING_DEPTH = 3;
/** The part of a floating subject's height that is under water. */
const DRAFT_RATIO = 0.06;
const RIM_LIGHT_WIDTH = 2;
/** How a standing and a hovering subject react to a musical accent. */
const PULSE_STRETCH = 0.03;
const PULSE_LIFT = 5;
const SLOT_MARGIN = 26;
const MIN_SLOT_WIDTH = 110;

function placeOnGround(stage: Stage, subject: Subject, x: number, size: number): Box {
  const box = fitIcon(subject, createSquare({ x, y: 0 }, size));
  const footingY = Math.max(
    ...[-0.35, 0, 0.35].map((offset) => stage.getGroundY(x + offset * box.width)),
  );
  return { ...box, y: footingY + FOOTING_DEPTH - box.height };
}

function placeOnWater(subject: Subject, x: number, waterlineY: number, size: number): Box {
  const box = fitIcon(subject, createSquare({ x, y: 0 }, size));
  return { ...box, y: waterlineY - box.height * (1 - DRAFT_RATIO) };
}

function placeMainSubject(stage: Stage, subject: Subject): PlacedSubject {
  const { subjectX, subjectSize, groundY, backlight } = stage;
  const size = subjectSize * MAIN_SIZE_RATIOS[subject.scale];
  const common = { subject, isMirrored: false };
  if (subject.placement === 'ground')
    return { ...common, box: placeOnGround(stage, subject, subjectX, size), support: 'ground' };
  if (subject.placement === 'water')
    return { ...common, box: placeOnWater(subject, subjectX, groundY, size), support: 'water' };
  return {
    ...common,
    box: fitIcon(subject, createSquare(backlight, subjectSize * HOVERING_SIZE_RATIO)),
    support: 'none',
  };
}

/** Returns the free spans to the left and right of the main subject, the wider first. */
function findSlots({ subjectX, subjectSize }: Stage): { x: number; width: number }[] {
  const spans = [
    [SLOT_MARGIN, subjectX - subjectSize / 2 - SLOT_MARGIN],
    [subjectX + subjectSize / 2 + SLOT_MARGIN, FRAME_WIDTH - SLOT_MARGIN],
  ] as const;
  return spans
    .map(([left, right]) => ({ x: (left + right) / 2, width: right - left }))
    .filter(({ width }) => width >= MIN_SLOT_WIDTH)
    .sort((first, second) => second.width - first.width);
}

/**
 * Returns `undefined` for a subject that needs water in a setting without any, and for an emblem,
 * which at this size looks like an interface icon.
 */
function placeSupportingSubject(
  stage: Stage,
  subject: Subject,
  slot: { x: number; width: number },
): PlacedSubject | undefined {
  const { scene, random, horizonY, ceilingY } = stage;
  const size = Math.min(slot.width, stage.subjectSize * SUPPORTING_SIZE_RATIOS[subject.scale]);
  const common = { subject, isMirrored: slot.x > stage.subjectX };
  const isAquatic = subject.placement === 'water' || subject.placement === 'underwater';
  if (subject.placement === 'ground')
    return { ...common, box: placeOnGround(stage, subject, slot.x, size), support: 'ground' };
  if (isAquatic && scene.setting === 'sea')
    return {
      ...common,
      box: placeOnWater(subject, slot.x, horizonY + 44, size * 0.8),
      support: 'water',
    };
  if (isAquatic && scene.setting !== 'underwater') return undefined;
  if (subject.placement === 'emblem') return undefined;

  const hoverSize = size * 0.85;
  const y = Math.max(ceilingY + hoverSize, stage.backlight.y - pickNumber(random, 170, 250));
  return {
    subject,
    isMirrored: false,
    box: fitIcon(subject, createSquare({ x: slot.x, y }, hoverSize)),
    support: 'none',
  };
}

/** Positions the main subject and as many others as fit beside it. */
export function placeSubjects(stage: Stage): PlacedSubject[] {
  const [mainSubject, ...otherSubjects] = stage.scene.subjects;
  if (mainSubject === undefined) return [];
  const placedSubjects = [placeMainSubject(stage, mainSubject)];
  const slots = findSlots(stage);
  for (const subject of otherSubjects) {
    const placed = slots[0] && placeSupportingSubject(stage, subject, slots[0]);
    if (placed === undefined) continue;
    placedSubjects.push({ ...placed, hasRimLight: true });
    slots.shift();
  }
  return placedSubjects;
}

/** A small figure below a hovering main subject, which gives it scale. */
export function placeOnlooker(stage: Stage, placedSubjects: PlacedSubject[]): PlacedSubject[] {
  const isAlone = placedSubjects.every(({ support }) => support === 'none');
  if (!isAlone || stage.scene.setting === 'underwater') return [];
  const subject = getSubject(
    stage.scene.setting === 'space' ? 'astronaut' : pickItem(stage.random, ['man', 'woman']),
  );
  const box = placeOnGround(
    stage,
    subject,
    stage.subjectX - stage.subjectSize * 0.5,
    stage.subjectSize * 0.27,
  );
  return [{ subject, box, support: 'ground', isMirrored: false, hasRimLight: true }];
}

function drawReflection(
  context: Context,
  { subject, box, isMirrored }: PlacedSubject,
  color: string,
): void {
  const waterlineY = box.y + box.height;
  drawIsolated(context, () => {
    context.translate(0, waterlineY);
    context.scale(1, -0.35);
    drawIcon(
      context,
      subject,
      { ...box, y: -box.height },
      { fill: applyOpacity(color, 0.3), isMirrored },
    );
  });
}

function drawPlacedSubject(
  context: Context,
  { palette }: Stage,
  placed: PlacedSubject,
  phase: number,
  pulse: number,
): void {
  const { subject, box, support, isMirrored } = placed;
  const swell = Math.sin(phase);
  const backing = {
    color: mixColors(palette.light, palette.far, placed.hasRimLight ? 0.3 : 0),
    borderWidth: placed.hasRimLight ? RIM_LIGHT_WIDTH : 0,
  };
  const style = { fill: palette.ink, isMirrored, backing };
  if (support === 'ground') {
    const stretch = subject.scale === 'large' ? 0 : PULSE_STRETCH * pulse;
    drawIsolated(context, () => {
      context.translate(box.x, box.y + box.height);
      context.transform(1, 0, subject.scale === 'large' ? 0 : 0.025 * swell, 1 + stretch, 0, 0);
      drawIcon(context, subject, { ...box, x: 0, y: -box.height }, style);
    });
    return;
  }
  const movedBox = {
    ...box,
    y: box.y + swell * (support === 'water' ? 4 : 12) - PULSE_LIFT * pulse,
  };
  if (support === 'water') drawReflection(context, placed, palette.ink);
  drawIcon(context, subject, movedBox, {
    ...style,
    rotation: 0.04 * Math.sin(0.7 * phase),
  });
}

/** At time 0 every subject is at rest in its box; then each sways at its own rate. */
export function createCastLayer(stage: Stage, placedSubjects: PlacedSubject[]): Layer {
  return {
    depth: 1,
    isAnimated: true,
    draw(context, timeSec, pulse) {
      placedSubjects.forEach((placed, index) =>
        drawPlacedSubject(context, stage, placed, timeSec * (1.7 + 0.4 * index), pulse),
      );
    },
  };
}
