import { pickItem, pickNumber, shuffleItems } from '../../random.js';
import { applyOpacity, mixColors } from '../drawing/color.js';
import { computeSmoothstep, createRange, createSquare, FRAME_WIDTH } from '../drawing/geometry.js';

import {
  createVerticalGradient,
  fillBox,
  fillCircle,
  fillEllipse,
  fillHalftone,
  fillPolygon,
  fillRays,
  fillStar,
  strokeCircle,
} from '../drawing/shapes.js';
import { drawStars } from '../landscape/sky.js';
import { isHovering } from '../scene/scene.js';
import {
  BOTTOM_TITLE_BOX,
  type Composition,
  COVER_BOX,
  drawSubject,
  fitSubject,
  hasSubject,
} from './composition.js';

/** A 1950s jazz sleeve: two inks printed out of register over a halftone. */
export const OVERPRINT: Composition = {
  name: 'overprint',
  weights: { happy: 1.5, dark: 2.5, absurd: 2, tender: 1.5, epic: 1.5, chill: 2.5 },
  isSuitable: hasSubject,
  draw(context, { random, palette, scene }) {
    const [baseColor, secondColor] = shuffleItems(random, palette.accents) as [string, string];
    const center = { x: pickItem(random, [452, 572]), y: 420 };
    const side = center.x > 512 ? -1 : 1;
    fillBox(context, COVER_BOX, baseColor);
    fillHalftone(context, COVER_BOX, 26, mixColors(baseColor, palette.ink, 0.3), ({ x, y }) =>
      computeSmoothstep(380, 1150, Math.hypot(x - center.x + side * 200, y - 200)),
    );
    fillCircle(context, { x: center.x + side * 50, y: center.y - 10, radius: 345 }, palette.light);
    const area = createSquare(center, 610);
    drawSubject(
      context,
      scene.subjects[0],
      { ...area, x: area.x + side * 20, y: area.y + 14 },
      { fill: secondColor, backing: { color: secondColor, borderWidth: 3 } },
    );
    const subjects = drawSubject(context, scene.subjects[0], area, { fill: palette.ink });
    fillBox(context, { ...COVER_BOX, y: 800 }, palette.ink);
    fillBox(context, { ...COVER_BOX, y: 800, height: 12 }, secondColor);
    return {
      subjects,
      titleBox: { ...BOTTOM_TITLE_BOX, x: 44 },
      titleColor: palette.light,
      titleAlignment: 'left',
    };
  },
};

/** A circus bill: the subject as a sticker on a rosette, in front of rays. */
export const SUNBURST: Composition = {
  name: 'sunburst',
  weights: { happy: 2.5, dark: 0.5, absurd: 2.5, tender: 0.3, epic: 2, chill: 0.3 },
  isSuitable: hasSubject,
  draw(context, { random, palette, scene }) {
    const [rayColor, rosetteColor, discColor] = shuffleItems(random, palette.accents) as [
      string,
      string,
      string,
    ];
    const center = { x: 512, y: 420 };
    fillBox(context, COVER_BOX, rayColor);
    fillRays(
      context,
      center,
      pickItem(random, [12, 16, 22]),
      mixColors(rayColor, palette.light, 0.4),
    );
    fillStar(
      context,
      { x: center.x + 10, y: center.y + 14, radius: 360 },
      28,
      0.9,
      applyOpacity(palette.ink, 0.35),
    );
    fillStar(context, { ...center, radius: 360 }, 28, 0.9, palette.ink);
    fillCircle(context, { ...center, radius: 304 }, rosetteColor);
    strokeCircle(context, { ...center, radius: 286 }, palette.light, 4);
    const backing = { color: palette.light, borderWidth: 13 };
    const subjects = [
      ...drawSubject(context, scene.subjects[0], createSquare(center, 440), {
        fill: palette.ink,
        backing,
        rotation: pickNumber(random, -0.08, 0.08),
      }),
      ...[
        { x: 130, y: 690 },
        { x: 894, y: 660 },
      ].flatMap((position, index) =>
        drawSubject(context, scene.subjects[index + 1], createSquare(position, 140), {
          fill: palette.ink,
          backing: { color: palette.light, borderWidth: 9 },
          rotation: index === 0 ? -0.2 : 0.2,
        }),
      ),
    ];
    const createBanner = (topY: number): { x: number; y: number }[] => [
      { x: 0, y: topY + 22 },
      { x: FRAME_WIDTH, y: topY - 22 },
      { x: FRAME_WIDTH, y: FRAME_WIDTH },
      { x: 0, y: FRAME_WIDTH },
    ];
    fillPolygon(context, createBanner(792), discColor);
    fillPolygon(context, createBanner(806), palette.ink);
    return { subjects, titleBox: { ...BOTTOM_TITLE_BOX, y: 832 }, titleColor: palette.light };
  },
};

/** A stage: the subject alone in a cone of light. */
export const SPOTLIGHT: Composition = {
  name: 'spotlight',
  weights: { happy: 0.5, dark: 3, absurd: 1.5, tender: 1.5, epic: 1, chill: 0.7 },
  isSuitable: (scene) => hasSubject(scene) && scene.subjects[0]?.scale !== 'large',
  draw(context, { random, palette, scene }) {
    const subject = scene.subjects[0]!;
    const beamColor = pickItem(random, palette.accents);
    const pool = { x: 512, y: 730, radius: 370 };
    const sourceX = pickItem(random, [290, 512, 734]);
    fillBox(
      context,
      COVER_BOX,
      createVerticalGradient(context, 0, 800, [
        mixColors(palette.ink, palette.near, 0.5),
        palette.ink,
      ]),
    );
    for (const x of createRange(0, FRAME_WIDTH, 64)) {
      fillBox(
        context,
        { x, y: 0, width: pickNumber(random, 14, 36), height: 690 },
        applyOpacity(palette.near, 0.2),
      );
    }
    const createBeam = (spread: number): { x: number; y: number }[] => [
      { x: sourceX - 90 * spread, y: 0 },
      { x: sourceX + 90 * spread, y: 0 },
      { x: pool.x + pool.radius * spread, y: pool.y },
      { x: pool.x - pool.radius * spread, y: pool.y },
    ];
    fillPolygon(
      context,
      createBeam(1.25),
      createVerticalGradient(context, 0, pool.y, [
        applyOpacity(beamColor, 0.35),
        applyOpacity(beamColor, 0),
      ]),
    );
    fillPolygon(
      context,
      createBeam(1),
      createVerticalGradient(context, 0, pool.y, [
        palette.light,
        mixColors(beamColor, palette.light, 0.3),
        beamColor,
      ]),
    );
    fillEllipse(context, pool, 0.19, palette.light);
    drawStars(context, random, { x: 250, y: 60, width: 520, height: 500 }, palette.light);

    const box = fitSubject(subject, {
      x: 302,
      y: isHovering(subject) ? 230 : 290,
      width: 420,
      height: 446,
    });
    fillEllipse(
      context,
      { x: pool.x, y: pool.y + 6, radius: box.width * 0.55 },
      0.11,
      mixColors(beamColor, palette.light, 0.25),
    );
    return {
      subjects: drawSubject(context, subject, box, { fill: palette.ink }),
      titleBox: BOTTOM_TITLE_BOX,
      titleColor: beamColor,
    };
  },
};
