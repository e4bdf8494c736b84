import { pickItem, pickNumber } from '../../random.js';
import { applyOpacity, mixColors } from '../drawing/color.js';
import {
  type Box,
  computeSmoothstep,
  createRange,
  createSquare,
  FRAME_WIDTH,
} from '../drawing/geometry.js';
import {
  type Context,
  createGlow,
  createVerticalGradient,
  drawIsolated,
  fillBox,
  fillCircle,
  fillPolygon,
  fillRoundedBox,
  fillSpike,
  strokePolyline,
} from '../drawing/shapes.js';
import { LEFT_EDGE, RIGHT_EDGE, type Stage, type StagePainter } from './stage.js';
import { fillBelowProfile, getTerrainColor } from './terrain.js';
import type { PropPainter } from './vegetation.js';

const LIT_WINDOW_RATIOS = { day: 0.25, dusk: 0.4, night: 0.55 };

function drawWindows(
  context: Context,
  { random, palette, scene }: Stage,
  building: Box,
  nearness: number,
): void {
  const pitch = 13 + 9 * nearness;
  const columnCount = Math.floor(building.width / pitch) - 1;
  const leftX = building.x + (building.width - (columnCount - 0.55) * pitch) / 2;
  const color = applyOpacity(palette.light, 0.35 + 0.5 * nearness);
  for (const y of createRange(building.y + pitch, building.y + building.height, pitch * 1.25)) {
    for (const column of createRange(0, columnCount - 1)) {
      if (random() > LIT_WINDOW_RATIOS[scene.timeOfDay]) continue;
      fillBox(
        context,
        { x: leftX + column * pitch, y, width: pitch * 0.45, height: pitch * 0.6 },
        color,
      );
    }
  }
}

/** Draws a row of towers that dips behind the main subject. */
export function drawSkyline(
  context: Context,
  stage: Stage,
  nearness: number,
  maxHeight: number,
): void {
  const { random, palette, subjectX } = stage;
  const baseY = stage.groundY + 60;
  const color = getTerrainColor(stage, nearness);
  const fill = createVerticalGradient(context, stage.horizonY - 60, baseY, [
    color,
    mixColors(color, palette.sky[2], 0.35),
  ]);
  for (let x = LEFT_EDGE; x < RIGHT_EDGE;) {
    const width = pickNumber(random, 48, 92) * (1 + 0.3 * nearness);
    const centerX = x + width / 2;
    const height =
      maxHeight *
      pickNumber(random, 0.6, 1) *
      (0.4 + 0.6 * computeSmoothstep(140, 400, Math.abs(centerX - subjectX)));
    const building = { x, y: baseY - height, width: width + 1, height };
    fillBox(context, building, fill);
    const roof = pickItem(random, ['flat', 'stepped', 'spire']);
    if (roof !== 'flat')
      fillBox(
        context,
        { x: x + width * 0.22, y: building.y - 18, width: width * 0.56, height: 19 },
        fill,
      );
    if (roof === 'spire') fillSpike(context, { x: centerX, y: building.y - 17 }, 11, 56, fill);
    drawWindows(context, stage, building, nearness);
    x += width;
  }
  fillBelowProfile(context, stage, () => baseY - 1, fill);
}

export const drawCottage: PropPainter = (context, { x, y }, height, color, { random, palette }) => {
  const isSteeple = random() < 0.14;
  const width = height * (isSteeple ? 0.36 : 0.9);
  const wallHeight = height * (isSteeple ? 1.1 : 0.55);
  fillBox(context, { x: x - width / 2, y: y - wallHeight, width, height: wallHeight + 14 }, color);
  fillSpike(
    context,
    { x, y: y - wallHeight + 1 },
    width * 1.22,
    height * (isSteeple ? 0.8 : 0.45),
    color,
  );
  if (!isSteeple)
    fillBox(
      context,
      { x: x + width * 0.2, y: y - height, width: width * 0.13, height: height * 0.4 },
      color,
    );
  for (const offset of isSteeple ? [0] : [-0.22, 0.22]) {
    const pane = {
      x: x + offset * width - height * 0.07,
      y: y - wallHeight * 0.85,
      width: height * 0.14,
      height: height * 0.19,
    };
    fillBox(context, pane, palette.light);
  }
};

export const drawHeadstone: PropPainter = (context, { x, y }, height, color, { random }) => {
  drawIsolated(context, () => {
    context.translate(x, y + 4);
    context.rotate(pickNumber(random, -0.14, 0.14));
    const width = height * 0.6;
    if (random() < 0.6) {
      fillRoundedBox(
        context,
        { x: -width / 2, y: -height * 0.8, width, height },
        [width, width, 0, 0],
        color,
      );
      return;
    }
    fillBox(context, { x: -height * 0.08, y: -height, width: height * 0.16, height }, color);
    fillBox(context, { x: -width / 2, y: -height * 0.78, width, height: height * 0.16 }, color);
  });
};

export const drawStreetLamp: PropPainter = (context, { x, y }, height, color, { palette }) => {
  const bulb = { x, y: y - height, radius: 9 };
  const glow = { ...bulb, radius: 60 };
  fillCircle(context, glow, createGlow(context, glow, palette.light, 0.6));
  fillSpike(context, { x, y }, 11, height * 1.6, color);
  fillCircle(context, bulb, palette.light);
  fillSpike(context, { x, y: bulb.y - 5 }, 30, 14, color);
};

