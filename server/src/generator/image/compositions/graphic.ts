import { createCanvas } from '@napi-rs/canvas';
import { pickItem, shuffleItems } from '../../random.js';
import { applyOpacity, mixColors } from '../drawing/color.js';
import { createRange, createSquare, FRAME_WIDTH } from '../drawing/geometry.js';
import { drawIcon, fitIcon, getAspectRatio } from '../drawing/icons.js';
import { getPaperColor } from '../drawing/palettes.js';
import { createGlow, fillBox, fillCircle, strokeCircle } from '../drawing/shapes.js';
import { createLandscape } from '../landscape/landscape.js';
import { SETTING_RECIPES } from '../landscape/settings.js';
import { drawStars } from '../landscape/sky.js';
import {
  BOTTOM_TITLE_BOX,
  type Composition,
  COVER_BOX,
  drawSubject,
  hasSubject,
  TOP_TITLE_BOX,
} from './composition.js';

/** The copies of a wider subject overlap it too much to be recognised. */
const MAX_ECHO_ASPECT_RATIO = 1.1;
/** A narrower subject shows too little of the landscape. */
const MIN_EXPOSURE_ASPECT_RATIO = 0.6;

/** A Swiss poster: a pale subject casts a long shadow across a flat colour. */
export const LONG_SHADOW: Composition = {
  name: 'longShadow',
  weights: { happy: 2, dark: 2, absurd: 2, tender: 1, epic: 2, chill: 1.5 },
  isSuitable: hasSubject,
  draw(context, { random, palette, scene }) {
    const subject = scene.subjects[0]!;
    const baseColor = pickItem(random, palette.accents);
    const direction = pickItem(random, [-1, 1]);
    const area = createSquare({ x: 512 - direction * 40, y: 590 }, 540);
    fillBox(context, COVER_BOX, baseColor);
    const sun = { x: area.x + area.width / 2, y: area.y + area.height / 2 };
    for (const index of createRange(0, 3))
      fillCircle(
        context,
        { ...sun, radius: 380 + 130 * index },
        applyOpacity(getPaperColor(palette), 0.12),
      );
    for (const distance of createRange(0, 720, 2)) {
      drawIcon(
        context,
        subject,
        { ...area, x: area.x + direction * distance, y: area.y + distance },
        { fill: palette.ink },
      );
    }
    const subjects = drawSubject(context, subject, area, {
      fill: palette.light,
      backing: { color: palette.ink, borderWidth: 9 },
    });
    return { subjects, titleBox: TOP_TITLE_BOX, titleColor: palette.ink, titleAlignment: 'left' };
  },
};

/** The subject printed three times, in overlapping inks. */
export const ECHO: Composition = {
  name: 'echo',
  weights: { happy: 1.5, dark: 1.5, absurd: 2, tender: 1.5, epic: 0.7, chill: 2 },
  isSuitable: (scene) =>
    hasSubject(scene) && getAspectRatio(scene.subjects[0]!) <= MAX_ECHO_ASPECT_RATIO,
  draw(context, { random, palette, scene }) {
    const subject = scene.subjects[0]!;
    const isDark = scene.timeOfDay === 'night';
    const area = createSquare({ x: 512, y: 600 }, 560);
    fillBox(context, COVER_BOX, isDark ? palette.ink : getPaperColor(palette));
    const colors = shuffleItems(random, palette.accents);
    colors.forEach((color, index) =>
      fillBox(context, { ...COVER_BOX, y: 928 + 32 * index }, color),
    );
    // Solid silhouettes, because the copies' details would interleave with the subject's.
    [-190, 190].forEach((offset, index) => {
      const color = colors[index]!;
      drawIcon(
        context,
        subject,
        { ...area, x: area.x + offset },
        { fill: color, backing: { color, borderWidth: 4 } },
      );
    });
    const [fill, borderColor] = isDark
      ? [palette.light, palette.ink]
      : [palette.ink, palette.light];
    const subjects = drawSubject(context, subject, area, {
      fill,
      backing: { color: borderColor, borderWidth: 8 },
    });
    return { subjects, titleBox: TOP_TITLE_BOX, titleColor: fill };
  },
};

/** A double exposure: the story's landscape seen through its subject. */
export const DOUBLE_EXPOSURE: Composition = {
  name: 'doubleExposure',
  weights: { happy: 1, dark: 1.5, absurd: 1, tender: 2, epic: 2.5, chill: 2 },
  isSuitable: (scene) =>
    hasSubject(scene) &&
    getAspectRatio(scene.subjects[0]!) >= MIN_EXPOSURE_ASPECT_RATIO &&
    SETTING_RECIPES[scene.setting].hasOpenSky,
  draw(context, direction) {
    const { random, palette, scene } = direction;
    const subject = scene.subjects[0]!;
    const box = fitIcon(subject, { x: 112, y: 80, width: 800, height: 720 });
    fillBox(context, COVER_BOX, palette.ink);
    fillBox(
      context,
      COVER_BOX,
      createGlow(context, { x: 512, y: 420, radius: 640 }, palette.near, 0.5),
    );
    drawStars(context, random, { ...COVER_BOX, height: 780 }, palette.far);

    strokeCircle(context, { x: 512, y: 440, radius: 340 }, palette.accents[0], 3);

    const exposure = createCanvas(FRAME_WIDTH, FRAME_WIDTH).getContext('2d');
    const horizonY = box.y + box.height * 0.68;
    const brightPalette = {
      ...palette,
      sky: [
        palette.accents[0],
        mixColors(palette.accents[0], palette.sky[2], 0.6),
        palette.light,
      ] as const,
      ink: palette.near,
    };
    const { layers } = createLandscape(
      { random, palette: brightPalette, scene: { ...scene, subjects: [] } },
      {
        height: FRAME_WIDTH,
        horizonY,
        groundY: box.y + box.height + 60,
        subjectX: 512,
        subjectSize: 120,
        ceilingY: box.y,
      },
    );
    for (const layer of layers) layer.draw(exposure, 0, 0);
    const mask = createCanvas(FRAME_WIDTH, FRAME_WIDTH).getContext('2d');
    drawIcon(mask, subject, box, { fill: palette.light });
    mask.globalCompositeOperation = 'source-in';
    mask.drawImage(exposure.canvas, 0, 0);
    drawIcon(context, subject, box, {
      fill: palette.light,
      backing: { color: palette.ink, borderWidth: 0 },
    });
    context.drawImage(mask.canvas, 0, 0);
    return { subjects: [{ subject, box }], titleBox: BOTTOM_TITLE_BOX, titleColor: palette.light };
  },
};
