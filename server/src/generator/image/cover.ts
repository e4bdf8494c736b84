import { type Canvas, createCanvas } from '@napi-rs/canvas';
import type { Cover, Mood } from '../generator.js';
import { createRandomSource, pickItem, pickWeightedItem } from '../random.js';
import type { CoverLayout } from './compositions/composition.js';
import { COMPOSITIONS } from './compositions/compositions.js';
import { TYPEFACES } from './drawing/fonts.js';
import { FRAME_WIDTH } from './drawing/geometry.js';
import { type Palette, pickPalette } from './drawing/palettes.js';
import {
  drawGrain,
  encodeJpeg,
  releaseCanvas,
  resizeSquare,
  summarizeColors,
} from './drawing/raster.js';
import { drawText } from './drawing/text.js';
import { type AnalyzedStory, extractScene, namesSetting } from './scene/extractScene.js';

const THUMBNAIL_SIZE = 384;
const MAX_TITLE_FONT_SIZE = 132;

/** Favours landscapes when the title suggests a setting. */
const NAMED_SETTING_WEIGHT_FACTOR = 8;

const TITLE_TYPEFACE_NAMES: Record<Mood, readonly (keyof typeof TYPEFACES)[]> = {
  happy: ['softSerif', 'script', 'rounded', 'heavy'],
  dark: ['condensed', 'inscription', 'italicSerif', 'grotesque'],
  absurd: ['script', 'heavy', 'condensed', 'softSerif'],
  tender: ['italicSerif', 'italicSerif', 'softSerif'],
  epic: ['inscription', 'inscription', 'condensed'],
  chill: ['rounded', 'italicSerif', 'grotesque', 'softSerif'],
};

interface CoverArtwork {
  canvas: Canvas;
  layout: CoverLayout;
  palette: Palette;
  compositionName: string;
  /** Draws the title onto `canvas`. */
  drawTitle(): void;
}

export function drawCoverArtwork(story: AnalyzedStory): CoverArtwork {
  const random = createRandomSource(story.randomSeed);
  const scene = extractScene(story, story.title, random);
  const palette = pickPalette(random, scene);
  const scenicFactor = namesSetting(story.title) ? NAMED_SETTING_WEIGHT_FACTOR : 1;
  const composition = pickWeightedItem(
    random,
    COMPOSITIONS.filter(({ isSuitable }) => isSuitable(scene)),
    ({ weights, isScenic }) => weights[scene.mood] * (isScenic ? scenicFactor : 1),
  );
  const typeface = TYPEFACES[pickItem(random, TITLE_TYPEFACE_NAMES[scene.mood])];

  const canvas = createCanvas(FRAME_WIDTH, FRAME_WIDTH);
  const context = canvas.getContext('2d');
  const layout = composition.draw(context, { scene, palette, random });
  drawGrain(context);
  const drawTitle = (): void =>
    drawText(context, story.title.text, layout.titleBox, {
      typeface,
      maxFontSize: MAX_TITLE_FONT_SIZE,
      horizontalAlignment: layout.titleAlignment,
      color: layout.titleColor,
    });
  return { canvas, layout, palette, compositionName: composition.name, drawTitle };
}

export function renderCover(story: AnalyzedStory): Cover {
  const { canvas, layout, drawTitle } = drawCoverArtwork(story);
  const artwork = encodeJpeg(canvas);
  const colorSummary = summarizeColors(canvas);
  drawTitle();
  const image = encodeJpeg(canvas);
  const thumbnailCanvas = resizeSquare(canvas, THUMBNAIL_SIZE);
  const thumbnail = encodeJpeg(thumbnailCanvas);
  releaseCanvas(thumbnailCanvas);
  releaseCanvas(canvas);
  const subjects = [...new Set(layout.subjects.map(({ subject }) => subject.noun))];
  return { image, artwork, thumbnail, ...colorSummary, subjects };
}