/** A pendant lamp and a pair of pictures, on the stretches of wall beside the window. */
export const drawWallDecor: StagePainter = (context, { backlight, palette, ceilingY }) => {
  const side = backlight.x > FRAME_WIDTH / 2 ? -1 : 1;
  const offset = backlight.radius + 165;
  const shade = { x: backlight.x + side * offset, y: ceilingY + 110, radius: 150 };
  fillCircle(context, shade, createGlow(context, shade, palette.light, 0.55));
  fillBox(context, { x: shade.x - 2, y: 0, width: 4, height: shade.y - 40 }, palette.ink);
  fillCircle(context, { ...shade, radius: 17 }, palette.light);
  fillRoundedBox(
    context,
    { x: shade.x - 54, y: shade.y - 54, width: 108, height: 54 },
    [54, 54, 0, 0],
    palette.ink,
  );
  palette.accents.slice(1).forEach((color, index) => {
    const center = {
      x: backlight.x - side * (offset + 16 * index),
      y: backlight.y - 20 + 116 * index,
    };
    fillBox(context, createSquare(center, 96), palette.ink);
    fillBox(context, createSquare(center, 82), palette.light);
    if (index === 0) fillCircle(context, { ...center, radius: 26 }, color);
    else fillSpike(context, { x: center.x, y: center.y + 26 }, 60, 52, color);
  });
};

function drawCurtain(context: Context, { palette }: Stage, window: Box, side: number): void {
  const edgeX = window.x + window.width / 2 + (side * window.width) / 2;
  const topY = window.y - 34;
  for (const fold of createRange(0, 3)) {
    const innerX = edgeX - side * (70 - 34 * fold);
    context.beginPath();
    context.moveTo(edgeX + side * 70, topY);
    context.lineTo(innerX, topY);
    context.quadraticCurveTo(
      innerX,
      topY + window.height * 0.5,
      edgeX + side * (20 + 11 * fold),
      topY + window.height * 0.7,
    );
    context.lineTo(edgeX + side * (18 * fold - 4), topY + window.height + 60);
    context.lineTo(edgeX + side * 70, topY + window.height + 60);
    context.fillStyle = mixColors(palette.accents[0], palette.ink, fold % 2 === 0 ? 0.1 : 0.28);
    context.fill();
  }
}

/** A papered wall with a tall curtained window in place of the sun. */
export const drawRoom: StagePainter = (context, stage) => {
  const { bounds, palette, backlight, groundY } = stage;
  const wallColor = mixColors(palette.near, palette.far, 0.25);
  fillBox(
    context,
    bounds,
    createVerticalGradient(context, 0, groundY, [
      mixColors(wallColor, palette.ink, 0.45),
      wallColor,
      mixColors(wallColor, palette.far, 0.5),
    ]),
  );
  for (const x of createRange(LEFT_EDGE, RIGHT_EDGE, 56))
    fillBox(context, { ...bounds, x, width: 22 }, applyOpacity(palette.light, 0.06));
  fillBox(context, { ...bounds, y: groundY - 44, height: 8 }, applyOpacity(palette.light, 0.25));
  const glow = { ...backlight, radius: backlight.radius * 2.4 };
  fillCircle(context, glow, createGlow(context, glow, palette.light, 0.5));

  const topY = groundY - 2.2 * backlight.radius - 40;
  const window = {
    x: backlight.x - backlight.radius,
    y: topY,
    width: 2 * backlight.radius,
    height: groundY - 70 - topY,
  };
  const frameColor = mixColors(palette.far, palette.light, 0.35);
  fillBox(
    context,
    window,
    createVerticalGradient(context, topY, groundY, [
      mixColors(palette.sky[1], palette.light, 0.45),
      mixColors(palette.sky[2], palette.light, 0.6),
      palette.light,
    ]),
  );
  fillCircle(
    context,
    { x: window.x + window.width * 0.72, y: topY + window.height * 0.17, radius: 40 },
    palette.light,
  );
  for (const ratio of [0, 1 / 3, 2 / 3, 1]) {
    fillBox(context, { ...window, x: window.x + ratio * window.width - 4, width: 8 }, frameColor);
    fillBox(context, { ...window, y: window.y + ratio * window.height - 4, height: 8 }, frameColor);
  }
  for (const side of [-1, 1]) drawCurtain(context, stage, window, side);
  strokePolyline(
    context,
    [
      { x: window.x - 95, y: topY - 34 },
      { x: window.x + window.width + 95, y: topY - 34 },
    ],
    palette.ink,
    12,
  );
};

/** The window's light on the floor. */
export const drawFloorLight: StagePainter = (context, { backlight, groundY, palette }) => {
  const { x, radius } = backlight;
  const bottomY = groundY + 130;
  const patch = [
    { x: x - radius, y: groundY },
    { x: x + radius, y: groundY },
    { x: x + radius * 1.7, y: bottomY },
    { x: x - radius * 1.7, y: bottomY },
  ];
  fillPolygon(
    context,
    patch,
    createVerticalGradient(context, groundY, bottomY, [
      applyOpacity(palette.far, 0.4),
      applyOpacity(palette.far, 0),
    ]),
  );
};
