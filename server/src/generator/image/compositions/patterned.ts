import { createNoise2D } from 'simplex-noise';
import { pickItem, pickNumber, type RandomSource, shuffleItems } from '../../random.js';
import { applyOpacity, mixColors } from '../drawing/color.js';
import {
  type Box,
  computeSmoothstep,
  createRange,
  createSquare,
  FRAME_WIDTH,
  getCenter,
} from '../drawing/geometry.js';
import { drawIcon } from '../drawing/icons.js';
import { getPaperColor } from '../drawing/palettes.js';
import {
  type Context,
  drawIsolated,
  fillBox,
  fillCircle,
  fillHalftone,
  fillPolygon,
  fillRoundedBox,
  fillStar,
  strokeCircle,
  strokePolyline,
} from '../drawing/shapes.js';
import { createBlobOutline } from '../landscape/enclosures.js';
import { drawStars } from '../landscape/sky.js';
import {
  BOTTOM_TITLE_BOX,
  type Composition,
  COVER_BOX,
  drawSubject,
  hasSubject,
} from './composition.js';

/** Pop art: the subjects repeated in panels of clashing colours. */
export const POP_GRID: Composition = {
  name: 'popGrid',
  weights: { happy: 1.5, dark: 0.5, absurd: 2.5, tender: 0.5, epic: 0.2, chill: 0.7 },
  isSuitable: hasSubject,
  draw(context, { random, palette, scene }) {
    const colors = shuffleItems(random, [...palette.accents, getPaperColor(palette)]);
    const panelHeight = 408;
    const subjects = colors.flatMap((color, index) => {
      const panel = {
        x: (index % 2) * 512,
        y: Math.floor(index / 2) * panelHeight,
        width: 512,
        height: panelHeight,
      };
      const subject = scene.subjects[index === 0 || index === 3 ? 0 : index] ?? scene.subjects[0];
      fillBox(context, panel, color);
      drawIsolated(context, () => {
        context.beginPath();
        context.rect(panel.x, panel.y, panel.width, panel.height);
        context.clip();
        fillHalftone(
          context,
          panel,
          24,
          mixColors(color, palette.ink, 0.16),
          ({ y }) => (y - panel.y) / panelHeight,
        );
      });
      const backing = { color: colors[(index + 1) % colors.length]!, borderWidth: 12 };
      return drawSubject(context, subject, createSquare(getCenter(panel), 306), {
        fill: palette.ink,
        backing,
        isMirrored: index === 3,
      });
    });
    fillBox(context, { ...COVER_BOX, y: 2 * panelHeight }, palette.ink);
    return { subjects, titleBox: { ...BOTTOM_TITLE_BOX, y: 834 }, titleColor: palette.light };
  },
};

/** Layers of cut paper that recede to the subject. */
export const PAPER_CUT: Composition = {
  name: 'paperCut',
  weights: { happy: 1.2, dark: 2, absurd: 1.5, tender: 2.5, epic: 1.5, chill: 2 },
  isSuitable: () => true,
  draw(context, { random, palette, scene }) {
    const center = { x: 512, y: 410 };
    const middleColor = pickItem(random, [palette.far, palette.accents[0]]);
    const colors = [
      mixColors(palette.ink, palette.near, 0.5),
      palette.near,
      mixColors(palette.near, middleColor, 0.5),
      middleColor,
      mixColors(middleColor, palette.light, 0.5),
      palette.light,
    ];
    fillBox(context, COVER_BOX, palette.ink);
    colors.forEach((color, index) => {
      const outline = createBlobOutline(
        random,
        { ...center, radius: 570 - 60 * index },
        0.075,
        0.85,
        180,
      ).map(({ x, y }) => ({
        x,
        y: y > center.y ? center.y + (y - center.y) * (0.68 + 0.055 * index) : y,
      }));
      drawIsolated(context, () => {
        fillPolygon(context, outline, color);
        context.clip();
        const shadowOutline = [...outline, outline[0]!].map(({ x, y }) => ({ x, y: y + 7 }));
        for (const lineWidth of [14, 26, 40])
          strokePolyline(context, shadowOutline, applyOpacity(palette.ink, 0.09), lineWidth);
      });
    });
    const subjects = drawSubject(context, scene.subjects[0], createSquare(center, 370), {
      fill: palette.ink,
    });
    if (subjects.length === 0)
      drawIcon(context, { iconName: 'crescent' }, createSquare(center, 300), {
        fill: palette.near,
      });
    return { subjects, titleBox: { ...BOTTOM_TITLE_BOX, y: 836 }, titleColor: palette.light };
  },
};

