import { pickItem, pickNumber } from '../../random.js';
import { createRange, createSquare, getPolarPoint, type Point } from '../drawing/geometry.js';
import { drawIcon } from '../drawing/icons.js';
import {
  type Context,
  fillBox,
  fillCircle,
  fillEllipse,
  fillPolygon,
  fillSpike,
  strokePolyline,
} from '../drawing/shapes.js';
import {
  isClearOfSubject,
  type Profile,
  scatterPositions,
  type Stage,
  type StagePainter,
} from './stage.js';
import { getTerrainColor } from './terrain.js';

/** Draws one plant or building of the given height, standing on `base`. */
export type PropPainter = (
  context: Context,
  base: Point,
  height: number,
  color: string,
  stage: Stage,
) => void;

export const drawPine: PropPainter = (context, { x, y }, height, color) => {
  fillBox(
    context,
    { x: x - height * 0.025, y: y - height / 2, width: height * 0.05, height: height / 2 },
    color,
  );
  for (const tier of createRange(0, 4)) {
    fillSpike(
      context,
      { x, y: y - height * (0.1 + 0.16 * tier) },
      height * (0.44 - 0.07 * tier),
      height * (0.36 - 0.025 * tier),
      color,
    );
  }
};

export const drawBroadleafTree: PropPainter = (context, { x, y }, height, color, { random }) => {
  fillSpike(context, { x, y }, height * 0.11, height * 0.9, color);
  if (random() < 0.4) {
    fillEllipse(context, { x, y: y - height * 0.6, radius: height * 0.14 }, 3, color);
    return;
  }
  for (const [offsetX, offsetY] of [
    [0, 0.76],
    [-0.17, 0.52],
    [0.17, 0.54],
  ] as const) {
    fillCircle(
      context,
      { x: x + offsetX * height, y: y - offsetY * height, radius: height * 0.23 },
      color,
    );
  }
};

export const drawPalm: PropPainter = (context, base, height, color, { random }) => {
  const lean = pickNumber(random, -0.25, 0.25) * height;
  const trunk = createRange(0, 8).map((index) => ({
    x: base.x + lean * (index / 8) ** 2,
    y: base.y - (0.8 * height * index) / 8,
  }));
  strokePolyline(context, trunk, color, height * 0.035);
  const crown = trunk.at(-1)!;
  for (const angle of createRange(-3.5, 0.5, 0.55)) {
    const tip = getPolarPoint(crown, height * 0.36, angle + pickNumber(random, -0.1, 0.1));
    const middleX = (crown.x + tip.x) / 2;
    const middleY = (crown.y + tip.y) / 2;
    context.beginPath();
    context.moveTo(crown.x, crown.y);
    context.quadraticCurveTo(
      middleX + (tip.x - crown.x) * 0.25,
      middleY - height * 0.16,
      tip.x,
      tip.y + height * 0.08,
    );
    context.quadraticCurveTo(middleX, middleY - height * 0.03, crown.x, crown.y);
    context.fillStyle = color;
    context.fill();
  }
};

export const drawCactus: PropPainter = (context, { x, y }, height, color, { random }) => {
  strokePolyline(
    context,
    [
      { x, y },
      { x, y: y - height },
    ],
    color,
    height * 0.15,
  );
  for (const side of [-1, 1]) {
    const armY = y - height * pickNumber(random, 0.35, 0.6);
    const armX = x + side * height * 0.22;
    const arm = [
      { x, y: armY },
      { x: armX - side * height * 0.05, y: armY },
      { x: armX, y: armY - height * 0.05 },
      { x: armX, y: armY - height * 0.27 },
    ];
    strokePolyline(context, arm, color, height * 0.1);
  }
};

