import { pickItem } from '../../random.js';
import { applyOpacity } from '../drawing/color.js';
import { createRange, FRAME_WIDTH } from '../drawing/geometry.js';

import { getPaperColor } from '../drawing/palettes.js';
import {
  createGlow,
  createVerticalGradient,
  drawIsolated,
  fillBox,
  fillCircle,
  fillPolygon,
} from '../drawing/shapes.js';
import { drawStars } from '../landscape/sky.js';
import { isHovering } from '../scene/scene.js';
import {
  BOTTOM_TITLE_BOX,
  type Composition,
  COVER_BOX,
  drawSubject,
  fitSubject,
} from './composition.js';

/** A 1970s sleeve: a rainbow of bands that arches over the subject. */
export const RAINBOW: Composition = {
  name: 'rainbow',
  weights: { happy: 2, dark: 0.4, absurd: 1.2, tender: 1.5, epic: 0.7, chill: 2.5 },
  isSuitable: () => true,
  draw(context, { random, palette, scene }) {
    const isOnPaper = scene.timeOfDay === 'day';
    const backgroundColor = isOnPaper ? getPaperColor(palette) : palette.ink;
    const bandColors = [
      palette.sky[2],
      palette.accents[1],
      palette.accents[0],
      palette.accents[2],
      palette.near,
    ];
    const disc = { x: 512, y: 430, radius: 262 };
    const bandWidth = 40;
    const side = pickItem(random, [-1, 1]);
    fillBox(context, COVER_BOX, backgroundColor);
    drawIsolated(context, () => {
      context.beginPath();
      context.rect(0, 0, FRAME_WIDTH, 812);
      context.clip();
      context.translate(disc.x, disc.y);
      context.scale(side, 1);
      context.lineWidth = bandWidth + 1;
      context.lineCap = 'butt';
      bandColors.forEach((color, index) => {
        const radius = disc.radius + bandWidth * (index + 0.5);
        context.beginPath();
        context.moveTo(-radius, FRAME_WIDTH);
        context.arc(0, 0, radius, Math.PI, 0);
        context.lineTo(radius, FRAME_WIDTH);
        context.strokeStyle = color;
        context.stroke();
      });
    });
    fillBox(
      context,
      { x: disc.x - disc.radius, y: disc.y, width: 2 * disc.radius, height: 382 },
      palette.light,
    );
    fillCircle(context, disc, palette.light);
    fillBox(context, { ...COVER_BOX, y: 790 }, palette.ink);
    const subject = scene.subjects[0];
    if (subject === undefined) {
      fillCircle(context, { ...disc, y: 520, radius: 170 }, palette.accents[0]);
      for (const index of createRange(0, 5))
        fillBox(
          context,
          {
            x: disc.x - disc.radius,
            y: 560 + 40 * index,
            width: 2 * disc.radius,
            height: 12 + 4 * index,
          },
          palette.near,
        );
    }
    const area = { x: 292, y: 270, width: 440, height: 522 };
    const subjects = drawSubject(context, subject, subject ? fitSubject(subject, area) : area, {
      fill: palette.ink,
    });
    return {
      subjects,
      titleBox: { ...BOTTOM_TITLE_BOX, y: 816, height: 184 },
      titleColor: palette.accents[0],
    };
  },
};

/** A 1980s sleeve: a banded sun over a perspective grid. */
export const NEON_GRID: Composition = {
  name: 'neonGrid',
  weights: { happy: 0.6, dark: 1.2, absurd: 2, tender: 0.2, epic: 1.5, chill: 1.5 },
  isSuitable: (scene) => scene.timeOfDay !== 'day',
  draw(context, { random, palette, scene }) {
    const subject = scene.subjects[0];
    const horizonY = 660;
    const sun = { x: 512, y: 400, radius: 310 };
    const [neonColor, sunColor] = palette.accents;
    const sky = createVerticalGradient(context, 0, horizonY, [
      palette.ink,
      palette.sky[0],
      palette.sky[1],
    ]);
    fillBox(context, COVER_BOX, sky);
    drawStars(context, random, { ...COVER_BOX, height: 520 }, palette.light);
    fillBox(context, COVER_BOX, createGlow(context, { ...sun, radius: 620 }, sunColor, 0.6));
    drawIsolated(context, () => {
      context.beginPath();
      context.rect(0, 0, FRAME_WIDTH, 430);
      for (const index of createRange(0, 5))
        context.rect(0, 436 + index * 40, FRAME_WIDTH, 33 - 3.5 * index);
      context.clip();
      fillCircle(
        context,
        sun,
        createVerticalGradient(context, sun.y - sun.radius, horizonY, [
          palette.light,
          neonColor,
          sunColor,
        ]),
      );
    });
    fillBox(
      context,
      { ...COVER_BOX, y: horizonY },
      createVerticalGradient(context, horizonY, 840, [palette.near, palette.ink]),
    );
    const gridFill = createVerticalGradient(context, horizonY, 850, [
      neonColor,
      applyOpacity(neonColor, 0),
    ]);
    for (const index of createRange(0, 7))
      fillBox(context, { ...COVER_BOX, y: horizonY + 3.6 * index * index, height: 3 }, gridFill);
    for (const index of createRange(-12, 12)) {
      const farX = 512 + index * 46;
      const nearX = 512 + index * 210;
      fillPolygon(
        context,
        [
          { x: farX - 1, y: horizonY },
          { x: farX + 1, y: horizonY },
          { x: nearX + 4, y: 850 },
          { x: nearX - 4, y: 850 },
        ],
        gridFill,
      );
    }
    const area = { x: 282, y: subject && isHovering(subject) ? 180 : 260, width: 460, height: 460 };
    const style = { fill: palette.ink, backing: { color: palette.light, borderWidth: 4 } };
    const subjects = drawSubject(
      context,
      subject,
      subject ? fitSubject(subject, area) : area,
      style,
    );
    return { subjects, titleBox: BOTTOM_TITLE_BOX, titleColor: palette.light };
  },
};