/** A book's endpaper: a half-drop repeat of the subjects around a cameo. */
export const WALLPAPER: Composition = {
  name: 'wallpaper',
  weights: { happy: 1.5, dark: 1, absurd: 1.5, tender: 2, epic: 0.6, chill: 1 },
  isSuitable: hasSubject,
  draw(context, { random, palette, scene }) {
    const accentColor = pickItem(random, palette.accents);
    const isDark = scene.timeOfDay === 'night';
    const backgroundColor = isDark ? mixColors(palette.ink, palette.near, 0.45) : accentColor;
    const motifColors = isDark
      ? [accentColor, palette.far]
      : [palette.light, mixColors(accentColor, palette.ink, 0.45)];
    const pitch = FRAME_WIDTH / 6;
    fillBox(context, COVER_BOX, backgroundColor);
    for (const row of createRange(0, 6)) {
      for (const column of createRange(0, 6)) {
        const position = { x: (column + (row % 2) / 2) * pitch, y: 40 + row * pitch * 0.8 };
        const subject = scene.subjects[(column + 2 * row) % scene.subjects.length]!;
        drawIcon(context, subject, createSquare(position, 92), {
          fill: motifColors[row % 2]!,
          rotation: pickNumber(random, -0.3, 0.3),
        });
        fillStar(
          context,
          { x: position.x + pitch / 2, y: position.y, radius: 11 },
          4,
          0.3,
          motifColors[(row + 1) % 2]!,
        );
      }
    }
    const cameo = { x: 512, y: 410, radius: 286 };
    fillCircle(context, { ...cameo, radius: 312 }, palette.ink);
    fillCircle(context, { ...cameo, radius: 302 }, palette.light);
    strokeCircle(context, cameo, accentColor, 6);
    const subjects = drawSubject(context, scene.subjects[0], createSquare(cameo, 390), {
      fill: palette.ink,
    });
    fillBox(context, { ...COVER_BOX, y: 822 }, palette.ink);
    for (const x of createRange(32, FRAME_WIDTH, 64))
      fillCircle(context, { x, y: 828, radius: 33 }, palette.ink);
    return { subjects, titleBox: BOTTOM_TITLE_BOX, titleColor: palette.light };
  },
};

function drawTile(
  context: Context,
  random: RandomSource,
  tile: Box,
  [background, color]: string[],
): void {
  const { width } = tile;
  const half = width / 2;
  const square = createSquare({ x: 0, y: 0 }, width);
  const motifs = [
    () => fillRoundedBox(context, square, [width, 0, 0, 0], color!),
    () => fillRoundedBox(context, square, [width * 0.75, 0, width * 0.75, 0], color!),
    () => fillCircle(context, { x: 0, y: 0, radius: half * 0.72 }, color!),
    () =>
      fillPolygon(
        context,
        [
          { x: -half, y: -half },
          { x: half, y: half },
          { x: -half, y: half },
        ],
        color!,
      ),
    () =>
      [-half, 0].forEach((y) =>
        fillRoundedBox(context, { ...square, y, height: half }, [half, half, 0, 0], color!),
      ),
    () =>
      [0, 2, 4].forEach((index) =>
        fillBox(context, { ...square, y: -half + (index * width) / 6, height: width / 6 }, color!),
      ),
  ];
  drawIsolated(context, () => {
    context.translate(tile.x + half, tile.y + half);
    context.rotate(pickItem(random, [0, 0.5, 1, 1.5]) * Math.PI);
    fillBox(context, createSquare({ x: 0, y: 0 }, width + 1), background!);
    pickItem(random, motifs)();
  });
}