export const drawDeadTree: PropPainter = (context, base, height, color, { random }) => {
  const drawBranch = (
    start: Point,
    angle: number,
    length: number,
    remainingDepth: number,
  ): void => {
    const end = getPolarPoint(start, length, angle);
    strokePolyline(context, [start, end], color, (height * 0.008 * 1.55 ** remainingDepth) / 1.3);
    if (remainingDepth === 0) return;
    for (const side of [-1, 1]) {
      drawBranch(
        end,
        angle + side * pickNumber(random, 0.15, 0.7),
        length * pickNumber(random, 0.55, 0.8),
        remainingDepth - 1,
      );
    }
  };
  drawBranch(base, -Math.PI / 2, height * 0.34, 5);
};

export const drawKelp: PropPainter = (context, { x, y }, height, color, { random }) => {
  const phase = random() * 6;
  const createEdge = (side: number): Point[] =>
    createRange(0, 24).map((index) => ({
      x:
        x +
        13 * Math.sin(phase + (index * height) / 800) +
        side * 12 * Math.sin(0.4 + (index / 24) * (Math.PI - 0.4)),
      y: y - (height * index) / 24,
    }));
  fillPolygon(context, [...createEdge(-1), ...createEdge(1).reverse()], color);
};

export const drawFern: PropPainter = (context, base, height, color) => {
  for (const angle of createRange(-2.7, -0.4, 0.38)) {
    fillEllipse(
      context,
      { ...getPolarPoint(base, height / 2, angle), radius: height / 2 },
      0.15,
      color,
      angle,
    );
  }
};

interface PropRow {
  profile: Profile;
  /** 0 to 1 for a terrain colour; above 1, the foreground's colour. */
  nearness: number;
  height: number;
  spacing: number;
}

/** Scatters props along a profile. Near the main subject they are left out or kept low. */
export function drawPropRow(
  context: Context,
  stage: Stage,
  drawProp: PropPainter,
  row: PropRow,
): void {
  const isForeground = row.nearness > 1;
  const color = isForeground ? stage.palette.ink : getTerrainColor(stage, row.nearness);
  for (const x of scatterPositions(stage.random, row.spacing)) {
    const isClear = isClearOfSubject(stage, x, row.height * 0.25);
    if (!isClear && (isForeground || row.nearness > 0.5)) continue;
    const height = row.height * pickNumber(stage.random, 0.6, 1.15) * (isClear ? 1 : 0.55);
    drawProp(context, { x, y: row.profile(x) + 6 }, height, color, stage);
  }
}

export const drawGrass: StagePainter = (context, stage) => {
  const { random, palette, getGroundY } = stage;
  for (const x of scatterPositions(random, 5)) {
    const y = getGroundY(x) + 3;
    const height = pickNumber(random, 7, isClearOfSubject(stage, x) ? 30 : 16);
    fillPolygon(
      context,
      [
        { x: x - 2.5, y },
        { x: x + pickNumber(random, -7, 9), y: y - height },
        { x: x + 2.5, y },
      ],
      palette.ink,
    );
  }
};

export const drawWildflowers: StagePainter = (context, stage) => {
  const { random, palette, getGroundY } = stage;
  drawGrass(context, stage);
  for (const x of scatterPositions(random, 34).filter((position) =>
    isClearOfSubject(stage, position),
  )) {
    const blossom = {
      x: x + pickNumber(random, -8, 8),
      y: getGroundY(x) - pickNumber(random, 20, 52),
    };
    strokePolyline(context, [{ x, y: getGroundY(x) }, blossom], palette.ink, 2.5);
    fillCircle(
      context,
      { ...blossom, radius: pickNumber(random, 4, 7) },
      pickItem(random, [palette.light, ...palette.accents]),
    );
  }
};

export const drawFishSchool: StagePainter = (context, stage) => {
  const { random, ceilingY, horizonY } = stage;
  for (const x of scatterPositions(random, 55).filter((position) =>
    isClearOfSubject(stage, position, 40),
  )) {
    const area = createSquare(
      { x, y: pickNumber(random, ceilingY + 120, horizonY - 40) },
      pickNumber(random, 20, 42),
    );
    drawIcon(context, { iconName: 'clownfish' }, area, { fill: stage.palette.near });
  }
};
