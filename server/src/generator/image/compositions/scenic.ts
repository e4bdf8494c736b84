import { pickItem, pickNumber } from '../../random.js';
import { applyOpacity, mixColors, selectContrastingColor } from '../drawing/color.js';
import { type Box, FRAME_WIDTH } from '../drawing/geometry.js';
import { getPaperColor } from '../drawing/palettes.js';
import { createVerticalGradient, fillBox, fillStar } from '../drawing/shapes.js';
import { drawLandscape } from '../landscape/landscape.js';
import { SETTING_RECIPES } from '../landscape/settings.js';
import { isHovering } from '../scene/scene.js';
import {
  BOTTOM_TITLE_BOX,
  type Composition,
  COVER_BOX,
  hasSubject,
  TOP_TITLE_BOX,
} from './composition.js';

/** A full-bleed landscape with the title on the ground. */
export const HORIZON: Composition = {
  name: 'horizon',
  isScenic: true,
  weights: { happy: 6, dark: 6, absurd: 5, tender: 6, epic: 7, chill: 6 },
  isSuitable: hasSubject,
  draw(context, direction) {
    const { random, palette, scene } = direction;
    const isGroundFlat = SETTING_RECIPES[scene.setting].moundHeight === 0;
    const subjects = drawLandscape(context, direction, {
      height: FRAME_WIDTH,
      horizonY: 630,
      groundY: isGroundFlat ? 790 : 748,
      subjectX: pickItem(random, [420, 512, 512, 604]),
      subjectSize: pickNumber(random, 420, 470),
      ceilingY: 70,
    });
    return {
      subjects,
      titleBox: { ...BOTTOM_TITLE_BOX, y: 840, height: 164 },
      titleColor: palette.light,
    };
  },
};

const SCRIM_HEIGHT = 440;
const SCRIM_OPACITIES = [0.35, 0.35, 0.25, 0];

/** A film poster: a low horizon, and the title in the sky. */
export const VISTA: Composition = {
  name: 'vista',
  isScenic: true,
  weights: { happy: 2, dark: 3, absurd: 1.5, tender: 3, epic: 3, chill: 3 },
  isSuitable: (scene) =>
    scene.subjects[0] !== undefined &&
    !isHovering(scene.subjects[0]) &&
    SETTING_RECIPES[scene.setting].hasOpenSky,
  draw(context, direction) {
    const { random, palette } = direction;
    const subjects = drawLandscape(context, direction, {
      height: FRAME_WIDTH,
      horizonY: 730,
      groundY: 836,
      subjectX: pickItem(random, [370, 512, 654]),
      subjectSize: 410,
      ceilingY: 330,
    });
    const skyColor = mixColors(palette.sky[0], palette.sky[1], 0.4);
    const titleColor = selectContrastingColor(skyColor, [palette.light, palette.ink]);
    // Clouds and sunbeams pass behind the title, so a scrim keeps its contrast.
    const scrimColor = titleColor === palette.light ? palette.ink : palette.light;
    const scrimColors = SCRIM_OPACITIES.map((opacity) => applyOpacity(scrimColor, opacity));
    fillBox(
      context,
      { ...COVER_BOX, height: SCRIM_HEIGHT },
      createVerticalGradient(context, 0, SCRIM_HEIGHT, scrimColors),
    );
    return { subjects, titleBox: TOP_TITLE_BOX, titleColor };
  },
};

const WINDOW_SHAPES: readonly { box: Box; radii: number[] }[] = [
  { box: { x: 132, y: 60, width: 760, height: 750 }, radii: [380, 380, 0, 0] },
  { box: { x: 132, y: 52, width: 760, height: 760 }, radii: [380] },
  { box: { x: 60, y: 60, width: 904, height: 750 }, radii: [22] },
];

/** The landscape seen through an arch, a porthole or a frame. */
export const WINDOW: Composition = {
  name: 'window',
  isScenic: true,
  weights: { happy: 2, dark: 2, absurd: 1.5, tender: 4, epic: 2, chill: 3 },
  isSuitable: () => true,
  draw(context, direction) {
    const { random, palette } = direction;
    const { box, radii } = pickItem(random, WINDOW_SHAPES);
    const paperColor = pickItem(random, [
      getPaperColor(palette),
      mixColors(palette.accents[0], palette.light, 0.15),
    ]);
    fillBox(context, COVER_BOX, paperColor);
    context.beginPath();
    context.roundRect(
      box.x - 14,
      box.y - 14,
      box.width + 28,
      box.height + 28,
      radii.map((radius) => radius && radius + 14),
    );
    context.strokeStyle = applyOpacity(palette.ink, 0.8);
    context.lineWidth = 3;
    context.stroke();
    if (box.x > 100) {
      for (const x of [92, FRAME_WIDTH - 92])
        fillStar(context, { x, y: 96, radius: 32 }, 4, 0.24, palette.ink);
    }

    const scale = box.width / FRAME_WIDTH;
    const height = box.height / scale;
    context.save();
    context.beginPath();
    context.roundRect(box.x, box.y, box.width, box.height, radii);
    context.clip();
    context.translate(box.x, box.y);
    context.scale(scale, scale);
    const isRound = radii.length === 1 && box.width === box.height;
    const groundY = height * (isRound ? 0.77 : 0.85);
    const scene = isRound
      ? { ...direction.scene, subjects: direction.scene.subjects.slice(0, 1) }
      : direction.scene;
    const subjects = drawLandscape(
      context,
      { ...direction, scene },
      {
        height,
        horizonY: groundY - 125,
        groundY,
        subjectX: FRAME_WIDTH / 2,
        subjectSize: height * 0.52,
        ceilingY: 200,
      },
    );
    context.restore();
    return {
      subjects: subjects.map(({ subject, box: { x, y, width, height: boxHeight } }) => ({
        subject,
        box: {
          x: box.x + x * scale,
          y: box.y + y * scale,
          width: width * scale,
          height: boxHeight * scale,
        },
      })),
      titleBox: { ...BOTTOM_TITLE_BOX, y: 840, height: 164 },
      titleColor: palette.ink,
    };
  },
};