/** Bauhaus tiles, with the subject in a panel of three by three. */
export const TILES: Composition = {
  name: 'tiles',
  weights: { happy: 1.5, dark: 0.8, absurd: 1.5, tender: 1, epic: 0.8, chill: 1.5 },
  isSuitable: () => true,
  draw(context, { random, palette, scene }) {
    const tileSize = FRAME_WIDTH / 5;
    for (const index of createRange(0, 19)) {
      const tile = {
        x: (index % 5) * tileSize,
        y: Math.floor(index / 5) * tileSize,
        width: tileSize,
        height: tileSize,
      };
      drawTile(
        context,
        random,
        tile,
        shuffleItems(random, [...palette.accents, palette.ink, palette.near, palette.light]),
      );
    }
    const panel = { x: tileSize, y: tileSize, width: 3 * tileSize, height: 3 * tileSize };
    if (hasSubject(scene)) {
      fillBox(context, panel, palette.accents[0]);
      fillRoundedBox(context, panel, [panel.width / 2, panel.width / 2, 0, 0], palette.light);
    }
    const subjects = drawSubject(
      context,
      scene.subjects[0],
      createSquare({ x: 512, y: 545 }, 440),
      { fill: palette.ink },
    );
    fillBox(context, { ...COVER_BOX, y: 4 * tileSize }, palette.ink);
    return {
      subjects,
      titleBox: { ...BOTTOM_TITLE_BOX, x: 40, y: 836 },
      titleColor: palette.light,
      titleAlignment: 'left',
    };
  },
};

/** Stacked waveforms that rise like a range under a full moon. */
export const WAVEFORMS: Composition = {
  name: 'waveforms',
  weights: { happy: 0.3, dark: 2, absurd: 0.6, tender: 1, epic: 1.5, chill: 1.8 },
  isSuitable: () => true,
  draw(context, { random, palette, scene }) {
    const getNoise = createNoise2D(random);
    const [topColor, bottomColor] = shuffleItems(random, palette.accents) as [string, string];
    const moon = { x: 512, y: 350, radius: 270 };
    fillBox(context, COVER_BOX, palette.ink);
    for (const index of createRange(1, 14)) {
      strokeCircle(
        context,
        { ...moon, radius: moon.radius + 26 * index },
        applyOpacity(topColor, 0.75 - 0.05 * index),
        3,
      );
    }
    drawStars(context, random, { ...COVER_BOX, height: 400 }, palette.light);
    fillCircle(context, moon, mixColors(topColor, palette.light, 0.35));
    const subjects = drawSubject(context, scene.subjects[0], createSquare(moon, 370), {
      fill: palette.ink,
    });
    for (const index of createRange(0, 11)) {
      const line = createRange(-8, FRAME_WIDTH + 8, 6).map((x) => {
        const envelope = 0.2 + computeSmoothstep(140, 440, Math.abs(x - moon.x));
        const swell = (getNoise(x / 190, index / 5) + 1) ** 2 + 0.25 * getNoise(x / 45, index);
        return { x, y: 600 + index * 19 - (44 - 2.4 * index) * envelope * swell };
      });
      fillPolygon(
        context,
        [...line, { x: FRAME_WIDTH, y: FRAME_WIDTH }, { x: 0, y: FRAME_WIDTH }],
        palette.ink,
      );
      strokePolyline(context, line, mixColors(topColor, bottomColor, index / 11), 4.5);
    }
    return { subjects, titleBox: { ...BOTTOM_TITLE_BOX, y: 832 }, titleColor: palette.light };
  },
};
